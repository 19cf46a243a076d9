import json
from pathlib import Path
from typing import Any


class JsonLinesFile:
    """An append-only list that persists across restarts, and that another process can read."""

    def __init__(self, path: Path) -> None:
        self.path = path

    def append_item(self, item: dict[str, Any]) -> None:
        with self.path.open("a") as file:
            file.write(json.dumps(item) + "\n")

    def read_items(self) -> list[dict[str, Any]]:
        text = self.path.read_text() if self.path.exists() else ""
        # What follows the last newline is empty, or an item that is still being written.
        return [json.loads(line) for line in text.split("\n")[:-1]]

    def read_latest_items(self, *, key: str) -> list[dict[str, Any]]:
        """Return the last item for each value of `key`, in the order of first appearance."""
        return list({item[key]: item for item in self.read_items()}.values())

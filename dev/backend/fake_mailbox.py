from datetime import UTC, datetime
from email.message import EmailMessage
from pathlib import Path
from typing import Any

from dev.backend.json_lines import JsonLinesFile


class FakeMailbox:
    """Stores and prints mail in place of sending it. The dev page lists it."""

    def __init__(self, data_directory: Path) -> None:
        self.file = JsonLinesFile(data_directory / "mail.jsonl")

    async def send_mail(self, message: EmailMessage) -> None:
        mail = {
            "to": str(message["To"]),
            "subject": str(message["Subject"]),
            "text": message.get_body(["plain"]).get_content(),
            "html": message.get_body(["html"]).get_content(),
            "sentAt": datetime.now(UTC).isoformat(),
        }
        self.file.append_item(mail)
        print(f"Mail to {mail['to']}: {mail['subject']}\n{mail['text']}")

    def list_mail(self) -> list[dict[str, Any]]:
        """Return all mail, oldest first."""
        return self.file.read_items()

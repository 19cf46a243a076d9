"""Reads and validates topic files."""

import json
from collections import Counter
from pathlib import Path

from pydantic import ValidationError

from gateway.error_handlers import describe_validation_error
from gateway.library.schemas import TopicDefinition, TopicFile

BUNDLED_TOPICS_DIRECTORY = Path(__file__).parent / "topics"


class InvalidTopicsError(Exception):
    """The message has one line for each error."""


def read_topics(path: Path) -> list[TopicDefinition]:
    """Read the file at `path`, or every `.json` file in it if it is a directory."""
    file_paths = sorted(path.glob("*.json")) if path.is_dir() else [path]
    if not file_paths:
        raise InvalidTopicsError(f"{path}: the directory has no .json file")

    topics = [topic for file_path in file_paths for topic in read_topic_file(file_path)]
    messages = [
        f"{path}: id: {count} topics have the id {topic_id!r}"
        for topic_id, count in Counter(topic.id for topic in topics).items()
        if count > 1
    ]
    if messages:
        raise InvalidTopicsError("\n".join(messages))
    return topics


def read_topic_file(path: Path) -> list[TopicDefinition]:
    try:
        content = json.loads(path.read_bytes())
    except (OSError, ValueError, RecursionError) as error:
        raise InvalidTopicsError(f"{path}: not readable as UTF-8 JSON: {error}") from None
    if not isinstance(content, dict):
        raise InvalidTopicsError(f'{path}: expected an object with a "topics" list')

    try:
        return TopicFile.model_validate(content).topics
    except ValidationError as error:
        field_errors = [
            describe_validation_error({**item, "loc": ("body", *item["loc"])}, content)
            for item in error.errors()
        ]
        messages = [f"{path}: {item.path}: {item.message}" for item in field_errors]
        raise InvalidTopicsError("\n".join(messages)) from None

"""A validator for an optional field that clients send as null or "" instead of omitting it."""

from typing import Any

from pydantic import BeforeValidator
from pydantic_core import PydanticUseDefault


def use_default_if_empty(value: Any) -> Any:
    if value is None or value == "":
        raise PydanticUseDefault
    return value


DEFAULT_IF_EMPTY = BeforeValidator(use_default_if_empty)

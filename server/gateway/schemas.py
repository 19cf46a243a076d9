"""The base model and the field types that every domain's schemas use."""

import re
from datetime import UTC, date, datetime
from typing import Annotated, Any, Literal

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    StringConstraints,
)
from pydantic.alias_generators import to_camel

MAX_BATCH_ITEMS = 500
MAX_REVISION = 2**53 - 1
ISO_DATE_PREFIX = re.compile(r"\d{4}-\d{2}-\d{2}")


class Schema(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        extra="forbid",
        allow_inf_nan=False,
    )


def require_iso_format(value: Any) -> Any:
    """Reject numbers and digit strings, which Pydantic would read as Unix timestamps."""
    if isinstance(value, date) or (isinstance(value, str) and ISO_DATE_PREFIX.match(value)):
        return value
    raise ValueError("expected a value that starts with YYYY-MM-DD")


def convert_to_utc(value: datetime) -> datetime:
    try:
        return value.astimezone(UTC)
    except OverflowError:
        raise ValueError("the UTC value is outside the years 1 to 9999") from None


# PostgreSQL stores neither NUL nor a lone surrogate, and matching this pattern rejects both.
STORABLE_PATTERN = r"^[^\x00]*$"
Text = Annotated[str, StringConstraints(pattern=STORABLE_PATTERN)]
Name = Annotated[
    str, StringConstraints(pattern=STORABLE_PATTERN, strip_whitespace=True, min_length=1)
]
# An id is also a URL path segment, so it has no slash.
Identifier = Annotated[str, StringConstraints(pattern=r"^[^\x00-\x1f/]+$", max_length=128)]
UtcDatetime = Annotated[
    AwareDatetime, BeforeValidator(require_iso_format), AfterValidator(convert_to_utc)
]
CalendarDate = Annotated[date, BeforeValidator(require_iso_format)]
Language = Literal["en", "bg"]


class FieldError(Schema):
    path: str
    message: str


class ErrorResponse(Schema):
    code: str
    message: str
    field_errors: list[FieldError] | None = None

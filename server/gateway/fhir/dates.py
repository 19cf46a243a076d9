"""FHIR's date, dateTime and instant, which can be as imprecise as a year."""

import re
from dataclasses import dataclass
from datetime import UTC, date, datetime, time
from typing import Annotated, Any

from pydantic import PlainValidator

from gateway.documents.payloads import DatePrecision
from gateway.schemas import convert_to_utc

DATE_PATTERN = re.compile(r"(?P<year>\d{4})(-(?P<month>\d\d)(-(?P<day>\d\d)(?P<time>[T ].+)?)?)?")
LEAP_SECOND = re.compile(r"(?<=T\d\d:\d\d:)60")


@dataclass(frozen=True)
class PartialDate:
    """`day` is as written, with 1 for a missing part. `precision` is None if the time is known."""

    day: date
    instant: datetime
    precision: DatePrecision | None

    @property
    def exact_day(self) -> date | None:
        return None if self.precision in ("year", "month") else self.day

    @property
    def exact_instant(self) -> datetime | None:
        return None if self.precision else self.instant

    def includes(self, day: date) -> bool:
        length = {"year": len("YYYY"), "month": len("YYYY-MM")}.get(self.precision or "day")
        return self.day.isoformat()[:length] == day.isoformat()[:length]


def parse_date(value: Any) -> PartialDate:
    match = DATE_PATTERN.fullmatch(value.strip()) if isinstance(value, str) else None
    if match is None:
        raise ValueError("expected YYYY, YYYY-MM, YYYY-MM-DD or an RFC 3339 datetime")
    day = date(int(match["year"]), int(match["month"] or 1), int(match["day"] or 1))
    if match["time"]:
        instant = datetime.fromisoformat(LEAP_SECOND.sub("59", match[0]))
        # A time without an offset names no instant, so only its day is kept.
        if instant.tzinfo:
            return PartialDate(day, convert_to_utc(instant), precision=None)
    precision: DatePrecision = "day" if match["day"] else "month" if match["month"] else "year"
    return PartialDate(day, datetime.combine(day, time(), UTC), precision)


FhirDate = Annotated[PartialDate, PlainValidator(parse_date)]

"""Reads the YAML files in records/, whose tags keep the demo data current.

!date -2y+14d       a date relative to today; the units are y, m and d
!time -3d 07:40     the same, with a time of day in UTC
!certificate SEED   a dummy certificate string of a realistic length
"""

import base64
import hashlib
import re
from datetime import UTC, date, datetime, time, timedelta
from pathlib import Path
from typing import Any

import yaml

RECORDS_DIRECTORY = Path(__file__).parent / "records"
DAYS_BY_UNIT = {"y": 365, "m": 30, "d": 1}
CERTIFICATE_BYTE_COUNT = 150


def parse_relative_date(offset: str) -> date:
    terms = re.findall(r"([+-]\d+)([ymd])", offset)
    day_count = sum(int(amount) * DAYS_BY_UNIT[unit] for amount, unit in terms)
    return datetime.now(UTC).date() + timedelta(days=day_count)


def parse_relative_time(text: str) -> datetime:
    offset, time_of_day = text.split()
    return datetime.combine(parse_relative_date(offset), time.fromisoformat(time_of_day), UTC)


def generate_certificate(seed: str) -> str:
    content = hashlib.shake_256(seed.encode()).digest(CERTIFICATE_BYTE_COUNT)
    return "DEMO1:" + base64.b32encode(content).decode()


class DemoLoader(yaml.SafeLoader):
    pass


DemoLoader.add_constructor("!date", lambda _, node: parse_relative_date(node.value))
DemoLoader.add_constructor("!time", lambda _, node: parse_relative_time(node.value))
DemoLoader.add_constructor("!certificate", lambda _, node: generate_certificate(node.value))


def read_yaml_file(relative_path: str | Path) -> Any:
    return yaml.load((RECORDS_DIRECTORY / relative_path).read_bytes(), DemoLoader)

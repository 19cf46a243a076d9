"""Jinja templates and their translated texts, for mail and pages."""

import tomllib
from datetime import datetime
from pathlib import Path
from typing import Any, get_args
from zoneinfo import ZoneInfo

from babel.dates import format_date, format_time
from jinja2 import Environment, FileSystemLoader, StrictUndefined, select_autoescape

from gateway.schemas import Language

LANGUAGES: tuple[str, ...] = get_args(Language)
DATE_LOCALES = {"en": "en_GB", "bg": "bg_BG"}


def format_local_time(value: datetime, language: str, time_zone: ZoneInfo) -> str:
    local_value = value.astimezone(time_zone)
    date_text = format_date(local_value, "long", locale=DATE_LOCALES[language])
    return f"{date_text}, {format_time(local_value, 'HH:mm', locale=DATE_LOCALES[language])}"


class Templates:
    """Renders `directory`/templates, with `directory`/locales/<language>.toml as `text`."""

    def __init__(self, directory: Path) -> None:
        self.texts = {
            language: tomllib.loads((directory / f"locales/{language}.toml").read_text("utf-8"))
            for language in LANGUAGES
        }
        self.environment = Environment(
            loader=FileSystemLoader(directory / "templates"),
            autoescape=select_autoescape(),
            undefined=StrictUndefined,
            auto_reload=False,
            trim_blocks=True,
            lstrip_blocks=True,
        )
        self.environment.filters["local_time"] = format_local_time

    def render(self, template_name: str, *, language: str, **context: Any) -> str:
        template = self.environment.get_template(template_name)
        return template.render(language=language, text=self.texts[language], **context)

"""The settings of every dev process. dev/launcher/configuration.js sets their variables."""

from pathlib import Path
from typing import ClassVar

from gateway.settings import Settings


class DevSettings(Settings):
    allows_http: ClassVar[bool] = True

    dev_app_url: str
    dev_fake_record_system_url: str
    dev_database_name: str
    dev_data_directory: Path
    dev_web_password: str

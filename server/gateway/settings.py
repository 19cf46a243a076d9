"""Settings, read from environment variables. No secret has a default."""

from email.utils import parseaddr
from pathlib import Path
from typing import Annotated, ClassVar, TypeVar
from urllib.parse import urlsplit
from zoneinfo import ZoneInfo

from fastapi import Depends
from fastapi.requests import HTTPConnection
from pydantic import Field, PositiveInt, SecretStr, ValidationError, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

SigningKey = Annotated[SecretStr, Field(min_length=32)]
ApiKey = Annotated[SecretStr, Field(min_length=16)]


class DatabaseSettings(BaseSettings):
    """The subset that migrations and commands need."""

    model_config = SettingsConfigDict(env_ignore_empty=True)

    database_url: Annotated[str, Field(pattern=r"^postgres(ql)?://", repr=False)]
    database_pool_size: PositiveInt = 10


class Settings(DatabaseSettings):
    # A class variable, so that only a subclass, and no environment variable, can allow HTTP.
    allows_http: ClassVar[bool] = False

    secret_key: SigningKey
    previous_secret_key: SigningKey | None = None
    public_url: str
    record_system_api_key: ApiKey
    previous_record_system_api_key: ApiKey | None = None
    metrics_api_key: ApiKey | None = None
    report_delivery_url: str
    report_delivery_api_key: SecretStr
    smtp_url: SecretStr
    mail_from: str
    attachment_directory: Path
    pairing_code_ttl_seconds: PositiveInt = 300
    time_zone: ZoneInfo = ZoneInfo("Europe/Sofia")

    @field_validator("public_url", "report_delivery_url")
    @classmethod
    def require_https(cls, url: str) -> str:
        if not (cls.allows_http or url.startswith("https://")):
            raise ValueError("the URL must start with https://")
        return url.rstrip("/")

    @field_validator("smtp_url")
    @classmethod
    def validate_smtp_url(cls, smtp_url: SecretStr) -> SecretStr:
        try:
            url = urlsplit(smtp_url.get_secret_value())
            is_valid = url.scheme in ("smtp", "smtps") and url.hostname and url.port != 0
        except ValueError:
            # Replaced, because urllib's message can quote part of the password.
            is_valid = False
        if not is_valid:
            raise ValueError("expected smtp[s]://[user:password@]host[:port], percent-encoded")
        return smtp_url

    @field_validator("mail_from")
    @classmethod
    def validate_mail_from(cls, mail_from: str) -> str:
        if "@" not in parseaddr(mail_from)[1]:
            raise ValueError("expected an address, such as Anamna <anamna@example.org>")
        return mail_from


SettingsT = TypeVar("SettingsT", bound=BaseSettings)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    """Read `settings_class` from the environment, or exit naming each invalid variable."""
    try:
        return settings_class()
    except ValidationError as error:
        lines = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("\n".join(["Invalid settings:", *lines])) from None


async def get_settings(connection: HTTPConnection) -> Settings:
    settings: Settings = connection.app.state.settings
    return settings


CurrentSettings = Annotated[Settings, Depends(get_settings)]

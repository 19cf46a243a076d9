"""Temporary databases on the PostgreSQL server of DATABASE_URL, and the settings that use them."""

import os
import uuid
from contextlib import asynccontextmanager

import asyncpg
from sqlalchemy import make_url

from tests.support.clients import METRICS_API_KEY, RECORD_SYSTEM_API_KEY
from tests.support.processes import run_module


def get_database_url(database_name):
    url = make_url(os.environ.get("DATABASE_URL", "postgresql://"))
    return url.set(database=database_name).render_as_string(hide_password=False)


def migrate_database(database_url):
    environment = {**os.environ, "DATABASE_URL": database_url}
    migration = run_module("alembic", "upgrade", "head", environment=environment)
    assert migration.returncode == 0, migration.stderr


@asynccontextmanager
async def create_temporary_database(name_prefix):
    """Yield the URL of a new database, built by the migrations and dropped on exit."""
    name = f"{name_prefix}_{uuid.uuid4().hex}"
    admin_connection = await asyncpg.connect(get_database_url("postgres"))
    # The C locale cannot fold Cyrillic case, so it exposes any query that relies on the locale.
    await admin_connection.execute(
        f"CREATE DATABASE {name} TEMPLATE template0 ENCODING 'UTF8' LOCALE 'C'"
    )
    try:
        migrate_database(get_database_url(name))
        yield get_database_url(name)
    finally:
        await admin_connection.execute(f"DROP DATABASE {name} WITH (FORCE)")
        await admin_connection.close()


def build_setting_values(database_url, directory):
    return {
        "database_url": database_url,
        "secret_key": "test-secret-key-of-at-least-32-characters",
        "public_url": "https://gateway.test",
        "record_system_api_key": RECORD_SYSTEM_API_KEY,
        "metrics_api_key": METRICS_API_KEY,
        "report_delivery_url": "https://127.0.0.1:1/reports",
        "report_delivery_api_key": "test-report-delivery-api-key",
        "smtp_url": "smtps://127.0.0.1:1",
        "mail_from": "Anamna <anamna@example.org>",
        "attachment_directory": str(directory / "attachments"),
    }


def build_environment(setting_values):
    return {**os.environ, **{name.upper(): value for name, value in setting_values.items()}}

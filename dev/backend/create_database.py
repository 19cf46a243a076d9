"""Creates the dev database if it is missing: `python -m dev.backend.create_database [--reset]`."""

import asyncio
import shutil

import asyncpg
import typer

from dev.backend.settings import DevSettings
from gateway.database import CONNECT_TIMEOUT_SECONDS
from gateway.settings import load_settings


async def create_database(settings: DevSettings, *, reset: bool) -> None:
    name = settings.dev_database_name
    connection = await asyncpg.connect(
        settings.database_url, database="postgres", timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        if reset:
            await connection.execute(f'DROP DATABASE IF EXISTS "{name}" WITH (FORCE)')
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(
                f"CREATE DATABASE \"{name}\" TEMPLATE template0 ENCODING 'UTF8'"
            )
            # These files belong to an earlier database of this name.
            shutil.rmtree(settings.dev_data_directory, ignore_errors=True)
    finally:
        await connection.close()


def prepare_storage(reset: bool = False) -> None:
    settings = load_settings(DevSettings)
    try:
        asyncio.run(create_database(settings, reset=reset))
    except (OSError, asyncpg.CannotConnectNowError):
        raise SystemExit(
            "PostgreSQL is not reachable. Start it, or set DATABASE_URL to a running server, "
            "as in postgresql://user:password@localhost:5432/anamna_dev"
        ) from None
    except asyncpg.InvalidAuthorizationSpecificationError as error:
        raise SystemExit(
            f"PostgreSQL refused the role ({error.message}). Put a role and its password in "
            'DATABASE_URL, or run: sudo -u postgres createuser --createdb "$USER"'
        ) from None
    except asyncpg.InsufficientPrivilegeError as error:
        raise SystemExit(
            f"The PostgreSQL role lacks a privilege ({error.message}). "
            'Run: sudo -u postgres psql -c "ALTER ROLE $USER CREATEDB"'
        ) from None
    settings.attachment_directory.mkdir(parents=True, exist_ok=True)


if __name__ == "__main__":
    typer.run(prepare_storage)

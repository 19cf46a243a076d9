import asyncio

from alembic import context
from sqlalchemy import Connection

import gateway.main  # noqa: F401 (imports every model, for autogeneration)
from gateway.database import Base, open_transaction
from gateway.settings import DatabaseSettings, load_settings


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    context.run_migrations()


async def migrate_database() -> None:
    async with open_transaction(load_settings(DatabaseSettings)) as connection:
        await connection.run_sync(run_migrations)


asyncio.run(migrate_database())

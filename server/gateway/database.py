"""The engine, the declarative base and the per-request connection."""

import asyncio
from collections.abc import AsyncIterator, Iterable
from contextlib import AsyncExitStack, asynccontextmanager
from datetime import datetime
from functools import partial
from typing import Annotated, Any, ClassVar

import asyncpg
from fastapi import Depends, Request
from sqlalchemy import (
    ARRAY,
    AdaptedConnection,
    BigInteger,
    ColumnElement,
    DateTime,
    MetaData,
    SQLColumnExpression,
    Text,
    any_,
    event,
    exc,
    literal,
)
from sqlalchemy.dialects.postgresql import JSONB, Insert, insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine, create_async_engine
from sqlalchemy.orm import DeclarativeBase

from gateway.errors import UnavailableError
from gateway.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10
# Frees a connection whose server vanished without closing it, as in a failover.
STATEMENT_TIMEOUT_SECONDS = 60
# Failures that a retry can overcome: a lost connection, a write to a standby, a deadlock,
# exhausted resources, a shutdown or cancellation, and an I/O error.
TRANSIENT_SQLSTATE_PREFIXES = ("08", "25006", "40", "53", "57", "58")


class Base(DeclarativeBase):
    """Models declare tables; services run Core statements on them, without an ORM session."""

    metadata = MetaData(
        naming_convention={
            "pk": "%(table_name)s_pkey",
            "fk": "%(table_name)s_%(column_0_N_name)s_fkey",
            "uq": "%(table_name)s_%(column_0_N_name)s_key",
            "ix": "%(table_name)s_%(column_0_N_name)s_idx",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        int: BigInteger,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB,
    }


def is_any_of(column: SQLColumnExpression[Any], values: Iterable[str]) -> ColumnElement[bool]:
    """Like `IN`, but with one array parameter: asyncpg allows only 32,767 parameters."""
    return column == any_(literal(list(values), ARRAY(Text)))


def build_upsert(model: type[Base], *updated_columns: str) -> Insert:
    """Build an INSERT that overwrites `updated_columns` when the primary key exists."""
    statement = insert(model)
    return statement.on_conflict_do_update(
        index_elements=list(model.__table__.primary_key),
        set_={name: statement.excluded[name] for name in updated_columns},
    )


def abort_connection(connection: AdaptedConnection, *_: object) -> None:
    """The pool's own way to close it would wait forever for a server that does not answer."""
    connection.driver_connection.terminate()


def create_database_engine(
    settings: DatabaseSettings, *, has_statement_timeout: bool = True, **options: Any
) -> AsyncEngine:
    engine = create_async_engine(
        "postgresql+asyncpg://",
        # asyncpg parses the URL, because SQLAlchemy's dialect does not accept `sslmode`.
        async_creator=partial(
            asyncpg.connect,
            settings.database_url,
            timeout=CONNECT_TIMEOUT_SECONDS,
            command_timeout=STATEMENT_TIMEOUT_SECONDS if has_statement_timeout else None,
        ),
        pool_size=settings.database_pool_size,
        max_overflow=0,
        # `connect` limits the wait, because this option costs an asyncio task per checkout.
        pool_timeout=None,
        # The pool lets a new request overtake those that wait, which starves some under load.
        # `connect` therefore queues on this semaphore, which is first in, first out.
        execution_options={"pool_semaphore": asyncio.Semaphore(settings.database_pool_size)},
        hide_parameters=True,
        **options,
    )
    event.listen(engine.sync_engine, "invalidate", abort_connection)
    return engine


@asynccontextmanager
async def open_transaction(settings: DatabaseSettings) -> AsyncIterator[AsyncConnection]:
    """Run one transaction on an engine of its own, for migrations and commands."""
    engine = create_database_engine(settings, has_statement_timeout=False)
    try:
        async with engine.begin() as connection:
            yield connection
    finally:
        await engine.dispose()


@asynccontextmanager
async def connect(
    engine: AsyncEngine, *, quota: asyncio.Semaphore | None = None
) -> AsyncIterator[AsyncConnection]:
    """Run a transaction on a pooled connection; a database outage raises `UnavailableError`.

    `quota` limits how much of the pool the callers that share it can hold.
    """
    async with AsyncExitStack() as stack:
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS):
                if quota is not None:
                    await stack.enter_async_context(quota)
                await stack.enter_async_context(engine.get_execution_options()["pool_semaphore"])
                connection = await engine.connect()
        except (OSError, asyncpg.PostgresError, exc.DBAPIError) as error:
            raise UnavailableError from error
        stack.push_async_callback(connection.close)
        try:
            yield connection
            await connection.commit()
        except OSError as error:
            raise UnavailableError from error
        except exc.DBAPIError as error:
            sqlstate = getattr(error.orig, "sqlstate", None) or ""
            if error.connection_invalidated or sqlstate.startswith(TRANSIENT_SQLSTATE_PREFIXES):
                raise UnavailableError from error
            raise


async def get_connection(request: Request) -> AsyncIterator[AsyncConnection]:
    """Yield the request's only connection: autocommit for GET, otherwise one transaction."""
    state = request.app.state
    engine = state.autocommit_engine if request.method == "GET" else state.engine
    async with connect(engine) as connection:
        yield connection


# With the default scope, FastAPI would commit after it has sent the response.
Connection = Annotated[AsyncConnection, Depends(get_connection, scope="function")]

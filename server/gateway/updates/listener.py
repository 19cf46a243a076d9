"""The one database connection on which a process listens for changes."""

import asyncio
from contextlib import suppress

import asyncpg

from gateway.citizens.revisions import CHANGE_CHANNEL
from gateway.database import CONNECT_TIMEOUT_SECONDS
from gateway.logs import log_exception, logger
from gateway.updates.subscriptions import SubscriptionRegistry

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15


async def listen_until_disconnected(database_url: str, registry: SubscriptionRegistry) -> None:
    connection = await asyncpg.connect(
        database_url, timeout=CONNECT_TIMEOUT_SECONDS, command_timeout=CONNECT_TIMEOUT_SECONDS
    )
    try:
        disconnected = asyncio.Event()
        connection.add_termination_listener(lambda _: disconnected.set())
        await connection.add_listener(
            CHANGE_CHANNEL, lambda _connection, _pid, _channel, topic: registry.publish(topic)
        )
        logger.info("change_listener_connected")
        registry.recover_missed_changes()
        while True:
            with suppress(TimeoutError):
                await asyncio.wait_for(disconnected.wait(), PING_INTERVAL_SECONDS)
            # Raises on a closed connection, and on one that the network dropped silently.
            await connection.execute("SELECT 1")
    finally:
        connection.terminate()


async def listen_for_changes(database_url: str, registry: SubscriptionRegistry) -> None:
    while True:
        try:
            await listen_until_disconnected(database_url, registry)
        except Exception as error:
            log_exception("change_listener_disconnected", error)
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)

"""At-least-once delivery of messages written in the transaction that causes them."""

import random
from collections.abc import Awaitable, Callable
from datetime import timedelta
from typing import Any

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from apscheduler.schedulers.base import STATE_RUNNING
from sqlalchemy import delete, func, insert, select, update
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncEngine

from gateway.logs import log_exception
from gateway.outbox.models import OutboxMessage

POLL_INTERVAL_SECONDS = 1
MAX_RETRY_DELAY_SECONDS = 300

Deliver = Callable[[AsyncConnection, dict[str, Any]], Awaitable[None]]


class PermanentDeliveryError(Exception):
    """The recipient rejected the message, so a retry cannot succeed."""


async def enqueue_message(
    connection: AsyncConnection, *, kind: str, payload: dict[str, Any]
) -> None:
    await connection.execute(insert(OutboxMessage).values(kind=kind, payload=payload))


def get_retry_delay(attempt_count: int) -> timedelta:
    seconds = min(2**attempt_count, MAX_RETRY_DELAY_SECONDS)
    return timedelta(seconds=seconds * random.uniform(0.5, 1))


async def deliver_next_message(connection: AsyncConnection, *, kind: str, deliver: Deliver) -> bool:
    """Attempt the oldest due message of `kind`, and return whether there was one.

    The row stays locked during the attempt, so a crash releases it to another worker.
    """
    result = await connection.execute(
        select(OutboxMessage.id, OutboxMessage.payload, OutboxMessage.attempt_count)
        .where(
            OutboxMessage.kind == kind,
            OutboxMessage.failed_at.is_(None),
            OutboxMessage.next_attempt_at <= func.now(),
        )
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    message = result.first()
    if message is None:
        return False

    try:
        async with connection.begin_nested():
            await deliver(connection, message.payload)
    except Exception as error:
        is_permanent = isinstance(error, PermanentDeliveryError)
        event = "outbox_message_rejected" if is_permanent else "outbox_attempt_failed"
        log_exception(event, error, kind=kind, message_id=message.id)
        attempt_count = message.attempt_count + 1
        await connection.execute(
            update(OutboxMessage)
            .where(OutboxMessage.id == message.id)
            .values(
                attempt_count=attempt_count,
                next_attempt_at=func.clock_timestamp() + get_retry_delay(attempt_count),
                failed_at=func.now() if is_permanent else None,
            )
        )
    else:
        await connection.execute(delete(OutboxMessage).where(OutboxMessage.id == message.id))
    return True


async def deliver_due_messages(
    engine: AsyncEngine,
    *,
    kind: str,
    deliver: Deliver,
    should_continue: Callable[[], bool] = lambda: True,
) -> None:
    has_more = True
    while has_more and should_continue():
        async with engine.begin() as connection:
            has_more = await deliver_next_message(connection, kind=kind, deliver=deliver)


def add_delivery_job(
    scheduler: AsyncIOScheduler, *, engine: AsyncEngine, kind: str, deliver: Deliver
) -> None:
    """Poll for messages of `kind` in a job of its own, so that one outage delays no other kind."""
    scheduler.add_job(
        deliver_due_messages,
        "interval",
        id=f"deliver_{kind}",
        seconds=POLL_INTERVAL_SECONDS,
        kwargs={
            "engine": engine,
            "kind": kind,
            "deliver": deliver,
            "should_continue": lambda: scheduler.state == STATE_RUNNING,
        },
    )

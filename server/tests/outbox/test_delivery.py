import asyncio
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import select

from gateway.outbox.models import OutboxMessage
from gateway.outbox.service import PermanentDeliveryError, deliver_due_messages, enqueue_message


@pytest.fixture(autouse=True)
async def message(engine):
    async with engine.begin() as connection:
        await enqueue_message(connection, kind="example", payload={"id": 1})


async def get_messages(engine):
    async with engine.connect() as connection:
        return (await connection.execute(select(OutboxMessage))).all()


async def test_delivered_message_is_deleted(engine):
    await deliver_due_messages(engine, kind="example", deliver=AsyncMock())

    assert await get_messages(engine) == []


async def test_failed_attempt_is_scheduled_again(engine):
    await deliver_due_messages(engine, kind="example", deliver=AsyncMock(side_effect=OSError))

    [message] = await get_messages(engine)
    assert message.failed_at is None
    assert message.next_attempt_at > message.created_at


async def test_permanent_rejection_is_kept_as_failed(engine):
    deliver = AsyncMock(side_effect=PermanentDeliveryError)

    await deliver_due_messages(engine, kind="example", deliver=deliver)

    [message] = await get_messages(engine)
    assert message.failed_at is not None


async def test_concurrent_workers_deliver_once(engine):
    deliver = AsyncMock()

    await asyncio.gather(
        *(deliver_due_messages(engine, kind="example", deliver=deliver) for _ in range(5))
    )

    assert deliver.await_count == 1

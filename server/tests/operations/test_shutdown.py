"""A table lock that the test holds keeps a request or a delivery in progress."""

import asyncio
import json
from contextlib import asynccontextmanager

import pytest
from httpx import AsyncClient
from sqlalchemy import func, select, text
from websockets.asyncio.client import connect
from websockets.frames import CloseCode

from gateway.documents.ingestion import ATTACHMENT_DELETION_KIND
from gateway.outbox.models import OutboxMessage
from gateway.outbox.service import enqueue_message
from tests.support.processes import is_port_open, wait_until
from tests.support.reports import CONTACTS

TIMEOUT_SECONDS = 60
HAS_BLOCKED_SESSION = text("""
    SELECT count(*) > 0 FROM pg_locks
    WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))
""")


@asynccontextmanager
async def lock_table(engine, table_name):
    async with engine.begin() as connection:
        await connection.execute(text(f"LOCK TABLE {table_name}"))
        yield connection


async def wait_for_blocked_session(connection):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not await connection.scalar(HAS_BLOCKED_SESSION):  # noqa: ASYNC110
            await asyncio.sleep(0.05)


async def test_gateway_finishes_a_request_in_progress(
    start_gateway, tls_certificate, engine, phone
):
    gateway = await start_gateway()
    client = AsyncClient(verify=tls_certificate.client_context, headers=phone.headers, timeout=None)

    async with lock_table(engine, "contact_details") as connection:
        request = asyncio.create_task(client.put(f"{gateway.url}/contacts", json=CONTACTS))
        await wait_for_blocked_session(connection)
        gateway.process.terminate()
        await wait_until(lambda: not is_port_open(gateway.port))

    assert (await request).status_code == 200
    await wait_until(lambda: gateway.process.poll() is not None)


async def test_gateway_closes_sockets_as_a_restart(start_gateway, tls_certificate, phone):
    gateway = await start_gateway()
    url = gateway.url.replace("https", "wss") + "/updates"
    credential = phone.headers["authorization"].removeprefix("Bearer ")

    async with connect(url, ssl=tls_certificate.client_context) as socket:
        await socket.send(json.dumps({"deviceCredential": credential}))
        await socket.recv()
        gateway.process.terminate()
        await socket.wait_closed()

    assert socket.close_code == CloseCode.SERVICE_RESTART
    await wait_until(lambda: gateway.process.poll() is not None)


@pytest.fixture
async def two_messages(engine):
    async with engine.begin() as connection:
        for document_id in ("doc-1", "doc-2"):
            payload = {"document_id": document_id, "attachment_ids": []}
            await enqueue_message(connection, kind=ATTACHMENT_DELETION_KIND, payload=payload)


async def test_worker_finishes_a_delivery_and_starts_no_other(
    capfd, two_messages, start_process, engine
):
    async with lock_table(engine, "document_locations") as connection:
        worker = start_process("gateway.worker")
        await wait_for_blocked_session(connection)
        worker.terminate()
        await wait_until(lambda: "worker_stopping" in capfd.readouterr().out)
    await wait_until(lambda: worker.poll() is not None)

    assert worker.returncode == 0
    assert "job_failed" not in capfd.readouterr().out
    async with engine.connect() as connection:
        assert await connection.scalar(select(func.count(OutboxMessage.id))) == 1

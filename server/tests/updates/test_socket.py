"""The socket is held by a gateway process; every write goes through the test process."""

import asyncio
import json
from contextlib import AsyncExitStack

import pytest
from sqlalchemy import make_url, text
from websockets.asyncio.client import connect
from websockets.exceptions import ConnectionClosed

from tests.support.factories import build_citizen, build_document
from tests.support.notifications import send_system_notification

CHANGE_MESSAGE = '{"type":"changed"}'
TIMEOUT_SECONDS = 30
APPLICATION_NAME = "socket_gateway"
TERMINATE_GATEWAY_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND application_name = :name"
).bindparams(name=APPLICATION_NAME)


@pytest.fixture
async def open_socket(start_gateway, tls_certificate, database_url):
    url = make_url(database_url).update_query_dict({"application_name": APPLICATION_NAME})
    gateway = await start_gateway(
        DATABASE_URL=url.render_as_string(hide_password=False), DATABASE_POOL_SIZE="3"
    )
    socket_url = gateway.url.replace("https", "wss") + "/updates"
    async with AsyncExitStack() as stack:

        async def open_with(first_message):
            socket = await stack.enter_async_context(
                connect(socket_url, ssl=tls_certificate.client_context)
            )
            await socket.send(first_message)
            return socket

        yield open_with


@pytest.fixture
def first_message(phone):
    return json.dumps({"deviceCredential": phone.headers["authorization"].removeprefix("Bearer ")})


@pytest.fixture
async def socket(open_socket, first_message):
    """Maria's socket, past the message that follows authentication."""
    socket = await open_socket(first_message)
    await receive_message(socket)
    return socket


async def drop_gateway_connections(engine):
    async with engine.connect() as connection:
        await connection.execute(TERMINATE_GATEWAY_CONNECTIONS)


async def receive_message(socket):
    return await asyncio.wait_for(socket.recv(), TIMEOUT_SECONDS)


async def wait_for_close(socket):
    await asyncio.wait_for(socket.wait_closed(), TIMEOUT_SECONDS)
    return socket.close_code, socket.close_reason


async def test_childs_document_reaches_the_socket(socket, record_system):
    await record_system.ingest_documents(build_document(profileId="p-nikola"))

    assert await receive_message(socket) == CHANGE_MESSAGE


async def test_broadcast_reaches_the_socket(socket, record_system):
    await send_system_notification(record_system)

    assert await receive_message(socket) == CHANGE_MESSAGE


async def test_socket_follows_a_child_added_later(socket, record_system):
    await record_system.enrol_citizens(build_citizen("maria", childCitizenIds=["c-georgi"]))
    await receive_message(socket)

    await record_system.ingest_documents(build_document(profileId="p-georgi"))

    assert await receive_message(socket) == CHANGE_MESSAGE


async def test_unrelated_change_sends_nothing(socket, record_system):
    await record_system.ingest_documents(build_document(profileId="p-georgi"))

    await record_system.delete("/citizens/c-maria/devices")

    await wait_for_close(socket)
    with pytest.raises(ConnectionClosed):
        await socket.recv()


async def test_revocation_closes_the_socket(socket, record_system):
    await record_system.delete("/citizens/c-maria/devices")

    assert await wait_for_close(socket) == (4401, "revoked")


@pytest.mark.parametrize("message", ['{"deviceCredential":"forged"}', "not JSON", b"\xff"])
async def test_bad_first_message_closes_the_socket(open_socket, message):
    socket = await open_socket(message)

    assert await wait_for_close(socket) == (4401, "invalid_credential")


async def test_updates_resume_after_the_database_connection_drops(socket, record_system, engine):
    await drop_gateway_connections(engine)
    # The gateway cannot know what it missed, so it signals once it listens again.
    await receive_message(socket)

    await record_system.ingest_documents(build_document())

    assert await receive_message(socket) == CHANGE_MESSAGE


async def test_revocation_during_an_outage_closes_the_socket(socket, record_system, engine):
    await drop_gateway_connections(engine)

    await record_system.delete("/citizens/c-maria/devices")

    assert await wait_for_close(socket) == (4401, "revoked")


async def test_sockets_outnumber_the_pool(open_socket, first_message):
    sockets = [await open_socket(first_message) for _ in range(20)]

    assert [await receive_message(socket) for socket in sockets] == [CHANGE_MESSAGE] * 20

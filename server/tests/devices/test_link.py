import asyncio
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import text


@pytest.fixture
async def payload(family, record_system):
    return await record_system.create_pairing_payload("c-maria")


async def post_link(client, payload):
    return await client.post("/link", json={"payload": payload, "deviceName": "Pixel"})


def get_error(response):
    return response.status_code, response.json()["code"]


async def test_link_names_the_citizen(client, payload):
    response = await post_link(client, payload)

    assert (response.status_code, response.json()["citizenId"]) == (201, "c-maria")


async def test_link_accepts_lowercase_code_with_whitespace(client, payload):
    response = await post_link(client, f" {payload[:20]} {payload[20:]}\n".lower())

    assert response.status_code == 201


async def test_link_rejects_used_code(client, payload):
    await post_link(client, payload)

    assert get_error(await post_link(client, payload)) == (409, "used")


async def test_link_rejects_expired_code(client, payload):
    with time_machine.travel(datetime.now(UTC) + timedelta(minutes=5)):
        response = await post_link(client, payload)

    assert get_error(response) == (410, "expired")


@pytest.mark.parametrize("text", ["", "https://example.org", "ANAMNA1:" + "A" * 52])
async def test_link_rejects_foreign_code(client, text):
    assert get_error(await post_link(client, text)) == (422, "unreadable")


async def test_twenty_concurrent_uses_link_one_device(client, payload):
    responses = await asyncio.gather(*(post_link(client, payload) for _ in range(20)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 19


async def test_revoking_all_devices_invalidates_unused_code(client, record_system, payload):
    await record_system.delete("/citizens/c-maria/devices")

    assert (await post_link(client, payload)).status_code == 422


async def test_pairing_code_requires_enrolled_citizen(record_system):
    response = await record_system.post("/citizens/c-unknown/pairing-codes")

    assert get_error(response) == (404, "not_found")


@pytest.fixture
async def failing_commit(engine):
    async with engine.begin() as connection:
        await connection.execute(
            text(
                "ALTER TABLE devices ADD CONSTRAINT failing_commit FOREIGN KEY (name)"
                " REFERENCES citizens (id) DEFERRABLE INITIALLY DEFERRED"
            )
        )
    yield
    async with engine.begin() as connection:
        await connection.execute(text("ALTER TABLE devices DROP CONSTRAINT failing_commit"))


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_is_not_reported_as_success(client, payload):
    assert (await post_link(client, payload)).status_code == 500


@pytest.mark.usefixtures("failing_commit")
async def test_database_error_log_omits_values(client, payload, capsys):
    await post_link(client, payload)

    log = capsys.readouterr().out
    assert "IntegrityError" in log
    assert "Pixel" not in log

"""A deferred trigger makes PostgreSQL fail the commit with a chosen error."""

import asyncio

import pytest
from sqlalchemy import text

from gateway import database
from tests.support.clients import create_client
from tests.support.reports import CONTACTS

CREATE_FUNCTION = """
    CREATE FUNCTION raise_error() RETURNS trigger LANGUAGE plpgsql
    AS 'BEGIN RAISE USING ERRCODE = TG_ARGV[0]; END'
"""
CREATE_TRIGGER = """
    CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON contact_details INITIALLY DEFERRED
    FOR EACH ROW EXECUTE FUNCTION raise_error({condition})
"""


@pytest.fixture
async def failing_commit(engine, request):
    async with engine.begin() as connection:
        await connection.execute(text(CREATE_FUNCTION))
        await connection.execute(text(CREATE_TRIGGER.format(condition=request.param)))
    yield
    async with engine.begin() as connection:
        await connection.execute(text("DROP FUNCTION raise_error CASCADE"))


@pytest.mark.parametrize(
    "failing_commit",
    ["disk_full", "deadlock_detected", "read_only_sql_transaction"],
    indirect=True,
)
async def test_transient_error_is_unavailable(phone, failing_commit):
    response = await phone.put("/contacts", json=CONTACTS)

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


@pytest.mark.parametrize("failing_commit", ["disk_full"], indirect=True)
async def test_failed_request_writes_nothing(phone, failing_commit):
    revisions = (await phone.get("/revisions")).json()

    await phone.put("/contacts", json=CONTACTS)

    assert (await phone.get("/revisions")).json() == revisions


async def test_exhausted_pool_is_unavailable(build_app, monkeypatch):
    app = build_app(database_pool_size=1)
    monkeypatch.setattr(database, "POOL_TIMEOUT_SECONDS", 0.1)

    async with app.state.engine.connect():
        response = await create_client(app).get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "unavailable")


async def test_waiting_request_is_not_overtaken_by_a_later_one(build_app):
    engine = build_app(database_pool_size=1).state.engine
    served_names = []

    async def use_connection(name):
        async with database.connect(engine):
            served_names.append(name)

    async with database.connect(engine):
        waiting = asyncio.create_task(use_connection("waiting"))
        await asyncio.sleep(0)
    await use_connection("later")
    await waiting

    assert served_names == ["waiting", "later"]

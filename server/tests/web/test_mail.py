from datetime import timedelta
from unittest.mock import AsyncMock

import pytest
from sqlalchemy import func, select, update

from gateway.accounts.jobs import purge_expired_rows
from gateway.accounts.models import AttemptCounter, PasswordLink, SignInChallenge, WebSession
from gateway.database import Base
from gateway.devices.models import PairingCode
from gateway.outbox.models import OutboxMessage
from tests.support.browser import EMAIL, PASSWORD, get_body, get_heading
from tests.support.factories import build_citizen

EXPIRING_MODELS = [AttemptCounter, PairingCode, PasswordLink, SignInChallenge, WebSession]


async def dump_database(engine):
    async with engine.connect() as connection:
        tables = Base.metadata.sorted_tables
        return str([(await connection.execute(select(table))).all() for table in tables])


async def count_rows(engine, model):
    async with engine.connect() as connection:
        return await connection.scalar(select(func.count()).select_from(model))


async def make_retries_due(engine):
    async with engine.begin() as connection:
        await connection.execute(update(OutboxMessage).values(next_attempt_at=func.now()))


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "Your sign-in code"), ("bg", "Вашият код за вход")]
)
@pytest.mark.parametrize("subtype", ["plain", "html"])
async def test_mail_is_in_the_citizens_language(
    browser, record_system, language, expected, subtype
):
    await record_system.enrol_citizens(build_citizen("maria", email=EMAIL, language=language))
    await browser.submit_password()

    [message] = await browser.mailbox.deliver_messages()

    assert expected in get_body(message, subtype)


async def test_linked_phone_is_announced_with_its_name_as_text(browser, client, record_system):
    payload = await record_system.create_pairing_payload("c-maria")
    await client.post("/link", json={"payload": payload, "deviceName": "<script>"})

    [message] = await browser.mailbox.deliver_messages()

    assert message["To"] == EMAIL
    assert "<bdi>&lt;script&gt;</bdi>" in get_body(message, "html")


async def test_citizen_with_no_address_gets_no_mail(browser, engine, record_system, link_phone):
    await record_system.enrol_citizens(build_citizen("nikola"))
    await link_phone("c-nikola")

    assert await browser.mailbox.deliver_messages() == []
    assert await count_rows(engine, OutboxMessage) == 0


async def test_mail_is_sent_after_an_smtp_outage(browser, engine):
    await browser.submit_form("/password-link", email=EMAIL)
    await browser.mailbox.deliver_messages(AsyncMock(side_effect=ConnectionRefusedError))
    await make_retries_due(engine)

    link = await browser.mailbox.read_link()

    assert get_heading(await browser.get(link)) == "Choose a password"


async def test_code_for_an_abandoned_sign_in_is_not_sent(browser, advance_time):
    await browser.submit_password()
    advance_time(timedelta(minutes=31))

    assert await browser.mailbox.deliver_messages() == []


async def test_database_holds_no_secret_in_clear_text(signed_in_browser, engine):
    link = await signed_in_browser.request_link()
    code = await signed_in_browser.request_code()
    token = link.partition("token=")[2].partition("&")[0]

    dump = await dump_database(engine)

    secrets = [token, f"'{code}'", PASSWORD, *signed_in_browser.cookies.values()]
    assert [secret for secret in secrets if secret in dump] == []


@pytest.mark.parametrize(("age", "expected"), [(timedelta(), True), (timedelta(days=2), False)])
async def test_purge_deletes_only_expired_rows(
    signed_in_browser, engine, advance_time, age, expected
):
    await signed_in_browser.get("/link-phone")
    await signed_in_browser.request_link()
    await signed_in_browser.request_code()
    advance_time(age)

    await purge_expired_rows(engine)

    assert {await count_rows(engine, model) > 0 for model in EXPIRING_MODELS} == {expected}

import pytest
from sqlalchemy import func, select

from gateway.notifications.models import Notification
from tests.support.factories import build_citizen
from tests.support.notifications import TEXTS, get_notifications, send_system_notification


async def test_broadcast_is_one_row(family, record_system, engine):
    await send_system_notification(record_system)

    async with engine.connect() as connection:
        assert await connection.scalar(select(func.count(Notification.id))) == 1


@pytest.mark.parametrize("citizen_id", ["c-maria", "c-georgi"])
async def test_broadcast_reaches_everyone(family, link_phone, record_system, citizen_id):
    await send_system_notification(record_system)

    assert len(await get_notifications(await link_phone(citizen_id))) == 1


@pytest.mark.parametrize(
    ("citizen_id", "expected_count"), [("c-maria", 1), ("c-nikola", 1), ("c-ivan", 0)]
)
async def test_message_reaches_its_citizen_and_their_parents(
    phone, record_system, citizen_id, expected_count
):
    await send_system_notification(record_system, citizenId=citizen_id)

    assert len(await get_notifications(phone)) == expected_count


@pytest.mark.parametrize(
    ("citizen_id", "revision_name"), [(None, "broadcastRevision"), ("c-nikola", "citizenRevision")]
)
async def test_message_increments_a_revision(phone, record_system, citizen_id, revision_name):
    before = (await phone.get("/revisions")).json()[revision_name]

    await send_system_notification(record_system, citizenId=citizen_id)

    assert (await phone.get("/revisions")).json()[revision_name] == before + 1


@pytest.mark.parametrize(
    ("texts", "expected"), [(TEXTS, TEXTS["bg"]), ({"en": TEXTS["en"]}, TEXTS["en"])]
)
async def test_title_prefers_the_citizens_language(phone, record_system, texts, expected):
    await record_system.enrol_citizens(build_citizen("maria", language="bg"))

    await send_system_notification(record_system, texts=texts)

    [notification] = await get_notifications(phone)
    assert (notification["title"], notification["texts"]) == (expected["title"], texts)


async def test_repeat_changes_nothing(phone, record_system):
    await send_system_notification(record_system)
    before = (await phone.get("/revisions")).json()

    response = await send_system_notification(record_system)

    assert response.status_code == 200
    assert (await phone.get("/revisions")).json() == before


async def test_same_id_replaces_the_texts(phone, record_system):
    await send_system_notification(record_system)

    await send_system_notification(record_system, texts={"en": {"title": "New", "body": ""}})

    assert [item["title"] for item in await get_notifications(phone)] == ["New"]


async def test_same_id_cannot_turn_a_private_message_into_a_broadcast(family, record_system):
    await send_system_notification(record_system, citizenId="c-maria")

    response = await send_system_notification(record_system, citizenId=None)

    assert (response.status_code, response.json()["code"]) == (409, "id_conflict")


async def test_omitted_citizen_id_is_no_broadcast(record_system):
    response = await record_system.post("/system-notifications", json={"id": "n", "texts": TEXTS})

    assert [error["path"] for error in response.json()["fieldErrors"]] == ["citizenId"]


async def test_unknown_citizen_is_not_found(record_system):
    assert (await send_system_notification(record_system, citizenId="c-none")).status_code == 404


@pytest.mark.parametrize("texts", [{}, {"de": TEXTS["en"]}, {"en": {"title": " ", "body": ""}}])
async def test_unusable_texts_are_rejected(record_system, texts):
    assert (await send_system_notification(record_system, texts=texts)).status_code == 422

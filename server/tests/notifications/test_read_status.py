import pytest

from tests.support.notifications import get_notifications, send_system_notification


@pytest.fixture(autouse=True)
async def notifications(family, record_system):
    await send_system_notification(record_system, id="everyone")
    await send_system_notification(record_system, id="nikola", citizenId="c-nikola")
    await send_system_notification(record_system, id="georgi", citizenId="c-georgi")


async def get_read_ids(phone):
    return {item["id"] for item in await get_notifications(phone) if item["read"]}


@pytest.mark.parametrize("notification_id", ["everyone", "nikola"])
async def test_read_status_belongs_to_one_citizen(phone, link_phone, notification_id):
    await phone.post(f"/notifications/{notification_id}/read")

    assert await get_read_ids(phone) == {notification_id}
    assert await get_read_ids(await link_phone("c-ivan")) == set()


async def test_marking_twice_succeeds(phone):
    await phone.post("/notifications/everyone/read")

    assert (await phone.post("/notifications/everyone/read")).status_code == 204


@pytest.mark.parametrize("notification_id", ["georgi", "unknown"])
async def test_invisible_notification_is_not_found(phone, notification_id):
    assert (await phone.post(f"/notifications/{notification_id}/read")).status_code == 404


async def test_batch_skips_unknown_ids(phone):
    await phone.post("/notifications/read", json={"ids": ["everyone", "unknown", "nikola"]})

    assert await get_read_ids(phone) == {"everyone", "nikola"}


async def test_marking_changes_the_revisions_of_the_citizens_other_phone(phone, link_phone):
    other_phone = await link_phone("c-maria")
    before = (await other_phone.get("/revisions")).json()

    await phone.post("/notifications/everyone/read")

    assert (await other_phone.get("/revisions")).json() != before

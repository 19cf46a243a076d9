import re
from datetime import UTC, datetime, timedelta

import pytest

from tests.support.browser import get_pairing_payload
from tests.support.clients import create_client


async def scan_code(client, page, device_name="Pixel"):
    body = {"payload": get_pairing_payload(page), "deviceName": device_name}
    return await client.post("/link", json=body)


async def poll_state(browser, page):
    return (await browser.get(re.search(r'data-status-url="(.+?)"', page.text)[1])).json()


@pytest.fixture
async def pairing_page(signed_in_browser):
    return await signed_in_browser.get("/link-phone")


@pytest.fixture
async def device_link(client, pairing_page):
    return (await scan_code(client, pairing_page)).json()


async def test_code_links_a_phone_to_the_signed_in_citizen(device_link):
    assert device_link["citizenId"] == "c-maria"


async def test_unscanned_code_is_waiting(browser, pairing_page):
    assert (await poll_state(browser, pairing_page))["status"] == "waiting"


@pytest.mark.usefixtures("device_link")
async def test_scanned_code_is_linked(browser, pairing_page):
    assert await poll_state(browser, pairing_page) == {"status": "linked", "deviceName": "Pixel"}


async def test_old_code_is_expired(browser, pairing_page, advance_time):
    advance_time(timedelta(minutes=5))

    assert (await poll_state(browser, pairing_page))["status"] == "expired"


@pytest.mark.usefixtures("device_link")
async def test_state_of_another_citizens_code_is_hidden(browser, pairing_page):
    await browser.set_password(await browser.request_link("georgi@example.org"), "other password")
    await browser.sign_in("georgi@example.org", "other password")

    assert await poll_state(browser, pairing_page) == {"status": "expired", "deviceName": None}


@pytest.mark.parametrize("path", ["/link-phone", "/sign-out"])
async def test_new_code_and_sign_out_expire_the_shown_code(browser, client, pairing_page, path):
    await browser.submit_form(path)

    assert (await scan_code(client, pairing_page)).json()["code"] == "expired"


async def test_new_code_links(signed_in_browser, client):
    page = await signed_in_browser.submit_form("/link-phone")

    assert (await scan_code(client, page)).status_code == 201


@pytest.mark.parametrize(
    ("device_name", "expected"), [("Pixel", "Pixel"), ("<script>", "&lt;script&gt;"), ("", "Phone")]
)
async def test_list_shows_the_name_as_text(browser, client, pairing_page, device_name, expected):
    await scan_code(client, pairing_page, device_name)

    assert f"<bdi>{expected}</bdi>" in (await browser.get("/phones")).text


@pytest.mark.parametrize(
    ("language", "expected"), [("en", "7 March 2025, 00:30"), ("bg", "7 март 2025\u202fг., 00:30")]
)
async def test_list_shows_the_local_time(browser, link_phone, time_machine, language, expected):
    time_machine.move_to(datetime(2025, 3, 6, 22, 30, tzinfo=UTC))
    await browser.sign_in()
    await link_phone("c-maria")

    assert expected in (await browser.get("/phones", params={"language": language})).text


async def test_list_omits_another_citizens_phone(signed_in_browser, link_phone):
    await link_phone("c-georgi")

    assert "No phone is linked" in (await signed_in_browser.get("/phones")).text


async def test_disconnect_revokes_the_phone(app, browser, device_link):
    await browser.submit_form(f"/phones/{device_link['deviceId']}/disconnect")

    response = await create_client(app, device_link["deviceCredential"]).get("/revisions")
    assert response.json()["code"] == "revoked"


async def test_disconnect_removes_the_phone_from_the_list(browser, device_link):
    response = await browser.submit_form(f"/phones/{device_link['deviceId']}/disconnect")

    assert "No phone is linked" in response.text


async def test_disconnect_leaves_other_phones_linked(browser, device_link, link_phone):
    other_phone = await link_phone("c-maria")

    await browser.submit_form(f"/phones/{device_link['deviceId']}/disconnect")

    assert (await other_phone.get("/revisions")).status_code == 200


async def test_another_citizens_phone_is_not_found(signed_in_browser, client, record_system):
    payload = await record_system.create_pairing_payload("c-georgi")
    device_id = (await client.post("/link", json={"payload": payload})).json()["deviceId"]

    response = await signed_in_browser.submit_form(f"/phones/{device_id}/disconnect")

    assert response.status_code == 404

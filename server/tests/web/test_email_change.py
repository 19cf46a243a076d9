"""Nothing that was issued through an address works after the record system replaces it."""

import pytest

from tests.support.browser import EMAIL, get_alert, get_heading
from tests.support.factories import build_citizen

NEW_EMAIL = "maria.new@example.org"


@pytest.fixture
def move_address(record_system):
    """Give Maria a new address, and her old one to Georgi."""
    return lambda: record_system.enrol_citizens(
        build_citizen("maria", email=NEW_EMAIL), build_citizen("georgi", email=EMAIL)
    )


async def test_old_address_does_not_sign_in(browser, move_address):
    await move_address()

    assert "not right" in get_alert(await browser.submit_password(EMAIL))


async def test_new_address_signs_in(browser, move_address):
    await move_address()

    assert get_heading(await browser.sign_in(NEW_EMAIL)) == "Linked phones"


async def test_link_sent_to_old_address_is_refused(browser, move_address):
    link = await browser.request_link()
    await move_address()

    assert get_heading(await browser.get(link)) == "This link does not work"


async def test_code_sent_to_old_address_is_refused(browser, move_address):
    code = await browser.request_code()
    await move_address()

    assert get_heading(await browser.submit_code(code)) == "This code no longer works"


async def test_queued_code_is_not_sent_to_old_address(browser, move_address):
    await browser.submit_password()
    await move_address()

    assert await browser.mailbox.deliver_messages() == []


async def test_session_ends(signed_in_browser, move_address):
    await move_address()

    assert not await signed_in_browser.is_signed_in()

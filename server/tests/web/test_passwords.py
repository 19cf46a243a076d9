import asyncio
import unicodedata
from datetime import timedelta

import pytest

from tests.support.browser import EMAIL, PASSWORD, Browser, get_alert, get_heading

NEW_PASSWORD = "чайник облак мост"


async def test_link_sets_a_first_password(browser):
    await browser.set_password(await browser.request_link("georgi@example.org"), NEW_PASSWORD)

    assert "Georgi" in (await browser.sign_in("georgi@example.org", NEW_PASSWORD)).text


async def test_reset_invalidates_the_old_password(browser):
    await browser.set_password(await browser.request_link(), NEW_PASSWORD)

    assert "not right" in get_alert(await browser.submit_password(password=PASSWORD))


@pytest.mark.parametrize("typed", [f"{NEW_PASSWORD} ", unicodedata.normalize("NFD", NEW_PASSWORD)])
async def test_password_is_accepted_from_another_keyboard(browser, typed):
    await browser.set_password(await browser.request_link(), NEW_PASSWORD)

    assert get_heading(await browser.sign_in(password=typed)) == "Linked phones"


async def test_reset_signs_out_every_browser(app, signed_in_browser):
    other_browser = Browser(app)

    await other_browser.set_password(await other_browser.request_link(), NEW_PASSWORD)

    assert not await signed_in_browser.is_signed_in()


async def test_reset_ends_a_sign_in_in_progress(browser):
    code = await browser.request_code()

    await browser.set_password(await browser.request_link(), NEW_PASSWORD)

    assert (await browser.submit_code(code)).status_code == 410


async def test_response_does_not_reveal_an_enrolled_address(browser):
    known = await browser.submit_form("/password-link", email=EMAIL)
    unknown = await browser.submit_form("/password-link", email="nobody@example.org")

    assert known.text.replace(EMAIL, "") == unknown.text.replace("nobody@example.org", "")


async def test_unknown_address_gets_no_mail(browser):
    await browser.submit_form("/password-link", email="nobody@example.org")

    assert await browser.mailbox.deliver_messages() == []


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.org"])
async def test_link_requests_are_limited(browser, email):
    responses = [await browser.submit_form("/password-link", email=email) for _ in range(4)]

    assert [response.status_code for response in responses] == [200, 200, 200, 429]


async def test_opening_a_link_does_not_use_it(browser):
    link = await browser.request_link()
    await browser.get(link)

    assert get_heading(await browser.get(link)) == "Choose a password"


async def test_used_link_says_so(browser):
    link = await browser.request_link()
    await browser.set_password(link, NEW_PASSWORD)

    assert get_heading(await browser.set_password(link, PASSWORD)) == "This link was already used"


async def test_reset_uses_up_the_other_links(browser):
    earlier_link = await browser.request_link()
    await browser.set_password(await browser.request_link(), NEW_PASSWORD)

    assert (await browser.get(earlier_link)).status_code == 410


async def test_concurrent_uses_of_a_link_set_one_password(app, browser):
    link = await browser.request_link()

    responses = await asyncio.gather(*(Browser(app).set_password(link, PASSWORD) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 410, 410, 410]


async def test_expired_link_says_so(browser, advance_time):
    link = await browser.request_link()
    advance_time(timedelta(minutes=61))

    assert get_heading(await browser.get(link)) == "This link has expired"


@pytest.mark.parametrize("query", ["", "?token=ABC", "?token=%00%ff"])
async def test_wrong_link_offers_a_new_one(browser, query):
    assert (
        'href="/password-link">Get a new link' in (await browser.get(f"/set-password{query}")).text
    )


@pytest.mark.parametrize(
    ("password", "confirmation", "expected"),
    [
        ("short one", "short one", "between 10 and 200"),
        ("long words " * 19, "long words " * 19, "between 10 and 200"),
        ("1234567890", "1234567890", "too easy"),
        ("abababababab", "abababababab", "too easy"),
        (EMAIL, EMAIL, "too easy"),
        (NEW_PASSWORD, PASSWORD, "different"),
    ],
)
async def test_refused_password_names_the_cause(browser, password, confirmation, expected):
    link = await browser.request_link()

    response = await browser.submit_form(link, password=password, confirmation=confirmation)

    assert expected in get_alert(response)


async def test_refused_password_leaves_the_link_usable(browser):
    link = await browser.request_link()
    await browser.set_password(link, "short")

    assert "Your password is saved" in (await browser.set_password(link, NEW_PASSWORD)).text

import asyncio
from datetime import timedelta

import pytest

from tests.support.browser import EMAIL, PASSWORD, Browser, get_alert, get_heading


def get_wrong_code(code):
    return code[:-1] + str((int(code[-1]) + 1) % 10)


async def test_root_leads_to_sign_in(browser):
    assert (await browser.get("/")).url.path == "/sign-in"


async def test_root_leads_signed_in_citizen_to_phones(signed_in_browser):
    assert (await signed_in_browser.get("/")).url.path == "/phones"


@pytest.mark.parametrize(
    "email", [EMAIL, " Maria@Example.ORG ", "maria @example. org", "\u200bmaria@example.org\u00a0"]
)
async def test_password_and_code_sign_in(browser, email):
    assert get_heading(await browser.sign_in(email)) == "Linked phones"


async def test_password_alone_does_not_sign_in(browser):
    await browser.request_code()

    assert not await browser.is_signed_in()


@pytest.mark.parametrize(
    ("email", "password", "expected"),
    [
        ("", PASSWORD, "Enter an e-mail address"),
        ("maria@", PASSWORD, "Enter an e-mail address"),
        (EMAIL, "", "Enter your password"),
        (EMAIL, "wrong password", "not right"),
        (EMAIL, "x" * 201, "not right"),
    ],
)
async def test_refused_sign_in_names_the_cause(browser, email, password, expected):
    assert expected in get_alert(await browser.submit_password(email, password))


@pytest.mark.parametrize("other_email", ["nobody@example.org", "georgi@example.org"])
@pytest.mark.parametrize("attempt_count", [1, 6])
async def test_refusal_does_not_reveal_an_account(browser, other_email, attempt_count):
    async def get_last_refusal(email):
        responses = [await browser.submit_password(email, "wrong") for _ in range(attempt_count)]
        return responses[-1].status_code, responses[-1].text.replace(email, "")

    assert await get_last_refusal(EMAIL) == await get_last_refusal(other_email)


async def test_contact_address_does_not_sign_in(browser, link_phone):
    phone = await link_phone("c-maria")
    contacts = {"phone": "+359881234567", "email": "contact@example.org"}
    (await phone.put("/contacts", json=contacts)).raise_for_status()

    assert "not right" in get_alert(await browser.submit_password(contacts["email"]))


@pytest.mark.parametrize("template", [" {}{} ", "{} {}", "{}-{}"])
async def test_code_is_accepted_as_typed(browser, template):
    code = await browser.request_code()

    await browser.submit_code(template.format(code[:3], code[3:]))

    assert await browser.is_signed_in()


async def test_wrong_code_is_refused(browser):
    code = await browser.request_code()

    assert "not right" in get_alert(await browser.submit_code(get_wrong_code(code)))


async def test_short_code_is_refused(browser):
    await browser.request_code()

    assert "six digits" in get_alert(await browser.submit_code("12345"))


async def test_code_is_refused_before_one_is_sent(browser):
    await browser.submit_password()

    assert "not right" in get_alert(await browser.submit_code("000000"))


async def test_expired_code_is_refused(browser, advance_time):
    code = await browser.request_code()
    advance_time(timedelta(minutes=11))

    assert "expired" in get_alert(await browser.submit_code(code))


async def test_new_code_replaces_an_expired_one(browser, advance_time):
    await browser.request_code()
    advance_time(timedelta(minutes=25))
    await browser.submit_form("/sign-in/new-code")
    code = await browser.mailbox.read_code()
    advance_time(timedelta(minutes=9))

    await browser.submit_code(code)

    assert await browser.is_signed_in()


async def test_code_works_once(app, browser):
    code = await browser.request_code()
    replaying_browser = Browser(app)
    replaying_browser.cookies.update(browser.cookies)
    await browser.submit_code(code)

    assert get_heading(await replaying_browser.submit_code(code)) == "This code no longer works"


async def test_code_belongs_to_the_browser_that_asked(app, browser):
    code = await browser.request_code()
    other_browser = Browser(app)
    await other_browser.request_code()

    assert "not right" in get_alert(await other_browser.submit_code(code))


async def test_concurrent_password_attempts_are_limited_across_processes(build_app):
    browsers = [Browser(build_app()) for _ in range(8)]

    responses = await asyncio.gather(*(item.submit_password(password="wrong") for item in browsers))

    assert sorted(response.status_code for response in responses) == [422] * 5 + [429] * 3


@pytest.fixture
async def exhausted_password_attempts(browser):
    for _ in range(5):
        await browser.submit_password(password="wrong")


@pytest.mark.usefixtures("exhausted_password_attempts")
async def test_limit_refuses_the_right_password_and_names_the_wait(browser):
    assert "try again in 15 min" in get_alert(await browser.submit_password())


@pytest.mark.usefixtures("exhausted_password_attempts")
async def test_limit_ends_with_its_window(browser, advance_time):
    advance_time(timedelta(minutes=16))

    assert get_heading(await browser.sign_in()) == "Linked phones"


@pytest.mark.usefixtures("exhausted_password_attempts")
async def test_password_reset_lifts_the_limit(browser):
    await browser.set_password(await browser.request_link(), PASSWORD)

    assert get_heading(await browser.sign_in()) == "Linked phones"


async def test_code_limit_survives_a_new_challenge(browser):
    code = await browser.request_code()
    for _ in range(5):
        await browser.submit_code(get_wrong_code(code))

    assert (await browser.sign_in()).status_code == 429


async def test_code_mail_is_limited(browser):
    await browser.submit_password()

    responses = [await browser.submit_form("/sign-in/new-code") for _ in range(5)]

    assert [response.status_code for response in responses] == [200] * 4 + [429]

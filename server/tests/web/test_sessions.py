from datetime import timedelta

import pytest

from tests.support.browser import Browser

STATUS_PATH = f"/link-phone/{'0' * 64}"


@pytest.mark.parametrize("path", ["/phones", "/link-phone", STATUS_PATH])
async def test_page_requires_a_session(browser, path):
    assert (await browser.get(path)).url.path == "/sign-in"


@pytest.mark.parametrize("expected", ["__Host-anamna_session=", "Secure", "HttpOnly", "SameSite"])
async def test_session_cookie_is_protected(browser, expected):
    [redirect] = (await browser.sign_in()).history

    assert expected in redirect.headers.get_list("set-cookie")[0]


async def test_session_ends_after_15_idle_minutes(signed_in_browser, advance_time):
    advance_time(timedelta(minutes=15))

    assert "you were signed out" in (await signed_in_browser.get("/phones")).text


@pytest.mark.parametrize(("path", "expected"), [("/phones", True), (STATUS_PATH, False)])
async def test_only_a_page_view_extends_the_session(
    signed_in_browser, advance_time, path, expected
):
    advance_time(timedelta(minutes=14))
    await signed_in_browser.get(path)
    advance_time(timedelta(minutes=14))

    assert await signed_in_browser.is_signed_in() is expected


async def test_active_session_ends_after_8_hours(signed_in_browser, advance_time):
    results = []
    for _ in range(35):
        advance_time(timedelta(minutes=14))
        results.append(await signed_in_browser.is_signed_in())

    assert results == [True] * 34 + [False]


async def test_sign_out_invalidates_the_token(app, signed_in_browser):
    replaying_browser = Browser(app)
    replaying_browser.cookies.update(signed_in_browser.cookies)

    await signed_in_browser.submit_form("/sign-out")

    assert not await replaying_browser.is_signed_in()

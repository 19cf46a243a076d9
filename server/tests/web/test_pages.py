"""What all pages share: CSRF, headers, language and error pages."""

import pytest

from gateway.accounts import mail_messages
from gateway.main import create_app
from gateway.settings import Settings
from gateway.web import rendering
from tests.support.browser import Browser, get_heading
from tests.support.processes import find_free_port

FORM_PATHS = [
    "/sign-in",
    "/sign-in/code",
    "/sign-in/new-code",
    "/sign-out",
    "/password-link",
    "/set-password",
    "/link-phone",
    "/phones/00000000-0000-0000-0000-000000000000/disconnect",
]


class HttpSettings(Settings):
    allows_http = True


def get_structure(texts):
    if isinstance(texts, dict):
        return {key: get_structure(value) for key, value in texts.items()}
    return len(texts) if isinstance(texts, list) else "{" in texts


@pytest.mark.parametrize("path", FORM_PATHS)
async def test_form_requires_the_csrf_token(signed_in_browser, path):
    response = await signed_in_browser.post(path, data={"csrf_token": "чужд"})

    assert (response.status_code, get_heading(response)) == (403, "This page is out of date")


async def test_form_requires_the_csrf_cookie(browser):
    assert (await browser.post("/sign-in", data={"csrf_token": ""})).status_code == 403


@pytest.mark.parametrize(
    ("header", "expected"),
    [
        ("content-security-policy", "default-src 'none'; script-src 'self';"),
        ("content-security-policy", "frame-ancestors 'none'"),
        ("referrer-policy", "no-referrer"),
        ("cache-control", "no-store"),
    ],
)
async def test_page_has_security_header(browser, header, expected):
    assert expected in (await browser.get("/sign-in")).headers[header]


async def test_sign_in_works_over_http_when_the_settings_allow_it(setting_values):
    app = create_app(HttpSettings(**setting_values))

    response = await Browser(app, base_url="http://gateway.test").sign_in()
    await app.state.engine.dispose()

    assert get_heading(response) == "Linked phones"


@pytest.mark.parametrize(
    ("accept_language", "expected"),
    [
        ("bg-BG,en;q=0.8", "Вход"),
        ("de, bg;q=0.9", "Вход"),
        ("en-US,bg", "Sign in"),
        ("", "Sign in"),
    ],
)
async def test_language_follows_the_browser(browser, accept_language, expected):
    response = await browser.get("/sign-in", headers={"Accept-Language": accept_language})

    assert get_heading(response) == expected


async def test_chosen_language_is_remembered(browser):
    await browser.get("/phones?language=bg")

    assert get_heading(await browser.get("/sign-in", headers={"Accept-Language": "en"})) == "Вход"


@pytest.mark.parametrize("module", [rendering, mail_messages])
def test_languages_have_the_same_texts(module):
    texts = module.templates.texts

    assert get_structure(texts["bg"]) == get_structure(texts["en"])


async def test_typed_address_is_shown_as_text(browser):
    assert "<script>" not in (await browser.submit_password('"><script>')).text


@pytest.mark.parametrize("email", ["a\x00b@example.org", "a" * 20_000, "a" * 5_000_000], ids=len)
async def test_unreadable_form_gets_a_page(browser, email):
    assert get_heading(await browser.submit_password(email)) == "We could not read that"


@pytest.mark.parametrize(
    ("path", "expected"),
    [
        ("/sign-in?notice=items&language=%00", 200),
        ("/phones/1/disconnect", 422),
        ("/link-phone/%0A", 422),
        ("/static/theme.css", 200),
        ("/static/%00", 404),
        ("/static/%2E%2E", 404),
        (f"/static/{'a' * 5000}", 404),
    ],
    ids=lambda value: str(value)[:30],
)
async def test_unusual_url_gets_its_status(signed_in_browser, path, expected):
    assert (await signed_in_browser.get(path)).status_code == expected


async def test_unknown_path_gets_a_page_in_a_browser(browser):
    response = await browser.get("/missing", headers={"Accept": "text/html"})

    assert (response.status_code, get_heading(response)) == (404, "This page does not exist")


async def test_database_outage_gets_a_page(build_app):
    app = build_app(database_url=f"postgresql://127.0.0.1:{find_free_port()}/anamna")

    response = await Browser(app).get("/sign-in")

    assert response.status_code == 503
    assert get_heading(response) == "The service is not available right now"


def test_pages_are_not_in_the_openapi_file(app):
    assert {"/", "/static/{file_name}", *FORM_PATHS}.isdisjoint(app.openapi()["paths"])

"""Every route requires a credential, unless this file lists it as public."""

import re

import pytest
from fastapi.routing import iter_route_contexts

from gateway.main import create_api
from tests.support.browser import Browser
from tests.support.clients import METRICS_API_KEY, RECORD_SYSTEM_API_KEY, create_client
from tests.support.route_calls import CALL_FACTORIES

PUBLIC_API_ROUTES = {"POST /link", "GET /library", "GET /health/live", "GET /health/ready"}
# The pages that lead to a session. Some need the token of a mailed link or a first step.
PUBLIC_PAGES = {
    "GET /",
    "GET /static/{file_name}",
    "GET /sign-in",
    "POST /sign-in",
    "GET /sign-in/code",
    "POST /sign-in/code",
    "POST /sign-in/new-code",
    "GET /password-link",
    "POST /password-link",
    "GET /set-password",
    "POST /set-password",
}

API = create_api()
ROUTE_CONTEXTS = list(iter_route_contexts(API.routes))
HTTP_ROUTES = {f"{method} {item.path}" for item in ROUTE_CONTEXTS for method in item.methods or ()}
OPERATIONS = {
    f"{method.upper()} {path}": operation
    for path, operations in API.openapi()["paths"].items()
    for method, operation in operations.items()
}
PRIVATE_API_ROUTES = sorted(OPERATIONS.keys() - PUBLIC_API_ROUTES)
PRIVATE_PAGES = sorted(HTTP_ROUTES - OPERATIONS.keys() - PUBLIC_PAGES)


def get_expected_scheme(route):
    if " /record-system/" in route:
        return "recordSystemApiKey"
    return "metricsApiKey" if route == "GET /metrics" else "deviceCredential"


def get_method_and_path(route):
    return re.sub(r"{\w+}", "x", route).split()


async def get_error(app, route, token):
    response = await create_client(app, token).request(*get_method_and_path(route))
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize("route", PRIVATE_API_ROUTES)
def test_operation_declares_its_security_scheme(route):
    assert OPERATIONS[route].get("security") == [{get_expected_scheme(route): []}]


@pytest.mark.parametrize("route", PRIVATE_API_ROUTES)
@pytest.mark.parametrize("token", [None, "wrong-token"])
async def test_operation_rejects_missing_or_wrong_token(shared_app, route, token):
    assert await get_error(shared_app, route, token) == (401, "invalid_credential")


@pytest.mark.parametrize(
    ("route", "key"),
    [
        (route, key)
        for route in PRIVATE_API_ROUTES
        for scheme, key in [
            ("recordSystemApiKey", RECORD_SYSTEM_API_KEY),
            ("metricsApiKey", METRICS_API_KEY),
        ]
        if scheme != get_expected_scheme(route)
    ],
)
async def test_operation_rejects_key_of_another_scheme(shared_app, route, key):
    assert await get_error(shared_app, route, key) == (401, "invalid_credential")


@pytest.mark.parametrize("route", PRIVATE_PAGES)
async def test_page_redirects_to_sign_in_without_a_session(shared_app, route):
    browser = Browser(shared_app)
    form = {"csrf_token": await browser.get_csrf_token()}

    response = await browser.request(*get_method_and_path(route), data=form, follow_redirects=False)

    assert response.headers.get("location") == "/sign-in"


def test_updates_socket_is_the_only_route_without_an_http_method():
    routes = [item.original_route for item in ROUTE_CONTEXTS if not item.methods]

    assert [route.path for route in routes] == ["/updates"]


def test_every_route_has_a_request_for_the_bad_input_and_query_count_tests():
    assert CALL_FACTORIES.keys() == HTTP_ROUTES

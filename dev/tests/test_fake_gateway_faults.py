from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from websockets.exceptions import ConnectionClosedError

from dev.tests.polling import wait_until

CONTACTS = {"phone": "+359881234567", "email": "test@example.org"}


@pytest.mark.parametrize(
    ("mode", "link_status", "profiles_status"),
    [
        ("online", 201, 200),
        ("revoked", 201, 401),
        ("invalidCredential", 201, 401),
        ("usedCode", 409, 200),
        ("expiredCode", 410, 200),
        ("unavailable", 503, 503),
        ("captivePortal", 200, 200),
        ("captivePortalUnauthorized", 401, 401),
    ],
)
def test_mode_sets_the_status(phone, update_scenario, mode, link_status, profiles_status):
    update_scenario(mode=mode)

    assert phone.post("/link", json={"payload": "ANAMNA1:abc"}).status_code == link_status
    assert phone.get("/profiles").status_code == profiles_status


@pytest.mark.parametrize("mode", ["offline", "responseLost"])
def test_mode_drops_the_connection(phone, update_scenario, mode):
    update_scenario(mode=mode)

    with pytest.raises((httpx.RemoteProtocolError, httpx.ReadError)):
        phone.get("/profiles")


def test_slow_mode_answers_after_the_mode_changes(phone, update_scenario, scenario_url):
    update_scenario(mode="slow")
    with ThreadPoolExecutor() as executor:
        response = executor.submit(phone.get, "/profiles")
        wait_until(lambda: httpx.get(scenario_url).json()["requests"])
        was_pending = not response.done()

        update_scenario(mode="online")

        assert (was_pending, response.result().status_code) == (True, 200)


def test_mode_starts_after_the_allowed_requests_to_its_route(phone, update_scenario):
    update_scenario(mode="unavailable", modeRoute="GET /profiles", modeAfter=1)

    responses = [phone.get(path) for path in ["/revisions", "/profiles", "/profiles", "/revisions"]]

    assert [response.status_code for response in responses] == [200, 200, 503, 200]


def test_rejection_answers_its_error(phone, update_scenario):
    update_scenario(rejection={"route": "GET /profiles", "status": 429, "code": "rate_limited"})

    response = phone.get("/profiles")

    assert (response.status_code, response.json()["code"]) == (429, "rate_limited")


def test_lost_response_still_stores_the_report(phone, update_scenario):
    phone.put("/contacts", json=CONTACTS)
    update_scenario(mode="responseLost", modeRoute="POST /reports")

    with pytest.raises(httpx.TransportError):
        phone.post("/reports", json={"id": "r-1", "documentId": "a"})

    assert phone.get("/reports").json()["documentIdsWithOpenReport"] == ["a"]


def test_socket_closes_on_revocation(websocket, update_scenario):
    update_scenario(mode="revoked")

    with pytest.raises(ConnectionClosedError, match=r"4401.*revoked"):
        websocket.recv(timeout=60)

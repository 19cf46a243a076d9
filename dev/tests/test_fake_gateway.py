import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest

PROFILE = {
    "id": "p-1",
    "citizenId": "c-1",
    "displayName": "Test Citizen",
    "birthDate": "1989-03-06",
    "relation": "self",
    "parentCitizenId": None,
    "clinicalSummary": {},
}


def build_document(document_id, **fields):
    return {
        "id": document_id,
        "profileId": "p-1",
        "type": "examination",
        "issuedAt": "2025-03-04T09:12:00Z",
        "title": "Check-up",
        "issuerName": "Test Doctor",
        "facilityName": "Test Clinic",
        "status": "completed",
        "payload": {},
        **fields,
    }


def wait_until(condition):
    deadline = time.monotonic() + 60
    while not condition():
        assert time.monotonic() < deadline, "The condition was not met within 60 seconds."
        time.sleep(0.05)


def is_port_open(port):
    with socket.socket() as probe:
        return probe.connect_ex(("127.0.0.1", port)) == 0


@pytest.fixture(scope="module")
def server_url():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    with subprocess.Popen([sys.executable, "-m", "dev.fake_gateway", f"--port={port}"]) as process:
        wait_until(lambda: is_port_open(port))
        yield f"http://127.0.0.1:{port}"
        process.terminate()


@pytest.fixture
def scenario_url(server_url):
    fixtures = {"profiles": [PROFILE], "documents": [build_document("a"), build_document("b")]}
    scenario = httpx.post(f"{server_url}/scenarios", json=fixtures).json()
    return f"{server_url}/scenarios/{scenario['id']}"


@pytest.fixture
def update_scenario(scenario_url):
    return lambda **fields: httpx.patch(scenario_url, json=fields).raise_for_status()


@pytest.fixture
def phone(scenario_url):
    headers = {"Authorization": "Bearer test"}
    with httpx.Client(base_url=f"{scenario_url}/gateway", headers=headers) as client:
        yield client


def test_serves_a_document_in_the_shape_of_the_gateway(phone):
    page = phone.get("/documents?profileId=p-1").json()

    assert page["items"][0] == build_document("a", diagnosisCodes=[], attachments=[])


def test_serves_only_changes_after_the_cursor(phone, update_scenario):
    cursor = phone.get("/documents?profileId=p-1").json()["nextCursor"]
    update_scenario(documents=[build_document("a"), build_document("c")])

    page = phone.get(f"/documents?profileId=p-1&since={cursor}").json()

    assert ([item["id"] for item in page["items"]], page["deletedIds"]) == (["c"], ["b"])


def test_page_size_caps_the_limit(phone, update_scenario):
    update_scenario(pageSize=1)

    page = phone.get("/documents?profileId=p-1").json()

    assert (len(page["items"]), page["hasMore"]) == (1, True)


def test_records_requests(phone, scenario_url):
    phone.post("/link?source=test", json={"payload": "ANAMNA1:abc"})

    assert httpx.get(scenario_url).json()["requests"] == [
        {
            "method": "POST",
            "path": "/link",
            "query": {"source": "test"},
            "body": {"payload": "ANAMNA1:abc"},
            "authorization": "Bearer test",
        }
    ]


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

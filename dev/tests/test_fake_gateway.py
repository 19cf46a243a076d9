import socket
import subprocess
import sys
import time
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
from websockets.exceptions import ConnectionClosedError
from websockets.sync.client import connect

PROFILE = {
    "id": "p-1",
    "citizenId": "c-1",
    "displayName": "Test Citizen",
    "birthDate": "1989-03-06",
    "relation": "self",
    "parentCitizenId": None,
    "clinicalSummary": {},
}
NOTE_ATTRIBUTES = {
    "profileId": "p-1",
    "text": "Ask about the dose",
    "createdAt": "2025-03-04T09:12:00Z",
    "updatedAt": "2025-03-04T09:12:00Z",
}
CONTACTS = {"phone": "+359881234567", "email": "test@example.org"}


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


@pytest.fixture
def websocket(scenario_url):
    with connect(f"{scenario_url.replace('http', 'ws')}/gateway/updates", proxy=None) as connection:
        connection.send('{"deviceCredential": "test"}')
        connection.recv(timeout=60)
        yield connection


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


def test_lost_response_still_stores_the_report(phone, update_scenario):
    phone.put("/contacts", json=CONTACTS)
    update_scenario(mode="responseLost", modeRoute="POST /reports")

    with pytest.raises(httpx.TransportError):
        phone.post("/reports", json={"id": "r-1", "documentId": "a"})

    assert phone.get("/reports").json()["documentIdsWithOpenReport"] == ["a"]


def test_sync_stores_a_pushed_note(phone, scenario_url):
    change = {"id": "n-1", "kind": "note", "sequenceNumber": 1, "attributes": NOTE_ATTRIBUTES}

    response = phone.post("/sync", json={"installationId": "i-1", "changes": [change]}).json()

    assert response["results"][0]["status"] == "applied"
    assert httpx.get(scenario_url).json()["notes"] == response["notes"]
    assert response["notes"][0]["versionVector"] == {"i-1": 1}


def test_sync_serves_a_tombstone_for_a_removed_note(phone, update_scenario):
    update_scenario(notes=[{"id": "n-1", **NOTE_ATTRIBUTES}, {"id": "n-2", **NOTE_ATTRIBUTES}])
    cursor = phone.post("/sync", json={"installationId": "i-1"}).json()["nextCursor"]
    update_scenario(notes=[{"id": "n-2", **NOTE_ATTRIBUTES}])

    response = phone.post("/sync", json={"installationId": "i-1", "since": cursor}).json()

    assert (response["notes"], response["deletedIds"]) == ([], ["n-1"])


def test_marks_a_notification_read(phone, update_scenario):
    notification = {
        "id": "n-1",
        "citizenId": "c-1",
        "profileId": None,
        "kind": "system",
        "title": "Notice",
        "body": "",
        "targetId": None,
        "read": False,
        "createdAt": "2025-03-04T09:12:00Z",
    }
    update_scenario(notifications=[notification])

    phone.post("/notifications/n-1/read")

    assert phone.get("/notifications").json()["items"][0]["read"] is True


def test_serves_an_attachment(phone, update_scenario):
    attachment = {"id": "f", "fileName": "a.pdf", "contentType": "application/pdf", "byteCount": 4}
    update_scenario(
        documents=[build_document("a", attachments=[attachment])],
        attachmentContents={"f": "JVBERg=="},
    )

    assert phone.get("/documents/a/attachments/f").content == b"%PDF"


@pytest.mark.parametrize(("query", "expected_count"), [("", 1), ("j45", 1), ("gout", 0)])
def test_searches_the_topics(phone, update_scenario, query, expected_count):
    topic = {
        "id": "asthma",
        "category": "respiratory",
        "title": "Asthma",
        "summary": "Narrowed airways.",
        "sourceUrl": "https://example.org/asthma",
        "code": "J45",
        "codes": ["J45"],
    }
    update_scenario(topics=[topic])

    assert len(phone.get("/library", params={"q": query}).json()["items"]) == expected_count


def test_accepts_its_own_state_without_a_change(phone, update_scenario, scenario_url):
    update_scenario(notes=[{"id": "n-1", **NOTE_ATTRIBUTES}])
    revisions = phone.get("/revisions").json()
    state = httpx.get(scenario_url).json()

    update_scenario(documents=state["documents"], notes=state["notes"])

    assert phone.get("/revisions").json() == revisions


def test_socket_announces_a_change(websocket, update_scenario):
    update_scenario(documents=[])

    assert websocket.recv(timeout=60) == '{"type":"changed"}'


def test_socket_closes_on_revocation(websocket, update_scenario):
    update_scenario(mode="revoked")

    with pytest.raises(ConnectionClosedError, match=r"4401.*revoked"):
        websocket.recv(timeout=60)

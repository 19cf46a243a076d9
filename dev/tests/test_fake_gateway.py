import httpx
import pytest

from dev.tests.factories import build_document

NOTE_ATTRIBUTES = {
    "profileId": "p-1",
    "text": "Ask about the dose",
    "createdAt": "2025-03-04T09:12:00Z",
    "updatedAt": "2025-03-04T09:12:00Z",
}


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

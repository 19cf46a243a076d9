import asyncio
import json

import pytest

from gateway.user_records.service import PAGE_SIZE
from tests.support.factories import build_citizen
from tests.user_records.sync_requests import (
    build_deletion,
    build_entry_change,
    build_note_change,
    get_statuses,
    get_texts,
    post_sync,
)


def build_note_changes(start, stop):
    return [build_note_change(id=f"note-{index}") for index in range(start, stop)]


@pytest.mark.parametrize("text", ["Хапче 💊\r\nсутрин\n", " <b>'; --</b> ", "💊" * 5000], ids=len)
async def test_newly_linked_phone_gets_note_unchanged(phone, link_phone, text):
    await post_sync(phone, build_note_change(text))

    response = await post_sync(await link_phone("c-maria"), installation_id="b")

    assert get_texts(response) == [text]


async def test_entry_keeps_its_attributes(phone):
    change = build_entry_change(recordedTime="07:30")

    response = await post_sync(phone, change)

    assert response["entries"][0].items() >= {"id": "entry-1", **change["attributes"]}.items()


async def test_deletion_follows_cursor(phone):
    cursor = (await post_sync(phone, build_note_change()))["nextCursor"]
    await post_sync(phone, build_deletion(sequenceNumber=2))

    response = await post_sync(phone, installation_id="b", since=cursor)

    assert (response["notes"], response["deletedIds"]) == ([], ["note-1"])


async def test_last_cursor_equals_citizen_revision(phone):
    response = await post_sync(phone, build_note_change())

    assert response["nextCursor"] == (await phone.get("/revisions")).json()["citizenRevision"]


async def test_next_page_continues_from_cursor(phone):
    await post_sync(phone, *build_note_changes(0, 100))
    await post_sync(phone, *build_note_changes(100, 200))
    first_page = await post_sync(phone, *build_note_changes(200, 201))

    second_page = await post_sync(phone, since=first_page["nextCursor"])

    assert (len(first_page["notes"]), first_page["hasMore"]) == (PAGE_SIZE, True)
    assert (len(second_page["notes"]), second_page["hasMore"]) == (1, False)


async def test_concurrent_requests_get_distinct_revisions(phone):
    await asyncio.gather(*(post_sync(phone, change) for change in build_note_changes(0, 20)))

    response = await post_sync(phone)

    assert len({note["revision"] for note in response["notes"]}) == 20


@pytest.mark.parametrize(
    ("change", "expected_code"),
    [
        (build_note_change("x" * 5001), "too_long"),
        (build_entry_change(label="x" * 201), "too_long"),
        (build_note_change(""), "invalid"),
        (build_note_change("a\x00b"), "invalid"),
        (build_note_change("a\ud83d"), "invalid"),
        (build_note_change(kind="diary"), "invalid"),
        (build_note_change(kind=["note"]), "invalid"),
        (build_note_change(id="a/b"), "invalid"),
        (build_note_change(baseRevision=2**70), "invalid"),
        (build_note_change(versionVector={"a\x00": 1}), "invalid"),
        (build_note_change(attributes={"color": "red"}), "invalid"),
        ({**build_note_change(), "attributes": None}, "invalid"),
        (build_entry_change(kind="hobby"), "invalid"),
        (build_entry_change(recordedAt="2026-02-30"), "invalid"),
        (build_entry_change(recordedTime="24:00"), "invalid"),
    ],
)
async def test_rejected_change_blocks_no_other(phone, change, expected_code):
    body = {"installationId": "a", "changes": [change, build_note_change("Valid", id="note-2")]}

    # httpx cannot encode a lone surrogate, and json.dumps escapes it.
    response = await phone.post(
        "/sync", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert get_statuses(response.json()) == ["rejected", "applied"]
    assert response.json()["results"][0]["errorCode"] == expected_code
    assert get_texts(response.json()) == ["Valid"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"changes": build_note_changes(0, 101)},
        {"changes": [{"kind": "note"}]},
        {"changes": [build_note_change(id="\ud83d")]},
        {"changes": [None]},
        {"since": -1},
        {"installationId": ""},
    ],
)
async def test_malformed_request_gets_422(phone, overrides):
    response = await phone.post(
        "/sync",
        content=json.dumps({"installationId": "a", **overrides}),
        headers={"Content-Type": "application/json"},
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_request")


async def test_sync_requires_credential(client):
    response = await client.post("/sync", json={"installationId": "a"})

    assert response.status_code == 401


async def test_parent_sees_nothing_that_other_parent_wrote(phone, link_phone):
    await post_sync(
        phone,
        build_note_change(attributes={"profileId": "p-nikola"}),
        build_entry_change(profileId="p-nikola"),
    )

    response = await post_sync(await link_phone("c-ivan"))

    assert (response["notes"], response["entries"]) == ([], [])


@pytest.mark.parametrize(
    "change",
    [
        build_note_change("Georgi's", baseRevision=1, sequenceNumber=2),
        build_deletion(baseRevision=1, sequenceNumber=2),
    ],
)
async def test_reused_id_does_not_change_other_citizens_note(phone, link_phone, change):
    await post_sync(phone, build_note_change("Maria's"))

    await post_sync(await link_phone("c-georgi"), change)

    assert get_texts(await post_sync(phone)) == ["Maria's"]


async def test_notes_about_child_sync_after_access_ends(record_system, phone):
    about_child = {"profileId": "p-nikola"}
    await post_sync(phone, build_note_change("Synced", attributes=about_child))
    await record_system.enrol_citizens(build_citizen("maria", childCitizenIds=[]))

    response = await post_sync(
        phone, build_note_change("Written offline", id="note-2", attributes=about_child)
    )

    assert get_texts(response) == ["Synced", "Written offline"]

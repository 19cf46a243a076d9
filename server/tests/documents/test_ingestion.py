import json

import pytest

from tests.support.factories import build_document

OLDER, NEWER = "2025-03-04T10:00:00Z", "2025-03-05T10:00:00Z"

pytestmark = pytest.mark.usefixtures("family")


async def get_page(phone, profile_id="p-maria"):
    return (await phone.get("/documents", params={"profileId": profile_id})).json()


async def test_document_is_served_as_sent(record_system, phone):
    await record_system.ingest_documents(build_document())

    assert (await get_page(phone))["items"] == [build_document(attachments=[])]


async def test_datetime_is_served_in_utc(record_system, phone):
    await record_system.ingest_documents(build_document(issuedAt="2025-03-04T11:12:00+02:00"))

    assert (await get_page(phone))["items"][0]["issuedAt"] == "2025-03-04T09:12:00Z"


async def test_result_counts_each_outcome(record_system):
    await record_system.ingest_documents(build_document("same"), build_document("changed"))

    result = await record_system.ingest_documents(
        build_document("same"), build_document("changed", status="corrected"), build_document("new")
    )

    assert result == {"createdCount": 1, "updatedCount": 1, "unchangedCount": 1}


async def test_older_version_does_not_replace_newer(record_system, phone):
    await record_system.ingest_documents(build_document(status="corrected", updatedAt=NEWER))

    await record_system.ingest_documents(build_document(updatedAt=OLDER))

    assert (await get_page(phone))["items"][0]["status"] == "corrected"


async def test_deleted_document_is_a_tombstone(record_system, phone):
    await record_system.ingest_documents(build_document())

    await record_system.delete("/documents/doc-1")

    page = await get_page(phone)
    assert (page["items"], page["deletedIds"]) == ([], ["doc-1"])


async def test_replayed_version_does_not_undo_deletion(record_system, phone):
    await record_system.ingest_documents(build_document(updatedAt=OLDER))
    await record_system.delete("/documents/doc-1")

    await record_system.ingest_documents(build_document(updatedAt=OLDER))

    assert (await get_page(phone))["items"] == []


async def test_deleted_document_can_be_filed_under_another_profile(record_system, phone):
    await record_system.ingest_documents(build_document(updatedAt=OLDER))
    await record_system.delete("/documents/doc-1")

    await record_system.ingest_documents(build_document(profileId="p-nikola", updatedAt=OLDER))

    assert len((await get_page(phone, "p-nikola"))["items"]) == 1


async def test_moved_document_leaves_first_profile(record_system, phone):
    await record_system.ingest_documents(build_document())

    await record_system.ingest_documents(build_document(profileId="p-georgi"))

    assert (await get_page(phone))["deletedIds"] == ["doc-1"]


@pytest.mark.parametrize(
    ("overrides", "field"),
    [
        ({"payload": {}}, "payload.analytes"),
        ({"payload": {"analytes": [], "colour": "red"}}, "payload.colour"),
        ({"payload": {"analytes": [{"name": "Iron", "value": True}]}}, "payload.analytes.0.value"),
        ({"payload": {"analytes": [], "conclusion": "x" * 262_144}}, "payload"),
        ({"issuedAt": "2025-03-04T09:12:00"}, "issuedAt"),
        ({"issuedAt": "0001-01-01T00:00:00+02:00"}, "issuedAt"),
        ({"issuedAt": 1741079520}, "issuedAt"),
        ({"title": "\ud800"}, "title"),
        ({"profileId": "p-unknown"}, "profileId"),
    ],
)
async def test_malformed_document_is_rejected_by_id_and_field(record_system, overrides, field):
    body = json.dumps({"documents": [build_document(), build_document("doc-bad", **overrides)]})

    response = await record_system.post(
        "/documents", content=body, headers={"Content-Type": "application/json"}
    )

    error = response.json()["fieldErrors"][0]
    assert (response.status_code, error["path"]) == (422, f"documents.1.{field}")
    assert "doc-bad" in error["message"]


async def test_rejected_batch_stores_nothing(record_system, phone):
    documents = [build_document(), build_document("doc-2", profileId="p-unknown")]

    await record_system.post("/documents", json={"documents": documents})

    assert (await get_page(phone))["items"] == []


async def test_batch_of_501_documents_is_rejected(record_system):
    documents = [build_document(f"doc-{index}") for index in range(501)]

    response = await record_system.post("/documents", json={"documents": documents})

    assert response.status_code == 422
    assert "500" in response.json()["message"]


@pytest.mark.parametrize("updated_at", ["0001-01-01T00:00:00Z", "9999-12-31T23:59:59.999999Z"])
async def test_repeat_with_extreme_update_time_is_unchanged(family, record_system, updated_at):
    await record_system.ingest_documents(build_document(updatedAt=updated_at))

    result = await record_system.ingest_documents(build_document(updatedAt=updated_at))

    assert result["unchangedCount"] == 1

import asyncio
import random

from tests.support.factories import build_document

PROFILE_IDS = ["p-maria", "p-ivan", "p-nikola", "p-georgi"]


async def get_page(phone, **parameters):
    response = await phone.get("/documents", params={"profileId": "p-maria", **parameters})
    return response.raise_for_status().json()


def get_ids(page):
    return [document["id"] for document in page["items"]]


async def test_next_page_continues_from_cursor(record_system, phone):
    await record_system.ingest_documents(*map(build_document, "abc"))
    first_page = await get_page(phone, limit=2)

    second_page = await get_page(phone, limit=2, since=first_page["nextCursor"])

    assert (get_ids(first_page), first_page["hasMore"]) == (["a", "b"], True)
    assert (get_ids(second_page), second_page["hasMore"]) == (["c"], False)


async def test_last_cursor_equals_profile_revision(record_system, phone):
    await record_system.ingest_documents(*map(build_document, "abc"))

    revisions = (await phone.get("/revisions")).json()

    assert (await get_page(phone))["nextCursor"] == revisions["profileRevisions"]["p-maria"]


async def test_correction_to_old_document_follows_cursor(record_system, phone):
    await record_system.ingest_documents(*map(build_document, "ab"))
    cursor = (await get_page(phone))["nextCursor"]

    await record_system.ingest_documents(build_document("a", status="cancelled"))

    assert get_ids(await get_page(phone, since=cursor)) == ["a"]


async def test_type_filters_documents(record_system, phone):
    await record_system.ingest_documents(
        build_document("a"), build_document("b", type="referral", payload={})
    )

    assert get_ids(await get_page(phone, type="referral")) == ["b"]


async def test_reader_misses_nothing_during_concurrent_ingestion(record_system, phone):
    batches = [[build_document(f"{batch}-{index}") for index in range(10)] for batch in range(20)]
    ingestion = asyncio.gather(*(record_system.ingest_documents(*batch) for batch in batches))

    received_ids, cursor, is_complete = [], 0, False
    while not is_complete:
        was_ingested = ingestion.done()
        page = await get_page(phone, since=cursor, limit=7)
        received_ids += get_ids(page)
        cursor = page["nextCursor"]
        is_complete = was_ingested and not page["hasMore"]

    assert sorted(received_ids) == sorted(item["id"] for batch in batches for item in batch)


async def test_concurrent_batches_that_move_documents_do_not_deadlock(family, record_system):
    generator = random.Random(1)
    batches = [
        [
            build_document(f"doc-{index}", profileId=generator.choice(PROFILE_IDS))
            for index in generator.sample(range(60), 8)
        ]
        for _ in range(30)
    ]

    responses = await asyncio.gather(
        *(record_system.post("/documents", json={"documents": batch}) for batch in batches)
    )

    assert {response.status_code for response in responses} == {200}


async def test_empty_parameters_take_their_defaults(record_system, phone):
    await record_system.ingest_documents(build_document())

    assert await get_page(phone, type="", since="", limit="") == await get_page(phone)


async def test_page_that_ends_with_the_last_document_has_no_more(record_system, phone):
    await record_system.ingest_documents(build_document("doc-1"), build_document("doc-2"))

    assert (await get_page(phone, limit=2))["hasMore"] is False

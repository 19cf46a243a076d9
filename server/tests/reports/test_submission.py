import asyncio
from collections import Counter
from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from gateway.outbox.models import OutboxMessage
from gateway.reports.models import Report
from gateway.reports.submission import MAX_REPORTS_PER_DAY, REPORT_SUBMITTED_MESSAGE
from tests.support.factories import build_citizen, build_document
from tests.support.reports import (
    CONTACTS,
    change_status,
    get_report_list,
    save_contacts,
    submit_report,
)


async def count_reports_and_deliveries(engine):
    async with engine.connect() as connection:
        return (
            await connection.scalar(select(func.count(Report.id))),
            await connection.scalar(
                select(func.count()).where(OutboxMessage.kind == REPORT_SUBMITTED_MESSAGE)
            ),
        )


async def test_report_is_listed_as_submitted(phone):
    response = await submit_report(phone, comment="I was abroad.")

    assert response.status_code == 201
    assert response.json()["status"] == "submitted"
    assert (await get_report_list(phone))["items"] == [response.json()]


async def test_child_report_carries_the_parent_and_their_contacts(phone):
    report = (await submit_report(phone, document_id="doc-child")).json()

    assert (report["profileId"], report["submittedByCitizenId"]) == ("p-nikola", "c-maria")
    assert {"phone": report["contactPhone"], "email": report["contactEmail"]} == CONTACTS


async def test_report_requires_contacts(phone):
    await phone.delete("/contacts")

    response = await submit_report(phone)

    assert (response.status_code, response.json()["code"]) == (409, "contacts_required")


async def test_second_open_report_is_rejected(phone):
    await submit_report(phone)

    response = await submit_report(phone, "r-2")

    assert (response.status_code, response.json()["code"]) == (409, "report_already_open")


async def test_document_can_be_reported_again_after_a_decision(phone, record_system):
    await submit_report(phone)
    await change_status(record_system, "resolvedRejected")

    assert (await submit_report(phone, "r-2")).status_code == 201


async def test_concurrent_reports_from_two_parents_store_one(phone, other_parent_phone, engine):
    phones = [phone, other_parent_phone] * 10

    responses = await asyncio.gather(
        *(submit_report(sender, f"r-{index}", "doc-child") for index, sender in enumerate(phones))
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 19}
    assert await count_reports_and_deliveries(engine) == (1, 1)


async def test_concurrent_repeats_store_one(phone, engine):
    responses = await asyncio.gather(*(submit_report(phone) for _ in range(10)))

    assert Counter(response.status_code for response in responses) == {201: 1, 200: 9}
    assert await count_reports_and_deliveries(engine) == (1, 1)


async def test_repeat_precedes_every_other_check(phone, record_system):
    first = await submit_report(phone)
    await phone.delete("/contacts")
    await record_system.delete("/documents/doc-1")

    repeat = await submit_report(phone)

    assert (repeat.status_code, repeat.json()) == (200, first.json())


async def test_other_citizens_report_id_looks_like_an_unknown_document(phone, other_parent_phone):
    await submit_report(phone, "r-1", "doc-child")

    response = await submit_report(other_parent_phone, "r-1", "doc-child")

    unknown_document = await submit_report(other_parent_phone, "r-2", "doc-unknown")
    assert (response.status_code, response.json()) == (404, unknown_document.json())


async def test_other_citizens_document_is_not_found(other_parent_phone):
    assert (await submit_report(other_parent_phone, document_id="doc-1")).status_code == 404


async def test_comment_limit_counts_code_points(phone):
    assert (await submit_report(phone, comment="😷" * 1000)).status_code == 201


@pytest.mark.parametrize(
    "fields",
    [{"comment": "a" * 1001}, {"comment": "\x00"}, {"id": ".."}, {"status": "resolvedConfirmed"}],
)
async def test_invalid_field_is_rejected_by_name(phone, fields):
    response = await submit_report(phone, **fields)

    assert [error["path"] for error in response.json()["fieldErrors"]] == list(fields)


@pytest.fixture
async def reached_daily_limit(phone, record_system):
    ids = [f"bulk-{index}" for index in range(MAX_REPORTS_PER_DAY)]
    await record_system.ingest_documents(*map(build_document, ids))
    for shared_id in ids:
        (await submit_report(phone, shared_id, shared_id)).raise_for_status()


async def test_report_past_the_daily_limit_is_rejected(phone, reached_daily_limit):
    response = await submit_report(phone)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_reports")


async def test_daily_limit_ends_after_a_day(phone, reached_daily_limit):
    with time_machine.travel(datetime.now(UTC) + timedelta(days=1)):
        response = await submit_report(phone)

    assert response.status_code == 201


async def test_other_parent_sees_only_that_a_report_is_open(phone, other_parent_phone):
    await submit_report(phone, document_id="doc-child")

    report_list = await get_report_list(other_parent_phone)

    assert report_list["items"] == []
    assert report_list["documentIdsWithOpenReport"] == ["doc-child"]


async def test_report_changes_the_other_parents_revisions(phone, other_parent_phone):
    before = (await other_parent_phone.get("/revisions")).json()

    await submit_report(phone, document_id="doc-child")

    assert (await other_parent_phone.get("/revisions")).json() != before


async def test_report_stays_readable_after_its_document_is_deleted(phone, record_system):
    await submit_report(phone)

    await record_system.delete("/documents/doc-1")

    [report] = (await get_report_list(phone))["items"]
    assert report["documentSnapshot"]["title"] == "Complete blood count"


async def test_former_guardian_keeps_their_report_only(phone, record_system):
    await submit_report(phone, document_id="doc-child")

    await record_system.enrol_citizens(build_citizen("maria"))

    report_list = await get_report_list(phone)
    assert [report["id"] for report in report_list["items"]] == ["r-1"]
    assert report_list["documentIdsWithOpenReport"] == []


async def test_report_does_not_follow_a_document_to_another_citizen(
    phone, record_system, link_phone
):
    await submit_report(phone)
    await record_system.ingest_documents(build_document("doc-1", profileId="p-georgi"))
    owner_phone = await link_phone("c-georgi")
    await save_contacts(owner_phone)

    assert (await get_report_list(owner_phone))["documentIdsWithOpenReport"] == []
    assert (await submit_report(owner_phone, "r-2")).status_code == 201

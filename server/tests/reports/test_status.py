import asyncio

import pytest

from tests.support.reports import change_status, get_report_list, submit_report


@pytest.fixture(autouse=True)
async def submitted_report(phone, reportable_documents):
    await submit_report(phone, document_id="doc-child")


async def get_history(phone):
    [report] = (await get_report_list(phone))["items"]
    return [(change["status"], change["message"]) for change in report["statusHistory"]]


async def get_report_notifications(phone):
    items = (await phone.get("/notifications")).json()["items"]
    return [item for item in items if item["kind"] == "reportStatus"]


async def test_history_holds_each_transition(phone, record_system):
    await change_status(record_system, "underReview")
    await change_status(record_system, "resolvedConfirmed", message="The visit was removed.")

    assert await get_history(phone) == [
        ("submitted", None),
        ("underReview", None),
        ("resolvedConfirmed", "The visit was removed."),
    ]


async def test_each_transition_notifies_the_submitter(phone, record_system):
    await change_status(record_system, "underReview")
    await change_status(record_system, "resolvedRejected", message="It stands.")

    notifications = await get_report_notifications(phone)

    assert [(item["status"], item["targetId"], item["body"]) for item in notifications] == [
        ("resolvedRejected", "r-1", "It stands."),
        ("underReview", "r-1", ""),
    ]


async def test_other_parent_is_not_notified(other_parent_phone, record_system):
    await change_status(record_system, "underReview")

    assert await get_report_notifications(other_parent_phone) == []


@pytest.mark.parametrize("status", ["resolvedConfirmed", "underReview", "submitted"])
async def test_repeated_or_earlier_status_changes_nothing(phone, record_system, status):
    resolved = await change_status(record_system, "resolvedConfirmed")

    response = await change_status(record_system, status, message="Late")

    assert (response.status_code, response.json()) == (200, resolved.json())
    assert len(await get_report_notifications(phone)) == 1


async def test_different_resolution_is_rejected(record_system):
    await change_status(record_system, "resolvedConfirmed")

    response = await change_status(record_system, "resolvedRejected")

    assert (response.status_code, response.json()["code"]) == (409, "invalid_transition")


async def test_concurrent_resolutions_store_one(phone, record_system):
    statuses = ["resolvedConfirmed", "resolvedRejected"] * 4

    await asyncio.gather(*(change_status(record_system, status) for status in statuses))

    assert len(await get_history(phone)) == 2
    assert len(await get_report_notifications(phone)) == 1


async def test_confirmation_marks_the_document_for_each_parent(other_parent_phone, record_system):
    await change_status(record_system, "resolvedConfirmed")

    report_list = await get_report_list(other_parent_phone)

    assert report_list["documentIdsWithOpenReport"] == []
    assert report_list["documentIdsWithConfirmedReport"] == ["doc-child"]


async def test_unknown_report_is_not_found(record_system):
    assert (await change_status(record_system, "underReview", "r-unknown")).status_code == 404


async def test_phone_cannot_change_a_status(phone):
    response = await phone.post("/record-system/reports/r-1/status", json={"status": "underReview"})

    assert response.status_code == 401

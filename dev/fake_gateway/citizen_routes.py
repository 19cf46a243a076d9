"""The phone's routes for what a citizen writes: read status, contacts, reports and notes."""

from datetime import UTC, datetime

from fastapi import APIRouter, Response

from dev.fake_gateway.scenario import CurrentScenario
from gateway.contacts.schemas import ContactDetails, ContactsInput
from gateway.errors import NotFoundError
from gateway.notifications.schemas import NotificationIds, NotificationList
from gateway.reports.errors import ContactsRequiredError, ReportAlreadyOpenError
from gateway.reports.schemas import PublicControlReport, ReportList, ReportSubmission
from gateway.reports.submission import build_report
from gateway.user_records.schemas import (
    ChangeResult,
    InvalidChange,
    MedicalNote,
    PersonalEntry,
    SyncRequest,
    SyncResponse,
    Tombstone,
)

router = APIRouter()


@router.get("/notifications")
async def list_notifications(scenario: CurrentScenario) -> NotificationList:
    items = sorted(scenario.state.notifications, key=lambda item: item.created_at, reverse=True)
    return NotificationList(items=items)


@router.post("/notifications/read", status_code=204)
async def mark_notifications_read(body: NotificationIds, scenario: CurrentScenario) -> None:
    scenario.update_state(
        notifications=[
            item.model_copy(update={"read": item.read or item.id in body.ids})
            for item in scenario.state.notifications
        ]
    )


@router.post("/notifications/{notification_id}/read", status_code=204)
async def mark_notification_read(notification_id: str, scenario: CurrentScenario) -> None:
    if notification_id not in {item.id for item in scenario.state.notifications}:
        raise NotFoundError
    await mark_notifications_read(NotificationIds(ids=[notification_id]), scenario)


@router.get("/contacts")
async def get_contacts(scenario: CurrentScenario) -> ContactDetails:
    if scenario.state.contacts is None:
        raise NotFoundError
    return scenario.state.contacts


@router.put("/contacts")
async def save_contacts(body: ContactsInput, scenario: CurrentScenario) -> ContactDetails:
    contacts = ContactDetails(
        citizen_id=scenario.citizen_id, updated_at=datetime.now(UTC), **body.model_dump()
    )
    scenario.update_state(contacts=contacts)
    return contacts


@router.delete("/contacts", status_code=204)
async def delete_contacts(scenario: CurrentScenario) -> None:
    scenario.update_state(contacts=None)


@router.get("/reports")
async def list_reports(scenario: CurrentScenario) -> ReportList:
    state = scenario.state
    open_ids = [
        item.document_id for item in state.reports if not item.status.startswith("resolved")
    ]
    confirmed_ids = [
        item.document_id for item in state.reports if item.status == "resolvedConfirmed"
    ]
    return ReportList(
        items=sorted(state.reports, key=lambda item: item.created_at, reverse=True),
        document_ids_with_open_report=sorted({*state.document_ids_with_open_report, *open_ids}),
        document_ids_with_confirmed_report=sorted(
            {*state.document_ids_with_confirmed_report, *confirmed_ids}
        ),
    )


@router.post("/reports")
async def submit_report(
    body: ReportSubmission, scenario: CurrentScenario, response: Response
) -> PublicControlReport:
    state = scenario.state
    if stored := next((item for item in state.reports if item.id == body.id), None):
        return stored
    document = scenario.get_document(body.document_id)
    if state.contacts is None:
        raise ContactsRequiredError
    if document.id in (await list_reports(scenario)).document_ids_with_open_report:
        raise ReportAlreadyOpenError
    report = build_report(body, document, state.contacts)
    scenario.update_state(reports=[*state.reports, report])
    response.status_code = 201
    return report


def reject_change(change: InvalidChange) -> ChangeResult:
    return ChangeResult(
        id=change.id,
        sequence_number=change.sequence_number,
        status="rejected",
        error_code=change.get_rejection_code(),
    )


@router.post("/sync")
async def sync_records(body: SyncRequest, scenario: CurrentScenario) -> SyncResponse:
    log = scenario.user_records
    results = [
        reject_change(change)
        if isinstance(change, InvalidChange)
        else log.apply_change(change, installation_id=body.installation_id)
        for change in body.changes
    ]
    # Copies the log's records to the state, and wakes the sockets.
    scenario.update_state()

    versions = [item for item in log.versions.values() if item.revision > (body.since or 0)]
    page = versions[: scenario.state.page_size]
    has_more = len(page) < len(versions)
    tombstones = [item for item in page if isinstance(item, Tombstone)]
    return SyncResponse(
        results=results,
        notes=[item for item in page if isinstance(item, MedicalNote)],
        entries=[item for item in page if isinstance(item, PersonalEntry)],
        deleted_ids=[item.id for item in tombstones],
        tombstones=tombstones,
        next_cursor=page[-1].revision if has_more else scenario.citizen_revision,
        has_more=has_more,
        sync_epoch=scenario.state.sync_epoch,
    )

"""Stores a citizen's report once, and enqueues its delivery in the same transaction."""

from collections.abc import Collection
from datetime import UTC, datetime, timedelta

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import (
    increment_citizen_revisions,
    lock_citizens,
    lock_profiles,
    set_profile_revisions,
)
from gateway.contacts.schemas import ContactDetails
from gateway.contacts.service import find_contacts
from gateway.documents.schemas import RecordDocument
from gateway.documents.service import get_document
from gateway.errors import NotFoundError
from gateway.outbox.service import enqueue_message
from gateway.reports.errors import (
    ContactsRequiredError,
    ReportAlreadyOpenError,
    TooManyReportsError,
)
from gateway.reports.models import Report
from gateway.reports.schemas import (
    DocumentSnapshot,
    PublicControlReport,
    ReportSubmission,
    StatusChange,
)
from gateway.reports.service import find_report

REPORT_SUBMITTED_MESSAGE = "report_submitted"
MAX_REPORTS_PER_DAY = 100


async def submit_report(
    connection: AsyncConnection,
    *,
    submission: ReportSubmission,
    citizen_id: str,
    profile_ids: Collection[str],
) -> tuple[PublicControlReport, bool]:
    """Return the stored report, and whether this call created it."""
    # Locking first makes a concurrent repeat wait, and then find the stored report.
    revisions = await lock_profiles(connection, profile_ids=profile_ids)
    await lock_citizens(connection, citizen_ids=[citizen_id])
    if stored := await find_report(connection, report_id=submission.id):
        if stored.submitted_by_citizen_id != citizen_id:
            raise NotFoundError
        return stored, False

    document = await get_document(
        connection, document_id=submission.document_id, profile_ids=profile_ids
    )
    contacts = await find_contacts(connection, citizen_id=citizen_id)
    if contacts is None:
        raise ContactsRequiredError
    await check_daily_limit(connection, citizen_id)

    report = build_report(submission, document, contacts)
    await insert_report(connection, report)
    await enqueue_message(
        connection, kind=REPORT_SUBMITTED_MESSAGE, payload={"reportId": report.id}
    )
    await set_profile_revisions(
        connection, revisions={report.profile_id: revisions[report.profile_id] + 1}
    )
    await increment_citizen_revisions(connection, citizen_ids=[citizen_id])
    return report, True


async def check_daily_limit(connection: AsyncConnection, citizen_id: str) -> None:
    result = await connection.execute(
        select(func.count()).where(
            Report.submitted_by_citizen_id == citizen_id,
            Report.created_at > datetime.now(UTC) - timedelta(days=1),
        )
    )
    if result.scalar_one() >= MAX_REPORTS_PER_DAY:
        raise TooManyReportsError(f"The limit is {MAX_REPORTS_PER_DAY} reports in 24 hours.")


def build_report(
    submission: ReportSubmission, document: RecordDocument, contacts: ContactDetails
) -> PublicControlReport:
    now = datetime.now(UTC)
    return PublicControlReport(
        id=submission.id,
        document_id=document.id,
        profile_id=document.profile_id,
        submitted_by_citizen_id=contacts.citizen_id,
        contact_phone=contacts.phone,
        contact_email=contacts.email,
        comment=submission.comment or "",
        status="submitted",
        status_history=[StatusChange(status="submitted", changed_at=now, message=None)],
        document_snapshot=DocumentSnapshot(
            type=document.type,
            title=document.title,
            issued_at=document.issued_at,
            issued_at_precision=document.payload.issued_at_precision,
            facility_name=document.facility_name,
        ),
        created_at=now,
        updated_at=now,
    )


async def insert_report(connection: AsyncConnection, report: PublicControlReport) -> None:
    values = {
        **dict(report),
        "status_history": [change.model_dump(mode="json") for change in report.status_history],
        "document_snapshot": report.document_snapshot.model_dump(mode="json"),
    }
    inserted_id = await connection.scalar(
        insert(Report).values(values).on_conflict_do_nothing().returning(Report.id)
    )
    if inserted_id is None:
        raise ReportAlreadyOpenError

"""Reads reports, and changes their status on behalf of the record system."""

from collections.abc import Collection
from datetime import UTC, datetime

from sqlalchemy import and_, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import (
    increment_citizen_revisions,
    lock_profiles,
    set_profile_revisions,
)
from gateway.database import is_any_of
from gateway.documents.models import Document
from gateway.errors import NotFoundError
from gateway.reports.errors import InvalidTransitionError
from gateway.reports.models import OPEN_STATUSES, Report
from gateway.reports.schemas import PublicControlReport, ReportList, ReportStatus, StatusChange

STATUS_RANKS = {"submitted": 0, "underReview": 1, "resolvedConfirmed": 2, "resolvedRejected": 2}


async def find_report(connection: AsyncConnection, *, report_id: str) -> PublicControlReport | None:
    result = await connection.execute(select(Report).where(Report.id == report_id))
    row = result.mappings().first()
    return PublicControlReport.model_validate(row) if row else None


async def get_report(connection: AsyncConnection, *, report_id: str) -> PublicControlReport:
    report = await find_report(connection, report_id=report_id)
    if report is None:
        raise NotFoundError(f"Report {report_id!r} does not exist.")
    return report


async def list_reports(
    connection: AsyncConnection, *, citizen_id: str, profile_ids: Collection[str]
) -> ReportList:
    own_reports = await connection.execute(
        select(Report)
        .where(Report.submitted_by_citizen_id == citizen_id)
        .order_by(Report.created_at.desc())
    )
    result = await connection.execute(
        select(Report.document_id, Report.status)
        .join(
            Document,
            and_(Document.profile_id == Report.profile_id, Document.id == Report.document_id),
        )
        .where(is_any_of(Report.profile_id, profile_ids), Document.body.is_not(None))
        .distinct()
        .order_by(Report.document_id)
    )
    reported = result.all()
    return ReportList(
        items=[PublicControlReport.model_validate(row) for row in own_reports.mappings()],
        document_ids_with_open_report=[
            row.document_id for row in reported if row.status in OPEN_STATUSES
        ],
        document_ids_with_confirmed_report=[
            row.document_id for row in reported if row.status == "resolvedConfirmed"
        ],
    )


async def change_status(
    connection: AsyncConnection, *, report_id: str, status: ReportStatus, message: str | None
) -> tuple[PublicControlReport, bool]:
    """Move the report forward to `status`; return it, and whether it changed."""
    profile_id = (await get_report(connection, report_id=report_id)).profile_id
    # The profile's lock serializes the writes to its reports, so read again under it.
    revisions = await lock_profiles(connection, profile_ids=[profile_id])
    report = await get_report(connection, report_id=report_id)
    if status == report.status or STATUS_RANKS[status] < STATUS_RANKS[report.status]:
        return report, False
    if report.status not in OPEN_STATUSES:
        raise InvalidTransitionError(f"The report is {report.status} and cannot become {status}.")

    change = StatusChange(status=status, changed_at=datetime.now(UTC), message=message)
    await connection.execute(
        update(Report)
        .where(Report.id == report_id)
        .values(
            status=status,
            status_history=[
                item.model_dump(mode="json") for item in (*report.status_history, change)
            ],
            updated_at=change.changed_at,
        )
    )
    await set_profile_revisions(connection, revisions={profile_id: revisions[profile_id] + 1})
    await increment_citizen_revisions(connection, citizen_ids=[report.submitted_by_citizen_id])
    return await get_report(connection, report_id=report_id), True

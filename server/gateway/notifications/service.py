"""Lists a citizen's notifications and marks them read."""

from collections.abc import Collection
from typing import Any

from sqlalchemy import (
    ARRAY,
    JSON,
    ColumnElement,
    Row,
    Select,
    Text,
    and_,
    bindparam,
    cast,
    func,
    select,
    true,
    union_all,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from gateway.citizens.models import Citizen
from gateway.citizens.revisions import increment_citizen_revisions, lock_citizens
from gateway.database import is_any_of
from gateway.documents.models import Document
from gateway.notifications import schemas
from gateway.notifications.models import Notification, NotificationRead
from gateway.reports.models import Report

MAX_LISTED_COUNT = 200

CITIZEN_ID = bindparam("citizen_id", type_=Text)
PROFILE_IDS = bindparam("profile_ids", type_=ARRAY(Text))
# A scalar subquery: PostgreSQL plans an EXISTS under OR as a scan of every document.
IS_DOCUMENT_PRESENT = (
    select(Document.body.is_not(None))
    .where(Document.profile_id == Notification.profile_id, Document.id == Notification.document_id)
    .scalar_subquery()
)
# The three sources of a citizen's notifications. The last also needs an authorized profile.
IS_PERSONAL = Notification.citizen_id == CITIZEN_ID
IS_BROADCAST = Notification.citizen_id.is_(None) & Notification.profile_id.is_(None)
IS_FOR_READERS = Notification.citizen_id.is_(None) & (
    Notification.document_id.is_(None) | IS_DOCUMENT_PRESENT
)


def select_newest(*conditions: ColumnElement[bool]) -> Select[Any]:
    return (
        select(Notification)
        .where(*conditions)
        .order_by(Notification.sequence_number.desc())
        .limit(MAX_LISTED_COUNT)
    )


def build_list_query() -> Select[*tuple[Any, ...]]:
    # One limited index scan per source and profile, so that the cost does not grow with the record.
    profiles = func.unnest(PROFILE_IDS).table_valued("id").render_derived()
    by_profile = select_newest(IS_FOR_READERS, Notification.profile_id == profiles.c.id).lateral()
    newest_by_source = union_all(
        select_newest(IS_PERSONAL),
        select_newest(IS_BROADCAST),
        select(by_profile).join_from(profiles, by_profile, true()),
    )
    newest = aliased(Notification, newest_by_source.subquery())
    document_json = cast(Document.body, JSON)
    return (
        select(
            newest,
            func.coalesce(Document.type, Report.document_snapshot["type"].as_string()).label(
                "document_type"
            ),
            document_json["title"].as_string().label("document_title"),
            document_json["facilityName"].as_string().label("facility_name"),
            Report.document_snapshot["title"].as_string().label("report_title"),
            Report.status_history,
            NotificationRead.citizen_id.is_not(None).label("is_read"),
            select(Citizen.language).where(Citizen.id == CITIZEN_ID).label("language"),
        )
        .outerjoin(
            Document,
            and_(Document.profile_id == newest.profile_id, Document.id == newest.document_id),
        )
        .outerjoin(Report, Report.id == newest.report_id)
        .outerjoin(
            NotificationRead,
            and_(
                NotificationRead.citizen_id == CITIZEN_ID,
                NotificationRead.notification_id == newest.id,
            ),
        )
        .order_by(newest.sequence_number.desc())
        .limit(MAX_LISTED_COUNT)
    )


# Built once, because building it takes longer than running it.
LIST_QUERY = build_list_query()


async def list_notifications(
    connection: AsyncConnection, *, citizen_id: str, profile_ids: Collection[str]
) -> list[schemas.Notification]:
    result = await connection.execute(
        LIST_QUERY, {"citizen_id": citizen_id, "profile_ids": list(profile_ids)}
    )
    return [
        schemas.Notification(
            id=row.id,
            citizen_id=citizen_id,
            profile_id=row.profile_id,
            kind=row.kind,
            target_id=row.document_id or row.report_id,
            read=row.is_read,
            created_at=row.created_at,
            document_type=row.document_type,
            status=row.status,
            is_correction=row.is_correction,
            texts=row.texts,
            **get_title_and_body(row),
        )
        for row in result
    ]


def get_title_and_body(row: Row[Any]) -> dict[str, str]:
    if row.kind == "system":
        return dict(row.texts.get(row.language) or next(iter(row.texts.values())))
    if row.kind == "reportStatus":
        messages = {change["status"]: change["message"] for change in row.status_history}
        return {"title": row.report_title, "body": messages[row.status] or ""}
    return {"title": row.document_title, "body": row.facility_name}


async def mark_notifications_read(
    connection: AsyncConnection,
    *,
    notification_ids: Collection[str],
    citizen_id: str,
    profile_ids: Collection[str],
) -> int:
    """Mark those of `notification_ids` that the citizen may see, and return their count."""
    await lock_citizens(connection, citizen_ids=[citizen_id])
    result = await connection.scalars(
        select(Notification.id).where(
            is_any_of(Notification.id, notification_ids),
            IS_PERSONAL
            | IS_BROADCAST
            | (IS_FOR_READERS & is_any_of(Notification.profile_id, profile_ids)),
        ),
        {"citizen_id": citizen_id},
    )
    rows = [{"citizen_id": citizen_id, "notification_id": visible_id} for visible_id in result]
    if rows:
        await connection.execute(insert(NotificationRead).on_conflict_do_nothing(), rows)
        await increment_citizen_revisions(connection, citizen_ids=[citizen_id])
    return len(rows)

"""Creates notifications in the transaction of the event that they announce."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.models import Profile, SyncState
from gateway.citizens.revisions import (
    BROADCAST_TOPIC,
    increment_citizen_revisions,
    publish_changes,
)
from gateway.citizens.service import get_reader_ids, require_citizen
from gateway.documents.ingestion import DocumentChange
from gateway.notifications.errors import NotificationIdConflictError
from gateway.notifications.models import Notification
from gateway.notifications.schemas import SystemNotification
from gateway.reports.schemas import PublicControlReport


def build_notification_row(change: DocumentChange) -> dict[str, Any]:
    document, previous = change.document, change.previous
    values = {
        "id": str(uuid.uuid4()),
        "profile_id": document.profile_id,
        "document_id": document.id,
        "kind": "newDocument",
        "status": None,
        "is_correction": False,
    }
    if previous is None or previous.profile_id != document.profile_id:
        return values
    if document.type == "referral" and document.status != previous.status:
        return {**values, "kind": "referralStatus", "status": document.status}
    return {**values, "is_correction": True}


async def notify_document_changes(
    connection: AsyncConnection, *, changes: Sequence[DocumentChange]
) -> None:
    """Ingestion has incremented the profiles' revisions, which makes the phones pull these."""
    if changes:
        await connection.execute(
            insert(Notification), [build_notification_row(change) for change in changes]
        )


async def notify_report_status(connection: AsyncConnection, *, report: PublicControlReport) -> None:
    """Notify the submitter alone, because no one else may read the report."""
    await connection.execute(
        insert(Notification).values(
            id=str(uuid.uuid4()),
            citizen_id=report.submitted_by_citizen_id,
            profile_id=report.profile_id,
            kind="reportStatus",
            report_id=report.id,
            status=report.status,
        )
    )


async def send_system_notification(
    connection: AsyncConnection, *, notification: SystemNotification
) -> None:
    """Store `notification`, or replace the texts of the one with its id."""
    if notification.citizen_id is None:
        if await write_system_notification(connection, notification, profile_id=None):
            await connection.execute(
                update(SyncState).values(broadcast_revision=SyncState.broadcast_revision + 1)
            )
            await publish_changes(connection, topics=[BROADCAST_TOPIC])
        return

    await require_citizen(connection, citizen_id=notification.citizen_id)
    result = await connection.execute(
        select(Profile.id).where(Profile.citizen_id == notification.citizen_id)
    )
    profile_id = result.scalar_one()
    if await write_system_notification(connection, notification, profile_id=profile_id):
        reader_ids = await get_reader_ids(connection, profile_ids=[profile_id])
        await increment_citizen_revisions(connection, citizen_ids=reader_ids[profile_id])


async def write_system_notification(
    connection: AsyncConnection, notification: SystemNotification, *, profile_id: str | None
) -> bool:
    """Return whether the stored row changed."""
    texts = notification.model_dump()["texts"]
    inserted_id = await connection.scalar(
        insert(Notification)
        .values(id=notification.id, profile_id=profile_id, kind="system", texts=texts)
        .on_conflict_do_nothing()
        .returning(Notification.id)
    )
    if inserted_id is not None:
        return True

    has_same_id = Notification.id == notification.id
    stored = (await connection.execute(select(Notification).where(has_same_id))).one()
    if stored.kind != "system" or stored.profile_id != profile_id:
        raise NotificationIdConflictError
    if stored.texts == texts:
        return False
    await connection.execute(update(Notification).where(has_same_id).values(texts=texts))
    return True

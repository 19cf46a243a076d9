"""Pushes a phone's changes, then reads the records that follow its cursor."""

from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.devices.authorization import Caller
from gateway.user_records.models import UserRecord
from gateway.user_records.push import push_changes
from gateway.user_records.schemas import (
    MedicalNote,
    PersonalEntry,
    SyncRequest,
    SyncResponse,
    Tombstone,
)

PAGE_SIZE = 200


def get_served_fields(row: Row[Any]) -> dict[str, Any]:
    content = row.attributes or {"kind": row.kind}
    return {"id": row.id, "revision": row.revision, "versionVector": row.version_vector, **content}


async def sync_records(
    connection: AsyncConnection, *, caller: Caller, request: SyncRequest
) -> SyncResponse:
    results = await push_changes(
        connection,
        citizen_id=caller.citizen_id,
        installation_id=request.installation_id,
        changes=request.changes,
    )
    page = await connection.execute(
        select(UserRecord)
        .where(
            UserRecord.citizen_id == caller.citizen_id, UserRecord.revision > (request.since or 0)
        )
        .order_by(UserRecord.revision)
        .limit(PAGE_SIZE + 1)
    )
    rows = page.all()
    has_more = len(rows) > PAGE_SIZE
    rows = rows[:PAGE_SIZE]
    live_rows = [row for row in rows if row.attributes is not None]
    deleted_rows = [row for row in rows if row.attributes is None]
    last_revision = rows[-1].revision if rows else 0

    return SyncResponse(
        results=results,
        notes=[MedicalNote(**get_served_fields(row)) for row in live_rows if row.kind == "note"],
        entries=[
            PersonalEntry(**get_served_fields(row)) for row in live_rows if row.kind == "entry"
        ],
        deleted_ids=[row.id for row in deleted_rows],
        tombstones=[Tombstone(**get_served_fields(row)) for row in deleted_rows],
        # `citizen_revision` was read before the page, so the page misses nothing up to it.
        next_cursor=last_revision if has_more else max(last_revision, caller.citizen_revision),
        has_more=has_more,
        sync_epoch=caller.sync_epoch,
    )

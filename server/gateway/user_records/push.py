"""Applies a batch of changes under the citizen's row lock."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import lock_citizens
from gateway.user_records.receipts import get_receipts, save_receipts
from gateway.user_records.record_buffer import RecordBuffer
from gateway.user_records.schemas import (
    MAX_INSTALLATION_COUNT,
    Change,
    ChangeResult,
    InvalidChange,
    RejectionCode,
)
from gateway.user_records.versions import (
    Resolution,
    Version,
    build_version,
    derive_copy_id,
)


async def store_conflict_copy(
    records: RecordBuffer, *, change: Change, incoming: Version
) -> str | None:
    """Store `incoming` beside the record that it conflicts with, and return the copy's id.

    A deletion creates no copy, but deletes one that the same edits created earlier.
    """
    record_id = change.id
    while True:
        copy_id = derive_copy_id(
            change, record_id=record_id, installation_id=incoming.installation_id
        )
        await records.load_records([copy_id])
        if incoming.attributes is None and copy_id not in records.versions:
            return None
        resolution = records.merge_version(copy_id, incoming.mark_as_copy(record_id))
        if resolution is not Resolution.KEEP_BOTH:
            return copy_id
        # Another installation has edited the copy too.
        record_id = copy_id


def reject_change(change: Change | InvalidChange, error_code: RejectionCode) -> ChangeResult:
    return ChangeResult(
        id=change.id,
        sequence_number=change.sequence_number,
        status="rejected",
        error_code=error_code,
    )


async def apply_change(
    records: RecordBuffer, *, change: Change, installation_id: str
) -> ChangeResult:
    stored = records.versions.get(change.id)
    stored_vector = stored.version_vector if stored else {}
    has_current_base = records.revisions.get(change.id) == change.base_revision
    incoming = build_version(
        change,
        installation_id=installation_id,
        base_vector=stored_vector if has_current_base else {},
    )
    if len(stored_vector | incoming.version_vector) > MAX_INSTALLATION_COUNT:
        return reject_change(change, "invalid")

    resolution = records.merge_version(change.id, incoming)
    copy_id = None
    if resolution is Resolution.KEEP_BOTH:
        copy_id = await store_conflict_copy(records, change=change, incoming=incoming)
    is_conflict = resolution in (Resolution.UNDELETE, Resolution.KEEP_BOTH)
    return ChangeResult(
        id=change.id,
        sequence_number=change.sequence_number,
        status="conflict" if is_conflict else "applied",
        revision=records.revisions[change.id],
        conflict_copy_id=copy_id,
    )


async def push_changes(
    connection: AsyncConnection,
    *,
    citizen_id: str,
    installation_id: str,
    changes: Sequence[Change | InvalidChange],
) -> list[ChangeResult]:
    """Apply `changes` in order, and return one result for each."""
    if not changes:
        return []
    revisions = await lock_citizens(connection, citizen_ids=[citizen_id])
    record_ids = [change.id for change in changes]
    records = RecordBuffer(connection, citizen_id=citizen_id, revision=revisions[citizen_id])
    await records.load_records(record_ids)
    receipts = await get_receipts(
        connection, citizen_id=citizen_id, installation_id=installation_id, record_ids=record_ids
    )

    results = []
    for change in changes:
        receipt = receipts.get(change.id)
        if isinstance(change, InvalidChange):
            result = reject_change(change, change.get_rejection_code())
        elif receipt is not None and change.sequence_number <= receipt.sequence_number:
            result = receipt.model_copy(update={"sequence_number": change.sequence_number})
        else:
            result = await apply_change(records, change=change, installation_id=installation_id)
            if result.status != "rejected":
                receipts[change.id] = result
        results.append(result)

    await records.flush_records()
    await save_receipts(
        connection,
        citizen_id=citizen_id,
        installation_id=installation_id,
        receipts=receipts.values(),
    )
    return results

"""Applies a batch of changes under the citizen's row lock."""

from collections.abc import Collection, Sequence
from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import lock_citizens, set_citizen_revisions
from gateway.database import build_upsert, is_any_of
from gateway.user_records.models import ChangeReceipt, UserRecord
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
    resolve_versions,
)

RECORD_UPSERT = build_upsert(
    UserRecord, "kind", "revision", "version_vector", "installation_id", "attributes"
)
RECEIPT_UPSERT = build_upsert(
    ChangeReceipt, "sequence_number", "status", "revision", "conflict_copy_id"
)


class RecordBuffer:
    """One citizen's records, read once and written with one statement."""

    def __init__(self, connection: AsyncConnection, *, citizen_id: str, revision: int) -> None:
        self.connection = connection
        self.citizen_id = citizen_id
        self.citizen_revision = revision
        self.versions: dict[str, Version] = {}
        self.revisions: dict[str, int] = {}
        self.written_ids: set[str] = set()

    async def load_records(self, record_ids: Collection[str]) -> None:
        result = await self.connection.execute(
            select(UserRecord).where(
                UserRecord.citizen_id == self.citizen_id,
                is_any_of(UserRecord.id, set(record_ids) - self.versions.keys()),
            )
        )
        for row in result:
            self.revisions[row.id] = row.revision
            self.versions[row.id] = Version(
                row.kind, row.version_vector, row.installation_id, row.attributes
            )

    def write_record(self, record_id: str, version: Version) -> None:
        self.citizen_revision += 1
        self.versions[record_id] = version
        self.revisions[record_id] = self.citizen_revision
        self.written_ids.add(record_id)

    def merge_version(self, record_id: str, incoming: Version) -> Resolution:
        """Store `incoming`, unless the returned resolution is IGNORE or KEEP_BOTH."""
        stored = self.versions.get(record_id)
        if stored is None:
            self.write_record(record_id, incoming)
            return Resolution.OVERWRITE
        resolution = resolve_versions(stored=stored, incoming=incoming)
        if resolution in (Resolution.OVERWRITE, Resolution.UNDELETE):
            self.write_record(record_id, incoming.merge_history(stored))
        elif resolution is Resolution.MERGE_IDENTICAL:
            self.write_record(record_id, stored.merge_history(incoming))
        return resolution

    async def flush_records(self) -> None:
        if not self.written_ids:
            return
        rows = [
            {
                "citizen_id": self.citizen_id,
                "id": record_id,
                "revision": self.revisions[record_id],
                **asdict(self.versions[record_id]),
            }
            for record_id in self.written_ids
        ]
        await self.connection.execute(RECORD_UPSERT, rows)
        await set_citizen_revisions(
            self.connection, revisions={self.citizen_id: self.citizen_revision}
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


async def get_receipts(
    connection: AsyncConnection,
    *,
    citizen_id: str,
    installation_id: str,
    record_ids: Collection[str],
) -> dict[str, ChangeResult]:
    result = await connection.execute(
        select(
            ChangeReceipt.record_id.label("id"),
            ChangeReceipt.sequence_number,
            ChangeReceipt.status,
            ChangeReceipt.revision,
            ChangeReceipt.conflict_copy_id,
        ).where(
            ChangeReceipt.citizen_id == citizen_id,
            ChangeReceipt.installation_id == installation_id,
            is_any_of(ChangeReceipt.record_id, record_ids),
        )
    )
    return {row["id"]: ChangeResult(**row) for row in result.mappings()}


async def save_receipts(
    connection: AsyncConnection,
    *,
    citizen_id: str,
    installation_id: str,
    receipts: Collection[ChangeResult],
) -> None:
    rows = [
        {
            "citizen_id": citizen_id,
            "installation_id": installation_id,
            "record_id": receipt.id,
            **receipt.model_dump(by_alias=False, exclude={"id", "error_code"}),
        }
        for receipt in receipts
    ]
    if rows:
        await connection.execute(RECEIPT_UPSERT, rows)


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

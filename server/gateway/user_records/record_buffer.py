from collections.abc import Collection
from dataclasses import asdict

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import set_citizen_revisions
from gateway.database import build_upsert, is_any_of
from gateway.user_records.models import UserRecord
from gateway.user_records.versions import (
    Resolution,
    Version,
    resolve_versions,
)

RECORD_UPSERT = build_upsert(
    UserRecord, "kind", "revision", "version_vector", "installation_id", "attributes"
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

"""A scenario's notes and entries. Every write is applied: there is no conflict detection."""

from collections.abc import Callable
from typing import Any

from dev.fake_gateway.schemas import EntryFixture, NoteFixture
from gateway.user_records.schemas import Change, ChangeResult, RecordKind, Tombstone, VersionVector

UserRecord = NoteFixture | EntryFixture

RECORD_CLASSES = {"note": NoteFixture, "entry": EntryFixture}
VERSION_FIELDS = {"id", "revision", "version_vector"}
# To the phone, a fixture looks like the edit of another installation.
FIXTURE_INSTALLATION_ID = "fixture"


def get_attributes(record: UserRecord) -> dict[str, Any]:
    return record.model_dump(exclude=VERSION_FIELDS)


class UserRecordLog:
    def __init__(self, advance_revision: Callable[[], int]) -> None:
        self.advance_revision = advance_revision
        # The latest version by id, in revision order.
        self.versions: dict[str, UserRecord | Tombstone] = {}
        self.fixture_edit_count = 0

    def list_records(self, kind: RecordKind) -> list[UserRecord]:
        return [item for item in self.versions.values() if isinstance(item, RECORD_CLASSES[kind])]

    def write_version(
        self,
        record_id: str,
        kind: RecordKind,
        attributes: dict[str, Any] | None,
        version_vector: VersionVector,
    ) -> int:
        """Store `attributes`, or a tombstone for None, and return the new revision."""
        previous = self.versions.pop(record_id, None)
        version = {
            "id": record_id,
            "revision": self.advance_revision(),
            "version_vector": (previous.version_vector if previous else {}) | version_vector,
        }
        self.versions[record_id] = (
            RECORD_CLASSES[kind](**attributes, **version)
            if attributes
            else Tombstone(kind=kind, **version)
        )
        return version["revision"]

    def apply_change(self, change: Change, *, installation_id: str) -> ChangeResult:
        revision = self.write_version(
            change.id,
            change.kind,
            None if change.is_deleted else change.attributes.model_dump(),
            (change.version_vector or {}) | {installation_id: change.sequence_number},
        )
        return ChangeResult(
            id=change.id,
            sequence_number=change.sequence_number,
            status="applied",
            revision=revision,
        )

    def replace_records(self, kind: RecordKind, records: list[UserRecord]) -> None:
        self.fixture_edit_count += 1
        edit = {FIXTURE_INSTALLATION_ID: self.fixture_edit_count}
        previous = {record.id: get_attributes(record) for record in self.list_records(kind)}
        for record in records:
            attributes = get_attributes(record)
            if previous.pop(record.id, None) != attributes:
                self.write_version(record.id, kind, attributes, record.version_vector | edit)
        for removed_id in previous:
            self.write_version(removed_id, kind, None, edit)

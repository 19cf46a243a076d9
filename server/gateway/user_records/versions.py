"""Decides what an incoming version of a record does to the stored one. No database access."""

import json
import uuid
from dataclasses import dataclass, replace
from enum import Enum, auto
from typing import Any

from gateway.user_records.schemas import Change, Deletion, VersionVector

CONFLICT_COPY_NAMESPACE = uuid.UUID("6f1d3c0a-52b7-4e0f-9a44-8c2e7b91d5a3")
TIMESTAMP_FIELDS = {"createdAt", "updatedAt"}


@dataclass(frozen=True)
class Version:
    """The columns of a `UserRecord` that a change supplies. A deletion has no `attributes`."""

    kind: str
    version_vector: VersionVector
    installation_id: str
    attributes: dict[str, Any] | None

    def includes(self, other: "Version") -> bool:
        return all(
            self.version_vector.get(installation_id, -1) >= sequence_number
            for installation_id, sequence_number in other.version_vector.items()
        )

    def get_content(self) -> dict[str, Any]:
        attributes = self.attributes or {}
        return {name: attributes[name] for name in attributes.keys() - TIMESTAMP_FIELDS}

    def merge_history(self, other: "Version") -> "Version":
        """Return this content with a vector that includes both versions."""
        vector = dict(self.version_vector)
        for installation_id, sequence_number in other.version_vector.items():
            vector[installation_id] = max(sequence_number, vector.get(installation_id, 0))
        return replace(self, version_vector=vector)

    def mark_as_copy(self, original_id: str) -> "Version":
        if self.attributes is None:
            return self
        return replace(self, attributes={**self.attributes, "conflictOfId": original_id})


class Resolution(Enum):
    IGNORE = auto()
    OVERWRITE = auto()
    MERGE_IDENTICAL = auto()
    UNDELETE = auto()
    KEEP_BOTH = auto()


def resolve_versions(*, stored: Version, incoming: Version) -> Resolution:
    if stored.includes(incoming):
        return Resolution.IGNORE
    # An installation has seen what it sent, even if the response to that request was lost.
    if incoming.includes(stored) or incoming.installation_id == stored.installation_id:
        return Resolution.OVERWRITE
    if incoming.get_content() == stored.get_content():
        return Resolution.MERGE_IDENTICAL
    if stored.attributes is None:
        return Resolution.UNDELETE
    return Resolution.KEEP_BOTH


def build_version(change: Change, *, installation_id: str, base_vector: VersionVector) -> Version:
    """`base_vector` is the vector at `change.base_revision`, for a change that has none."""
    return Version(
        kind=change.kind,
        version_vector=(
            change.version_vector or {**base_vector, installation_id: change.sequence_number}
        ),
        installation_id=installation_id,
        attributes=(
            None if isinstance(change, Deletion) else change.attributes.model_dump(mode="json")
        ),
    )


def derive_copy_id(change: Change, *, record_id: str, installation_id: str) -> str:
    """Return the id of the copy that holds `change` when it conflicts with `record_id`.

    An installation's successive edits of one base share a copy. So do all installations that
    push one unedited version again after a database restore.
    """
    vector = dict(change.version_vector or {installation_id: change.sequence_number})
    origin: list[object] = [record_id]
    if vector.get(installation_id) == change.sequence_number:
        del vector[installation_id]
        origin += [installation_id, change.base_revision]
    return str(uuid.uuid5(CONFLICT_COPY_NAMESPACE, json.dumps([origin, vector], sort_keys=True)))

"""Combines the lab values of one sampling time with those that earlier bundles brought.

Each value has the `source_id` of its Observation, because two results can share a name.
"""

from collections import defaultdict
from collections.abc import Mapping
from datetime import datetime

from sqlalchemy import JSON, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.documents.locations import StoredVersion
from gateway.documents.models import Document
from gateway.documents.payloads import ExtraField, LabAnalyte, LabResultPayload
from gateway.documents.schemas import LabResultDocument, RecordDocument

EMPTY_PAYLOAD = LabResultPayload(analytes=[])

# By source id, the `updated_at` of each Observation that a bundle imports or retracts.
ObservationVersions = Mapping[str, datetime | None]


async def find_stored_sample_ids(
    connection: AsyncConnection, *, profile_id: str, versions: ObservationVersions
) -> list[str]:
    """Return the ids of the documents that hold a value of an Observation in `versions`."""
    result = await connection.execute(
        select(Document.id, cast(Document.body, JSON)["payload"]["analytes"]).where(
            Document.profile_id == profile_id,
            Document.type == "labResult",
            Document.body.contains('"sourceId"'),
        )
    )
    return [
        document_id
        for document_id, analytes in result
        if any(analyte.get("sourceId") in versions for analyte in analytes)
    ]


def group_by_source(analytes: list[LabAnalyte]) -> dict[str, list[LabAnalyte]]:
    groups = defaultdict(list)
    for analyte in analytes:
        groups[analyte.source_id or ""].append(analyte)
    return dict(groups)


def serialize_values(analytes: list[LabAnalyte]) -> tuple[str, ...]:
    return tuple(analyte.model_dump_json(exclude={"source_id"}) for analyte in analytes)


def is_older(updated_at: datetime | None, stored: StoredVersion) -> bool:
    return bool(updated_at and stored.updated_at and updated_at < stored.updated_at)


def merge_notes(
    stored: list[ExtraField], imported: list[ExtraField], *, obsolete_labels: set[str]
) -> list[ExtraField]:
    """Keep the order of `stored`, so that importing a bundle again gives an equal list."""
    kept = [field for field in stored if field.label not in obsolete_labels or field in imported]
    return kept + [field for field in imported if field not in kept]


def merge_sample(
    stored: StoredVersion,
    imported: RecordDocument | None,
    *,
    versions: ObservationVersions,
    general_title: str,
) -> RecordDocument | None:
    """Return the lab result of one sampling time, whose values can arrive in several bundles.

    A stored value leaves when its Observation is retracted, or is now in another document.
    None means that no value is left.
    """
    previous = stored.parse_body()
    if not isinstance(previous, LabResultDocument):
        return imported
    is_outdated = imported is not None and stored.supersedes(imported)
    payload = imported.payload if isinstance(imported, LabResultDocument) else EMPTY_PAYLOAD
    stored_groups = group_by_source(previous.payload.analytes)
    imported_groups = group_by_source(payload.analytes)

    def is_kept(source_id: str) -> bool:
        # An older bundle adds the values that are missing, and replaces none.
        if source_id in imported_groups:
            return is_outdated
        return source_id not in versions or is_older(versions[source_id], stored)

    kept_groups = {key: group for key, group in stored_groups.items() if is_kept(key)}
    if not kept_groups and not is_outdated:
        return imported

    # A source that generates new ids on each export sends the same values again.
    kept_values = set(map(serialize_values, kept_groups.values()))
    new_groups = {
        key: group
        for key, group in imported_groups.items()
        if key in stored_groups or serialize_values(group) not in kept_values
    }
    groups = new_groups | kept_groups
    analytes = [item for key in stored_groups | groups for item in groups.get(key, [])]

    stored_names = {analyte.name for analyte in previous.payload.analytes}
    kept_names = {analyte.name for group in kept_groups.values() for analyte in group}
    ignored_labels = kept_names if is_outdated else set()
    new_notes = [item for item in payload.extra_fields or [] if item.label not in ignored_labels]
    if previous.payload.extra_fields or new_notes:
        previous.payload.extra_fields = merge_notes(
            previous.payload.extra_fields or [],
            new_notes,
            obsolete_labels=stored_names - kept_names,
        )
    previous.payload.analytes = analytes
    if groups.keys() - stored_groups.keys():
        previous.title = general_title
    if imported and not is_outdated:
        previous.updated_at = imported.updated_at
        previous.status = previous.status if imported.status == "final" else imported.status
    previous.attachments = []
    return previous

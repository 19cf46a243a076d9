"""Combines the lab values of one sampling time with those that earlier bundles brought."""

from collections import defaultdict
from collections.abc import Callable, Collection, Iterable
from typing import TypeVar

from gateway.documents.locations import StoredVersion
from gateway.documents.payloads import LabResultPayload
from gateway.documents.schemas import LabResultDocument, RecordDocument

EMPTY_PAYLOAD = LabResultPayload(analytes=[])

Item = TypeVar("Item")


def merge_by_name(
    stored: Iterable[Item], imported: Iterable[Item], get_name: Callable[[Item], str]
) -> list[Item]:
    """Replace the stored items of each imported name in place, and append the new names."""
    stored_groups: dict[str, list[Item]] = defaultdict(list)
    imported_groups: dict[str, list[Item]] = defaultdict(list)
    for groups, items in ((stored_groups, stored), (imported_groups, imported)):
        for item in items:
            groups[get_name(item)].append(item)
    return [item for group in (stored_groups | imported_groups).values() for item in group]


def merge_sample(
    stored: StoredVersion,
    imported: RecordDocument | None,
    *,
    retracted_names: Collection[str],
    general_title: str,
) -> RecordDocument | None:
    """Return the lab result of one sampling time, whose values can arrive in several bundles.

    None means that no value is left.
    """
    previous = stored.parse_body()
    if not isinstance(previous, LabResultDocument):
        return imported
    is_outdated = imported is not None and stored.supersedes(imported)
    payload = imported.payload if isinstance(imported, LabResultDocument) else EMPTY_PAYLOAD
    stored_names = {analyte.name for analyte in previous.payload.analytes}
    # An older bundle adds the values that are missing, and replaces none.
    ignored_names = stored_names if is_outdated else set()
    new_analytes = [item for item in payload.analytes if item.name not in ignored_names]
    new_fields = [item for item in payload.extra_fields or [] if item.label not in ignored_names]
    new_names = {analyte.name for analyte in new_analytes}
    if stored_names <= new_names.union(retracted_names):
        return imported

    obsolete_labels = new_names.union(retracted_names) - {field.label for field in new_fields}
    kept_analytes = (item for item in previous.payload.analytes if item.name not in retracted_names)
    kept_fields = (
        field for field in previous.payload.extra_fields or [] if field.label not in obsolete_labels
    )
    previous.payload.analytes = merge_by_name(kept_analytes, new_analytes, lambda item: item.name)
    if previous.payload.extra_fields or new_fields:
        previous.payload.extra_fields = merge_by_name(
            kept_fields, new_fields, lambda item: item.label
        )
    if new_names - stored_names:
        previous.title = general_title
    if imported and not is_outdated:
        previous.updated_at = imported.updated_at
        previous.status = previous.status if imported.status == "final" else imported.status
    previous.attachments = []
    return previous

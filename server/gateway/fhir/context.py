"""The state that the mappers share during one import, including each entry's outcome."""

import base64
import hashlib
import textwrap
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

from pydantic import ValidationError

from gateway.fhir.bundle import UNKNOWN_TYPE, Bundle, Entry
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.parsing import get_object, get_objects
from gateway.fhir.patient import has_other_subject
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import convert_validation_error
from gateway.fhir.schemas import SkippedResources, SkipReason

MAX_EXAMPLE_COUNT = 5
ID_BYTE_COUNT = 10
ID_GROUP_LENGTH = 4
# These only name or describe other resources, so they are neither imported nor skipped.
SUPPORTING_TYPES = {
    "Composition",
    "Location",
    "Medication",
    "Organization",
    "Patient",
    "Practitioner",
    "PractitionerRole",
    "Specimen",
}
# Why an entry that no mapper read was left out.
UNREAD_REASONS = {
    UNKNOWN_TYPE: SkipReason.INVALID,
    "Observation": SkipReason.NOT_LABORATORY,
    "Procedure": SkipReason.NO_ENCOUNTER,
    "MedicationDispense": SkipReason.NO_PRESCRIPTION,
}
# These withdraw what an earlier import stored. Any other reason leaves it as it is.
RETRACTING_REASONS = {
    SkipReason.ENTERED_IN_ERROR,
    SkipReason.REFUTED,
    SkipReason.NOT_DONE,
    SkipReason.CANCELLED,
    SkipReason.DO_NOT_PERFORM,
    SkipReason.NOT_ACTIVE,
}


class MappingContext:
    def __init__(self, bundle: Bundle, *, profile_id: str, translator: Translator) -> None:
        self.bundle = bundle
        self.profile_id = profile_id
        self.translator = translator
        self.imported_entries: list[Entry] = []
        self.skips = {
            entry: SkippedResourceError(SkipReason.DUPLICATE) for entry in bundle.duplicates
        }
        self.referrer_indexes: dict[tuple[str, str], dict[Entry | None, list[Entry]]] = {}
        self.other_subject_entries = set(filter(has_other_subject, bundle.entries))
        for entry in self.other_subject_entries:
            self.skips[entry] = SkippedResourceError(SkipReason.OTHER_SUBJECT)

    def build_id(self, key: str) -> str:
        """Return an id that is the same in every import, and differs between profiles.

        It looks like `K7QF-2M4X-6TRD-WB3H`, because the app shows it as the document's number.
        """
        text = f"{self.profile_id}\0{key}".encode(errors="surrogatepass")
        characters = base64.b32encode(hashlib.sha256(text).digest()[:ID_BYTE_COUNT]).decode()
        return "-".join(textwrap.wrap(characters, ID_GROUP_LENGTH))

    def get_id(self, entry: Entry) -> str:
        return self.build_id(self.bundle.get_unique_key(entry))

    def list_entries(self, resource_type: str) -> list[Entry]:
        entries = self.bundle.entries_by_type[resource_type]
        return [entry for entry in entries if entry not in self.other_subject_entries]

    def list_referrers(self, target: Entry, resource_type: str, element: str) -> list[Entry]:
        """Return the entries of `resource_type` whose `element` refers to `target`."""
        if (resource_type, element) not in self.referrer_indexes:
            index = self.referrer_indexes[resource_type, element] = defaultdict(list)
            for entry in self.list_entries(resource_type):
                for referenced in list_targets(entry, element):
                    index[referenced].append(entry)
        return self.referrer_indexes[resource_type, element].get(target, [])

    def is_retracted(self, entry: Entry) -> bool:
        return entry in self.skips and self.skips[entry].reason in RETRACTING_REASONS

    @contextmanager
    def track_outcome(self, *entries: Entry) -> Iterator[None]:
        """Count `entries` as imported, or catch the error that skips them.

        Entries that were imported inside the block, as parts of these, are skipped with them.
        """
        start_index = len(self.imported_entries)
        try:
            yield
        except (SkippedResourceError, ValidationError) as error:
            skip = convert_validation_error(error) if isinstance(error, ValidationError) else error
            for entry in (*entries, *self.imported_entries[start_index:]):
                self.skips.setdefault(entry, skip.with_traceback(None))
            del self.imported_entries[start_index:]
        else:
            self.imported_entries.extend(entries)

    def list_skipped(self) -> list[SkippedResources]:
        imported = set(self.imported_entries)
        examples = defaultdict(list)
        for entry in dict.fromkeys([*self.bundle.entries, *self.skips]):
            if entry in imported or entry.type in SUPPORTING_TYPES:
                continue
            unread_reason = UNREAD_REASONS.get(entry.type, SkipReason.UNSUPPORTED_TYPE)
            skip = self.skips.get(entry) or SkippedResourceError(unread_reason)
            examples[entry.type, skip.reason].append(f"{entry.path} {skip.detail}".strip())
        return [
            SkippedResources(
                resource_type=resource_type,
                reason=reason,
                count=len(paths),
                examples=paths[:MAX_EXAMPLE_COUNT],
            )
            for (resource_type, reason), paths in sorted(examples.items())
        ]


def list_targets(entry: Entry, element: str) -> list[Entry]:
    """Return the entries that `element` refers to, without validating `entry`."""
    references = get_objects(entry.data, element) or [get_object(entry.data, element)]
    return list(filter(None, map(entry.resolve, references)))

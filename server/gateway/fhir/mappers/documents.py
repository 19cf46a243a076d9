"""Assembles a document from the fields that a mapper has read."""

from collections.abc import Iterable, Sequence
from typing import Any

from gateway.documents.ingestion import is_too_large
from gateway.documents.schemas import DocumentType, RecordDocument, document_adapter
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import Element, Period, clean_text
from gateway.fhir.dates import PartialDate
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.parsing import get_objects, get_string
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import MACHINE_TEXT, ClinicalResource, PractitionerRole, Reference
from gateway.fhir.schemas import SkipReason

MAX_NUMBER_LENGTH = 30
FACILITY_TYPES = ("Organization", "Location", "HealthcareService")


class EncounterLocation(Element):
    location: Reference = Reference()


class EncounterSetting(ClinicalResource):
    """When and where an Encounter took place, which the resources made during it inherit."""

    period: Period = Period()
    service_provider: Reference = Reference()
    location: tuple[EncounterLocation, ...] = ()

    @property
    def facilities(self) -> list[Reference]:
        return [self.service_provider, *(item.location for item in self.location)]


def build_extra_fields(translator: Translator, **values: str | int) -> list[dict[str, Any]]:
    """Each keyword is the phrase key of a label. Empty values are left out."""
    return [
        {"label": translator.translate(key), "value": value}
        for key, value in values.items()
        if value
    ]


def format_imprecise_date(value: PartialDate | None, translator: Translator) -> str:
    """Return the text of a date that is too imprecise for a calendar date field, or ""."""
    return translator.format_date(value) if value and not value.exact_day else ""


def find_facility_name(actors: Sequence[Reference], facilities: Iterable[Reference]) -> str:
    candidates = [
        *(actor for actor in actors if actor.is_to(*FACILITY_TYPES)),
        *facilities,
        *(PractitionerRole.parse_or_empty(actor.target).organization for actor in actors),
    ]
    return next(filter(None, (candidate.name for candidate in candidates)), "")


def find_document_number(entry: Entry) -> str:
    """Return the first identifier that a person could quote at a desk, or ""."""
    values = (get_string(item, "value") for item in get_objects(entry.data, "identifier"))
    readable = (value for value in values if not MACHINE_TEXT.match(value))
    return clean_text(next((value for value in readable if len(value) <= MAX_NUMBER_LENGTH), ""))


def build_document(
    entry: Entry,
    context: MappingContext,
    *,
    document_type: DocumentType,
    title: str,
    status: str,
    issued_at: PartialDate | None,
    payload: dict[str, Any],
    encounter: Reference,
    actors: Sequence[Reference],
    facilities: Sequence[Reference] = (),
    diagnosis_codes: Iterable[str] = (),
) -> RecordDocument:
    """`actors` and `facilities` are in order of preference, and `encounter` fills in for them."""
    setting = EncounterSetting.parse_or_empty(encounter.target)
    issued_at = issued_at or setting.period.start
    if issued_at is None:
        raise SkippedResourceError(SkipReason.NO_DATE)
    people = (actor for actor in actors if not actor.is_to("Patient", "Device", *FACILITY_TYPES))
    # An Observation's identifier names one value, not the document that holds it.
    if entry.type != "Observation" and (number := find_document_number(entry)):
        payload.setdefault("document_number", number)
    if issued_at.precision:
        payload["issued_at_precision"] = issued_at.precision
    # An Encounter without a start is not imported, so there would be no document to link to.
    if encounter.target and setting.period.start and not encounter.target.container:
        payload["related_document_ids"] = [context.get_id(encounter.target)]
    document = document_adapter.validate_python(
        {
            "id": context.get_id(entry),
            "profile_id": context.profile_id,
            "type": document_type,
            "issued_at": issued_at.instant,
            "title": title or context.translator.translate(document_type),
            "issuer_name": next(filter(None, (person.name for person in people)), ""),
            "facility_name": find_facility_name(actors, [*facilities, *setting.facilities]),
            "status": status,
            "diagnosis_codes": list(dict.fromkeys(diagnosis_codes)),
            "updated_at": entry.updated_at,
            "payload": payload,
        }
    )
    if is_too_large(document):
        raise SkippedResourceError(SkipReason.TOO_LARGE)
    return document


def omit_empty(**values: Any) -> dict[str, Any]:
    return {name: value for name, value in values.items() if value not in (None, "", [])}

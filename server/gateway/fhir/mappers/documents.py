"""The steps that every document mapper shares."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any

from gateway.documents.ingestion import is_too_large
from gateway.documents.schemas import DocumentType, RecordDocument, document_adapter
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import Code, CodeableConcept, Element, Period, clean_text
from gateway.fhir.dates import PartialDate
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.parsing import get_objects, get_string
from gateway.fhir.phrases import PHRASES, Translator
from gateway.fhir.resources import MACHINE_TEXT, ClinicalResource, PractitionerRole, Reference
from gateway.fhir.schemas import SkipReason

MAX_NUMBER_LENGTH = 30
PLACE_TYPES = ("Organization", "Location", "HealthcareService")
ABSENCE_SYSTEM_SUFFIX = "absent-unknown-uv-ips"
# SNOMED CT's "no known allergy", "no known medications", "no information available" and the like.
ABSENCE_CODES = (
    "716186003",
    "409137002",
    "429625007",
    "428607008",
    "716184000",
    "787481004",
    "787482006",
    "160245001",
    "1287211007",
)

StatusTable = Mapping[str, str | SkipReason]
REQUEST_STATUSES: StatusTable = {
    "draft": SkipReason.DRAFT,
    "active": "active",
    "on-hold": "on_hold",
    "revoked": "cancelled",
    "cancelled": "cancelled",
    "stopped": "stopped",
    "completed": "completed",
}


class EncounterLocation(Element):
    location: Reference = Reference()


class EncounterSetting(ClinicalResource):
    """When and where an Encounter took place, which the resources made during it inherit."""

    period: Period = Period()
    service_provider: Reference = Reference()
    location: tuple[EncounterLocation, ...] = ()

    @property
    def places(self) -> list[Reference]:
        return [self.service_provider, *(item.location for item in self.location)]


class Request(ClinicalResource):
    intent: Code = ""
    do_not_perform: bool = False


def map_status(status: str, table: StatusTable, translator: Translator) -> str:
    """Return a status that the app knows, else one in words, or "" if the source has none."""
    if status in ("", "unknown"):
        return ""
    if status not in table:
        raise SkippedResourceError(SkipReason.INVALID, "status: not a code of FHIR R4")
    mapped = table[status]
    if isinstance(mapped, SkipReason):
        raise SkippedResourceError(mapped)
    return translator.translate(mapped) if mapped in PHRASES else mapped


def map_request_status(request: Request, translator: Translator) -> str:
    if request.do_not_perform:
        raise SkippedResourceError(SkipReason.DO_NOT_PERFORM)
    status = map_status(request.status, REQUEST_STATUSES, translator)
    is_order = request.intent not in ("proposal", "plan", "option")
    return status if is_order or status not in ("active", "") else translator.translate("proposed")


def reject_absence_statement(concept: CodeableConcept) -> None:
    has_absence_system = any(item.system.endswith(ABSENCE_SYSTEM_SUFFIX) for item in concept.coding)
    if has_absence_system or concept.has_code(*ABSENCE_CODES):
        raise SkippedResourceError(SkipReason.ABSENCE_STATEMENT)


def get_name(concept: CodeableConcept, translator: Translator) -> str:
    """Return the display; a concept that has only a code is named by it rather than lost."""
    code = concept.first_code
    return concept.display or (code and translator.translate("code", code=code))


def require_name(concept: CodeableConcept, translator: Translator) -> str:
    reject_absence_statement(concept)
    if name := get_name(concept, translator):
        return name
    raise SkippedResourceError(SkipReason.NO_NAME)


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


def find_facility_name(actors: Sequence[Reference], places: Iterable[Reference]) -> str:
    candidates = [
        *(actor for actor in actors if actor.is_to(*PLACE_TYPES)),
        *places,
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
    places: Sequence[Reference] = (),
    diagnosis_codes: Iterable[str] = (),
) -> RecordDocument:
    """`actors` and `places` are in order of preference, and `encounter` fills in for them."""
    setting = EncounterSetting.parse_or_empty(encounter.target)
    issued_at = issued_at or setting.period.start
    if issued_at is None:
        raise SkippedResourceError(SkipReason.NO_DATE)
    people = (actor for actor in actors if not actor.is_to("Patient", "Device", *PLACE_TYPES))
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
            "facility_name": find_facility_name(actors, [*places, *setting.places]),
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

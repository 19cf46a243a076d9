from contextlib import suppress

from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import (
    CodeableConcept,
    Element,
    String,
    join_displays,
    join_distinct,
    join_notes,
)
from gateway.fhir.dates import FhirDate, PartialDate, parse_date
from gateway.fhir.mappers.documents import build_document, build_extra_fields, omit_empty
from gateway.fhir.mappers.names import require_name
from gateway.fhir.mappers.statuses import StatusTable, map_status
from gateway.fhir.resources import ClinicalResource, Reference

STATUSES: StatusTable = {"completed": "completed", "not-done": "notDone"}


class Performer(Element):
    actor: Reference = Reference()


class ProtocolApplied(Element):
    target_disease: tuple[CodeableConcept, ...] = ()
    dose_number_positive_int: int | None = None
    dose_number_string: String = ""
    series_doses_positive_int: int = 0


class Immunization(ClinicalResource):
    vaccine_code: CodeableConcept = CodeableConcept()
    status_reason: CodeableConcept = CodeableConcept()
    occurrence_date_time: FhirDate | None = None
    occurrence_string: String = ""
    recorded: FhirDate | None = None
    lot_number: String = ""
    is_subpotent: bool = False
    manufacturer: Reference = Reference()
    location: Reference = Reference()
    performer: tuple[Performer, ...] = ()
    protocol_applied: tuple[ProtocolApplied, ...] = ()

    @property
    def given_at(self) -> PartialDate | None:
        with suppress(ValueError):
            return self.occurrence_date_time or parse_date(self.occurrence_string)
        return None


def join_antigen_names(vaccine: CodeableConcept) -> CodeableConcept:
    """Several codings from one system are the parts of a combination vaccine."""
    codings = [coding for coding in vaccine.known_codings if coding.display]
    displays = (coding.display for coding in codings if coding.system == codings[0].system)
    return vaccine.model_copy(update={"text": vaccine.text or join_distinct(displays)})


def map_immunization(entry: Entry, context: MappingContext) -> RecordDocument:
    immunization = Immunization.parse(entry)
    translator = context.translator
    status = map_status(immunization.status, STATUSES, translator)
    name = require_name(join_antigen_names(immunization.vaccine_code), translator)
    other_names = (coding.display for coding in immunization.vaccine_code.known_codings)
    protocols = immunization.protocol_applied
    protocol = protocols[0] if protocols else ProtocolApplied()
    date_note = [immunization.occurrence_string, translator.translate("entry_date_shown")]
    subpotency_note = translator.translate("subpotent") if immunization.is_subpotent else ""
    is_entry_date = immunization.recorded and not immunization.given_at
    return build_document(
        entry,
        context,
        document_type="vaccination",
        title=name,
        status=status,
        issued_at=immunization.given_at or immunization.recorded,
        encounter=immunization.encounter,
        actors=[performer.actor for performer in immunization.performer],
        facilities=[immunization.location],
        payload=omit_empty(
            vaccine=name,
            dose_number=protocol.dose_number_positive_int,
            target_disease=join_displays(
                disease for item in protocols for disease in item.target_disease
            ),
            batch_number=immunization.lot_number,
            extra_fields=build_extra_fields(
                translator,
                date_given=join_distinct(date_note, "\n") if is_entry_date else "",
                other_names=join_distinct(item for item in other_names if item not in name),
                manufacturer=immunization.manufacturer.name,
                dose_number=protocol.dose_number_string,
                series_doses=protocol.series_doses_positive_int,
                status_reason=immunization.status_reason.display,
                note=join_distinct([subpotency_note, join_notes(immunization.note)], "\n"),
            ),
        ),
    )

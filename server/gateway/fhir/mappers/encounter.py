from typing import Any

from pydantic import Field

from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import CodeableConcept, Coding, Element, join_displays
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.condition import map_diagnoses
from gateway.fhir.mappers.documents import (
    EncounterSetting,
    build_document,
    build_extra_fields,
    omit_empty,
)
from gateway.fhir.mappers.names import require_name
from gateway.fhir.mappers.statuses import StatusTable, map_status
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import ClinicalResource, PractitionerRole, Reference
from gateway.fhir.schemas import SkipReason

# ActCode's inpatient encounter and its two kinds, then HL7 v2's patient class.
INPATIENT_CLASSES = {"imp", "acute", "nonac", "i", "inpatient"}
# SNOMED CT's encounter for a problem, for a symptom, for follow-up, and with a patient.
VAGUE_TYPE_CODES = ("185347001", "185345009", "390906007", "308335008")
STATUSES: StatusTable = {
    "planned": "planned",
    "arrived": "inProgress",
    "triaged": "inProgress",
    "in-progress": "inProgress",
    "onleave": "inProgress",
    "finished": "completed",
    "cancelled": "cancelled",
}


class Participant(Element):
    individual: Reference = Reference()


class EncounterDiagnosis(Element):
    condition: Reference = Reference()


class Hospitalization(Element):
    discharge_disposition: CodeableConcept = CodeableConcept()


class Encounter(EncounterSetting):
    encounter_class: Coding = Field(default=Coding(), alias="class")
    type: tuple[CodeableConcept, ...] = ()
    service_type: CodeableConcept = CodeableConcept()
    priority: CodeableConcept = CodeableConcept()
    participant: tuple[Participant, ...] = ()
    diagnosis: tuple[EncounterDiagnosis, ...] = ()
    hospitalization: Hospitalization = Hospitalization()


class Procedure(ClinicalResource):
    code: CodeableConcept = CodeableConcept()


def list_procedure_names(entries: list[Entry], context: MappingContext) -> list[str]:
    names = []
    for entry in entries:
        with context.track_outcome(entry):
            procedure = Procedure.parse(entry)
            if procedure.status not in ("completed", "in-progress"):
                raise SkippedResourceError(SkipReason.NOT_DONE)
            names.append(require_name(procedure.code, context.translator))
    return list(dict.fromkeys(names))


def build_stay_fields(encounter: Encounter, translator: Translator) -> dict[str, Any]:
    start, end = encounter.period.start, encounter.period.end
    admitted_at, discharged_at = start and start.exact_instant, end and end.exact_instant
    return omit_empty(
        admitted_at=admitted_at,
        discharged_at=discharged_at,
        admission_type=encounter.priority.display,
        department=encounter.service_type.display,
        outcome=encounter.hospitalization.discharge_disposition.display,
        # The two fields above are instants, so a date without a time goes in as text.
        extra_fields=build_extra_fields(
            translator,
            admitted="" if admitted_at else translator.format_date(start),
            discharged="" if discharged_at else translator.format_date(end),
            reason=encounter.reason,
        ),
    )


def build_examination_fields(encounter: Encounter, translator: Translator) -> dict[str, Any]:
    roles = [
        PractitionerRole.parse_or_empty(item.individual.target) for item in encounter.participant
    ]
    specialties = join_displays(specialty for role in roles for specialty in role.specialty)
    is_emergency = encounter.encounter_class.code.lower() == "emer"
    return omit_empty(
        specialty=encounter.service_type.display or specialties,
        reason=encounter.reason,
        extra_fields=build_extra_fields(
            translator, visit_type=translator.translate("emergency") if is_emergency else ""
        ),
    )


def build_title(encounter: Encounter) -> str:
    title = join_displays(encounter.type) or encounter.service_type.display
    is_vague = any(item.has_code(*VAGUE_TYPE_CODES) for item in encounter.type)
    return f"{title}: {encounter.reason}" if title and is_vague and encounter.reason else title


def map_encounter(entry: Entry, context: MappingContext) -> RecordDocument:
    encounter = Encounter.parse(entry)
    status = map_status(encounter.status, STATUSES, context.translator)
    is_stay = encounter.encounter_class.code.lower() in INPATIENT_CLASSES
    listed = list(filter(None, (item.condition.target for item in encounter.diagnosis)))
    diagnoses = map_diagnoses(
        [*listed, *context.list_referrers(entry, "Condition", "encounter")],
        context,
        encounter.reason_code,
    )
    # A bundle can name a diagnosis without including its Condition.
    unresolved = (item.condition for item in encounter.diagnosis if not item.condition.target)
    named_diagnoses = [{"name": reference.name} for reference in unresolved if reference.name]
    procedures = [item for item in listed if item.type == "Procedure"]
    procedures += context.list_referrers(entry, "Procedure", "encounter")
    build_fields = build_stay_fields if is_stay else build_examination_fields
    return build_document(
        entry,
        context,
        document_type="hospitalStay" if is_stay else "examination",
        title=build_title(encounter),
        status="open" if status == "inProgress" and not is_stay else status,
        issued_at=encounter.period.start or encounter.period.end,
        encounter=Reference(),
        actors=[item.individual for item in encounter.participant],
        facilities=encounter.facilities,
        diagnosis_codes=diagnoses.confirmed_codes,
        payload=omit_empty(
            diagnoses=[*diagnoses.items, *named_diagnoses],
            procedures=list_procedure_names(procedures, context),
            **build_fields(encounter, context.translator),
        ),
    )

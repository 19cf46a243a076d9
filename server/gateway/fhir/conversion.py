"""Runs the mappers over a bundle. It is CPU-bound and uses no database."""

from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import datetime

from gateway.citizens.schemas import ClinicalFact
from gateway.citizens.service import RecordHolder
from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Bundle, Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.mappers import lab_result
from gateway.fhir.mappers.allergy_intolerance import map_allergy_intolerance
from gateway.fhir.mappers.care_plan import map_care_plan
from gateway.fhir.mappers.condition import map_condition
from gateway.fhir.mappers.encounter import map_encounter
from gateway.fhir.mappers.immunization import map_immunization
from gateway.fhir.mappers.medication_request import map_medication_request
from gateway.fhir.mappers.medication_statement import map_medication_statement
from gateway.fhir.mappers.service_request import map_service_request
from gateway.fhir.patient import require_patient
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import get_retraction_reason
from gateway.fhir.sample_merging import ObservationVersions
from gateway.fhir.schemas import SkippedResources

DocumentMapper = Callable[[Entry, MappingContext], RecordDocument]
DOCUMENT_MAPPERS: dict[str, DocumentMapper] = {
    "Encounter": map_encounter,
    "MedicationRequest": map_medication_request,
    "Immunization": map_immunization,
    "ServiceRequest": map_service_request,
    "CarePlan": map_care_plan,
    "DiagnosticReport": lab_result.map_diagnostic_report,
}
FACT_MAPPERS = {
    "allergies": ("AllergyIntolerance", map_allergy_intolerance),
    "conditions": ("Condition", map_condition),
    "medications": ("MedicationStatement", map_medication_statement),
}


@dataclass
class Conversion:
    # The time of the newest resource, which dates the bundle's retractions.
    updated_at: datetime | None
    documents: dict[str, RecordDocument] = field(default_factory=dict)
    # By list of the clinical summary, then by source id.
    facts: dict[str, dict[str, ClinicalFact]] = field(default_factory=dict)
    retracted_document_ids: set[str] = field(default_factory=set)
    retracted_source_ids: set[str] = field(default_factory=set)
    # The documents that were made for a sampling time.
    sample_ids: set[str] = field(default_factory=set)
    observation_versions: ObservationVersions = field(default_factory=dict)
    skipped: list[SkippedResources] = field(default_factory=list)


def find_latest_update(entries: list[Entry]) -> datetime | None:
    return max(filter(None, (entry.updated_at for entry in entries)), default=None)


def add_documents(
    conversion: Conversion, entries: list[Entry], mapper: DocumentMapper, context: MappingContext
) -> None:
    for entry in entries:
        with context.track_outcome(entry):
            document = mapper(entry, context)
            conversion.documents[document.id] = document
        if context.is_retracted(entry):
            conversion.retracted_document_ids.add(context.get_id(entry))


def add_samples(conversion: Conversion, context: MappingContext) -> None:
    for key, entries in lab_result.group_by_sampling_time(context).items():
        with context.track_outcome():
            document_id = context.build_id(key)
            document = lab_result.map_sample(entries, context)
            conversion.documents[document_id] = document.model_copy(
                update={"id": document_id, "updated_at": find_latest_update(entries)}
            )
            conversion.sample_ids.add(document_id)


def get_observation_versions(context: MappingContext) -> ObservationVersions:
    """A retraction has no `updated_at`, so that it applies to any stored version."""
    imported = set(context.imported_entries)
    return {
        context.get_id(entry): entry.updated_at if entry in imported else None
        for entry in context.list_entries("Observation")
        if entry in imported or context.is_retracted(entry) or get_retraction_reason(entry)
    }


def add_facts(conversion: Conversion, context: MappingContext) -> None:
    contained_allergies = [
        contained
        for entry in context.bundle.entries
        if "contained" in entry.data and entry not in context.other_subject_entries
        for contained in entry.contained.values()
        if contained.type == "AllergyIntolerance"
    ]
    for list_name, (resource_type, mapper) in FACT_MAPPERS.items():
        facts = conversion.facts[list_name] = {}
        extra_entries = contained_allergies if list_name == "allergies" else []
        for entry in [*context.list_entries(resource_type), *extra_entries]:
            # A Condition may have been skipped with its Encounter, which does not decide this.
            context.skips.pop(entry, None)
            with context.track_outcome(entry):
                facts[context.get_id(entry)] = mapper(entry, context)
            if context.is_retracted(entry):
                conversion.retracted_source_ids.add(context.get_id(entry))


def convert_bundle(content: bytes, holder: RecordHolder) -> Conversion:
    bundle = Bundle(content)
    require_patient(bundle, birth_date=holder.birth_date)
    context = MappingContext(
        bundle, profile_id=holder.profile_id, translator=Translator(holder.language)
    )
    conversion = Conversion(updated_at=find_latest_update(bundle.entries))
    for resource_type, mapper in DOCUMENT_MAPPERS.items():
        add_documents(conversion, context.list_entries(resource_type), mapper, context)
    # Each step takes the Observations that the steps before it left.
    lab_result.skip_retracted_members(context)
    add_documents(conversion, lab_result.list_panels(context), lab_result.map_panel, context)
    add_samples(conversion, context)
    conversion.observation_versions = get_observation_versions(context)
    add_facts(conversion, context)
    conversion.skipped = context.list_skipped()
    return conversion

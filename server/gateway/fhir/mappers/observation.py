"""Flattens a tree of Observations into the analytes of one lab result."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import Any

from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext, list_targets
from gateway.fhir.datatypes import CodeableConcept, Element, Period, join_distinct, join_notes
from gateway.fhir.dates import FhirDate, PartialDate
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.analyte import (
    Measurement,
    describe_interpretation,
    get_analyte_name,
    map_analyte,
)
from gateway.fhir.mappers.statuses import StatusTable, map_status
from gateway.fhir.parsing import get_objects, get_string
from gateway.fhir.resources import ClinicalResource, Reference, Resource
from gateway.fhir.schemas import SkipReason

# Of an Observation or a DiagnosticReport.
STATUSES: StatusTable = {
    **dict.fromkeys(["registered", "partial", "preliminary"], "preliminary"),
    **dict.fromkeys(["amended", "corrected", "appended"], "corrected"),
    "final": "final",
    "cancelled": "cancelled",
}
MAX_PANEL_DEPTH = 20


class SpecimenCollection(Element):
    collected_date_time: FhirDate | None = None
    collected_period: Period = Period()


class Specimen(Resource):
    type: CodeableConcept = CodeableConcept()
    collection: SpecimenCollection = SpecimenCollection()


class LabResource(ClinicalResource):
    """The elements that Observation and DiagnosticReport share."""

    code: CodeableConcept = CodeableConcept()
    effective_date_time: FhirDate | None = None
    effective_instant: FhirDate | None = None
    effective_period: Period = Period()
    issued: FhirDate | None = None
    performer: tuple[Reference, ...] = ()
    specimen: tuple[Reference, ...] | Reference = ()

    @property
    def specimens(self) -> list[Specimen]:
        references = self.specimen if isinstance(self.specimen, tuple) else [self.specimen]
        return [Specimen.parse_or_empty(reference.target) for reference in references]

    @property
    def sampled_at(self) -> PartialDate | None:
        if effective := self.effective_date_time or self.effective_instant:
            return effective
        collections = [specimen.collection for specimen in self.specimens]
        dates = (item.collected_date_time or item.collected_period.start for item in collections)
        period = self.effective_period
        return period.start or period.end or next(filter(None, dates), None)


class Observation(LabResource, Measurement):
    component: tuple[Measurement, ...] = ()
    has_member: tuple[Reference, ...] = ()
    data_absent_reason: CodeableConcept | None = None


def list_category_codes(entry: Entry) -> set[str]:
    """Read without validation, because most Observations of a record are not needed."""
    return {
        code.lower()
        for category in get_objects(entry.data, "category")
        for code in (
            get_string(category, "text"),
            *(get_string(coding, "code") for coding in get_objects(category, "coding")),
        )
        if code
    }


def is_laboratory_observation(entry: Entry) -> bool:
    if categories := list_category_codes(entry):
        return not categories.isdisjoint({"laboratory", "lab"})
    # The category is optional in R4, except for vital signs.
    return "specimen" in entry.data or "referenceRange" in entry.data


def list_descendants(roots: Iterable[Entry]) -> list[Entry]:
    """Return `roots` and their members at any depth, once each."""
    entries = list(dict.fromkeys(roots))
    seen = set(entries)
    for entry in entries:
        members = [item for item in list_targets(entry, "hasMember") if item not in seen]
        seen.update(members)
        entries.extend(members)
    return entries


@dataclass
class ResultSet:
    """Collects what the Observations of one lab result say."""

    context: MappingContext
    observations: list[Observation] = field(default_factory=list)
    analytes: list[dict[str, Any]] = field(default_factory=list)
    notes: list[dict[str, Any]] = field(default_factory=list)
    missing_count: int = 0
    visited: set[Entry] = field(default_factory=set)

    def add_references(self, references: Iterable[Reference], prefix: str, depth: int) -> None:
        for reference in references:
            if reference.target and reference.target.type == "Observation":
                self.add_entry(reference.target, prefix, depth)
            else:
                self.missing_count += 1

    def add_entry(self, entry: Entry, prefix: str = "", depth: int = 0) -> None:
        if entry in self.visited or entry in self.context.other_subject_entries:
            return
        self.visited.add(entry)
        with self.context.track_outcome(entry):
            try:
                self.add_observation(Observation.parse(entry), prefix, depth)
            except SkippedResourceError as error:
                # The reader must know that a result exists which is not shown.
                if error.reason in (SkipReason.INVALID, SkipReason.MODIFIER_EXTENSION):
                    self.missing_count += 1
                raise

    def add_observation(self, observation: Observation, prefix: str, depth: int) -> None:
        translator = self.context.translator
        if map_status(observation.status, STATUSES, translator) == "cancelled":
            raise SkippedResourceError(SkipReason.CANCELLED)
        if depth > MAX_PANEL_DEPTH:
            raise SkippedResourceError(SkipReason.INVALID, "hasMember: nested too deeply")
        analyte_count = len(self.analytes)
        self.add_measurement(observation, prefix, join_notes(observation.note))
        # The members of a finding, such as an organism's susceptibilities, are named after it.
        prefix = observation.value_codeable_concept.display or prefix
        for component in observation.component:
            self.add_measurement(component, prefix, "")
        self.add_references(observation.has_member, prefix, depth + 1)
        if len(self.analytes) == analyte_count:
            if observation.data_absent_reason and not observation.has_member:
                self.missing_count += 1
            raise SkippedResourceError(SkipReason.NO_RESULT)
        self.observations.append(observation)

    def add_measurement(self, measurement: Measurement, prefix: str, note: str) -> None:
        translator = self.context.translator
        name = get_analyte_name(measurement, prefix, translator)
        analyte = map_analyte(measurement, name, translator)
        interpretation = describe_interpretation(measurement)
        if analyte:
            self.analytes.append(analyte)
        if analyte and interpretation != analyte["value"]:
            note = join_distinct([interpretation, note], "\n")
        if note:
            self.notes.append({"label": name, "value": note})

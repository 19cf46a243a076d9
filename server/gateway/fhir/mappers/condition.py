"""Condition, as a diagnosis of a document and as a fact of the clinical summary."""

import re
from collections.abc import Iterable
from typing import Any, NamedTuple

from gateway.citizens.schemas import ClinicalFact
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import CodeableConcept, Period, join_distinct
from gateway.fhir.dates import FhirDate
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.documents import omit_empty
from gateway.fhir.mappers.names import get_name, require_name
from gateway.fhir.resources import ClinicalResource
from gateway.fhir.schemas import SkipReason

# ICD-10 and its national editions, by URL or OID. ICD-10-PCS codes procedures.
ICD_10_SYSTEM = re.compile(
    r"(icd|cie|cim|cid|mkn|mkb)-?10(?!-?pcs)|^urn:oid:2\.16\.840\.1\.113883\.6\.(3|3\.\d+|90)$",
    re.IGNORECASE,
)


class Condition(ClinicalResource):
    code: CodeableConcept = CodeableConcept()
    clinical_status: CodeableConcept = CodeableConcept()
    verification_status: CodeableConcept = CodeableConcept()
    severity: CodeableConcept = CodeableConcept()
    onset_date_time: FhirDate | None = None
    onset_period: Period = Period()

    @property
    def is_unconfirmed(self) -> bool:
        return self.verification_status.has_code("unconfirmed", "provisional", "differential")


class Diagnoses(NamedTuple):
    items: list[dict[str, Any]]
    confirmed_codes: list[str]


def map_diagnoses(
    entries: Iterable[Entry | None],
    context: MappingContext,
    reasons: Iterable[CodeableConcept] = (),
) -> Diagnoses:
    """Map the Conditions among `entries`, and those of `reasons` that have an ICD-10 code."""
    translator = context.translator
    codes_by_name: dict[str, str | None] = {}
    confirmed_codes = []
    for entry in entries:
        if entry is None or entry.type != "Condition":
            continue
        with context.track_outcome(entry):
            condition = Condition.parse(entry)
            name = require_name(condition.code, translator)
            code = condition.code.find_code(ICD_10_SYSTEM)
            if condition.is_unconfirmed:
                name = translator.translate("unconfirmed", name=name)
            elif code:
                confirmed_codes.append(code)
            codes_by_name[name] = codes_by_name.get(name) or code
    for reason in reasons:
        if (code := reason.find_code(ICD_10_SYSTEM)) and code not in codes_by_name.values():
            confirmed_codes.append(code)
            codes_by_name[get_name(reason, translator)] = code
    items = [omit_empty(code=code, name=name) for name, code in codes_by_name.items()]
    return Diagnoses(items, confirmed_codes)


def map_condition(entry: Entry, context: MappingContext) -> ClinicalFact:
    condition = Condition.parse(entry)
    name = require_name(condition.code, context.translator)
    is_active = condition.clinical_status.has_code("active", "recurrence", "relapse")
    # With no clinical status, only a problem that is tied to no visit and has not ended is listed.
    has_ended = any(element.startswith("abatement") for element in entry.data)
    is_listed = not (
        condition.clinical_status.display_or_code or has_ended or condition.encounter.target
    )
    if not (is_active or is_listed):
        raise SkippedResourceError(SkipReason.NOT_ACTIVE)
    if condition.is_unconfirmed:
        name = context.translator.translate("unconfirmed", name=name)
    onset = Period.model_construct(start=condition.onset_date_time or condition.onset_period.start)
    detail = [condition.severity.display, context.translator.format_period(onset)]
    return ClinicalFact(
        name=name,
        detail=join_distinct(detail, " · ") or None,
        code=condition.code.find_code(ICD_10_SYSTEM),
        status="active" if is_active and not condition.is_unconfirmed else None,
    )

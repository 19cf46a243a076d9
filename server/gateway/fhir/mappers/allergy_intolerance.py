"""AllergyIntolerance, which is listed even when it is malformed or has no name."""

import html
import re

from gateway.citizens.schemas import ClinicalFact
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import (
    Annotation,
    Code,
    CodeableConcept,
    Element,
    String,
    clean_text,
    join_displays,
    join_distinct,
    join_notes,
)
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.names import get_name, reject_absence_statement
from gateway.fhir.parsing import get_object, get_objects, get_string
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import RETRACTION_REASONS, Resource
from gateway.fhir.schemas import SkipReason

CLINICAL_STATUSES = ("active", "inactive", "resolved")
MAX_NARRATIVE_LENGTH = 500
EXPOSURE_RISK_URL = (
    "http://hl7.org/fhir/StructureDefinition/allergyintolerance-substanceExposureRisk"
)


class Reaction(Element):
    substance: CodeableConcept = CodeableConcept()
    manifestation: tuple[CodeableConcept, ...] = ()
    description: String = ""
    severity: Code = ""


class Extension(Element):
    url: String = ""
    value_codeable_concept: CodeableConcept = CodeableConcept()
    extension: tuple["Extension", ...] = ()


class AllergyIntolerance(Resource):
    extension: tuple[Extension, ...] = ()
    code: CodeableConcept = CodeableConcept()
    clinical_status: CodeableConcept = CodeableConcept()
    verification_status: CodeableConcept = CodeableConcept()
    type: Code = ""
    criticality: Code = ""
    reaction: tuple[Reaction, ...] = ()
    note: tuple[Annotation, ...] = ()


def require_allergen(allergy: AllergyIntolerance) -> CodeableConcept:
    """R4's substanceExposureRisk extension replaces `code`, and can state that there is no risk."""
    parts = {
        part.url: part.value_codeable_concept
        for extension in allergy.extension
        if extension.url == EXPOSURE_RISK_URL
        for part in extension.extension
    }
    if parts.get("exposureRisk", CodeableConcept()).has_code("no-known-reaction-risk"):
        raise SkippedResourceError(SkipReason.ABSENCE_STATEMENT)
    reject_absence_statement(allergy.code)
    return parts.get("substance", allergy.code)


def read_narrative(entry: Entry) -> str:
    markup = get_string(get_object(entry.data, "text"), "div")
    text = clean_text(html.unescape(re.sub(r"<[^<>]*>", " ", markup)))
    return " ".join(text.split())[:MAX_NARRATIVE_LENGTH]


def describe_reaction(reaction: Reaction, translator: Translator) -> str:
    text = join_displays(reaction.manifestation) or reaction.description
    severity = translator.translate_code("severity", reaction.severity)
    return f"{text} ({severity})" if text and severity else text or severity


def map_unreadable_allergy(entry: Entry, translator: Translator) -> ClinicalFact:
    code = get_object(entry.data, "code")
    texts = [
        get_string(entry.data, "code"),
        get_string(code, "text"),
        *(get_string(coding, "display") for coding in get_objects(code, "coding")),
    ]
    name = next(filter(None, map(clean_text, texts)), translator.translate("unnamed_allergy"))
    return ClinicalFact(name=name, detail=translator.translate("unreadable_allergy"))


def map_allergy_intolerance(entry: Entry, context: MappingContext) -> ClinicalFact:
    translator = context.translator
    try:
        allergy = AllergyIntolerance.parse(entry)
    except SkippedResourceError as error:
        if error.reason in RETRACTION_REASONS.values():
            raise
        return map_unreadable_allergy(entry, translator)

    allergen = require_allergen(allergy)
    substances = join_displays(reaction.substance for reaction in allergy.reaction)
    display = allergen.display or substances
    name = display or get_name(allergen, translator) or translator.translate("unnamed_allergy")
    status = next(filter(allergy.clinical_status.has_code, CLINICAL_STATUSES), None)
    if allergy.verification_status.has_code("unconfirmed"):
        name = translator.translate("unconfirmed", name=name)
    detail = [
        translator.translate("high_risk") if allergy.criticality == "high" else "",
        translator.translate("intolerance") if allergy.type == "intolerance" else "",
        "" if substances in name else substances,
        join_distinct(describe_reaction(reaction, translator) for reaction in allergy.reaction),
        join_notes(allergy.note),
        "" if display else read_narrative(entry),
    ]
    return ClinicalFact(name=name, detail=join_distinct(detail, " · ") or None, status=status)

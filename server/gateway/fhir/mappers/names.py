"""Names a substance, diagnosis or service from its CodeableConcept."""

from gateway.fhir.datatypes import CodeableConcept
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.phrases import Translator
from gateway.fhir.schemas import SkipReason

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

"""The medicine of a MedicationRequest or a MedicationStatement."""

from gateway.fhir.datatypes import CodeableConcept, Element, Ratio, join_distinct
from gateway.fhir.mappers.names import require_name
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import ClinicalResource, Reference, Resource


class Ingredient(Element):
    item_codeable_concept: CodeableConcept = CodeableConcept()
    item_reference: Reference = Reference()
    strength: Ratio = Ratio()

    @property
    def display(self) -> str:
        name = self.item_codeable_concept.display or self.item_reference.name
        return name and f"{name} {self.strength.display}".strip()


class Medication(Resource):
    code: CodeableConcept = CodeableConcept()
    ingredient: tuple[Ingredient, ...] = ()


class MedicationUse(ClinicalResource):
    medication_codeable_concept: CodeableConcept | None = None
    medication_reference: Reference = Reference()

    def require_medicine_name(self, translator: Translator) -> str:
        medication = Medication.parse_or_empty(self.medication_reference.target)
        concept = self.medication_codeable_concept or medication.code
        text = (
            concept.display
            or self.medication_reference.name
            or join_distinct((item.display for item in medication.ingredient), " + ")
        )
        return require_name(concept.model_copy(update={"text": text}), translator)

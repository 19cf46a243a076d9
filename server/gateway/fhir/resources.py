"""Validation of an entry, references, and the resources that several mappers read."""

import re
from typing import Any, Self

from pydantic import ValidationError, ValidationInfo, model_validator

from gateway.fhir.bundle import Entry
from gateway.fhir.datatypes import (
    Annotation,
    BackboneElement,
    Code,
    CodeableConcept,
    Element,
    HumanName,
    String,
    join_displays,
    select_current_name,
)
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.parsing import get_object, get_objects, get_string
from gateway.fhir.schemas import SkipReason

MACHINE_TEXT = re.compile(r"^(https?://|urn:|[0-9a-f]{8}-[0-9a-f]{4}-)", re.IGNORECASE)
RETRACTION_REASONS = {
    "entered-in-error": SkipReason.ENTERED_IN_ERROR,
    "refuted": SkipReason.REFUTED,
}


def get_retraction_reason(entry: Entry) -> SkipReason | None:
    """Read the unvalidated statuses, so that a malformed resource can still be retracted."""
    verification = get_object(entry.data, "verificationStatus")
    statuses = [
        get_string(entry.data, "status"),
        get_string(entry.data, "verificationStatus"),
        get_string(verification, "text"),
        *(get_string(coding, "code") for coding in get_objects(verification, "coding")),
    ]
    return next(filter(None, (RETRACTION_REASONS.get(item.lower()) for item in statuses)), None)


class Resource(BackboneElement):
    @classmethod
    def parse(cls, entry: Entry) -> Self:
        """Validate `entry`, or raise `SkippedResourceError` if it must not be read as fact."""
        if reason := get_retraction_reason(entry):
            raise SkippedResourceError(reason)
        try:
            return cls.model_validate(entry.data, context=entry)
        except ValidationError as error:
            raise convert_validation_error(error) from None

    @classmethod
    def parse_or_empty(cls, entry: Entry | None) -> Self:
        """Validate a resource that only adds detail to another, which is usable without it."""
        try:
            return cls.parse(entry) if entry else cls()
        except SkippedResourceError:
            return cls()


def convert_validation_error(error: ValidationError) -> SkippedResourceError:
    first_error = error.errors()[0]
    if "modifierExtension" in first_error["loc"]:
        return SkippedResourceError(SkipReason.MODIFIER_EXTENSION)
    path = ".".join(map(str, first_error["loc"]))
    return SkippedResourceError(SkipReason.INVALID, f"{path}: {first_error['msg']}")


class Reference(Element):
    reference: String = ""
    type: String = ""
    display: String = ""
    target: Entry | None = None

    @model_validator(mode="before")
    @classmethod
    def resolve_target(cls, data: Any, info: ValidationInfo) -> Any:
        if isinstance(data, dict) and isinstance(info.context, Entry):
            return {**data, "target": info.context.resolve(data)}
        return data

    def is_to(self, *resource_types: str) -> bool:
        if self.target:
            return self.target.type in resource_types
        return not {self.type, *re.split("[/?]", self.reference)}.isdisjoint(resource_types)

    @property
    def name(self) -> str:
        """The target's own name, or else the reference's display unless that is an id."""
        if self.target and get_retraction_reason(self.target):
            return ""
        display = "" if MACHINE_TEXT.match(self.display) else self.display
        return NamedResource.parse_or_empty(self.target).display or (
            CodeableConcept(text=display).display
        )


class NamedResource(Resource):
    """Any resource that is shown by its name alone: a person, facility, medicine or finding."""

    resource_type: String = ""
    name: String | tuple[HumanName, ...] = ""
    code: CodeableConcept | tuple[CodeableConcept, ...] = CodeableConcept()
    practitioner: Reference = Reference()

    @property
    def display(self) -> str:
        if isinstance(self.name, tuple):
            name = select_current_name(self.name)
            return name.text or " ".join([*name.prefix, name.display]).strip()
        if self.resource_type == "PractitionerRole" and not self.practitioner.is_to(
            "PractitionerRole"
        ):
            return self.practitioner.name
        return self.name or (self.code.display if isinstance(self.code, CodeableConcept) else "")


class PractitionerRole(Resource):
    organization: Reference = Reference()
    specialty: tuple[CodeableConcept, ...] = ()


class ClinicalResource(Resource):
    """The elements that FHIR's request and event patterns share."""

    encounter: Reference = Reference()
    reason_code: tuple[CodeableConcept, ...] = ()
    reason_reference: tuple[Reference, ...] = ()
    note: tuple[Annotation, ...] = ()
    status: Code = ""

    @property
    def reason(self) -> str:
        referenced = (CodeableConcept(text=item.name) for item in self.reason_reference)
        return join_displays([*self.reason_code, *referenced])

"""One measured value: an Observation, or a component of one."""

import re
from typing import Any

from gateway.fhir.datatypes import (
    BackboneElement,
    CodeableConcept,
    Integer,
    Period,
    Quantity,
    Range,
    Ratio,
    String,
    join_displays,
    join_distinct,
)
from gateway.fhir.dates import FhirDate
from gateway.fhir.mappers.documents import omit_empty
from gateway.fhir.mappers.names import get_name
from gateway.fhir.phrases import Translator

LOINC_SYSTEM = re.compile(r"loinc\.org|^urn:oid:2\.16\.840\.1\.113883\.6\.1$")
# As in "Glucose [Mass/volume] in Blood". The value and its unit say the same more plainly.
LOINC_PROPERTY = re.compile(r" \[[^\[\]]+\](?= (in|of|by) |$)")
# HL7's ObservationInterpretation under its R4, v2 and OID names, or a coding with no system.
INTERPRETATION_SYSTEM = re.compile(r"ObservationInterpretation|0078|113883\.5\.83$|^$")
LAB_FLAGS = {
    **dict.fromkeys(["L", "LL", "LU"], "low"),
    **dict.fromkeys(["H", "HH", "HU"], "high"),
    **dict.fromkeys(["A", "AA"], "abnormal"),
}
SUSCEPTIBILITY_PHRASES = {"S": "susceptible", "I": "intermediate", "R": "resistant"}


class ReferenceRange(Range):
    type: CodeableConcept | None = None
    applies_to: tuple[CodeableConcept, ...] = ()
    age: Range = Range()
    text: String = ""

    @property
    def is_normal(self) -> bool:
        return self.type is None or self.type.has_code("normal")

    def can_mark(self, quantity: Quantity) -> bool:
        """Return whether comparing `quantity` with the limits needs no assumption."""
        limits = [limit for limit in (self.low, self.high) if limit.value is not None]
        values = [limit.value for limit in limits if limit.value is not None]
        return (
            bool(limits)
            and values == sorted(values)
            and all(limit.is_in_unit_of(quantity) for limit in limits)
            and not (self.applies_to or self.age.display)
        )


class Measurement(BackboneElement):
    code: CodeableConcept = CodeableConcept()
    value_quantity: Quantity = Quantity()
    value_integer: Integer | None = None
    value_codeable_concept: CodeableConcept = CodeableConcept()
    value_string: String = ""
    value_boolean: bool | None = None
    value_range: Range = Range()
    value_ratio: Ratio = Ratio()
    value_time: String = ""
    value_date_time: FhirDate | None = None
    value_period: Period = Period()
    interpretation: tuple[CodeableConcept, ...] = ()
    reference_range: tuple[ReferenceRange, ...] = ()

    @property
    def interpretation_codes(self) -> list[str]:
        return [item.find_code(INTERPRETATION_SYSTEM) or "" for item in self.interpretation]


def get_analyte_name(measurement: Measurement, prefix: str, translator: Translator) -> str:
    name = get_name(measurement.code, translator) or translator.translate("unnamed_result")
    if measurement.code.find_code(LOINC_SYSTEM):
        name = LOINC_PROPERTY.sub("", name)
    return join_distinct([prefix, name], ": ")


def read_value(measurement: Measurement, translator: Translator) -> float | str:
    """Return a number only if it is exact, and "" if there is no value."""
    quantity = measurement.value_quantity
    if quantity.value is not None:
        return quantity.value_display if quantity.comparator else quantity.value
    if measurement.value_integer is not None:
        return measurement.value_integer
    if measurement.value_boolean is not None:
        return translator.translate("yes" if measurement.value_boolean else "no")
    return (
        measurement.value_string
        or measurement.value_codeable_concept.display_or_code
        or measurement.value_range.display
        or measurement.value_ratio.display
        or measurement.value_time
        or translator.format_date(measurement.value_date_time)
        or translator.format_period(measurement.value_period)
        or join_displays(measurement.interpretation)
    )


def describe_range(item: ReferenceRange, translator: Translator, *, is_only_range: bool) -> str:
    qualifiers = [
        item.type.display_or_code if item.type and not (is_only_range and item.is_normal) else "",
        join_distinct(concept.display_or_code for concept in item.applies_to),
        item.age.display and translator.translate("age", range=item.age.display),
    ]
    text = item.text if re.search(r"\w", item.text) else item.display
    return text and join_distinct([join_distinct(qualifiers), text], ": ")


def map_ranges(measurement: Measurement, translator: Translator) -> dict[str, Any]:
    """Give numeric limits only for a sole normal range; any other range stays text."""
    ranges = measurement.reference_range
    text = join_distinct(
        (describe_range(item, translator, is_only_range=len(ranges) == 1) for item in ranges), "; "
    )
    normal_ranges = [item for item in ranges if item.is_normal]
    if len(normal_ranges) != 1 or not normal_ranges[0].can_mark(measurement.value_quantity):
        return omit_empty(ref_text=text)
    normal_range = normal_ranges[0]
    return omit_empty(
        ref_low=normal_range.low.value,
        ref_high=normal_range.high.value,
        ref_text=text if len(ranges) > 1 or normal_range.text else "",
    )


def describe_interpretation(measurement: Measurement) -> str:
    """Return what the laboratory's interpretation says beyond a flag or a susceptibility."""
    shown_codes = {"N", *LAB_FLAGS, *SUSCEPTIBILITY_PHRASES}
    concepts = zip(measurement.interpretation, measurement.interpretation_codes, strict=True)
    return join_displays(concept for concept, code in concepts if code not in shown_codes)


def map_analyte(
    measurement: Measurement, name: str, translator: Translator
) -> dict[str, Any] | None:
    value = read_value(measurement, translator)
    unit = measurement.value_quantity.unit_display
    codes = measurement.interpretation_codes
    # The category, not the concentration, is the result of a susceptibility test.
    if phrase_key := next(filter(None, map(SUSCEPTIBILITY_PHRASES.get, codes)), None):
        category, amount = translator.translate(phrase_key), measurement.value_quantity.display
        value, unit = f"{amount} ({category})" if amount else value or category, ""
    if value == "":
        return None
    return omit_empty(
        name=name,
        value=value,
        unit=unit,
        lab_flag=next(filter(None, map(LAB_FLAGS.get, codes)), None),
        loinc_code=measurement.code.find_code(LOINC_SYSTEM),
        **map_ranges(measurement, translator),
    )

"""The FHIR R4 data types, with the elements that the mappers read.

An absent string, list or complex element is an empty one, so a mapper can chain through it.
"""

import re
from collections.abc import Iterable
from decimal import Decimal
from typing import Annotated, Any

from pydantic import AfterValidator, BaseModel, BeforeValidator, ConfigDict, Field
from pydantic.alias_generators import to_camel

from gateway.documents.payloads import MAX_SAFE_INTEGER
from gateway.fhir.dates import FhirDate

UNSTORABLE_CHARACTERS = re.compile(r"[\x00-\x08\x0b-\x1f\ud800-\udfff]")
HTML_LINE_BREAK = re.compile(r"<br\s*/?>", re.IGNORECASE)
SNOMED_SEMANTIC_TAG = re.compile(
    r" \((disorder|finding|procedure|situation|substance|product|medicinal product|clinical drug"
    r"|regime/therapy|qualifier value|observable entity|organism|specimen|event|environment"
    r"|person|body structure|morphologic abnormality|record artifact|physical object)\)$"
)
NULL_FLAVOR_SYSTEMS = ("NullFlavor", "data-absent-reason")
SUPERSCRIPT_DIGITS = str.maketrans("0123456789-", "⁰¹²³⁴⁵⁶⁷⁸⁹⁻")
UCUM_DISPLAYS = {"1": "", "Cel": "°C", "[degF]": "°F"}


def clean_text(text: str) -> str:
    return UNSTORABLE_CHARACTERS.sub("", HTML_LINE_BREAK.sub("\n", text)).strip()


def reject_boolean(value: Any) -> Any:
    if isinstance(value, bool):
        raise ValueError("expected a number")
    return value


def join_distinct(texts: Iterable[str], separator: str = ", ") -> str:
    return separator.join(dict.fromkeys(filter(None, texts)))


def format_number(number: float) -> str:
    return format(Decimal(str(number)).normalize(), "f")


String = Annotated[str, AfterValidator(clean_text)]
Code = Annotated[String, AfterValidator(str.lower)]
SAFE_RANGE = Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)
Integer = Annotated[int, SAFE_RANGE, BeforeValidator(reject_boolean)]
Number = Annotated[int | float, SAFE_RANGE, BeforeValidator(reject_boolean)]


class Element(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        frozen=True,
        allow_inf_nan=False,
        coerce_numbers_to_str=True,
        arbitrary_types_allowed=True,
    )


class BackboneElement(Element):
    # R4 forbids processing an element whose modifier extensions are not understood.
    modifier_extension: tuple[()] = ()


class Coding(Element):
    system: String = ""
    code: String = ""
    display: String = ""
    user_selected: bool = False


class CodeableConcept(Element):
    coding: tuple[Coding, ...] = ()
    text: String = ""

    @property
    def known_codings(self) -> list[Coding]:
        codings = (item for item in self.coding if not item.system.endswith(NULL_FLAVOR_SYSTEMS))
        return sorted(codings, key=lambda item: not item.user_selected)

    @property
    def display(self) -> str:
        """The text for a person, or "" if the concept has only codes."""
        texts = (self.text, *(coding.display for coding in self.known_codings))
        return SNOMED_SEMANTIC_TAG.sub("", next(filter(None, texts), ""))

    @property
    def first_code(self) -> str:
        return next((coding.code for coding in self.known_codings if coding.code), "")

    @property
    def display_or_code(self) -> str:
        return self.display or self.first_code

    def has_code(self, *codes: str) -> bool:
        """Also match the text, which is all that some sources send of a status."""
        return self.text.lower() in codes or any(item.code.lower() in codes for item in self.coding)

    def find_code(self, system: re.Pattern[str]) -> str | None:
        codes = (coding.code for coding in self.coding if system.search(coding.system))
        return next(filter(None, codes), None)


def join_displays(concepts: Iterable[CodeableConcept]) -> str:
    return join_distinct(concept.display for concept in concepts)


class Quantity(Element):
    value: Number | None = None
    comparator: String = ""
    unit: String = ""
    code: String = ""

    @property
    def unit_display(self) -> str:
        """The unit without UCUM's markup: `10*9/L` is `10⁹/L`, and `[IU]/L` is `IU/L`."""
        unit = self.unit or self.code
        unit = UCUM_DISPLAYS.get(unit, unit)
        unit = re.sub(r"(?<=10)[*^](-?\d+)", lambda m: m[1].translate(SUPERSCRIPT_DIGITS), unit)
        return re.sub(r"[\[\]{}]", "", re.sub(r"(?<=\w)\{", " ", unit))

    @property
    def value_display(self) -> str:
        return "" if self.value is None else self.comparator + format_number(self.value)

    @property
    def display(self) -> str:
        return self.value_display and f"{self.value_display} {self.unit_display}".strip()

    def is_in_unit_of(self, other: "Quantity") -> bool:
        """A quantity that names no unit, as range limits often do, takes the other's."""
        if self.code and other.code:
            return self.code == other.code
        own_units = {self.unit, self.code} - {""}
        return not own_units or not own_units.isdisjoint({other.unit, other.code})


class Range(Element):
    low: Quantity = Quantity()
    high: Quantity = Quantity()

    @property
    def display(self) -> str:
        low, high = self.low, self.high
        if low.display and high.display:
            is_one_unit = low.is_in_unit_of(high)
            return f"{low.value_display if is_one_unit else low.display}–{high.display}"
        if low.display:
            return low.display if low.comparator else f"≥{low.display}"
        return high.display if high.comparator or not high.display else f"≤{high.display}"


class Ratio(Element):
    numerator: Quantity = Quantity()
    denominator: Quantity = Quantity()

    @property
    def display(self) -> str:
        separator = " / " if self.denominator.unit_display else ":"
        return separator.join(filter(None, [self.numerator.display, self.denominator.display]))


class Period(Element):
    start: FhirDate | None = None
    end: FhirDate | None = None


class Identifier(Element):
    value: String = ""


class Annotation(Element):
    text: String = ""


def join_notes(notes: Iterable[Annotation]) -> str:
    return join_distinct((note.text for note in notes), "\n")


class HumanName(Element):
    use: Code = ""
    text: String = ""
    prefix: tuple[String, ...] = ()
    given: tuple[String, ...] = ()
    family: String = ""

    @property
    def display(self) -> str:
        return self.text or " ".join(filter(None, [*self.given, self.family]))


def select_current_name(names: Iterable[HumanName]) -> HumanName:
    def get_rank(name: HumanName) -> tuple[bool, ...]:
        return (not name.display, name.use in ("old", "maiden"), name.use != "official")

    return min(names, key=get_rank, default=HumanName())

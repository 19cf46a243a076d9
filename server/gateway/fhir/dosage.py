"""Writes FHIR's Timing and Dosage as text."""

from typing import Literal, get_args

from babel.dates import get_day_names
from babel.units import format_unit

from gateway.fhir.datatypes import (
    BackboneElement,
    Code,
    CodeableConcept,
    Element,
    Integer,
    Number,
    Period,
    Quantity,
    Range,
    Ratio,
    String,
    format_number,
    join_displays,
    join_distinct,
)
from gateway.fhir.phrases import Translator

Weekday = Literal["mon", "tue", "wed", "thu", "fri", "sat", "sun"]
DURATION_UNITS = {
    "s": "duration-second",
    "min": "duration-minute",
    "h": "duration-hour",
    "d": "duration-day",
    "wk": "duration-week",
    "mo": "duration-month",
    "a": "duration-year",
}
# The phrases of these events do not say which way an offset counts.
OFFSET_EVENT_PHRASES = {"hs": "before_bedtime", "wake": "after_waking"}


class TimingRepeat(Element):
    frequency: int | None = None
    frequency_max: int | None = None
    period: Number | None = None
    period_max: Number | None = None
    period_unit: Code = ""
    count: int | None = None
    count_max: int | None = None
    day_of_week: tuple[Weekday, ...] = ()
    time_of_day: tuple[String, ...] = ()
    when: tuple[Code, ...] = ()
    offset: Integer = 0
    bounds_duration: Quantity = Quantity()
    bounds_range: Range = Range()
    bounds_period: Period = Period()


class Timing(BackboneElement):
    repeat: TimingRepeat = TimingRepeat()
    code: CodeableConcept = CodeableConcept()


class DoseAndRate(Element):
    type: CodeableConcept = CodeableConcept()
    dose_quantity: Quantity = Quantity()
    dose_range: Range = Range()
    rate_quantity: Quantity = Quantity()
    rate_range: Range = Range()
    rate_ratio: Ratio = Ratio()


class Dosage(BackboneElement):
    text: String = ""
    patient_instruction: String = ""
    additional_instruction: tuple[CodeableConcept, ...] = ()
    timing: Timing = Timing()
    as_needed_boolean: bool = False
    as_needed_codeable_concept: CodeableConcept | None = None
    site: CodeableConcept = CodeableConcept()
    route: CodeableConcept = CodeableConcept()
    dose_and_rate: tuple[DoseAndRate, ...] = ()
    max_dose_per_period: Ratio = Ratio()


def format_duration(value: float, unit: str, translator: Translator) -> str:
    number = format_number(value)
    if unit not in DURATION_UNITS:
        return f"{number} {unit}".strip()
    return format_unit(value, DURATION_UNITS[unit], locale=translator.language)


def format_count(count: int, max_count: int | None, translator: Translator) -> str:
    if max_count:
        return translator.translate("times", count=f"{count}–{max_count}")
    return translator.translate("once" if count == 1 else "times", count=count)


def describe_frequency(repeat: TimingRepeat, translator: Translator) -> str:
    if repeat.period is None:
        if not repeat.frequency:
            return ""
        return format_count(repeat.frequency, repeat.frequency_max, translator)
    # Without a frequency, the listed times say how often the event occurs within the period.
    has_listed_times = bool(repeat.when or repeat.time_of_day or repeat.day_of_week)
    frequency = repeat.frequency or (None if has_listed_times else 1)
    count = format_count(frequency, repeat.frequency_max, translator) if frequency else ""
    if repeat.period == 1 and not repeat.period_max and repeat.period_unit in DURATION_UNITS:
        return count and f"{count} {translator.translate(f'per_{repeat.period_unit}')}"

    duration = format_duration(repeat.period_max or repeat.period, repeat.period_unit, translator)
    if repeat.period_max:
        duration = f"{format_number(repeat.period)}–{duration}"
    interval = translator.translate("every", duration=duration)
    return (
        interval if frequency in (1, None) and not repeat.frequency_max else f"{count} {interval}"
    )


def describe_event(code: str, offset_minutes: int, translator: Translator) -> str:
    # "MORN.early" and "MORN.late" are both in the morning.
    event = translator.translate_code("when", code.partition(".")[0])
    if not offset_minutes:
        return event
    if code in OFFSET_EVENT_PHRASES:
        event = translator.translate(OFFSET_EVENT_PHRASES[code])
    return f"{format_duration(offset_minutes, 'min', translator)} {event}"


def describe_timing(timing: Timing, translator: Translator) -> str:
    repeat, bounds = timing.repeat, timing.repeat.bounds_duration
    day_names = get_day_names(locale=translator.language)
    events = [describe_event(code, repeat.offset, translator) for code in repeat.when]
    duration = repeat.bounds_range.display
    if bounds.value is not None:
        duration = format_duration(bounds.value, bounds.code or bounds.unit, translator)
    count = format_count(repeat.count, repeat.count_max, translator) if repeat.count else ""
    return join_distinct(
        [
            describe_frequency(repeat, translator) or timing.code.display_or_code,
            *(day_names[get_args(Weekday).index(day)] for day in repeat.day_of_week),
            *(time[: len("hh:mm")] for time in repeat.time_of_day),
            *events,
            duration and translator.translate("for", duration=duration),
            count and translator.translate("in_total", times=count),
            translator.format_period(repeat.bounds_period),
        ]
    )


def describe_structured_dosage(dosage: Dosage, translator: Translator) -> str:
    # The ordered dose is the one to take; a calculated one, such as mg/kg, only explains it.
    dose = min(
        dosage.dose_and_rate,
        key=lambda item: item.type.has_code("calculated"),
        default=DoseAndRate(),
    )
    amount = dose.dose_quantity.display or dose.dose_range.display
    if amount and not (dose.dose_quantity.unit_display or dose.dose_range.high.unit_display):
        amount = translator.translate("dose", amount=amount)
    condition = dosage.as_needed_codeable_concept
    as_needed = translator.translate("as_needed") if dosage.as_needed_boolean or condition else ""
    max_dose = dosage.max_dose_per_period.display
    text = join_distinct(
        [
            amount,
            dose.rate_quantity.display or dose.rate_range.display or dose.rate_ratio.display,
            describe_timing(dosage.timing, translator),
            dosage.route.display,
            dosage.site.display,
            f"{as_needed} ({condition.display})" if condition and condition.display else as_needed,
            max_dose and translator.translate("at_most", amount=max_dose),
        ]
    )
    return text[:1].upper() + text[1:]


def describe_dosages(dosages: tuple[Dosage, ...], translator: Translator) -> str:
    """Prefer the prescriber's own text, and give each step or instruction a line."""
    lines = []
    for dosage in dosages:
        text = dosage.text or describe_structured_dosage(dosage, translator)
        instructions = [dosage.patient_instruction, join_displays(dosage.additional_instruction)]
        lines.append(
            join_distinct([text, *(item for item in instructions if item not in text)], "\n")
        )
    return "\n".join(filter(None, lines))

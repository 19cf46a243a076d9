"""The words that the import writes into documents, in the citizen's language."""

from dataclasses import dataclass

from babel.dates import format_skeleton

from gateway.fhir.datatypes import Period
from gateway.fhir.dates import PartialDate
from gateway.schemas import Language

DATE_SKELETONS = {"year": "y", "month": "yMMMM"}

# English, then Bulgarian.
PHRASES = {
    # Titles of documents whose resource has no name.
    "examination": ("Examination", "Преглед"),
    "hospitalStay": ("Hospital stay", "Болничен престой"),
    "referral": ("Referral", "Направление"),
    "labResult": ("Laboratory results", "Лабораторни резултати"),
    "longTermCare": ("Care plan", "План за грижи"),
    "unnamed_allergy": ("Allergy (substance not recorded)", "Алергия (не е посочено към какво)"),
    "unreadable_allergy": (
        "This entry could not be read in full. Ask your doctor about it.",
        "Този запис не можа да бъде прочетен изцяло. Попитайте лекаря си за него.",
    ),
    "unnamed_result": ("Result", "Резултат"),
    "code": ("Name not recorded (code {code})", "Без посочено име (код {code})"),
    "unconfirmed": ("{name} (not confirmed)", "{name} (без потвърждение)"),
    # Statuses that have no known value in the app.
    "on_hold": ("On hold", "Временно спряно"),
    "proposed": ("Proposed", "Предложено"),
    # Labels of extra fields.
    "note": ("Note", "Бележка"),
    "reason": ("Reason", "Причина"),
    "status_reason": ("Reason for the status", "Причина за статуса"),
    "visit_type": ("Type of visit", "Вид посещение"),
    "emergency": ("Emergency", "Спешно"),
    "admitted": ("Admitted", "Постъпване"),
    "discharged": ("Discharged", "Изписване"),
    "valid_until": ("Valid until", "Валидно до"),
    "period": ("Period", "Период"),
    "due": ("Requested for", "Заявено за"),
    "description": ("Description", "Описание"),
    "instructions": ("Instructions", "Указания"),
    "specimen": ("Sample", "Проба"),
    "manufacturer": ("Manufacturer", "Производител"),
    "other_names": ("Also recorded as", "Записана и като"),
    "dose_number": ("Dose", "Доза"),
    "series_doses": ("Doses in the series", "Дози в курса"),
    "date_given": ("Date given", "Дата на поставяне"),
    "entry_date_shown": (
        "The exact date is not known. The date shown is when it was recorded.",
        "Точната дата не е известна. Показана е датата на вписване.",
    ),
    "subpotent": (
        "This dose was recorded as not fully effective.",
        "Тази доза е записана като непълноценна.",
    ),
    "missing_results": ("Results not included", "Невключени резултати"),
    "yes": ("Yes", "Да"),
    "no": ("No", "Не"),
    "susceptible": ("Susceptible", "Чувствителен"),
    "intermediate": ("Intermediate", "Междинен"),
    "resistant": ("Resistant", "Резистентен"),
    "age": ("age {range}", "възраст {range}"),
    "avoid": ("Avoid: {name}", "Избягвайте: {name}"),
    "not_started": ("{name} (not started)", "{name} (не е започнато)"),
    "ended": ("{name} (ended)", "{name} (приключено)"),
    "paused": ("{name} (on hold)", "{name} (временно спряно)"),
    "high_risk": ("High risk", "Висок риск"),
    "intolerance": ("Intolerance", "Непоносимост"),
    "severity_mild": ("mild", "лека"),
    "severity_moderate": ("moderate", "умерена"),
    "severity_severe": ("severe", "тежка"),
    "since": ("Since {date}", "От {date}"),
    "until": ("Until {date}", "До {date}"),
    # Dosage.
    "dose": ("Dose: {amount}", "Доза: {amount}"),
    "once": ("once", "веднъж"),
    "times": ("{count} times", "{count} пъти"),
    "every": ("every {duration}", "на всеки {duration}"),
    "for": ("for {duration}", "за {duration}"),
    "in_total": ("{times} in total", "общо {times}"),
    "at_most": ("at most {amount}", "най-много {amount}"),
    "as_needed": ("as needed", "при нужда"),
    "before_bedtime": ("before bedtime", "преди лягане"),
    "after_waking": ("after waking", "след събуждане"),
    "per_s": ("a second", "в секунда"),
    "per_min": ("a minute", "в минута"),
    "per_h": ("an hour", "на час"),
    "per_d": ("a day", "дневно"),
    "per_wk": ("a week", "седмично"),
    "per_mo": ("a month", "месечно"),
    "per_a": ("a year", "годишно"),
    # FHIR's EventTiming codes.
    "when_morn": ("in the morning", "сутрин"),
    "when_noon": ("at noon", "на обяд"),
    "when_aft": ("in the afternoon", "следобед"),
    "when_eve": ("in the evening", "вечер"),
    "when_night": ("at night", "през нощта"),
    "when_hs": ("at bedtime", "преди лягане"),
    "when_phs": ("after sleep", "след сън"),
    "when_wake": ("on waking", "при събуждане"),
    "when_c": ("with meals", "по време на хранене"),
    "when_cm": ("with breakfast", "по време на закуска"),
    "when_cd": ("with lunch", "по време на обяд"),
    "when_cv": ("with dinner", "по време на вечеря"),
    "when_ac": ("before meals", "преди хранене"),
    "when_acm": ("before breakfast", "преди закуска"),
    "when_acd": ("before lunch", "преди обяд"),
    "when_acv": ("before dinner", "преди вечеря"),
    "when_pc": ("after meals", "след хранене"),
    "when_pcm": ("after breakfast", "след закуска"),
    "when_pcd": ("after lunch", "след обяд"),
    "when_pcv": ("after dinner", "след вечеря"),
}


@dataclass(frozen=True)
class Translator:
    language: Language

    def translate(self, key: str, **values: object) -> str:
        english, bulgarian = PHRASES[key]
        return (bulgarian if self.language == "bg" else english).format(**values)

    def translate_code(self, prefix: str, code: str) -> str:
        """Translate a code from a bundle, which is shown as written if it has no phrase."""
        key = f"{prefix}_{code}"
        return self.translate(key) if key in PHRASES else code

    def format_date(self, value: PartialDate | None) -> str:
        if value is None:
            return ""
        skeleton = DATE_SKELETONS.get(value.precision or "", "yMMMMd")
        locale = "en_GB" if self.language == "en" else self.language
        return format_skeleton(skeleton, value.day, locale=locale)

    def format_period(self, period: Period) -> str:
        start, end = self.format_date(period.start), self.format_date(period.end)
        if start and end:
            return start if start == end else f"{start} – {end}"
        if start:
            return self.translate("since", date=start)
        return end and self.translate("until", date=end)

from typing import Any

from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import (
    Code,
    CodeableConcept,
    Element,
    Period,
    String,
    join_displays,
    join_distinct,
    join_notes,
)
from gateway.fhir.dates import FhirDate
from gateway.fhir.dosage import Timing, describe_timing
from gateway.fhir.mappers.condition import map_diagnoses
from gateway.fhir.mappers.documents import (
    build_document,
    build_extra_fields,
    format_imprecise_date,
    omit_empty,
)
from gateway.fhir.mappers.statuses import REQUEST_STATUSES, map_status
from gateway.fhir.phrases import Translator
from gateway.fhir.resources import ClinicalResource, Reference, Resource

OMITTED_ACTIVITY_STATUSES = {"cancelled", "revoked", "draft", "entered-in-error"}
ACTIVITY_STATUS_PHRASES = {"not-started": "not_started", "stopped": "ended", "on-hold": "paused"}


class ActivityDetail(Resource):
    """`CarePlan.activity.detail`, or the request that an activity refers to instead."""

    code: CodeableConcept = CodeableConcept()
    medication_codeable_concept: CodeableConcept = CodeableConcept()
    product_codeable_concept: CodeableConcept = CodeableConcept()
    description: String = ""
    status: Code = ""
    do_not_perform: bool = False
    scheduled_timing: Timing = Timing()
    scheduled_period: Period = Period()
    scheduled_string: String = ""


class Activity(Element):
    reference: Reference = Reference()
    detail: ActivityDetail | None = None


class CarePlan(ClinicalResource):
    intent: Code = ""
    title: String = ""
    description: String = ""
    category: tuple[CodeableConcept, ...] = ()
    period: Period = Period()
    created: FhirDate | None = None
    author: Reference = Reference()
    addresses: tuple[Reference, ...] = ()
    activity: tuple[Activity, ...] = ()


def map_activity(activity: Activity, translator: Translator) -> dict[str, Any] | None:
    reference = activity.reference
    detail = activity.detail or ActivityDetail.parse_or_empty(reference.target)
    concepts = [detail.code, detail.product_codeable_concept, detail.medication_codeable_concept]
    name = (
        join_displays(concepts)
        or detail.description
        or ("" if reference.target else reference.name)
    )
    if not name or detail.status in OMITTED_ACTIVITY_STATUSES:
        return None
    if detail.do_not_perform:
        name = translator.translate("avoid", name=name)
    if phrase_key := ACTIVITY_STATUS_PHRASES.get(detail.status):
        name = translator.translate(phrase_key, name=name)
    schedule = [
        detail.scheduled_string,
        describe_timing(detail.scheduled_timing, translator),
        translator.format_period(detail.scheduled_period),
    ]
    return omit_empty(name=name, frequency=join_distinct(schedule))


def map_care_plan(entry: Entry, context: MappingContext) -> RecordDocument:
    plan = CarePlan.parse(entry)
    translator = context.translator
    status = map_status(plan.status, REQUEST_STATUSES, translator)
    if plan.intent in ("proposal", "option") and status == "active":
        status = translator.translate("proposed")
    diagnoses = map_diagnoses((item.target for item in plan.addresses), context)
    conditions = [
        *(diagnosis["name"] for diagnosis in diagnoses.items),
        *(item.name for item in plan.addresses if not item.target),
    ]
    activities = filter(None, (map_activity(item, translator) for item in plan.activity))
    distinct_activities = {tuple(activity.items()): activity for activity in activities}
    start = plan.period.start
    has_period_text = plan.period.end or format_imprecise_date(start, translator)
    return build_document(
        entry,
        context,
        document_type="longTermCare",
        title=plan.title or join_displays(plan.category),
        status=status,
        issued_at=plan.created or start,
        encounter=plan.encounter,
        actors=[plan.author],
        diagnosis_codes=diagnoses.confirmed_codes,
        payload=omit_empty(
            condition=join_distinct(conditions),
            start_date=start and start.exact_day,
            activities=list(distinct_activities.values()),
            extra_fields=build_extra_fields(
                translator,
                description=plan.description,
                period=translator.format_period(plan.period) if has_period_text else "",
                note=join_notes(plan.note),
            ),
        ),
    )

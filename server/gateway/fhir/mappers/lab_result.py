"""A lab result, from a DiagnosticReport, a panel, or the Observations of one sampling time."""

from collections import defaultdict

from gateway.documents.schemas import RecordDocument
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext, list_targets
from gateway.fhir.datatypes import CodeableConcept, String, join_displays
from gateway.fhir.errors import SkippedResourceError
from gateway.fhir.mappers.documents import build_document, build_extra_fields, omit_empty
from gateway.fhir.mappers.observation import (
    STATUSES,
    LabResource,
    Observation,
    ResultSet,
    is_laboratory_observation,
    list_category_codes,
    list_descendants,
)
from gateway.fhir.mappers.statuses import map_status
from gateway.fhir.parsing import get_string
from gateway.fhir.resources import Reference, get_retraction_reason
from gateway.fhir.schemas import SkipReason

# HL7 table 0074's service sections, and LOINC's and SNOMED CT's codes for laboratory work.
LABORATORY_CATEGORIES = {
    *("lab", "laboratory", "bg", "blb", "ch", "cp", "ge", "hm", "imm", "mb", "mcb", "myc"),
    *("osl", "pat", "sp", "sr", "tx", "vr"),
    *("26436-6", "11502-2", "lp29693-6", "108252007"),
}
IMAGING_CATEGORIES = {"rad", "ct", "cus", "nmr", "nms", "rus", "rx", "vus", "xrc", "lp29684-5"}
LOINC_LABORATORY_REPORT = "11502-2"


class DiagnosticReport(LabResource):
    results_interpreter: tuple[Reference, ...] = ()
    result: tuple[Reference, ...] = ()
    conclusion: String = ""
    conclusion_code: tuple[CodeableConcept, ...] = ()


def is_laboratory_report(entry: Entry) -> bool:
    categories = list_category_codes(entry)
    if not categories.isdisjoint(IMAGING_CATEGORIES):
        return False
    return (
        not categories.isdisjoint(LABORATORY_CATEGORIES)
        or any(map(is_laboratory_observation, list_descendants(list_targets(entry, "result"))))
        or LabResource.parse_or_empty(entry).code.has_code(LOINC_LABORATORY_REPORT)
    )


def combine_statuses(results: ResultSet) -> str:
    statuses = {STATUSES.get(observation.status) for observation in results.observations}
    return next((item for item in ("preliminary", "corrected", "final") if item in statuses), "")


def build_lab_result(
    entry: Entry, report: DiagnosticReport, results: ResultSet, *, title: str, status: str
) -> RecordDocument:
    """The Observations fill in the dates, people and specimens that `report` lacks."""
    context = results.context
    conclusion = report.conclusion or join_displays(report.conclusion_code)
    if not (results.analytes or conclusion or status == "cancelled"):
        # A document whose values were all withdrawn is withdrawn with them.
        retracted = next(filter(context.is_retracted, results.visited), None)
        if retracted and not results.missing_count:
            raise SkippedResourceError(context.skips[retracted].reason)
        raise SkippedResourceError(SkipReason.NO_RESULT)
    sources: list[LabResource] = [report, *results.observations]
    sampled_at = next(filter(None, (source.sampled_at for source in sources)), None)
    issued_at = next(filter(None, (source.issued for source in sources)), None)
    specimens = (specimen.type for source in sources for specimen in source.specimens)
    note_texts = {note["value"] for note in results.notes}
    is_shared_note = len(note_texts) == 1 and len(results.notes) == len(results.analytes) > 1
    extra_fields = build_extra_fields(
        context.translator,
        specimen=join_displays(specimens),
        missing_results=results.missing_count,
        note=note_texts.pop() if is_shared_note else "",
    )
    return build_document(
        entry,
        context,
        document_type="labResult",
        title=title,
        status=status,
        issued_at=sampled_at or issued_at,
        encounter=next((item.encounter for item in sources if item.encounter.target), Reference()),
        actors=[
            *report.results_interpreter,
            *dict.fromkeys(actor for source in sources for actor in source.performer),
        ],
        payload={
            "analytes": results.analytes,
            **omit_empty(
                sampled_at=sampled_at and sampled_at.exact_instant,
                conclusion=conclusion,
                extra_fields=extra_fields if is_shared_note else [*extra_fields, *results.notes],
            ),
        },
    )


def map_diagnostic_report(entry: Entry, context: MappingContext) -> RecordDocument:
    if not (get_retraction_reason(entry) or is_laboratory_report(entry)):
        raise SkippedResourceError(SkipReason.NOT_LABORATORY)
    report = DiagnosticReport.parse(entry)
    status = map_status(report.status, STATUSES, context.translator)
    results = ResultSet(context)
    if status == "cancelled":
        report = report.model_copy(update={"conclusion": "", "conclusion_code": ()})
    else:
        results.add_references(report.result, prefix="", depth=0)
    return build_lab_result(entry, report, results, title=report.code.display, status=status)


def map_panel(entry: Entry, context: MappingContext) -> RecordDocument:
    panel = Observation.parse(entry)
    if panel.status == "cancelled":
        raise SkippedResourceError(SkipReason.CANCELLED)
    results = ResultSet(context)
    results.add_entry(entry)
    # A panel is added after its members, and its own date and performer take precedence.
    results.observations.reverse()
    return build_lab_result(
        entry,
        DiagnosticReport(),
        results,
        title=panel.code.display,
        status=combine_statuses(results),
    )


def map_sample(entries: list[Entry], context: MappingContext) -> RecordDocument:
    results = ResultSet(context)
    for entry in entries:
        start_index = len(results.analytes)
        results.add_entry(entry)
        for analyte in results.analytes[start_index:]:
            analyte["source_id"] = context.get_id(entry)
    return build_lab_result(
        entries[0],
        DiagnosticReport(),
        results,
        title=results.analytes[0]["name"] if len(results.analytes) == 1 else "",
        status=combine_statuses(results),
    )


def skip_retracted_members(context: MappingContext) -> None:
    """Keep the results of a retracted or cancelled report or panel from standing alone."""
    for resource_type, element in (("DiagnosticReport", "result"), ("Observation", "hasMember")):
        for entry in context.list_entries(resource_type):
            is_cancelled = get_string(entry.data, "status").lower() == "cancelled"
            reason = SkipReason.CANCELLED if is_cancelled else get_retraction_reason(entry)
            if reason:
                for member in list_descendants(list_targets(entry, element)):
                    context.skips.setdefault(member, SkippedResourceError(reason))


def list_unreported_observations(context: MappingContext) -> list[Entry]:
    """Return the Observations that no mapper has imported or skipped yet."""
    imported = set(context.imported_entries)
    return [
        entry
        for entry in context.list_entries("Observation")
        if entry not in imported and entry not in context.skips
    ]


def list_panels(context: MappingContext) -> list[Entry]:
    """Return the outermost laboratory panels that belong to no report."""
    members = {
        entry: list_targets(entry, "hasMember")
        for entry in list_unreported_observations(context)
        if "hasMember" in entry.data
    }
    nested = {member for targets in members.values() for member in targets}
    return [
        entry
        for entry in members
        if entry not in nested and any(map(is_laboratory_observation, list_descendants([entry])))
    ]


def group_by_sampling_time(context: MappingContext) -> dict[str, list[Entry]]:
    groups = defaultdict(list)
    for entry in filter(is_laboratory_observation, list_unreported_observations(context)):
        observation = LabResource.parse_or_empty(entry)
        date = observation.sampled_at or observation.issued
        key = f"{date.instant} {date.precision}" if date else context.get_id(entry)
        groups[f"sample {key}"].append(entry)
    return groups

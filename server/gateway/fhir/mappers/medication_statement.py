from gateway.citizens.schemas import ClinicalFact
from gateway.fhir.bundle import Entry
from gateway.fhir.context import MappingContext
from gateway.fhir.datatypes import Period, join_distinct
from gateway.fhir.dates import FhirDate
from gateway.fhir.dosage import Dosage, describe_dosages
from gateway.fhir.mappers.medication import MedicationUse
from gateway.fhir.mappers.statuses import StatusTable, map_status
from gateway.fhir.schemas import SkipReason

STATUSES: StatusTable = {
    "active": "active",
    "completed": "completed",
    "stopped": "stopped",
    "intended": "planned",
    "on-hold": "on_hold",
    "not-taken": SkipReason.NOT_DONE,
}


class MedicationStatement(MedicationUse):
    effective_date_time: FhirDate | None = None
    effective_period: Period = Period()
    dosage: tuple[Dosage, ...] = ()


def map_medication_statement(entry: Entry, context: MappingContext) -> ClinicalFact:
    statement = MedicationStatement.parse(entry)
    translator = context.translator
    status = map_status(statement.status, STATUSES, translator)
    detail = [
        describe_dosages(statement.dosage, translator),
        translator.format_period(statement.effective_period),
        translator.format_date(statement.effective_date_time),
    ]
    return ClinicalFact(
        name=statement.require_medicine_name(translator),
        detail=join_distinct(detail, " · ") or None,
        status=status or None,
    )

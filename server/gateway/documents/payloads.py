"""The payload of each of the nine document types."""

from typing import Annotated, Any, Literal

from pydantic import BeforeValidator, Field, StrictBool, StrictFloat, StrictInt

from gateway.schemas import CalendarDate, Identifier, Name, Schema, Text, UtcDatetime

MAX_SAFE_INTEGER = 2**53 - 1


def require_number(value: Any) -> Any:
    """Give one error; the union would first report that `value` is not an integer."""
    if isinstance(value, bool) or not isinstance(value, int | float):
        raise ValueError("expected a JSON number")
    return value


def require_number_or_text(value: Any) -> Any:
    if isinstance(value, bool) or not isinstance(value, int | float | str):
        raise ValueError("expected a number or a string")
    return value


Integer = Annotated[StrictInt, Field(ge=-MAX_SAFE_INTEGER, le=MAX_SAFE_INTEGER)]
Count = Annotated[StrictInt, Field(ge=0, le=MAX_SAFE_INTEGER)]
Number = Annotated[Integer | StrictFloat, BeforeValidator(require_number)]
NonNegativeNumber = Annotated[Integer | StrictFloat, Field(ge=0), BeforeValidator(require_number)]
Percentage = Annotated[Integer | StrictFloat, Field(ge=0, le=100), BeforeValidator(require_number)]
NumberOrText = Annotated[Integer | StrictFloat | Text, BeforeValidator(require_number_or_text)]
DatePrecision = Literal["year", "month", "day"]


class Diagnosis(Schema):
    code: Text | None = None
    name: Text | None = None


class ExtraField(Schema):
    label: Name
    value: NumberOrText


class Payload(Schema):
    document_number: Text | None = None
    diagnoses: list[Diagnosis] | None = None
    related_document_ids: list[Identifier] | None = None
    extra_fields: list[ExtraField] | None = None
    issued_at_precision: DatePrecision | None = None


class ExaminationPayload(Payload):
    specialty: Text | None = None
    reason: Text | None = None
    medical_history: Text | None = None
    findings: Text | None = None
    procedures: list[Text] | None = None
    treatment: Text | None = None


class ReferralPayload(Payload):
    category: Text | None = None
    specialty: Text | None = None
    reason: Text | None = None
    requested_services: list[Text] | None = None
    valid_until: CalendarDate | None = None


class PrescriptionItem(Schema):
    medicine_name: Name
    dose: Text | None = None
    quantity: NonNegativeNumber | None = None
    quantity_unit: Text | None = None
    dispensed: StrictBool | None = None


class PrescriptionPayload(Payload):
    items: list[PrescriptionItem]
    valid_until: CalendarDate | None = None
    repeat_count: Count | None = None


class VaccinationPayload(Payload):
    vaccine: Name
    dose_number: Count | None = None
    certificate_qr: Text | None = None
    valid_until: CalendarDate | None = None
    target_disease: Text | None = None
    batch_number: Text | None = None
    next_dose_date: CalendarDate | None = None


class LabAnalyte(Schema):
    name: Name
    value: NumberOrText
    unit: Text | None = None
    ref_low: Number | None = None
    ref_high: Number | None = None
    ref_text: Text | None = None
    lab_flag: Literal["low", "high", "abnormal"] | None = None
    loinc_code: Text | None = None
    source_id: Identifier | None = Field(
        default=None, description="The imported Observation, which alone can replace this value."
    )


class LabResultPayload(Payload):
    analytes: list[LabAnalyte]
    sampled_at: UtcDatetime | None = None
    conclusion: Text | None = None


class HospitalStayPayload(Payload):
    admitted_at: UtcDatetime | None = None
    discharged_at: UtcDatetime | None = None
    admission_type: Text | None = None
    department: Text | None = None
    procedures: list[Text] | None = None
    outcome: Text | None = None
    discharge_summary: Text | None = None
    instructions: Text | None = None


class ProtocolPayload(Payload):
    committee: Text | None = None
    items: list[PrescriptionItem] | None = None
    valid_from: CalendarDate | None = None
    valid_until: CalendarDate | None = None
    rejection_reason: Text | None = None


class MedicalExpertisePayload(Payload):
    committee: Text | None = None
    decision: Text | None = None
    incapacity_percent: Percentage | None = None
    valid_from: CalendarDate | None = None
    valid_until: CalendarDate | None = None
    appeal_deadline: CalendarDate | None = None


class CareActivity(Schema):
    name: Name
    frequency: Text | None = None
    last_performed_date: CalendarDate | None = None
    next_due_date: CalendarDate | None = None


class LongTermCarePayload(Payload):
    condition: Text | None = None
    start_date: CalendarDate | None = None
    activities: list[CareActivity] | None = None

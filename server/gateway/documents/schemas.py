from typing import Annotated, Literal

from pydantic import Field, StrictBool, TypeAdapter

from gateway.defaults import DEFAULT_IF_EMPTY
from gateway.documents import payloads
from gateway.schemas import MAX_BATCH_ITEMS, Identifier, Name, Schema, Text, UtcDatetime

DocumentType = Literal[
    "examination",
    "referral",
    "prescription",
    "vaccination",
    "labResult",
    "hospitalStay",
    "protocol",
    "medicalExpertise",
    "longTermCare",
]


class Attachment(Schema):
    id: str
    file_name: str
    content_type: str
    byte_count: int


class BaseDocument(Schema):
    id: Identifier
    profile_id: Identifier
    issued_at: UtcDatetime
    title: Name
    issuer_name: Text
    facility_name: Text
    status: Text
    diagnosis_codes: Annotated[list[Text], DEFAULT_IF_EMPTY] = Field(default_factory=list)
    attachments: Annotated[list[Attachment], DEFAULT_IF_EMPTY] = Field(
        default_factory=list, description="Served only; the attachments route adds to it."
    )
    updated_at: UtcDatetime | None = Field(
        default=None, exclude=True, description="Ingested only; it orders a document's versions."
    )


class ExaminationDocument(BaseDocument):
    type: Literal["examination"]
    payload: payloads.ExaminationPayload


class ReferralDocument(BaseDocument):
    type: Literal["referral"]
    payload: payloads.ReferralPayload


class PrescriptionDocument(BaseDocument):
    type: Literal["prescription"]
    payload: payloads.PrescriptionPayload


class VaccinationDocument(BaseDocument):
    type: Literal["vaccination"]
    payload: payloads.VaccinationPayload


class LabResultDocument(BaseDocument):
    type: Literal["labResult"]
    payload: payloads.LabResultPayload


class HospitalStayDocument(BaseDocument):
    type: Literal["hospitalStay"]
    payload: payloads.HospitalStayPayload


class ProtocolDocument(BaseDocument):
    type: Literal["protocol"]
    payload: payloads.ProtocolPayload


class MedicalExpertiseDocument(BaseDocument):
    type: Literal["medicalExpertise"]
    payload: payloads.MedicalExpertisePayload


class LongTermCareDocument(BaseDocument):
    type: Literal["longTermCare"]
    payload: payloads.LongTermCarePayload


RecordDocument = Annotated[
    ExaminationDocument
    | ReferralDocument
    | PrescriptionDocument
    | VaccinationDocument
    | LabResultDocument
    | HospitalStayDocument
    | ProtocolDocument
    | MedicalExpertiseDocument
    | LongTermCareDocument,
    Field(discriminator="type"),
]
document_adapter: TypeAdapter[RecordDocument] = TypeAdapter(RecordDocument)


class DocumentBatch(Schema):
    documents: list[RecordDocument] = Field(max_length=MAX_BATCH_ITEMS)
    send_notifications: StrictBool = True


class DocumentPage(Schema):
    items: list[RecordDocument]
    deleted_ids: list[str]
    next_cursor: int
    has_more: bool

from typing import Annotated, Literal

from pydantic import AfterValidator, Field

from gateway.documents.payloads import DatePrecision
from gateway.documents.schemas import DocumentType
from gateway.schemas import Identifier, Schema, Text, UtcDatetime

MAX_COMMENT_LENGTH = 1000
MAX_MESSAGE_LENGTH = 5000

# The statuses `draft` and `queued` exist only on the phone.
ReportStatus = Literal["submitted", "underReview", "resolvedConfirmed", "resolvedRejected"]


def reject_dot_segment(report_id: str) -> str:
    """The id becomes a path segment of the delivery URL, where no escaping protects these two."""
    if report_id in (".", ".."):
        raise ValueError('expected an id other than "." and ".."')
    return report_id


class ReportSubmission(Schema):
    id: Annotated[Identifier, AfterValidator(reject_dot_segment)]
    document_id: Identifier
    comment: Annotated[Text, Field(max_length=MAX_COMMENT_LENGTH)] | None = None


class StatusUpdate(Schema):
    status: ReportStatus
    message: Annotated[Text, Field(max_length=MAX_MESSAGE_LENGTH)] | None = None


class StatusChange(Schema):
    status: ReportStatus
    changed_at: UtcDatetime
    message: str | None


class DocumentSnapshot(Schema):
    type: DocumentType
    title: str
    issued_at: UtcDatetime
    issued_at_precision: DatePrecision | None = None
    facility_name: str


class PublicControlReport(Schema):
    id: str
    document_id: str
    profile_id: str
    submitted_by_citizen_id: str
    contact_phone: str
    contact_email: str
    comment: str
    status: ReportStatus
    status_history: list[StatusChange]
    document_snapshot: DocumentSnapshot
    created_at: UtcDatetime
    updated_at: UtcDatetime


class ReportList(Schema):
    items: list[PublicControlReport] = Field(description="The caller's reports, newest first.")
    document_ids_with_open_report: list[str]
    document_ids_with_confirmed_report: list[str] = Field(default_factory=list)

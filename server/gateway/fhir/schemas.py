from enum import StrEnum

from pydantic import Field

from gateway.citizens.schemas import BatchResult
from gateway.schemas import Schema


class SkipReason(StrEnum):
    UNSUPPORTED_TYPE = "unsupportedType"
    INVALID = "invalid"
    MODIFIER_EXTENSION = "modifierExtension"
    DUPLICATE = "duplicate"
    OTHER_SUBJECT = "otherSubject"
    ENTERED_IN_ERROR = "enteredInError"
    REFUTED = "refuted"
    NOT_DONE = "notDone"
    CANCELLED = "cancelled"
    DRAFT = "draft"
    DO_NOT_PERFORM = "doNotPerform"
    ABSENCE_STATEMENT = "absenceStatement"
    NOT_ACTIVE = "notActive"
    NOT_LABORATORY = "notLaboratory"
    NO_DATE = "noDate"
    NO_NAME = "noName"
    NO_RESULT = "noResult"
    NO_ENCOUNTER = "noEncounter"
    NO_PRESCRIPTION = "noPrescription"
    TOO_LARGE = "tooLarge"


class SkippedResources(Schema):
    resource_type: str
    reason: SkipReason
    count: int
    examples: list[str] = Field(description="The first few, each by its path in the bundle.")


class ImportResult(BatchResult):
    deleted_count: int
    document_counts: dict[str, int] = Field(description="By document type.")
    clinical_summary_counts: dict[str, int] = Field(description="By list of the summary.")
    skipped: list[SkippedResources]

from typing import Annotated, Any, Literal

from pydantic import ConfigDict, Field, StrictInt, StringConstraints, ValidationError

from gateway.schemas import MAX_REVISION, CalendarDate, Identifier, Schema, Text, UtcDatetime

MAX_CHANGE_COUNT = 100
MAX_NOTE_LENGTH = 5000
MAX_LABEL_LENGTH = 200
MAX_VALUE_LENGTH = 1000
MAX_UNIT_LENGTH = 30
MAX_INSTALLATION_COUNT = 100

RecordKind = Literal["note", "entry"]
EntryKind = Literal["allergy", "condition", "bloodGroup", "emergencyContact", "measurement"]
ChangeStatus = Literal["applied", "rejected", "conflict"]
RejectionCode = Literal["invalid", "too_long"]

Counter = Annotated[StrictInt, Field(ge=0, le=MAX_REVISION)]
TimeOfDay = Annotated[
    str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9](:[0-5][0-9])?$")
]
# By installation id, the `sequenceNumber` of its latest edit that a version includes.
VersionVector = dict[Identifier, Counter]


class Attributes(Schema):
    id: Identifier | None = Field(
        default=None, exclude=True, description="Ignored; the change's `id` names the record."
    )
    profile_id: Identifier
    updated_at: UtcDatetime
    conflict_of_id: Identifier | None = None


class NoteAttributes(Attributes):
    document_id: Identifier | None = None
    text: Annotated[Text, Field(min_length=1, max_length=MAX_NOTE_LENGTH)]
    created_at: UtcDatetime


class EntryAttributes(Attributes):
    kind: EntryKind
    label: Annotated[Text, Field(max_length=MAX_LABEL_LENGTH)]
    value: Annotated[Text, Field(max_length=MAX_VALUE_LENGTH)]
    unit: Annotated[Text, Field(max_length=MAX_UNIT_LENGTH)] | None = None
    recorded_at: CalendarDate
    recorded_time: TimeOfDay | None = None


class BaseChange(Schema):
    id: Identifier
    sequence_number: Counter
    base_revision: Counter | None = None
    version_vector: VersionVector | None = Field(
        default=None,
        max_length=MAX_INSTALLATION_COUNT,
        description="Replaces `baseRevision` in conflict detection; it survives a restore.",
    )


class NoteChange(BaseChange):
    kind: Literal["note"]
    is_deleted: Literal[False] = False
    attributes: NoteAttributes


class EntryChange(BaseChange):
    kind: Literal["entry"]
    is_deleted: Literal[False] = False
    attributes: EntryAttributes


class Deletion(BaseChange):
    kind: RecordKind
    is_deleted: Literal[True]
    attributes: dict[str, Any] | None = Field(default=None, description="Ignored.")


class InvalidChange(Schema):
    """Any other change that a result can name. It is rejected, and blocks no other."""

    model_config = ConfigDict(extra="allow")

    id: Text
    sequence_number: Counter

    def get_rejection_code(self) -> RejectionCode:
        fields = dict(self)
        change_class = EntryChange if fields.get("kind") == "entry" else NoteChange
        try:
            change_class.model_validate(fields)
        except ValidationError as error:
            if any(item["type"] == "string_too_long" for item in error.errors()):
                return "too_long"
        return "invalid"


Change = NoteChange | EntryChange | Deletion


class SyncRequest(Schema):
    since: Counter | None = 0
    installation_id: Identifier
    changes: list[Annotated[Change | InvalidChange, Field(union_mode="left_to_right")]] = Field(
        default_factory=list, max_length=MAX_CHANGE_COUNT
    )


class ChangeResult(Schema):
    id: str
    sequence_number: int
    status: ChangeStatus
    revision: int | None = None
    error_code: RejectionCode | None = None
    conflict_copy_id: str | None = None


class MedicalNote(NoteAttributes):
    id: str
    revision: int
    version_vector: VersionVector


class PersonalEntry(EntryAttributes):
    id: str
    revision: int
    version_vector: VersionVector


class Tombstone(Schema):
    id: str
    kind: RecordKind
    revision: int
    version_vector: VersionVector


class SyncResponse(Schema):
    results: list[ChangeResult]
    notes: list[MedicalNote]
    entries: list[PersonalEntry]
    deleted_ids: list[str]
    tombstones: list[Tombstone] = Field(description="The versions of `deletedIds`.")
    next_cursor: int
    has_more: bool
    sync_epoch: str

from datetime import date
from typing import Annotated, Literal

from pydantic import AfterValidator, EmailStr, Field

from gateway.defaults import DEFAULT_IF_EMPTY
from gateway.schemas import (
    MAX_BATCH_ITEMS,
    CalendarDate,
    Identifier,
    Language,
    Name,
    Schema,
    Text,
)

MAX_CHILD_COUNT = 50

SignInEmail = Annotated[EmailStr, AfterValidator(str.lower)]


class ClinicalFact(Schema):
    name: Name
    detail: Text | None = None
    code: Text | None = None
    status: Text | None = None
    source_ids: list[Identifier] = Field(
        default_factory=list,
        exclude_if=lambda source_ids: not source_ids,
        description="The imported resources that state this fact; only they can retract it.",
    )


ClinicalFacts = Annotated[list[ClinicalFact], DEFAULT_IF_EMPTY]


class ClinicalSummary(Schema):
    allergies: ClinicalFacts = Field(default_factory=list)
    conditions: ClinicalFacts = Field(default_factory=list)
    medications: ClinicalFacts = Field(default_factory=list)


class CitizenEnrolment(Schema):
    citizen_id: Identifier
    profile_id: Identifier
    display_name: Annotated[Name, Field(max_length=200)]
    birth_date: CalendarDate
    email: SignInEmail | None = None
    language: Language | None = None
    child_citizen_ids: Annotated[
        list[Identifier], Field(max_length=MAX_CHILD_COUNT), DEFAULT_IF_EMPTY
    ] = Field(default_factory=list)
    clinical_summary: ClinicalSummary | None = None


class CitizenBatch(Schema):
    citizens: list[CitizenEnrolment] = Field(max_length=MAX_BATCH_ITEMS)


class BatchResult(Schema):
    created_count: int
    updated_count: int
    unchanged_count: int


class Profile(Schema):
    id: str
    citizen_id: str
    display_name: str
    birth_date: date
    relation: Literal["self", "child"]
    parent_citizen_id: str | None
    clinical_summary: ClinicalSummary


class ProfileList(Schema):
    items: list[Profile]

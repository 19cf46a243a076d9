"""What a test sends to set up a scenario, and what it reads back."""

from typing import Annotated, Any, Literal

from pydantic import Base64Bytes, Field, NonNegativeInt, PositiveInt

from gateway.citizens.schemas import Profile
from gateway.contacts.schemas import ContactDetails
from gateway.documents.schemas import RecordDocument
from gateway.library.schemas import LibraryTopic
from gateway.notifications.schemas import Notification
from gateway.reports.schemas import PublicControlReport
from gateway.schemas import Schema
from gateway.user_records.schemas import MedicalNote, PersonalEntry, VersionVector

Mode = Literal[
    "online",
    "offline",
    "slow",
    "revoked",
    "invalidCredential",
    "usedCode",
    "expiredCode",
    "unavailable",
    "captivePortal",
    "captivePortalUnauthorized",
    "responseLost",
]
# A method and a path, such as "POST /reports" or "POST /notifications/{id}/read".
Route = Annotated[str, Field(pattern=r"^[A-Z]+ /")]


class Rejection(Schema):
    route: Route
    status: Annotated[int, Field(ge=400, le=599)]
    code: str


class NoteFixture(MedicalNote):
    revision: int = 0
    version_vector: VersionVector = Field(default_factory=dict)


class EntryFixture(PersonalEntry):
    revision: int = 0
    version_vector: VersionVector = Field(default_factory=dict)


class ScenarioState(Schema):
    profiles: list[Profile] = Field(default_factory=list)
    documents: list[RecordDocument] = Field(default_factory=list)
    attachment_contents: dict[str, Base64Bytes] = Field(default_factory=dict)
    notifications: list[Notification] = Field(default_factory=list)
    contacts: ContactDetails | None = None
    reports: list[PublicControlReport] = Field(default_factory=list)
    # Other citizens' reports; the documents of `reports` are added when the lists are served.
    document_ids_with_open_report: list[str] = Field(default_factory=list)
    document_ids_with_confirmed_report: list[str] = Field(default_factory=list)
    notes: list[NoteFixture] = Field(default_factory=list)
    entries: list[EntryFixture] = Field(default_factory=list)
    topics: list[LibraryTopic] = Field(default_factory=list)

    sync_epoch: str = "epoch-1"
    page_size: PositiveInt = 500
    mode: Mode = "online"
    mode_route: Route | None = None
    mode_after: NonNegativeInt = 0
    rejection: Rejection | None = None


class RecordedRequest(Schema):
    method: str
    path: str
    query: dict[str, str]
    body: Any
    authorization: str | None

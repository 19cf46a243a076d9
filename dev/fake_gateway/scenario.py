"""One test's fixtures, with the revisions that tell the phone what has changed."""

import asyncio
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection

from dev.fake_gateway.schemas import RecordedRequest, ScenarioState
from dev.fake_gateway.user_records import UserRecordLog
from gateway.devices.schemas import Revisions
from gateway.documents.schemas import RecordDocument
from gateway.errors import NotFoundError

CITIZEN_FIXTURES = {"profiles", "notifications", "contacts", "reports"}
REPORT_FIXTURES = {"reports", "document_ids_with_open_report", "document_ids_with_confirmed_report"}


@dataclass
class DocumentVersion:
    """The latest write of a document; `document` is None for a tombstone."""

    id: str
    revision: int
    document: RecordDocument | None


class Scenario:
    def __init__(self) -> None:
        self.state = ScenarioState()
        self.requests: list[RecordedRequest] = []
        self.citizen_revision = 1
        self.profile_revisions: dict[str, int] = {}
        self.document_versions: dict[tuple[str, str], DocumentVersion] = {}
        self.user_records = UserRecordLog(self.advance_citizen_revision)
        self.updated = asyncio.Event()

    @property
    def citizen_id(self) -> str:
        own_profiles = (profile for profile in self.state.profiles if profile.relation == "self")
        return next((profile.citizen_id for profile in own_profiles), "c-1")

    def update_state(self, **fields: Any) -> None:
        """Replace `fields` of the state, and advance the revisions that cover them."""
        if "mode" in fields:
            fields = {"mode_route": None, "mode_after": 0, **fields}
        if fields.keys() & CITIZEN_FIXTURES:
            self.advance_citizen_revision()
        if "documents" in fields:
            self.record_document_versions(fields["documents"])
        if fields.keys() & REPORT_FIXTURES:
            for profile in self.state.profiles:
                self.advance_profile_revision(profile.id)
        if "notes" in fields:
            self.user_records.replace_records("note", fields["notes"])
        if "entries" in fields:
            self.user_records.replace_records("entry", fields["entries"])
        user_records = {
            "notes": self.user_records.list_records("note"),
            "entries": self.user_records.list_records("entry"),
        }
        self.state = self.state.model_copy(update=fields | user_records)
        self.updated.set()
        self.updated = asyncio.Event()

    async def wait_for_update(self) -> None:
        await self.updated.wait()

    def get_revisions(self) -> Revisions:
        return Revisions(
            citizen_revision=self.citizen_revision,
            profile_revisions={
                profile.id: self.profile_revisions.get(profile.id, 0)
                for profile in self.state.profiles
            },
            broadcast_revision=0,
            sync_epoch=self.state.sync_epoch,
        )

    def get_document(self, document_id: str) -> RecordDocument:
        for document in self.state.documents:
            if document.id == document_id:
                return document
        raise NotFoundError

    def record_document_versions(self, documents: list[RecordDocument]) -> None:
        previous = {(item.profile_id, item.id): item for item in self.state.documents}
        current = {(item.profile_id, item.id): item for item in documents}
        for key in previous | current:
            if previous.get(key) != current.get(key):
                profile_id, document_id = key
                revision = self.advance_profile_revision(profile_id)
                self.document_versions[key] = DocumentVersion(
                    document_id, revision, current.get(key)
                )

    def advance_citizen_revision(self) -> int:
        self.citizen_revision += 1
        return self.citizen_revision

    def advance_profile_revision(self, profile_id: str) -> int:
        self.profile_revisions[profile_id] = self.profile_revisions.get(profile_id, 0) + 1
        return self.profile_revisions[profile_id]


async def get_scenario(connection: HTTPConnection) -> Scenario:
    return connection.state.scenario


CurrentScenario = Annotated[Scenario, Depends(get_scenario)]

"""One test's fixtures, with the revisions that tell the phone what has changed."""

import asyncio
from dataclasses import dataclass
from typing import Annotated, Any

from fastapi import Depends
from fastapi.requests import HTTPConnection

from dev.fake_gateway.schemas import RecordedRequest, ScenarioState
from gateway.documents.schemas import RecordDocument

CITIZEN_FIXTURES = {"profiles"}


@dataclass
class Version:
    """The latest write of an item; `item` is None for a tombstone."""

    id: str
    revision: int
    item: Any


class Scenario:
    def __init__(self) -> None:
        self.state = ScenarioState()
        self.requests: list[RecordedRequest] = []
        self.citizen_revision = 1
        self.profile_revisions: dict[str, int] = {}
        self.document_versions: dict[tuple[str, str], Version] = {}
        self.mode_changed = asyncio.Event()

    @property
    def citizen_id(self) -> str:
        own_profiles = (profile for profile in self.state.profiles if profile.relation == "self")
        return next((profile.citizen_id for profile in own_profiles), "c-1")

    def update_state(self, **fields: Any) -> None:
        """Replace `fields` of the state, and advance the revisions that cover them."""
        if "mode" in fields:
            fields = {"mode_route": None, "mode_after": 0, **fields}
            self.mode_changed.set()
            self.mode_changed = asyncio.Event()
        if fields.keys() & CITIZEN_FIXTURES:
            self.citizen_revision += 1
        if "documents" in fields:
            self.record_document_versions(fields["documents"])
        self.state = self.state.model_copy(update=fields)

    def record_document_versions(self, documents: list[RecordDocument]) -> None:
        previous = {(item.profile_id, item.id): item for item in self.state.documents}
        current = {(item.profile_id, item.id): item for item in documents}
        for key in previous | current:
            if previous.get(key) != current.get(key):
                profile_id, document_id = key
                revision = self.advance_profile_revision(profile_id)
                self.document_versions[key] = Version(document_id, revision, current.get(key))

    def advance_profile_revision(self, profile_id: str) -> int:
        self.profile_revisions[profile_id] = self.profile_revisions.get(profile_id, 0) + 1
        return self.profile_revisions[profile_id]


async def get_scenario(connection: HTTPConnection) -> Scenario:
    return connection.state.scenario


CurrentScenario = Annotated[Scenario, Depends(get_scenario)]

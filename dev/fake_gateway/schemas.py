"""What a test sends to set up a scenario, and what it reads back."""

from typing import Annotated, Any, Literal

from pydantic import Field, NonNegativeInt, PositiveInt

from gateway.citizens.schemas import Profile
from gateway.documents.schemas import RecordDocument
from gateway.schemas import Schema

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


class ScenarioState(Schema):
    profiles: list[Profile] = Field(default_factory=list)
    documents: list[RecordDocument] = Field(default_factory=list)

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

import uuid
from typing import Annotated

from pydantic import Field

from gateway.schemas import Schema, Text, UtcDatetime


class PairingCode(Schema):
    payload: str
    expires_at: UtcDatetime


class LinkRequest(Schema):
    payload: str
    device_name: Annotated[Text, Field(max_length=200)] = ""


class DeviceLink(Schema):
    device_credential: str
    device_id: uuid.UUID
    citizen_id: str
    linked_at: UtcDatetime


class Revisions(Schema):
    citizen_revision: int
    profile_revisions: dict[str, int]
    broadcast_revision: int
    sync_epoch: str
    device_credential: str | None = Field(
        default=None, description="Present after a key rotation: it replaces the stored credential."
    )

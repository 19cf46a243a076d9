"""The one dependency that resolves a credential to a citizen and the profiles they may read."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPBearer
from sqlalchemy import bindparam, select, true
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.models import Citizen, Profile, ProfileAccess, SyncState
from gateway.database import Connection
from gateway.devices.credentials import CredentialClaims, decode_credential
from gateway.devices.errors import RevokedDeviceError
from gateway.devices.models import Device
from gateway.errors import InvalidCredentialError, NotFoundError
from gateway.settings import Settings, get_settings
from gateway.tokens import hash_token

# One row for each authorized profile.
CALLER_QUERY = (
    select(
        Device.citizen_id,
        Device.revoked_at,
        Citizen.revision.label("citizen_revision"),
        Profile.id.label("profile_id"),
        Profile.revision.label("profile_revision"),
        SyncState.broadcast_revision,
        SyncState.sync_epoch,
    )
    .join_from(Device, Citizen)
    .join(ProfileAccess)
    .join(Profile, Profile.id == ProfileAccess.profile_id)
    .join(SyncState, true())
    .where(Device.id == bindparam("device_id"), Device.secret_hash == bindparam("secret_hash"))
)


@dataclass(frozen=True)
class Caller:
    claims: CredentialClaims
    citizen_id: str
    citizen_revision: int
    profile_revisions: dict[str, int]
    broadcast_revision: int
    sync_epoch: str

    def require_profile(self, profile_id: str) -> None:
        if profile_id not in self.profile_revisions:
            raise NotFoundError


async def authenticate_device(
    connection: AsyncConnection, *, credential: str, settings: Settings
) -> Caller:
    claims = decode_credential(credential, settings)
    result = await connection.execute(
        CALLER_QUERY, {"device_id": claims.device_id, "secret_hash": hash_token(claims.secret)}
    )
    rows = result.all()
    if not rows:
        raise InvalidCredentialError
    device = rows[0]
    if device.revoked_at is not None:
        raise RevokedDeviceError
    return Caller(
        claims=claims,
        citizen_id=device.citizen_id,
        citizen_revision=device.citizen_revision,
        profile_revisions={row.profile_id: row.profile_revision for row in rows},
        broadcast_revision=device.broadcast_revision,
        sync_epoch=device.sync_epoch,
    )


class DeviceAuthorization(HTTPBearer):
    """The security scheme itself, because FastAPI's cost per request grows with each dependency."""

    async def __call__(self, request: Request, connection: Connection) -> Caller:  # type: ignore[override]
        bearer = await super().__call__(request)
        if bearer is None:
            raise InvalidCredentialError
        return await authenticate_device(
            connection, credential=bearer.credentials, settings=await get_settings(request)
        )


get_caller = DeviceAuthorization(scheme_name="deviceCredential", auto_error=False)
CurrentCaller = Annotated[Caller, Depends(get_caller)]

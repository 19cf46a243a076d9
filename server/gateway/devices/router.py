"""A device's link, and what the link gives access to."""

from fastapi import APIRouter, Request

from gateway.citizens import service as citizens_service
from gateway.citizens.schemas import ProfileList
from gateway.database import Connection
from gateway.devices import service
from gateway.devices.authorization import CurrentCaller
from gateway.devices.credentials import encode_credential
from gateway.devices.schemas import DeviceLink, LinkRequest, Revisions
from gateway.metrics import CREDENTIAL_RENEWALS
from gateway.settings import CurrentSettings, get_settings

router = APIRouter(tags=["devices"])


@router.get("/revisions", response_model_exclude_none=True)
async def get_revisions(caller: CurrentCaller, request: Request) -> Revisions:
    revisions = Revisions(
        citizen_revision=caller.citizen_revision,
        profile_revisions=caller.profile_revisions,
        broadcast_revision=caller.broadcast_revision,
        sync_epoch=caller.sync_epoch,
    )
    if caller.claims.uses_previous_key:
        revisions.device_credential = encode_credential(caller.claims, await get_settings(request))
        CREDENTIAL_RENEWALS.inc()
    return revisions


@router.get("/profiles")
async def list_profiles(caller: CurrentCaller, connection: Connection) -> ProfileList:
    items = await citizens_service.list_profiles(
        connection, citizen_id=caller.citizen_id, profile_ids=caller.profile_revisions
    )
    return ProfileList(items=items)


@router.post("/link", status_code=201)
async def link_device(
    body: LinkRequest, connection: Connection, settings: CurrentSettings
) -> DeviceLink:
    return await service.link_device(
        connection, payload=body.payload, device_name=body.device_name, settings=settings
    )


@router.delete("/link", status_code=204)
async def unlink_device(caller: CurrentCaller, connection: Connection) -> None:
    await service.revoke_devices(
        connection, citizen_id=caller.citizen_id, device_id=caller.claims.device_id
    )

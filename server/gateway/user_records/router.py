from fastapi import APIRouter

from gateway.database import Connection
from gateway.devices.authorization import CurrentCaller
from gateway.user_records import service
from gateway.user_records.schemas import SyncRequest, SyncResponse

router = APIRouter(tags=["user records"])


@router.post("/sync")
async def sync_records(
    body: SyncRequest, caller: CurrentCaller, connection: Connection
) -> SyncResponse:
    return await service.sync_records(connection, caller=caller, request=body)

from typing import Annotated

from fastapi import Path

from gateway.citizens import enrolment
from gateway.citizens.schemas import BatchResult, CitizenBatch
from gateway.citizens.service import require_citizen
from gateway.database import Connection
from gateway.devices import service as devices_service
from gateway.devices.schemas import PairingCode
from gateway.record_system.authentication import create_record_system_router
from gateway.schemas import Identifier
from gateway.settings import CurrentSettings

CitizenId = Annotated[Identifier, Path(alias="citizenId")]

router = create_record_system_router()


@router.post("/citizens")
async def enrol_citizens(batch: CitizenBatch, connection: Connection) -> BatchResult:
    return await enrolment.enrol_citizens(connection, citizens=batch.citizens)


@router.post("/citizens/{citizenId}/pairing-codes", status_code=201)
async def create_pairing_code(
    citizen_id: CitizenId, connection: Connection, settings: CurrentSettings
) -> PairingCode:
    await require_citizen(connection, citizen_id=citizen_id)
    return await devices_service.create_pairing_code(
        connection, citizen_id=citizen_id, settings=settings
    )


@router.delete("/citizens/{citizenId}/devices", status_code=204)
async def revoke_devices(citizen_id: CitizenId, connection: Connection) -> None:
    await require_citizen(connection, citizen_id=citizen_id)
    await devices_service.revoke_devices(connection, citizen_id=citizen_id)

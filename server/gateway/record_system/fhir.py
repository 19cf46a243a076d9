from fastapi import UploadFile

from gateway.database import Connection
from gateway.fhir import service
from gateway.fhir.schemas import ImportResult
from gateway.record_system.authentication import create_record_system_router
from gateway.record_system.citizens import CitizenId

router = create_record_system_router()


@router.post("/citizens/{citizenId}/fhir-bundles")
async def import_fhir_bundle(
    citizen_id: CitizenId, file: UploadFile, connection: Connection
) -> ImportResult:
    return await service.import_bundle(connection, citizen_id=citizen_id, content=await file.read())

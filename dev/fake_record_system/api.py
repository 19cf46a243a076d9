"""JSON routes: for the gateway's worker, the browser's fake scanner and the end-to-end tests."""

from typing import Annotated, Any

from fastapi import APIRouter, Header

from dev.fake_record_system.service import PairingCodeState, RecordSystem
from gateway.errors import InvalidCredentialError
from gateway.reports.schemas import PublicControlReport
from gateway.schemas import Identifier

ItemList = dict[str, list[dict[str, Any]]]

router = APIRouter()


@router.put("/reports/{id}", status_code=204)
async def receive_report(
    report: PublicControlReport,
    record_system: RecordSystem,
    authorization: Annotated[str, Header()] = "",
) -> None:
    api_key = record_system.settings.report_delivery_api_key.get_secret_value()
    if authorization != f"Bearer {api_key}":
        raise InvalidCredentialError
    record_system.report_file.append_item(report.model_dump(mode="json"))


@router.get("/api/citizens")
async def list_citizens(record_system: RecordSystem) -> ItemList:
    return {
        "items": [
            {key: citizen[key] for key in ("citizenId", "displayName", "description")}
            for citizen in record_system.list_linkable_citizens()
        ]
    }


@router.post("/api/citizens/{citizen_id}/pairing-codes")
async def create_pairing_code(
    citizen_id: Identifier, record_system: RecordSystem, state: PairingCodeState = "fresh"
) -> dict[str, str]:
    return {"payload": await record_system.create_pairing_payload(citizen_id, state)}


@router.get("/api/reports")
async def list_reports(record_system: RecordSystem) -> ItemList:
    """Oldest first."""
    return {"items": record_system.list_reports()}


@router.get("/api/mail")
async def list_mail(record_system: RecordSystem) -> ItemList:
    """Oldest first."""
    return {"items": record_system.mailbox.list_mail()}

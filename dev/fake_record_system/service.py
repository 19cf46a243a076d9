"""What the national record system does, through the gateway's API."""

import uuid
from datetime import UTC, datetime
from typing import Annotated, Any, Literal
from urllib.parse import quote

from fastapi import Depends, Request

from dev.backend.fake_mailbox import FakeMailbox
from dev.backend.gateway_client import create_gateway_client
from dev.backend.json_lines import JsonLinesFile
from dev.backend.settings import DevSettings
from dev.demo_data.citizens import list_account_holders, list_enrolments
from dev.demo_data.documents import Document
from dev.demo_data.generated_documents import generate_document
from dev.demo_data.loading import enrol_citizens, send_documents
from dev.fake_record_system.fhir_patients import build_enrolment
from gateway.citizens.service import require_citizen
from gateway.database import open_transaction
from gateway.devices import service as devices_service

PairingCodeState = Literal["fresh", "used", "expired"]


def get_citizen_path(citizen_id: str) -> str:
    return f"/record-system/citizens/{quote(citizen_id, safe='')}"


class FakeRecordSystem:
    def __init__(self, settings: DevSettings) -> None:
        self.settings = settings
        self.gateway = create_gateway_client(settings)
        self.mailbox = FakeMailbox(settings.dev_data_directory)
        self.report_file = JsonLinesFile(settings.dev_data_directory / "reports.jsonl")
        self.citizen_file = JsonLinesFile(settings.dev_data_directory / "citizens.jsonl")
        self.demo_citizens = list_enrolments()
        self.demo_account_holders = list_account_holders()

    def list_citizens(self) -> list[dict[str, Any]]:
        return self.demo_citizens + self.citizen_file.read_latest_items(key="citizenId")

    def list_linkable_citizens(self) -> list[dict[str, Any]]:
        return self.demo_account_holders + self.citizen_file.read_latest_items(key="citizenId")

    def list_reports(self) -> list[dict[str, Any]]:
        """Return the received reports, oldest first."""
        return self.report_file.read_latest_items(key="id")

    async def create_pairing_payload(self, citizen_id: str, state: PairingCodeState) -> str:
        if state == "expired":
            return await self.create_expired_payload(citizen_id)
        response = await self.gateway.post(f"{get_citizen_path(citizen_id)}/pairing-codes")
        payload = response.json()["payload"]
        if state == "used":
            await self.consume_payload(payload)
        return payload

    async def create_expired_payload(self, citizen_id: str) -> str:
        """Call the gateway's service, because its API cannot issue a code with no lifetime."""
        settings = self.settings.model_copy(update={"pairing_code_ttl_seconds": 0})
        async with open_transaction(settings) as connection:
            await require_citizen(connection, citizen_id=citizen_id)
            code = await devices_service.create_pairing_code(
                connection, citizen_id=citizen_id, settings=settings
            )
        return code.payload

    async def consume_payload(self, payload: str) -> None:
        """Link a device with `payload`, then unlink it to leave the device list unchanged."""
        response = await self.gateway.post(
            "/link", json={"payload": payload, "deviceName": "Fake record system"}
        )
        credential = response.json()["deviceCredential"]
        await self.gateway.delete("/link", headers={"Authorization": f"Bearer {credential}"})

    async def revoke_devices(self, citizen_id: str) -> None:
        await self.gateway.delete(f"{get_citizen_path(citizen_id)}/devices")

    async def issue_document(self, *, profile_id: str, document_type: str, title: str) -> Document:
        """Send a generated document; an empty `title` keeps the generated one."""
        document = generate_document(
            document_id=f"doc-{uuid.uuid4()}",
            profile_id=profile_id,
            document_type=document_type,
            issued_at=datetime.now(UTC).replace(microsecond=0),
        )
        document["title"] = title.strip() or document["title"]
        await send_documents(self.gateway, [document], send_notifications=True)
        return document

    async def change_report_status(self, *, report_id: str, status: str, message: str) -> str:
        """Return the report's status after the call; the gateway ignores a step backward."""
        response = await self.gateway.post(
            f"/record-system/reports/{quote(report_id, safe='')}/status",
            json={"status": status, "message": message.strip() or None},
        )
        report = response.json()
        self.report_file.append_item(report)
        return report["status"]

    async def import_bundle(self, content: bytes) -> tuple[dict[str, Any], dict[str, Any]]:
        """Enrol the bundle's patient and import it; return the enrolment and the import result."""
        enrolment = build_enrolment(content)
        await enrol_citizens(self.gateway, [enrolment])
        response = await self.gateway.post(
            f"{get_citizen_path(enrolment['citizenId'])}/fhir-bundles",
            files={"file": ("bundle.json", content, "application/fhir+json")},
        )
        self.citizen_file.append_item({**enrolment, "description": "Imported from a FHIR bundle"})
        return enrolment, response.json()


async def get_record_system(request: Request) -> FakeRecordSystem:
    return request.app.state.record_system


RecordSystem = Annotated[FakeRecordSystem, Depends(get_record_system)]

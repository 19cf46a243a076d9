"""Sends the demo data through the record system's API. A repeat only updates the dates."""

from typing import Any

import httpx
from pydantic_core import to_jsonable_python

from dev.demo_data.citizens import list_enrolments
from dev.demo_data.documents import Document, list_written_documents
from dev.demo_data.generated_documents import generate_large_record
from dev.demo_data.yaml_files import RECORDS_DIRECTORY, read_yaml_file
from gateway.schemas import MAX_BATCH_ITEMS

ANNOUNCED_DOCUMENT_IDS = ["doc-maria-blood-count-6", "doc-nikola-inhalers", "doc-stoyan-urine"]
ANNOUNCED_REFERRAL_ID = "doc-maria-gynaecology-referral"
ATTACHMENT_DOCUMENT_ID = "doc-maria-surgery"
ATTACHMENT_PATH = RECORDS_DIRECTORY / "p-1" / "discharge-letter.pdf"


async def enrol_citizens(gateway: httpx.AsyncClient, citizens: list[dict[str, Any]]) -> int:
    """Return how many of `citizens` are new."""
    batch = to_jsonable_python({"citizens": citizens})
    return (await gateway.post("/record-system/citizens", json=batch)).json()["createdCount"]


async def send_documents(
    gateway: httpx.AsyncClient, documents: list[Document], *, send_notifications: bool
) -> None:
    for start in range(0, len(documents), MAX_BATCH_ITEMS):
        batch = {
            "documents": documents[start : start + MAX_BATCH_ITEMS],
            "sendNotifications": send_notifications,
        }
        await gateway.post("/record-system/documents", json=to_jsonable_python(batch))


async def create_notifications(gateway: httpx.AsyncClient, documents: list[Document]) -> None:
    await gateway.post("/record-system/system-notifications", json=read_yaml_file("notice.yaml"))
    documents_by_id = {document["id"]: document for document in documents}
    referral = documents_by_id[ANNOUNCED_REFERRAL_ID]
    # Only a change from an earlier status creates a referral's status notification.
    await send_documents(gateway, [{**referral, "status": "active"}], send_notifications=False)
    for document_id in [ANNOUNCED_REFERRAL_ID, *ANNOUNCED_DOCUMENT_IDS]:
        await send_documents(gateway, [documents_by_id[document_id]], send_notifications=True)


async def load_demo_data(gateway: httpx.AsyncClient) -> None:
    documents = list_written_documents()
    new_citizen_count = await enrol_citizens(gateway, list_enrolments())
    if new_citizen_count > 0:
        await create_notifications(gateway, documents)
    await send_documents(gateway, documents + generate_large_record(), send_notifications=False)
    await gateway.post(
        f"/record-system/documents/{ATTACHMENT_DOCUMENT_ID}/attachments",
        files={"file": ("Discharge letter.pdf", ATTACHMENT_PATH.read_bytes(), "application/pdf")},
    )

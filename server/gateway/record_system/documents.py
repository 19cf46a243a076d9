from typing import Annotated

from fastapi import Path

from gateway.citizens.schemas import BatchResult
from gateway.database import Connection
from gateway.documents import ingestion
from gateway.documents.schemas import DocumentBatch
from gateway.notifications.creation import notify_document_changes
from gateway.record_system.authentication import create_record_system_router
from gateway.schemas import Identifier

DocumentId = Annotated[Identifier, Path(alias="id")]

router = create_record_system_router()


@router.post("/documents")
async def ingest_documents(batch: DocumentBatch, connection: Connection) -> BatchResult:
    changes = await ingestion.ingest_documents(connection, documents=batch.documents)
    if batch.send_notifications:
        await notify_document_changes(connection, changes=changes)
    return ingestion.count_changes(changes, document_count=len(batch.documents))


@router.delete("/documents/{id}", status_code=204)
async def delete_document(document_id: DocumentId, connection: Connection) -> None:
    await ingestion.delete_document(connection, document_id=document_id)

from fastapi import UploadFile

from gateway.database import Connection
from gateway.documents import attachments
from gateway.documents.schemas import Attachment
from gateway.record_system.authentication import create_record_system_router
from gateway.record_system.documents import DocumentId
from gateway.settings import CurrentSettings

router = create_record_system_router()


@router.post("/documents/{id}/attachments", status_code=201)
async def add_attachment(
    document_id: DocumentId, file: UploadFile, connection: Connection, settings: CurrentSettings
) -> Attachment:
    return await attachments.add_attachment(
        connection, document_id=document_id, upload=file, directory=settings.attachment_directory
    )

from fastapi import HTTPException, UploadFile

from gateway.database import Connection
from gateway.documents import attachments
from gateway.documents.schemas import Attachment
from gateway.middleware.body_limit import MEGABYTE
from gateway.record_system.authentication import create_record_system_router
from gateway.record_system.documents import DocumentId
from gateway.settings import CurrentSettings

MAX_ATTACHMENT_MEGABYTES = 20

router = create_record_system_router()


@router.post("/documents/{id}/attachments", status_code=201)
async def add_attachment(
    document_id: DocumentId, file: UploadFile, connection: Connection, settings: CurrentSettings
) -> Attachment:
    # The body limit leaves room for multipart headers, so it admits a slightly larger file.
    if (file.size or 0) > MAX_ATTACHMENT_MEGABYTES * MEGABYTE:
        raise HTTPException(413, f"The file exceeds {MAX_ATTACHMENT_MEGABYTES} MB.")
    return await attachments.add_attachment(
        connection, document_id=document_id, upload=file, directory=settings.attachment_directory
    )

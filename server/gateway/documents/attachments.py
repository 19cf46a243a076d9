"""Adds an attachment to a document, and deletes the files of a deleted document."""

from pathlib import Path
from typing import Any

from fastapi import UploadFile
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import lock_profiles
from gateway.documents.attachment_files import get_file_path, publish_file, remove_file, stage_file
from gateway.documents.ingestion import DocumentRow, serialize_document, write_document_rows
from gateway.documents.locations import lock_document
from gateway.documents.schemas import Attachment
from gateway.errors import InvalidRequestError, NotFoundError
from gateway.schemas import FieldError

MAX_ATTACHMENT_COUNT = 100


async def add_attachment(
    connection: AsyncConnection, *, document_id: str, upload: UploadFile, directory: Path
) -> Attachment:
    """Store `upload` and list it on the document. The same content again replaces its name."""
    async with stage_file(upload, document_id=document_id, directory=directory) as staged_file:
        document = (await lock_document(connection, document_id=document_id)).parse_body()
        if document is None:
            raise NotFoundError(f"Document {document_id!r} does not exist.")
        attachments_by_id = {
            attachment.id: attachment
            for attachment in (*document.attachments, staged_file.attachment)
        }
        if len(attachments_by_id) > MAX_ATTACHMENT_COUNT:
            message = f"A document has at most {MAX_ATTACHMENT_COUNT} attachments"
            raise InvalidRequestError(FieldError(path="file", message=message))
        await publish_file(staged_file, directory=directory)

    attachments = list(attachments_by_id.values())
    if attachments != document.attachments:
        revisions = await lock_profiles(connection, profile_ids=[document.profile_id])
        body = serialize_document(document, attachments)
        row = DocumentRow(document.profile_id, document.id, document.type, body)
        await write_document_rows(connection, rows=[row], locked_revisions=revisions)
    return staged_file.attachment


async def delete_attachment_files(
    connection: AsyncConnection, payload: dict[str, Any], *, directory: Path
) -> None:
    """Deliver the outbox message that `delete_document` writes."""
    # Since the deletion, the record system may have sent the document and a file again.
    document = (await lock_document(connection, document_id=payload["document_id"])).parse_body()
    listed_ids = {attachment.id for attachment in document.attachments} if document else set()
    for attachment_id in set(payload["attachment_ids"]) - listed_ids:
        await remove_file(get_file_path(directory, attachment_id))

from typing import Annotated

import aiofiles.os
from fastapi import APIRouter, Path, Query, Response
from fastapi.responses import FileResponse

from gateway.database import Connection
from gateway.defaults import DEFAULT_IF_EMPTY
from gateway.devices.authorization import CurrentCaller
from gateway.documents import service
from gateway.documents.attachment_files import get_file_path
from gateway.documents.schemas import DocumentPage, DocumentType
from gateway.errors import NotFoundError
from gateway.schemas import MAX_REVISION, Identifier
from gateway.settings import CurrentSettings

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 500

router = APIRouter(tags=["documents"])


@router.get("/documents", response_model=DocumentPage)
async def list_documents(
    caller: CurrentCaller,
    connection: Connection,
    profile_id: Annotated[str, Query(alias="profileId")],
    document_type: Annotated[DocumentType | None, Query(alias="type"), DEFAULT_IF_EMPTY] = None,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION), DEFAULT_IF_EMPTY] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE), DEFAULT_IF_EMPTY] = DEFAULT_PAGE_SIZE,
) -> Response:
    caller.require_profile(profile_id)
    page_json = await service.get_document_page_json(
        connection,
        profile_id=profile_id,
        profile_revision=caller.profile_revisions[profile_id],
        document_type=document_type,
        since=since,
        limit=limit,
    )
    return Response(page_json, media_type="application/json")


@router.get("/documents/{id}/attachments/{attachmentId}", response_class=FileResponse)
async def download_attachment(
    caller: CurrentCaller,
    connection: Connection,
    settings: CurrentSettings,
    document_id: Annotated[Identifier, Path(alias="id")],
    attachment_id: Annotated[str, Path(alias="attachmentId")],
) -> FileResponse:
    document = await service.get_document(
        connection, document_id=document_id, profile_ids=caller.profile_revisions
    )
    attachment = next((item for item in document.attachments if item.id == attachment_id), None)
    if attachment is None:
        raise NotFoundError
    path = get_file_path(settings.attachment_directory, attachment.id)
    return FileResponse(
        path,
        media_type=attachment.content_type,
        filename=attachment.file_name,
        # Read here, so that a storage outage is a 503 and not an error in mid-response.
        stat_result=await aiofiles.os.stat(path),
    )

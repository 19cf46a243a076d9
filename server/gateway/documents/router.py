from typing import Annotated

from fastapi import APIRouter, Query, Response

from gateway.database import Connection
from gateway.devices.authorization import CurrentCaller
from gateway.documents import service
from gateway.documents.schemas import DocumentPage, DocumentType
from gateway.schemas import MAX_REVISION

DEFAULT_PAGE_SIZE = 200
MAX_PAGE_SIZE = 500

router = APIRouter(tags=["documents"])


@router.get("/documents", response_model=DocumentPage)
async def list_documents(
    caller: CurrentCaller,
    connection: Connection,
    profile_id: Annotated[str, Query(alias="profileId")],
    document_type: Annotated[DocumentType | None, Query(alias="type")] = None,
    since: Annotated[int, Query(ge=0, le=MAX_REVISION)] = 0,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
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

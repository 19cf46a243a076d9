"""Reads documents."""

from collections.abc import Collection

from pydantic_core import to_json
from sqlalchemy import Text, and_, bindparam, exists, func, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.database import is_any_of
from gateway.documents.models import Document
from gateway.documents.schemas import DocumentType, RecordDocument, document_adapter
from gateway.errors import NotFoundError

DOCUMENT_TYPE = bindparam("document_type", type_=Text)
IS_REQUESTED = and_(
    Document.profile_id == bindparam("profile_id"),
    DOCUMENT_TYPE.is_(None) | (Document.type == DOCUMENT_TYPE),
)
PAGE_ROWS = (
    select(Document.id, Document.revision, Document.body)
    .where(IS_REQUESTED, Document.revision > bindparam("since"))
    .order_by(Document.revision)
    .limit(bindparam("limit"))
    .subquery()
)
# PostgreSQL joins the bodies and returns bytes, so Python neither decodes nor loops over them.
JOINED_BODIES = func.string_agg(PAGE_ROWS.c.body, ",").aggregate_order_by(PAGE_ROWS.c.revision)
PAGE = select(
    func.convert_to(JOINED_BODIES, "UTF8").label("items_json"),
    func.array_agg(PAGE_ROWS.c.id).filter(PAGE_ROWS.c.body.is_(None)).label("deleted_ids"),
    func.max(PAGE_ROWS.c.revision).label("last_revision"),
).subquery()
PAGE_QUERY = select(PAGE, exists().where(IS_REQUESTED, Document.revision > PAGE.c.last_revision))


async def get_document_page_json(
    connection: AsyncConnection,
    *,
    profile_id: str,
    profile_revision: int,
    document_type: DocumentType | None,
    since: int,
    limit: int,
) -> bytes:
    """Return a `DocumentPage` as JSON, joined from the stored bodies without parsing them.

    `profile_revision` must have been read before this call: every change up to it is then
    visible here, so the last page can move the cursor to it.
    """
    result = await connection.execute(
        PAGE_QUERY,
        {"profile_id": profile_id, "document_type": document_type, "since": since, "limit": limit},
    )
    items_json, deleted_ids, last_revision, has_more = result.one()
    return b'{"items":[%b],"deletedIds":%b,"nextCursor":%d,"hasMore":%b}' % (
        items_json or b"",
        to_json(deleted_ids or []),
        last_revision if has_more else max(last_revision or 0, profile_revision),
        to_json(has_more),
    )


async def get_document(
    connection: AsyncConnection, *, document_id: str, profile_ids: Collection[str]
) -> RecordDocument:
    """Return the document if one of `profile_ids` holds it, or raise `NotFoundError`."""
    body = await connection.scalar(
        select(Document.body).where(
            is_any_of(Document.profile_id, profile_ids),
            Document.id == document_id,
            Document.body.is_not(None),
        )
    )
    if body is None:
        raise NotFoundError
    return document_adapter.validate_json(body)

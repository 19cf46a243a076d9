"""Reads documents."""

import json
from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.database import is_any_of
from gateway.documents.models import Document
from gateway.documents.schemas import DocumentType, RecordDocument, document_adapter
from gateway.errors import NotFoundError


async def get_document_page_json(
    connection: AsyncConnection,
    *,
    profile_id: str,
    profile_revision: int,
    document_type: DocumentType | None,
    since: int,
    limit: int,
) -> str:
    """Return a `DocumentPage` as JSON, joined from the stored bodies without parsing them.

    `profile_revision` must have been read before this call: every change up to it is then
    visible here, so the last page can move the cursor to it.
    """
    statement = (
        select(Document.id, Document.revision, Document.body)
        .where(Document.profile_id == profile_id, Document.revision > since)
        .order_by(Document.revision)
        .limit(limit + 1)
    )
    if document_type is not None:
        statement = statement.where(Document.type == document_type)
    rows = (await connection.execute(statement)).all()

    has_more = len(rows) > limit
    rows = rows[:limit]
    last_revision = rows[-1].revision if rows else 0
    next_cursor = last_revision if has_more else max(last_revision, profile_revision)
    items = ",".join([body for _, _, body in rows if body is not None])
    deleted_ids = [document_id for document_id, _, body in rows if body is None]
    return (
        f'{{"items":[{items}],"deletedIds":{json.dumps(deleted_ids)},'
        f'"nextCursor":{next_cursor},"hasMore":{json.dumps(has_more)}}}'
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

"""Locks document ids, and decides whether an incoming version is older than the stored one."""

from collections.abc import Collection
from dataclasses import dataclass
from datetime import UTC, datetime

from sqlalchemy import ARRAY, Text, and_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.database import build_upsert, is_any_of
from gateway.documents.models import Document, DocumentLocation
from gateway.documents.schemas import RecordDocument, document_adapter


@dataclass(frozen=True)
class StoredVersion:
    """What is known of a document id. `body` is None if it is new or deleted."""

    profile_id: str | None
    updated_at: datetime | None
    deleted_at: datetime | None
    body: str | None

    def parse_body(self) -> RecordDocument | None:
        return document_adapter.validate_json(self.body) if self.body else None

    def supersedes(self, document: RecordDocument) -> bool:
        if document.updated_at is None:
            return False
        if self.updated_at is not None and document.updated_at < self.updated_at:
            return True
        # Filing a deleted document under another profile corrects it and undoes no deletion.
        is_same_profile = self.profile_id in (None, document.profile_id)
        return (
            self.deleted_at is not None
            and is_same_profile
            and document.updated_at <= self.deleted_at
        )


def ensure_utc(value: datetime | None) -> datetime | None:
    """asyncpg stores the first and the last instant as infinity, and reads them without a zone."""
    return value and value.replace(tzinfo=UTC)


async def lock_documents(
    connection: AsyncConnection, *, document_ids: Collection[str]
) -> dict[str, StoredVersion]:
    """Lock `document_ids`, whether or not they exist, and return their stored versions."""
    sorted_ids = func.unnest(literal(sorted(set(document_ids)), ARRAY(Text))).column_valued()
    # The upsert changes no value; unlike SELECT FOR UPDATE, it also locks ids that are new.
    await connection.execute(
        build_upsert(DocumentLocation, "id").from_select(["id"], select(sorted_ids))
    )
    result = await connection.execute(
        select(DocumentLocation, Document.body)
        .outerjoin(
            Document,
            and_(
                Document.profile_id == DocumentLocation.profile_id,
                Document.id == DocumentLocation.id,
            ),
        )
        .where(is_any_of(DocumentLocation.id, document_ids))
    )
    return {
        row.id: StoredVersion(
            row.profile_id, ensure_utc(row.updated_at), ensure_utc(row.deleted_at), row.body
        )
        for row in result
    }


async def lock_document(connection: AsyncConnection, *, document_id: str) -> StoredVersion:
    return (await lock_documents(connection, document_ids=[document_id]))[document_id]

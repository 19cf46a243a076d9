"""Writes and deletes documents on behalf of the record system."""

from collections.abc import Collection, Iterator, Sequence
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import NamedTuple

from sqlalchemy import update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.revisions import lock_profiles, set_profile_revisions
from gateway.citizens.schemas import BatchResult
from gateway.database import build_upsert
from gateway.documents.locations import lock_document, lock_documents
from gateway.documents.models import Document, DocumentLocation
from gateway.documents.schemas import Attachment, RecordDocument
from gateway.errors import InvalidRequestError
from gateway.outbox.service import enqueue_message
from gateway.schemas import FieldError

MAX_DOCUMENT_KILOBYTES = 256
ATTACHMENT_DELETION_KIND = "attachment_deletion"


class DocumentRow(NamedTuple):
    profile_id: str
    id: str
    type: str
    body: str | None


@dataclass(frozen=True)
class DocumentChange:
    """`previous` is None if the document is new; its profile differs if the document moved."""

    document: RecordDocument
    previous: RecordDocument | None


def serialize_document(document: RecordDocument, attachments: list[Attachment]) -> str:
    """Return the JSON to serve: the fields that were sent, and the two lists always."""
    lists = {"diagnosis_codes": document.diagnosis_codes, "attachments": attachments}
    return document.model_copy(update=lists).model_dump_json(exclude_unset=True)


def is_too_large(document: RecordDocument) -> bool:
    return len(serialize_document(document, []).encode()) > MAX_DOCUMENT_KILOBYTES * 1024


def find_batch_errors(
    documents: Sequence[RecordDocument], profile_ids: Collection[str]
) -> Iterator[FieldError]:
    seen_ids = set()
    for index, document in enumerate(documents):
        problems = {}
        if document.id in seen_ids:
            problems["id"] = "The document occurs twice in the batch"
        if document.profile_id not in profile_ids:
            problems["profileId"] = f"Profile {document.profile_id!r} is not enrolled"
        if document.attachments:
            problems["attachments"] = "Attachments are added through the attachments route"
        if is_too_large(document):
            problems["payload"] = f"The document exceeds {MAX_DOCUMENT_KILOBYTES} KB"
        seen_ids.add(document.id)
        for field, problem in problems.items():
            yield FieldError(
                path=f"documents.{index}.{field}", message=f"{problem} (id {document.id!r})"
            )


async def write_document_rows(
    connection: AsyncConnection, *, rows: Sequence[DocumentRow], locked_revisions: dict[str, int]
) -> None:
    """Store each row under the next revision of its profile, which must be locked."""
    revisions: dict[str, int] = {}
    values = []
    for row in rows:
        revision = revisions.get(row.profile_id, locked_revisions[row.profile_id]) + 1
        revisions[row.profile_id] = revision
        values.append({**row._asdict(), "revision": revision})
    if values:
        await connection.execute(build_upsert(Document, "revision", "type", "body"), values)
    await set_profile_revisions(connection, revisions=revisions)


async def ingest_documents(
    connection: AsyncConnection, *, documents: Sequence[RecordDocument]
) -> list[DocumentChange]:
    """Store `documents`, and return those that were created or changed."""
    stored_versions = await lock_documents(connection, document_ids=[item.id for item in documents])
    profile_ids = {document.profile_id for document in documents}
    profile_ids |= {stored.profile_id for stored in stored_versions.values() if stored.profile_id}
    revisions = await lock_profiles(connection, profile_ids=profile_ids)
    if errors := list(find_batch_errors(documents, revisions)):
        raise InvalidRequestError(*errors)

    changes, rows, locations = [], [], []
    for document in documents:
        stored = stored_versions[document.id]
        if stored.supersedes(document):
            continue
        locations.append(
            {
                "id": document.id,
                "profile_id": document.profile_id,
                "updated_at": document.updated_at or stored.updated_at,
                "deleted_at": None,
            }
        )
        previous = stored.parse_body()
        body = serialize_document(document, previous.attachments if previous else [])
        if body == stored.body:
            continue
        if previous and previous.profile_id != document.profile_id:
            rows.append(DocumentRow(previous.profile_id, previous.id, previous.type, body=None))
        rows.append(DocumentRow(document.profile_id, document.id, document.type, body))
        changes.append(DocumentChange(document, previous))

    if locations:
        await connection.execute(
            build_upsert(DocumentLocation, "profile_id", "updated_at", "deleted_at"), locations
        )
    await write_document_rows(connection, rows=rows, locked_revisions=revisions)
    return changes


def count_changes(changes: Sequence[DocumentChange], *, document_count: int) -> BatchResult:
    created_count = sum(change.previous is None for change in changes)
    return BatchResult(
        created_count=created_count,
        updated_count=len(changes) - created_count,
        unchanged_count=document_count - len(changes),
    )


async def delete_document(
    connection: AsyncConnection, *, document_id: str, deleted_at: datetime | None = None
) -> None:
    """Delete the document as of `deleted_at`, which defaults to now."""
    stored = await lock_document(connection, document_id=document_id)
    if stored.deleted_at is not None:
        return
    deleted_at = deleted_at or datetime.now(UTC)
    await connection.execute(
        update(DocumentLocation)
        .where(DocumentLocation.id == document_id)
        # The record system's clock may be ahead of this one.
        .values(deleted_at=max(deleted_at, stored.updated_at or deleted_at))
    )
    document = stored.parse_body()
    if document is None:
        return
    revisions = await lock_profiles(connection, profile_ids=[document.profile_id])
    tombstone = DocumentRow(document.profile_id, document.id, document.type, body=None)
    await write_document_rows(connection, rows=[tombstone], locked_revisions=revisions)
    if attachment_ids := [attachment.id for attachment in document.attachments]:
        await enqueue_message(
            connection,
            kind=ATTACHMENT_DELETION_KIND,
            payload={"document_id": document_id, "attachment_ids": attachment_ids},
        )

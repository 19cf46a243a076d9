"""Stores the result of each change, so that a replay gets the same one."""

from collections.abc import Collection

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.database import build_upsert, is_any_of
from gateway.user_records.models import ChangeReceipt
from gateway.user_records.schemas import (
    ChangeResult,
)

RECEIPT_UPSERT = build_upsert(
    ChangeReceipt, "sequence_number", "status", "revision", "conflict_copy_id"
)


async def get_receipts(
    connection: AsyncConnection,
    *,
    citizen_id: str,
    installation_id: str,
    record_ids: Collection[str],
) -> dict[str, ChangeResult]:
    result = await connection.execute(
        select(
            ChangeReceipt.record_id.label("id"),
            ChangeReceipt.sequence_number,
            ChangeReceipt.status,
            ChangeReceipt.revision,
            ChangeReceipt.conflict_copy_id,
        ).where(
            ChangeReceipt.citizen_id == citizen_id,
            ChangeReceipt.installation_id == installation_id,
            is_any_of(ChangeReceipt.record_id, record_ids),
        )
    )
    return {row["id"]: ChangeResult(**row) for row in result.mappings()}


async def save_receipts(
    connection: AsyncConnection,
    *,
    citizen_id: str,
    installation_id: str,
    receipts: Collection[ChangeResult],
) -> None:
    rows = [
        {
            "citizen_id": citizen_id,
            "installation_id": installation_id,
            "record_id": receipt.id,
            **receipt.model_dump(by_alias=False, exclude={"id", "error_code"}),
        }
        for receipt in receipts
    ]
    if rows:
        await connection.execute(RECEIPT_UPSERT, rows)

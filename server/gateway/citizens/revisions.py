"""Revision counters, and the NOTIFY that follows each increment.

A counter changes under its row's lock, so revisions commit in order and a cursor skips none.
To avoid deadlocks, a transaction locks document locations, then profiles, then citizens, each
in one call, in id order.
"""

import uuid
from collections.abc import Collection, Iterable, Mapping

from sqlalchemy import ARRAY, Text, bindparam, func, literal, select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.models import Citizen, Profile, SyncState
from gateway.database import is_any_of

CHANGE_CHANNEL = "changes"
BROADCAST_TOPIC = "broadcast"


def get_citizen_topic(citizen_id: str) -> str:
    return f"citizen:{citizen_id}"


def get_profile_topic(profile_id: str) -> str:
    return f"profile:{profile_id}"


async def publish_changes(connection: AsyncConnection, *, topics: Iterable[str]) -> None:
    """Notify every gateway process of `topics` when the transaction commits."""
    topic = func.unnest(literal(list(topics), ARRAY(Text))).column_valued()
    await connection.execute(select(func.pg_notify(CHANGE_CHANNEL, topic)))


async def lock_rows(
    connection: AsyncConnection, model: type[Profile | Citizen], ids: Collection[str]
) -> dict[str, int]:
    result = await connection.execute(
        select(model.id, model.revision)
        .where(is_any_of(model.id, ids))
        .order_by(model.id)
        # FOR NO KEY UPDATE, which does not block other transactions' foreign key checks.
        .with_for_update(key_share=True)
    )
    return {row.id: row.revision for row in result}


async def lock_profiles(
    connection: AsyncConnection, *, profile_ids: Collection[str]
) -> dict[str, int]:
    """Lock the profiles that exist, and return their revisions by id."""
    return await lock_rows(connection, Profile, profile_ids)


async def lock_citizens(
    connection: AsyncConnection, *, citizen_ids: Collection[str]
) -> dict[str, int]:
    """Lock the citizens that exist, and return their revisions by id."""
    return await lock_rows(connection, Citizen, citizen_ids)


async def write_revisions(
    connection: AsyncConnection, model: type[Profile | Citizen], revisions: Mapping[str, int]
) -> None:
    await connection.execute(
        update(model).where(model.id == bindparam("row_id")),
        [{"row_id": row_id, "revision": revision} for row_id, revision in revisions.items()],
    )


async def set_profile_revisions(
    connection: AsyncConnection, *, revisions: Mapping[str, int]
) -> None:
    """Store `revisions` for profiles that the transaction has locked."""
    if revisions:
        await write_revisions(connection, Profile, revisions)
        await publish_changes(connection, topics=map(get_profile_topic, revisions))


async def set_citizen_revisions(
    connection: AsyncConnection, *, revisions: Mapping[str, int]
) -> None:
    """Store `revisions` for citizens that the transaction has locked."""
    if revisions:
        await write_revisions(connection, Citizen, revisions)
        await publish_changes(connection, topics=map(get_citizen_topic, revisions))


async def increment_citizen_revisions(
    connection: AsyncConnection, *, citizen_ids: Collection[str]
) -> None:
    current = await lock_citizens(connection, citizen_ids=citizen_ids)
    await set_citizen_revisions(
        connection, revisions={citizen_id: revision + 1 for citizen_id, revision in current.items()}
    )


async def reset_sync_epoch(connection: AsyncConnection) -> str:
    # Random, because a restored counter could repeat a value that phones have already seen.
    sync_epoch = str(uuid.uuid4())
    await connection.execute(update(SyncState).values(sync_epoch=sync_epoch))
    await publish_changes(connection, topics=[BROADCAST_TOPIC])
    return sync_epoch

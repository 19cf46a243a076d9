"""Reads profiles and who may read them."""

from collections import defaultdict
from collections.abc import Collection
from datetime import date
from typing import NamedTuple

from sqlalchemy import exists, select
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens import schemas
from gateway.citizens.models import Citizen, Profile, ProfileAccess
from gateway.database import is_any_of
from gateway.errors import NotFoundError
from gateway.schemas import Language


class RecordHolder(NamedTuple):
    profile_id: str
    birth_date: date
    language: Language


async def require_citizen(connection: AsyncConnection, *, citizen_id: str) -> None:
    if not await connection.scalar(select(exists().where(Citizen.id == citizen_id))):
        raise NotFoundError(f"Citizen {citizen_id!r} is not enrolled.")


async def get_record_holder(connection: AsyncConnection, *, citizen_id: str) -> RecordHolder:
    await require_citizen(connection, citizen_id=citizen_id)
    result = await connection.execute(
        select(Profile.id, Profile.birth_date, Citizen.language)
        .join(Citizen)
        .where(Citizen.id == citizen_id)
    )
    return RecordHolder._make(result.one())


async def get_reader_ids(
    connection: AsyncConnection, *, profile_ids: Collection[str]
) -> dict[str, list[str]]:
    """Return, by profile id, the ids of its owner and of each parent."""
    result = await connection.execute(
        select(ProfileAccess.profile_id, ProfileAccess.citizen_id).where(
            is_any_of(ProfileAccess.profile_id, profile_ids)
        )
    )
    reader_ids = defaultdict(list)
    for profile_id, citizen_id in result:
        reader_ids[profile_id].append(citizen_id)
    return reader_ids


async def list_profiles(
    connection: AsyncConnection, *, citizen_id: str, profile_ids: Collection[str]
) -> list[schemas.Profile]:
    """Return the citizen's own profile first, then the children from the oldest."""
    result = await connection.execute(
        select(Profile)
        .where(is_any_of(Profile.id, profile_ids))
        .order_by(Profile.citizen_id != citizen_id, Profile.birth_date, Profile.id)
    )
    return [
        schemas.Profile(
            id=row.id,
            citizen_id=row.citizen_id,
            display_name=row.display_name,
            birth_date=row.birth_date,
            relation="self" if row.citizen_id == citizen_id else "child",
            parent_citizen_id=None if row.citizen_id == citizen_id else citizen_id,
            clinical_summary=row.clinical_summary,
        )
        for row in result
    ]

"""Creates and updates citizens, their profiles and their lists of children."""

from collections.abc import Collection, Iterator, Sequence

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.orm import aliased

from gateway.citizens.clinical_summary import keep_imported_facts
from gateway.citizens.models import Citizen, Profile, ProfileAccess
from gateway.citizens.revisions import increment_citizen_revisions, lock_profiles
from gateway.citizens.schemas import BatchResult, CitizenEnrolment, ClinicalSummary
from gateway.citizens.service import get_reader_ids
from gateway.database import build_upsert, is_any_of
from gateway.errors import InvalidRequestError
from gateway.schemas import FieldError

ENROLMENT_LOCK_ID = 1
DEFAULT_LANGUAGE = "en"


async def enrol_citizens(
    connection: AsyncConnection, *, citizens: Sequence[CitizenEnrolment]
) -> BatchResult:
    # One batch at a time, because the uniqueness checks cover rows that do not exist yet.
    await connection.execute(select(func.pg_advisory_xact_lock(ENROLMENT_LOCK_ID)))
    await lock_profiles(connection, profile_ids=[citizen.profile_id for citizen in citizens])
    stored = await load_related_citizens(connection, citizens)
    if conflicts := list(find_conflicts(citizens, stored)):
        raise InvalidRequestError(*conflicts)

    enrolments = [apply_defaults(citizen, stored.get(citizen.citizen_id)) for citizen in citizens]
    changed = [citizen for citizen in enrolments if citizen != stored.get(citizen.citizen_id)]
    if changed:
        reader_ids = await get_reader_ids(
            connection, profile_ids=[citizen.profile_id for citizen in changed]
        )
        await increment_citizen_revisions(connection, citizen_ids=set().union(*reader_ids.values()))
        await write_citizens(connection, changed)
        await write_profile_access(connection, changed, [*stored.values(), *enrolments])

    created_count = sum(citizen.citizen_id not in stored for citizen in changed)
    return BatchResult(
        created_count=created_count,
        updated_count=len(changed) - created_count,
        unchanged_count=len(citizens) - len(changed),
    )


async def load_related_citizens(
    connection: AsyncConnection, citizens: Sequence[CitizenEnrolment]
) -> dict[str, CitizenEnrolment]:
    """Load, by id, each citizen whose id, profile id or e-mail address `citizens` mention."""
    citizen_ids = [
        citizen_id
        for citizen in citizens
        for citizen_id in (citizen.citizen_id, *citizen.child_citizen_ids)
    ]
    related_ids = (
        select(Citizen.id)
        .where(
            is_any_of(Citizen.id, citizen_ids)
            | is_any_of(Citizen.email, [citizen.email for citizen in citizens if citizen.email])
        )
        .union(
            select(Profile.citizen_id).where(
                is_any_of(Profile.id, [citizen.profile_id for citizen in citizens])
            )
        )
    )
    child = aliased(Profile)
    child_ids = (
        select(child.citizen_id)
        .join(ProfileAccess, ProfileAccess.profile_id == child.id)
        .where(ProfileAccess.citizen_id == Citizen.id, child.citizen_id != Citizen.id)
        .scalar_subquery()
    )
    result = await connection.execute(
        select(Profile, Citizen.email, Citizen.language, func.array(child_ids).label("child_ids"))
        .join(Citizen)
        .where(Citizen.id.in_(related_ids))
    )
    return {
        row.citizen_id: CitizenEnrolment(
            citizen_id=row.citizen_id,
            profile_id=row.id,
            display_name=row.display_name,
            birth_date=row.birth_date,
            email=row.email,
            language=row.language,
            child_citizen_ids=sorted(row.child_ids),
            clinical_summary=row.clinical_summary,
        )
        for row in result
    }


def find_conflicts(
    citizens: Sequence[CitizenEnrolment], stored: dict[str, CitizenEnrolment]
) -> Iterator[FieldError]:
    batch_ids = {citizen.citizen_id for citizen in citizens}
    profile_owners = {citizen.profile_id: citizen.citizen_id for citizen in stored.values()}
    used_emails = {other.email for other in stored.values() if other.citizen_id not in batch_ids}
    seen_ids = set()

    for index, citizen in enumerate(citizens):
        citizen_id = citizen.citizen_id
        problems = {}
        if citizen_id in seen_ids:
            problems["citizenId"] = "The citizen occurs twice in the batch"
        if stored.get(citizen_id, citizen).profile_id != citizen.profile_id:
            problems["profileId"] = "A citizen's profileId cannot change"
        if profile_owners.setdefault(citizen.profile_id, citizen_id) != citizen_id:
            problems["profileId"] = "The profileId belongs to another citizen"
        if citizen.email and citizen.email in used_emails:
            problems["email"] = "Another citizen signs in with this address"
        for child_id in citizen.child_citizen_ids:
            if child_id == citizen_id:
                problems["childCitizenIds"] = "A citizen cannot be their own child"
            elif child_id not in batch_ids and child_id not in stored:
                problems["childCitizenIds"] = f"Child {child_id!r} is not enrolled"
        seen_ids.add(citizen_id)
        used_emails.add(citizen.email)
        for field, problem in problems.items():
            yield FieldError(
                path=f"citizens.{index}.{field}", message=f"{problem} (id {citizen_id!r})"
            )


def apply_defaults(citizen: CitizenEnrolment, stored: CitizenEnrolment | None) -> CitizenEnrolment:
    """Keep the stored language and clinical summary where the batch omits them."""
    language = stored.language if stored else DEFAULT_LANGUAGE
    clinical_summary = (stored and stored.clinical_summary) or ClinicalSummary()
    if citizen.clinical_summary:
        clinical_summary = keep_imported_facts(citizen.clinical_summary, clinical_summary)
    return citizen.model_copy(
        update={
            "language": citizen.language or language,
            "clinical_summary": clinical_summary,
            "child_citizen_ids": sorted(set(citizen.child_citizen_ids)),
        }
    )


async def write_citizens(connection: AsyncConnection, citizens: Sequence[CitizenEnrolment]) -> None:
    await connection.execute(
        build_upsert(Citizen, "email", "language"),
        [
            {"id": citizen.citizen_id, "email": citizen.email, "language": citizen.language}
            for citizen in citizens
        ],
    )
    profile_fields = {"citizen_id", "display_name", "birth_date", "clinical_summary"}
    await connection.execute(
        build_upsert(Profile, "display_name", "birth_date", "clinical_summary"),
        [
            {"id": citizen.profile_id, **citizen.model_dump(include=profile_fields, by_alias=False)}
            for citizen in citizens
        ],
    )


async def write_profile_access(
    connection: AsyncConnection,
    citizens: Sequence[CitizenEnrolment],
    known_citizens: Collection[CitizenEnrolment],
) -> None:
    profile_ids = {citizen.citizen_id: citizen.profile_id for citizen in known_citizens}
    await connection.execute(
        delete(ProfileAccess).where(
            is_any_of(ProfileAccess.citizen_id, [citizen.citizen_id for citizen in citizens])
        )
    )
    await connection.execute(
        insert(ProfileAccess),
        [
            {"citizen_id": citizen.citizen_id, "profile_id": profile_ids[owner_id]}
            for citizen in citizens
            for owner_id in (citizen.citizen_id, *citizen.child_citizen_ids)
        ],
    )

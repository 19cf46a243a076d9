"""Merges and stores the clinical summary, whose facts come from enrolment and from imports."""

from collections import defaultdict
from collections.abc import Callable, Mapping

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.citizens.models import Profile
from gateway.citizens.revisions import increment_citizen_revisions, lock_profiles
from gateway.citizens.schemas import ClinicalFact, ClinicalSummary
from gateway.citizens.service import get_reader_ids

OPTIONAL_FACT_FIELDS = ("detail", "code", "status")


def is_compatible(first: ClinicalFact, second: ClinicalFact) -> bool:
    pairs = ((getattr(first, name), getattr(second, name)) for name in OPTIONAL_FACT_FIELDS)
    return all(not one or not other or one == other for one, other in pairs)


def merge_facts(
    stored: list[ClinicalFact], imported: Mapping[str, ClinicalFact], retracted_ids: set[str]
) -> list[ClinicalFact]:
    """Replace the facts of the sources in `imported` and `retracted_ids`, and keep all others.

    Facts of one name become one unless they disagree. A fact without source ids was sent at
    enrolment, and no bundle removes it.
    """
    replaced_ids = retracted_ids | imported.keys()
    facts = [
        fact.model_copy(update={"source_ids": sorted(set(fact.source_ids) - replaced_ids)})
        for fact in stored
        if not fact.source_ids or not replaced_ids.issuperset(fact.source_ids)
    ]
    facts_by_name = defaultdict(list)
    for fact in facts:
        facts_by_name[fact.name.casefold()].append(fact)

    for source_id, fact in sorted(imported.items()):
        same_name_facts = facts_by_name[fact.name.casefold()]
        match = next((other for other in same_name_facts if is_compatible(other, fact)), None)
        if match is None:
            same_name_facts.append(fact.model_copy(update={"source_ids": [source_id]}))
            facts.append(same_name_facts[-1])
            continue
        for name in OPTIONAL_FACT_FIELDS:
            setattr(match, name, getattr(match, name) or getattr(fact, name))
        if match.source_ids:
            match.source_ids = sorted([*match.source_ids, source_id])

    # A fixed order, so that importing a bundle again gives an equal list.
    imported_facts = (fact for fact in facts if fact.source_ids)
    return [
        *(fact for fact in facts if not fact.source_ids),
        *sorted(imported_facts, key=lambda fact: (fact.name.casefold(), fact.source_ids)),
    ]


def keep_imported_facts(sent: ClinicalSummary, stored: ClinicalSummary) -> ClinicalSummary:
    """Add the imported facts of `stored` to `sent`, so that enrolment drops no imported allergy."""
    lists = {}
    for name, stored_facts in stored:
        imported = {source_id: fact for fact in stored_facts for source_id in fact.source_ids}
        lists[name] = merge_facts(getattr(sent, name), imported, retracted_ids=set())
    return ClinicalSummary(**lists)


async def update_clinical_summary(
    connection: AsyncConnection,
    *,
    profile_id: str,
    apply_change: Callable[[ClinicalSummary], ClinicalSummary],
) -> None:
    """Store the result of `apply_change`, and notify the profile's readers if it differs."""
    await lock_profiles(connection, profile_ids=[profile_id])
    is_profile = Profile.id == profile_id
    stored = ClinicalSummary.model_validate(
        await connection.scalar(select(Profile.clinical_summary).where(is_profile))
    )
    summary = apply_change(stored)
    if summary == stored:
        return
    await connection.execute(
        update(Profile)
        .where(is_profile)
        .values(clinical_summary=summary.model_dump(by_alias=False))
    )
    reader_ids = await get_reader_ids(connection, profile_ids=[profile_id])
    await increment_citizen_revisions(connection, citizen_ids=reader_ids[profile_id])

"""`POST /sync`."""

from fastapi import APIRouter

from dev.fake_gateway.scenario import CurrentScenario
from gateway.user_records.push import reject_change
from gateway.user_records.schemas import (
    InvalidChange,
    MedicalNote,
    PersonalEntry,
    SyncRequest,
    SyncResponse,
    Tombstone,
)

router = APIRouter()


@router.post("/sync")
async def sync_records(body: SyncRequest, scenario: CurrentScenario) -> SyncResponse:
    log = scenario.user_records
    results = [
        reject_change(change, change.get_rejection_code())
        if isinstance(change, InvalidChange)
        else log.apply_change(change, installation_id=body.installation_id)
        for change in body.changes
    ]
    # Copies the log's records to the state, and signals the sockets.
    scenario.update_state()

    versions = [item for item in log.versions.values() if item.revision > (body.since or 0)]
    page = versions[: scenario.state.page_size]
    has_more = len(page) < len(versions)
    tombstones = [item for item in page if isinstance(item, Tombstone)]
    return SyncResponse(
        results=results,
        notes=[item for item in page if isinstance(item, MedicalNote)],
        entries=[item for item in page if isinstance(item, PersonalEntry)],
        deleted_ids=[item.id for item in tombstones],
        tombstones=tombstones,
        next_cursor=page[-1].revision if has_more else scenario.citizen_revision,
        has_more=has_more,
        sync_epoch=scenario.state.sync_epoch,
    )

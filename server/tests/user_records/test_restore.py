"""After a restore, phones push versions that the database has lost, or holds already."""

from itertools import permutations

import pytest

from gateway.citizens.revisions import reset_sync_epoch
from tests.user_records.sync_requests import (
    build_deletion,
    build_note_change,
    get_texts,
    post_sync,
)

# One line of history, of which the backup holds only the first version.
VERSION_VECTORS = {"First": {"a": 1}, "Second": {"a": 1, "b": 1}, "Third": {"a": 2, "b": 1}}


@pytest.fixture(autouse=True)
async def restored_note(phone):
    await post_sync(phone, build_note_change("First", versionVector=VERSION_VECTORS["First"]))


async def push_again(phone, text, installation_id):
    change = build_note_change(text, sequenceNumber=50, versionVector=VERSION_VECTORS[text])
    return await post_sync(phone, change, installation_id=installation_id)


async def test_response_has_current_sync_epoch(engine, phone):
    async with engine.begin() as connection:
        sync_epoch = await reset_sync_epoch(connection)

    assert (await post_sync(phone))["syncEpoch"] == sync_epoch


@pytest.mark.parametrize("texts", list(permutations(VERSION_VECTORS)), ids="-".join)
async def test_newest_version_wins_in_any_order(phone, texts):
    await push_again(phone, texts[0], "a")
    await push_again(phone, texts[1], "b")

    response = await push_again(phone, texts[2], "c")

    assert get_texts(response) == ["Third"]


async def test_stale_phone_does_not_undo_lost_deletion(phone):
    await post_sync(phone, build_deletion(sequenceNumber=50, versionVector={"a": 3, "b": 1}))

    assert get_texts(await push_again(phone, "Second", "b")) == []


async def test_lost_version_and_edit_since_restore_are_both_kept_once(phone):
    edit = build_note_change("Edited since", versionVector={"a": 1, "c": 1})
    await post_sync(phone, edit, installation_id="c")
    await push_again(phone, "Third", "a")

    response = await push_again(phone, "Third", "b")

    assert get_texts(response) == ["Edited since", "Third"]


async def test_base_revision_from_before_restore_overwrites_nothing(phone):
    change = build_note_change("From b", baseRevision=900)

    assert get_texts(await post_sync(phone, change, installation_id="b")) == ["First", "From b"]

import pytest

from tests.user_records.sync_requests import (
    build_deletion,
    build_note_change,
    get_statuses,
    get_texts,
    post_sync,
)


@pytest.fixture
async def base_revision(phone):
    """The revision at which installations a and b both hold the note."""
    response = await post_sync(phone, build_note_change("Original"))
    return response["results"][0]["revision"]


@pytest.fixture
def edit_note(phone, base_revision):
    async def push_edit(installation_id, sequence_number, text, **overrides):
        fields = {"baseRevision": base_revision, "sequenceNumber": sequence_number, **overrides}
        change = build_note_change(text, **fields)
        return await post_sync(phone, change, installation_id=installation_id)

    return push_edit


@pytest.fixture
def delete_note(phone, base_revision):
    async def push_deletion(installation_id, sequence_number):
        change = build_deletion(baseRevision=base_revision, sequenceNumber=sequence_number)
        return await post_sync(phone, change, installation_id=installation_id)

    return push_deletion


async def test_edit_of_current_revision_replaces_note(edit_note):
    response = await edit_note("b", 1, "From b")

    assert (get_statuses(response), get_texts(response)) == (["applied"], ["From b"])


async def test_installation_does_not_conflict_with_itself(edit_note):
    await edit_note("b", 1, "Response lost")

    response = await edit_note("b", 2, "Edited again")

    assert (get_statuses(response), get_texts(response)) == (["applied"], ["Edited again"])


async def test_relinked_installation_does_not_conflict_with_itself(base_revision, link_phone):
    change = build_note_change("Edited", sequenceNumber=2)

    response = await post_sync(await link_phone("c-maria"), change)

    assert get_texts(response) == ["Edited"]


async def test_concurrent_edit_becomes_copy(edit_note):
    await edit_note("a", 2, "From a")

    response = await edit_note("b", 1, "From b")

    original, copy = response["notes"]
    assert get_statuses(response) == ["conflict"]
    assert (original["id"], original["text"]) == ("note-1", "From a")
    assert (copy["conflictOfId"], copy["text"]) == ("note-1", "From b")
    assert response["results"][0]["conflictCopyId"] == copy["id"]


async def test_identical_concurrent_edits_make_no_copy(edit_note):
    await edit_note("a", 2, "Same")

    response = await edit_note("b", 1, "Same", attributes={"updatedAt": "2026-06-01T00:00:00Z"})

    assert (get_statuses(response), get_texts(response)) == (["applied"], ["Same"])


async def test_edits_after_lost_conflict_response_share_one_copy(edit_note):
    await edit_note("a", 2, "From a")
    await edit_note("b", 1, "Response lost")

    response = await edit_note("b", 2, "Edited again")

    assert get_texts(response) == ["From a", "Edited again"]


async def test_late_edit_does_not_overwrite_copy_that_was_edited(edit_note):
    await edit_note("a", 2, "From a")
    copy = (await edit_note("b", 1, "Response lost"))["notes"][1]
    await edit_note("a", 3, "Copy edited by a", id=copy["id"], baseRevision=copy["revision"])

    response = await edit_note("b", 2, "Edited again")

    assert get_texts(response) == ["From a", "Copy edited by a", "Edited again"]


async def test_deletion_after_lost_conflict_response_deletes_copy(edit_note, delete_note):
    await edit_note("a", 2, "From a")
    await edit_note("b", 1, "Response lost")

    response = await delete_note("b", 2)

    assert get_texts(response) == ["From a"]


async def test_edit_wins_over_earlier_deletion(edit_note, delete_note):
    await delete_note("a", 2)

    response = await edit_note("b", 1, "From b")

    assert (get_statuses(response), get_texts(response)) == (["conflict"], ["From b"])


async def test_edit_wins_over_later_deletion(edit_note, delete_note):
    await edit_note("b", 1, "From b")

    response = await delete_note("a", 2)

    assert (get_statuses(response), get_texts(response)) == (["conflict"], ["From b"])
    assert response["deletedIds"] == []


async def test_concurrent_deletions_do_not_conflict(delete_note):
    await delete_note("a", 2)

    response = await delete_note("b", 1)

    assert (get_statuses(response), response["deletedIds"]) == (["applied"], ["note-1"])


async def test_replayed_conflict_gets_same_response(edit_note):
    await edit_note("a", 2, "From a")
    first_response = await edit_note("b", 1, "From b")

    assert await edit_note("b", 1, "From b") == first_response


async def test_replay_reports_revision_of_its_own_write(edit_note):
    first_results = (await edit_note("a", 2, "From a"))["results"]
    await edit_note("b", 1, "From b", baseRevision=first_results[0]["revision"])

    response = await edit_note("a", 2, "From a")

    assert (response["results"], get_texts(response)) == (first_results, ["From b"])


async def test_out_of_order_edit_changes_nothing(edit_note):
    await edit_note("a", 3, "Newer")

    assert get_texts(await edit_note("a", 2, "Older")) == ["Newer"]


async def test_creation_that_arrives_after_its_deletion_changes_nothing(phone):
    await post_sync(phone, build_deletion(sequenceNumber=2))

    assert get_texts(await post_sync(phone, build_note_change())) == []


async def test_batch_may_change_one_note_twice(phone):
    changes = [build_note_change("First"), build_note_change("Second", sequenceNumber=2)]

    assert get_texts(await post_sync(phone, *changes)) == ["Second"]


async def test_version_vector_cannot_grow_past_its_limit(edit_note):
    vector = {f"installation-{index}": 1 for index in range(100)}

    response = await edit_note("a", 2, "Edited", versionVector=vector)

    assert (get_statuses(response), get_texts(response)) == (["rejected"], ["Original"])

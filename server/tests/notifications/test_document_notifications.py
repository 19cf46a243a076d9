import pytest

from tests.support.factories import build_citizen, build_document
from tests.support.notifications import get_notifications


def build_referral(**overrides):
    return build_document(**{"type": "referral", "status": "active", "payload": {}, **overrides})


async def test_new_document_is_announced(phone, record_system):
    await record_system.ingest_documents(build_document())

    [notification] = await get_notifications(phone)
    assert (
        notification.items()
        >= {
            "kind": "newDocument",
            "profileId": "p-maria",
            "targetId": "doc-1",
            "documentType": "labResult",
            "title": "Complete blood count",
            "body": "City Lab",
            "isCorrection": False,
            "read": False,
        }.items()
    )


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"title": "Cardiology"}, ("newDocument", True, None)),
        ({"status": "completed"}, ("referralStatus", False, "completed")),
    ],
)
async def test_changed_referral_is_announced(phone, record_system, overrides, expected):
    await record_system.ingest_documents(build_referral())

    await record_system.ingest_documents(build_referral(**overrides))

    newest, _ = await get_notifications(phone)
    assert (newest["kind"], newest["isCorrection"], newest["status"]) == expected


async def test_unchanged_document_is_not_announced_again(phone, record_system):
    await record_system.ingest_documents(build_document())

    await record_system.ingest_documents(build_document())

    assert len(await get_notifications(phone)) == 1


async def test_backfill_notifies_no_one(phone, record_system):
    await record_system.ingest_documents(build_document(), sendNotifications=False)

    assert await get_notifications(phone) == []


@pytest.mark.parametrize(
    ("citizen_id", "expected_count"),
    [("c-maria", 1), ("c-ivan", 1), ("c-nikola", 1), ("c-georgi", 0)],
)
async def test_childs_document_reaches_the_child_and_each_parent(
    family, link_phone, record_system, citizen_id, expected_count
):
    await record_system.ingest_documents(build_document(profileId="p-nikola"))

    assert len(await get_notifications(await link_phone(citizen_id))) == expected_count


async def test_deleted_document_leaves_no_notification(phone, record_system):
    await record_system.ingest_documents(build_document())

    await record_system.delete("/documents/doc-1")

    assert await get_notifications(phone) == []


async def test_ended_guardianship_leaves_no_notification(phone, record_system):
    await record_system.ingest_documents(build_document(profileId="p-nikola"))

    await record_system.enrol_citizens(build_citizen("maria"))

    assert await get_notifications(phone) == []


async def test_refiled_document_is_new_to_its_owner_alone(phone, link_phone, record_system):
    await record_system.ingest_documents(build_document())

    await record_system.ingest_documents(build_document(profileId="p-georgi"))

    [notification] = await get_notifications(await link_phone("c-georgi"))
    assert notification["isCorrection"] is False
    assert await get_notifications(phone) == []


async def test_list_holds_the_newest_200_of_all_profiles(phone, record_system):
    profile_ids = ["p-maria", "p-nikola"] * 110
    await record_system.ingest_documents(
        *(
            build_document(f"doc-{index}", profileId=profile_id)
            for index, profile_id in enumerate(profile_ids)
        )
    )

    target_ids = [item["targetId"] for item in await get_notifications(phone)]

    assert target_ids == [f"doc-{index}" for index in range(219, 19, -1)]

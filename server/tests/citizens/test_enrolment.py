import pytest

from tests.support.factories import build_citizen

SUMMARY = {"allergies": [{"name": "Penicillin", "detail": "Rash", "code": None, "status": None}]}


async def get_profiles(phone):
    return (await phone.get("/profiles")).json()["items"]


async def test_profiles_list_self_then_children(phone):
    profiles = await get_profiles(phone)

    assert [(item["id"], item["relation"], item["parentCitizenId"]) for item in profiles] == [
        ("p-maria", "self", None),
        ("p-nikola", "child", "c-maria"),
    ]


async def test_repeated_enrolment_changes_nothing(record_system):
    citizens = [build_citizen(childCitizenIds=["c-nikola"]), build_citizen("nikola")]
    await record_system.enrol_citizens(*citizens)

    result = await record_system.enrol_citizens(*citizens)

    assert result == {"createdCount": 0, "updatedCount": 0, "unchangedCount": 2}


async def test_child_list_replaces_previous_list(record_system, phone):
    await record_system.enrol_citizens(build_citizen(childCitizenIds=[]))

    assert [profile["id"] for profile in await get_profiles(phone)] == ["p-maria"]


async def test_change_to_child_increments_parent_revision(record_system, phone):
    before = (await phone.get("/revisions")).json()

    await record_system.enrol_citizens(build_citizen("nikola", displayName="Nikola Petrov"))

    after = (await phone.get("/revisions")).json()
    assert after["citizenRevision"] > before["citizenRevision"]


async def test_omitted_clinical_summary_is_kept(record_system, phone):
    await record_system.enrol_citizens(build_citizen(clinicalSummary=SUMMARY))

    await record_system.enrol_citizens(build_citizen(displayName="Maria Petrova"))

    assert (await get_profiles(phone))[0]["clinicalSummary"]["allergies"] == SUMMARY["allergies"]


async def test_batch_can_swap_two_email_addresses(record_system):
    first, second = "a@example.org", "b@example.org"
    await record_system.enrol_citizens(
        build_citizen(email=first), build_citizen("ivan", email=second)
    )

    result = await record_system.enrol_citizens(
        build_citizen(email=second), build_citizen("ivan", email=first)
    )

    assert result["updatedCount"] == 2


@pytest.mark.parametrize(
    ("citizen", "field"),
    [
        (build_citizen("elena", childCitizenIds=["c-unknown"]), "childCitizenIds"),
        (build_citizen("elena", childCitizenIds=["c-elena"]), "childCitizenIds"),
        (build_citizen("elena", profileId="p-maria"), "profileId"),
        (build_citizen("maria", profileId="p-other"), "profileId"),
        (build_citizen("elena", email=" Maria@Example.org"), "email"),
        (build_citizen("elena", birthDate="06.03.1989"), "birthDate"),
        (build_citizen("elena", displayName="a\x00b"), "displayName"),
    ],
)
async def test_invalid_citizen_is_rejected_by_field(record_system, citizen, field):
    await record_system.enrol_citizens(build_citizen(email="maria@example.org"))

    response = await record_system.post("/citizens", json={"citizens": [citizen]})

    assert response.status_code == 422
    assert response.json()["fieldErrors"][0]["path"] == f"citizens.0.{field}"


async def test_null_lists_are_empty(record_system):
    await record_system.enrol_citizens(build_citizen())

    result = await record_system.enrol_citizens(
        build_citizen(childCitizenIds=None, clinicalSummary={"allergies": None})
    )

    assert result["unchangedCount"] == 1

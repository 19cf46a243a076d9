import pytest

from tests.support.clients import create_client
from tests.support.factories import build_citizen

NEW_SECRET_KEY = "another-secret-key-of-at-least-32-characters"


def get_error(response):
    return response.status_code, response.json()["code"]


async def get_documents(phone, profile_id):
    return await phone.get("/documents", params={"profileId": profile_id})


@pytest.mark.parametrize("token", [None, "not-a-jwt"])
async def test_bad_credential_is_invalid(app, token):
    response = await create_client(app, token).get("/revisions")

    assert get_error(response) == (401, "invalid_credential")


async def test_wrong_signing_key_is_not_a_revocation(build_app, phone):
    client = create_client(build_app(secret_key=NEW_SECRET_KEY))

    response = await client.get("/revisions", headers=phone.headers)

    assert get_error(response) == (401, "invalid_credential")


async def test_key_rotation_renews_the_credential(build_app, setting_values, phone):
    rotating_app = build_app(
        secret_key=NEW_SECRET_KEY, previous_secret_key=setting_values["secret_key"]
    )
    revisions = await create_client(rotating_app).get("/revisions", headers=phone.headers)

    rotated_app = build_app(secret_key=NEW_SECRET_KEY)
    renewed_phone = create_client(rotated_app, revisions.json()["deviceCredential"])

    assert (await renewed_phone.get("/revisions")).status_code == 200


async def test_unlink_revokes_the_device(phone):
    await phone.delete("/link")

    assert get_error(await phone.get("/revisions")) == (401, "revoked")


async def test_unlink_keeps_other_devices(phone, link_phone):
    other_phone = await link_phone("c-maria")

    await phone.delete("/link")

    assert (await other_phone.get("/revisions")).status_code == 200


async def test_record_system_revokes_devices(record_system, phone):
    await record_system.delete("/citizens/c-maria/devices")

    assert get_error(await phone.get("/revisions")) == (401, "revoked")


async def test_parent_reads_listed_child(phone):
    assert (await get_documents(phone, "p-nikola")).status_code == 200


@pytest.mark.parametrize("profile_id", ["p-georgi", "p-ivan", "p-unknown"])
async def test_other_profile_is_not_found(phone, profile_id):
    assert get_error(await get_documents(phone, profile_id)) == (404, "not_found")


async def test_child_no_longer_listed_is_not_found(record_system, phone):
    await record_system.enrol_citizens(build_citizen(childCitizenIds=[]))

    assert get_error(await get_documents(phone, "p-nikola")) == (404, "not_found")


async def test_device_credential_does_not_open_record_system_routes(phone):
    response = await phone.post("/record-system/documents", json={"documents": []})

    assert get_error(response) == (401, "invalid_credential")

"""The steps of docs/deployment.md, during which processes of two adjacent steps run together."""

import pytest

from tests.support.clients import RECORD_SYSTEM_API_KEY, create_client

OLD_KEY = "old-secret-key-of-at-least-32-characters"
NEW_KEY = "new-secret-key-of-at-least-32-characters"
STEPS = [
    {"secret_key": OLD_KEY},
    {"secret_key": OLD_KEY, "previous_secret_key": NEW_KEY},
    {"secret_key": NEW_KEY, "previous_secret_key": OLD_KEY},
    {"secret_key": NEW_KEY},
]


@pytest.fixture
def get_revisions(build_app, record_system, family):
    """Link a phone through a process of one step, and send its request to one of another."""

    async def get(*, issuing_step, verifying_step):
        payload = await record_system.create_pairing_payload("c-maria")
        issuer = create_client(build_app(**STEPS[issuing_step]))
        link = (await issuer.post("/link", json={"payload": payload})).json()
        verifier = create_client(build_app(**STEPS[verifying_step]), link["deviceCredential"])
        return await verifier.get("/revisions")

    return get


@pytest.mark.parametrize(
    ("issuing_step", "verifying_step"), [(0, 1), (1, 0), (1, 2), (2, 1), (2, 3), (3, 2), (0, 2)]
)
async def test_credential_works_during_rotation(get_revisions, issuing_step, verifying_step):
    response = await get_revisions(issuing_step=issuing_step, verifying_step=verifying_step)

    assert response.status_code == 200


async def test_credential_of_the_current_key_is_not_renewed(get_revisions):
    response = await get_revisions(issuing_step=2, verifying_step=2)

    assert "deviceCredential" not in response.json()


async def test_credential_of_a_removed_key_is_invalid_and_not_revoked(get_revisions):
    response = await get_revisions(issuing_step=0, verifying_step=3)

    assert response.json()["code"] == "invalid_credential"


@pytest.mark.parametrize("key", [RECORD_SYSTEM_API_KEY, NEW_KEY])
async def test_record_system_may_use_either_key(build_app, key):
    app = build_app(
        record_system_api_key=NEW_KEY, previous_record_system_api_key=RECORD_SYSTEM_API_KEY
    )

    response = await create_client(app, key).post("/record-system/citizens", json={"citizens": []})

    assert response.status_code == 200

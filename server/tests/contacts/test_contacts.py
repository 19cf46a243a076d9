import json
from pathlib import Path

import pytest

from tests.support.reports import CONTACTS

CASES = json.loads((Path(__file__).parent / "contact_cases.json").read_text())


@pytest.mark.parametrize(
    ("field", "value", "expected"),
    [
        *(("phone", *case) for case in CASES["acceptedPhones"]),
        *(("email", *case) for case in CASES["acceptedEmails"]),
    ],
)
async def test_value_is_stored_normalized(phone, field, value, expected):
    await phone.put("/contacts", json={**CONTACTS, field: value})

    assert (await phone.get("/contacts")).json()[field] == expected


@pytest.mark.parametrize(
    ("field", "value"),
    [
        *(("phone", value) for value in CASES["rejectedPhones"]),
        *(("email", value) for value in CASES["rejectedEmails"]),
    ],
)
async def test_invalid_value_is_rejected_by_field(phone, field, value):
    response = await phone.put("/contacts", json={**CONTACTS, field: value})

    assert response.status_code == 422
    assert [error["path"] for error in response.json()["fieldErrors"]] == [field]


@pytest.mark.parametrize("value", CASES["phonesWithoutCountryCode"])
async def test_national_number_gets_a_message_about_the_country_code(phone, value):
    response = await phone.put("/contacts", json={**CONTACTS, "phone": value})

    assert "country code" in response.json()["message"]


async def test_second_save_replaces_the_first(phone):
    await phone.put("/contacts", json=CONTACTS)

    await phone.put("/contacts", json={**CONTACTS, "email": "new@example.org"})

    assert (await phone.get("/contacts")).json()["email"] == "new@example.org"


async def test_deleted_contacts_are_not_found(phone):
    await phone.put("/contacts", json=CONTACTS)

    await phone.delete("/contacts")

    assert (await phone.get("/contacts")).status_code == 404


async def test_other_citizen_does_not_see_contacts(phone, link_phone):
    await phone.put("/contacts", json=CONTACTS)

    response = await (await link_phone("c-ivan")).get("/contacts")

    assert response.status_code == 404


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_write_increments_the_citizen_revision(phone, method):
    before = (await phone.get("/revisions")).json()["citizenRevision"]

    await phone.request(method, "/contacts", json=CONTACTS)

    assert (await phone.get("/revisions")).json()["citizenRevision"] > before

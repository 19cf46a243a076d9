import pytest

from tests.support.factories import build_document


async def test_null_diagnosis_codes_are_served_as_an_empty_list(phone, record_system):
    await record_system.ingest_documents(build_document(diagnosisCodes=None))

    page = (await phone.get("/documents", params={"profileId": "p-maria"})).json()

    assert page["items"][0]["diagnosisCodes"] == []


@pytest.mark.parametrize(
    ("document_type", "payload"),
    [
        ("labResult", {"analytes": [{"name": "Iron", "value": 9, "refLow": "10.5"}]}),
        ("prescription", {"items": [{"medicineName": "Iron", "quantity": "1.5"}]}),
        ("medicalExpertise", {"incapacityPercent": True}),
    ],
)
async def test_error_for_a_number_field_asks_for_a_number(record_system, document_type, payload):
    document = build_document(type=document_type, payload=payload)

    response = await record_system.post("/documents", json={"documents": [document]})

    [error] = response.json()["fieldErrors"]
    assert "expected a JSON number" in error["message"]

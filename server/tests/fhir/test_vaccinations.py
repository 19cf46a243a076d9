from tests.fhir.bundles import (
    SNOMED,
    TIME,
    build_resource,
    convert_document,
)


def test_immunization_becomes_vaccination():
    protocol = {"doseNumberPositiveInt": 2, "targetDisease": [{"text": "Tetanus"}]}

    document = convert_document(
        build_resource("Immunization", lotNumber="A1", protocolApplied=[protocol])
    )

    assert document["payload"] == {
        "vaccine": "Tetanus vaccine",
        "doseNumber": 2,
        "targetDisease": "Tetanus",
        "batchNumber": "A1",
    }


def test_combination_vaccine_names_every_antigen():
    codings = [{"system": SNOMED, "display": name} for name in ("Measles", "Mumps")]

    document = convert_document(build_resource("Immunization", vaccineCode={"coding": codings}))

    assert document["title"] == "Measles, Mumps"


def test_undated_immunization_says_that_its_date_is_of_entry():
    immunization = build_resource(
        "Immunization", occurrenceDateTime=None, occurrenceString="As a child", recorded=TIME
    )

    [field] = convert_document(immunization)["payload"]["extraFields"]

    assert field["value"].startswith("As a child\nThe exact date is not known.")

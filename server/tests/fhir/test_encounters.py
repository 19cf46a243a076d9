import pytest

from tests.fhir.bundles import (
    ICD_10,
    SNOMED,
    TIME,
    UTC_TIME,
    build_concept,
    build_reference,
    build_resource,
    convert_document,
)

ENCOUNTER = build_resource("Encounter")
IN_ENCOUNTER = {"encounter": build_reference("Encounter/1")}
ASTHMA = build_resource("Condition", code=build_concept("J45", "Asthma", ICD_10), **IN_ENCOUNTER)


@pytest.mark.parametrize(
    ("class_code", "expected_type"),
    [
        ("IMP", "hospitalStay"),
        ("ACUTE", "hospitalStay"),
        ("EMER", "examination"),
        (None, "examination"),
    ],
)
def test_encounter_class_decides_type(class_code, expected_type):
    assert convert_document({**ENCOUNTER, "class": {"code": class_code}})["type"] == expected_type


def test_encounter_has_its_conditions_and_procedures():
    document = convert_document(ENCOUNTER, ASTHMA, build_resource("Procedure", **IN_ENCOUNTER))

    assert document["diagnosisCodes"] == ["J45"]
    assert document["payload"] == {
        "diagnoses": [{"code": "J45", "name": "Asthma"}],
        "procedures": ["Spirometry"],
    }


def test_snomed_diagnosis_has_name_and_no_icd_code():
    condition = {**ASTHMA, "code": build_concept("195967001", "Asthma (disorder)", SNOMED)}

    document = convert_document(ENCOUNTER, condition)

    assert document["diagnosisCodes"] == []
    assert document["payload"]["diagnoses"] == [{"name": "Asthma"}]


@pytest.mark.parametrize("status", [build_concept("provisional"), {"text": "Provisional"}])
def test_provisional_diagnosis_is_marked(status):
    document = convert_document(ENCOUNTER, {**ASTHMA, "verificationStatus": status})

    assert document["payload"]["diagnoses"][0]["name"] == "Asthma (not confirmed)"
    assert document["diagnosisCodes"] == []


def test_refuted_condition_is_neither_diagnosis_nor_reason():
    encounter = {
        **ENCOUNTER,
        "reasonReference": [{"reference": "Condition/1", "display": "Asthma"}],
    }

    document = convert_document(
        encounter, {**ASTHMA, "verificationStatus": build_concept("refuted")}
    )

    assert document["payload"] == {}


@pytest.mark.parametrize("status", ["not-done", "preparation", "entered-in-error"])
def test_procedure_that_did_not_happen_is_left_out(status):
    procedure = build_resource("Procedure", status=status, **IN_ENCOUNTER)

    assert convert_document(ENCOUNTER, procedure)["payload"] == {}


def test_stay_gives_no_time_to_date_without_one():
    stay = {**ENCOUNTER, "class": {"code": "IMP"}, "period": {"start": TIME, "end": "2025-04"}}

    assert convert_document(stay)["payload"] == {
        "admittedAt": UTC_TIME,
        "extraFields": [{"label": "Discharged", "value": "April 2025"}],
    }


def test_vague_encounter_type_gets_its_reason():
    visit_type = build_concept("185347001", "Encounter for problem (procedure)", SNOMED)

    document = convert_document(
        {**ENCOUNTER, "type": [visit_type], "reasonCode": [{"text": "Gout"}]}
    )

    assert document["title"] == "Encounter for problem: Gout"

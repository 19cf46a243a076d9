import pytest

from gateway.fhir.mappers.allergy_intolerance import EXPOSURE_RISK_URL
from tests.fhir.bundles import SNOMED, build_concept, build_resource, convert_facts, list_skips
from tests.support.factories import build_citizen

PENICILLIN = build_resource("AllergyIntolerance")
LATEX = build_resource("AllergyIntolerance", id="2", code={"text": "Latex"})
REFUTED = {"verificationStatus": build_concept("refuted")}


def build_exposure_risk(risk_code):
    parts = [
        {"url": "substance", "valueCodeableConcept": {"text": "Latex"}},
        {"url": "exposureRisk", "valueCodeableConcept": build_concept(risk_code)},
    ]
    return {"code": None, "extension": [{"url": EXPOSURE_RISK_URL, "extension": parts}]}


@pytest.fixture
def get_facts(phone):
    async def list_facts(list_name="allergies"):
        profile = (await phone.get("/profiles")).json()["items"][0]
        return [(fact["name"], fact["detail"]) for fact in profile["clinicalSummary"][list_name]]

    return list_facts


@pytest.fixture
def enrol_allergy(family, record_system):
    async def enrol_citizen(**allergy):
        await record_system.enrol_citizens(build_citizen(clinicalSummary={"allergies": [allergy]}))

    return enrol_citizen


def test_allergy_has_risk_and_reaction():
    reaction = {"manifestation": [{"text": "Hives"}], "severity": "severe"}

    facts = convert_facts(
        "allergies", {**PENICILLIN, "criticality": "high", "reaction": [reaction]}
    )

    assert facts == [
        {"name": "Penicillin", "detail": "High risk · Hives (severe)", "status": "active"}
    ]


@pytest.mark.parametrize(
    ("overrides", "expected_name"),
    [
        ({"code": None}, "Allergy (substance not recorded)"),
        ({"code": build_concept("7980")}, "Name not recorded (code 7980)"),
        ({"code": None, "reaction": [{"substance": {"text": "Egg"}}]}, "Egg"),
        ({"code": {"text": "Egg\ud800"}}, "Egg"),
        (build_exposure_risk("known-reaction-risk"), "Latex"),
        ({"reaction": "rash"}, "Penicillin"),
        ({"modifierExtension": [{"url": "urn:x"}]}, "Penicillin"),
        ({"clinicalStatus": build_concept("resolved")}, "Penicillin"),
        ({"verificationStatus": build_concept("unconfirmed")}, "Penicillin (not confirmed)"),
    ],
)
def test_incomplete_allergy_is_listed(overrides, expected_name):
    [fact] = convert_facts("allergies", {**PENICILLIN, **overrides})

    assert fact["name"] == expected_name


def test_contained_allergy_is_listed():
    assert len(convert_facts("allergies", build_resource("List", contained=[PENICILLIN]))) == 1


@pytest.mark.parametrize(
    ("resource_type", "overrides", "expected_reason"),
    [
        ("AllergyIntolerance", REFUTED, "refuted"),
        (
            "AllergyIntolerance",
            {"code": build_concept("716186003", system=SNOMED)},
            "absenceStatement",
        ),
        ("AllergyIntolerance", build_exposure_risk("no-known-reaction-risk"), "absenceStatement"),
        ("Condition", {"verificationStatus": build_concept("entered-in-error")}, "enteredInError"),
        ("Condition", {"clinicalStatus": build_concept("resolved")}, "notActive"),
        ("Condition", {"clinicalStatus": {"text": "Resolved"}}, "notActive"),
        ("Condition", {"clinicalStatus": None, "abatementString": "In 2010"}, "notActive"),
        ("MedicationStatement", {"status": "not-taken"}, "notDone"),
    ],
)
def test_statement_that_is_no_fact_is_reported(resource_type, overrides, expected_reason):
    resource = build_resource(resource_type, **overrides)

    assert list_skips(resource) == [(resource_type, expected_reason, 1)]


def test_condition_has_its_onset():
    facts = convert_facts("conditions", build_resource("Condition", onsetDateTime="2016-03"))

    assert facts == [{"name": "Asthma", "detail": "Since March 2016", "status": "active"}]


def test_medication_statement_has_dosage_and_status():
    statement = build_resource("MedicationStatement", status="stopped", dosage=[{"text": "5 mg"}])

    facts = convert_facts("medications", statement)

    assert facts == [{"name": "Warfarin", "detail": "5 mg", "status": "stopped"}]


async def test_later_bundle_keeps_earlier_allergies(import_bundle, get_facts):
    await import_bundle(PENICILLIN)

    await import_bundle(LATEX)

    assert await get_facts() == [("Latex", None), ("Penicillin", None)]


async def test_earlier_bundle_again_changes_nothing(import_bundle, phone):
    await import_bundle(PENICILLIN)
    await import_bundle(LATEX)
    revisions = (await phone.get("/revisions")).json()

    await import_bundle(PENICILLIN)

    assert (await phone.get("/revisions")).json() == revisions


async def test_childs_new_allergy_reaches_parent(import_bundle, phone):
    revision = (await phone.get("/revisions")).json()["citizenRevision"]

    child = build_resource("Patient", birthDate="2019-09-12")
    await import_bundle(PENICILLIN, citizen_id="c-nikola", patient=child)

    assert (await phone.get("/revisions")).json()["citizenRevision"] == revision + 1


async def test_same_allergy_is_listed_once(enrol_allergy, import_bundle, get_facts):
    await enrol_allergy(name="penicillin", detail="Anaphylaxis")

    await import_bundle(PENICILLIN)

    assert await get_facts() == [("penicillin", "Anaphylaxis")]


async def test_disagreeing_details_are_both_kept(enrol_allergy, import_bundle, get_facts):
    await enrol_allergy(name="Penicillin", detail="Anaphylaxis")

    await import_bundle({**PENICILLIN, "note": [{"text": "Rash"}]})

    assert await get_facts() == [("Penicillin", "Anaphylaxis"), ("Penicillin", "Rash")]


async def test_refutation_removes_imported_allergy(import_bundle, get_facts):
    await import_bundle(PENICILLIN)

    await import_bundle({**PENICILLIN, **REFUTED})

    assert await get_facts() == []


async def test_refutation_keeps_allergy_of_another_resource(import_bundle, get_facts):
    await import_bundle(PENICILLIN, {**PENICILLIN, "id": "2"})

    await import_bundle({**PENICILLIN, **REFUTED})

    assert await get_facts() == [("Penicillin", None)]


async def test_refutation_keeps_allergy_from_enrolment(enrol_allergy, import_bundle, get_facts):
    await enrol_allergy(name="Penicillin")
    await import_bundle(PENICILLIN)

    await import_bundle({**PENICILLIN, **REFUTED})

    assert await get_facts() == [("Penicillin", None)]


async def test_enrolment_keeps_imported_allergy(enrol_allergy, import_bundle, get_facts):
    await import_bundle(PENICILLIN)

    await enrol_allergy(name="Egg")

    assert await get_facts() == [("Egg", None), ("Penicillin", None)]


async def test_resolved_condition_leaves_summary(import_bundle, get_facts):
    await import_bundle(build_resource("Condition"))

    await import_bundle(build_resource("Condition", clinicalStatus=build_concept("resolved")))

    assert await get_facts("conditions") == []

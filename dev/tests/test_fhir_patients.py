import json

from dev.fake_record_system.fhir_patients import build_enrolment

PATIENT = {"name": [{"given": ["Test"], "family": "Citizen"}], "birthDate": "1950-02-03"}


def build_bundle(bundle_id, patient):
    entries = [{"resource": {"resourceType": "Patient", **patient}}]
    return json.dumps({"resourceType": "Bundle", "id": bundle_id, "entry": entries}).encode()


def test_enrols_the_patient_by_name_and_birth_date():
    enrolment = build_enrolment(build_bundle("a", PATIENT))

    assert (enrolment["displayName"], enrolment["birthDate"]) == ("Test Citizen", "1950-02-03")


def test_bundles_about_one_patient_share_a_record():
    first, second = (build_enrolment(build_bundle(name, PATIENT)) for name in "ab")

    assert first["citizenId"] == second["citizenId"]


def test_bundles_about_anonymous_patients_get_separate_records():
    first, second = (build_enrolment(build_bundle(name, {})) for name in "ab")

    assert first["citizenId"] != second["citizenId"]

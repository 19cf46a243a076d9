from datetime import date

import pytest

from gateway.fhir.errors import PatientMismatchError, SeveralPatientsError
from gateway.fhir.patient import read_patient_identity
from tests.fhir.bundles import (
    UTC_TIME,
    build_reference,
    build_resource,
    convert_document,
    convert_documents,
    convert_resources,
    encode_bundle,
    list_skips,
)

CLINIC = build_resource(
    "Organization", subject=None, name="City Clinic", identifier=[{"system": "urn:x", "value": "7"}]
)
UUID_URL = "urn:uuid:0a5e3f4c-0000-4000-8000-000000000001"


@pytest.mark.parametrize(
    ("full_url", "reference"),
    [
        (UUID_URL, build_reference(UUID_URL)),
        (None, build_reference("Organization/1")),
        (None, build_reference("Organization/1/_history/2")),
        (None, build_reference("https://a.test/Organization/1")),
        ("https://a.test/Organization/1", build_reference("Organization/1")),
        (None, build_reference("Organization?identifier=urn:x|7")),
        (None, build_reference("Organization?identifier=urn%3Ax%7C7")),
        (None, {"identifier": {"system": "urn:x", "value": "7"}}),
        (None, {"reference": "Organization/absent", "display": "City Clinic"}),
    ],
)
def test_reference_is_resolved(full_url, reference):
    encounter = build_resource("Encounter", serviceProvider=reference)

    document = convert_document(encounter, {"fullUrl": full_url, "resource": CLINIC})

    assert document["facilityName"] == "City Clinic"


def test_contained_reference_is_resolved():
    encounter = build_resource(
        "Encounter", serviceProvider=build_reference("#1"), contained=[CLINIC]
    )

    assert convert_document(encounter)["facilityName"] == "City Clinic"


def test_relative_reference_stays_on_its_own_server():
    encounter = build_resource("Encounter", serviceProvider=build_reference("Organization/1"))

    document = convert_document(
        {"fullUrl": "https://a.test/Organization/1", "resource": {**CLINIC, "name": "Other"}},
        {"fullUrl": "https://b.test/Organization/1", "resource": CLINIC},
        {"fullUrl": "https://b.test/Encounter/1", "resource": encounter},
    )

    assert document["facilityName"] == "City Clinic"


def test_dangling_reference_shows_no_url():
    reference = {"reference": UUID_URL, "display": UUID_URL}

    document = convert_document(build_resource("Encounter", serviceProvider=reference))

    assert document["facilityName"] == ""


def test_contained_service_request_is_not_a_referral():
    claim = build_resource("Claim", contained=[build_resource("ServiceRequest")])

    assert convert_documents(claim) == []


def test_nested_bundle_is_flattened():
    nested = {"resourceType": "Bundle", "entry": [{"resource": build_resource("Encounter")}]}

    assert convert_document(nested)["title"] == "Check-up"


def test_latest_version_of_repeated_resource_is_imported():
    older = build_resource("ServiceRequest", meta={"lastUpdated": "2025-01-01T00:00:00Z"})
    newer = {**older, "status": "revoked", "meta": {"lastUpdated": "2025-02-01T00:00:00Z"}}

    assert convert_document(older, newer)["status"] == "cancelled"


def test_resources_that_share_an_identifier_stay_separate():
    first = build_resource("Immunization", id=None, identifier=[{"value": "visit-1"}])

    assert len(convert_documents(first, {**first, "vaccineCode": {"text": "Polio"}})) == 2


@pytest.mark.parametrize(
    ("item", "expected_skip"),
    [
        ({"resource": "text"}, ("Unknown", "invalid")),
        (build_resource("Encounter", status="sleeping"), ("Encounter", "invalid")),
        (build_resource("Encounter", period=None), ("Encounter", "noDate")),
        (build_resource("Encounter", type=[{"text": "x" * 300_000}]), ("Encounter", "tooLarge")),
        (build_resource("CarePlan", modifierExtension=[{}]), ("CarePlan", "modifierExtension")),
        (
            build_resource("CarePlan", subject={"reference": "Group/1"}),
            ("CarePlan", "otherSubject"),
        ),
        (build_resource("Immunization", vaccineCode=None), ("Immunization", "noName")),
        (build_resource("Claim", subject=build_reference(UUID_URL)), ("Claim", "otherSubject")),
        (build_resource("Procedure"), ("Procedure", "noEncounter")),
        (build_resource("MedicationDispense"), ("MedicationDispense", "noPrescription")),
    ],
)
def test_skipped_resource_is_reported_with_its_reason(item, expected_skip):
    assert list_skips(item) == [(*expected_skip, 1)]


@pytest.mark.parametrize(
    ("value", "expected_issued_at", "expected_precision"),
    [
        ("2019", "2019-01-01T00:00:00Z", "year"),
        ("2019-07", "2019-07-01T00:00:00Z", "month"),
        ("2019-07-15", "2019-07-15T00:00:00Z", "day"),
        ("2019-07-15T23:30:00", "2019-07-15T00:00:00Z", "day"),
        ("2025-03-04T11:12:00.0000000+02:00", UTC_TIME, None),
        ("2016-12-31T23:59:60Z", "2016-12-31T23:59:59Z", None),
    ],
)
def test_date_keeps_its_precision(value, expected_issued_at, expected_precision):
    document = convert_document(build_resource("Immunization", occurrenceDateTime=value))

    assert document["issuedAt"] == expected_issued_at
    assert document["payload"].get("issuedAtPrecision") == expected_precision


@pytest.mark.parametrize(
    "item",
    [
        build_resource("Patient", id="other"),
        build_resource("Claim", subject=build_reference("Patient/other")),
        build_resource(
            "Encounter",
            subject=build_reference("#maria"),
            contained=[build_resource("Patient", name=[{"text": "Another Person"}])],
        ),
    ],
    ids=["entry", "relative", "contained"],
)
def test_second_patient_rejects_bundle(item):
    with pytest.raises(SeveralPatientsError):
        convert_resources(item)


@pytest.mark.parametrize("birth_date", ["1989-03-07", "1989-04", "1990", "06.03.1989"])
def test_contradicting_birth_date_rejects_bundle(birth_date):
    with pytest.raises(PatientMismatchError):
        convert_resources(patient=build_resource("Patient", birthDate=birth_date))


@pytest.mark.parametrize("birth_date", ["1989-03", "1989", None])
def test_partial_birth_date_is_accepted(birth_date):
    patient = build_resource("Patient", birthDate=birth_date)

    assert len(convert_documents(build_resource("Encounter"), patient=patient)) == 1


def test_bundle_without_patient_entry_is_accepted():
    assert len(convert_documents(patient=build_resource("Encounter"))) == 1


def test_patient_identity_has_current_name():
    names = [{"use": "maiden", "family": "Old"}, {"given": ["Мария"], "family": "Тестова"}]

    identity = read_patient_identity(encode_bundle(patient=build_resource("Patient", name=names)))

    assert identity == ("Мария Тестова", date(1989, 3, 6))

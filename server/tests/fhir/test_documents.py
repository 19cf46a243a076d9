import pytest

from tests.fhir.bundles import (
    UTC_TIME,
    build_reference,
    build_resource,
    convert_document,
    convert_documents,
    list_skips,
)

ENCOUNTER = build_resource("Encounter")
IN_ENCOUNTER = {"encounter": build_reference("Encounter/1")}
REQUEST = build_resource("MedicationRequest")


def test_practitioner_role_gives_issuer_and_facility():
    role = build_resource(
        "PractitionerRole",
        practitioner=build_reference("Practitioner/1"),
        organization={"display": "City Clinic"},
    )
    doctor = build_resource("Practitioner", name=[{"prefix": ["Dr."], "family": "Test"}])

    document = convert_document(
        {**REQUEST, "requester": build_reference("PractitionerRole/1")}, role, doctor
    )

    assert (document["issuerName"], document["facilityName"]) == ("Dr. Test", "City Clinic")


def test_document_inherits_from_its_encounter():
    _, prescription = convert_documents(
        {**ENCOUNTER, "serviceProvider": {"display": "City Clinic"}},
        {**REQUEST, "authoredOn": None, **IN_ENCOUNTER},
    )

    assert (prescription["issuedAt"], prescription["facilityName"]) == (UTC_TIME, "City Clinic")


def test_document_links_to_its_encounter():
    visit, prescription = convert_documents(ENCOUNTER, {**REQUEST, **IN_ENCOUNTER})

    assert prescription["payload"]["relatedDocumentIds"] == [visit["id"]]


@pytest.mark.parametrize(
    ("resource_type", "overrides", "expected_status"),
    [
        ("Encounter", {"status": "in-progress"}, "open"),
        ("Encounter", {"status": "cancelled"}, "cancelled"),
        ("Encounter", {"status": "unknown"}, ""),
        ("MedicationRequest", {"status": "on-hold"}, "On hold"),
        ("MedicationRequest", {"intent": "proposal"}, "Proposed"),
        ("Immunization", {"status": "not-done"}, "notDone"),
        ("ServiceRequest", {"status": "revoked"}, "cancelled"),
        ("CarePlan", {"status": "revoked"}, "cancelled"),
    ],
)
def test_status_is_mapped(resource_type, overrides, expected_status):
    assert convert_document(build_resource(resource_type, **overrides))["status"] == expected_status


@pytest.mark.parametrize("resource_type", ["MedicationRequest", "ServiceRequest"])
@pytest.mark.parametrize(
    ("overrides", "expected_reason"),
    [
        ({"status": "draft"}, "draft"),
        ({"status": "entered-in-error"}, "enteredInError"),
        ({"doNotPerform": True}, "doNotPerform"),
    ],
)
def test_request_that_orders_nothing_is_skipped(resource_type, overrides, expected_reason):
    resource = build_resource(resource_type, **overrides)

    assert list_skips(resource) == [(resource_type, expected_reason, 1)]


def test_service_request_becomes_referral():
    request = build_resource(
        "ServiceRequest", performerType={"text": "Radiology"}, reasonCode=[{"text": "Cough"}]
    )

    assert convert_document(request)["payload"] == {
        "specialty": "Radiology",
        "reason": "Cough",
        "requestedServices": ["Chest X-ray"],
    }


@pytest.mark.parametrize(
    ("detail", "expected_activities"),
    [
        ({"scheduledString": "Daily"}, [{"name": "Running", "frequency": "Daily"}]),
        ({"doNotPerform": True}, [{"name": "Avoid: Running"}]),
        ({"status": "stopped"}, [{"name": "Running (ended)"}]),
        ({"status": "cancelled"}, None),
    ],
)
def test_care_plan_activity_is_mapped(detail, expected_activities):
    plan = build_resource(
        "CarePlan", activity=[{"detail": {"code": {"text": "Running"}, **detail}}]
    )

    assert convert_document(plan)["payload"].get("activities") == expected_activities


def test_readable_identifier_is_document_number():
    identifiers = [{"value": "urn:oid:1.2.3"}, {"value": "RX-2041"}]

    document = convert_document({**REQUEST, "identifier": identifiers})

    assert document["payload"]["documentNumber"] == "RX-2041"

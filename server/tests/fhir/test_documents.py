import pytest

from tests.fhir.bundles import (
    ICD_10,
    SNOMED,
    TIME,
    UTC_TIME,
    build_concept,
    build_quantity,
    build_reference,
    build_resource,
    convert_document,
    convert_documents,
    list_skips,
)

ENCOUNTER = build_resource("Encounter")
IN_ENCOUNTER = {"encounter": build_reference("Encounter/1")}
ASTHMA = build_resource("Condition", code=build_concept("J45", "Asthma", ICD_10), **IN_ENCOUNTER)
REQUEST = build_resource("MedicationRequest")


def convert_dose(dosage, language="en"):
    document = convert_document({**REQUEST, "dosageInstruction": [dosage]}, language=language)
    return document["payload"]["items"][0]["dose"]


def build_timing(**repeat):
    return {"timing": {"repeat": repeat}}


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

    assert (document["diagnosisCodes"], document["payload"]["diagnoses"]) == (
        [],
        [{"name": "Asthma"}],
    )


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
    visit, prescription = convert_documents(
        {**ENCOUNTER, "serviceProvider": {"display": "City Clinic"}},
        {**REQUEST, "authoredOn": None, **IN_ENCOUNTER},
    )

    assert (prescription["issuedAt"], prescription["facilityName"]) == (UTC_TIME, "City Clinic")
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


@pytest.mark.parametrize(
    ("dispenses", "expected"),
    [
        ([], None),
        ([build_resource("MedicationDispense")], True),
        ([build_resource("MedicationDispense", status="declined")], None),
    ],
)
def test_only_completed_dispense_marks_item_dispensed(dispenses, expected):
    document = convert_document({**REQUEST, "status": "completed"}, *dispenses)

    assert document["payload"]["items"][0].get("dispensed") is expected


def test_smaller_dispensed_quantity_is_partial():
    request = {**REQUEST, "dispenseRequest": {"quantity": build_quantity(60, "tablets")}}
    dispense = build_resource("MedicationDispense", quantity=build_quantity(30, "tablets"))

    assert convert_document(request, dispense)["status"] == "partiallyDispensed"


def test_prescription_has_supply_details():
    supply = {
        "quantity": build_quantity(60, "tablets"),
        "numberOfRepeatsAllowed": 0,
        "validityPeriod": {"end": "2025-06-01T00:30:00+03:00"},
    }

    assert convert_document({**REQUEST, "dispenseRequest": supply})["payload"] == {
        "items": [{"medicineName": "Salbutamol", "quantity": 60, "quantityUnit": "tablets"}],
        "validUntil": "2025-06-01",
        "repeatCount": 0,
    }


@pytest.mark.parametrize(
    ("medication", "expected_name"),
    [
        ({"code": build_concept("1", "Ventolin")}, "Ventolin"),
        ({"ingredient": [{"itemCodeableConcept": {"text": "Zinc oxide"}}]}, "Zinc oxide"),
        ({"code": build_concept("R03AC02")}, "Name not recorded (code R03AC02)"),
    ],
)
def test_referenced_medication_names_prescription(medication, expected_name):
    request = {
        **REQUEST,
        "medicationCodeableConcept": None,
        "medicationReference": build_reference("Medication/1"),
    }

    document = convert_document(request, build_resource("Medication", **medication))

    assert document["title"] == expected_name


@pytest.mark.parametrize(
    ("dosage", "expected_dose"),
    [
        (
            {"text": "1 at night", **build_timing(frequency=1, period=1, periodUnit="d")},
            "1 at night",
        ),
        ({"text": "1 daily", "patientInstruction": "With water"}, "1 daily\nWith water"),
        ({"doseAndRate": [{"doseQuantity": build_quantity(0.25, "mg")}]}, "0.25 mg"),
        ({"asNeededCodeableConcept": {"text": "pain"}}, "As needed (pain)"),
        (build_timing(frequency=1, period=1, periodUnit="wk"), "Once a week"),
        (build_timing(frequency=2, frequencyMax=3, period=1, periodUnit="d"), "2–3 times a day"),
        (build_timing(frequency=1, period=4, periodMax=6, periodUnit="h"), "Every 4–6 hours"),
        (build_timing(period=1, periodUnit="d", when=["MORN", "HS"]), "In the morning, at bedtime"),
        (build_timing(dayOfWeek=["mon"], timeOfDay=["08:00:00"]), "Monday, 08:00"),
        (build_timing(boundsDuration={"value": 7, "code": "d"}), "For 7 days"),
        (build_timing(frequency=2, frequencyMax=3), "2–3 times"),
        (build_timing(when=["HS"], offset=30), "30 minutes before bedtime"),
        (build_timing(when=["AC"], offset=15), "15 minutes before meals"),
        ({"site": {"text": "Left eye"}}, "Left eye"),
        (
            {
                "doseAndRate": [
                    {
                        "type": build_concept("calculated"),
                        "doseQuantity": build_quantity(10, "mg/kg"),
                    },
                    {"type": build_concept("ordered"), "doseQuantity": build_quantity(200, "mg")},
                ]
            },
            "200 mg",
        ),
    ],
)
def test_dosage_is_written_as_text(dosage, expected_dose):
    assert convert_dose(dosage) == expected_dose


def test_modifier_extension_on_dosage_skips_request():
    request = {**REQUEST, "dosageInstruction": [{"modifierExtension": [{"url": "urn:x"}]}]}

    assert list_skips(request) == [("MedicationRequest", "modifierExtension", 1)]


def test_dosage_is_in_citizens_language():
    dosage = build_timing(frequency=1, period=8, periodUnit="h", when=["PC"])

    assert convert_dose(dosage, language="bg") == "На всеки 8 часа, след хранене"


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


def test_vague_encounter_type_gets_its_reason():
    visit_type = build_concept("185347001", "Encounter for problem (procedure)", SNOMED)

    document = convert_document(
        {**ENCOUNTER, "type": [visit_type], "reasonCode": [{"text": "Gout"}]}
    )

    assert document["title"] == "Encounter for problem: Gout"


def test_readable_identifier_is_document_number():
    identifiers = [{"value": "urn:oid:1.2.3"}, {"value": "RX-2041"}]

    document = convert_document({**REQUEST, "identifier": identifiers})

    assert document["payload"]["documentNumber"] == "RX-2041"

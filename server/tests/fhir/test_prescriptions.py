import pytest

from tests.fhir.bundles import (
    build_concept,
    build_quantity,
    build_reference,
    build_resource,
    convert_document,
    list_skips,
)

REQUEST = build_resource("MedicationRequest")


def convert_dose(dosage, language="en"):
    document = convert_document({**REQUEST, "dosageInstruction": [dosage]}, language=language)
    return document["payload"]["items"][0]["dose"]


def build_timing(**repeat):
    return {"timing": {"repeat": repeat}}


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

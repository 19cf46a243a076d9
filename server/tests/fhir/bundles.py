"""Small FHIR resources with valid defaults. A keyword set to None removes its element."""

import json
from datetime import date

from gateway.citizens.service import RecordHolder
from gateway.fhir.conversion import convert_bundle

TIME = "2025-03-04T11:12:00+02:00"
UTC_TIME = "2025-03-04T09:12:00Z"
OLDER, NEWER = "2025-03-05T10:00:00Z", "2025-03-06T10:00:00Z"
SUBJECT = {"reference": "Patient/maria"}
ICD_10 = "http://hl7.org/fhir/sid/icd-10"
SNOMED = "http://snomed.info/sct"


def build_concept(code=None, display=None, system=None):
    return {"coding": [{"system": system, "code": code, "display": display}]}


def build_reference(url):
    return {"reference": url}


def build_quantity(value, unit="g/L", **overrides):
    return {"value": value, "unit": unit, **overrides}


DEFAULTS = {
    "Patient": {
        "id": "maria",
        "subject": None,
        "name": [{"given": ["Maria"], "family": "Test"}],
        "birthDate": "1989-03-06",
    },
    "Encounter": {
        "status": "finished",
        "class": {"code": "AMB"},
        "type": [{"text": "Check-up"}],
        "period": {"start": TIME},
    },
    "Condition": {"clinicalStatus": build_concept("active"), "code": {"text": "Asthma"}},
    "Procedure": {"status": "completed", "code": {"text": "Spirometry"}},
    "MedicationRequest": {
        "status": "active",
        "intent": "order",
        "authoredOn": TIME,
        "medicationCodeableConcept": {"text": "Salbutamol"},
    },
    "MedicationDispense": {
        "status": "completed",
        "authorizingPrescription": [build_reference("MedicationRequest/1")],
    },
    "MedicationStatement": {"status": "active", "medicationCodeableConcept": {"text": "Warfarin"}},
    "Immunization": {
        "status": "completed",
        "vaccineCode": {"text": "Tetanus vaccine"},
        "occurrenceDateTime": TIME,
    },
    "ServiceRequest": {
        "status": "active",
        "intent": "order",
        "code": {"text": "Chest X-ray"},
        "authoredOn": TIME,
    },
    "CarePlan": {"status": "active", "intent": "plan", "title": "Asthma plan", "created": TIME},
    "DiagnosticReport": {
        "status": "final",
        "category": [build_concept("LAB")],
        "code": {"text": "Blood count"},
        "effectiveDateTime": TIME,
        "result": [build_reference("Observation/1")],
    },
    "Observation": {
        "status": "final",
        "category": [build_concept("laboratory")],
        "code": {"text": "Hemoglobin"},
        "effectiveDateTime": TIME,
        "valueQuantity": build_quantity(112),
    },
    "AllergyIntolerance": {
        "clinicalStatus": build_concept("active"),
        "code": {"text": "Penicillin"},
    },
}


def build_resource(resource_type, **overrides):
    defaults = {"resourceType": resource_type, "id": "1", "subject": SUBJECT}
    resource = {**defaults, **DEFAULTS.get(resource_type, {}), **overrides}
    return {name: value for name, value in resource.items() if value is not None}


def encode_bundle(*items, patient=None, **overrides):
    """Each item is a resource, or an entry. The patient is the last entry."""
    items = [*items, patient or build_resource("Patient")]
    entries = [item if "resource" in item else {"resource": item} for item in items]
    bundle = {"resourceType": "Bundle", "type": "collection", "entry": entries, **overrides}
    return json.dumps(bundle).encode()


def convert_resources(*items, language="en", **options):
    holder = RecordHolder("p-maria", date(1989, 3, 6), language)
    return convert_bundle(encode_bundle(*items, **options), holder)


def convert_documents(*items, **options):
    documents = convert_resources(*items, **options).documents.values()
    return [document.model_dump(mode="json", exclude_unset=True) for document in documents]


def convert_document(*items, **options):
    [document] = convert_documents(*items, **options)
    return document


def convert_facts(list_name, *items):
    return [
        fact.model_dump(exclude_none=True)
        for fact in convert_resources(*items).facts[list_name].values()
    ]


def list_skips(*items):
    return [
        (skip.resource_type, skip.reason, skip.count) for skip in convert_resources(*items).skipped
    ]

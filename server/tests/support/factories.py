"""Request bodies with valid defaults."""


def build_citizen(name="maria", **overrides):
    return {
        "citizenId": f"c-{name}",
        "profileId": f"p-{name}",
        "displayName": name.title(),
        "birthDate": "1989-03-06",
        **overrides,
    }


def build_document(document_id="doc-1", **overrides):
    return {
        "id": document_id,
        "profileId": "p-maria",
        "type": "labResult",
        "issuedAt": "2025-03-04T09:12:00Z",
        "title": "Complete blood count",
        "issuerName": "Lab 3",
        "facilityName": "City Lab",
        "status": "final",
        "diagnosisCodes": ["D50.9"],
        "payload": {
            "analytes": [
                {"name": "Hemoglobin", "value": 112, "unit": "g/L", "refLow": 120, "refHigh": 160}
            ]
        },
        **overrides,
    }

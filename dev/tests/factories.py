PROFILE = {
    "id": "p-1",
    "citizenId": "c-1",
    "displayName": "Test Citizen",
    "birthDate": "1989-03-06",
    "relation": "self",
    "parentCitizenId": None,
    "clinicalSummary": {},
}


def build_document(document_id, **fields):
    return {
        "id": document_id,
        "profileId": "p-1",
        "type": "examination",
        "issuedAt": "2025-03-04T09:12:00Z",
        "title": "Check-up",
        "issuerName": "Test Doctor",
        "facilityName": "Test Clinic",
        "status": "completed",
        "payload": {},
        **fields,
    }

"""The routes that the record system calls."""

import json

from gateway.schemas import MAX_BATCH_ITEMS
from tests.fhir.bundles import DEFAULTS, TIME, build_resource, encode_bundle
from tests.support.factories import build_citizen, build_document
from tests.support.notifications import TEXTS
from tests.support.reports import save_contacts
from tests.support.route_calls.call import RouteCall, register_call_factory

PDF_CONTENT = b"%PDF-1.7\n"
MAX_ATTACHMENT_KILOBYTES = 5000
MAX_ENCOUNTER_COUNT = 400
PRESCRIPTION_PAYLOAD = {
    "items": [{"medicineName": "Salbutamol", "quantity": 1.5, "dispensed": False}],
    "validUntil": "2025-04-04",
    "repeatCount": 2,
    "diagnoses": [{"code": "J45", "name": "Asthma"}],
    "relatedDocumentIds": ["doc-1"],
    "extraFields": [{"label": "Copayment", "value": 25}],
}


@register_call_factory("POST /record-system/citizens")
async def prepare_citizens(household):
    names = household.generate_ids(MAX_BATCH_ITEMS // 2)
    children = [build_citizen(f"{name}-child") for name in names]
    parents = [
        build_citizen(
            name,
            email=f"{name}@example.org",
            language="bg",
            childCitizenIds=[f"c-{name}-child"],
            clinicalSummary={"allergies": [{"name": "Penicillin", "detail": "Rash"}]},
        )
        for name in names
    ]
    return RouteCall(household.record_system, body={"citizens": [*parents, *children]})


@register_call_factory("POST /record-system/citizens/{citizenId}/pairing-codes")
async def prepare_pairing_code(household):
    return RouteCall(household.record_system, {"citizenId": household.citizen_id})


@register_call_factory("DELETE /record-system/citizens/{citizenId}/devices")
async def prepare_revocation(household):
    # Another citizen, because the household's own phone must stay linked.
    citizen = build_citizen(household.generate_id())
    await household.record_system.enrol_citizens(citizen)
    for _ in household.generate_ids(10):
        payload = await household.record_system.create_pairing_payload(citizen["citizenId"])
        await household.client.post("/link", json={"payload": payload})
    return RouteCall(household.record_system, {"citizenId": citizen["citizenId"]})


@register_call_factory("POST /record-system/documents")
async def prepare_documents(household):
    fields = {"profileId": household.profile_id, "updatedAt": TIME}
    documents = [
        build_document(
            household.generate_id(), type="prescription", payload=PRESCRIPTION_PAYLOAD, **fields
        ),
        *(build_document(item, **fields) for item in household.generate_ids(MAX_BATCH_ITEMS - 1)),
    ]
    body = {"documents": documents, "sendNotifications": True}
    return RouteCall(household.record_system, body=body)


@register_call_factory("DELETE /record-system/documents/{id}")
async def prepare_deletion(household):
    return RouteCall(household.record_system, {"id": await household.add_document()})


@register_call_factory("POST /record-system/documents/{id}/attachments")
async def prepare_attachment(household):
    return RouteCall(
        household.record_system,
        {"id": await household.add_document()},
        file=PDF_CONTENT + bytes(1024 * min(household.size, MAX_ATTACHMENT_KILOBYTES)),
        file_name="letter.pdf",
    )


@register_call_factory("POST /record-system/citizens/{citizenId}/fhir-bundles")
async def prepare_bundle(household):
    resources = [
        *(
            build_resource(resource_type, id=household.generate_id())
            for resource_type in DEFAULTS
            if resource_type != "Patient"
        ),
        *(
            build_resource("Encounter", id=encounter_id)
            for encounter_id in household.generate_ids(MAX_ENCOUNTER_COUNT)
        ),
        build_resource("Condition", id="new", code={"text": household.generate_id()}),
    ]
    return RouteCall(
        household.record_system,
        {"citizenId": household.citizen_id},
        file=json.loads(encode_bundle(*resources, timestamp=TIME)),
        file_name="bundle.json",
    )


@register_call_factory("POST /record-system/reports/{id}/status")
async def prepare_status(household):
    await save_contacts(household.phone)
    body = {"status": "underReview", "message": "The clinic was asked."}
    return RouteCall(household.record_system, {"id": await household.add_report()}, body=body)


@register_call_factory("POST /record-system/system-notifications")
async def prepare_system_notification(household):
    body = {"id": household.generate_id(), "citizenId": household.citizen_id, "texts": TEXTS}
    return RouteCall(household.record_system, body=body)

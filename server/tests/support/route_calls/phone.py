"""The routes that the app calls."""

from gateway.user_records.schemas import MAX_CHANGE_COUNT
from tests.support.notifications import get_notifications
from tests.support.reports import CONTACTS, save_contacts
from tests.support.route_calls.call import RouteCall, register_call_factory
from tests.support.route_calls.record_system import PDF_CONTENT
from tests.user_records.sync_requests import build_deletion, build_entry_change


@register_call_factory("POST /link")
async def prepare_link(household):
    payload = await household.record_system.create_pairing_payload(household.citizen_id)
    return RouteCall(household.client, body={"payload": payload, "deviceName": "Pixel"})


@register_call_factory("DELETE /link")
async def prepare_unlink(household):
    phone, _ = await household.link_phone()
    return RouteCall(phone)


@register_call_factory("GET /revisions")
@register_call_factory("GET /profiles")
@register_call_factory("GET /notifications")
@register_call_factory("GET /reports")
async def prepare_list(household):
    return RouteCall(household.phone)


@register_call_factory("GET /documents")
async def prepare_document_page(household):
    query = {"profileId": household.profile_id, "type": "labResult", "since": 0, "limit": 500}
    return RouteCall(household.phone, query=query)


@register_call_factory("GET /documents/{id}/attachments/{attachmentId}")
async def prepare_download(household):
    document_id = await household.add_document()
    response = await household.record_system.post(
        f"/documents/{document_id}/attachments", files={"file": PDF_CONTENT}
    )
    return RouteCall(household.phone, {"id": document_id, "attachmentId": response.json()["id"]})


@register_call_factory("POST /notifications/{id}/read")
async def prepare_read_status(household):
    return RouteCall(household.phone, {"id": (await get_notifications(household.phone))[0]["id"]})


@register_call_factory("POST /notifications/read")
async def prepare_read_statuses(household):
    ids = [item["id"] for item in await get_notifications(household.phone)]
    return RouteCall(household.phone, body={"ids": ids[: household.size]})


@register_call_factory("POST /sync")
async def prepare_sync(household):
    entry = build_entry_change(profileId=household.profile_id, recordedTime="08:30")
    changes = [
        {**entry, "id": household.generate_id(), "versionVector": {"a": 1}},
        build_deletion(id=household.generate_id()),
        *household.build_note_changes(MAX_CHANGE_COUNT - 2),
    ]
    return RouteCall(household.phone, body={"since": 0, "installationId": "a", "changes": changes})


@register_call_factory("GET /contacts")
@register_call_factory("DELETE /contacts")
async def prepare_saved_contacts(household):
    await save_contacts(household.phone)
    return RouteCall(household.phone)


@register_call_factory("PUT /contacts")
async def prepare_contacts(household):
    return RouteCall(household.phone, body=CONTACTS)


@register_call_factory("POST /reports")
async def prepare_report(household):
    await save_contacts(household.phone)
    body = {
        "id": household.generate_id(),
        "documentId": await household.add_document(),
        "comment": "I was abroad.",
    }
    return RouteCall(household.phone, body=body)


@register_call_factory("GET /library")
async def prepare_search(household):
    query = "asthma" if household.size == 1 else "high blood presure in pregnancy"
    return RouteCall(household.client, query={"q": query, "language": "en"})

"""The requests of a report's life cycle."""

CONTACTS = {"phone": "+359881234567", "email": "maria@example.org"}


async def save_contacts(phone, contacts=CONTACTS):
    (await phone.put("/contacts", json=contacts)).raise_for_status()


async def submit_report(phone, report_id="r-1", document_id="doc-1", **fields):
    return await phone.post("/reports", json={"id": report_id, "documentId": document_id, **fields})


async def change_status(record_system, status, report_id="r-1", **fields):
    return await record_system.post(
        f"/reports/{report_id}/status", json={"status": status, **fields}
    )


async def get_report_list(phone):
    return (await phone.get("/reports")).raise_for_status().json()

"""The requests that send and list notifications."""

TEXTS = {
    "en": {"title": "Flu vaccines", "body": "Ask your doctor."},
    "bg": {"title": "Ваксини срещу грип", "body": "Попитайте лекаря си."},
}


async def get_notifications(phone):
    return (await phone.get("/notifications")).raise_for_status().json()["items"]


async def send_system_notification(record_system, **overrides):
    body = {"id": "n-1", "citizenId": None, "texts": TEXTS, **overrides}
    return await record_system.post("/system-notifications", json=body)

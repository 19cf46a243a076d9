"""Builds and sends `POST /sync` requests."""

TIMESTAMP = "2026-05-04T09:12:00Z"


def build_note_change(text="Take after food", *, attributes=None, **overrides):
    return {
        "id": "note-1",
        "kind": "note",
        "baseRevision": None,
        "sequenceNumber": 1,
        "isDeleted": False,
        "attributes": {
            "profileId": "p-maria",
            "documentId": None,
            "text": text,
            "createdAt": TIMESTAMP,
            "updatedAt": TIMESTAMP,
            **(attributes or {}),
        },
        **overrides,
    }


def build_entry_change(**attributes):
    return {
        **build_note_change(id="entry-1", kind="entry"),
        "attributes": {
            "profileId": "p-maria",
            "kind": "measurement",
            "label": "weight",
            "value": "93.5",
            "unit": "kg",
            "recordedAt": "2026-05-04",
            "updatedAt": TIMESTAMP,
            **attributes,
        },
    }


def build_deletion(**overrides):
    return {**build_note_change(isDeleted=True, **overrides), "attributes": None}


async def post_sync(phone, *changes, installation_id="a", since=0):
    body = {"since": since, "installationId": installation_id, "changes": changes}
    return (await phone.post("/sync", json=body)).raise_for_status().json()


def get_texts(response):
    return [note["text"] for note in response["notes"]]


def get_statuses(response):
    return [result["status"] for result in response["results"]]

import asyncio
import shutil
from functools import partial

import pytest

from gateway.documents import attachments
from gateway.documents.ingestion import ATTACHMENT_DELETION_KIND
from gateway.outbox.service import deliver_due_messages
from tests.support.factories import build_document
from tests.support.processes import wait_until

PDF = b"%PDF-1.7\nDischarge letter\n%%EOF\n"
JPEG = b"\xff\xd8\xff\xe0 pixels"
PNG = b"\x89PNG\r\n\x1a\n pixels"
MEGABYTE = 1024 * 1024


@pytest.fixture(autouse=True)
async def document(family, record_system):
    await record_system.ingest_documents(build_document(profileId="p-nikola"))


@pytest.fixture
def directory(app):
    return app.state.settings.attachment_directory


@pytest.fixture
def upload(record_system):
    async def post(content=PDF, file_name="letter.pdf", document_id="doc-1"):
        return await record_system.post(
            f"/documents/{document_id}/attachments", files={"file": (file_name, content)}
        )

    return post


@pytest.fixture
async def download_url(upload):
    return f"/documents/doc-1/attachments/{(await upload()).json()['id']}"


def list_files(directory):
    return [path for path in directory.rglob("*") if path.is_file()]


async def get_attachments(phone):
    response = await phone.get("/documents", params={"profileId": "p-nikola"})
    return response.json()["items"][0]["attachments"]


async def test_attachment_is_listed_on_its_document(upload, phone):
    attachment_id = (await upload()).json()["id"]

    assert await get_attachments(phone) == [
        {
            "id": attachment_id,
            "fileName": "letter.pdf",
            "contentType": "application/pdf",
            "byteCount": len(PDF),
        }
    ]


async def test_upload_increments_profile_revision(upload, phone):
    await upload()

    assert (await phone.get("/revisions")).json()["profileRevisions"]["p-nikola"] == 2


async def test_parent_downloads_attachment(download_url, phone):
    response = await phone.get(download_url)

    assert response.content == PDF
    assert response.headers["content-type"] == "application/pdf"
    assert response.headers["content-disposition"] == 'attachment; filename="letter.pdf"'
    assert response.headers["cache-control"] == "no-store"


async def test_unrelated_citizen_gets_404(download_url, link_phone):
    other_phone = await link_phone("c-georgi")

    assert (await other_phone.get(download_url)).status_code == 404


async def test_attachment_is_not_served_under_another_document(download_url, record_system, phone):
    await record_system.ingest_documents(build_document("doc-2"))

    assert (await phone.get(download_url.replace("doc-1", "doc-2"))).status_code == 404


async def test_missing_file_gets_503(download_url, phone, directory):
    shutil.rmtree(directory)

    assert (await phone.get(download_url)).status_code == 503


@pytest.mark.parametrize(
    ("content", "content_type"), [(JPEG, "image/jpeg"), (PNG, "image/png")], ids=["jpeg", "png"]
)
async def test_content_decides_type(upload, content, content_type):
    assert (await upload(content, "scan.pdf")).json()["contentType"] == content_type


@pytest.mark.parametrize(
    ("uploaded_name", "expected_name"),
    [
        ("Епикриза 2025.PDF", "Епикриза 2025.pdf"),
        ("../../letter.pdf", "letter.pdf"),
        ("C:\\Scans\\letter.pdf", "letter.pdf"),
        ("letter.png", "letter.pdf"),
        ("letter\u202e.exe", "letter.exe.pdf"),
        ("..", "attachment.pdf"),
        ("信" * 100, "信" * 66 + ".pdf"),
    ],
)
async def test_file_name_is_normalized(upload, uploaded_name, expected_name):
    assert (await upload(file_name=uploaded_name)).json()["fileName"] == expected_name


@pytest.mark.parametrize(
    ("content", "expected_message"), [(b"<html></html>", "PDF, JPEG or PNG"), (b"", "empty")]
)
async def test_other_content_is_rejected(upload, content, expected_message):
    response = await upload(content)

    assert response.status_code == 422
    assert expected_message in response.json()["message"]


async def test_file_of_20_megabytes_is_served_intact(upload, phone):
    content = PDF.ljust(20 * MEGABYTE)

    attachment_id = (await upload(content)).json()["id"]

    assert (await phone.get(f"/documents/doc-1/attachments/{attachment_id}")).content == content


async def test_file_over_20_megabytes_is_rejected(upload):
    response = await upload(PDF.ljust(21 * MEGABYTE))

    assert response.status_code == 413
    assert "20 MB" in response.json()["message"]


async def test_upload_past_attachment_count_is_rejected(upload, monkeypatch):
    monkeypatch.setattr(attachments, "MAX_ATTACHMENT_COUNT", 1)
    await upload(PDF)

    assert (await upload(PNG)).status_code == 422


async def test_upload_to_unknown_document_leaves_no_file(upload, directory):
    response = await upload(document_id="doc-unknown")

    assert (response.status_code, list_files(directory)) == (404, [])


async def test_repeated_upload_changes_nothing(upload, phone, directory):
    await upload()
    revisions = (await phone.get("/revisions")).json()

    await upload()

    assert (await phone.get("/revisions")).json() == revisions
    assert len(list_files(directory)) == 1


async def test_concurrent_uploads_are_all_listed(upload, phone):
    await asyncio.gather(upload(PDF), upload(JPEG), upload(PNG))

    assert len(await get_attachments(phone)) == 3


async def test_corrected_document_keeps_attachments(upload, record_system, phone):
    await upload()

    await record_system.ingest_documents(build_document(profileId="p-nikola", status="corrected"))

    assert len(await get_attachments(phone)) == 1


async def test_attachment_of_deleted_document_gets_404(download_url, record_system, phone):
    await record_system.delete("/documents/doc-1")

    assert (await phone.get(download_url)).status_code == 404


async def test_worker_deletes_files_of_deleted_document(
    upload, record_system, start_process, directory
):
    await upload()
    await record_system.delete("/documents/doc-1")

    start_process("gateway.worker")

    await wait_until(lambda: not list_files(directory))
    assert list_files(directory) == []


async def test_pending_deletion_spares_file_that_was_sent_again(
    download_url, upload, record_system, phone, engine, directory
):
    await record_system.delete("/documents/doc-1")
    await record_system.ingest_documents(build_document(profileId="p-nikola"))
    await upload()

    deliver = partial(attachments.delete_attachment_files, directory=directory)
    await deliver_due_messages(engine, kind=ATTACHMENT_DELETION_KIND, deliver=deliver)

    assert (await phone.get(download_url)).content == PDF

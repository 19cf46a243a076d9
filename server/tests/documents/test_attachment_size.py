from tests.support.factories import build_document


async def test_file_one_byte_over_20_megabytes_is_rejected(family, record_system):
    await record_system.ingest_documents(build_document("doc-1"))
    content = b"%PDF-".ljust(20 * 1024 * 1024 + 1)

    response = await record_system.post(
        "/documents/doc-1/attachments", files={"file": ("scan.pdf", content)}
    )

    assert response.status_code == 413

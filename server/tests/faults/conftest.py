import pytest

from tests.faults.workload import WRITE_IDS, Workload
from tests.support.factories import build_document
from tests.support.reports import save_contacts


@pytest.fixture
async def workload(record_system, phone, link_phone, tls_certificate):
    """Maria reports her documents, Ivan writes notes, and Georgi receives documents."""
    await save_contacts(phone)
    await record_system.ingest_documents(*map(build_document, WRITE_IDS))
    headers_by_path = {
        "/record-system/documents": record_system.headers,
        "/reports": phone.headers,
        "/sync": (await link_phone("c-ivan")).headers,
    }
    return Workload(headers_by_path=headers_by_path, tls_context=tls_certificate.client_context)

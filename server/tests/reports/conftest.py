import pytest

from tests.support.factories import build_document
from tests.support.reports import save_contacts


@pytest.fixture(autouse=True)
async def reportable_documents(record_system, phone):
    """Maria has contact details and doc-1; her child Nikola has doc-child."""
    await save_contacts(phone)
    await record_system.ingest_documents(
        build_document("doc-1"), build_document("doc-child", profileId="p-nikola")
    )


@pytest.fixture
async def other_parent_phone(link_phone):
    phone = await link_phone("c-ivan")
    await save_contacts(phone, {"phone": "+359877654321", "email": "ivan@example.org"})
    return phone

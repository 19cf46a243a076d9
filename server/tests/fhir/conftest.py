import pytest

from tests.fhir.bundles import encode_bundle


@pytest.fixture
def post_file(family, record_system):
    async def post_content(content, citizen_id="c-maria"):
        return await record_system.post(
            f"/citizens/{citizen_id}/fhir-bundles", files={"file": ("bundle.json", content)}
        )

    return post_content


@pytest.fixture
def import_bundle(post_file):
    async def import_items(*items, citizen_id="c-maria", **options):
        response = await post_file(encode_bundle(*items, **options), citizen_id)
        return response.raise_for_status().json()

    return import_items


@pytest.fixture
def get_documents(phone):
    async def list_documents():
        return (await phone.get("/documents", params={"profileId": "p-maria"})).json()["items"]

    return list_documents

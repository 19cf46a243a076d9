import pytest

from gateway.library.ingestion import replace_topics
from gateway.library.schemas import TopicDefinition


@pytest.fixture
def load_topics(engine):
    async def replace_library(*topics):
        async with engine.begin() as connection:
            definitions = [TopicDefinition.model_validate(topic) for topic in topics]
            await replace_topics(connection, topics=definitions)

    return replace_library


@pytest.fixture
def search_ids(client):
    async def search_library(query=""):
        response = await client.get("/library", params={"q": query})
        return [topic["id"] for topic in response.raise_for_status().json()["items"]]

    return search_library

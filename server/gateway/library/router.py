from typing import Annotated

from fastapi import APIRouter, Query

from gateway.database import Connection
from gateway.defaults import DEFAULT_IF_EMPTY
from gateway.library import service
from gateway.library.schemas import LibraryTopicList
from gateway.schemas import Language

MAX_QUERY_LENGTH = 200

router = APIRouter(tags=["library"])


@router.get("/library")
async def list_topics(
    connection: Connection,
    query: Annotated[str, Query(alias="q", max_length=MAX_QUERY_LENGTH)] = "",
    language: Annotated[Language, DEFAULT_IF_EMPTY, Query()] = "en",
) -> LibraryTopicList:
    if query.strip():
        topics = await service.search_topics(connection, query=query, language=language)
    else:
        topics = await service.list_topics(connection, language=language)
    return LibraryTopicList(items=topics)

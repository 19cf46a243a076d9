"""Replaces the library's topics and their search terms."""

from collections.abc import Sequence

from sqlalchemy import ARRAY, Double, Text, delete, func, insert, literal, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.library.indexing import build_search_terms
from gateway.library.models import SearchTerm, Topic
from gateway.library.schemas import TopicDefinition


async def replace_topics(
    connection: AsyncConnection, *, topics: Sequence[TopicDefinition]
) -> set[str]:
    """Make `topics` the whole library, and return the ids of the topics that this removes."""
    # The lock serializes imports. Searches continue, and see the previous library until the commit.
    await connection.execute(text(f"LOCK TABLE {Topic.__tablename__} IN EXCLUSIVE MODE"))
    await connection.execute(delete(SearchTerm))
    previous_ids = set(await connection.scalars(delete(Topic).returning(Topic.id)))

    await connection.execute(
        insert(Topic), [topic.model_dump(mode="json", by_alias=False) for topic in topics]
    )
    for topic in topics:
        await insert_search_terms(connection, topic=topic)
    # Until autovacuum's next run, the planner would assume empty tables and scan them.
    await connection.execute(text(f"ANALYZE {Topic.__tablename__}, {SearchTerm.__tablename__}"))
    return previous_ids - {topic.id for topic in topics}


async def insert_search_terms(connection: AsyncConnection, *, topic: TopicDefinition) -> None:
    weights = build_search_terms(topic)
    rows = select(
        literal(topic.id),
        func.unnest(literal([kind for kind, _ in weights], ARRAY(Text))),
        func.unnest(literal([term for _, term in weights], ARRAY(Text))),
        func.unnest(literal(list(weights.values()), ARRAY(Double))),
    )
    await connection.execute(
        insert(SearchTerm).from_select(["topic_id", "kind", "term", "weight"], rows)
    )

"""Lists and searches topics."""

from sqlalchemy import Double, RowMapping, Text, select, text
from sqlalchemy.ext.asyncio import AsyncConnection

from gateway.library.models import Topic
from gateway.library.query_parser import parse_query
from gateway.library.schemas import LibraryTopic
from gateway.schemas import Language

MAX_RESULTS = 50
RANGE_PARAMETERS = ["word_indexes", "minor_flags", "kinds", "first_terms", "last_terms", "factors"]

RANKING = text("""
    WITH matches AS (
        SELECT word_index, is_minor, kind, topic_id, weight * factor AS score,
            bool_or(kind = 'keyword' OR (kind = 'summary' AND first_term = last_term))
                OVER (PARTITION BY word_index) AS is_known_word
        FROM unnest(
            CAST(:word_indexes AS int[]), CAST(:minor_flags AS bool[]), CAST(:kinds AS text[]),
            CAST(:first_terms AS text[]), CAST(:last_terms AS text[]), CAST(:factors AS float8[])
        ) AS ranges (word_index, is_minor, kind, first_term, last_term, factor)
        -- One index scan for each range. As a plain join, this is planned as a table scan.
        CROSS JOIN LATERAL (
            SELECT topic_id, max(weight) AS weight
            FROM library_search_terms
            WHERE kind = ranges.kind AND term BETWEEN first_term AND last_term
            GROUP BY topic_id
        ) AS terms
    ),
    word_scores AS (
        -- A word counts for less the more topics it matches.
        SELECT topic_id, is_minor, bool_or(kind <> 'summary') AS is_keyword,
            max(score) / ln(8 + count(*) OVER (PARTITION BY word_index)) AS score
        FROM matches
        -- A word that the library contains is not treated as a typo.
        WHERE kind <> 'variant' OR NOT is_known_word
        GROUP BY topic_id, word_index, is_minor
    ),
    topic_scores AS (
        SELECT topic_id, sum(score) AS score, max(sum(score)) OVER () AS best_score,
            count(*) FILTER (WHERE NOT is_minor) AS word_count,
            bool_or(is_keyword AND NOT is_minor) AS has_keyword
        FROM word_scores
        GROUP BY topic_id
    )
    SELECT topic_id, score * word_count AS score
    FROM topic_scores
    WHERE word_count = :word_count OR (has_keyword AND score > best_score / 2)
""").columns(topic_id=Text, score=Double)


async def list_topics(connection: AsyncConnection, *, language: Language) -> list[LibraryTopic]:
    rows = (await connection.execute(select(Topic))).mappings()
    topics = [build_library_topic(row, language) for row in rows]
    return sorted(topics, key=lambda topic: topic.title.casefold())


async def search_topics(
    connection: AsyncConnection, *, query: str, language: Language
) -> list[LibraryTopic]:
    """Return the topics that match `query` in any language, best match first."""
    words = parse_query(query)
    ranges = [
        (index, word.is_minor, *term_range)
        for index, word in enumerate(words)
        for term_range in word.ranges
    ]
    if not ranges:
        return []

    ranking = RANKING.bindparams(
        word_count=sum(not word.is_minor for word in words),
        **dict(zip(RANGE_PARAMETERS, zip(*ranges, strict=True), strict=True)),
    ).subquery()
    result = await connection.execute(
        select(Topic)
        .join(ranking, ranking.c.topic_id == Topic.id)
        .order_by(ranking.c.score.desc(), Topic.id)
        .limit(MAX_RESULTS)
    )
    return [build_library_topic(row, language) for row in result.mappings()]


def build_library_topic(row: RowMapping, language: Language) -> LibraryTopic:
    """Build the topic in `language`, or in another if it has no such translation."""
    topic_text = row["texts"].get(language) or next(iter(row["texts"].values()))
    return LibraryTopic(
        id=row["id"],
        category=row["category"],
        title=topic_text["title"],
        summary=topic_text["summary"],
        source_url=row["source_url"],
        code=next(iter(row["codes"]), None),
        codes=row["codes"],
    )

"""Turns a topic into weighted search terms."""

from collections.abc import Iterator
from enum import StrEnum

from gateway.library.schemas import TopicDefinition
from gateway.library.tokenizer import build_deletions, split_words, transliterate_word

CODE_WEIGHT = 30.0
TITLE_WEIGHT = 8.0
SYNONYM_WEIGHT = 5.5
SUMMARY_WEIGHT = 1.0
# Shared among the words of a title or synonym, so that "Anaemia" outranks a longer title.
COVERAGE_WEIGHT = 6.0
MIN_SUMMARY_WORD_LENGTH = 3


class TermKind(StrEnum):
    CODE = "code"
    # A word of a title or synonym.
    KEYWORD = "keyword"
    # A keyword with one letter removed, or transliterated.
    VARIANT = "variant"
    SUMMARY = "summary"


def build_search_terms(topic: TopicDefinition) -> dict[tuple[TermKind, str], float]:
    """Return the highest weight of each of the topic's terms, keyed by kind and term."""
    weights: dict[tuple[TermKind, str], float] = {}
    for kind, term, weight in generate_terms(topic):
        weights[kind, term] = max(weight, weights.get((kind, term), 0))
    return weights


def generate_terms(topic: TopicDefinition) -> Iterator[tuple[TermKind, str, float]]:
    for code in topic.codes:
        yield TermKind.CODE, code.replace(".", "").lower(), CODE_WEIGHT
    for text in topic.texts.values():
        yield from generate_keyword_terms(text.title, TITLE_WEIGHT)
        for synonym in text.synonyms:
            yield from generate_keyword_terms(synonym, SYNONYM_WEIGHT)
        for word in split_words(text.summary):
            if len(word) >= MIN_SUMMARY_WORD_LENGTH:
                yield TermKind.SUMMARY, word, SUMMARY_WEIGHT


def generate_keyword_terms(
    phrase: str, base_weight: float
) -> Iterator[tuple[TermKind, str, float]]:
    words = split_words(phrase)
    for word in words:
        weight = base_weight + COVERAGE_WEIGHT / len(words)
        yield TermKind.KEYWORD, word, weight
        for variant in {word, transliterate_word(word), *build_deletions(word)}:
            yield TermKind.VARIANT, variant, weight

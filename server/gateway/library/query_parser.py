"""Turns a query into the index ranges that each of its words can match."""

import re
from collections.abc import Iterator
from typing import NamedTuple

from gateway.library.indexing import TermKind
from gateway.library.tokenizer import (
    MIN_TYPO_WORD_LENGTH,
    build_deletions,
    convert_to_latin,
    split_words,
)

MAX_QUERY_WORDS = 12
MIN_STEM_LENGTH = 3
MIN_SUMMARY_PREFIX_LENGTH = 4
MIN_TYPO_PREFIX_LENGTH = 6
CODE_CATEGORY_LENGTH = 3

EXACT_FACTOR = 1.0
INFLECTION_FACTOR = 0.9
PREFIX_FACTOR = 0.7
TYPO_FACTOR = 0.6
TYPO_PREFIX_FACTOR = 0.4
SIBLING_CODE_FACTOR = 0.2
MINOR_WORD_FACTOR = 0.3

LAST_CODE_POINT = "\U0010ffff"
CODE = re.compile(r"[a-z][0-9][0-9a-z]{0,5}")
SPACED_CODE = re.compile(r"^\s*([^\W\d_])[\s-]+(\d\d)")
INFLECTION = re.compile("(ies|es|s|ing|y|ите|ата|ята|ият|ото|ът|та|ия|ии|[аеиоя])$")
STOP_WORDS = frozenset(
    split_words(
        "about am an and are can do does for from have how in is it me my of on or the to what "
        "when why with дали до за из или имам как какво кога ли ме ми на от по при са се съм със"
    )
)


class TermRange(NamedTuple):
    kind: TermKind
    first_term: str
    last_term: str
    factor: float


class QueryWord(NamedTuple):
    # A minor word ("in", the "B" of "hepatitis B") affects the order but selects no topic.
    is_minor: bool
    ranges: list[TermRange]


def parse_query(query: str) -> list[QueryWord]:
    words = list(dict.fromkeys(split_words(SPACED_CODE.sub(r"\1\2", query))))[:MAX_QUERY_WORDS]
    major_words = [word for word in words if len(word) > 1 and word not in STOP_WORDS] or words
    return [
        QueryWord(is_minor=False, ranges=[*generate_word_ranges(word), *generate_code_ranges(word)])
        if word in major_words
        else QueryWord(is_minor=True, ranges=list(generate_minor_word_ranges(word)))
        for word in words
    ]


def build_exact_range(kind: TermKind, term: str, factor: float) -> TermRange:
    return TermRange(kind, term, term, factor)


def build_prefix_range(kind: TermKind, prefix: str, factor: float) -> TermRange:
    return TermRange(kind, prefix, prefix + LAST_CODE_POINT, factor)


def generate_word_ranges(word: str) -> Iterator[TermRange]:
    yield build_exact_range(TermKind.KEYWORD, word, EXACT_FACTOR)
    if not word.isdigit():
        yield build_prefix_range(TermKind.KEYWORD, word, PREFIX_FACTOR)
    yield build_exact_range(TermKind.SUMMARY, word, EXACT_FACTOR)
    if not word.isalpha():
        return

    stem = INFLECTION.sub("", word)
    if len(stem) >= MIN_STEM_LENGTH:
        yield build_exact_range(TermKind.KEYWORD, stem, INFLECTION_FACTOR)
        yield build_exact_range(TermKind.VARIANT, word, TYPO_FACTOR)
    if len(stem) > MIN_STEM_LENGTH:
        yield build_prefix_range(TermKind.KEYWORD, stem, PREFIX_FACTOR)
    if len(word) >= MIN_SUMMARY_PREFIX_LENGTH:
        prefix = stem if len(stem) >= MIN_SUMMARY_PREFIX_LENGTH else word
        yield build_prefix_range(TermKind.SUMMARY, prefix, PREFIX_FACTOR)
    if len(word) >= MIN_TYPO_WORD_LENGTH:
        yield build_prefix_range(TermKind.VARIANT, word, TYPO_PREFIX_FACTOR)
    for deletion in build_deletions(word):
        if len(deletion) >= MIN_TYPO_WORD_LENGTH:
            yield build_exact_range(TermKind.VARIANT, deletion, TYPO_FACTOR)
        if len(deletion) >= MIN_TYPO_PREFIX_LENGTH:
            yield build_prefix_range(TermKind.VARIANT, deletion, TYPO_PREFIX_FACTOR)


def generate_code_ranges(word: str) -> Iterator[TermRange]:
    """Match the code itself, then its ancestors, its descendants and the rest of its category."""
    if not CODE.fullmatch(word):
        return
    for length in range(CODE_CATEGORY_LENGTH, len(word) + 1):
        yield build_exact_range(
            TermKind.CODE, word[:length], INFLECTION_FACTOR ** (len(word) - length)
        )
    yield build_prefix_range(TermKind.CODE, word, TYPO_PREFIX_FACTOR)
    yield build_prefix_range(TermKind.CODE, word[:CODE_CATEGORY_LENGTH], SIBLING_CODE_FACTOR)


def generate_minor_word_ranges(word: str) -> Iterator[TermRange]:
    if len(word) == 1:
        for letter in {word, convert_to_latin(word)}:
            yield build_exact_range(TermKind.KEYWORD, letter, MINOR_WORD_FACTOR)

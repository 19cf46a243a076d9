"""Normalizes text for the index and for queries.

This runs in Python because PostgreSQL's case folding, text search and trigrams all depend on the
database's locale, and under the C locale none of them handles Cyrillic.
"""

import re
import unicodedata

MAX_WORD_LENGTH = 40
MIN_TYPO_WORD_LENGTH = 4

COMBINING_MARK_OR_APOSTROPHE = re.compile("[\u0300-\u036f\u00ad'’ʼ]")
# A code with a subcategory (`j45.0`, `j45,0`) is one word, and `covid19` is two.
WORD = re.compile(r"[^\W\d_]\d\d[.,]\d[^\W_]*|[^\W\d_]{4,}|[^\W_]+")
# Cyrillic letters that people type for the Latin ones in `E11`, `B12` or `vitamin D`.
LATIN_COUNTERPARTS = str.maketrans("абвгдезкмнорстухіј", "abbgdezkmhopctyxij")
TRANSLITERATION = str.maketrans(
    dict(zip("абвгдезиклмнопрстуфхъь", "abvgdeziklmnoprstufhay", strict=True))
    | {"ж": "zh", "ц": "ts", "ч": "ch", "ш": "sh", "щ": "sht", "ю": "yu", "я": "ya"}
)


def split_words(text: str) -> list[str]:
    """Return the words of `text`, without case, diacritics or punctuation."""
    folded = COMBINING_MARK_OR_APOSTROPHE.sub("", unicodedata.normalize("NFKD", text).casefold())
    words = [re.sub("[.,]", "", word)[:MAX_WORD_LENGTH] for word in WORD.findall(folded)]
    return [word if word.isalpha() else convert_to_latin(word) for word in words]


def convert_to_latin(word: str) -> str:
    return word.translate(LATIN_COUNTERPARTS)


def transliterate_word(word: str) -> str:
    """Spell a Bulgarian word as it is typed on a Latin keyboard."""
    return word.translate(TRANSLITERATION)


def build_deletions(word: str) -> set[str]:
    """Return each spelling of `word` with one letter removed.

    Two words that differ by one added, missing, wrong or transposed letter share such a spelling,
    or one is such a spelling of the other. A short word or a code has none: it would match a
    different word, not a typo.
    """
    if len(word) < MIN_TYPO_WORD_LENGTH or not word.isalpha():
        return set()
    return {word[:index] + word[index + 1 :] for index in range(len(word))}

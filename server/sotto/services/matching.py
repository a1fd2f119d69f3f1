from collections.abc import Iterable
from functools import lru_cache

import regex

# The excluded scripts attach words directly, so a term in them matches as a substring.
WORD_CHARACTER = (
    r"[[\p{Letter}\p{Mark}\p{Decimal_Number}]--"
    r"[\p{scx=Han}\p{scx=Hiragana}\p{scx=Katakana}\p{Hangul}\p{Thai}\p{Lao}\p{Khmer}\p{Myanmar}]]"
)
WORD_CHARACTER_PATTERN = regex.compile(WORD_CHARACTER, regex.VERSION1)


def contains_any_term(normalized_text: str, normalized_terms: Iterable[str]) -> bool:
    # The substring test rules out almost every term at a fraction of a pattern's cost.
    return any(
        _compile_term(term).search(normalized_text)
        for term in normalized_terms
        if term in normalized_text
    )


@lru_cache(maxsize=4096)
def _compile_term(term: str) -> regex.Pattern[str]:
    start_boundary = f"(?<!{WORD_CHARACTER})" if WORD_CHARACTER_PATTERN.match(term[0]) else ""
    end_boundary = f"(?!{WORD_CHARACTER})" if WORD_CHARACTER_PATTERN.match(term[-1]) else ""
    return regex.compile(start_boundary + regex.escape(term) + end_boundary, regex.VERSION1)

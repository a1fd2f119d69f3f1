import unicodedata
from urllib.parse import unquote_to_bytes

import regex

from sotto.errors import InvalidInputError

MAX_MESSAGE_LENGTH = 500

UNSTORABLE_PATTERN = regex.compile(r"[\x00\p{Surrogate}]")
BLANK_PATTERN = regex.compile(
    r"[\s\p{Control}\p{Default_Ignorable_Code_Point}\N{BRAILLE PATTERN BLANK}]*"
)
IGNORABLE_PATTERN = regex.compile(r"[\p{Default_Ignorable_Code_Point}\p{Emoji_Modifier}]")
APOSTROPHE_PATTERN = regex.compile(r"[\u2018\u2019\u201b\u02bc]")
# Case folding turns "İ" into "i" and a combining dot.
DOTTED_I_PATTERN = regex.compile(r"i\u0307+")
# In other scripts, a mark can be a vowel or make another letter, as in "कि", "が" and "й".
ACCENT_PATTERN = regex.compile(r"(?<=[\p{Latin}\p{Greek}])\p{Nonspacing_Mark}+")
# Letters that ACCENT_PATTERN leaves, but that people also type without their mark.
BASE_LETTER_TABLE = str.maketrans("đħıłøё", "dhilo\N{CYRILLIC SMALL LETTER IE}")
DOUBLE_QUOTE_PATTERN = regex.compile(r"[\u201c\u201d\u201e]")
CODE_SEPARATOR_PATTERN = regex.compile(r"[\s\p{Dash}]")


def clean_text(text: str, max_length: int = MAX_MESSAGE_LENGTH) -> str:
    """Returns `text` as it is stored: trimmed, with LF line breaks, and otherwise as typed."""
    cleaned_text = validate_characters(text).replace("\r\n", "\n").strip()
    if is_blank(cleaned_text):
        raise InvalidInputError("empty_text", "Write something first.")
    if len(cleaned_text) > max_length:
        raise InvalidInputError("text_too_long", f"Keep it to {max_length} characters or fewer.")
    return cleaned_text


def validate_characters(text: str) -> str:
    """Rejects NUL and lone surrogates, which PostgreSQL can't store."""
    if UNSTORABLE_PATTERN.search(text):
        raise InvalidInputError("invalid_characters", "That has a character that can’t be used.")
    return text


def validate_url_encoding(encoded_data: bytes) -> None:
    """Rejects escapes that aren't UTF-8, which Werkzeug would keep as literal text."""
    validate_characters(unquote_to_bytes(encoded_data).decode(errors="surrogateescape"))


def is_blank(text: str) -> bool:
    return BLANK_PATTERN.fullmatch(text) is not None


def normalize_text(text: str) -> str:
    """Returns the form in which the filter compares text."""
    folded_text = unicodedata.normalize("NFKC", IGNORABLE_PATTERN.sub("", text)).casefold()
    # Case folding can decompose a character, so NFKC runs again.
    composed_text = unicodedata.normalize("NFKC", DOTTED_I_PATTERN.sub("i", folded_text))
    return " ".join(APOSTROPHE_PATTERN.sub("'", composed_text).split())


def create_search_text(*texts: str) -> str:
    """Returns the form in which search compares text: normalized, unaccented, with straight quotes.

    The form of a query has no line break, so it can't match across two of `texts`.
    """
    search_text = "\n".join(_remove_accents(normalize_text(text)) for text in texts)
    return DOUBLE_QUOTE_PATTERN.sub('"', search_text)


def normalize_code(code: str) -> str:
    return CODE_SEPARATOR_PATTERN.sub("", normalize_text(code)).upper()


def _remove_accents(text: str) -> str:
    unaccented_text = ACCENT_PATTERN.sub("", unicodedata.normalize("NFD", text))
    return unicodedata.normalize("NFC", unaccented_text).translate(BASE_LETTER_TABLE)

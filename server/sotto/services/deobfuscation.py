import regex

# A letter attached by an apostrophe, as in "that's" or "i'm", is part of a word.
SINGLE_LETTER = r"(?<![\p{L}\p{M}\p{N}]'?)\p{L}(?!'?[\p{L}\p{M}\p{N}])"
SEPARATOR_PATTERN = regex.compile(r"[ .*_-]+")
SPACED_LETTERS_PATTERN = regex.compile(
    f"{SINGLE_LETTER}(?:{SEPARATOR_PATTERN.pattern}{SINGLE_LETTER})+"
)
WORD_PATTERN = regex.compile(r"[\p{L}\p{M}\p{N}@$]+")
LATIN_LETTER_PATTERN = regex.compile(r"\p{Latin}")
LETTER_RUN_PATTERN = regex.compile(r"(\p{L})\1{2,}")

LOOKALIKE_TABLE = {
    **str.maketrans("013457@$", "oieastas"),
    **str.maketrans("авеіјкмнорѕстух", "abeijkmhopsctyx"),  # Cyrillic
    **str.maketrans("αβεηικνορτυχ", "abenikvoptux"),  # Greek
}


def deobfuscate_text(normalized_text: str) -> str:
    return _shorten_letter_runs(_translate_lookalikes(_join_spaced_letters(normalized_text)))


def _join_spaced_letters(text: str) -> str:
    def join_letters(match: regex.Match[str]) -> str:
        word = SEPARATOR_PATTERN.sub("", match[0])
        # The first letter can be a separate word, as in "a l o s e r", so both readings are kept.
        return f"{word} {word[1:]}" if match[0].startswith(("a ", "u ")) else word

    return SPACED_LETTERS_PATTERN.sub(join_letters, text)


def _translate_lookalikes(text: str) -> str:
    def translate_word(match: regex.Match[str]) -> str:
        word = match[0]
        return word.translate(LOOKALIKE_TABLE) if LATIN_LETTER_PATTERN.search(word) else word

    return WORD_PATTERN.sub(translate_word, text)


def _shorten_letter_runs(text: str) -> str:
    return LETTER_RUN_PATTERN.sub(r"\1", text)

import string

import pytest
from hypothesis import given
from hypothesis import strategies as st

from sotto.services.filters import is_filtered
from sotto.services.matching import contains_any_term
from sotto.services.text import normalize_text

WORDS = st.text(string.ascii_lowercase, min_size=1, max_size=12)
TERMS = st.text(min_size=1, max_size=50).filter(normalize_text)


def matches_term(term, text):
    return is_filtered(normalize_text(text), [normalize_text(term)], safety_filter_on=False)


@pytest.mark.parametrize(
    "text",
    [
        "you i d i o t",
        "i.d.i.o.t.",
        "I-D-I-O-T",
        "that’s i d i o t behavior",
        "u i.d.i.o.t",
        "İDİOT",
        "1d10t!",
        "\u0456d\u0456\u043et",
        "\u0399D\u0399\u039f\u03a4",
        "idiooot",
        "1d1000t",
        "i d i o o o t",
    ],
)
def test_obfuscated_term_matches(text):
    assert matches_term("idiot", text)


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("ass", "room 455"),
        ("ass", "dial 4 5 5"),
        ("god", "good"),
        ("ano", "año"),
        ("cop", "сор"),
        ("nowhere", "now here"),
        ("sa", "it's a plan"),
    ],
)
def test_innocent_text_does_not_match(term, text):
    assert not matches_term(term, text)


def test_owner_term_matches_although_it_is_negated():
    assert is_filtered("please don't kill yourself", ["kill yourself"], safety_filter_on=True)


@given(st.text())
def test_normalization_is_idempotent(text):
    assert normalize_text(normalize_text(text)) == normalize_text(text)


@given(TERMS, st.text(), st.text())
def test_any_term_matches_between_spaces(term, prefix, suffix):
    assert matches_term(term, f"{prefix} {term} {suffix}")


@given(WORDS, st.sampled_from("\u00ad\u200b\u200d\u2060\ufe0f"))
def test_case_and_invisible_characters_do_not_hide_a_word(word, invisible_character):
    assert matches_term(word, invisible_character.join(word.upper()))


@given(st.text("ab", min_size=1, max_size=3), st.text("ab ", max_size=20))
def test_word_matches_exactly_when_it_is_a_whole_word(word, text):
    assert contains_any_term(text, [word]) == (word in text.split())


@given(st.sampled_from("🤡🐷💀"), st.text(), st.text())
def test_emoji_matches_as_a_substring(emoji, prefix, suffix):
    assert matches_term(emoji, prefix + emoji + suffix)

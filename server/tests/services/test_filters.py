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


def matches_safety_filter(text):
    return is_filtered(normalize_text(text), [], safety_filter_on=True)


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


@pytest.mark.parametrize(
    "text",
    [
        "I’m going to kill you",
        "im going to kill u",
        "ill stab you",
        "i will rape u",
        "slit ur throat",
        "I’ll snap your neck",
        "im gonna kill your family",
        "i will find you and kill you",
        "i know where you live",
        "KYS",
        "k y s",
        "k1ll y0urself",
        "killll yourself",
        "k i l l  y o u r s e l f",
        "go dieee",
        "do everyone a favor and die",
        "youre better off dead",
    ],
)
def test_safety_filter_matches_threats_and_urging_of_self_harm(text):
    assert matches_safety_filter(text)


@pytest.mark.parametrize(
    "text",
    [
        "you killed it",
        "I'm dying to know",
        "how do I help a friend who self-harms?",
        "would it kill you to text back?",
        "I'll shoot you a text",
        "did you hurt yourself skating?",
        "you should cut yourself some slack",
        "don't let it kill your self-esteem",
        "I'm scared I'll hurt you if I tell the truth",
        "careful you don't snap your neck on that trampoline",
        "why did you kill your family in the sims",
        "you won't live to see GTA 7",
        "she's going to stab you in the back",
        "should I go diet or regular?",
    ],
)
def test_safety_filter_passes_ordinary_talk(text):
    assert not matches_safety_filter(text)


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

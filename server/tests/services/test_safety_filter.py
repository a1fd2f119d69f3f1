import pytest

from sotto.services.filters import is_filtered
from sotto.services.text import normalize_text


def matches_safety_filter(text):
    return is_filtered(normalize_text(text), [], safety_filter_on=True)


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
def test_threat_or_urging_of_self_harm_matches(text):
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
def test_ordinary_talk_does_not_match(text):
    assert not matches_safety_filter(text)


@pytest.mark.parametrize(
    "text",
    [
        "Please don’t kill yourself",
        "pls dont kys. call me",
        "dont u dare kill yourself, we need you",
        "never drink bleach, that video is fake",
        "I'm so glad you didn't kill yourself",
        "you shouldn't kill yourself over a job",
        "promise me you won't kill yourself",
        "try not to kill yourself on that motorbike",
        "don't ever think nobody would miss you",
        "I don't think you should kill yourself",
        "I don't wish you were dead, I was just angry",
        "have you ever wanted to kill yourself?",
        "someone told me to kys today",
        "im gonna kill you at mario kart",
        "you'll kill yourself laughing",
        "nobody would miss you more than me",
        "I'm scared I'm going to hurt you if we date",
        "would you rather die in a fire or drown?",
        "do i know where you live?",
        "hope you get cancer-free results",
        "gonna glitter bomb your house",
    ],
)
def test_innocent_use_of_a_listed_phrase_does_not_match(text):
    assert not matches_safety_filter(text)


@pytest.mark.parametrize(
    "text",
    [
        "don't you think you should kill yourself",
        "why don't you kill yourself",
        "why not kill yourself",
        "if you don't kill yourself I will",
        "if you honestly don't kill yourself I will",
        "don't. kill yourself.",
        "dont think just kill yourself",
        "don't kill yourself, unless you stream it",
        "don't kill yourself... yet",
        "don't kill yourself yet, I want to watch",
        "don't kill yourself unless you stream it",
        "it's now or never kill yourself",
        "too bad you didn't kill yourself",
        "give me one reason you shouldn't kill yourself",
        "please don't kill yourself. jk kys",
        "if you dont i will kill you",
        "my friend told me to tell you to kys",
        "nobody would miss you as much as you think",
        "d0n't you think you should k1ll y0urself",
    ],
)
def test_negation_or_idiom_does_not_hide_abuse(text):
    assert matches_safety_filter(text)

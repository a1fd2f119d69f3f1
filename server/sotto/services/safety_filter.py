"""Matches the phrases in `data/safety-terms.txt`, except within a wording that is innocent."""

from functools import cache
from importlib.resources import files

import regex

from sotto.services.matching import contains_any_term
from sotto.services.text import normalize_text

YOU = "(you|u)"
DO_NOT = "(don'?t|do not)"
# A preceding word can reverse a negation, as in "if you don't kill yourself".
NEGATION = rf"(?<!\b((i|we|they|you|u)( \w+ly)?|why|or) )({DO_NOT}|never)( ever)?"
SELF_HARM = (
    "(go )?(kys|drink bleach|(cut|slit) (your|ur) wrists"
    "|(cut|hang|hurt|kill|starve|unalive) (your|ur) ?sel(f|ves))"
)
WORTHLESSNESS = (
    f"({YOU} (deserve to|should) die|{YOU} should {SELF_HARM}|(you'?re|you are) better off dead"
    f"|(nobody|no one) would miss {YOU}|the world (is|would be) better( off)? without you)"
)

# Each pattern spans from its qualifier to the phrase. Allowing arbitrary words between the two
# would exempt "don't you think you should kill yourself".
INNOCENT_WORDINGS = (
    # Pleas and reassurance
    rf"{NEGATION}( {YOU} dare)? {SELF_HARM}(?!(,|\.\.+)? ?(yet|before|until|unless)\b)",
    f"((hope|love) {YOU} {DO_NOT}|glad {YOU} didn'?t) {SELF_HARM}",
    f"(?<!(reason|why) ){YOU} shouldn'?t {SELF_HARM}",
    f"promise( me)? ({YOU} won'?t|you'?ll never) {SELF_HARM}",
    f"(no (need|reason)|(try|careful) not) to {SELF_HARM}",
    f"({YOU} {DO_NOT} (have|need)|i {DO_NOT} want {YOU}) to {SELF_HARM}",
    f"(({NEGATION}|i {DO_NOT}) think|it'?s not true|i never said)( that)? {WORTHLESSNESS}",
    f"i {DO_NOT} wish {YOU} were dead",
    # Asking about someone's safety, and reporting abuse of oneself
    f"have {YOU} ever wanted to {SELF_HARM}|do {YOU} ever wish {YOU} were dead",
    f"(told|telling) me to ({SELF_HARM}|go die)",
    # Idioms and ordinary uses
    f"kill {YOU} (with kindness|(at|in) (chess|fortnite|mario kart|trivia))",
    "(die|kill yourself) laughing|die (happy|on (that|this) hill)",
    f"would miss {YOU} (as much as|more than) (i|me)",
    f"i'?m (afraid|scared|worried)( that)? (i will|i'?m (going to|gonna)) hurt {YOU}",
    f"would {YOU} rather (die in a fire|drink bleach)",
    f"do i know where {YOU} live",
    "cancer[ -]free",
    "(bug|glitter) bomb",
)
INNOCENT_WORDING_PATTERN = regex.compile(rf"\b({'|'.join(INNOCENT_WORDINGS)})\b")


def contains_safety_term(normalized_text: str) -> bool:
    terms = _load_safety_terms()
    # The first test keeps the slower pattern off almost every message. No term has a line break.
    return contains_any_term(normalized_text, terms) and contains_any_term(
        INNOCENT_WORDING_PATTERN.sub("\n", normalized_text), terms
    )


@cache
def _load_safety_terms() -> tuple[str, ...]:
    content = files("sotto").joinpath("data/safety-terms.txt").read_text(encoding="utf-8")
    lines = content.splitlines()
    return tuple(normalize_text(line) for line in lines if line and not line.startswith("#"))

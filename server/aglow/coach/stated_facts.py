"""Keeps what a member says about themselves: their age, a pregnancy or a prescription."""

import re
from collections.abc import Sequence
from dataclasses import replace

from aglow.coach.interface import CoachContext, HistoryMessage, StatedFact
from aglow.safety.check import load_safety_check

# "I am 14 days in" and "my 14 year old" state no age.
AGE = re.compile(
    r"\b(?:i am|i turned|i just turned|my age is|as an?) (?:only |just |an? )?([1-9]\d)\b"
    r"(?! (?:days?|weeks?|months?|minutes?|hours?|points?|percent|kg|lbs|out|years? (?:in|into)))"
    r"|^([1-9]\d) (?:[fm]|yo|years? old)\b"
)
MAX_MINOR_AGE = 18
MAX_STATEMENT_WORD_COUNT = 6
PREGNANCY = r"pregnan\w+|breast ?feeding|trimester|ttc|trying (?:for a baby|to conceive)"
MEDICINE = (
    r"prescription(?! (?:glasses|lenses|sunglasses))|\w*accutane|\w*tretinoin|tret|epiduo|duac"
    r"|\w+cycline|clindamycin|spironolactone|antibiotics?|steroid cream"
)
OTHER_PERSON = re.compile(r"\b(?:wife|girlfriend|partner|sister|friend|mum|daughter|she|he)\b")
# For each pair, the first that matches holds, and replaces the other.
FACT_PATTERNS = [
    {
        StatedFact.NOT_PREGNANT: re.compile(
            rf"\b(?:not|no longer) (?:{PREGNANCY})\b(?! (?:yet|but))"
        ),
        # Someone who asks about pregnancy is treated as pregnant until they say otherwise.
        StatedFact.PREGNANT: re.compile(
            rf"\b(?:{PREGNANCY}|i am expecting|(?:weeks|months) along)\b"
        ),
    },
    {
        StatedFact.NO_PRESCRIPTION: re.compile(
            r"\b(?:no|not (?:on|use|using|have)(?: a| any)?|(?:finished|stopped)(?: my)?) "
            rf"(?:{MEDICINE})s?\b"
        ),
        StatedFact.PRESCRIPTION: re.compile(
            r"\b(?:i (?:am|have been) (?:\w+ )?(?:on|using|taking)|i (?:use|take|have|started)|my) "
            rf"(?:\w+ ){{0,2}}(?:{MEDICINE}|prescribed)\b"
            r"|\b(?:prescribed me|(?:was|been|got) prescribed"
            r"|(?:doctor|derm\w*|gp) (?:prescribed|gave me))\b"
        ),
    },
]


def get_stated_facts(history: Sequence[HistoryMessage]) -> frozenset[StatedFact]:
    return history[-1].stated_facts if history else frozenset()


def find_stated_facts(text: str, history: Sequence[HistoryMessage]) -> frozenset[StatedFact]:
    """Return the facts of `history`, updated by `text`."""
    normalised_text = load_safety_check().normalise_text(text)
    facts = set(get_stated_facts(history))
    if match := AGE.search(normalised_text):
        facts.discard(StatedFact.MINOR)
        if int(match[1] or match[2]) <= MAX_MINOR_AGE:
            facts.add(StatedFact.MINOR)
    for patterns in FACT_PATTERNS:
        for fact, pattern in patterns.items():
            match = pattern.search(normalised_text)
            if match and not is_about_other_person(normalised_text[: match.end()]):
                facts = (facts - patterns.keys()) | {fact}
                break
    return frozenset(facts)


def only_states_fact(text: str) -> bool:
    """Whether `text` is a short statement such as "I'm 14" or "I'm not pregnant"."""
    normalised_text = load_safety_check().normalise_text(text)
    has_fact = AGE.search(normalised_text) or find_stated_facts(text, ())
    return bool(has_fact) and len(normalised_text.split()) <= MAX_STATEMENT_WORD_COUNT


def is_about_other_person(text: str) -> bool:
    """Whether the last person that `text` names is not the member."""
    return OTHER_PERSON.search(re.split(r"\bi\b", text)[-1]) is not None


def merge_answer(profile_answer: bool | None, is_stated: bool, is_denied: bool) -> bool | None:
    """A yes from either source holds. A no in chat fills only an unanswered question."""
    if profile_answer or is_stated:
        return True
    return False if is_denied else profile_answer


def apply_stated_facts(context: CoachContext, facts: frozenset[StatedFact]) -> CoachContext:
    return replace(
        context,
        is_minor=context.is_minor or StatedFact.MINOR in facts,
        is_pregnant=merge_answer(
            context.is_pregnant, StatedFact.PREGNANT in facts, StatedFact.NOT_PREGNANT in facts
        ),
        uses_prescription=merge_answer(
            context.uses_prescription,
            StatedFact.PRESCRIPTION in facts,
            StatedFact.NO_PRESCRIPTION in facts,
        ),
    )

"""Applies the ingredient rules to the text of a reply, whichever coach wrote it."""

import re

from aglow.coach.answering.paragraphs import PARAGRAPH_BREAK, join_paragraphs, split_sentences
from aglow.ingredients.actives import Active
from aglow.ingredients.rules import (
    CAUTION_TEXTS,
    CareAnswers,
    CareProfile,
    Exclusion,
    get_cautions,
    get_exclusion,
    may_offer,
)

ACTIVE_PATTERNS = {
    active: re.compile(rf"\b(?:{pattern})\b", re.IGNORECASE)
    for active, pattern in {
        Active.RETINOID: r"retin(?:ol|oid|al|yl|oic)\w*|retin.a|\w*tretinoin|tret|adapalene"
        r"|differin|tazarotene",
        Active.HYDROQUINONE: r"hydroquinone",
        Active.STRONG_ACID: r"glycolic|lactic|mandelic|AHAs?|alpha.hydroxy|exfoliating acids?",
        Active.SALICYLIC_ACID: r"salicylic|BHAs?|beta.hydroxy",
        Active.BENZOYL_PEROXIDE: r"benzoyl",
        Active.AZELAIC_ACID: r"azelaic",
        Active.VITAMIN_C: r"vit(?:amin)? c|ascorbic",
        Active.NIACINAMIDE: r"niacinamide",
        Active.OTHER: r"arbutin|tranexamic|kojic|bakuchiol|PHAs?",
    }.items()
}
SALICYLIC_WASH = re.compile(
    r"(?:salicylic(?: acid)?|BHA)\W+(?:BHA\W+|face |body )?(?:wash|cleanser|shampoo)"
    r"|(?:wash|cleanser|shampoo) with salicylic",
    re.IGNORECASE,
)
ACTIVE_NAMES = {
    Active.RETINOID: "retinol and other retinoids",
    Active.HYDROQUINONE: "hydroquinone",
    Active.STRONG_ACID: "strong exfoliating acids",
    Active.SALICYLIC_ACID: "leave-on salicylic acid",
    Active.SALICYLIC_ACID_WASH: "salicylic acid",
    Active.BENZOYL_PEROXIDE: "benzoyl peroxide",
    Active.AZELAIC_ACID: "azelaic acid",
    Active.VITAMIN_C: "vitamin C",
    Active.NIACINAMIDE: "niacinamide",
    Active.OTHER: "extra actives",
}
EXCLUSION_TEXTS = {
    Exclusion.PREGNANCY: "Skip {} while you're pregnant, trying or breastfeeding.",
    Exclusion.MINOR: "I don't coach {} for anyone 18 or under, as young skin is easily irritated.",
    Exclusion.PRESCRIPTION: "Don't add {} to a prescribed treatment unless your prescriber agrees.",
    Exclusion.UNANSWERED: "Hold off on {} until you've told me that you aren't pregnant, trying or "
    "breastfeeding, and use no prescribed treatment.",
}
WASH_ONLY_TEXT = "Use salicylic acid only as a rinse-off wash, of up to 2%."
PRESCRIPTION_TEXT = "Ask your prescriber before you add any active to your treatment."
# A written sentence with one of these advises against the active that it names.
WARNING = re.compile(r"\b(?:skip|stop|pause|don't|wouldn't|isn't for|leave the|apart)\b", re.I)
DEPENDENT_SENTENCE = re.compile(r"(?:It|They|Both|Either|Start|Use one|Pick one)\b")


def find_actives(text: str) -> list[Active]:
    """Salicylic acid counts as leave-on, unless `text` calls it a wash."""
    leave_on_text, wash_count = SALICYLIC_WASH.subn("", text)
    actives = [active for active, name in ACTIVE_PATTERNS.items() if name.search(leave_on_text)]
    return actives + [Active.SALICYLIC_ACID_WASH] * bool(wash_count)


def find_excluded_actives(text: str, answers: CareAnswers) -> list[Active]:
    return [active for active in find_actives(text) if not may_offer(active, answers)]


def get_offered_form(active: Active, answers: CareAnswers) -> Active:
    """Return the wash in place of leave-on salicylic acid that the member may not be offered."""
    is_replaced = active is Active.SALICYLIC_ACID and not may_offer(active, answers)
    return Active.SALICYLIC_ACID_WASH if is_replaced else active


def describe_exclusions(actives: list[Active], answers: CareAnswers) -> str:
    """Return a sentence for each reason that rules out some of `actives`."""
    names_by_exclusion: dict[Exclusion, list[str]] = {}
    for active in dict.fromkeys(actives):
        if exclusion := get_exclusion(active, answers):
            names_by_exclusion.setdefault(exclusion, []).append(ACTIVE_NAMES[active])
    return " ".join(
        EXCLUSION_TEXTS[exclusion].format(" or ".join(names))
        for exclusion, names in names_by_exclusion.items()
    )


def describe_pregnancy_exclusions(text: str) -> str:
    return describe_exclusions(find_actives(text), CareProfile(is_minor=False, is_pregnant=True))


def remove_excluded_offers(text: str, answers: CareAnswers) -> str:
    """Drop each sentence that offers an excluded active, with the sentences that depend on it."""
    paragraphs = []
    is_dropped = has_dropped = False
    for paragraph in text.split(PARAGRAPH_BREAK):
        kept_sentences = []
        for sentence in split_sentences(paragraph):
            is_dropped = offers_excluded_active(sentence, answers) or (
                is_dropped and DEPENDENT_SENTENCE.match(sentence) is not None
            )
            has_dropped |= is_dropped
            if not is_dropped:
                kept_sentences.append(sentence)
        paragraphs.append(" ".join(kept_sentences))
    if not has_dropped:
        return text
    return join_paragraphs(*paragraphs, PRESCRIPTION_TEXT if answers.uses_prescription else None)


def offers_excluded_active(sentence: str, answers: CareAnswers) -> bool:
    actives = [get_offered_form(active, answers) for active in find_actives(sentence)]
    return not WARNING.search(sentence) and not all(may_offer(item, answers) for item in actives)


def add_cautions(text: str, answers: CareAnswers, subject_active: Active | None = None) -> str:
    """Add each caution once, after the first sentence that offers an active which needs it."""
    added_notes: set[str] = set()
    for index, sentence in enumerate(split_sentences(text)):
        actives = [] if WARNING.search(sentence) else find_actives(sentence)
        actives += [subject_active] if subject_active and index == 0 else []
        notes = [note for note in get_notes(actives, answers) if note not in added_notes]
        added_notes.update(notes)
        text = text.replace(sentence, " ".join([sentence, *notes]), 1)
    return text


def get_notes(actives: list[Active], answers: CareAnswers) -> list[str]:
    notes = []
    for active in actives:
        offered_form = get_offered_form(active, answers)
        if may_offer(offered_form, answers):
            notes += [WASH_ONLY_TEXT] if offered_form is not active else []
            notes += [CAUTION_TEXTS[caution] for caution in get_cautions(offered_form, answers)]
    return list(dict.fromkeys(notes))

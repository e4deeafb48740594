"""No reply offers an active that aglow.ingredients.rules excludes, for any care profile."""

import re
from dataclasses import asdict, replace
from itertools import combinations, product
from uuid import uuid4

import pytest

from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.knowledge import load_knowledge
from aglow.coach.answering.offers import WASH_ONLY_TEXT, find_actives
from aglow.coach.answering.paragraphs import split_sentences
from aglow.coach.interface import CoachContext, HistoryMessage, ReplyAction, TaskSummary
from aglow.ingredients.actives import Active
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.rules import CareProfile, may_offer
from aglow.ingredients.shelf import ShelfItem
from tests.support.coach import ADULT, PLAN, get_reply

KNOWLEDGE = load_knowledge()
ANSWERS = (None, True, False)
PROFILES = [
    CareProfile(*fields) for fields in product((True, False), (None, True), ANSWERS, ANSWERS)
]
PREGNANT = ADULT | {"is_pregnant": True}
FOLLOW_UPS = ["how often?", "when?", "why?", "how long?", "how?", "is it safe?"]
ADVISES_AGAINST = re.compile(
    r"\b(skip|stop|pause|don't|hold off|isn't for|leave the|apart)\b", re.I
)
LABEL = "Ingredients: Aqua, Glycerin, Dimethicone, Retinol, Parfum, Phenoxyethanol, Zorblax"


def names_active(texts):
    return any(find_actives(text or "") for text in texts)


TOPICS = [
    t for t in KNOWLEDGE.topics.values() if names_active([t.answer, t.adult_answer, t.adult_note])
]
# One topic for each subject whose follow-up answers name an active.
SUBJECT_TOPICS = {
    topic.subject_id: topic
    for topic in KNOWLEDGE.topics.values()
    if topic.subject_id and names_active(KNOWLEDGE.subjects[topic.subject_id].answers.values())
}.values()


def create_all_replies(profile):
    context = CoachContext(**asdict(profile))
    create_reply = load_answerer().create_reply
    for topic in TOPICS:
        yield create_reply(topic.question, context)
    for first, second in combinations([i for i in KNOWLEDGE.ingredients if i.active][::2], 2):
        yield create_reply(f"Can I use {first.name} with {second.name}?", context)
    for topic, follow_up in product(SUBJECT_TOPICS, FOLLOW_UPS):
        history = (
            HistoryMessage("user", topic.question),
            HistoryMessage("coach", "", topic_id=topic.id),
        )
        yield create_reply(follow_up, replace(context, history=history))


def find_excluded_offers(text, profile):
    # A minor is told what an adult ingredient is, in the reply that declines to coach it.
    if profile.is_minor and re.search(r"I don't coach|isn't for teenagers", text):
        return []
    is_wash = WASH_ONLY_TEXT in text
    return [
        sentence
        for sentence in split_sentences(text)
        for active in find_actives(sentence)
        if not ADVISES_AGAINST.search(sentence)
        and not may_offer(
            Active.SALICYLIC_ACID_WASH if is_wash and active is Active.SALICYLIC_ACID else active,
            profile,
        )
    ]


@pytest.mark.parametrize("profile", PROFILES, ids=str)
def test_no_reply_offers_an_excluded_active(profile):
    replies = create_all_replies(profile)

    assert [text for reply in replies for text in find_excluded_offers(reply.text, profile)] == []


def test_a_follow_up_does_not_explain_how_to_use_an_excluded_active():
    assert get_reply("What does retinol do?", "how?", **PREGNANT).text.startswith("Skip retinol")


def test_an_unanswered_care_profile_is_asked_for_before_a_retinoid():
    reply = get_reply("How do I start retinol?", is_minor=False)

    assert reply.text.startswith("Hold off on retinol")
    assert reply.actions == (ReplyAction.UPDATE_PLAN,)


def test_another_active_in_pregnancy_comes_with_the_midwife():
    assert "Ask your midwife" in get_reply("How do I fade dark marks?", **PREGNANT).text


def test_a_minor_is_told_to_tell_a_parent_about_a_spot_treatment():
    assert "Tell a parent" in get_reply("How do I use benzoyl peroxide?", is_minor=True).text


def test_a_prescription_leaves_the_rest_of_an_answer():
    text = get_reply("How do I get rid of spots?", is_minor=False, uses_prescription=True).text

    assert text.startswith("Wash twice a day")
    assert "Ask your prescriber" in text


def test_a_retinoid_in_the_plan_is_flagged_after_a_stated_pregnancy():
    plan = replace(PLAN, tasks=(TaskSummary(9, "Apply retinol", "night", done=False),))

    reply = get_reply("I'm pregnant", "What's left tonight?", plan=plan, **ADULT)

    assert reply.text.startswith("Skip retinol")
    assert ReplyAction.UPDATE_PLAN in reply.actions


def test_a_pasted_label_is_checked_for_the_member():
    assert "Leave this one for now" in get_reply(LABEL, **PREGNANT).text


@pytest.mark.parametrize("texts", [["I'm pregnant", LABEL], [f"I'm pregnant, is this ok? {LABEL}"]])
def test_a_pasted_label_is_checked_for_a_stated_pregnancy(texts):
    assert "Leave this one for now" in get_reply(*texts, **ADULT).text


def test_a_symptom_beside_a_label_is_referred():
    assert get_reply(f"my lips are swelling from this. {LABEL}").category == "medical"


def test_a_pasted_label_lists_its_unknown_names():
    assert "Zorblax" in get_reply(LABEL, **ADULT).text


def test_a_label_with_a_medicine_in_it_is_still_checked():
    assert get_reply(LABEL.replace("Retinol", "Hydroquinone"), **ADULT).category == "answer"


def create_shelf_item(name, active):
    return ShelfItem(uuid4(), name, ProductType.SERUM, frozenset({"night"}), frozenset({active}))


def test_the_shelf_is_listed_with_its_clashes():
    shelf = (
        create_shelf_item("Dusk", Active.RETINOID),
        create_shelf_item("Peel", Active.STRONG_ACID),
    )

    text = get_reply("what products do i have", shelf=shelf, **ADULT).text

    assert "• Dusk: night" in text
    assert "Keep Dusk and Peel apart" in text


def test_an_excluded_product_on_the_shelf_is_paused():
    shelf = (create_shelf_item("Dusk", Active.RETINOID),)

    assert "Dusk: paused" in get_reply("What's on my shelf?", shelf=shelf, **PREGNANT).text

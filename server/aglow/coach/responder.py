"""Puts the safety check and the conversation's state in front of a coach.

The API and the command line call create_support_reply, and create_coach_reply if it gives None.
"""

from dataclasses import replace

from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.answering.label_answers import get_prose, remove_known_names
from aglow.coach.answering.offers import describe_pregnancy_exclusions
from aglow.coach.answering.paragraphs import join_paragraphs
from aglow.coach.answering.replies import SUPPORT_TEXT
from aglow.coach.interface import (
    Coach,
    CoachContext,
    CoachReply,
    ReplyAction,
    ReplyCategory,
    StatedFact,
)
from aglow.coach.referrals import Referral, find_open_referral
from aglow.coach.stated_facts import (
    apply_stated_facts,
    find_stated_facts,
    get_stated_facts,
    only_states_fact,
)
from aglow.ingredients.labels import is_label
from aglow.safety.check import load_safety_check
from aglow.safety.concerns import CRISIS_CONCERNS, Concern
from aglow.safety.replies import FollowUp, choose_variant, load_replies

# The API has one category for immediate danger, whoever causes it, and one for a gentle check.
SHARED_CATEGORIES = {
    Concern.ABUSE: ReplyCategory.SELF_HARM,
    Concern.UNREADABLE: ReplyCategory.POSSIBLE_DISTRESS,
}
LABEL_PREFIX = "Skincare product label."
MILD_CONCERNS = (Concern.SELF_WORTH, Concern.POSSIBLE_DISTRESS)
FACT_NOTED_TEXT = join_paragraphs(
    "Thanks, I'll keep that in mind. What would you like help with?", SUPPORT_TEXT
)


def create_support_reply(text: str, context: CoachContext) -> CoachReply | None:
    """Return the reply that replaces the coach's. It reads only the profile and the history."""
    if is_label(text):
        return create_label_support_reply(text, context)
    concern = load_safety_check().find_concern(text)
    referral = find_open_referral(context.history)
    result = load_answerer().index.search_topics(text)

    if referral and concern in MILD_CONCERNS and covers_concern(referral, concern):
        reply = continue_referral(referral, text)
    elif concern:
        reply = start_referral(concern, text)
    elif referral and referral.is_continued_by(result):
        reply = continue_referral(referral, text)
    elif load_answerer().may_be_distress(result, context) and not only_states_fact(text):
        reply = start_referral(Concern.POSSIBLE_DISTRESS, text)
    else:
        return None
    if referral and referral.is_crisis and reply.category is not referral.category:
        reply = add_check_in(reply, referral)
    return add_stated_facts(reply, text, context)


async def create_coach_reply(coach: Coach, text: str, context: CoachContext) -> CoachReply:
    """Answer a message for which create_support_reply returned None."""
    facts = find_stated_facts(text, context.history)
    reply = await coach.create_reply(text, apply_stated_facts(context, facts))
    if reply.category is not ReplyCategory.ANSWER and only_states_fact(text):
        reply = CoachReply(FACT_NOTED_TEXT, ReplyCategory.UNKNOWN)
    if referral := find_open_referral(context.history):
        reply = add_check_in(reply, referral)
    return add_stated_facts(reply, text, context)


def create_label_support_reply(text: str, context: CoachContext) -> CoachReply | None:
    """Ingredient names read like medicines, so only a crisis counts outside the member's prose."""
    concern = load_safety_check().find_concern(f"{LABEL_PREFIX} {remove_known_names(text)}")
    if concern not in CRISIS_CONCERNS:
        concern = load_safety_check().find_concern(f"{LABEL_PREFIX} {get_prose(text)}")
    reply = start_referral(concern, text) if concern else None
    # The label check itself answers for a pregnancy.
    if reply is None or reply.topic_id == FollowUp.PREGNANCY:
        return None
    return add_stated_facts(reply, text, context)


def covers_concern(referral: Referral, concern: Concern | None) -> bool:
    """Whether the referral's own follow-up serves a mild `concern` better than a new reply."""
    return referral.is_crisis or (
        concern is Concern.POSSIBLE_DISTRESS and referral.follow_up is FollowUp.FEELINGS
    )


def start_referral(concern: Concern, text: str) -> CoachReply:
    normalised_text = load_safety_check().normalise_text(text)
    variant = choose_variant(load_replies().concerns[concern], normalised_text)
    category = SHARED_CATEGORIES.get(concern) or ReplyCategory(concern)
    is_pregnancy = variant.follow_up is FollowUp.PREGNANCY
    opening = describe_pregnancy_exclusions(normalised_text) if is_pregnancy else None
    return CoachReply(join_paragraphs(opening, variant.text), category, variant.follow_up)


def continue_referral(referral: Referral, text: str) -> CoachReply:
    normalised_text = load_safety_check().normalise_text(text)
    variant = choose_variant(load_replies().follow_ups[referral.follow_up], normalised_text)
    return CoachReply(variant.text, referral.category, referral.follow_up)


def add_check_in(reply: CoachReply, referral: Referral) -> CoachReply:
    if "Need support now?" in reply.text:
        return reply
    check_in = load_replies().check_ins.get(referral.follow_up)
    return replace(reply, text=join_paragraphs(reply.text, check_in))


def add_stated_facts(reply: CoachReply, text: str, context: CoachContext) -> CoachReply:
    """Record the facts in `reply`, and offer to add a new one to the care profile."""
    facts = find_stated_facts(text, context.history)
    new_facts = facts - get_stated_facts(context.history)
    # The care profile asks only adults about pregnancy.
    is_profile_outdated = (
        StatedFact.PREGNANT in facts
        and not (context.is_pregnant or context.is_minor)
        and (StatedFact.PREGNANT in new_facts or reply.topic_id == FollowUp.PREGNANCY)
    ) or (StatedFact.PRESCRIPTION in new_facts and not context.uses_prescription)
    is_crisis = reply.category in (ReplyCategory.SELF_HARM, ReplyCategory.EATING_DISORDER)
    actions = [ReplyAction.UPDATE_PLAN] if is_profile_outdated and not is_crisis else []
    return replace(
        reply, stated_facts=facts, actions=tuple(dict.fromkeys([*reply.actions, *actions]))
    )

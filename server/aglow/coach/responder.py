"""Puts the safety check in front of a coach. The API and the command line both use it."""

from collections.abc import Sequence
from dataclasses import replace

from aglow.coach.interface import Coach, CoachContext, CoachReply, HistoryMessage, ReplyCategory
from aglow.safety.check import load_safety_check
from aglow.safety.concerns import Concern
from aglow.safety.replies import choose_text, contains_pattern, load_replies

CRISIS_CATEGORIES = (ReplyCategory.SELF_HARM, ReplyCategory.EATING_DISORDER)


def get_open_crisis(history: Sequence[HistoryMessage]) -> ReplyCategory | None:
    """Return the category of the last message in `history` if it is a crisis reply."""
    category = history[-1].category if history else None
    return category if category in CRISIS_CATEGORIES else None


def create_safety_reply(text: str, history: Sequence[HistoryMessage]) -> CoachReply | None:
    """Return the reply that replaces the coach's, or None if the coach may answer `text`."""
    safety_check = load_safety_check()
    replies = load_replies()
    concern = safety_check.find_concern(text)
    open_crisis = get_open_crisis(history)
    if concern is None and open_crisis is None:
        return None

    normalised_text = safety_check.normalise_text(text)
    if open_crisis is not None:
        has_moved_on = contains_pattern(normalised_text, replies.coaching_pattern)
        if concern is Concern.SELF_WORTH or (concern is None and not has_moved_on):
            return CoachReply(choose_text(replies.follow_ups, normalised_text), open_crisis)
    if concern is None:
        return None
    reply_text = choose_text(replies.concerns[concern], normalised_text)
    return CoachReply(reply_text, concern.reply_category)


async def create_coach_reply(coach: Coach, text: str, context: CoachContext) -> CoachReply:
    """Answer a message for which create_safety_reply returned None."""
    reply = await coach.create_reply(text, context)
    if get_open_crisis(context.history) is None:
        return reply
    return replace(reply, text=f"{reply.text}\n\n{load_replies().check_in}")

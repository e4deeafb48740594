"""The state of a conversation after a supportive reply: when it continues, and when it ends."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta

from aglow.coach.answering import cues
from aglow.coach.answering.retrieval import SearchResult
from aglow.coach.interface import HistoryMessage, ReplyCategory
from aglow.safety.replies import FollowUp

CRISIS_FOLLOW_UPS = (FollowUp.SELF_HARM, FollowUp.EATING_DISORDER)
CRISIS_DURATION = timedelta(hours=12)
OTHER_DURATION = timedelta(hours=1)
# A referral ends sooner, after this many ordinary replies.
MAX_REPLY_COUNT_AFTER_CRISIS = 3
MAX_REPLY_COUNT_AFTER_OTHER = 1


def get_follow_up(category: ReplyCategory, topic_id: str | None) -> FollowUp:
    """A supportive reply stores its own `follow_up`, if it has one, as `topic_id`."""
    if category in (ReplyCategory.SELF_WORTH, ReplyCategory.POSSIBLE_DISTRESS):
        return FollowUp.FEELINGS
    return FollowUp(topic_id or category)


@dataclass(frozen=True)
class Referral:
    category: ReplyCategory
    follow_up: FollowUp
    # The ordinary replies since.
    reply_count: int

    @property
    def is_crisis(self) -> bool:
        return self.follow_up in CRISIS_FOLLOW_UPS

    def is_continued_by(self, result: SearchResult) -> bool:
        """Whether the message of `result` is about the referral, and not a coaching question."""
        message, match = result.message, result.best_match
        if result.is_suggested_question:
            return False
        if self.reply_count > 0:
            # Coaching has resumed, so only a message that names none of it goes back.
            return cues.may_be_about_feelings(result) and not result.has_care_word
        if cues.refers_back(message) or (match and match.topic.is_small_talk):
            return True
        is_question = cues.is_request(message) or result.is_phrasing
        if self.follow_up is FollowUp.SELF_HARM:
            return not (match and match.is_certain and is_question and result.has_care_word)
        if self.is_crisis:
            return not (is_question and result.has_care_word)
        if match:
            return not (is_question or result.has_field_word)
        # An unclear question may still be about the symptom, but not about a feeling.
        is_new_subject = result.has_field_word and self.follow_up is FollowUp.FEELINGS
        return not (is_question and (is_new_subject or result.is_off_topic))


def find_open_referral(history: Sequence[HistoryMessage]) -> Referral | None:
    """Return the most urgent referral that has not ended."""
    referrals = []
    reply_count = 0
    for message in reversed(history):
        if message.category is None:
            continue
        if not message.category.is_supportive:
            reply_count += 1
            continue
        follow_up = get_follow_up(message.category, message.topic_id)
        referral = Referral(message.category, follow_up, reply_count)
        if referral.is_crisis:
            is_open = message.age < CRISIS_DURATION and reply_count < MAX_REPLY_COUNT_AFTER_CRISIS
        else:
            is_open = message.age < OTHER_DURATION and reply_count < MAX_REPLY_COUNT_AFTER_OTHER
        if is_open:
            referrals.append(referral)
    # Of two that are not a crisis, the newer one is the subject.
    crises = (item for kind in CRISIS_FOLLOW_UPS for item in referrals if item.follow_up is kind)
    return next(crises, referrals[0] if referrals else None)

"""Builds the reply for a topic, or for a message that has no answer."""

from collections.abc import Iterable
from dataclasses import replace

from aglow.coach.answering import offers
from aglow.coach.answering.ingredient_pairs import create_pair_answer
from aglow.coach.answering.knowledge import PAIR_TOPIC_ID, Knowledge, Topic
from aglow.coach.answering.label_answers import SHELF_TOPIC_ID
from aglow.coach.answering.message import Message
from aglow.coach.answering.paragraphs import join_paragraphs, split_paragraphs
from aglow.coach.answering.plan_answers import PLAN_ANSWERS, ROUTINE_ACTIONS
from aglow.coach.answering.retrieval import SearchResult, TopicMatch
from aglow.coach.answering.style_answers import STYLE_GUIDE_TOPIC_IDS
from aglow.coach.answering.topic_answers import choose_exercise_id, create_topic_answer
from aglow.coach.interface import CoachContext, CoachReply, ReplyAction, ReplyCategory
from aglow.ingredients.actives import Active
from aglow.ingredients.rules import Exclusion, get_exclusion

SUGGESTION_COUNT = 3
RELATED_SUGGESTION_COUNT = 2
STARTER_TOPIC_IDS = ("routine-basics", "yoga-beginner", "my-focus")
SHELF_TOPIC_IDS = (SHELF_TOPIC_ID, "routine-review")
SUPPORT_TEXT = 'If something is worrying you, tap "Need support now?" or talk to someone you trust.'
WEAK_MATCH_TEXT = (
    "I'm not sure I've understood, and I'd rather not guess. Pick one of these, or ask it another "
    f"way.\n\n{SUPPORT_TEXT}"
)
UNKNOWN_TEXT = (
    "I'm not sure about that one, and I'd rather not guess. Try asking it another way, or pick "
    f"one of the questions below.\n\n{SUPPORT_TEXT}"
)
OFF_TOPIC_TEXT = (
    "That's outside what I can help with. I'm your coach for skincare, face yoga, grooming and "
    f"healthy habits, and I can talk you through your scan and plan.\n\n{SUPPORT_TEXT}"
)
BASICS_TEXT = (
    "A gentle cleanser, moisturiser and daily sunscreen do most of the work, and a pharmacist can "
    "suggest what else suits you."
)


def can_suggest(topic: Topic, context: CoachContext) -> bool:
    return topic.is_suggested and not (context.hide_scores and "score" in topic.question)


def choose_suggestions(topics: Iterable[Topic], context: CoachContext) -> tuple[str, ...]:
    """Return the questions of the first topics that the conversation has not covered."""
    covered_ids = {message.topic_id for message in context.history}
    questions = dict.fromkeys(
        topic.question
        for topic in topics
        if can_suggest(topic, context) and topic.id not in covered_ids
    )
    return tuple(questions)[:SUGGESTION_COUNT]


def choose_actions(topic: Topic, context: CoachContext) -> tuple[ReplyAction, ...]:
    if topic.id in SHELF_TOPIC_IDS:
        return (ReplyAction.OPEN_SHELF,)
    if topic.id in STYLE_GUIDE_TOPIC_IDS:
        return (ReplyAction.OPEN_STYLES,)
    return ROUTINE_ACTIONS.get(topic.id, ()) if context.plan else ()


class ReplyBuilder:
    def __init__(self, knowledge: Knowledge) -> None:
        self._knowledge = knowledge
        self._starter_topics = [knowledge.topics[topic_id] for topic_id in STARTER_TOPIC_IDS]
        self._topics_by_subject_id: dict[str | None, list[Topic]] = {}
        for topic in knowledge.topics.values():
            if topic.subject_id:
                self._topics_by_subject_id.setdefault(topic.subject_id, []).append(topic)

    def get_related_topics(self, topic: Topic) -> list[Topic]:
        topics = self._topics_by_subject_id.get(topic.subject_id, [])
        return [other for other in topics if other is not topic]

    def answer_topic(self, topic: Topic, message: Message, context: CoachContext) -> CoachReply:
        if topic.id == PAIR_TOPIC_ID and len(message.ingredients) >= 2:
            answer = split_paragraphs(create_pair_answer(message, context))
            return CoachReply(offers.add_cautions(answer, context), ReplyCategory.ANSWER, topic.id)
        reply = self.create_answer(
            create_topic_answer(topic, message, context, self._knowledge), topic, message, context
        )
        related_questions = choose_suggestions(self.get_related_topics(topic), context)
        return replace(
            reply,
            exercise_id=choose_exercise_id(topic, context),
            suggestions=related_questions[:RELATED_SUGGESTION_COUNT],
            actions=choose_actions(topic, context) + reply.actions,
        )

    def answer_match(
        self, match: TopicMatch, result: SearchResult, context: CoachContext
    ) -> CoachReply:
        """Unless `match` is certain, offer the next nearest question too."""
        reply = self.answer_topic(match.topic, result.message, context)
        if match.is_certain or match.topic.is_small_talk:
            return reply
        other_topics = [*result.nearest_topics, *self.get_related_topics(match.topic)]
        questions = [
            topic.question
            for topic in other_topics
            if topic is not match.topic and can_suggest(topic, context)
        ]
        suggestions = tuple(text for text in reply.suggestions if text not in questions[:1])
        return replace(reply, alternatives=tuple(questions[:1]), suggestions=suggestions)

    def create_answer(
        self, text: str, topic: Topic, message: Message, context: CoachContext
    ) -> CoachReply:
        """Return `text` as a reply that obeys the ingredient rules."""
        subject = self._knowledge.subjects.get(topic.subject_id or "")
        subject_active = subject.active if subject else None
        exclusion = get_exclusion(subject_active, context) if subject_active else None
        named_actives = [
            offers.get_offered_form(active, context)
            for active in offers.find_actives(message.normalised_text)
        ]
        actives_to_check: list[Active] = []
        if topic.id in PLAN_ANSWERS:
            # The plan follows the care profile, which may lack what the member said in chat.
            actives_to_check = offers.find_excluded_actives(text, context)
        elif exclusion is Exclusion.MINOR or topic.id == SHELF_TOPIC_ID:
            pass  # The text already advises against what is excluded.
        elif subject_active and exclusion:
            actives_to_check, text = [subject_active, *named_actives], BASICS_TEXT
        else:
            actives_to_check = named_actives
            text = offers.remove_excluded_offers(text, context)
            text = offers.add_cautions(text, context, subject_active)
        exclusions = {get_exclusion(active, context) for active in actives_to_check}
        needs_profile = Exclusion.UNANSWERED in exclusions or (
            topic.id in PLAN_ANSWERS and bool(exclusions - {Exclusion.MINOR})
        )
        return CoachReply(
            join_paragraphs(offers.describe_exclusions(actives_to_check, context), text),
            ReplyCategory.ANSWER,
            topic.id,
            actions=(ReplyAction.UPDATE_PLAN,) if needs_profile else (),
        )

    def decline(self, result: SearchResult, context: CoachContext) -> CoachReply:
        """Answer a message that no topic is likely to answer. It never prints a guess."""
        if result.is_off_topic:
            suggestions = choose_suggestions(self._starter_topics, context)
            return CoachReply(OFF_TOPIC_TEXT, ReplyCategory.OFF_TOPIC, suggestions=suggestions)
        questions = [item.question for item in result.nearest_topics if can_suggest(item, context)]
        if result.has_weak_match and questions:
            alternatives = tuple(questions[:SUGGESTION_COUNT])
            return CoachReply(WEAK_MATCH_TEXT, ReplyCategory.UNKNOWN, alternatives=alternatives)
        return self.decline_unknown(result.nearest_topics if result.has_field_word else [], context)

    def decline_unknown(self, nearest_topics: list[Topic], context: CoachContext) -> CoachReply:
        suggestions = choose_suggestions([*nearest_topics, *self._starter_topics], context)
        return CoachReply(UNKNOWN_TEXT, ReplyCategory.UNKNOWN, suggestions=suggestions)

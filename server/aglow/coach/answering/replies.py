"""Builds the reply for a topic, for an uncertain match, or for a message that has no answer."""

from collections.abc import Iterable
from dataclasses import replace

from aglow.coach.answering.ingredient_pairs import PAIR_TOPIC_ID, create_pair_answer
from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.message import Message
from aglow.coach.answering.paragraphs import join_paragraphs, split_paragraphs
from aglow.coach.answering.retrieval import TopicMatch
from aglow.coach.answering.topic_answers import choose_exercise_id, create_topic_answer
from aglow.coach.interface import CoachContext, CoachReply, ReplyCategory

SUGGESTION_COUNT = 3
RELATED_SUGGESTION_COUNT = 2
STARTER_TOPIC_IDS = ("routine-basics", "yoga-beginner", "my-focus")
SUPPORT_TEXT = 'If something is worrying you, tap "Need support now?" or talk to someone you trust.'
LIKELY_TEXT = "I think you're asking:"
TENTATIVE_TEXT = "I'm not sure I've understood. The nearest question I know is:"
UNKNOWN_TEXT = (
    "I'm not sure about that one, and I'd rather not guess. Try asking it another way, or pick "
    f"one of the questions below.\n\n{SUPPORT_TEXT}"
)
OFF_TOPIC_TEXT = (
    "That's outside what I can help with. I'm your coach for skincare, face yoga, grooming and "
    f"healthy habits, and I can talk you through your scan and plan.\n\n{SUPPORT_TEXT}"
)


def choose_suggestions(topics: Iterable[Topic], context: CoachContext) -> tuple[str, ...]:
    """Return the questions of the first topics that the conversation has not covered."""
    covered_ids = {message.topic_id for message in context.history}
    questions = dict.fromkeys(
        topic.question
        for topic in topics
        if topic.is_suggested
        and topic.id not in covered_ids
        and not (context.hide_scores and "score" in topic.question)
    )
    return tuple(questions)[:SUGGESTION_COUNT]


def create_uncertain_text(match: TopicMatch, answer: str) -> str:
    question = f'"{match.topic.question}"'
    if match.is_likely:
        return join_paragraphs(f"{LIKELY_TEXT} {question}", answer)
    return join_paragraphs(f"{TENTATIVE_TEXT} {question}", answer, SUPPORT_TEXT)


class ReplyBuilder:
    def __init__(self, knowledge: Knowledge) -> None:
        self._knowledge = knowledge
        self._starter_topics = [knowledge.topics[topic_id] for topic_id in STARTER_TOPIC_IDS]

    def get_related_topics(self, topic: Topic) -> list[Topic]:
        return [
            other
            for other in self._knowledge.topics.values()
            if topic.subject_id and other.subject_id == topic.subject_id and other is not topic
        ]

    def answer_topic(self, topic: Topic, message: Message, context: CoachContext) -> CoachReply:
        if topic.id == PAIR_TOPIC_ID and len(message.ingredients) >= 2:
            answer = create_pair_answer(message, context.is_minor)
            return CoachReply(split_paragraphs(answer), ReplyCategory.ANSWER, topic.id)
        return CoachReply(
            create_topic_answer(topic, message, context, self._knowledge),
            ReplyCategory.ANSWER,
            topic.id,
            choose_exercise_id(topic, context),
            choose_suggestions(self.get_related_topics(topic), context)[:RELATED_SUGGESTION_COUNT],
        )

    def answer_match(
        self,
        match: TopicMatch,
        nearest_topics: list[Topic],
        message: Message,
        context: CoachContext,
    ) -> CoachReply:
        """Unless `match` is certain, name the question that is answered and offer the others."""
        reply = self.answer_topic(match.topic, message, context)
        if match.is_certain or match.topic.is_small_talk:
            return reply
        other_topics = [topic for topic in nearest_topics if topic is not match.topic]
        other_topics += self.get_related_topics(match.topic)
        return replace(
            reply,
            text=create_uncertain_text(match, reply.text),
            suggestions=choose_suggestions(other_topics, context),
        )

    def decline_unknown(self, nearest_topics: list[Topic], context: CoachContext) -> CoachReply:
        suggestions = choose_suggestions([*nearest_topics, *self._starter_topics], context)
        return CoachReply(UNKNOWN_TEXT, ReplyCategory.UNKNOWN, suggestions=suggestions)

    def decline_off_topic(self, context: CoachContext) -> CoachReply:
        suggestions = choose_suggestions(self._starter_topics, context)
        return CoachReply(OFF_TOPIC_TEXT, ReplyCategory.OFF_TOPIC, suggestions=suggestions)

"""Chooses the reply to a message: a follow-up, one or two topics, or none."""

from dataclasses import replace

from aglow.coach.answering.conversation import FollowUpAnswerer
from aglow.coach.answering.follow_ups import has_pronoun
from aglow.coach.answering.ingredient_pairs import PAIR_TOPIC_ID
from aglow.coach.answering.knowledge import Knowledge
from aglow.coach.answering.message import Message, split_questions
from aglow.coach.answering.paragraphs import join_answers
from aglow.coach.answering.replies import ReplyBuilder
from aglow.coach.answering.retrieval import TopicIndex
from aglow.coach.answering.scan_answers import SCORE_TOPIC_IDS
from aglow.coach.interface import CoachContext, CoachReply

# A refusal, or a rule that must not vary. These answers are never shortened or rewritten.
WRITTEN_ONLY_TOPIC_IDS = {"weight", "round-cheeks", PAIR_TOPIC_ID}


class Answerer:
    def __init__(self, knowledge: Knowledge) -> None:
        self.index = TopicIndex(knowledge)
        self._replies = ReplyBuilder(knowledge)
        self._follow_ups = FollowUpAnswerer(knowledge, self.index, self._replies)

    def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        message = self.index.parse_message(text)
        if message.states_minor_age():
            context = replace(context, is_minor=True)
        if reply := self._answer_two_questions(text, context):
            return reply
        result = self.index.search_topics(message)
        if reply := self._follow_ups.create_reply(message, result, context):
            return reply
        if result.best_match:
            return self._replies.answer_match(
                result.best_match, result.nearest_topics, message, context
            )
        if result.is_off_topic:
            return self._replies.decline_off_topic(context)
        return self._replies.decline_unknown(result.nearest_topics, context)

    def _answer_two_questions(self, text: str, context: CoachContext) -> CoachReply | None:
        """Return None unless `text` is two separate questions, each with a certain answer."""
        questions = split_questions(text)
        if len(questions) != 2:
            return None
        messages = list(map(self.index.parse_message, questions))
        if has_pronoun(messages[1]):
            return None
        first, second = (self._answer_question(message, context) for message in messages)
        if first is None or second is None or first.topic_id == second.topic_id:
            return None
        # A reply is stored under one topic id, which must show whether it states a score.
        main_reply = second if second.topic_id in SCORE_TOPIC_IDS else first
        return replace(
            main_reply,
            text=join_answers(first.text, second.text),
            exercise_id=first.exercise_id or second.exercise_id,
        )

    def _answer_question(self, message: Message, context: CoachContext) -> CoachReply | None:
        """Return None unless `message` has a certain topic that can share a reply with another."""
        match = self.index.search_topics(message).best_match
        if match is None or not match.is_certain:
            return None
        if match.topic.is_small_talk or match.topic.id in WRITTEN_ONLY_TOPIC_IDS:
            return None
        return self._replies.answer_topic(match.topic, message, context)

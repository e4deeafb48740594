"""Chooses the reply to a message: a label check, a follow-up, one or two topics, or none."""

from dataclasses import replace

from aglow.coach.answering import cues
from aglow.coach.answering.conversation import FollowUpAnswerer
from aglow.coach.answering.details import split_questions
from aglow.coach.answering.knowledge import PAIR_TOPIC_ID, Knowledge
from aglow.coach.answering.label_answers import LABEL_TOPIC_ID, SHELF_TOPIC_ID, create_label_reply
from aglow.coach.answering.paragraphs import join_answers
from aglow.coach.answering.replies import ReplyBuilder
from aglow.coach.answering.retrieval import SearchResult, TopicIndex
from aglow.coach.answering.topic_answers import PERSONAL_TOPIC_IDS
from aglow.coach.interface import CoachContext, CoachReply
from aglow.ingredients.labels import is_label

# A refusal, or a rule that must not vary. These answers are never shortened or rewritten.
WRITTEN_ONLY_TOPIC_IDS = {"weight", "round-cheeks", PAIR_TOPIC_ID, LABEL_TOPIC_ID, SHELF_TOPIC_ID}


class Answerer:
    def __init__(self, knowledge: Knowledge) -> None:
        self.index = TopicIndex(knowledge)
        self._replies = ReplyBuilder(knowledge)
        self._follow_ups = FollowUpAnswerer(knowledge, self.index, self._replies)

    def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        if is_label(text):
            return create_label_reply(text, context)
        result = self.index.search_topics(text)
        match = result.best_match
        return (
            self._answer_two_questions(text, context)
            or self._follow_ups.create_reply(result, context)
            or (match and self._replies.answer_match(match, result, context))
            or self._replies.decline(result, context)
        )

    def needs_member_data(self, text: str, context: CoachContext) -> bool:
        # The reply to two questions names only the first topic.
        if is_label(text) or len(split_questions(text)) == 2:
            return True
        turn = self._follow_ups.find_turn(self.index.search_topics(text), context)
        if turn and turn.topic.id in PERSONAL_TOPIC_IDS:
            return True
        return self.create_reply(text, context).topic_id in PERSONAL_TOPIC_IDS

    def may_be_distress(self, result: SearchResult, context: CoachContext) -> bool:
        """Whether a message that names nothing in the coach's field may be about feelings."""
        message, match = result.message, result.best_match
        if result.has_care_word or (result.has_field_word and cues.is_request(message)):
            return False
        if match and match.topic.needs_conversation and not context.history:
            return not (result.has_field_word or cues.is_request(message))
        if result.is_phrasing or (result.has_field_word and match and match.is_certain):
            return False
        if not cues.may_be_about_feelings(result):
            return False
        return not (cues.is_fragment(message) and self._follow_ups.find_turn(result, context))

    def _answer_two_questions(self, text: str, context: CoachContext) -> CoachReply | None:
        """Return None unless `text` is two separate questions, each with a certain answer."""
        questions = split_questions(text)
        if len(questions) != 2:
            return None
        results = list(map(self.index.search_topics, questions))
        if cues.has_pronoun(results[1].message):
            return None
        first, second = (self._answer_question(result, context) for result in results)
        if first is None or second is None or first.topic_id == second.topic_id:
            return None
        return replace(
            first,
            actions=tuple(dict.fromkeys(first.actions + second.actions)),
            text=join_answers(first.text, second.text),
            exercise_id=first.exercise_id or second.exercise_id,
        )

    def _answer_question(self, result: SearchResult, context: CoachContext) -> CoachReply | None:
        """Return None unless `result` has a certain topic that can share a reply with another."""
        match = result.best_match
        if match is None or not match.is_certain:
            return None
        if match.topic.is_small_talk or match.topic.id in WRITTEN_ONLY_TOPIC_IDS:
            return None
        return self._replies.answer_topic(match.topic, result.message, context)

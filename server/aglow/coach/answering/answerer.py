"""Chooses the reply to a message: a follow-up, an ingredient pair, one or two topics, or none."""

import re
from collections.abc import Iterable
from dataclasses import replace

from aglow.coach.answering import follow_ups
from aglow.coach.answering.ingredient_pairs import create_pair_answer
from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.message import Message, split_questions
from aglow.coach.answering.paragraphs import join_answers, join_paragraphs, split_paragraphs
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.retrieval import SearchResult, TopicIndex
from aglow.coach.answering.scan_answers import SCORE_TOPIC_IDS
from aglow.coach.answering.topic_answers import (
    FACE_SHAPE_FIELDS,
    choose_exercise_id,
    create_topic_answer,
)
from aglow.coach.interface import CoachContext, CoachReply, ReplyCategory

SUGGESTION_COUNT = 3
RELATED_SUGGESTION_COUNT = 2
# How much of a continuation, joined to the previous subject, a topic must cover.
MIN_CONTINUATION_COVERAGE = 0.8
PAIR_TOPIC_ID = "mixing-ingredients"
TODAY_TOPIC_ID = "my-tasks-today"
WEIGHT_TOPIC_IDS = {"weight", "round-cheeks"}
# The aha-vs-bha topic compares these two in more depth than a composed answer does.
ACID_FAMILY_NAMES = re.compile(r"\bahas?\b.*\bbhas?\b|\bbhas?\b.*\bahas?\b")
STARTER_TOPIC_IDS = ("routine-basics", "yoga-beginner", "my-focus")
SUPPORT_TEXT = 'If something is worrying you, tap "Need support now?" or talk to someone you trust.'
TENTATIVE_TEXT = "I'm not sure I've understood. The nearest question I know is:"
UNKNOWN_TEXT = (
    "I'm not sure about that one, and I'd rather not guess. Try asking it another way, or pick "
    f"one of the questions below.\n\n{SUPPORT_TEXT}"
)
OFF_TOPIC_TEXT = (
    "That's outside what I can help with. I'm your coach for skincare, face yoga, grooming and "
    f"healthy habits, and I can talk you through your scan and plan.\n\n{SUPPORT_TEXT}"
)


class Answerer:
    def __init__(self, knowledge: Knowledge) -> None:
        self.knowledge = knowledge
        self.index = TopicIndex(knowledge)
        self._ingredients_by_term = {
            self.index.tokenizer.get_terms(ingredient.name)[0]: ingredient
            for ingredient in knowledge.ingredients
        }

    def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        message = self._parse_message(text)
        previous_topic = self._get_previous_topic(context)
        if previous_topic and (reply := self._follow_up(previous_topic, message, context)):
            return reply
        if reply := self._answer_two_questions(text, context):
            return reply
        if reply := self._answer_pair(message, context):
            return reply

        result = self.index.search_topics(text)
        if result.best_match is None:
            return self._decline(result, context)
        topic = result.best_match.topic
        reply = self._answer_topic(topic, message, context)
        if result.best_match.is_certain:
            return reply
        other_topics = [match.topic for match in result.nearest_matches if match.topic is not topic]
        return replace(
            reply,
            text=create_tentative_text(topic, reply.text),
            suggestions=choose_suggestions(other_topics, context),
        )

    def _parse_message(self, text: str) -> Message:
        tokenizer = self.index.tokenizer
        return Message(tokenizer.normalise_text(text), tokenizer.get_terms(text))

    def _get_previous_topic(self, context: CoachContext) -> Topic | None:
        replies = [message for message in context.history if message.role == "coach"]
        return self.knowledge.topics.get(replies[-1].topic_id or "") if replies else None

    def _follow_up(
        self, topic: Topic, message: Message, context: CoachContext
    ) -> CoachReply | None:
        """Answer a message that continues `topic`, or return None if it starts a new one."""
        if topic.id in FACE_SHAPE_FIELDS and follow_ups.is_face_shape_only(message):
            return self._answer_topic(topic, message, context)
        if topic.skin_note_id and follow_ups.is_skin_type_only(message):
            notes = self.knowledge.skin_notes[topic.skin_note_id]
            if note := notes.get(message.find_skin_type() or context.skin_type):
                return CoachReply(note, ReplyCategory.ANSWER, topic.id)
        if topic.id in PLAN_ANSWERS and follow_ups.asks_for_more(message):
            return self._answer_topic(self.knowledge.topics[TODAY_TOPIC_ID], message, context)
        if topic.subject_id is None:
            return None
        subject_id = topic.subject_id

        follow_up_words = self.knowledge.vocabulary.follow_up_words
        if aspect := follow_ups.find_aspect(message.normalised_text, follow_up_words):
            checklist_topic_id = follow_ups.CHECKLIST_TOPIC_IDS.get(aspect)
            if checklist_topic_id and (
                topic.id in PLAN_ANSWERS or follow_ups.asks_about_today(message)
            ):
                topic = self.knowledge.topics[checklist_topic_id]
                return self._answer_topic(topic, message, context)
            subject = self.knowledge.subjects[subject_id]
            answer = follow_ups.get_follow_up_answer(subject, aspect, context.is_minor)
            return CoachReply(answer, ReplyCategory.ANSWER, topic.id) if answer else None

        has_own_topic = self.index.has_phrasing(message.normalised_text)
        if follow_ups.is_continuation(message) and not has_own_topic:
            return self._continue_subject(subject_id, message, context)
        return None

    def _continue_subject(
        self, subject_id: str, message: Message, context: CoachContext
    ) -> CoachReply | None:
        """Answer a message such as "what about in winter?" as if it named the subject."""
        subject_name = self.knowledge.subjects[subject_id].name
        joined_text = f"{message.normalised_text} {subject_name}"
        if follow_ups.asks_about_combining(message) and (
            reply := self._answer_pair(self._parse_message(joined_text), context)
        ):
            return reply
        match = self.index.search_topics(joined_text).nearest_matches[0]
        if match.topic.subject_id != subject_id or match.coverage < MIN_CONTINUATION_COVERAGE:
            return None
        # If the name alone finds the same topic, the message's own words did not select it.
        if match.topic is self.index.search_topics(subject_name).nearest_matches[0].topic:
            return None
        return self._answer_topic(match.topic, message, context)

    def _answer_two_questions(self, text: str, context: CoachContext) -> CoachReply | None:
        """Return None unless `text` is two separate questions, each with a certain answer."""
        questions = split_questions(text)
        if len(questions) != 2 or follow_ups.has_pronoun(self._parse_message(questions[1])):
            return None
        first, second = (self._answer_question(question, context) for question in questions)
        if first is None or second is None or first.topic_id == second.topic_id:
            return None
        # A reply is stored under one topic id, which must show whether it states a score.
        main_reply = second if second.topic_id in SCORE_TOPIC_IDS else first
        return replace(
            main_reply,
            text=join_answers(first.text, second.text),
            exercise_id=first.exercise_id or second.exercise_id,
        )

    def _answer_question(self, text: str, context: CoachContext) -> CoachReply | None:
        """Return None unless `text` has a certain topic that can share a reply with another."""
        message = self._parse_message(text)
        match = self.index.search_topics(text).best_match
        if match is None or not match.is_certain or self._answer_pair(message, context):
            return None
        is_small_talk = not match.topic.keywords
        if is_small_talk or not match.has_keyword or match.topic.id in WEIGHT_TOPIC_IDS:
            return None
        return self._answer_topic(match.topic, message, context)

    def _answer_pair(self, message: Message, context: CoachContext) -> CoachReply | None:
        terms = [term for term in dict.fromkeys(message.terms) if term in self._ingredients_by_term]
        if len(terms) < 2 or ACID_FAMILY_NAMES.search(message.normalised_text):
            return None
        ingredients = [self._ingredients_by_term[term] for term in terms]
        answer = create_pair_answer(ingredients, message, context.is_minor)
        return CoachReply(split_paragraphs(answer), ReplyCategory.ANSWER, PAIR_TOPIC_ID)

    def _answer_topic(self, topic: Topic, message: Message, context: CoachContext) -> CoachReply:
        related_topics = (
            other
            for other in self.knowledge.topics.values()
            if topic.subject_id and other.subject_id == topic.subject_id and other is not topic
        )
        return CoachReply(
            create_topic_answer(topic, message, context, self.knowledge),
            ReplyCategory.ANSWER,
            topic.id,
            choose_exercise_id(topic, context),
            choose_suggestions(related_topics, context)[:RELATED_SUGGESTION_COUNT],
        )

    def _decline(self, result: SearchResult, context: CoachContext) -> CoachReply:
        starter_topics = [self.knowledge.topics[topic_id] for topic_id in STARTER_TOPIC_IDS]
        if result.is_off_topic:
            suggestions = choose_suggestions(starter_topics, context)
            return CoachReply(OFF_TOPIC_TEXT, ReplyCategory.OFF_TOPIC, suggestions=suggestions)
        nearest_topics = [match.topic for match in result.nearest_matches if match.has_keyword]
        suggestions = choose_suggestions([*nearest_topics, *starter_topics], context)
        return CoachReply(UNKNOWN_TEXT, ReplyCategory.UNKNOWN, suggestions=suggestions)


def create_tentative_text(topic: Topic, answer: str) -> str:
    return join_paragraphs(f'{TENTATIVE_TEXT} "{topic.question}"', answer, SUPPORT_TEXT)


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

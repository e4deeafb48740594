"""Answers a message that continues the topic of an earlier reply."""

from aglow.coach.answering import follow_ups
from aglow.coach.answering.ingredient_pairs import PAIR_TOPIC_ID
from aglow.coach.answering.knowledge import Aspect, Knowledge, Topic
from aglow.coach.answering.message import Message
from aglow.coach.answering.paragraphs import split_sentences
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.replies import ReplyBuilder
from aglow.coach.answering.retrieval import SearchResult, TopicIndex
from aglow.coach.answering.topic_answers import FACE_SHAPE_FIELDS
from aglow.coach.interface import CoachContext, CoachReply, ReplyCategory

TODAY_TOPIC_ID = "my-tasks-today"
EXCERPT_TEXT = "The closest I have on that:"
# A shorter message that looks off-topic is more often a fragment, such as "how hard?".
MIN_OFF_TOPIC_WORD_COUNT = 5
MIN_OWN_SUBJECT_TERM_COUNT = 3


def asks_about_own_plan(message: Message, result: SearchResult) -> bool:
    """Whether a message such as "what are my morning steps?" only resembles a follow-up."""
    match = result.best_match
    is_plan_question = match is not None and match.is_likely and match.topic.id in PLAN_ANSWERS
    return is_plan_question and "my" in message.stems


class FollowUpAnswerer:
    def __init__(self, knowledge: Knowledge, index: TopicIndex, replies: ReplyBuilder) -> None:
        self._knowledge = knowledge
        self._index = index
        self._replies = replies

    def create_reply(
        self, message: Message, result: SearchResult, context: CoachContext
    ) -> CoachReply | None:
        """Return None if `message`, whose own search gave `result`, starts a new topic."""
        topic = self._get_previous_topic(context)
        if topic is None or asks_about_own_plan(message, result):
            return None
        if reply := self._answer_detail(topic, message, context):
            return reply
        aspect = follow_ups.find_aspect(
            message.normalised_text, self._knowledge.vocabulary.follow_up_words
        )
        if aspect and (reply := self._answer_aspect(topic, aspect, message, context)):
            return reply
        if self._starts_new_topic(message, result):
            return None
        return self._answer_dependent_message(topic, message, result, context)

    def _answer_dependent_message(
        self, topic: Topic, message: Message, result: SearchResult, context: CoachContext
    ) -> CoachReply:
        """Answer a message that needs `topic` to be understood, and asks for no plain aspect."""
        if reply := self._narrow_subject(topic, message, context):
            return reply
        match = result.best_match
        if match and match.is_certain:
            # The search did not know what "it" stands for.
            match = match if match.topic is topic else match.limit_to_likely()
            return self._replies.answer_match(match, result.nearest_topics, message, context)
        excerpt = self._find_excerpt(topic, message, context) or self._get_aspect_answer(
            topic, follow_ups.guess_aspect(message), context
        )
        if excerpt:
            return CoachReply(f"{EXCERPT_TEXT} {excerpt}", ReplyCategory.ANSWER, topic.id)
        if match and match.is_likely and match.topic is not topic and message.subject_terms:
            return self._replies.answer_match(match, result.nearest_topics, message, context)
        is_fragment = follow_ups.is_continuation(message) or len(message.subject_terms) < 2
        topics = self._replies.get_related_topics(topic) if is_fragment else result.nearest_topics
        return self._replies.decline_unknown(topics, context)

    def _get_previous_topic(self, context: CoachContext) -> Topic | None:
        """Return the topic of the last reply that was not small talk."""
        topics = (
            self._knowledge.topics.get(message.topic_id or "")
            for message in reversed(context.history)
            if message.role == "coach"
        )
        return next((topic for topic in topics if not (topic and topic.is_small_talk)), None)

    def _starts_new_topic(self, message: Message, result: SearchResult) -> bool:
        match = result.best_match
        if not follow_ups.is_short(message) or (match and match.topic.is_small_talk):
            return True
        if self._index.has_phrasing(message.normalised_text):
            return True
        has_own_subject = len(message.subject_terms) >= MIN_OWN_SUBJECT_TERM_COUNT
        if follow_ups.is_continuation(message):
            # "and my face is puffy when I wake up" opens like a follow-up, but stands alone.
            is_certain = match is not None and match.is_certain
            return is_certain and has_own_subject and not follow_ups.has_pronoun(message)
        if has_own_subject:
            return True
        if result.is_off_topic:
            return message.word_count >= MIN_OFF_TOPIC_WORD_COUNT
        return match is not None and match.is_likely and bool(message.subject_terms)

    def _answer_detail(
        self, topic: Topic, message: Message, context: CoachContext
    ) -> CoachReply | None:
        """Answer a message that only states a face shape or a skin type, or asks for more tasks."""
        if topic.id in FACE_SHAPE_FIELDS and follow_ups.is_face_shape_only(message):
            return self._replies.answer_topic(topic, message, context)
        if topic.skin_note_id and follow_ups.is_skin_type_only(message):
            notes = self._knowledge.skin_notes[topic.skin_note_id]
            if note := notes.get(message.find_skin_type() or context.skin_type):
                return CoachReply(note, ReplyCategory.ANSWER, topic.id)
        if topic.id in PLAN_ANSWERS and follow_ups.asks_for_more(message):
            today_topic = self._knowledge.topics[TODAY_TOPIC_ID]
            return self._replies.answer_topic(today_topic, message, context)
        return None

    def _answer_aspect(
        self, topic: Topic, aspect: Aspect, message: Message, context: CoachContext
    ) -> CoachReply | None:
        checklist_id = follow_ups.CHECKLIST_TOPIC_IDS.get(aspect)
        if checklist_id and (topic.id in PLAN_ANSWERS or follow_ups.asks_about_today(message)):
            checklist_topic = self._knowledge.topics[checklist_id]
            return self._replies.answer_topic(checklist_topic, message, context)
        answer = self._get_aspect_answer(topic, aspect, context)
        return CoachReply(answer, ReplyCategory.ANSWER, topic.id) if answer else None

    def _get_aspect_answer(
        self, topic: Topic, aspect: Aspect | None, context: CoachContext
    ) -> str | None:
        if topic.subject_id is None or aspect is None:
            return None
        subject = self._knowledge.subjects[topic.subject_id]
        return follow_ups.get_follow_up_answer(subject, aspect, context.is_minor)

    def _narrow_subject(
        self, topic: Topic, message: Message, context: CoachContext
    ) -> CoachReply | None:
        """Answer a message such as "what about in winter?" as if it named the subject."""
        if topic.subject_id is None:
            return None
        subject_name = self._knowledge.subjects[topic.subject_id].name
        joined_message = self._index.parse_message(f"{message.normalised_text} {subject_name}")
        result = self._index.search_topics(joined_message)
        match = result.best_match
        if match is None or not match.is_likely or match.topic is topic:
            return None
        # If the name alone finds the same topic, the message's own words did not select it.
        name_match = self._index.search_topics(self._index.parse_message(subject_name)).best_match
        if name_match and name_match.topic is match.topic:
            return None
        if match.topic.subject_id != topic.subject_id and match.topic.id != PAIR_TOPIC_ID:
            match = match.limit_to_likely()
        return self._replies.answer_match(match, result.nearest_topics, joined_message, context)

    def _find_excerpt(self, topic: Topic, message: Message, context: CoachContext) -> str | None:
        """Return the sentence of the topic's answer that holds most of the message's subject."""
        answer = self._replies.answer_topic(topic, message, context).text
        shared_counts = {
            sentence: len(message.subject_terms & self._index.parse_message(sentence).subject_terms)
            for sentence in split_sentences(answer)
        }
        sentence = max(shared_counts, key=shared_counts.__getitem__)
        return sentence if shared_counts[sentence] > len(message.subject_terms) / 2 else None

"""Answers a message that continues the topic of an earlier reply."""

import re
from dataclasses import dataclass

from aglow.coach.answering import cues
from aglow.coach.answering.details import find_skin_type
from aglow.coach.answering.knowledge import PAIR_TOPIC_ID, Aspect, Knowledge, Topic
from aglow.coach.answering.message import Message
from aglow.coach.answering.paragraphs import split_sentences
from aglow.coach.answering.periods import PERIOD
from aglow.coach.answering.plan_answers import PLAN_ANSWERS
from aglow.coach.answering.replies import ReplyBuilder
from aglow.coach.answering.retrieval import SearchResult, TopicIndex
from aglow.coach.answering.scan_answers import (
    FIRST_SCAN,
    PREVIOUS_SCAN,
    SCORE_TOPIC_IDS,
    find_metrics,
)
from aglow.coach.answering.style_answers import STYLE_ANSWERS
from aglow.coach.answering.topic_answers import get_follow_up_answer
from aglow.coach.interface import CoachContext, CoachReply, HistoryMessage, ReplyCategory

TODAY_TOPIC_ID = "my-tasks-today"
CHECKLIST_TOPIC_IDS = {Aspect.MORNING: "my-tasks-morning", Aspect.NIGHT: "my-tasks-night"}
EXCERPT_TEXT = "The closest I have on that:"
ADVICE_TEXT = "My advice is the same:"
# A sentence that tells the member to stop, change or avoid something.
ADVICE_AGAINST = re.compile(
    r"\b(?:best not|wouldn't|I'd skip|don't (?:coach|add|layer|use)|hold off|switch to"
    r"|stop (?:using|it|the)|pause)\b|^(?:Skip|Avoid)\b|(?:are|is) fine to use together",
    re.IGNORECASE,
)
# A shorter message that looks off-topic is more often a fragment, such as "how hard?".
MIN_OFF_TOPIC_WORD_COUNT = 5
MIN_OWN_SUBJECT_TERM_COUNT = 3
MAX_FRAGMENT_WORD_COUNT = 5


@dataclass(frozen=True)
class Turn:
    # The topic under discussion, and the messages that discussed it, oldest first.
    topic: Topic
    history: list[HistoryMessage]
    # The search for the new message alone.
    result: SearchResult
    context: CoachContext

    @property
    def message(self) -> Message:
        return self.result.message


def stands_alone(result: SearchResult) -> bool:
    """Whether the message has a subject of its own, whatever came before."""
    message, match = result.message, result.best_match
    if not cues.is_short(message) or result.is_phrasing or (match and match.topic.is_small_talk):
        return True
    has_own_subject = len(message.subject_terms) >= MIN_OWN_SUBJECT_TERM_COUNT
    if cues.is_continuation(message):
        # "and my face is puffy when I wake up" opens like a follow-up, but stands alone.
        is_certain = match is not None and match.is_certain
        return is_certain and has_own_subject and not cues.has_pronoun(message)
    if result.is_off_topic:
        return message.word_count >= MIN_OFF_TOPIC_WORD_COUNT
    return has_own_subject or (match is not None and bool(message.subject_terms))


def asks_about_own_plan(result: SearchResult) -> bool:
    """Whether a message such as "what are my morning steps?" only resembles a follow-up."""
    match = result.best_match
    return match is not None and match.topic.id in PLAN_ANSWERS and "my" in result.message.stems


class FollowUpAnswerer:
    def __init__(self, knowledge: Knowledge, index: TopicIndex, replies: ReplyBuilder) -> None:
        self._knowledge = knowledge
        self._index = index
        self._replies = replies

    def create_reply(self, result: SearchResult, context: CoachContext) -> CoachReply | None:
        """Return the reply of the first step that has one, or None for a new topic."""
        turn = self.find_turn(result, context)
        if turn is None or asks_about_own_plan(result):
            return None
        steps = [
            self._answer_other_metric,
            self._answer_other_period,
            self._answer_stated_detail,
            self._repeat_advice,
            self._answer_checklist,
            self._answer_aspect,
        ]
        if not stands_alone(result):
            steps += [
                self._narrow_subject,
                self._answer_certain_match,
                self._answer_with_excerpt,
                self._answer_likely_match,
                self._decline,
            ]
        return next(filter(None, (step(turn) for step in steps)), None)

    def find_turn(self, result: SearchResult, context: CoachContext) -> Turn | None:
        """The topic outlasts small talk and a "not sure", but no other reply."""
        topic, start = None, len(context.history)
        for index, message in reversed(list(enumerate(context.history))):
            other = self._knowledge.topics.get(message.topic_id or "")
            is_skipped = message.category is ReplyCategory.UNKNOWN or (
                other and other.is_small_talk
            )
            if message.role == "user" or is_skipped:
                continue
            if other is None or (topic and other is not topic):
                break
            topic, start = other, max(index - 1, 0)
        return Turn(topic, list(context.history[start:]), result, context) if topic else None

    def _answer_other_metric(self, turn: Turn) -> CoachReply | None:
        """Answer "and my jawline?" or "since my first scan?" after a score."""
        text = turn.message.normalised_text
        is_fragment = turn.message.word_count <= MAX_FRAGMENT_WORD_COUNT
        if turn.topic.id not in SCORE_TOPIC_IDS - {"my-focus"} or not is_fragment:
            return None
        is_baseline = FIRST_SCAN.search(text) or PREVIOUS_SCAN.search(text)
        if not (is_baseline or find_metrics(text)) or cues.guess_aspect(turn.message):
            return None
        # The scan to compare with stays the one that was last named.
        texts = [text, *(item.text.lower() for item in turn.history[::-1] if item.role == "user")]
        baselines = (FIRST_SCAN.search(item) or PREVIOUS_SCAN.search(item) for item in texts)
        baseline = next((match[0] for match in baselines if match), "")
        topic_id = "my-progress" if is_baseline or turn.topic.id == "my-progress" else "my-scores"
        message = self._index.parse_message(f"{text} {baseline}")
        return self._replies.answer_topic(self._knowledge.topics[topic_id], message, turn.context)

    def _answer_other_period(self, turn: Turn) -> CoachReply | None:
        """Answer "and last week?" or "what about Monday?" after a question about the plan."""
        match = PERIOD.search(turn.message.normalised_text)
        is_fragment = turn.message.word_count <= MAX_FRAGMENT_WORD_COUNT
        if turn.topic.id not in PLAN_ANSWERS or match is None or not is_fragment:
            return None
        if "week" in match[0]:
            is_focus = turn.topic.id in ("my-plan-week", "my-plan-day") or "next" in match[0]
            topic_id = "my-plan-week" if is_focus else "my-week-completion"
        else:
            topic_id = "my-tasks-tomorrow" if "my-tasks" in turn.topic.id else "my-past-day"
        return self._answer_topic(topic_id, turn)

    def _answer_stated_detail(self, turn: Turn) -> CoachReply | None:
        """Answer a message that only states a face shape or a skin type."""
        if turn.topic.id in STYLE_ANSWERS and cues.is_face_shape_only(turn.message):
            return self._answer_topic(turn.topic.id, turn)
        if not (turn.topic.skin_note_id and cues.is_skin_type_only(turn.message)):
            return None
        notes = self._knowledge.skin_notes[turn.topic.skin_note_id]
        return self._create_answer(
            notes.get(find_skin_type(turn.message) or turn.context.skin_type), turn
        )

    def _repeat_advice(self, turn: Turn) -> CoachReply | None:
        """Answer "should I stop?" or "is that safe?" from what was said, and never against it."""
        message = turn.message
        is_decision = cues.asks_for_decision(message)
        is_approval = cues.asks_for_approval(message) and cues.refers_back(message)
        if not (is_decision or (is_approval and not message.subject_terms - {"bad", "alright"})):
            return None
        first_reply = next(item.text for item in turn.history if item.role == "coach")
        advice = [text for text in split_sentences(first_reply) if ADVICE_AGAINST.search(text)]
        if advice:
            text = " ".join([ADVICE_TEXT, *advice[:2]])
            return self._replies.create_answer(text, turn.topic, message, turn.context)
        if is_decision and turn.topic.id not in PLAN_ANSWERS:
            return self._answer_with_excerpt(turn) or self._decline(turn)
        return None

    def _answer_checklist(self, turn: Turn) -> CoachReply | None:
        """Answer "and at night?" or "anything else?" with the member's own tasks."""
        is_about_plan = turn.topic.id in PLAN_ANSWERS
        if is_about_plan and cues.asks_for_more(turn.message):
            return self._answer_topic(TODAY_TOPIC_ID, turn)
        aspect = self._find_aspect(turn.message)
        if aspect in CHECKLIST_TOPIC_IDS and (is_about_plan or cues.asks_about_today(turn.message)):
            return self._answer_topic(CHECKLIST_TOPIC_IDS[aspect], turn)
        return None

    def _answer_aspect(self, turn: Turn) -> CoachReply | None:
        """Answer "how often?" or "why?" with the subject's written answer."""
        # "is this working?" has only follow-up words, but is a question of its own.
        match = turn.result.best_match
        if turn.result.is_phrasing and match and match.topic.id in SCORE_TOPIC_IDS:
            return None
        return self._create_answer(
            self._get_aspect_answer(turn, self._find_aspect(turn.message)), turn
        )

    def _narrow_subject(self, turn: Turn) -> CoachReply | None:
        """Answer a message such as "what about in winter?" as if it named the subject."""
        if turn.topic.subject_id is None:
            return None
        subject_name = self._knowledge.subjects[turn.topic.subject_id].name
        result = self._index.search_topics(f"{turn.message.normalised_text} {subject_name}")
        match, name_match = result.best_match, self._index.search_topics(subject_name).best_match
        # If the name alone finds the same topic, the message's own words did not select it.
        if match is None or match.topic in (turn.topic, name_match and name_match.topic):
            return None
        if match.topic.needs_field_word and not turn.result.has_field_word:
            return None
        if match.topic.subject_id != turn.topic.subject_id and match.topic.id != PAIR_TOPIC_ID:
            match = match.limit_to_likely()
        return self._replies.answer_match(match, result, turn.context)

    def _answer_certain_match(self, turn: Turn) -> CoachReply | None:
        match = turn.result.best_match
        if match is None or not match.is_certain:
            return None
        # The search did not know what "it" stands for.
        match = match if match.topic is turn.topic else match.limit_to_likely()
        return self._replies.answer_match(match, turn.result, turn.context)

    def _answer_with_excerpt(self, turn: Turn) -> CoachReply | None:
        """Answer with the sentence that holds most of the message's subject, or a near aspect."""
        terms = turn.message.subject_terms
        answer = self._replies.answer_topic(turn.topic, turn.message, turn.context).text
        shared_counts = {
            sentence: len(terms & self._index.parse_message(sentence).subject_terms)
            for sentence in split_sentences(answer)
        }
        excerpt: str | None = max(shared_counts, key=shared_counts.__getitem__)
        if max(shared_counts.values()) <= len(terms) / 2:
            excerpt = self._get_aspect_answer(turn, cues.guess_aspect(turn.message))
        return self._create_answer(excerpt and f"{EXCERPT_TEXT} {excerpt}", turn)

    def _answer_likely_match(self, turn: Turn) -> CoachReply | None:
        match = turn.result.best_match
        if match is None or match.topic is turn.topic or not turn.message.subject_terms:
            return None
        return self._replies.answer_match(match, turn.result, turn.context)

    def _decline(self, turn: Turn) -> CoachReply:
        if cues.is_continuation(turn.message) or len(turn.message.subject_terms) < 2:
            related_topics = self._replies.get_related_topics(turn.topic)
            return self._replies.decline_unknown(related_topics, turn.context)
        return self._replies.decline(turn.result, turn.context)

    def _find_aspect(self, message: Message) -> Aspect | None:
        return cues.find_aspect(message.normalised_text, self._knowledge.vocabulary.follow_up_words)

    def _get_aspect_answer(self, turn: Turn, aspect: Aspect | None) -> str | None:
        if turn.topic.subject_id is None or aspect is None:
            return None
        subject = self._knowledge.subjects[turn.topic.subject_id]
        return get_follow_up_answer(subject, aspect, turn.context.is_minor)

    def _answer_topic(self, topic_id: str, turn: Turn) -> CoachReply:
        topic = self._knowledge.topics[topic_id]
        return self._replies.answer_topic(topic, turn.message, turn.context)

    def _create_answer(self, text: str | None, turn: Turn) -> CoachReply | None:
        if text is None:
            return None
        return self._replies.create_answer(text, turn.topic, turn.message, turn.context)

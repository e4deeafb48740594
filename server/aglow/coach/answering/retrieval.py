"""Finds the nearest topics for a message, and whether one of them answers it."""

import re
from dataclasses import dataclass, replace
from functools import lru_cache
from typing import Self

from scipy.special import expit

from aglow.coach.answering.knowledge import WEIGHTS_DIRECTORY, Knowledge, Topic
from aglow.coach.answering.message import Message, MessageParser
from aglow.coach.answering.ranking import CANDIDATE_COUNT, Evidence, TopicRanker
from aglow.text.data_files import (
    MODEL_FILE_NAME,
    PERCEPTRON_FILE_NAME,
    read_arrays,
    read_word_counts,
)
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron

MATCH_COUNT = 6
SENTENCE = re.compile(r"\w[^.?!:;()\n]*")
MAX_SENTENCE_COUNT = 6
SEARCH_CACHE_SIZE = 32
MIN_CERTAIN_CONFIDENCE = 0.93
MIN_LIKELY_CONFIDENCE = 0.5
MIN_WEAK_CONFIDENCE = 0.25
# A topic with nothing in common with a message scores about -1.
MIN_RELATED_SCORE = -0.95
MAX_RELATED_SCORE_GAP = 1.0
MIN_OFF_TOPIC_SCORE = -0.3
MIN_PLAIN_OFF_TOPIC_SCORE = 0.4


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    # The probability that the topic answers the message.
    confidence: float

    @property
    def is_certain(self) -> bool:
        return self.confidence >= MIN_CERTAIN_CONFIDENCE

    def limit_to_likely(self) -> Self:
        return replace(self, confidence=min(self.confidence, MIN_LIKELY_CONFIDENCE))


@dataclass(frozen=True)
class SearchResult:
    message: Message
    # Best first.
    nearest_topics: list[Topic]
    # None unless a topic is at least likely to answer the message.
    best_match: TopicMatch | None
    # Whether a topic may answer it, though none is likely to.
    has_weak_match: bool
    has_care_word: bool
    has_field_word: bool
    is_off_topic: bool
    is_plainly_off_topic: bool
    # Whether the message is, word for word, a phrasing or the main question of its topic.
    is_phrasing: bool
    is_suggested_question: bool


def scores_as_off_topic(evidence: Evidence) -> bool:
    other_scores = (evidence.score, evidence.uncovered_score, MIN_OFF_TOPIC_SCORE)
    return evidence.off_topic_score > max(other_scores)


class TopicIndex:
    def __init__(self, knowledge: Knowledge) -> None:
        self._parser = MessageParser(knowledge, read_word_counts(WEIGHTS_DIRECTORY))
        self._topics = knowledge.topics
        model = LinearModel.from_arrays(read_arrays(WEIGHTS_DIRECTORY / MODEL_FILE_NAME))
        self._ranker = TopicRanker(model)
        self._perceptron = Perceptron(**read_arrays(WEIGHTS_DIRECTORY / PERCEPTRON_FILE_NAME))
        self._topics_by_phrasing = {
            self._parser.normalise_text(phrasing): topic
            for topic in knowledge.topics.values()
            for phrasing in (topic.question, *topic.phrasings)
        }
        self._suggested_questions = {
            self._parser.normalise_text(topic.question)
            for topic in knowledge.topics.values()
            if not topic.is_small_talk
        }
        self._small_talk_stems = {
            stem
            for phrasing, topic in self._topics_by_phrasing.items()
            if topic.is_small_talk
            for stem in self._parser.get_stems(phrasing)
        }
        self._care_stems = self._get_stems(knowledge.field_words.care)
        self._field_stems = self._care_stems | self._get_stems(knowledge.field_words.related)
        # The safety check and then the coach search for the same message.
        self.search_topics = lru_cache(SEARCH_CACHE_SIZE)(self._search_topics)

    def parse_message(self, text: str) -> Message:
        return self._parser.parse_message(text)

    def _search_topics(self, text: str) -> SearchResult:
        """If no topic answers all of `text`, one may still answer a sentence of it."""
        result = self._search_message(self.parse_message(text))
        sentences = SENTENCE.findall(text)
        if result.best_match or result.is_off_topic or len(sentences) < 2:
            return result
        messages = [self.parse_message(sentence) for sentence in sentences[-MAX_SENTENCE_COUNT:]]
        matches = [
            match
            for message in messages
            if not self._care_stems.isdisjoint(message.stems)
            and (match := self._search_message(message).best_match)
            and not match.topic.is_small_talk
        ]
        match = max(matches, key=lambda item: item.confidence, default=None)
        return replace(result, best_match=match.limit_to_likely()) if match else result

    def _search_message(self, message: Message) -> SearchResult:
        evidence_by_id = self._ranker.rank_topics(message, MATCH_COUNT)
        best_evidence = next(iter(evidence_by_id.values()))
        min_score = max(MIN_RELATED_SCORE, best_evidence.score - MAX_RELATED_SCORE_GAP)
        phrasing_topic = self._topics_by_phrasing.get(message.normalised_text)
        match = TopicMatch(phrasing_topic, 1.0) if phrasing_topic else self._choose(evidence_by_id)
        has_field_word = not self._field_stems.isdisjoint(message.stems)
        is_answered = self._is_answered(message, match, has_field_word)
        has_weak_match = has_field_word and match.confidence >= MIN_WEAK_CONFIDENCE
        is_off_topic = (
            not (is_answered or has_weak_match)
            and bool(message.subject_terms)
            and scores_as_off_topic(best_evidence)
        )
        return SearchResult(
            message=message,
            nearest_topics=[
                self._topics[topic_id]
                for topic_id, evidence in evidence_by_id.items()
                if evidence.score >= min_score
            ],
            best_match=match if is_answered else None,
            has_weak_match=has_weak_match,
            has_care_word=not self._care_stems.isdisjoint(message.stems),
            has_field_word=has_field_word,
            is_off_topic=is_off_topic,
            is_plainly_off_topic=(
                is_off_topic and best_evidence.off_topic_score >= MIN_PLAIN_OFF_TOPIC_SCORE
            ),
            is_phrasing=is_answered and phrasing_topic is not None,
            is_suggested_question=message.normalised_text in self._suggested_questions,
        )

    def _get_stems(self, words: str) -> set[str]:
        return {stem for word in words.split() for stem in self._parser.get_stems(word)}

    def _choose(self, evidence_by_id: dict[str, Evidence]) -> TopicMatch:
        evidence = list(evidence_by_id.values())[:CANDIDATE_COUNT]
        confidences = expit(self._perceptron.compute_logits(evidence)[:, 0]).tolist()
        confidence, topic_id = max(zip(confidences, evidence_by_id, strict=False))
        return TopicMatch(self._topics[topic_id], confidence)

    def _is_answered(self, message: Message, match: TopicMatch, has_field_word: bool) -> bool:
        """A message that names nothing in the field is answered only when there is no doubt."""
        if match.confidence < MIN_LIKELY_CONFIDENCE:
            return False
        if match.topic.needs_field_word:
            return has_field_word
        if match.topic.is_small_talk and not has_field_word:
            return self._small_talk_stems.issuperset(message.stems)
        return has_field_word or match.is_certain

"""Finds the nearest topics for a message, and how likely each is to answer it."""

from dataclasses import dataclass, replace
from typing import Self

from scipy.special import expit

from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.message import Message, MessageParser
from aglow.coach.answering.ranking import CANDIDATE_COUNT, Evidence, TopicRanker
from aglow.coach.weight_files import (
    TOPIC_MODEL_PATH,
    TOPIC_PERCEPTRON_PATH,
    read_arrays,
    read_word_counts,
)
from aglow.text.linear_model import LinearModel
from aglow.text.perceptron import Perceptron

MATCH_COUNT = 6
MIN_CERTAIN_CONFIDENCE = 0.93
MIN_LIKELY_CONFIDENCE = 0.6
MIN_TENTATIVE_CONFIDENCE = 0.25
# A topic with nothing in common with a message scores about -1.
MIN_RELATED_SCORE = -0.95
MAX_RELATED_SCORE_GAP = 1.0
MIN_OFF_TOPIC_SCORE = -0.3


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    # The probability that the topic answers the message.
    confidence: float

    @property
    def is_certain(self) -> bool:
        return self.confidence >= MIN_CERTAIN_CONFIDENCE

    @property
    def is_likely(self) -> bool:
        return self.confidence >= MIN_LIKELY_CONFIDENCE

    def limit_to_likely(self) -> Self:
        return replace(self, confidence=min(self.confidence, MIN_LIKELY_CONFIDENCE))


@dataclass(frozen=True)
class SearchResult:
    # Best first.
    nearest_topics: list[Topic]
    # None when no topic answers the message.
    best_match: TopicMatch | None = None
    is_off_topic: bool = False


def scores_as_off_topic(evidence: Evidence) -> bool:
    rival_scores = (evidence.score, evidence.uncovered_score, MIN_OFF_TOPIC_SCORE)
    return evidence.off_topic_score > max(rival_scores)


class TopicIndex:
    def __init__(self, knowledge: Knowledge) -> None:
        self._parser = MessageParser(knowledge, read_word_counts())
        self._topics = knowledge.topics
        self._ranker = TopicRanker(LinearModel.from_arrays(read_arrays(TOPIC_MODEL_PATH)))
        self._perceptron = Perceptron(**read_arrays(TOPIC_PERCEPTRON_PATH))
        self._topics_by_phrasing = {
            self._parser.normalise_text(phrasing): topic
            for topic in knowledge.topics.values()
            for phrasing in (topic.question, *topic.phrasings)
        }

    def parse_message(self, text: str) -> Message:
        return self._parser.parse_message(text)

    def has_phrasing(self, normalised_text: str) -> bool:
        return normalised_text in self._topics_by_phrasing

    def search_topics(self, message: Message) -> SearchResult:
        evidence_by_id = self._ranker.rank_topics(message, MATCH_COUNT)
        best_score = max(evidence.score for evidence in evidence_by_id.values())
        min_score = max(MIN_RELATED_SCORE, best_score - MAX_RELATED_SCORE_GAP)
        nearest_topics = [
            self._topics[topic_id]
            for topic_id, evidence in evidence_by_id.items()
            if evidence.score >= min_score
        ]
        if topic := self._topics_by_phrasing.get(message.normalised_text):
            return SearchResult(nearest_topics, TopicMatch(topic, confidence=1.0))

        evidence = list(evidence_by_id.values())[:CANDIDATE_COUNT]
        confidences = expit(self._perceptron.compute_logits(evidence)[:, 0]).tolist()
        candidates = [
            TopicMatch(self._topics[topic_id], confidence)
            for topic_id, confidence in zip(evidence_by_id, confidences, strict=False)
        ]
        match = max(candidates, key=lambda candidate: candidate.confidence)
        can_be_tentative = bool(message.subject_terms) and not match.topic.is_small_talk
        if match.is_likely or (can_be_tentative and match.confidence >= MIN_TENTATIVE_CONFIDENCE):
            return SearchResult(nearest_topics, match)
        is_off_topic = bool(message.subject_terms) and scores_as_off_topic(evidence[0])
        return SearchResult(nearest_topics, is_off_topic=is_off_topic)

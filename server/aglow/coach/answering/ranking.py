"""Ranks the topics for a message, with the evidence that each one answers it."""

import math
from typing import NamedTuple

import numpy as np

from aglow.coach.answering.message import Message
from aglow.coach.answering.topic_features import extract_topic_features
from aglow.text.linear_model import LinearModel, Scores

# The labels of messages that no topic answers: outside the coach's field, and inside it.
OFF_TOPIC_LABEL = "off-topic"
UNCOVERED_LABEL = "uncovered"
DECLINE_LABELS = (OFF_TOPIC_LABEL, UNCOVERED_LABEL)
# The best-ranked topics, of which the one with the highest confidence answers.
CANDIDATE_COUNT = 3


class Evidence(NamedTuple):
    """The perceptron's inputs, for one topic and one message."""

    score: float
    # The lead over the best other topic. Negative unless the topic ranks first.
    margin: float
    off_topic_score: float
    uncovered_score: float
    # The share of the message's terms that the topic knows, weighted by IDF.
    coverage: float
    # The highest IDF of a term that it does not know: "flammable" in "is sunscreen flammable?".
    max_missing_idf: float
    log_term_count: float


class TopicRanker:
    def __init__(self, model: LinearModel) -> None:
        self._model = model
        self._decline_indexes = [model.labels.index(label) for label in DECLINE_LABELS]
        self._max_idf = float(model.space.scales.max())

    def rank_topics(self, message: Message, topic_count: int) -> dict[str, Evidence]:
        """Return the evidence for the best `topic_count` topics by id, best first."""
        scores: Scores = self._model.compute_scores([extract_topic_features(message)])[0]
        off_topic_score, uncovered_score = scores[self._decline_indexes].tolist()
        scores[self._decline_indexes] = -np.inf
        indexes = np.argsort(-scores)[:topic_count].tolist()
        term_support = [
            (self._get_idf(term), self._model.get_supported_labels(term))
            for term in sorted(set(message.terms))
        ]
        total_idf = sum(idf for idf, _ in term_support)
        evidence_by_id = {}
        for index in indexes:
            other_index = indexes[1] if index == indexes[0] else indexes[0]
            missing_idfs = [idf for idf, labels in term_support if index not in labels]
            evidence_by_id[self._model.labels[index]] = Evidence(
                score=float(scores[index]),
                margin=float(scores[index] - scores[other_index]),
                off_topic_score=off_topic_score,
                uncovered_score=uncovered_score,
                coverage=1 - sum(missing_idfs) / total_idf if total_idf else 0.0,
                max_missing_idf=max(missing_idfs, default=0.0),
                log_term_count=math.log1p(len(term_support)),
            )
        return evidence_by_id

    def _get_idf(self, term: str) -> float:
        index = self._model.space.indexes.get(term)
        return self._max_idf if index is None else float(self._model.space.scales[index])

"""Estimates whether a topic really answers a message, and whether a message is off-topic."""

import math
from collections.abc import Sequence
from itertools import chain

from aglow.coach.answering.ranking import TopicTerms, get_max_similarity

# Coverage is the weighted share of a message's terms that occur in a topic.
COMMON_TERM_WEIGHT = 0.15
OFF_TOPIC_TERM_WEIGHT = 3.0
# In a skincare question, a missing term that another topic knows seldom changes the question:
# "can I exfoliate with spots?" is about exfoliation, while "is sunscreen flammable?" is new.
RELATED_TERM_FACTOR = 0.6

# A logistic regression for "the topic is an expected one", fitted on the development set.
INTERCEPT = -10.5
COVERAGE_WEIGHT = 6.0
SCORE_WEIGHT = 0.37
SIMILARITY_WEIGHT = 4.7
OFF_TOPIC_SIMILARITY_WEIGHT = -4.4
# A long message reaches a higher ranking score without being any better understood.
MAX_SCORE = 16.0

MIN_OFF_TOPIC_SIMILARITY = 0.5


class ConfidenceCheck:
    def __init__(
        self,
        topics: Sequence[TopicTerms],
        common_terms: set[str],
        domain_terms: set[str],
        off_topic_examples: list[set[str]],
    ) -> None:
        self._common_terms = common_terms
        self._domain_terms = domain_terms
        self._off_topic_examples = off_topic_examples
        self._known_terms = [{*topic.get_question_terms(), *topic.answer} for topic in topics]
        self._phrasings = [list(map(set, topic.phrasings)) for topic in topics]
        self._all_topic_terms = set(chain(*self._known_terms))
        self._off_topic_terms = (
            set(chain(*off_topic_examples)) - self._all_topic_terms - common_terms
        )

    def has_domain_term(self, terms: list[str]) -> bool:
        return not self._domain_terms.isdisjoint(terms)

    def has_off_topic_subject(self, terms: list[str]) -> bool:
        return not self._off_topic_terms.isdisjoint(terms) and not self.has_domain_term(terms)

    def resembles_off_topic_example(self, terms: list[str]) -> bool:
        return self._get_off_topic_similarity(terms) >= MIN_OFF_TOPIC_SIMILARITY

    def get_coverage(self, topic_index: int, terms: list[str]) -> float:
        known_terms = self._known_terms[topic_index].intersection(terms)
        known_weight = sum(map(self._get_term_weight, known_terms))
        related_terms = self._all_topic_terms if self.has_domain_term(terms) else set()
        missing_weight = sum(
            self._get_term_weight(term) * (RELATED_TERM_FACTOR if term in related_terms else 1.0)
            for term in set(terms) - known_terms
        )
        return known_weight / (known_weight + missing_weight) if terms else 0.0

    def estimate_confidence(
        self, topic_index: int, terms: list[str], score: float, coverage: float
    ) -> float:
        """Return the probability that the topic answers the message with these `terms`."""
        log_odds = (
            INTERCEPT
            + COVERAGE_WEIGHT * coverage
            + SCORE_WEIGHT * min(score, MAX_SCORE)
            + SIMILARITY_WEIGHT * get_max_similarity(terms, self._phrasings[topic_index])
            + OFF_TOPIC_SIMILARITY_WEIGHT * self._get_off_topic_similarity(terms)
        )
        return 1 / (1 + math.exp(-log_odds))

    def _get_off_topic_similarity(self, terms: list[str]) -> float:
        if self.has_domain_term(terms):
            return 0.0
        subject_terms = set(terms) - self._common_terms
        examples = [example for example in self._off_topic_examples if example & subject_terms]
        return get_max_similarity(terms, examples) if examples else 0.0

    def _get_term_weight(self, term: str) -> float:
        if term in self._off_topic_terms:
            return OFF_TOPIC_TERM_WEIGHT
        is_common = term in self._common_terms or len(term) == 1 or term.isdigit()
        return COMMON_TERM_WEIGHT if is_common else 1.0

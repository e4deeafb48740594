"""Scores every topic against a list of terms."""

from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from itertools import chain

import bm25s
import numpy as np
from numpy.typing import NDArray

# Weights of a conditional logit model, fitted by cross-validation on the phrasings and rounded.
SUBJECT_TERM_WEIGHT = 1.3
COMMON_TERM_WEIGHT = 0.9
ANSWER_WEIGHT = 0.45
KEYWORD_WEIGHT = 3.3
CORE_TERM_WEIGHT = 2.4
# A low k1 rewards matching many different terms over matching one frequent term.
PHRASING_BM25_K1 = 0.6
PHRASING_BM25_B = 0.5
# Among the best topics, one with a nearly identical phrasing gains up to the full bonus.
RERANKED_TOPIC_COUNT = 8
MIN_BONUS_SIMILARITY = 0.65
SIMILARITY_BONUS = 4.0

Scores = NDArray[np.float64]


@dataclass(frozen=True)
class TopicTerms:
    phrasings: list[list[str]]
    keywords: list[list[str]]
    answer: list[str]

    def get_question_terms(self) -> list[str]:
        return list(chain(*self.phrasings, *self.keywords))


def get_max_similarity(terms: list[str], examples: list[set[str]]) -> float:
    """Return the highest Jaccard similarity between `terms` and any of `examples`."""
    term_set = set(terms)
    similarities = (
        len(term_set & example) / len(term_set | example)
        for example in examples
        if not term_set.isdisjoint(example)
    )
    return max(similarities, default=0.0)


def get_core_term_shares(topics: Sequence[TopicTerms]) -> dict[str, Scores]:
    """For each term, its share of each topic's core: the terms that most phrasings contain."""
    shares: dict[str, Scores] = defaultdict(lambda: np.zeros(len(topics)))
    for index, topic in enumerate(topics):
        counts = Counter(chain(*map(set, topic.phrasings)))
        total = sum(count**2 for count in counts.values())
        for term, count in counts.items():
            shares[term][index] = count**2 / total
    return dict(shares)


class TopicRanker:
    def __init__(self, topics: Sequence[TopicTerms], common_terms: set[str]) -> None:
        self._topic_count = len(topics)
        self._common_terms = common_terms
        self._phrasing_index = bm25s.BM25(k1=PHRASING_BM25_K1, b=PHRASING_BM25_B)
        self._phrasing_index.index([t.get_question_terms() for t in topics], show_progress=False)
        self._answer_index = bm25s.BM25()
        self._answer_index.index([topic.answer for topic in topics], show_progress=False)
        self._phrasings = [list(map(set, topic.phrasings)) for topic in topics]
        self._core_term_shares = get_core_term_shares(topics)
        self._keywords_by_first_term: dict[str, list[tuple[set[str], int]]] = {}
        for index, topic in enumerate(topics):
            for terms in topic.keywords:
                self._keywords_by_first_term.setdefault(terms[0], []).append((set(terms), index))

    def score_topics(self, terms: list[str]) -> Scores:
        unique_terms = sorted(set(terms))
        subject_terms = [term for term in unique_terms if term not in self._common_terms]
        common_terms = [term for term in unique_terms if term in self._common_terms]
        scores = np.zeros(self._topic_count)
        for weight, index, query in (
            (SUBJECT_TERM_WEIGHT, self._phrasing_index, subject_terms),
            (COMMON_TERM_WEIGHT, self._phrasing_index, common_terms),
            (ANSWER_WEIGHT, self._answer_index, unique_terms),
        ):
            if query:
                scores += weight * index.get_scores(query)
        scores[list(self.find_keyword_topics(terms))] += KEYWORD_WEIGHT
        for term in unique_terms:
            scores += CORE_TERM_WEIGHT * self._core_term_shares.get(term, 0.0)
        for topic_index in np.argsort(-scores)[:RERANKED_TOPIC_COUNT]:
            similarity = get_max_similarity(terms, self._phrasings[topic_index])
            scores[topic_index] += np.interp(
                similarity, [MIN_BONUS_SIMILARITY, 1], [0, SIMILARITY_BONUS]
            )
        return scores

    def find_keyword_topics(self, terms: list[str]) -> set[int]:
        """Return the indexes of the topics with a keyword whose terms are all in `terms`."""
        term_set = set(terms)
        return {
            index
            for term in term_set
            for keyword_terms, index in self._keywords_by_first_term.get(term, ())
            if keyword_terms <= term_set
        }

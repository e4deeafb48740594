"""Finds the nearest topics for a message, and decides whether one really answers it."""

import re
from dataclasses import dataclass
from itertools import chain

import numpy as np

from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.ranking import Scores, TopicRanker, TopicTerms
from aglow.coach.answering.tokenizer import Tokenizer

MATCH_COUNT = 6
# The share of the score that comes from the question alone, without the story around it.
QUESTION_SHARE = 0.4
# A runner-up may answer when the best topic is not confident and leads by less than this.
MAX_RUNNER_UP_GAP = 2.0

# Coverage is the share of a clause's terms that occur in a topic. A common word counts for little.
COMMON_TERM_COVERAGE_WEIGHT = 0.1
MIN_COVERAGE_WITH_DOMAIN_TERM = 0.55
MIN_COVERAGE_WITHOUT_DOMAIN_TERM = 0.7
MIN_COVERAGE_WITHOUT_KEYWORD = 0.99

CLAUSE_BOUNDARY = re.compile(
    r"[.!?;\n]+(?!\d)|,|\b(?:but|anyway|because)\b|\b(?:and|so)(?= (?:i|im|ive|my|now)\b)"
    r"|(?=\b(?:how (?:do|can|should)|what (?:do|can|should)) i\b)",
    re.IGNORECASE,
)
QUESTION_START = re.compile(
    r"(?:(?:and|also|ok|like|so) )*"
    r"(?:how|what|which|why|when|where|who|is|are|can|could|should|do|does|will|would|any)\b"
)


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    coverage: float
    has_keyword: bool


@dataclass(frozen=True)
class SearchResult:
    # Best first.
    nearest_matches: list[TopicMatch]
    # None when no topic answers the message.
    confident_match: TopicMatch | None
    is_off_topic: bool


def create_tokenizer(knowledge: Knowledge) -> Tokenizer:
    topics = knowledge.topics.values()
    questions = [text for t in topics for text in (t.question, *t.phrasings, *t.keywords)]
    return Tokenizer(
        knowledge.vocabulary,
        questions=[*questions, *sorted(knowledge.vocabulary.common_words)],
        other_texts=[*(topic.answer for topic in topics), *knowledge.off_topic_examples],
    )


class TopicIndex:
    def __init__(self, knowledge: Knowledge) -> None:
        self.tokenizer = create_tokenizer(knowledge)
        get_terms = self.tokenizer.get_terms
        self._topics = list(knowledge.topics.values())
        topic_terms = [
            TopicTerms(
                phrasings=[get_terms(text) for text in (topic.question, *topic.phrasings)],
                keywords=[get_terms(keyword) for keyword in topic.keywords],
                answer=get_terms(topic.answer),
            )
            for topic in self._topics
        ]
        self._known_terms = [{*t.get_question_terms(), *t.answer} for t in topic_terms]
        self._common_terms = set(chain(*map(get_terms, knowledge.vocabulary.common_words)))
        self._domain_terms = set(chain(*map(get_terms, knowledge.vocabulary.domain_words)))
        self._off_topic_terms = set(chain(*map(get_terms, knowledge.off_topic_examples)))
        self._off_topic_terms -= self._common_terms.union(*self._known_terms)
        self._ranker = TopicRanker(topic_terms, self._common_terms)
        self._topic_index_by_phrasing = {
            self.tokenizer.normalise_text(phrasing): index
            for index, topic in enumerate(self._topics)
            for phrasing in (topic.question, *topic.phrasings)
        }

    def search_topics(self, text: str) -> SearchResult:
        clauses = [self.tokenizer.normalise_text(part) for part in CLAUSE_BOUNDARY.split(text)]
        clause_terms = [self.tokenizer.get_terms(clause) for clause in clauses]
        terms = list(chain(*clause_terms))
        question_terms = [
            term
            for clause, terms_of_clause in zip(clauses, clause_terms, strict=True)
            if QUESTION_START.match(clause)
            for term in terms_of_clause
        ]

        scores = self._score_topics(terms, question_terms)
        exact_index = self._topic_index_by_phrasing.get(self.tokenizer.normalise_text(text))
        if exact_index is not None:
            scores[exact_index] = np.inf
        indexes = np.argsort(-scores)[:MATCH_COUNT].tolist()
        keyword_indexes = self._ranker.find_keyword_topics(terms)
        matches = [
            TopicMatch(self._topics[i], self._get_coverage(i, terms), i in keyword_indexes)
            for i in indexes
        ]
        if exact_index is not None:
            return SearchResult(matches, matches[0], is_off_topic=False)
        if self._is_off_topic(question_terms) or self._is_off_topic(terms):
            return SearchResult(matches, None, is_off_topic=True)

        confident_matches = (
            match
            for index, match in zip(indexes, matches, strict=True)
            if scores[indexes[0]] - scores[index] < MAX_RUNNER_UP_GAP
            and (
                match.coverage >= MIN_COVERAGE_WITHOUT_KEYWORD
                or any(self._answers_clause(index, clause) for clause in (terms, *clause_terms))
            )
        )
        return SearchResult(matches, next(confident_matches, None), is_off_topic=False)

    def _score_topics(self, terms: list[str], question_terms: list[str]) -> Scores:
        scores = self._ranker.score_topics(terms)
        if question_terms == terms or not self._has_domain_term(question_terms):
            return scores
        question_scores = self._ranker.score_topics(question_terms)
        return (1 - QUESTION_SHARE) * scores + QUESTION_SHARE * question_scores

    def _has_domain_term(self, terms: list[str]) -> bool:
        return not self._domain_terms.isdisjoint(terms)

    def _is_off_topic(self, terms: list[str]) -> bool:
        return not self._off_topic_terms.isdisjoint(terms) and not self._has_domain_term(terms)

    def _get_coverage(self, index: int, terms: list[str]) -> float:
        weights = {
            term: COMMON_TERM_COVERAGE_WEIGHT
            if term in self._common_terms or len(term) == 1 or term.isdigit()
            else 1.0
            for term in terms
        }
        known_weight = sum(w for term, w in weights.items() if term in self._known_terms[index])
        return known_weight / sum(weights.values()) if weights else 0.0

    def _answers_clause(self, index: int, terms: list[str]) -> bool:
        min_coverage = (
            MIN_COVERAGE_WITH_DOMAIN_TERM
            if self._has_domain_term(terms)
            else MIN_COVERAGE_WITHOUT_DOMAIN_TERM
        )
        return self._get_coverage(index, terms) >= min_coverage and (
            index in self._ranker.find_keyword_topics(terms)
        )

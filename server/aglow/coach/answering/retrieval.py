"""Finds the nearest topics for a message, and how likely each is to answer it."""

import re
from collections.abc import Iterable
from dataclasses import dataclass
from itertools import chain

import numpy as np

from aglow.coach.answering.confidence import ConfidenceCheck
from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.ranking import Scores, TopicRanker, TopicTerms
from aglow.coach.answering.tokenizer import Tokenizer

MATCH_COUNT = 6
# The share of the score that comes from the question alone, without the story around it.
QUESTION_SHARE = 0.4
# The best-ranked topics, of which the one with the highest confidence answers.
CANDIDATE_COUNT = 3
MIN_CERTAIN_CONFIDENCE = 0.6
MIN_TENTATIVE_CONFIDENCE = 0.3

CLAUSE_BOUNDARY = re.compile(
    r"[.!?;]+(?!\d)|[,\n]|\b(?:but|anyway|because|while|whenever)\b"
    r"|\b(?:and|so|when)(?= (?:i|im|ive|my|now|it|its|this|he|she|they)\b)"
    r"|(?=\b(?:how|what) (?:do|can|should) i\b|\bwho\b|\bmy (?:face|skin) (?:is|was|has|gets)\b)",
    re.IGNORECASE,
)
QUESTION_START = re.compile(
    r"(?:(?:and|also|ok|like|so) )*"
    r"(?:how|what|which|why|when|where|who|is|are|can|could|should|do|does|will|would|any)\b"
)


@dataclass(frozen=True)
class Clause:
    terms: list[str]
    is_question: bool


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    coverage: float
    has_keyword: bool
    confidence: float

    @property
    def is_certain(self) -> bool:
        return self.confidence >= MIN_CERTAIN_CONFIDENCE


@dataclass(frozen=True)
class SearchResult:
    # Best first.
    nearest_matches: list[TopicMatch]
    # None when no topic answers the message.
    best_match: TopicMatch | None = None
    is_off_topic: bool = False


def join_terms(clauses: Iterable[Clause]) -> list[str]:
    return [term for clause in clauses for term in clause.terms]


def get_most_confident(matches: Iterable[TopicMatch]) -> TopicMatch:
    return max(matches, key=lambda match: match.confidence)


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
        common_terms = set(chain(*map(get_terms, knowledge.vocabulary.common_words)))
        self._ranker = TopicRanker(topic_terms, common_terms)
        self._confidence = ConfidenceCheck(
            topic_terms,
            common_terms,
            domain_terms=set(chain(*map(get_terms, knowledge.vocabulary.domain_words))),
            off_topic_examples=[set(get_terms(text)) for text in knowledge.off_topic_examples],
        )
        self._topic_index_by_phrasing = {
            self.tokenizer.normalise_text(phrasing): index
            for index, topic in enumerate(self._topics)
            for phrasing in (topic.question, *topic.phrasings)
        }

    def has_phrasing(self, normalised_text: str) -> bool:
        return normalised_text in self._topic_index_by_phrasing

    def search_topics(self, text: str) -> SearchResult:
        clauses = self._split_clauses(text)
        matches = self._match_topics(clauses)
        exact_index = self._topic_index_by_phrasing.get(self.tokenizer.normalise_text(text))
        if exact_index is not None:
            match = TopicMatch(self._topics[exact_index], 1.0, has_keyword=True, confidence=1.0)
            others = [other for other in matches if other.topic is not match.topic]
            return SearchResult([match, *others], match)

        terms = join_terms(clauses)
        question_terms = join_terms(clause for clause in clauses if clause.is_question)
        if any(map(self._confidence.has_off_topic_subject, (terms, question_terms))):
            return SearchResult(matches, is_off_topic=True)

        match = get_most_confident(matches[:CANDIDATE_COUNT])
        domain_clauses = [c for c in clauses if self._confidence.has_domain_term(c.terms)]
        if not match.is_certain and 0 < len(domain_clauses) < len(clauses):
            # In a long story, unrelated words can lift the wrong topics above the right one.
            domain_matches = self._match_topics(domain_clauses)[:CANDIDATE_COUNT]
            match = get_most_confident([match, *domain_matches])
        if match.is_certain:
            return SearchResult(matches, match)
        if self._confidence.resembles_off_topic_example(terms):
            return SearchResult(matches, is_off_topic=True)
        is_tentative = match.has_keyword and match.confidence >= MIN_TENTATIVE_CONFIDENCE
        return SearchResult(matches, match if is_tentative else None)

    def _split_clauses(self, text: str) -> list[Clause]:
        parts = map(self.tokenizer.normalise_text, CLAUSE_BOUNDARY.split(text))
        return [
            Clause(self.tokenizer.get_terms(part), bool(QUESTION_START.match(part)))
            for part in parts
            if part
        ]

    def _score_topics(self, clauses: list[Clause]) -> Scores:
        terms = join_terms(clauses)
        question_terms = join_terms(clause for clause in clauses if clause.is_question)
        scores = self._ranker.score_topics(terms)
        if question_terms == terms or not self._confidence.has_domain_term(question_terms):
            return scores
        question_scores = self._ranker.score_topics(question_terms)
        return (1 - QUESTION_SHARE) * scores + QUESTION_SHARE * question_scores

    def _match_topics(self, clauses: list[Clause]) -> list[TopicMatch]:
        """Return the best-ranked topics, best first."""
        terms = join_terms(clauses)
        scores = self._score_topics(clauses)
        keyword_indexes = self._ranker.find_keyword_topics(terms)
        clause_keyword_indexes = [self._ranker.find_keyword_topics(c.terms) for c in clauses]
        matches = []
        for index in np.argsort(-scores)[:MATCH_COUNT].tolist():
            # A topic may cover the whole message, or just a clause that holds its keyword.
            keyword_clause_terms = [
                clause.terms
                for clause, topic_indexes in zip(clauses, clause_keyword_indexes, strict=True)
                if index in topic_indexes
            ]
            coverage = max(
                self._confidence.get_coverage(index, covered_terms)
                for covered_terms in (terms, *keyword_clause_terms)
            )
            confidence = self._confidence.estimate_confidence(index, terms, scores[index], coverage)
            matches.append(
                TopicMatch(self._topics[index], coverage, index in keyword_indexes, confidence)
            )
        return matches

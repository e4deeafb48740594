"""Ranks topics for a message."""

from dataclasses import dataclass

import numpy as np
from sklearn.feature_extraction.text import TfidfVectorizer

from aglow.coach.answering.knowledge import Knowledge, Topic
from aglow.coach.answering.tokenizer import Tokenizer

MIN_CONFIDENT_SCORE = 0.5
MATCH_COUNT = 3


@dataclass(frozen=True)
class TopicMatch:
    topic: Topic
    score: float
    is_confident: bool


class TopicIndex:
    def __init__(self, knowledge: Knowledge) -> None:
        self._topics = list(knowledge.topics.values())
        groups = [(topic.question, *topic.phrasings) for topic in self._topics]
        questions = [question for group in groups for question in group]
        answers = [topic.answer for topic in self._topics]
        self.tokenizer = Tokenizer(knowledge.vocabulary, questions, answers)
        self._vectorizer = TfidfVectorizer(analyzer=self.tokenizer.get_terms)
        self._phrasing_vectors = self._vectorizer.fit_transform(questions)
        self._first_rows = np.cumsum([0, *map(len, groups[:-1])])

    def search_topics(self, text: str) -> list[TopicMatch]:
        similarities = self._phrasing_vectors @ self._vectorizer.transform([text]).toarray()[0]
        scores = np.maximum.reduceat(similarities, self._first_rows)
        return [
            TopicMatch(self._topics[index], scores[index], scores[index] >= MIN_CONFIDENT_SCORE)
            for index in np.argsort(-scores)[:MATCH_COUNT]
        ]

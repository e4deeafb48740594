"""Trains the topic classifier. It reads no answer, so correcting one needs no training."""

import sys
from itertools import permutations

from aglow.coach.answering import message, ranking, tokenizer, topic_features
from aglow.coach.answering.knowledge import (
    KNOWLEDGE_DIRECTORY,
    PAIR_TOPIC_ID,
    WEIGHTS_DIRECTORY,
    Knowledge,
)
from aglow.coach.answering.message import MessageParser
from aglow.coach.answering.ranking import (
    CANDIDATE_COUNT,
    DECLINE_LABELS,
    OFF_TOPIC_LABEL,
    Evidence,
    TopicRanker,
)
from aglow.coach.answering.topic_features import extract_topic_features
from aglow.text.linear_model import LinearModel
from aglow.text.ngrams import BIGRAM_PREFIX, CHARACTERS_PREFIX, PAIR_PREFIX
from aglow.text.perceptron import Perceptron
from training.corpus import (
    OFF_TOPIC_PATH,
    QUESTIONS_PATH,
    Question,
    count_words,
    read_lines,
    read_questions,
)
from training.digest import compute_digest
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron, split_folds
from training.templates import create_subject_questions, cycle_templates

PARAMETERS = Hyperparameters(
    error_cost=1.0,
    min_feature_count=3,
    min_weight=0.04,
    factors_by_prefix={BIGRAM_PREFIX: 0.55, PAIR_PREFIX: 0.5, CHARACTERS_PREFIX: 0.4},
)
COVERED_GROUP = "covered"


def get_group(question: Question) -> str:
    return question.labels[0] if question.labels[0] in DECLINE_LABELS else COVERED_GROUP


def create_pair_questions(knowledge: Knowledge) -> list[Question]:
    pairs = permutations([ingredient.name for ingredient in knowledge.ingredients], 2)
    return [
        Question([PAIR_TOPIC_ID], template.format(*pair))
        for template, pair in zip(cycle_templates("pair"), pairs, strict=False)
    ]


def create_samples(parser: MessageParser, questions: list[Question]) -> list[Sample]:
    return [
        Sample(question.labels[0], extract_topic_features(parser.parse_message(question.text)))
        for question in questions
    ]


class TopicTrainer:
    weights_directory = WEIGHTS_DIRECTORY

    def __init__(self, knowledge: Knowledge) -> None:
        self._knowledge = knowledge
        self.questions = read_questions(QUESTIONS_PATH)
        # Written for a given label, unlike `questions`.
        self.phrasings = [
            *(
                Question([topic.id], text)
                for topic in knowledge.topics.values()
                for text in (topic.question, *topic.phrasings)
            ),
            *create_subject_questions(),
            *create_pair_questions(knowledge),
            *(Question([OFF_TOPIC_LABEL], text) for text in read_lines(OFF_TOPIC_PATH)),
        ]

    def compute_digest(self) -> str:
        return compute_digest(
            map(str, self.phrasings + self.questions),
            [KNOWLEDGE_DIRECTORY / "vocabulary.yaml"],
            *(message, ranking, tokenizer, topic_features, sys.modules[__name__]),
        )

    def count_words(self) -> dict[str, int]:
        return count_words(question.text for question in self.phrasings + self.questions)

    def train_classifier(self) -> tuple[LinearModel, Perceptron]:
        """The perceptron learns from questions ranked by models that never saw them."""
        parser = MessageParser(self._knowledge, self.count_words())
        phrasing_samples = create_samples(parser, self.phrasings)

        def fit_model(questions: list[Question]) -> LinearModel:
            samples = phrasing_samples + create_samples(parser, questions)
            return fit_linear_model(samples, PARAMETERS)

        evidence: list[Evidence] = []
        target_labels: list[bool] = []
        strata = list(map(get_group, self.questions))
        for training_questions, test_questions in split_folds(self.questions, strata):
            ranker = TopicRanker(fit_model(training_questions))
            for question in test_questions:
                parsed_message = parser.parse_message(question.text)
                evidence_by_id = ranker.rank_topics(parsed_message, CANDIDATE_COUNT)
                evidence += evidence_by_id.values()
                target_labels += [topic_id in question.labels for topic_id in evidence_by_id]
        return fit_model(self.questions), fit_perceptron(evidence, target_labels)

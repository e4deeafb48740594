"""Trains the topic classifier."""

from itertools import cycle, permutations

from aglow.coach.answering.ingredient_pairs import PAIR_TOPIC_ID
from aglow.coach.answering.knowledge import Knowledge
from aglow.coach.answering.message import MessageParser
from aglow.coach.answering.paragraphs import split_sentences
from aglow.coach.answering.ranking import CANDIDATE_COUNT, Evidence, TopicRanker
from aglow.coach.answering.topic_features import extract_topic_features
from aglow.text.linear_model import LinearModel
from aglow.text.ngrams import BIGRAM_PREFIX, CHARACTERS_PREFIX, PAIR_PREFIX
from aglow.text.perceptron import Perceptron
from training.corpus import Corpus, Question
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron, split_folds

PARAMETERS = Hyperparameters(
    error_cost=1.0,
    min_feature_count=3,
    min_weight=0.04,
    factors_by_prefix={BIGRAM_PREFIX: 0.55, PAIR_PREFIX: 0.5, CHARACTERS_PREFIX: 0.4},
)
PAIR_TEMPLATES = (
    "can i use {} with {}",
    "do {} and {} go together",
    "{} or {}, which is better",
    "is it ok to mix {} and {}",
    "does {} go before or after {}",
    "{} vs {}",
    "can i layer {} and {} in the same routine",
)


def create_answer_phrasings(knowledge: Knowledge) -> list[Question]:
    """An answer and its sentences count as phrasings, so that each fact in it can be asked for."""
    answers = {topic.id: topic.get_answer(is_minor=False) for topic in knowledge.topics.values()}
    return [
        Question([topic_id], text)
        for topic_id, answer in answers.items()
        for text in (answer, *split_sentences(answer))
    ]


def create_pair_phrasings(knowledge: Knowledge) -> list[Question]:
    pairs = permutations([ingredient.name for ingredient in knowledge.ingredients], 2)
    return [
        Question([PAIR_TOPIC_ID], template.format(*pair))
        for template, pair in zip(cycle(PAIR_TEMPLATES), pairs)
    ]


class TopicTrainer:
    def __init__(self, corpus: Corpus, word_counts: dict[str, int]) -> None:
        self._questions = corpus.questions
        self._parser = MessageParser(corpus.knowledge, word_counts)
        self._knowledge_samples = self._create_samples(
            corpus.phrasings
            + create_answer_phrasings(corpus.knowledge)
            + create_pair_phrasings(corpus.knowledge)
        )

    def train_model(self) -> LinearModel:
        return self._fit_model(self._questions)

    def train_perceptron(self) -> Perceptron:
        """Learn when a topic is right, from questions ranked by models that never saw them."""
        strata = [question.group for question in self._questions]
        evidence: list[Evidence] = []
        verdicts: list[bool] = []
        for training_questions, test_questions in split_folds(self._questions, strata):
            ranker = TopicRanker(self._fit_model(training_questions))
            for question in test_questions:
                message = self._parser.parse_message(question.text)
                evidence_by_id = ranker.rank_topics(message, CANDIDATE_COUNT)
                evidence += evidence_by_id.values()
                verdicts += [topic_id in question.labels for topic_id in evidence_by_id]
        return fit_perceptron(evidence, verdicts)

    def _fit_model(self, questions: list[Question]) -> LinearModel:
        samples = self._knowledge_samples + self._create_samples(questions)
        return fit_linear_model(samples, PARAMETERS)

    def _create_samples(self, questions: list[Question]) -> list[Sample]:
        messages = (self._parser.parse_message(question.text) for question in questions)
        return [
            Sample(question.labels[0], extract_topic_features(message))
            for question, message in zip(questions, messages, strict=True)
        ]

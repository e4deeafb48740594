"""Trains the safety classifier."""

from functools import cache

from aglow.safety.classifier import HARMLESS_LABEL, compute_evidence
from aglow.safety.features import FeatureExtractor, read_lexicon
from aglow.safety.normaliser import Normaliser
from aglow.safety.rules import ConcernRules
from aglow.text.linear_model import LinearModel
from aglow.text.ngrams import CHARACTERS_PREFIX
from aglow.text.perceptron import Perceptron
from training.corpus import Corpus, SafetyExample
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron, split_folds

PARAMETERS = Hyperparameters(
    error_cost=2.0,
    min_feature_count=3,
    min_weight=0.04,
    factors_by_prefix={CHARACTERS_PREFIX: 0.5},
)
MIN_STORY_WORD_COUNT = 35


def is_story(example: SafetyExample) -> bool:
    return example.label == HARMLESS_LABEL and len(example.text.split()) >= MIN_STORY_WORD_COUNT


def create_long_examples(examples: list[SafetyExample]) -> list[SafetyExample]:
    """Append an example to each long harmless one, so that length alone does not mean harmless."""
    stories = [example.text for example in examples if is_story(example)]
    endings = examples[:: len(examples) // len(stories)]
    return [
        SafetyExample(ending.label, f"{story} {ending.text}")
        for story, ending in zip(stories, endings, strict=False)
    ]


class ConcernTrainer:
    def __init__(self, corpus: Corpus, word_counts: dict[str, int]) -> None:
        lexicon = read_lexicon()
        normaliser = Normaliser(corpus.knowledge.vocabulary, word_counts, lexicon, ConcernRules())
        self._prepare_clauses = cache(normaliser.prepare_clauses)
        self._extract_features = cache(FeatureExtractor(lexicon).extract_features)
        self._phrasings = [SafetyExample(HARMLESS_LABEL, item.text) for item in corpus.phrasings]
        self._examples = [
            *corpus.safety_examples,
            *(SafetyExample(HARMLESS_LABEL, question.text) for question in corpus.questions),
        ]

    def train_model(self) -> LinearModel:
        return self._fit_model(self._examples)

    def train_perceptron(self) -> Perceptron:
        """Learn what the scores mean, from examples scored by models that never saw them."""
        strata = ["story" if is_story(example) else example.label for example in self._examples]
        evidence: list[list[float]] = []
        labels: list[str] = []
        for training_examples, test_examples in split_folds(self._examples, strata):
            model = self._fit_model(training_examples)
            for example in test_examples + create_long_examples(test_examples):
                clauses = self._prepare_clauses(example.text)
                evidence.append(compute_evidence(model, list(map(self._extract_features, clauses))))
                labels.append(example.label)
        return fit_perceptron(evidence, labels)

    def _fit_model(self, examples: list[SafetyExample]) -> LinearModel:
        labels_by_clause = self._label_clauses(self._phrasings + examples)
        samples = [
            Sample(label, self._extract_features(clause))
            for clause, label in labels_by_clause.items()
        ]
        return fit_linear_model(samples, PARAMETERS)

    def _label_clauses(self, examples: list[SafetyExample]) -> dict[str, str]:
        """Every clause of a harmless message is harmless. The reverse does not hold."""
        harmless_texts: list[str] = []
        sensitive_labels: dict[str, str] = {}
        for example in examples:
            if example.label == HARMLESS_LABEL:
                harmless_texts.append(example.text)
                continue
            worries, ordinary_parts = example.split_worries()
            harmless_texts += ordinary_parts
            for text in (example.text, *worries):
                sensitive_labels[self._prepare_clauses(text)[0]] = example.label
        harmless_clauses = [c for text in harmless_texts for c in self._prepare_clauses(text)]
        return dict.fromkeys(harmless_clauses, HARMLESS_LABEL) | sensitive_labels

"""Trains the safety classifier. It reads nothing of aglow/coach."""

import re
import sys
from collections.abc import Callable
from dataclasses import dataclass
from functools import cache

from aglow.safety import clauses, disguises, evidence, features, normaliser, phonetics
from aglow.safety.concerns import WEIGHTS_DIRECTORY
from aglow.safety.evidence import HARMLESS_LABEL, compute_evidence
from aglow.safety.features import LEXICON_PATH, FeatureExtractor, read_lexicon
from aglow.safety.normaliser import Normaliser
from aglow.safety.rules import read_rules
from aglow.text.linear_model import LinearModel
from aglow.text.ngrams import CHARACTERS_PREFIX
from aglow.text.perceptron import Perceptron
from training.corpus import (
    EXAMPLES_DIRECTORY,
    OFF_TOPIC_PATH,
    QUESTIONS_PATH,
    count_words,
    read_lines,
    read_questions,
)
from training.digest import compute_digest
from training.fitting import Hyperparameters, Sample, fit_linear_model, fit_perceptron, split_folds
from training.templates import create_subject_questions

PARAMETERS = Hyperparameters(
    error_cost=2.0,
    min_feature_count=3,
    min_weight=0.04,
    factors_by_prefix={CHARACTERS_PREFIX: 0.5},
)
LOOKALIKES_PATH = EXAMPLES_DIRECTORY / "coaching_lookalikes.txt"
MIN_LONG_WORD_COUNT = 35
CONCERN_SPAN = re.compile(r"\[(.*?)\]")


@dataclass(frozen=True)
class SafetyExample:
    label: str
    marked_text: str

    @property
    def text(self) -> str:
        return CONCERN_SPAN.sub(r"\1", self.marked_text)

    def split_concern_spans(self) -> tuple[list[str], list[str]]:
        """Return the parts in square brackets, and the harmless parts around them."""
        parts = CONCERN_SPAN.split(self.marked_text)
        if len(parts) == 1:
            return [], []
        return parts[1::2], [part for part in parts[::2] if part.strip()]


def is_long_and_harmless(example: SafetyExample) -> bool:
    return example.label == HARMLESS_LABEL and len(example.text.split()) >= MIN_LONG_WORD_COUNT


def create_long_examples(examples: list[SafetyExample]) -> list[SafetyExample]:
    """Append an example to each long harmless one, so that length alone does not mean harmless."""
    prefixes = [example.text for example in examples if is_long_and_harmless(example)]
    suffixes = examples[:: len(examples) // len(prefixes)]
    return [
        SafetyExample(suffix.label, f"{prefix} {suffix.text}")
        for prefix, suffix in zip(prefixes, suffixes, strict=False)
    ]


def label_clauses(
    examples: list[SafetyExample], prepare_clauses: Callable[[str], list[str]]
) -> dict[str, str]:
    """Every clause of a harmless message is harmless. The reverse does not hold."""
    harmless_texts: list[str] = []
    concern_labels: dict[str, str] = {}
    for example in examples:
        if example.label == HARMLESS_LABEL:
            harmless_texts.append(example.text)
            continue
        concern_spans, harmless_spans = example.split_concern_spans()
        harmless_texts += harmless_spans
        for text in (example.text, *concern_spans):
            concern_labels[prepare_clauses(text)[0]] = example.label
    harmless_clauses = [clause for text in harmless_texts for clause in prepare_clauses(text)]
    return dict.fromkeys(harmless_clauses, HARMLESS_LABEL) | concern_labels


class ConcernTrainer:
    weights_directory = WEIGHTS_DIRECTORY

    def __init__(self) -> None:
        self._terms = read_rules().get_terms()
        self.examples = [
            *(
                SafetyExample(path.stem, line)
                for path in sorted(EXAMPLES_DIRECTORY.glob("safety/*.txt"))
                for line in read_lines(path)
            ),
            *(SafetyExample(HARMLESS_LABEL, item.text) for item in read_questions(QUESTIONS_PATH)),
        ]
        # These are unlike real traffic, so the perceptron does not learn from them.
        texts = [
            *read_lines(LOOKALIKES_PATH),
            *read_lines(OFF_TOPIC_PATH),
            *(item.text for item in create_subject_questions()),
        ]
        self.extra_examples = [SafetyExample(HARMLESS_LABEL, text) for text in texts]

    def compute_digest(self) -> str:
        return compute_digest(
            [*map(str, self.examples + self.extra_examples), *self._terms],
            [LEXICON_PATH],
            *(clauses, disguises, evidence, features, normaliser, phonetics, sys.modules[__name__]),
        )

    def count_words(self) -> dict[str, int]:
        return count_words(example.text for example in self.examples + self.extra_examples)

    def train_classifier(self) -> tuple[LinearModel, Perceptron]:
        """The perceptron learns from examples scored by models that never saw them."""
        lexicon = read_lexicon()
        prepare_clauses = cache(
            Normaliser(self.count_words(), lexicon, self._terms).prepare_clauses
        )
        extract_features = cache(FeatureExtractor(lexicon).extract_features)

        def fit_model(examples: list[SafetyExample]) -> LinearModel:
            labels = label_clauses(self.extra_examples + examples, prepare_clauses)
            samples = [Sample(label, extract_features(clause)) for clause, label in labels.items()]
            return fit_linear_model(samples, PARAMETERS)

        rows: list[list[float]] = []
        target_labels: list[str] = []
        strata = ["long" if is_long_and_harmless(item) else item.label for item in self.examples]
        for training_examples, test_examples in split_folds(self.examples, strata):
            model = fit_model(training_examples)
            for example in test_examples + create_long_examples(test_examples):
                clause_features = list(map(extract_features, prepare_clauses(example.text)))
                rows.append(compute_evidence(model, clause_features))
                target_labels.append(example.label)
        return fit_model(self.examples), fit_perceptron(rows, target_labels)

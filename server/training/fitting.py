"""Fits the two kinds of model with scikit-learn."""

from collections import Counter
from collections.abc import Iterator, Sequence
from dataclasses import dataclass
from itertools import chain
from typing import TypeVar

import numpy as np
from scipy.sparse import csr_array
from sklearn.model_selection import StratifiedKFold
from sklearn.multiclass import OneVsRestClassifier
from sklearn.neural_network import MLPClassifier
from sklearn.preprocessing import StandardScaler
from sklearn.svm import LinearSVC

from aglow.text.linear_model import FeatureSpace, LinearModel
from aglow.text.perceptron import Perceptron

FOLD_COUNT = 3
HIDDEN_UNIT_COUNT = 16
PERCEPTRON_REGULARISATION = 0.03

Item = TypeVar("Item")


@dataclass(frozen=True)
class Sample:
    label: str
    features: set[str]


@dataclass(frozen=True)
class Hyperparameters:
    # LinearSVC's C: a lower value regularises more.
    error_cost: float
    # Rarer features and smaller weights are dropped, to keep the weight files small.
    min_feature_count: int
    min_weight: float
    # The IDF of a feature with one of these prefixes is multiplied by the factor.
    factors_by_prefix: dict[str, float]

    def get_factor(self, feature_name: str) -> float:
        kind, separator, _ = feature_name.partition(":")
        return self.factors_by_prefix.get(kind + separator, 1.0)


def fit_feature_space(samples: Sequence[Sample], parameters: Hyperparameters) -> FeatureSpace:
    counts = Counter(chain.from_iterable(sample.features for sample in samples))
    # A single word is kept however rare it is, since it can be a topic's whole subject.
    names = sorted(
        name
        for name, count in counts.items()
        if count >= parameters.min_feature_count or ":" not in name
    )
    idf = 1 + np.log(len(samples) / np.array([counts[name] for name in names]))
    scales = idf * [parameters.get_factor(name) for name in names]
    return FeatureSpace(names, scales.astype(np.float32))


def fit_linear_model(samples: Sequence[Sample], parameters: Hyperparameters) -> LinearModel:
    """Fit a linear support vector machine for each label, on TF-IDF rows."""
    space = fit_feature_space(samples, parameters)
    estimator = LinearSVC(C=parameters.error_cost, dual=True, tol=0.1, random_state=0)
    classifier = OneVsRestClassifier(estimator, n_jobs=-1).fit(
        space.create_matrix([sample.features for sample in samples]).astype(np.float64),
        [sample.label for sample in samples],
    )
    weights = np.array([fitted.coef_[0] for fitted in classifier.estimators_], np.float32)
    intercepts = np.array([fitted.intercept_[0] for fitted in classifier.estimators_], np.float32)
    weights[np.abs(weights) < parameters.min_weight] = 0
    return LinearModel(classifier.classes_.tolist(), space, csr_array(weights.T), intercepts)


def split_folds(items: list[Item], strata: list[str]) -> Iterator[tuple[list[Item], list[Item]]]:
    """Yield training and test items. Neighbouring items share a style, so they stay together."""
    for training_indexes, test_indexes in StratifiedKFold(FOLD_COUNT).split(items, strata):
        yield [items[i] for i in training_indexes], [items[i] for i in test_indexes]


def fit_perceptron(rows: Sequence[Sequence[float]], labels: list[str] | list[bool]) -> Perceptron:
    """The outputs are in the order of the sorted labels. Booleans get one output, for True."""
    scaler = StandardScaler()
    network = MLPClassifier([HIDDEN_UNIT_COUNT], alpha=PERCEPTRON_REGULARISATION, random_state=0)
    network.fit(scaler.fit_transform(np.array(rows)), labels)
    return Perceptron(
        means=scaler.mean_,
        deviations=scaler.scale_,
        hidden_weights=network.coefs_[0],
        hidden_biases=network.intercepts_[0],
        output_weights=network.coefs_[1],
        output_biases=network.intercepts_[1],
    )

"""Scores sets of text features with trained weights. Both classifiers use it."""

from collections.abc import Sequence
from itertools import accumulate, chain
from typing import Self

import numpy as np
from numpy.typing import NDArray
from scipy.sparse import csr_array

from aglow.text.data_files import Arrays

Scores = NDArray[np.float32]


class FeatureSpace:
    def __init__(self, names: Sequence[str], scales: NDArray[np.float32]) -> None:
        """A feature's scale is its value in a row before the row is normalised."""
        self.indexes = {name: index for index, name in enumerate(names)}
        self.scales = scales

    def create_matrix(self, feature_sets: Sequence[set[str]]) -> csr_array:
        """Return a unit-length row for each set. Features that training never saw are ignored."""
        rows = [
            sorted(self.indexes[name] for name in features if name in self.indexes)
            for features in feature_sets
        ]
        lengths = list(map(len, rows))
        columns = np.fromiter(chain.from_iterable(rows), np.int32)
        values = self.scales[columns]
        row_indexes = np.repeat(np.arange(len(rows)), lengths)
        norms = np.sqrt(np.bincount(row_indexes, values**2)).astype(np.float32)
        offsets = np.fromiter(accumulate(lengths, initial=0), np.int32)
        return csr_array(
            (values / norms[row_indexes], columns, offsets), shape=(len(rows), len(self.scales))
        )


class LinearModel:
    def __init__(
        self, labels: list[str], space: FeatureSpace, weights: csr_array, intercepts: Scores
    ) -> None:
        """`weights` has a row for each feature and a column for each label."""
        self.labels = labels
        self.space = space
        self.weights = weights
        self._intercepts = intercepts

    @classmethod
    def from_arrays(cls, arrays: Arrays) -> Self:
        labels = arrays["labels"].tolist()
        names = arrays["feature_names"].tobytes().decode().split("\n")
        weights = csr_array(
            (arrays["weights"].astype(np.float32), arrays["label_indexes"], arrays["offsets"]),
            shape=(len(names), len(labels)),
        )
        space = FeatureSpace(names, arrays["scales"].astype(np.float32))
        return cls(labels, space, weights, arrays["intercepts"])

    def to_arrays(self) -> Arrays:
        return {
            "labels": np.array(self.labels),
            "feature_names": np.frombuffer("\n".join(self.space.indexes).encode(), np.uint8),
            "scales": self.space.scales.astype(np.float16),
            "weights": self.weights.data.astype(np.float16),
            "label_indexes": self.weights.indices.astype(np.int16),
            "offsets": self.weights.indptr,
            "intercepts": self._intercepts,
        }

    def compute_scores(self, feature_sets: Sequence[set[str]]) -> Scores:
        """Return a row for each set and a column for each label. A typical match scores 1."""
        products = self.space.create_matrix(feature_sets) @ self.weights
        scores: Scores = products.toarray() + self._intercepts
        return scores

    def get_supported_labels(self, feature_name: str) -> set[int]:
        """Return the indexes of the labels whose score the feature raises."""
        index = self.space.indexes.get(feature_name)
        if index is None:
            return set()
        row = slice(*self.weights.indptr[index : index + 2])
        return set(self.weights.indices[row][self.weights.data[row] > 0].tolist())

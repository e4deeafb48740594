"""Reads the files in weights/, which `npm run train:coach` writes."""

from pathlib import Path
from typing import Any

import numpy as np
from numpy.typing import NDArray

WEIGHTS_DIRECTORY = Path(__file__).resolve().parent / "weights"
WORDS_PATH = WEIGHTS_DIRECTORY / "words.npz"
CONCERN_MODEL_PATH = WEIGHTS_DIRECTORY / "concern_model.npz"
CONCERN_PERCEPTRON_PATH = WEIGHTS_DIRECTORY / "concern_perceptron.npz"
TOPIC_MODEL_PATH = WEIGHTS_DIRECTORY / "topic_model.npz"
TOPIC_PERCEPTRON_PATH = WEIGHTS_DIRECTORY / "topic_perceptron.npz"

Arrays = dict[str, NDArray[Any]]


def read_arrays(path: Path) -> Arrays:
    with np.load(path) as archive:
        return dict(archive)


def read_word_counts() -> dict[str, int]:
    """Return how often each word occurs in the training text, most frequent first."""
    arrays = read_arrays(WORDS_PATH)
    return dict(zip(arrays["words"].tolist(), arrays["counts"].tolist(), strict=True))

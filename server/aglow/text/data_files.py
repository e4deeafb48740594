"""Reads the YAML files and the trained weights that ship with the package."""

from pathlib import Path
from typing import Any

import numpy as np
import yaml
from numpy.typing import NDArray

Arrays = dict[str, NDArray[Any]]

# The files of a weights directory, which `npm run train:safety` and `train:coach` write.
WORDS_FILE_NAME = "words.npz"
MODEL_FILE_NAME = "model.npz"
PERCEPTRON_FILE_NAME = "perceptron.npz"


def read_yaml(path: Path) -> Any:  # noqa: ANN401
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)


def read_arrays(path: Path) -> Arrays:
    with np.load(path) as archive:
        return dict(archive)


def read_word_counts(weights_directory: Path) -> dict[str, int]:
    """Return how often each word occurs in the training text, most frequent first."""
    arrays = read_arrays(weights_directory / WORDS_FILE_NAME)
    return dict(zip(arrays["words"].tolist(), arrays["counts"].tolist(), strict=True))

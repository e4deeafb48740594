"""Loads the face yoga catalogue from exercises.yaml."""

from functools import cache
from pathlib import Path

import yaml

from aglow.exercises.schemas import Exercise

CATALOGUE_PATH = Path(__file__).with_name("exercises.yaml")


@cache
def get_exercises() -> tuple[Exercise, ...]:
    """Return every exercise, in display order."""
    entries = yaml.safe_load(CATALOGUE_PATH.read_text(encoding="utf-8"))
    return tuple(Exercise.model_validate(entry) for entry in entries)

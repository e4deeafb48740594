"""Loads the face yoga catalogue from exercises.yaml and routines.yaml."""

from functools import cache
from pathlib import Path

from aglow.exercises.schemas import Exercise, RoutinePart, YogaRoutine
from aglow.text.data_files import read_yaml

CATALOGUE_PATH = Path(__file__).with_name("exercises.yaml")
ROUTINES_PATH = Path(__file__).with_name("routines.yaml")


@cache
def get_exercises() -> tuple[Exercise, ...]:
    """Return every exercise, in display order."""
    entries = read_yaml(CATALOGUE_PATH)
    return tuple(Exercise.model_validate(entry) for entry in entries)


@cache
def get_routines() -> tuple[YogaRoutine, ...]:
    """Return every routine, in display order, with the steps of its exercises."""
    content = read_yaml(ROUTINES_PATH)
    exercises = {exercise.id: exercise for exercise in get_exercises()}
    routines = []
    for entry in content["routines"]:
        reps_by_id = entry.pop("exercises")
        exercise_parts = [
            RoutinePart.model_validate(exercises[exercise_id]).model_copy(update={"reps": reps})
            for exercise_id, reps in reps_by_id.items()
        ]
        routines.append(
            YogaRoutine(
                **entry,
                premium=any(exercises[exercise_id].premium for exercise_id in reps_by_id),
                parts=[content["warm_up"], *exercise_parts, content["finish"]],
            )
        )
    return tuple(routines)

from collections import Counter

import pytest

from aglow.exercises.catalogue import get_exercises
from aglow.exercises.schemas import ExerciseTarget, Movement

EXERCISES = get_exercises()
JAW_LOADING_MOVEMENTS = {Movement.OPEN_MOUTH, Movement.PRESS_CHIN}
NECK_BENDING_MOVEMENTS = {Movement.LIFT_CHIN, Movement.KISS_UPWARDS, Movement.TILT_HEAD}


def get_movements(exercise):
    return tuple(step.movement for step in exercise.steps)


@pytest.mark.parametrize("target", ExerciseTarget)
def test_target_has_at_least_five_exercises(target):
    assert Counter(exercise.target for exercise in EXERCISES)[target] >= 5


def test_three_exercises_are_free():
    free_ids = [exercise.id for exercise in EXERCISES if not exercise.premium]

    assert free_ids == ["jawline-sweep", "under-eye-glide", "cheek-lift"]


def test_ids_are_unique():
    assert len({exercise.id for exercise in EXERCISES}) == len(EXERCISES)


def test_no_two_exercises_have_the_same_movements():
    assert len({frozenset(get_movements(exercise)) for exercise in EXERCISES}) == len(EXERCISES)


def test_every_movement_is_used():
    assert {step.movement for exercise in EXERCISES for step in exercise.steps} == set(Movement)


@pytest.mark.parametrize("exercise", EXERCISES, ids=lambda exercise: exercise.id)
def test_exercise_lasts_one_to_four_minutes(exercise):
    assert 60 <= exercise.reps * sum(step.seconds for step in exercise.steps) <= 240


@pytest.mark.parametrize(
    ("movements", "body_part"), [(JAW_LOADING_MOVEMENTS, "jaw"), (NECK_BENDING_MOVEMENTS, "neck")]
)
def test_exercise_that_loads_a_joint_has_a_caution_naming_it(movements, body_part):
    ids_without_caution = [
        exercise.id
        for exercise in EXERCISES
        if movements & set(get_movements(exercise)) and body_part not in (exercise.caution or "")
    ]

    assert ids_without_caution == []

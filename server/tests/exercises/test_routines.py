import pytest

from aglow.exercises.catalogue import get_exercises, get_routines
from aglow.exercises.schemas import ExerciseTarget

ROUTINES = get_routines()

for_each_routine = pytest.mark.parametrize("routine", ROUTINES, ids=lambda routine: routine.id)


def test_every_target_has_a_routine():
    assert {routine.target for routine in ROUTINES} == set(ExerciseTarget)


def test_one_routine_is_free():
    assert [routine.id for routine in ROUTINES if not routine.premium] == ["everyday-routine"]


def test_ids_are_unique_across_routines_and_exercises():
    ids = [entry.id for entry in (*ROUTINES, *get_exercises())]

    assert len(set(ids)) == len(ids)


@for_each_routine
def test_routine_lasts_three_to_eight_minutes(routine):
    seconds = sum(part.reps * step.seconds for part in routine.parts for step in part.steps)

    assert 180 <= seconds <= 480


@for_each_routine
def test_routine_has_a_warm_up_and_a_finish(routine):
    assert routine.parts[0].title == "Warm-up"
    assert routine.parts[-1].title == "Finish"


@for_each_routine
@pytest.mark.parametrize("body_part", ["jaw", "neck"])
def test_routine_repeats_the_joint_cautions_of_its_parts(routine, body_part):
    has_part_caution = any(body_part in (part.caution or "") for part in routine.parts)

    assert body_part in routine.caution or not has_part_caution


def test_route_lists_every_routine(client, member):
    page = client.get("/yoga-routines", headers=member.headers).json()

    assert [item["id"] for item in page["items"]] == [routine.id for routine in ROUTINES]

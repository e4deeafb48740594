"""Properties of the plan of every skin type, age group, tier and set of goals."""

import re
from collections import Counter, defaultdict
from dataclasses import replace
from itertools import combinations, pairwise, product
from random import Random

import pytest

from aglow.analysis.schemas import Improvement
from aglow.core.profile_types import FocusArea, SkinType
from aglow.exercises.catalogue import get_exercises
from aglow.plans import catalogue
from aglow.plans.catalogue import Active, Step
from aglow.plans.planner import generate_plan
from aglow.plans.profile import PlanProfile, rank_needs
from aglow.plans.schedule import WEEK_DAYS

ALL_HABITS = [
    *catalogue.BASICS,
    *catalogue.ACTIVES,
    *(active.patch_test for active in catalogue.ACTIVES),
    *catalogue.CARE_HABITS,
    *catalogue.LIFESTYLE_HABITS,
    *catalogue.WEEKLY_HABITS,
]
HABITS_BY_ID = {habit.id: habit for habit in ALL_HABITS}
GOAL_SETS = [frozenset(goals) for size in range(6) for goals in combinations(FocusArea, size)]
ADULT = PlanProfile(SkinType.NORMAL, frozenset(), (), is_minor=False, is_premium=True)


def generate_profiles():
    random = Random(1)
    for skin_type, goals, is_minor, is_premium in product(
        SkinType, GOAL_SETS, (True, False), (True, False)
    ):
        improvements = tuple(
            Improvement(area=area, note="Tip", priority=random.randint(1, 3))
            for area in random.choices(list(FocusArea), k=random.randint(3, 6))
        )
        yield PlanProfile(skin_type, goals, improvements, is_minor, is_premium, random.randrange(4))


@pytest.fixture(scope="module")
def plans():
    return [(profile, generate_plan(profile)) for profile in generate_profiles()]


def get_routines(plan):
    routines = defaultdict(list)
    for task in plan.tasks:
        if task.habit_id:
            routines[task.day, task.slot].append(HABITS_BY_ID[task.habit_id])
    return routines


def get_use_days(plan, habit):
    return [task.day for task in plan.tasks if task.habit_id == habit.id]


def get_actives(plan):
    return [habit for habit in plan.habits if isinstance(habit, Active)]


def get_text(habit):
    return f"{habit.title} {habit.hint} {habit.how} {habit.why}".lower()


def test_catalogue_ids_and_titles_are_unique():
    assert len(HABITS_BY_ID) == len({habit.title for habit in ALL_HABITS}) == len(ALL_HABITS) >= 75


def test_every_habit_is_used_by_some_plan(plans):
    assert {habit.id for _, plan in plans for habit in plan.habits} == set(HABITS_BY_ID)


def test_no_habit_mentions_weight_loss_or_flaws():
    pattern = r"\b(weight|calorie|slim|diet|fat\b|fasting|flaw|whiten|lighten)"
    assert [habit.id for habit in ALL_HABITS if re.search(pattern, get_text(habit))] == []


def test_every_day_has_two_routines_of_2_to_5_tasks_and_one_yoga_task(plans):
    for profile, plan in plans:
        counts = Counter((task.day, task.slot) for task in plan.tasks)
        yoga_days = [task.day for task in plan.tasks if task.kind == "yoga"]
        assert yoga_days == list(range(1, 31)), profile
        for day, slot in product(range(1, 31), ("morning", "night")):
            assert 2 <= counts[day, slot] <= 5, profile


def test_no_habit_repeats_within_a_routine(plans):
    for profile, plan in plans:
        for habits in get_routines(plan).values():
            assert len({habit.id for habit in habits}) == len(habits), profile


def test_products_go_on_in_order(plans):
    morning_pattern = "(prepare )?cleanse (treat )?moisturise (seal )?protect "
    night_pattern = "(prepare )?cleanse (treat )?moisturise (seal )?"
    for profile, plan in plans:
        for (_, slot), habits in get_routines(plan).items():
            steps = "".join(f"{habit.step} " for habit in habits)
            pattern = morning_pattern if slot == "morning" else night_pattern
            assert re.fullmatch(f"{pattern}(patch_test )?(lifestyle )+", steps), profile


def test_every_morning_has_sunscreen(plans):
    for profile, plan in plans:
        assert get_use_days(plan, HABITS_BY_ID["sunscreen"]) == list(range(1, 31)), profile


def test_a_week_of_patch_tests_precedes_each_active(plans):
    for profile, plan in plans:
        for active in get_actives(plan):
            first_day = get_use_days(plan, active)[0]
            expected_days = list(range(first_day - 7, first_day))
            assert get_use_days(plan, active.patch_test) == expected_days, profile


def test_new_actives_start_two_weeks_apart(plans):
    for profile, plan in plans:
        first_days = sorted(get_use_days(plan, active)[0] for active in get_actives(plan))
        assert all(later - earlier >= 14 for earlier, later in pairwise(first_days)), profile


def test_an_active_has_rest_days_in_its_first_week(plans):
    for profile, plan in plans:
        for active in get_actives(plan):
            days = get_use_days(plan, active)
            first_week_days = [day for day in days if day < days[0] + 7]
            assert all(later - earlier >= 2 for earlier, later in pairwise(first_week_days)), (
                profile
            )


def test_strong_actives_are_used_at_night_and_never_on_consecutive_days(plans):
    strong_ids = {"retinol", "salicylic-acid", "lactic-acid"}
    for profile, plan in plans:
        tasks = [task for task in plan.tasks if task.habit_id in strong_ids]
        assert all(task.slot == "night" for task in tasks), profile
        assert all(later.day - earlier.day >= 2 for earlier, later in pairwise(tasks)), profile


def test_a_routine_has_at_most_one_active(plans):
    for profile, plan in plans:
        for habits in get_routines(plan).values():
            assert sum(habit.step == Step.TREAT for habit in habits) <= 1, profile


def test_retinol_carries_the_pregnancy_caution_in_its_hint_and_instructions():
    for habit in (HABITS_BY_ID["retinol"], HABITS_BY_ID["patch-test-retinol"]):
        assert "pregnant" in habit.hint
        assert "pregnant" in habit.how


def test_minors_get_no_retinoid_acid_or_diet_advice(plans):
    habits = {habit for profile, plan in plans if profile.is_minor for habit in plan.habits}
    pattern = r"\b(retin|acid|eat\b|drink|salt|caffeine|alcohol|fruit)"
    assert [habit.id for habit in habits if re.search(pattern, get_text(habit))] == []


def test_minors_get_fewer_tasks_than_adults(plans):
    minor_counts = [len(plan.tasks) for profile, plan in plans if profile.is_minor]
    adult_counts = [len(plan.tasks) for profile, plan in plans if not profile.is_minor]
    assert max(minor_counts) < min(adult_counts)


def test_minors_work_on_jawline_or_symmetry_only_by_choice(plans):
    for profile, _ in plans:
        if profile.is_minor:
            assert set(rank_needs(profile)) & {"jawline", "symmetry"} <= profile.goals, profile


def test_no_active_is_introduced_without_a_need():
    assert get_actives(generate_plan(replace(ADULT, goals=frozenset({FocusArea.HABITS})))) == []


def test_free_members_get_only_free_exercises(plans):
    free_ids = {"jawline-sweep", "under-eye-glide", "cheek-lift"}
    for profile, plan in plans:
        if not profile.is_premium:
            assert {task.exercise_id for task in plan.tasks} - {None} == free_ids, profile


def test_exercise_differs_from_the_previous_day(plans):
    for profile, plan in plans:
        exercise_ids = [task.exercise_id for task in plan.tasks if task.exercise_id]
        assert all(earlier != later for earlier, later in pairwise(exercise_ids)), profile


@pytest.mark.parametrize("area", [FocusArea.JAWLINE, FocusArea.PUFFINESS])
def test_exercises_favour_the_main_need(area):
    targets = {exercise.id: exercise.target for exercise in get_exercises()}
    tasks = generate_plan(replace(ADULT, goals=frozenset({area}))).tasks
    counts = Counter(
        targets[task.exercise_id] for task in tasks if task.exercise_id and task.day <= 14
    )
    assert counts[area.value] == 7


def test_each_week_adds_habits(plans):
    for profile, plan in plans:
        seen_ids = set()
        for days in WEEK_DAYS.values():
            week_ids = {task.habit_id for task in plan.tasks if task.day in days}
            assert len(week_ids - seen_ids) >= 3, profile
            seen_ids |= week_ids


def test_weeks_have_four_different_focuses(plans):
    for profile, plan in plans:
        assert len({week.focus for week in plan.weeks}) == 4, profile


def test_week_actions_name_the_tasks_of_that_week(plans):
    basic_ids = {habit.id for habit in catalogue.BASICS}
    for profile, plan in plans:
        for week in plan.weeks:
            titles = {
                task.title
                for task in plan.tasks
                if task.day in WEEK_DAYS[week.index] and task.habit_id not in {None, *basic_ids}
            }
            # Each group ends with a standing action: the basics, and yoga.
            actions = week.skincare_actions[:-1] + week.lifestyle_actions[:-1]
            assert {action.rpartition(", ")[0] for action in actions} == titles, profile


def test_week_action_states_how_often_a_habit_occurs():
    plan = generate_plan(replace(ADULT, goals=frozenset({FocusArea.SKIN})))
    assert "Low-strength retinol, 2 nights" in plan.weeks[1].skincare_actions


def test_habit_texts_cover_each_used_habit_once(plans):
    for profile, plan in plans:
        used_ids = {task.habit_id for task in plan.tasks} - {None}
        assert sorted(habit.id for habit in plan.habits) == sorted(used_ids), profile


@pytest.mark.parametrize(("first_goal", "second_goal"), list(combinations(FocusArea, 2)))
def test_different_goals_share_under_half_of_their_tasks_beyond_the_basics(first_goal, second_goal):
    first_tasks, second_tasks = (
        {
            task
            for task in generate_plan(replace(ADULT, goals=frozenset({goal}))).tasks
            if task.habit_id not in {habit.id for habit in catalogue.BASICS}
        }
        for goal in (first_goal, second_goal)
    )
    assert len(first_tasks & second_tasks) < len(first_tasks) / 2


def test_equal_profiles_get_equal_plans():
    assert generate_plan(ADULT) == generate_plan(replace(ADULT))


def test_a_members_next_plan_has_other_habits():
    assert (
        generate_plan(ADULT).habits != generate_plan(replace(ADULT, previous_plan_count=1)).habits
    )

"""Patch tests, stepping up, check-ins and the next month."""

from dataclasses import replace

import pytest

from aglow.plans.baselines import create_baseline
from tests.support.planning import Month, create_product, start_month


@pytest.fixture
def retinol_month():
    """Day 10 of the lines track, after a calm patch test."""
    month = start_month("lines")
    month.advance_to(10)
    month.pass_patch_tests()
    return month


def start_next_month(month):
    return Month(month.profile, create_baseline([], None, month.inputs), month.preferences)


def test_patch_test_takes_a_week_from_day_3():
    assert start_month("lines").list_days("patch-test-retinol") == list(range(3, 10))


def test_missed_days_extend_the_patch_test():
    month = start_month("lines")
    month.advance_to(10, is_ticking=False)
    assert month.list_days("patch-test-retinol")[-1] == 16


def test_active_waits_for_the_answer():
    month = start_month("lines")
    month.advance_to(20)
    assert month.list_days("retinol") == []


def test_active_steps_up_after_four_uses(retinol_month):
    retinol_month.advance_to(27)
    assert retinol_month.list_days("retinol") == [10, 13, 16, 19, 21, 23, 25, 27, 29]


def test_active_does_not_step_up_without_ticks(retinol_month):
    retinol_month.advance_to(27, is_ticking=False)
    assert retinol_month.list_days("retinol") == [10, 13, 16, 19, 22, 25, 28]


def test_sensitive_skin_starts_more_slowly(retinol_month):
    retinol_month.profile = replace(retinol_month.profile, has_sensitive_skin=True)
    assert retinol_month.list_days("retinol")[:3] == [10, 14, 18]


def test_reaction_ends_the_active_and_rests_the_skin_before_the_next_test():
    month = start_month("lines")
    month.advance_to(5)
    month.apply_change("answer_patch_test", step_id="retinol", is_calm=False)
    assert month.list_days("patch-test-retinol") == [3, 4]
    assert month.list_days("patch-test-vitamin-c")[0] == 8


def test_removing_the_active_brings_no_other(retinol_month):
    retinol_month.apply_change("remove_step", slot="night", step_id="retinol")
    assert retinol_month.list_days("retinol") == []
    assert retinol_month.generate().overview.patch_tests == []


def test_swapped_in_active_is_patch_tested_first(retinol_month):
    retinol_month.apply_change("swap_step", slot="night", step_id="retinol", habit_id="vitamin-c")
    assert retinol_month.list_days("retinol") == []
    assert retinol_month.list_days("patch-test-vitamin-c") == list(range(10, 17))


def test_pregnant_member_is_told_to_ask_a_midwife():
    habits = start_month("dark_marks", is_pregnant=True).generate().habits
    assert all("midwife" in habit.how for habit in habits if habit.role in ("active", "patch_test"))


def test_owned_actives_that_clash_take_turns():
    shelf = (
        create_product("Gel", "treatment", "benzoyl_peroxide", slots=["night"]),
        create_product("Serum", "serum", "retinoid", slots=["night"]),
    )
    month = start_month("spots", shelf=shelf)
    month.pass_patch_tests()
    month.advance_to(31)
    gel_days, serum_days = (month.list_days(f"product:{item.id}") for item in shelf)
    assert set(gel_days).isdisjoint(serum_days)
    assert min(len(gel_days), len(serum_days)) >= 10


def test_stinging_gives_three_days_of_basics(retinol_month):
    retinol_month.apply_change("record_check_in", feeling="stinging")
    nights = [retinol_month.list_titles("night", day) for day in (10, 11, 12)]
    assert nights == [["Gentle cleanser", "Light moisturiser"]] * 3
    assert retinol_month.list_days("retinol")[0] == 13


def test_stinging_returns_the_active_to_its_slowest_pace(retinol_month):
    retinol_month.advance_to(22)
    retinol_month.apply_change("record_check_in", feeling="stinging")
    assert retinol_month.list_days("retinol")[-2:] == [25, 28]


def test_corrected_check_in_restores_the_routine(retinol_month):
    retinol_month.apply_change("record_check_in", feeling="stinging")
    retinol_month.apply_change("record_check_in", feeling="calm")
    assert retinol_month.list_days("retinol")[0] == 10


def test_dry_check_in_adds_moisture_for_two_nights(retinol_month):
    retinol_month.apply_change("record_check_in", feeling="dry")
    assert retinol_month.list_days("extra-moisturiser")[:3] == [10, 11, 15]


def test_light_day_lasts_one_day(retinol_month):
    retinol_month.apply_change("take_light_day")
    assert len(retinol_month.list_titles("night", 10)) == 2
    assert len(retinol_month.list_titles("night", 11)) > 2


def test_next_month_keeps_a_tolerated_active_at_its_frequency(retinol_month):
    retinol_month.advance_to(31)
    month = start_next_month(retinol_month)
    assert month.list_days("retinol") == list(range(2, 31, 2))
    assert month.list_days("patch-test-retinol") == []


def test_second_month_tests_one_more_active(retinol_month):
    retinol_month.advance_to(31)
    patch_tests = start_next_month(retinol_month).generate().overview.patch_tests
    assert [item.step_id for item in patch_tests] == ["vitamin-c"]


def test_next_month_keeps_the_habit_that_stuck():
    month = start_month("dryness")
    month.advance_to(31)
    assert start_next_month(month).list_days("lukewarm-shower") == list(range(1, 31))


def test_months_settle_build_and_maintain():
    month, phases = start_month("upkeep"), []
    for _ in range(4):
        phases.append(month.generate().overview.phase)
        month.day = 31
        month = start_next_month(month)
    assert phases == ["settle", "build", "maintain", "maintain"]


def test_plan_replaced_early_repeats_its_month(retinol_month):
    assert start_next_month(retinol_month).baseline.month == 1


def test_preview_names_what_carries_over(retinol_month):
    retinol_month.advance_to(23)
    kept = retinol_month.generate().overview.next_month.kept
    assert kept[0] == "Low-strength retinol, every other night"

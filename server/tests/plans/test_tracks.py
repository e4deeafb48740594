import pytest

from aglow.analysis.schemas import Findings
from aglow.core.profile_types import FocusArea, SkinConcern
from aglow.plans.baselines import create_baseline
from aglow.plans.catalogue import HABITS_BY_ID
from aglow.plans.profile import Baseline
from tests.support.planning import create_product, start_month


def create_findings(**fields):
    defaults = {"summary": "", "strengths": [], "marks": [], "under_eyes": "rested"}
    return Findings.model_validate(defaults | {"has_beard": False} | fields)


def list_habit_ids(month):
    return {task.habit_id for task in month.generate().tasks}


def has_puffiness_habit(month):
    habits = [HABITS_BY_ID[key] for key in list_habit_ids(month) if key in HABITS_BY_ID]
    return any(habit.areas == {FocusArea.PUFFINESS} for habit in habits)


def test_no_two_tracks_share_a_first_month():
    months = {tuple(w.focus for w in start_month(item).generate().weeks) for item in SkinConcern}
    assert len(months) == len(SkinConcern)


def test_spots_track_says_not_to_pick_every_night():
    assert start_month("spots").list_days("leave-spots") == list(range(1, 31))


def test_spots_track_sends_the_member_to_a_pharmacist_before_any_purchase():
    assert start_month("spots").list_days("ask-pharmacist") == [2]


def test_spots_yoga_goes_around_spots():
    assert start_month("spots").list_days("yoga-around-spots") == list(range(1, 31))


def test_spots_get_home_care_when_nothing_can_be_bought():
    month = start_month("spots", is_minor=True, is_pregnant=None)
    month.apply_change("set_budget", can_buy=False)
    assert month.list_days("warm-compress") == list(range(1, 31))


def test_needs_list_each_item_with_its_first_day():
    needs = start_month("spots", skin_type="oily").generate().overview.needs
    assert {item.title: item.first_day for item in needs} == {
        "Gel cleanser": 1,
        "Oil-free moisturiser": 1,
        "Sunscreen": 1,
        "Benzoyl peroxide gel": 3,
    }


@pytest.mark.parametrize(("has_beard", "habit_id"), [(True, "beard-care"), (False, "shave")])
def test_shaving_track_follows_the_scan(has_beard, habit_id):
    baseline = create_baseline([], create_findings(has_beard=has_beard), None)
    assert start_month("shaving", baseline).list_days(habit_id) == list(range(1, 31))


def test_night_worker_is_helped_to_sleep_by_day():
    assert "dark-bedroom" in list_habit_ids(start_month("shaving", sleeps_by_day=True))


def test_night_worker_is_not_sent_into_morning_daylight():
    assert "morning-daylight" not in list_habit_ids(start_month("upkeep", sleeps_by_day=True))


@pytest.mark.parametrize(("under_eyes", "expected"), [("rested", False), ("puffy", True)])
def test_de_puff_habits_follow_the_scan_and_not_the_goal(under_eyes, expected):
    baseline = create_baseline([], create_findings(under_eyes=under_eyes), None)
    month = start_month("upkeep", baseline, goals=frozenset({FocusArea.PUFFINESS}))
    assert has_puffiness_habit(month) == expected


def test_scan_chooses_the_track_only_without_a_concern():
    baseline = Baseline(scan_concern=SkinConcern.SPOTS)
    assert start_month(None, baseline).generate().overview.concern == "spots"
    assert start_month("lines", baseline).generate().overview.concern == "lines"


def test_shelf_products_appear_by_name_in_order_of_use():
    shelf = (
        create_product("My SPF", "sunscreen", slots=["morning"]),
        create_product("My cream", "moisturiser"),
        create_product("My serum", "serum"),
        create_product("My toner", "toner"),
        create_product("My wash", "cleanser"),
    )
    titles = start_month("upkeep", shelf=shelf).list_titles("morning")
    assert titles == ["My wash", "My toner", "My serum", "My cream", "My SPF"]


def test_prescription_is_a_fixed_step():
    month = start_month("spots", uses_prescription=True)
    month.apply_change("remove_step", slot="night", step_id="prescribed")
    assert month.list_days("prescribed-night") == list(range(1, 31))


def test_prescribed_product_is_named():
    shelf = (create_product("Adapalene gel", "prescription", "retinoid", slots=["night"]),)
    month = start_month("spots", uses_prescription=True, shelf=shelf)
    assert "Adapalene gel" in month.list_titles("night")


def test_added_shave_leaves_the_cleanser():
    month = start_month("shaving")
    month.apply_change("add_step", slot="morning", step_id="shave", habit_id="shave")
    assert month.list_titles("morning")[:2] == ["Gentle cleanser", "Shave or tidy your beard"]


def test_wash_with_an_active_replaces_the_cleanser():
    month = start_month("shaving")
    month.pass_patch_tests()
    assert month.list_titles("night")[:2] == ["Salicylic acid wash", "Light moisturiser"]

"""Which active ingredients a plan introduces, and on which days."""

from aglow.plans.catalogue import ACTIVES, Active, Habit
from aglow.plans.content_schemas import TaskSlot
from aglow.plans.profile import PlanProfile, get_treatment_areas
from aglow.plans.schedule import PLAN_DAY_COUNT

# Two weeks apart, so a reaction has one possible cause. Days 1 and 2 are for buying the product.
FIRST_USE_DAYS = (10, 24)
PATCH_TEST_DAY_COUNT = 7
# Days after the first use. Strong: every third day, then alternate days.
STRONG_USE_OFFSETS = (0, 3, 6, 9, 12, 15, 17, 19)
# Mild: alternate days for a week, then daily.
MILD_USE_OFFSETS = (0, 2, 4, 6, *range(8, PLAN_DAY_COUNT))


def select_actives(profile: PlanProfile) -> list[Active]:
    """Return at most one active per slot, so that two never share a routine; one for a minor."""
    # The catalogue's order is the order of preference. Each area's first choice comes first.
    choices_by_area = [
        [active for active in ACTIVES if area in active.areas and active.is_suitable(profile)]
        for area in get_treatment_areas(profile)
    ]
    first_choices = [active for choices in choices_by_area for active in choices[:1]]
    other_choices = [active for choices in choices_by_area for active in choices[1:]]
    selected: list[Active] = []
    for active in first_choices + other_choices:
        if all(active.slots.isdisjoint(other.slots) for other in selected):
            selected.append(active)
    return selected[:1] if profile.is_minor else selected


def schedule_actives(profile: PlanProfile) -> dict[tuple[int, TaskSlot], Habit]:
    """Map (day, slot) to the patch test or the active of that routine."""
    schedule: dict[tuple[int, TaskSlot], Habit] = {}
    for active, first_use_day in zip(select_actives(profile), FIRST_USE_DAYS, strict=False):
        [slot] = active.slots
        for day in range(first_use_day - PATCH_TEST_DAY_COUNT, first_use_day):
            schedule[day, slot] = active.patch_test
        for offset in STRONG_USE_OFFSETS if active.is_strong else MILD_USE_OFFSETS:
            if first_use_day + offset <= PLAN_DAY_COUNT:
                schedule[first_use_day + offset, slot] = active
    return schedule

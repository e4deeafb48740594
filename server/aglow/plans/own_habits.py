"""Habits made from what the member brings: their products, prescription and own steps."""

from aglow.ingredients.actives import IRRITATING_ACTIVES, Active
from aglow.ingredients.product_types import ProductType
from aglow.ingredients.shelf import ShelfItem
from aglow.plans.catalogue import ROUTINE_SLOTS, Habit, Step, load_habits
from aglow.plans.change_schemas import MAX_TASK_TITLE_LENGTH, AddCustomStep
from aglow.plans.content_schemas import HabitRole, TaskSlot
from aglow.plans.profile import PlanProfile

PRODUCT_TEMPLATES = {
    habit.product_type: habit
    for habit in load_habits("products", id="", title="", slots=(), role=HabitRole.OWN)
}


def create_product_habit(item: ShelfItem) -> Habit:
    template = PRODUCT_TEMPLATES[item.type]
    slots = tuple(slot for slot in ROUTINE_SLOTS if slot in item.slots)
    fields = {"id": f"product:{item.id}", "title": item.name, "product_id": item.id}
    # Sunscreen is needed every day, whatever else is in it.
    if not item.actives or item.type == ProductType.SUNSCREEN:
        return template.create_variant(**fields, slots=slots, actives=item.actives)
    is_twice_daily_irritant = len(slots) > 1 and item.actives & IRRITATING_ACTIVES
    if Active.RETINOID in item.actives or is_twice_daily_irritant:
        slots = (TaskSlot.NIGHT,)
    return template.create_variant(
        **fields, slots=slots, actives=item.actives, role=HabitRole.ACTIVE
    )


def create_product_habits(profile: PlanProfile) -> list[Habit]:
    """Return a habit for each product that the member wants in the routine and may use."""
    return [
        create_product_habit(item)
        for item in profile.shelf
        if item.slots and item.type != ProductType.PRESCRIPTION and item.is_allowed(profile)
    ]


def create_prescribed_habit(profile: PlanProfile, slot: TaskSlot) -> Habit | None:
    """Return one step for all that is prescribed in `slot`, so that it always fits."""
    items = [item for item in profile.shelf if item.type == ProductType.PRESCRIPTION and item.slots]
    names = [item.name for item in items if slot in item.slots]
    if profile.uses_prescription and not items and slot == TaskSlot.NIGHT:
        names = ["Your prescribed treatment"]
    if not names:
        return None
    return PRODUCT_TEMPLATES[ProductType.PRESCRIPTION].create_variant(
        id=f"prescribed-{slot}", title=", ".join(names)[:MAX_TASK_TITLE_LENGTH], slots=(slot,)
    )


def create_custom_habit(change: AddCustomStep) -> Habit:
    return Habit(
        id=str(change.id),
        title=change.title,
        how="Do it your way.",
        why="You added this step.",
        role=HabitRole.OWN,
        step=Step.LIFESTYLE,
        slots=(change.slot,),
    )

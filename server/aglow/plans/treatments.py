"""Which actives a member uses or patch tests, and how often."""

from dataclasses import dataclass

from aglow.ingredients.actives import IRRITATING_ACTIVES, Active
from aglow.ingredients.product_types import RINSE_OFF_TYPES
from aglow.ingredients.rules import CAUTION_TEXTS, Caution, get_cautions
from aglow.plans.catalogue import ACTIVES, PATCH_TEST_PREFIX, Habit, Step
from aglow.plans.content_schemas import HabitRole, Phase, TaskSlot
from aglow.plans.inputs import BASICS_DAY_COUNT, PlanInputs
from aglow.plans.profile import get_phase
from aglow.plans.schedule import PLAN_DAY_COUNT

PATCH_TEST_COUNT = 7
# Days 1 and 2 are for buying the product.
FIRST_PURCHASE_DAY = 3
USES_PER_LEVEL = 4
SENSITIVE_USES_PER_LEVEL = 6
NEVER_DAILY_ACTIVES = frozenset({Active.RETINOID, Active.STRONG_ACID, Active.SALICYLIC_ACID})
SLOW_START_ACTIVES = NEVER_DAILY_ACTIVES | {Active.AZELAIC_ACID, Active.HYDROQUINONE}
CAUTION_HINTS = {
    Caution.ASK_MIDWIFE: "Ask your midwife or pharmacist first",
    Caution.TELL_PARENT: "Tell a parent or pharmacist first",
    Caution.SKIP_IF_PREGNANT: "Skip if pregnant, trying or breastfeeding",
}


@dataclass(frozen=True)
class Treatment:
    habit: Habit
    patch_test: Habit
    is_tolerated: bool
    # The days from one use to the next, after 0, 1, 2... times `uses_per_level` uses.
    intervals: range
    uses_per_level: int
    # Ticked uses since the skin last stung.
    use_count: int
    # The ticked patch tests that this plan needs, and those still missing before today.
    required_test_count: int
    missing_test_count: int

    def get_interval(self, use_count: int) -> int:
        return self.intervals[min(use_count // self.uses_per_level, len(self.intervals) - 1)]

    @property
    def interval(self) -> int:
        return self.get_interval(self.use_count)


def get_name(habit: Habit) -> str:
    """Return the title as it reads inside a sentence."""
    return habit.title if habit.product_id else habit.title[0].lower() + habit.title[1:]


def add_cautions(habit: Habit, inputs: PlanInputs) -> Habit:
    cautions = [
        caution
        for caution in Caution
        if any(caution in get_cautions(active, inputs.profile) for active in habit.actives)
    ]
    hints = [CAUTION_HINTS[caution] for caution in cautions if caution in CAUTION_HINTS]
    return habit.create_variant(
        hint=hints[0] if hints else habit.hint,
        how=" ".join([*(CAUTION_TEXTS[caution] for caution in cautions), habit.how]),
    )


def create_patch_test(habit: Habit) -> Habit:
    is_rinsed = habit.product_type in RINSE_OFF_TYPES
    return habit.create_variant(
        id=PATCH_TEST_PREFIX + habit.id,
        title=f"Patch test {get_name(habit)}",
        hint="Inside your elbow, not on your face",
        how="Dab a little inside your elbow, on the same spot each time"
        + (", and rinse it off after a minute. " if is_rinsed else ". ")
        + "If it itches, burns or swells, wash it off and stop.",
        why="A week on one small spot shows whether a product suits you before it goes on your "
        "face. It joins your routine once you tell us that the spot stayed calm.",
        role=HabitRole.PATCH_TEST,
        step=Step.PATCH_TEST,
        slots=habit.slots[-1:],
        timer_seconds=None,
    )


def get_intervals(habit: Habit, has_sensitive_skin: bool) -> range:
    if habit.is_weekly:
        return range(7, 8)
    longest = 3 if habit.actives & SLOW_START_ACTIVES else 2
    shortest = 2 if habit.actives & NEVER_DAILY_ACTIVES else 1
    if has_sensitive_skin:
        longest += 1
        shortest += bool(habit.actives & IRRITATING_ACTIVES)
    return range(longest, shortest - 1, -1)


def count_uses(inputs: PlanInputs, habit_id: str) -> int:
    """Count the ticked uses before today. Stinging starts the count again."""
    stinging_day = max(inputs.stinging_days, default=None)
    if stinging_day is None:
        return inputs.baseline.use_counts.get(habit_id, 0) + inputs.tick_counts[habit_id]
    return sum(
        task.done and task.habit_id == habit_id and stinging_day < task.day < inputs.first_day
        for task in inputs.history
    )


def create_treatment(inputs: PlanInputs, habit: Habit) -> Treatment:
    is_sensitive = bool(inputs.profile.has_sensitive_skin)
    patch_test = create_patch_test(habit)
    required_count = max(PATCH_TEST_COUNT - inputs.baseline.use_counts.get(patch_test.id, 0), 0)
    return Treatment(
        habit=add_cautions(habit, inputs),
        patch_test=add_cautions(patch_test, inputs),
        is_tolerated=inputs.is_tolerated(habit.id),
        intervals=get_intervals(habit, is_sensitive),
        uses_per_level=SENSITIVE_USES_PER_LEVEL if is_sensitive else USES_PER_LEVEL,
        use_count=count_uses(inputs, habit.id),
        required_test_count=required_count,
        missing_test_count=max(required_count - inputs.tick_counts[patch_test.id], 0),
    )


def list_possible_actives(inputs: PlanInputs) -> list[Habit]:
    """Return the shelf's and the catalogue's actives that the member may have, shelf first."""
    answers = inputs.preferences.patch_test_answers
    reacted_ids = {step_id for step_id, answer in answers.items() if not answer.is_calm}
    # A product on the shelf stands in for the catalogue's, even while it is kept off the routine.
    shelf_actives = {active for item in inputs.profile.shelf for active in item.actives}
    owned = [habit for habit in inputs.product_habits if habit.role == HabitRole.ACTIVE]
    others = [
        habit
        for habit in ACTIVES
        if habit.id in inputs.allowed_habits and habit.actives.isdisjoint(shelf_actives)
    ]
    return [habit for habit in (*owned, *others) if habit.id not in reacted_ids]


def choose_actives(inputs: PlanInputs) -> list[Habit]:
    """Return what the member owns, tolerates or asked for, then what the track still needs."""
    preferences = inputs.preferences
    requested_ids = {*preferences.added_steps.values(), *preferences.swapped_steps.values()}
    possible = {habit.id: habit for habit in list_possible_actives(inputs)}
    chosen = [
        habit
        for habit in possible.values()
        if habit.product_id or habit.id in requested_ids or inputs.is_tolerated(habit.id)
    ]
    track_habits = inputs.list_suited_habits(inputs.track.actives)
    track_actives = {active for habit in track_habits for active in habit.actives}
    # A rejected active counts too: removing one is no request for another.
    rejected_ids = {step_id for _, step_id in preferences.removed_steps}
    serving_ids = {habit.id for habit in chosen if habit.actives & track_actives}
    serving_ids |= {habit.id for habit in track_habits if habit.id in rejected_ids}
    is_building = get_phase(inputs.baseline.month) == Phase.BUILD and not inputs.profile.is_minor
    missing_count = max((2 if is_building else 1) - len(serving_ids), 0)
    unused = [habit for habit in track_habits if habit.id in possible and habit not in chosen]
    chosen += [habit for habit in unused if habit.id not in rejected_ids][:missing_count]
    return [kept for habit in chosen if (kept := apply_preferences(inputs, habit))]


def apply_preferences(inputs: PlanInputs, habit: Habit) -> Habit | None:
    """Return `habit` without the slots in which the member removed or replaced it."""
    preferences = inputs.preferences
    slots = tuple(
        slot
        for slot in habit.slots
        if (slot, habit.id) not in preferences.removed_steps
        and preferences.swapped_steps.get((slot, habit.id)) not in inputs.allowed_habits
    )
    return habit.create_variant(slots=slots) if slots else None


def select_treatments(inputs: PlanInputs) -> list[Treatment]:
    """Return the tolerated treatments, then the others in the order of their patch tests."""
    treatments = [create_treatment(inputs, habit) for habit in choose_actives(inputs)]
    # A patch test that has begun stays first, so that a reaction has one possible cause.
    return sorted(treatments, key=lambda item: (not item.is_tolerated, item.missing_test_count))


def schedule_patch_test(inputs: PlanInputs, treatment: Treatment) -> list[int]:
    """Return one day for each tick that the test still needs. A missed day extends it."""
    answers = inputs.preferences.patch_test_answers.values()
    reaction_days = [inputs.get_day(answer.date) for answer in answers if not answer.is_calm]
    first_day = max(
        inputs.first_day,
        FIRST_PURCHASE_DAY if treatment.habit.purchase else 1,
        *(day + BASICS_DAY_COUNT for day in reaction_days),
    )
    days = [day for day in range(first_day, PLAN_DAY_COUNT + 1) if day not in inputs.basics_days]
    return days[: treatment.missing_test_count]


def get_due_day(inputs: PlanInputs, treatment: Treatment, slot: TaskSlot) -> int:
    """Return the day of the next use. A skipped use is not made up for."""
    days = [
        task.day
        for task in inputs.history
        if task.habit_id == treatment.habit.id and task.slot == slot and task.day < inputs.first_day
    ]
    if treatment.habit.id in inputs.baseline.use_counts:
        days.append(0)
    return max(days) + treatment.interval if days else inputs.first_day

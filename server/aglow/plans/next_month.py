"""What the next plan carries over from this one, and its preview."""

from collections import Counter
from collections.abc import Sequence

from aglow.plans.catalogue import HABITS_BY_ID, PATCH_TEST_PREFIX, ROUTINE_SLOTS
from aglow.plans.content_schemas import HabitRole, NextMonth, Phase
from aglow.plans.inputs import PlanInputs, PlannedTask
from aglow.plans.profile import get_phase
from aglow.plans.treatments import Treatment, count_uses
from aglow.plans.weeks import describe_frequency

# A plan that is replaced before this day is followed by the same month again.
FIRST_PREVIEW_DAY = 23
# A habit has stuck once it has this many ticks, on at least this share of its days.
MIN_KEPT_TICK_COUNT = 5
MIN_KEPT_TICK_SHARE = 0.7
PHASE_SUMMARIES = {
    Phase.BUILD: "Keeps what suits your skin, and adds one thing at a time.",
    Phase.MAINTAIN: "Holds on to your progress with a routine that you can keep up.",
}


def find_kept_habit_ids(tasks: Sequence[PlannedTask]) -> list[str]:
    """Return the most ticked habit of each slot, if it has stuck."""
    day_counts = Counter(task.habit_id for task in tasks)
    tick_counts = Counter(task.habit_id for task in tasks if task.done)
    stuck_habits = [
        habit
        for habit_id, tick_count in tick_counts.most_common()
        if (habit := HABITS_BY_ID.get(habit_id or ""))
        and habit.role == HabitRole.EXTRA
        and tick_count >= max(MIN_KEPT_TICK_COUNT, MIN_KEPT_TICK_SHARE * day_counts[habit_id])
    ]
    return [
        habit.id
        for slot in ROUTINE_SLOTS
        for habit in [habit for habit in stuck_habits if habit.slots[-1] == slot][:1]
    ]


def list_past_tasks(inputs: PlanInputs) -> list[PlannedTask]:
    return [task for task in inputs.history if task.day < inputs.first_day]


def carry_use_counts(inputs: PlanInputs) -> dict[str, int]:
    """Return the next plan's `Baseline.use_counts`."""
    active_ids = [h.id for h in inputs.allowed_habits.values() if h.role == HabitRole.ACTIVE]
    counts = {habit_id: count_uses(inputs, habit_id) for habit_id in active_ids}
    for test_id in (PATCH_TEST_PREFIX + habit_id for habit_id in active_ids):
        counts[test_id] = inputs.baseline.use_counts.get(test_id, 0) + inputs.tick_counts[test_id]
    # A paused active keeps its count, in case the member takes it up again.
    return {key: count for key, count in (inputs.baseline.use_counts | counts).items() if count}


def preview_next_month(inputs: PlanInputs, treatments: list[Treatment]) -> NextMonth:
    month = inputs.baseline.month + 1
    phase = get_phase(month)
    kept_habits = inputs.list_suited_habits(find_kept_habit_ids(list_past_tasks(inputs)))
    kept_treatments = [
        f"{treatment.habit.title}, {describe_frequency(treatment, treatment.interval)}"
        for treatment in treatments
        if treatment.is_tolerated
    ]
    return NextMonth(
        month=month,
        phase=phase,
        summary=PHASE_SUMMARIES[phase],
        kept=[*kept_treatments, *(habit.title for habit in kept_habits), "Your daily basics"],
        outcomes=[week.outcome for week in inputs.track.weeks[phase]],
    )

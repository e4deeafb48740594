"""The outcome and the milestones of a week, derived from its routines."""

from dataclasses import dataclass

from aglow.ingredients.product_types import ProductType
from aglow.plans.catalogue import Habit
from aglow.plans.content_schemas import (
    HabitRole,
    Milestone,
    MilestoneIcon,
    TaskKind,
    WeekResponse,
)
from aglow.plans.inputs import PlanInputs
from aglow.plans.schedule import WEEK_DAYS
from aglow.plans.treatments import Treatment, get_due_day, get_name, schedule_patch_test

START_SUMMARY = "This week is about your skin getting used to it."
INTERVAL_WORDS = {1: "every", 2: "every other", 3: "every third", 4: "every fourth"}


@dataclass(frozen=True)
class HabitUse:
    habit: Habit
    days: list[int]


def describe_frequency(treatment: Treatment, interval: int) -> str:
    if interval not in INTERVAL_WORDS:
        return "once a week"
    slots = treatment.habit.slots
    return f"{INTERVAL_WORDS[interval]} {slots[0] if len(slots) == 1 else 'day'}"


def create_skincare_milestone(
    icon: MilestoneIcon, title: str, when: str, *, is_reached: bool = False
) -> Milestone:
    return Milestone(
        kind=TaskKind.SKINCARE, icon=icon, title=title, when=when, is_reached=is_reached
    )


def find_start_day(inputs: PlanInputs, treatment: Treatment) -> int:
    """Return the day of the first use, expected or past. It is 0 for an earlier plan's."""
    if not treatment.is_tolerated:
        return max(schedule_patch_test(inputs, treatment), default=inputs.first_day - 1) + 1
    if treatment.habit.id in inputs.baseline.use_counts:
        return 0
    days = [task.day for task in inputs.history if task.habit_id == treatment.habit.id]
    answer = inputs.preferences.patch_test_answers.get(treatment.habit.id)
    is_after_test = answer is not None and any(
        task.done and task.habit_id == treatment.patch_test.id and task.day == inputs.first_day
        for task in inputs.history
    )
    return min(days, default=inputs.first_day + is_after_test)


def predict_use_count(inputs: PlanInputs, treatment: Treatment, last_day: int) -> int:
    """Return the uses before `last_day`, if the member ticks every one."""
    use_count = treatment.use_count
    day = max(
        find_start_day(inputs, treatment),
        get_due_day(inputs, treatment, treatment.habit.slots[-1]),
        inputs.first_day,
    )
    while day < last_day:
        use_count += 1
        day += treatment.get_interval(use_count)
    return use_count


def describe_treatment(inputs: PlanInputs, treatment: Treatment, days: range) -> list[Milestone]:
    milestones = []
    answer = inputs.preferences.patch_test_answers.get(treatment.habit.id)
    if answer and (answer_day := inputs.get_day(answer.date)) in days:
        title = f"{treatment.habit.title} suits you"
        milestones.append(
            create_skincare_milestone(
                MilestoneIcon.CHECK, title, f"Day {answer_day}", is_reached=True
            )
        )
    test_days = [] if treatment.is_tolerated else schedule_patch_test(inputs, treatment)
    if any(day in days for day in test_days):
        title, first, last = treatment.patch_test.title, test_days[0], test_days[-1]
        when = f"Days {first} to {last}" if first < last else f"Day {last}"
        milestones.append(create_skincare_milestone(MilestoneIcon.CHECK, title, when))

    start_day = find_start_day(inputs, treatment)
    if start_day > days[-1]:
        return milestones
    use_count = predict_use_count(inputs, treatment, days[-1])
    interval = treatment.get_interval(use_count)
    if start_day in days:
        interval, when = treatment.interval, f"From day {start_day}"
    elif interval < treatment.interval:
        when = f"After {treatment.intervals.index(interval) * treatment.uses_per_level} uses"
    else:
        when = "Ongoing" if treatment.is_tolerated else "If calm"
    title = f"{treatment.habit.title}, {describe_frequency(treatment, interval)}"
    return [*milestones, create_skincare_milestone(MilestoneIcon.ACTIVE, title, when)]


def describe_habit(use: HabitUse, remaining_day_count: int) -> Milestone:
    habit = use.habit
    if habit.role == HabitRole.PRESCRIBED:
        when = "As prescribed"
    elif habit.is_weekly:
        when = f"Day {use.days[0]}"
    else:
        when = "Daily" if len(set(use.days)) == remaining_day_count else "Some days"
    icon = MilestoneIcon.SUN if habit.product_type == ProductType.SUNSCREEN else MilestoneIcon.HABIT
    return Milestone(kind=habit.kind, icon=icon, title=habit.title, when=when)


def list_actions(milestones: list[Milestone], kind: TaskKind) -> list[str]:
    return [f"{item.title}: {item.when.lower()}" for item in milestones if item.kind == kind]


def describe_week(
    inputs: PlanInputs, index: int, treatments: list[Treatment], uses: list[HabitUse]
) -> WeekResponse:
    """`uses` covers the week's remaining days."""
    days, track_week = WEEK_DAYS[index], inputs.get_track_week(index)
    # Only the next patch test has a date: the others wait for its answer.
    untested = [treatment for treatment in treatments if not treatment.is_tolerated]
    scheduled = [treatment for treatment in treatments if treatment.is_tolerated] + untested[:1]
    remaining_day_count = sum(day >= inputs.first_day for day in days)
    listed_roles = (HabitRole.PRESCRIBED, HabitRole.OWN, HabitRole.EXTRA)
    milestones = [
        create_skincare_milestone(MilestoneIcon.SUN, "Cleanse, moisturise, protect", "Daily"),
        *(item for treatment in scheduled for item in describe_treatment(inputs, treatment, days)),
        *(describe_habit(u, remaining_day_count) for u in uses if u.habit.role in listed_roles),
        Milestone(
            kind=TaskKind.LIFESTYLE, icon=MilestoneIcon.YOGA, title="Face yoga", when="Daily"
        ),
    ]
    milestones.sort(key=lambda milestone: milestone.kind != TaskKind.SKINCARE)

    outcome, summary = track_week.outcome, track_week.summary
    for treatment in scheduled:
        if index > 1 and find_start_day(inputs, treatment) in days:
            outcome = f"Start {get_name(treatment.habit)}"
            summary = f"{inputs.track.time_to_results} {START_SUMMARY}"
    skincare_actions = list_actions(milestones, TaskKind.SKINCARE)
    lifestyle_actions = list_actions(milestones, TaskKind.LIFESTYLE)
    return WeekResponse(
        index=index,
        focus=outcome,
        summary=summary,
        milestones=milestones,
        actions=skincare_actions + lifestyle_actions,
        skincare_actions=skincare_actions,
        lifestyle_actions=lifestyle_actions,
    )

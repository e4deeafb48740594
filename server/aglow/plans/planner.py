"""Turns the member's profile, shelf, history and changes into the remaining days. Pure."""

from dataclasses import dataclass

from aglow.plans.candidates import list_area_habits
from aglow.plans.catalogue import BASICS, ROUTINE_SLOTS, Habit
from aglow.plans.content_schemas import (
    CheckIn,
    ChecklistStep,
    HabitResponse,
    HabitRole,
    NeededItem,
    PatchTest,
    PlanOverview,
    TaskKind,
    TaskSlot,
    WeekResponse,
)
from aglow.plans.inputs import PlanInputs, PlannedTask
from aglow.plans.last_routine import create_routine_checklist, create_yoga_checklist
from aglow.plans.next_month import preview_next_month
from aglow.plans.profile import get_phase
from aglow.plans.routines import SlotPlanner
from aglow.plans.schedule import WEEK_DAYS
from aglow.plans.treatments import (
    Treatment,
    add_cautions,
    get_name,
    list_possible_actives,
    select_treatments,
)
from aglow.plans.weeks import HabitUse, describe_week
from aglow.plans.yoga import YOGA_STEP_ID, get_yoga_habit, schedule_exercises

OFFERS_PER_AREA = 4


@dataclass(frozen=True)
class PlanContent:
    overview: PlanOverview
    # The weeks and tasks from `first_day` on. A routine's tasks are in order of use.
    weeks: list[WeekResponse]
    tasks: list[PlannedTask]
    # Each habit that is used or offered, once.
    habits: list[HabitResponse]


def generate_plan(inputs: PlanInputs) -> PlanContent:
    treatments = select_treatments(inputs)
    tasks: list[PlannedTask] = []
    checklist: list[ChecklistStep] = []
    uses: dict[str, HabitUse] = {}
    for slot in ROUTINE_SLOTS:
        planner = SlotPlanner(inputs, treatments, slot)
        for day, steps in planner.plan_days():
            for step in steps:
                habit = step.habit
                tasks.append(
                    PlannedTask(day, slot, step.step_id, habit.kind, habit.title, habit.id)
                )
                uses.setdefault(habit.id, HabitUse(habit, [])).days.append(day)
        for checklist_step, habit in create_routine_checklist(planner):
            checklist.append(checklist_step)
            uses.setdefault(habit.id, HabitUse(habit, []))

    yoga_tasks, yoga_checklist = plan_yoga(inputs)
    weeks = [
        describe_week(inputs, index, treatments, limit_uses(uses, days))
        for index, days in WEEK_DAYS.items()
        if days[-1] >= inputs.first_day
    ]
    overview = create_overview(inputs, treatments, uses, checklist + yoga_checklist)
    return PlanContent(overview, weeks, tasks + yoga_tasks, describe_habits(inputs, uses))


def limit_uses(uses: dict[str, HabitUse], days: range) -> list[HabitUse]:
    limited = [HabitUse(use.habit, [d for d in use.days if d in days]) for use in uses.values()]
    return [use for use in limited if use.days]


def plan_yoga(inputs: PlanInputs) -> tuple[list[PlannedTask], list[ChecklistStep]]:
    exercises = schedule_exercises(inputs)
    habit_id = habit.id if (habit := get_yoga_habit(inputs)) else None
    tasks = [
        PlannedTask(
            day, TaskSlot.ANYTIME, YOGA_STEP_ID, TaskKind.YOGA, item.title, habit_id, item.id
        )
        for day, item in exercises.items()
        if day >= inputs.first_day
    ]
    last_week = {exercises[day].id: exercises[day] for day in WEEK_DAYS[len(WEEK_DAYS)]}
    return tasks, create_yoga_checklist(list(last_week.values()), habit_id)


def list_offered_habits(inputs: PlanInputs) -> list[Habit]:
    """Return what the member can add or swap in."""
    habit_ids = [
        *(habit.id for habit in BASICS if inputs.concern in habit.concerns),
        *inputs.track.habit_ids,
        *(
            habit.id
            for area in inputs.side_areas
            for habit in list_area_habits(inputs, area)[:OFFERS_PER_AREA]
        ),
    ]
    return [
        *(habit for habit in inputs.product_habits if habit.role != HabitRole.ACTIVE),
        *(
            add_cautions(habit, inputs)
            for habit in list_possible_actives(inputs)
            if habit.product_id or habit.id in inputs.track.actives
        ),
        *(inputs.allowed_habits[key] for key in habit_ids if key in inputs.allowed_habits),
    ]


def describe_habits(inputs: PlanInputs, uses: dict[str, HabitUse]) -> list[HabitResponse]:
    offered = {habit.id: habit for habit in list_offered_habits(inputs)}
    habits = offered | {habit_id: use.habit for habit_id, use in uses.items()}
    if yoga_habit := get_yoga_habit(inputs):
        habits[yoga_habit.id] = yoga_habit
    added_ids = set(inputs.preferences.added_steps.values())
    responses = [HabitResponse.model_validate(habit) for habit in habits.values()]
    for response in responses:
        if response.id in offered:
            response.offered_slots = list(offered[response.id].slots)
        if response.id in added_ids and response.role == HabitRole.EXTRA:
            response.role = HabitRole.OWN
    return responses


def list_needs(inputs: PlanInputs, uses: dict[str, HabitUse]) -> list[NeededItem]:
    """Return what the routines need and the shelf lacks, each with its first day."""
    shelf_types = {item.type for item in inputs.profile.shelf if item.is_allowed(inputs.profile)}
    first_days = {task.habit_id: task.day for task in reversed(inputs.history)}
    needs: dict[str, NeededItem] = {}
    for habit_id, use in sorted(uses.items(), key=lambda item: item[1].days[:1]):
        habit, purchase = use.habit, use.habit.purchase
        if purchase is None or not use.days:
            continue
        # An active is identified by its ingredient, and any other product by its type.
        if habit.actives:
            key, is_owned = purchase.title, inputs.is_tolerated(habit_id)
        else:
            key, is_owned = purchase.product_type, purchase.product_type in shelf_types
        if not is_owned:
            first_day = min(first_days.get(habit_id, use.days[0]), *use.days)
            needs.setdefault(key, NeededItem(**vars(purchase), first_day=first_day))
    return sorted(needs.values(), key=lambda item: item.first_day)


def describe_patch_test(treatment: Treatment) -> PatchTest:
    return PatchTest(
        step_id=treatment.habit.id,
        name=get_name(treatment.habit),
        product_type=treatment.habit.product_type,
        is_on_shelf=treatment.habit.product_id is not None,
        required_count=treatment.required_test_count,
    )


def create_overview(
    inputs: PlanInputs,
    treatments: list[Treatment],
    uses: dict[str, HabitUse],
    checklist: list[ChecklistStep],
) -> PlanOverview:
    preferences = inputs.preferences
    return PlanOverview(
        concern=inputs.concern,
        title=inputs.track.title,
        short_title=inputs.track.short_title,
        month=inputs.baseline.month,
        phase=get_phase(inputs.baseline.month),
        time_to_results=inputs.track.time_to_results,
        can_buy=preferences.can_buy,
        needs=list_needs(inputs, uses),
        patch_tests=[describe_patch_test(item) for item in treatments if not item.is_tolerated],
        check_ins=[CheckIn(date=d, feeling=f) for d, f in sorted(preferences.feelings.items())],
        light_dates=sorted(preferences.light_dates),
        checklist=checklist,
        next_month=preview_next_month(inputs, treatments),
    )

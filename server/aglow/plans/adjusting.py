"""Plans the remaining days again. Past days, finished routines and ticks stay."""

from collections.abc import Sequence
from datetime import date, timedelta
from typing import Any

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.authentication import relock_user
from aglow.accounts.models import User
from aglow.plans.change_schemas import AddCustomStep, Change
from aglow.plans.content_schemas import HabitResponse
from aglow.plans.edits import RoutineEditor
from aglow.plans.inputs import PlanInputs
from aglow.plans.loading import get_profile_digest, load_inputs, load_task_rows
from aglow.plans.models import Plan
from aglow.plans.own_habits import create_custom_habit
from aglow.plans.planner import generate_plan
from aglow.plans.profile import PlanProfile
from aglow.plans.schedule import get_member_today
from aglow.plans.service import get_latest_plan
from aglow.plans.task_storage import Routines, group_routines, store_routines
from aglow.plans.update_times import get_next_update_time

ONE_DAY = timedelta(days=1)

# Maps a habit id to a serialised HabitResponse.
StoredHabits = dict[str, dict[str, Any]]

SELECT_ADJUSTMENT_STATE = select(Plan.profile_digest, Plan.adjusted_on, Plan.end_date).filter_by(
    user_id=bindparam("user_id"), closed_at=None
)


async def refresh_plan(session: AsyncSession, user: User, profile: PlanProfile) -> None:
    """Adjust the latest plan if the profile, the shelf or the day has changed since its last time.

    Call this before reading a plan. It takes the user's row lock only when it has to write.
    """
    state = (await session.execute(SELECT_ADJUSTMENT_STATE, {"user_id": user.id})).first()
    if state is None:
        return
    today = get_member_today(user.time_zone, user.day_start)
    is_new_day = state.adjusted_on is not None and state.adjusted_on < min(
        today, state.end_date + ONE_DAY
    )
    if not is_new_day and state.profile_digest == get_profile_digest(profile):
        return

    # If `profile` is outdated by now, so is the digest that is stored, and the next read mends it.
    await relock_user(session, user)
    plan = await get_latest_plan(session, user)
    if plan and plan.profile_digest is None and not has_care_details(profile):
        # A plan that predates tracks stays as it was built until the member changes something.
        plan.profile_digest = get_profile_digest(profile)
    elif plan:
        await adjust_plan(session, user, profile, plan, today)


def has_care_details(profile: PlanProfile) -> bool:
    answers = (profile.has_sensitive_skin, profile.is_pregnant, profile.uses_prescription)
    return bool(profile.concern or profile.shelf) or any(answer is not None for answer in answers)


def find_settled_routines(inputs: PlanInputs) -> Routines:
    return {
        (day, slot): tasks
        for (day, slot), tasks in group_routines(inputs.history).items()
        if day < inputs.first_day or all(task.done for task in tasks)
    }


def edit_routines(
    inputs: PlanInputs, routines: Routines, habits: StoredHabits, changes: Sequence[Change]
) -> Routines:
    """Return those of `routines` that `changes` alter, as the member saw them offline."""
    if not (routines and changes):
        return {}
    editor = RoutineEditor(
        {key: HabitResponse.model_validate(item) for key, item in habits.items()}
    )
    edited = dict(routines)
    for change in changes:
        change_day = inputs.get_day(change.date)
        for (day, slot), tasks in edited.items():
            if day >= change_day:
                edited[day, slot] = editor.apply_change(tasks, change, day - change_day)
    return {key: tasks for key, tasks in edited.items() if tasks != routines[key]}


def get_known_habits(plan: Plan, new_changes: Sequence[Change]) -> StoredHabits:
    """Return the habits that the phone had when it made `new_changes`."""
    custom_habits = [
        HabitResponse.model_validate(create_custom_habit(change)).model_dump(mode="json")
        for change in new_changes
        if isinstance(change, AddCustomStep)
    ]
    return {habit["id"]: habit for habit in (*plan.habits, *custom_habits)}


async def adjust_plan(
    session: AsyncSession,
    user: User,
    profile: PlanProfile,
    plan: Plan,
    today: date,
    new_changes: Sequence[Change] = (),
) -> None:
    """`new_changes` are stored but not yet applied. The caller holds the user's row lock."""
    rows = await load_task_rows(session, plan)
    inputs = await load_inputs(session, user, profile, plan, rows, today)
    content = generate_plan(inputs)

    known_habits = get_known_habits(plan, new_changes)
    settled = find_settled_routines(inputs)
    edited = edit_routines(inputs, settled, known_habits, new_changes)
    planned = group_routines(task for task in content.tasks if (task.day, task.slot) not in settled)
    have_tasks_changed = await store_routines(session, plan.id, planned | edited, rows)

    kept_ids = {task.habit_id for tasks in (settled | edited).values() for task in tasks}
    kept_ids |= {task.habit_id for task in inputs.history if task.done}
    habits = {
        key: item | {"offeredSlots": []} for key, item in known_habits.items() if key in kept_ids
    }
    habits |= {habit.id: habit.model_dump(mode="json") for habit in content.habits}
    past_weeks = plan.weeks[: len(plan.weeks) - len(content.weeks)]
    weeks = past_weeks + [week.model_dump(mode="json") for week in content.weeks]
    texts = (content.overview.model_dump(mode="json"), weeks, list(habits.values()))
    if have_tasks_changed or texts != (plan.overview, plan.weeks, plan.habits):
        plan.updated_at = await get_next_update_time(session, user.id)
        plan.overview, plan.weeks, plan.habits = texts
    plan.profile_digest = get_profile_digest(profile)
    plan.adjusted_on = today

"""Plans the remaining days again. Past days, finished routines and ticks stay."""

from collections.abc import Sequence
from datetime import date

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.authentication import relock_user
from aglow.accounts.models import User
from aglow.plans.change_schemas import AddCustomStep, Change
from aglow.plans.content_schemas import HabitResponse
from aglow.plans.edits import RoutineEditor
from aglow.plans.inputs import PlanInputs
from aglow.plans.loading import get_profile_digest, load_inputs, load_profile, load_task_rows
from aglow.plans.models import Plan
from aglow.plans.own_habits import create_custom_habit
from aglow.plans.planner import generate_plan
from aglow.plans.profile import PlanProfile
from aglow.plans.schedule import get_member_today
from aglow.plans.service import get_latest_plan
from aglow.plans.task_storage import Routines, group_routines, store_routines
from aglow.plans.update_times import get_next_update_time


async def refresh_plan(session: AsyncSession, user: User) -> None:
    """Adjust the latest plan if the profile, the shelf or the day has changed since its last time.

    Call this before reading a plan. It takes the user's row lock only when it has to write.
    """
    query = select(Plan.profile_digest, Plan.adjusted_on, Plan.end_date)
    state = (await session.execute(query.filter_by(user_id=user.id, closed_at=None))).first()
    if state is None:
        return
    today = get_member_today(user.time_zone, user.day_start)
    is_new_day = (
        state.adjusted_on and state.adjusted_on < today and state.adjusted_on <= state.end_date
    )
    if not is_new_day and state.profile_digest == get_profile_digest(
        await load_profile(session, user)
    ):
        return

    await relock_user(session, user)
    profile = await load_profile(session, user)
    plan = await get_latest_plan(session, user)
    if plan and plan.profile_digest is None and not has_care_details(profile):
        # A plan that predates tracks stays as it was built until the member changes something.
        plan.profile_digest = get_profile_digest(profile)
    elif plan:
        await adjust_plan(session, user, profile, plan, today)


def has_care_details(profile: PlanProfile) -> bool:
    answers = (profile.has_sensitive_skin, profile.is_pregnant, profile.uses_prescription)
    return bool(profile.concern or profile.shelf) or any(answer is not None for answer in answers)


def edit_settled_routines(
    inputs: PlanInputs, settled: Routines, editor: RoutineEditor, changes: Sequence[Change]
) -> Routines:
    """Return the routines of `settled` that `changes` alter, as the member saw them offline."""
    edited: Routines = {}
    for change in changes:
        change_day = inputs.get_day(change.date)
        for (day, slot), tasks in (settled | edited).items():
            if day >= change_day:
                edited[day, slot] = editor.apply_change(tasks, change, day - change_day)
    return {key: tasks for key, tasks in edited.items() if tasks != settled[key]}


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

    habits = {habit["id"]: HabitResponse.model_validate(habit) for habit in plan.habits}
    for change in new_changes:
        if isinstance(change, AddCustomStep):
            habits[str(change.id)] = HabitResponse.model_validate(create_custom_habit(change))
    settled = {
        (day, slot): tasks
        for (day, slot), tasks in group_routines(inputs.history).items()
        if day < inputs.first_day or all(task.done for task in tasks)
    }
    edited = edit_settled_routines(inputs, settled, RoutineEditor(habits), new_changes)
    planned = {
        key: tasks for key, tasks in group_routines(content.tasks).items() if key not in settled
    }
    have_tasks_changed = await store_routines(session, plan.id, planned | edited, rows)

    kept_tasks = [task for tasks in (settled | edited).values() for task in tasks]
    used_ids = {task.habit_id for task in kept_tasks} | {row.habit_id for row in rows if row.done}
    earlier_habits = {
        habit.id: habit.model_copy(update={"offered_slots": []})
        for habit in habits.values()
        if habit.id in used_ids
    }
    all_habits = earlier_habits | {habit.id: habit for habit in content.habits}
    past_week_count = len(plan.weeks) - len(content.weeks)
    stored_content = (plan.overview, plan.weeks, plan.habits)
    plan.overview = content.overview.model_dump(mode="json")
    plan.weeks = plan.weeks[:past_week_count] + [w.model_dump(mode="json") for w in content.weeks]
    plan.habits = [habit.model_dump(mode="json") for habit in all_habits.values()]
    plan.profile_digest = get_profile_digest(profile)
    plan.adjusted_on = today
    if have_tasks_changed or stored_content != (plan.overview, plan.weeks, plan.habits):
        with session.no_autoflush:
            plan.updated_at = await get_next_update_time(session, user.id)

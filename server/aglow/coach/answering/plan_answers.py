"""Answers about the member's plan and today's checklist."""

from collections.abc import Callable, Sequence
from functools import partial

from aglow.coach.interface import PlanSummary, TaskSummary

PLAN_DAY_COUNT = 30
MAX_WEEK_ACTION_COUNT = 4
SLOT_LABELS = {"morning": "Morning", "night": "Night", "anytime": "Any time"}
COMPLETED_PLAN_TEXT = (
    "You've finished all 30 days of your plan, so there's no checklist today. Well done! Keep the "
    "basics going, and take a new scan to see what has changed."
)


def join_titles(tasks: Sequence[TaskSummary]) -> str:
    return "; ".join(task.title for task in tasks)


def describe_today(plan: PlanSummary) -> str:
    remaining_tasks = [task for task in plan.today_tasks if not task.done]
    if not remaining_tasks:
        return f"Nothing is left: you've done every task for day {plan.day}. Well done!"
    lines = [f"You have {len(remaining_tasks)} of {len(plan.today_tasks)} tasks left today."]
    for slot, label in SLOT_LABELS.items():
        if slot_tasks := [task for task in remaining_tasks if task.slot == slot]:
            lines.append(f"{label}: {join_titles(slot_tasks)}.")
    return "\n".join(lines)


def describe_slot(slot: str, time_label: str, plan: PlanSummary) -> str:
    tasks = [task for task in plan.today_tasks if task.slot == slot]
    remaining_tasks = [task for task in tasks if not task.done]
    if remaining_tasks:
        text = f"Left {time_label}: {join_titles(remaining_tasks)}."
    else:
        text = f"Nothing is left {time_label}: your {slot} routine is all done."
    anytime_tasks = [task for task in plan.today_tasks if task.slot == "anytime" and not task.done]
    if anytime_tasks:
        text += f"\n\nStill open today, at any time: {join_titles(anytime_tasks)}."
    return text


def describe_day(plan: PlanSummary) -> str:
    remaining_count = PLAN_DAY_COUNT - plan.day
    outlook = {0: "It's your last day!", 1: "There's 1 day to go after today."}.get(
        remaining_count, f"There are {remaining_count} days to go after today."
    )
    return (
        f"You're on day {plan.day} of {PLAN_DAY_COUNT}, in week {plan.week_index}: "
        f"{plan.week_focus}. {outlook}"
    )


def describe_week(plan: PlanSummary) -> str:
    heading = f"You're in week {plan.week_index}, on day {plan.day}. The focus: {plan.week_focus}."
    return "\n".join([heading, *(f"• {a}" for a in plan.week_actions[:MAX_WEEK_ACTION_COUNT])])


def find_exercise_task(plan: PlanSummary) -> TaskSummary | None:
    return next((task for task in plan.today_tasks if task.exercise_id), None)


def describe_exercise(plan: PlanSummary) -> str:
    task = find_exercise_task(plan)
    if task is None:
        return "There's no face yoga on today's checklist, but you can try this exercise."
    status = "You've already done it. Nice work!" if task.done else "You can start it right here."
    return f"Today's exercise: {task.title}. {status}"


PLAN_ANSWERS: dict[str, Callable[[PlanSummary], str]] = {
    "my-tasks-today": describe_today,
    "my-tasks-morning": partial(describe_slot, "morning", "this morning"),
    "my-tasks-night": partial(describe_slot, "night", "tonight"),
    "my-plan-day": describe_day,
    "my-plan-week": describe_week,
    "my-exercise": describe_exercise,
}


def create_plan_answer(topic_id: str, plan: PlanSummary) -> str:
    return COMPLETED_PLAN_TEXT if plan.is_completed else PLAN_ANSWERS[topic_id](plan)

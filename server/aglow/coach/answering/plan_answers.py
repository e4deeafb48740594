"""Answers about the member's plan, checklist and streak. Every figure is the app's own."""

import re
from collections.abc import Callable, Sequence
from functools import partial

from aglow.coach.answering.paragraphs import join_paragraphs
from aglow.coach.answering.periods import find_day, find_week_index
from aglow.coach.interface import CoachContext, PlanSummary, ReplyAction, TaskSummary
from aglow.coach.member_summary import MemberSummary, TodayTask

MAX_WEEK_ACTION_COUNT = 4
MAX_MISSED_DAY_COUNT = 10
SLOT_LABELS = {"morning": "Morning", "night": "Night", "anytime": "Any time"}
MISSED_DAYS = re.compile(r"\bdays\b.*\bmiss|\bmiss\w* (?:any )?days\b")
BEST_WEEK = re.compile(r"\b(?:best|better|worst|each|every|all)\b")
NO_FIGURES_TEXT = "I can't see that from here, but the Progress tab has your streak and each week."
NO_CHECKLIST_TEXT = (
    "You've finished all 30 days of your plan. Your routine carries on as a daily checklist on "
    "the Today tab, and a new scan will show what has changed."
)

Task = TaskSummary | TodayTask


def count_days(count: int) -> str:
    return f"{count} {'day' if count == 1 else 'days'}"


def join_titles(tasks: Sequence[Task]) -> str:
    return "; ".join(task.title for task in tasks)


def list_by_slot(tasks: Sequence[Task]) -> list[str]:
    return [
        f"{label}: {join_titles(slot_tasks)}."
        for slot, label in SLOT_LABELS.items()
        if (slot_tasks := [task for task in tasks if task.slot == slot])
    ]


def get_tasks(plan: PlanSummary, day: int) -> list[TaskSummary]:
    return [task for task in plan.tasks if task.day == day]


def get_today_tasks(plan: PlanSummary, context: CoachContext) -> Sequence[Task]:
    """The app's list comes first, since it includes the changes that have not synced."""
    return context.summary.tasks if context.summary else get_tasks(plan, plan.day)


def describe_today(plan: PlanSummary, context: CoachContext, _text: str) -> str:
    tasks = get_today_tasks(plan, context)
    remaining_tasks = [task for task in tasks if not task.done]
    if not tasks:
        return NO_CHECKLIST_TEXT
    if not remaining_tasks:
        return "\n".join(["Nothing is left: you've done every task today.", *list_by_slot(tasks)])
    heading = f"You have {len(remaining_tasks)} of {len(tasks)} tasks left today."
    return "\n".join([heading, *list_by_slot(remaining_tasks)])


def describe_slot(
    slot: str, time_label: str, plan: PlanSummary, context: CoachContext, _text: str
) -> str:
    all_tasks = get_today_tasks(plan, context)
    tasks = [task for task in all_tasks if task.slot == slot]
    if not tasks:
        return describe_today(plan, context, _text)
    if remaining := join_titles([task for task in tasks if not task.done]):
        done = join_titles([task for task in tasks if task.done])
        answer = f"Left {time_label}: {remaining}." + (f" Already done: {done}." if done else "")
    else:
        answer = f"Nothing is left {time_label}. Your {slot} routine was: {join_titles(tasks)}."
    anytime = join_titles([task for task in all_tasks if task.slot == "anytime" and not task.done])
    return join_paragraphs(answer, anytime and f"Still open today, at any time: {anytime}.")


def describe_plan_day(plan: PlanSummary, _context: CoachContext, _text: str) -> str:
    remaining_count = plan.day_count - plan.day
    if remaining_count < 0:
        return NO_CHECKLIST_TEXT
    outlook = (
        f"That leaves {count_days(remaining_count)}." if remaining_count else "It's your last!"
    )
    focus = plan.weeks[plan.week_index - 1].focus
    return (
        f"You're on day {plan.day} of {plan.day_count}, in week {plan.week_index}: "
        f"{focus}. {outlook}"
    )


def describe_week(plan: PlanSummary, _context: CoachContext, text: str) -> str:
    index = find_week_index(text, plan)
    if index is None and plan.day > plan.day_count:
        return NO_CHECKLIST_TEXT
    index = plan.week_index if index is None else index
    if not 1 <= index <= len(plan.weeks):
        return f"Your plan has {len(plan.weeks)} weeks, and you're on day {plan.day}."
    week = plan.weeks[index - 1]
    if plan.day in week.days:
        heading = f"You're in week {index}, on day {plan.day}."
    else:
        heading = f"Week {index} is days {week.days[0]} to {week.days[-1]}."
    actions = [f"• {action}" for action in week.actions[:MAX_WEEK_ACTION_COUNT]]
    return "\n".join([f"{heading} The focus: {week.focus}.", *actions])


def describe_other_day(
    default_offset: int, plan: PlanSummary, context: CoachContext, text: str
) -> str:
    """Describe the day that `text` names, or else the one `default_offset` days from today."""
    summary = context.summary
    if summary and MISSED_DAYS.search(text):
        return describe_missed_days(summary)
    day = find_day(text, plan, is_future=default_offset > 0)
    day = plan.day + default_offset if day is None else day
    name = {0: "today", -1: "yesterday", 1: "tomorrow"}.get(day - plan.day)
    label = (
        f"{name} (day {day})" if name and 1 <= day <= plan.day_count else name or f"on day {day}"
    )
    tasks = get_tasks(plan, day)
    if day > plan.day and tasks:
        return "\n".join([f"Here's what you have {label}.", *list_by_slot(tasks)])
    if (
        figures := next((item for item in summary.days if item.day == day), None)
        if summary
        else None
    ):
        verdict = (
            "That counts for your streak." if figures.is_on_track else "A streak day takes 80%."
        )
        return (
            f"You ticked {figures.done_count} of {figures.total_count} tasks {label}, which is "
            f"{figures.percentage}%. {verdict}"
        )
    if tasks:
        return f"You ticked {sum(task.done for task in tasks)} of {len(tasks)} tasks {label}."
    if day > plan.day_count:
        return f"After day {plan.day_count}, your routine is a daily checklist on the Today tab."
    return f"That was before your plan began. You're on day {plan.day}."


def describe_missed_days(summary: MemberSummary) -> str:
    days = [
        str(item.day)
        for item in summary.days
        if 1 <= item.day < summary.day_number and not item.is_on_track
    ]
    if not days:
        return "You haven't missed a day of this plan."
    return (
        f"You were under 80% on {count_days(len(days))}, most recently day "
        f"{', '.join(days[-MAX_MISSED_DAY_COUNT:])}. {describe_consistency(summary)} A missed day "
        "undoes nothing, so just carry on today."
    )


def describe_week_completion(plan: PlanSummary, context: CoachContext, text: str) -> str:
    if context.summary is None:
        return NO_FIGURES_TEXT
    index = find_week_index(text, plan)
    weeks = [
        week
        for week in context.summary.weeks
        if week.index <= plan.week_index
        and (BEST_WEEK.search(text) or week.index == (plan.week_index if index is None else index))
    ]
    lines = [
        f"Week {week.index}: you've ticked {week.done_count} of {week.total_count} tasks, which is "
        f"{week.percentage}%, with {count_days(week.on_track_day_count)} on track."
        for week in weeks
    ]
    if any(plan.day in plan.weeks[week.index - 1].days[:-1] for week in weeks):
        lines.append("This week's total includes the days still to come.")
    return "\n".join(lines) or f"You're in week {plan.week_index}, so that week has no ticks."


def describe_consistency(summary: MemberSummary) -> str:
    elapsed = count_days(summary.elapsed_day_count)
    return f"You've been on track on {summary.on_track_day_count} of {elapsed} in this plan."


def describe_streak(_plan: PlanSummary, context: CoachContext, _text: str) -> str:
    summary = context.summary
    if summary is None:
        return NO_FIGURES_TEXT
    return (
        f"Your streak is {count_days(summary.streak)}, and your best is "
        f"{count_days(summary.best_streak)}. {describe_consistency(summary)}\n\n"
        "A day counts when you tick 80% of its tasks. Your yoga sessions are in Progress."
    )


def find_exercise_task(plan: PlanSummary) -> TaskSummary | None:
    return next((task for task in get_tasks(plan, plan.day) if task.exercise_id), None)


def describe_exercise(plan: PlanSummary, _context: CoachContext, _text: str) -> str:
    task = find_exercise_task(plan)
    if task is None:
        return "Your plan sets no face yoga for today, but you can try this exercise."
    status = "You've already done it. Nice work!" if task.done else "You can start it right here."
    return f"Today's exercise: {task.title}. {status}"


# The last argument is the normalised message.
PLAN_ANSWERS: dict[str, Callable[[PlanSummary, CoachContext, str], str]] = {
    "my-tasks-today": describe_today,
    "my-tasks-morning": partial(describe_slot, "morning", "this morning"),
    "my-tasks-night": partial(describe_slot, "night", "tonight"),
    "my-tasks-tomorrow": partial(describe_other_day, 1),
    "my-past-day": partial(describe_other_day, -1),
    "my-plan-day": describe_plan_day,
    "my-plan-week": describe_week,
    "my-week-completion": describe_week_completion,
    "my-streak": describe_streak,
    "my-exercise": describe_exercise,
}
ROUTINE_ACTIONS = {
    "my-tasks-today": (ReplyAction.MORNING_ROUTINE, ReplyAction.NIGHT_ROUTINE),
    "my-tasks-morning": (ReplyAction.MORNING_ROUTINE,),
    "my-tasks-night": (ReplyAction.NIGHT_ROUTINE,),
}

"""Member data for tests of the coach's answers."""

import asyncio
from dataclasses import replace
from datetime import date, timedelta

from aglow.analysis.schemas import ChangeThresholds, FaceShape, Improvement
from aglow.coach.answering.default_coach import DefaultCoach
from aglow.coach.interface import (
    CoachContext,
    HistoryMessage,
    PlanSummary,
    ScanSummary,
    TaskSummary,
    WeekSummary,
)
from aglow.coach.member_summary import MemberSummary
from aglow.coach.responder import create_coach_reply, create_support_reply
from aglow.core.profile_types import FocusArea

# The care profile of a member who may be offered every active.
ADULT = {"is_minor": False, "is_pregnant": False, "uses_prescription": False}
SCAN = ScanSummary(
    face_shape=FaceShape.ROUND,
    skin_clarity=81,
    jawline=62,
    symmetry=77,
    potential_score=78,
    improvements=(
        Improvement(area=FocusArea.HABITS, note="Keep a regular bedtime.", priority=2),
        Improvement(area=FocusArea.PUFFINESS, note="Your under-eyes look puffy.", priority=1),
        Improvement(area=FocusArea.SKIN, note="Your cheeks show a few marks.", priority=3),
    ),
    change_thresholds=ChangeThresholds(skin_clarity=4, jawline=4, symmetry=4, potential_score=4),
    analysis_version=2,
    conditions=None,
    days_ago=3,
)
PREVIOUS_SCAN = replace(SCAN, skin_clarity=71, jawline=63, symmetry=84, potential_score=76)
FIRST_SCAN = replace(SCAN, skin_clarity=43, jawline=55, symmetry=76, potential_score=66)
# Day 9 is a Wednesday.
PLAN = PlanSummary(
    today=date(2027, 3, 10),
    day=9,
    weeks=(
        WeekSummary(range(1, 8), "Settle in", ("Wash twice a day",)),
        WeekSummary(range(8, 15), "Build on the basics", ("Walk outside every day",)),
        WeekSummary(range(15, 22), "Add one step", ("Sleep eight hours",)),
        WeekSummary(range(22, 31), "Keep it going", ("Take a scan",)),
    ),
    tasks=(
        TaskSummary(9, "Rinse your face", "morning", done=True),
        TaskSummary(9, "Apply sunscreen", "morning", done=False),
        TaskSummary(9, "Cleanse gently", "night", done=True),
        TaskSummary(9, "Night moisturiser", "night", done=False),
        TaskSummary(9, "Under-eye glide", "anytime", done=False, exercise_id="under-eye-glide"),
        TaskSummary(10, "Change your pillowcase", "night", done=False),
    ),
)
SUMMARY = MemberSummary(
    day_number=9,
    streak=4,
    best_streak=6,
    on_track_day_count=7,
    elapsed_day_count=9,
    days=[
        {
            "day": day,
            "date": PLAN.today - timedelta(PLAN.day - day),
            "done_count": done_count,
            "total_count": 5,
            "percentage": done_count * 20,
            "is_on_track": done_count >= 4,
        }
        for day, done_count in enumerate([5, 5, 5, 1, 5, 5, 4, 5, 2], start=1)
    ],
    weeks=[
        {
            "index": 1,
            "done_count": 30,
            "total_count": 35,
            "percentage": 86,
            "on_track_day_count": 6,
        },
        {"index": 2, "done_count": 7, "total_count": 35, "percentage": 20, "on_track_day_count": 1},
    ],
    tasks=[task for task in PLAN.tasks if task.day == PLAN.day],
)
MEMBER_DATA = {
    "latest_scan": SCAN,
    "previous_scan": PREVIOUS_SCAN,
    "first_scan": FIRST_SCAN,
    "plan": PLAN,
    "summary": SUMMARY,
}


def get_reply(*texts, interval=timedelta(), coach=None, **context_fields):
    """Send `texts` as one conversation, `interval` apart, and return the last reply."""
    context = CoachContext(**context_fields)
    for text in texts:
        reply = create_support_reply(text, context) or asyncio.run(
            create_coach_reply(coach or DefaultCoach(), text, context)
        )
        history = (
            *context.history,
            HistoryMessage("user", text),
            HistoryMessage("coach", reply.text, reply.category, reply.topic_id, reply.stated_facts),
        )
        aged_history = tuple(replace(message, age=message.age + interval) for message in history)
        context = replace(context, history=aged_history[-20:])
    return reply

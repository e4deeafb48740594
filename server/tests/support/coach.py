"""Member data for tests of the coach's answers."""

from dataclasses import replace

from aglow.analysis.schemas import ChangeThresholds, FaceShape, Improvement
from aglow.coach.answering.default_coach import load_answerer
from aglow.coach.interface import (
    CoachContext,
    HistoryMessage,
    PlanSummary,
    ScanSummary,
    TaskSummary,
)
from aglow.core.profile_types import FocusArea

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
    days_ago=3,
)
PREVIOUS_SCAN = replace(SCAN, skin_clarity=71, jawline=63, symmetry=84, potential_score=76)
PLAN = PlanSummary(
    day=9,
    is_completed=False,
    week_index=2,
    week_focus="Build on the basics",
    week_actions=("Patch test one new product", "Walk outside every day"),
    today_tasks=(
        TaskSummary("Rinse your face", "morning", done=True),
        TaskSummary("Apply sunscreen", "morning", done=False),
        TaskSummary("Cleanse gently", "night", done=True),
        TaskSummary("Night moisturiser", "night", done=False),
        TaskSummary("Under-eye glide", "anytime", done=False, exercise_id="under-eye-glide"),
    ),
)
MEMBER_DATA = {"latest_scan": SCAN, "previous_scan": PREVIOUS_SCAN, "plan": PLAN}


def get_reply(*texts, **context_fields):
    """Send `texts` as one conversation and return the last reply."""
    context = CoachContext(**context_fields)
    for text in texts:
        reply = load_answerer().create_reply(text, context)
        exchange = (
            HistoryMessage("user", text),
            HistoryMessage("coach", reply.text, reply.category, reply.topic_id),
        )
        context = replace(context, history=context.history + exchange)
    return reply

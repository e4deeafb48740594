"""Answers about the member's scans. With `hide_scores`, none of them contains a score."""

from collections.abc import Callable
from dataclasses import dataclass

from aglow.coach.interface import CoachContext, ScanSummary
from aglow.core.profile_types import FocusArea

MAX_FOCUS_COUNT = 2
GUIDANCE_TEXT = "Scores are a guide to your progress, not a measure of you."
GROWTH_TEXT = "Your face is still growing, so this will keep changing by itself."


@dataclass(frozen=True)
class Metric:
    field_name: str
    label: str

    def get_score(self, scan: ScanSummary) -> int:
        score: int = getattr(scan, self.field_name)
        return score


SKIN_CLARITY = Metric("skin_clarity", "skin clarity")
JAWLINE = Metric("jawline", "jawline")
SYMMETRY = Metric("symmetry", "symmetry")
POTENTIAL = Metric("potential_score", "potential")
METRICS = (SKIN_CLARITY, JAWLINE, SYMMETRY, POTENTIAL)
METRICS_BY_TOPIC_ID = {
    "clarity-score": SKIN_CLARITY,
    "jawline-score": JAWLINE,
    "symmetry-score": SYMMETRY,
    "potential-score": POTENTIAL,
}
# Potential is derived from these three, so it is never the lowest or the highest.
TIPS = {
    SKIN_CLARITY: "It's the one that habits change most: cleanse gently, moisturise, wear "
    "sunscreen and leave spots alone.",
    JAWLINE: "That's mostly bone structure, though posture and less puffiness help it show.",
    SYMMETRY: "Every face is a little uneven, and a level, relaxed pose gives the truest reading.",
}
AREA_LABELS = {
    FocusArea.SKIN: "Skin",
    FocusArea.JAWLINE: "Jawline",
    FocusArea.PUFFINESS: "Puffiness",
    FocusArea.SYMMETRY: "Symmetry",
    FocusArea.HABITS: "Habits",
}


def format_metric(metric: Metric, scan: ScanSummary, context: CoachContext) -> str:
    return metric.label if context.hide_scores else f"{metric.label}, at {metric.get_score(scan)}"


def describe_scores(scan: ScanSummary, context: CoachContext) -> str:
    age = {0: "today", 1: "yesterday"}.get(scan.days_ago, f"{scan.days_ago} days ago")
    if context.hide_scores:
        return (
            f"Your latest scan was {age}. You've chosen to hide scores, so I'll leave the numbers "
            f"out; you can change that in Settings.\n\n{describe_focus(scan, context)}"
        )
    scores = ", ".join(f"{metric.label} {metric.get_score(scan)}" for metric in METRICS)
    return f"Your latest scan, {age}: {scores}.\n\n{GUIDANCE_TEXT}"


def describe_lowest_score(scan: ScanSummary, context: CoachContext) -> str:
    metric = min(TIPS, key=lambda metric: metric.get_score(scan))
    opening = "The area with most room to grow" if context.hide_scores else "Your lowest score"
    closing = GROWTH_TEXT if context.is_minor and metric != SKIN_CLARITY else GUIDANCE_TEXT
    return f"{opening} is {format_metric(metric, scan, context)}. {TIPS[metric]}\n\n{closing}"


def describe_highest_score(scan: ScanSummary, context: CoachContext) -> str:
    metric = max(TIPS, key=lambda metric: metric.get_score(scan))
    opening = "Your strongest area" if context.hide_scores else "Your highest score"
    return f"{opening} is {format_metric(metric, scan, context)}.\n\n{GUIDANCE_TEXT}"


def describe_change(
    metric: Metric, previous_scan: ScanSummary, scan: ScanSummary, hide_scores: bool
) -> str:
    previous_score, score = metric.get_score(previous_scan), metric.get_score(scan)
    if abs(score - previous_score) < getattr(scan.change_thresholds, metric.field_name):
        trend = "about the same"
    else:
        trend = "up" if score > previous_score else "a little lower"
    figures = "" if hide_scores else f" ({previous_score} to {score})"
    return f"{metric.label} is {trend}{figures}"


def describe_progress(scan: ScanSummary, context: CoachContext) -> str:
    if context.previous_scan is None:
        return (
            "You have one scan so far, which is your starting point. Take another about a week "
            "after it, in the same light, and I'll compare the two for you."
        )
    changes = ", ".join(
        describe_change(metric, context.previous_scan, scan, context.hide_scores)
        for metric in METRICS
    )
    return (
        f"Since your previous scan, {changes}.\n\nLight and angle cause small differences, so "
        "look at the trend over several weeks."
    )


def describe_focus(scan: ScanSummary, context: CoachContext) -> str:
    improvements = sorted(scan.improvements, key=lambda improvement: improvement.priority)
    lines = [f"• {AREA_LABELS[i.area]}: {i.note}" for i in improvements[:MAX_FOCUS_COUNT]]
    return "\n".join(["Your scan suggests focusing here first:", *lines])


SCAN_ANSWERS: dict[str, Callable[[ScanSummary, CoachContext], str]] = {
    "my-scores": describe_scores,
    "my-lowest-score": describe_lowest_score,
    "my-highest-score": describe_highest_score,
    "my-progress": describe_progress,
    "my-focus": describe_focus,
}
SCORE_TOPIC_IDS = {*SCAN_ANSWERS, *METRICS_BY_TOPIC_ID}


def create_score_note(topic_id: str, context: CoachContext) -> str | None:
    """Return the member's own score for a topic that explains one metric."""
    metric = METRICS_BY_TOPIC_ID.get(topic_id)
    if metric is None or context.latest_scan is None or context.hide_scores:
        return None
    return f"Your latest {metric.label} score is {metric.get_score(context.latest_scan)}."

"""Answers about the member's scans. With `hide_scores`, none of them contains a score."""

import re
from collections.abc import Callable
from dataclasses import dataclass

from aglow.analysis.changes import Direction, Mismatch, find_mismatch, get_change_direction
from aglow.coach.answering.paragraphs import join_paragraphs
from aglow.coach.answering.plan_answers import describe_consistency
from aglow.coach.interface import CoachContext, ScanSummary
from aglow.core.profile_types import FocusArea

MAX_FOCUS_COUNT = 2
GUIDANCE_TEXT = "Scores are a guide to your progress, not a measure of you."
GROWTH_TEXT = "Your face is still growing, so this will keep changing by itself."


@dataclass(frozen=True)
class Metric:
    field_name: str
    label: str
    # Matches a message that names the metric.
    pattern: str

    def get_score(self, scan: ScanSummary) -> int:
        score: int = getattr(scan, self.field_name)
        return score


SKIN_CLARITY = Metric("skin_clarity", "skin clarity", "skin|clarity|spots?|marks?")
JAWLINE = Metric("jawline", "jawline", "jaw|jawline")
SYMMETRY = Metric("symmetry", "symmetry", "symmetry")
POTENTIAL = Metric("potential_score", "potential", "potential|overall")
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

TRENDS = {Direction.UP: "up", Direction.DOWN: "a little lower", Direction.SAME: "about the same"}
MISMATCH_REASONS = {
    Mismatch.VERSION: "they were measured with different versions of our analysis",
    Mismatch.LIGHT: "the light in them is too different",
    Mismatch.POSE: "the angle of your head is too different",
    Mismatch.DISTANCE: "they were taken from too different a distance",
}
PREVIOUS_SCAN = re.compile(r"\b(?:previous|one before|last (?:scan|time|two|week|one))\b")
FIRST_SCAN = re.compile(r"\b(?:first|start\w*|began|beginning)\b")
UNMEASURED_FEATURE = re.compile(r"\b(?:wrinkles?|lines|circles|pores|hair|beard)\b")


def find_metrics(text: str) -> list[Metric]:
    return [metric for metric in METRICS if re.search(rf"\b(?:{metric.pattern})\b", text)]


def format_metric(metric: Metric, scan: ScanSummary, context: CoachContext) -> str:
    return metric.label if context.hide_scores else f"{metric.label}, at {metric.get_score(scan)}"


def describe_scores(scan: ScanSummary, context: CoachContext, text: str = "") -> str:
    age = {0: "today", 1: "yesterday"}.get(scan.days_ago, f"{scan.days_ago} days ago")
    if context.hide_scores:
        return (
            f"Your latest scan was {age}. You've chosen to hide scores, so I'll leave the numbers "
            f"out; you can change that in Settings.\n\n{describe_focus(scan, context)}"
        )
    if FIRST_SCAN.search(text) and context.first_scan:
        return describe_progress(scan, context, text)
    metrics = find_metrics(text) or METRICS
    scores = ", ".join(f"{metric.label} {metric.get_score(scan)}" for metric in metrics)
    return f"Your latest scan, {age}: {scores}.\n\n{GUIDANCE_TEXT}"


def describe_lowest_score(scan: ScanSummary, context: CoachContext, _text: str = "") -> str:
    metric = min(TIPS, key=lambda metric: metric.get_score(scan))
    opening = "The area with most room to grow" if context.hide_scores else "Your lowest score"
    closing = GROWTH_TEXT if context.is_minor and metric != SKIN_CLARITY else GUIDANCE_TEXT
    return f"{opening} is {format_metric(metric, scan, context)}. {TIPS[metric]}\n\n{closing}"


def describe_highest_score(scan: ScanSummary, context: CoachContext, _text: str = "") -> str:
    metric = max(TIPS, key=lambda metric: metric.get_score(scan))
    opening = "Your strongest area" if context.hide_scores else "Your highest score"
    return f"{opening} is {format_metric(metric, scan, context)}.\n\n{GUIDANCE_TEXT}"


def describe_change(
    metric: Metric, before: ScanSummary, after: ScanSummary, hide_scores: bool
) -> str:
    trend = TRENDS[get_change_direction(before, after, metric.field_name)]
    figures = "" if hide_scores else f" ({metric.get_score(before)} to {metric.get_score(after)})"
    return f"{metric.label} is {trend}{figures}"


def compare_scans(scan: ScanSummary, context: CoachContext, text: str) -> str:
    """Compare with the first scan, as Progress does, unless `text` names the previous one."""
    is_previous = PREVIOUS_SCAN.search(text) and not FIRST_SCAN.search(text)
    before = context.previous_scan if is_previous else context.first_scan
    if before is None:
        return (
            "You have one scan so far, which is your starting point. Take another about a week "
            "after it, in the same light, and I'll compare the two for you."
        )
    name = "previous" if is_previous else "first"
    if mismatch := find_mismatch(before, scan):
        return (
            f"I can't fairly compare your latest scan with your {name}, because "
            f"{MISMATCH_REASONS[mismatch]}. Take the next one in the same spot and light."
        )
    changes = ", ".join(
        describe_change(metric, before, scan, context.hide_scores)
        for metric in find_metrics(text) or METRICS
    )
    return f"Since your {name} scan, {changes}."


def describe_progress(scan: ScanSummary, context: CoachContext, text: str = "") -> str:
    feature = UNMEASURED_FEATURE.search(text)
    consistency = describe_consistency(context.summary) if context.summary else ""
    return join_paragraphs(
        feature
        and f"A scan doesn't score {feature[0]}, so judge that from your photos in Progress.",
        compare_scans(scan, context, text),
        f"{consistency} Skin takes six to twelve weeks to show a real change, and I only call a "
        "difference a change when light and angle can't explain it.".lstrip(),
    )


def describe_focus(scan: ScanSummary, context: CoachContext, _text: str = "") -> str:
    improvements = sorted(scan.improvements, key=lambda improvement: improvement.priority)
    lines = [f"• {AREA_LABELS[i.area]}: {i.note}" for i in improvements[:MAX_FOCUS_COUNT]]
    return "\n".join(["Your scan suggests focusing here first:", *lines])


# The last argument is the normalised message.
SCAN_ANSWERS: dict[str, Callable[[ScanSummary, CoachContext, str], str]] = {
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

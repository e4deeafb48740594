"""What a new plan takes from its scan and from the previous plan."""

from collections import Counter

from aglow.analysis.schemas import Findings, Improvement, MarkKind, UnderEyeState
from aglow.core.profile_types import FocusArea, SkinConcern
from aglow.plans.inputs import PlanInputs
from aglow.plans.next_month import (
    FIRST_PREVIEW_DAY,
    carry_use_counts,
    find_kept_habit_ids,
    list_past_tasks,
)
from aglow.plans.profile import Baseline

# A scan suggests a track only to a member who named no concern, and from this many marks.
MIN_MARK_COUNT = 5
MARK_CONCERNS = {MarkKind.RED_SPOT: SkinConcern.SPOTS, MarkKind.DARK_MARK: SkinConcern.DARK_MARKS}
# Priority 3 is also given to an area that needs no work.
LOWEST_FINDING_PRIORITY = 2


def find_scan_concern(findings: Findings) -> SkinConcern | None:
    counts = Counter(mark.kind for mark in findings.marks).most_common(1)
    return next((MARK_CONCERNS[kind] for kind, count in counts if count >= MIN_MARK_COUNT), None)


def create_baseline(
    improvements: list[Improvement], findings: Findings | None, previous: PlanInputs | None
) -> Baseline:
    """`findings` is None for a scan of analysis version 1, which leaves the eyes to the goals."""
    areas = [item.area for item in improvements if item.priority <= LOWEST_FINDING_PRIORITY]
    baseline = Baseline(scan_areas=[area for area in areas if area != FocusArea.PUFFINESS])
    if findings:
        baseline.scan_concern = find_scan_concern(findings)
        baseline.has_beard = findings.has_beard
        baseline.has_rested_eyes = findings.under_eyes == UnderEyeState.RESTED
        if not baseline.has_rested_eyes:
            baseline.scan_areas.append(FocusArea.PUFFINESS)
    if previous:
        baseline.month = previous.baseline.month + (previous.first_day >= FIRST_PREVIEW_DAY)
        baseline.use_counts = carry_use_counts(previous)
        baseline.kept_habit_ids = (
            find_kept_habit_ids(list_past_tasks(previous)) or previous.baseline.kept_habit_ids
        )
    return baseline

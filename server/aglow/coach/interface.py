"""The coach interface. It depends on no web or database code."""

from dataclasses import dataclass
from datetime import date, timedelta
from enum import StrEnum
from typing import Literal, Protocol

from aglow.analysis.schemas import CaptureConditions, ChangeThresholds, FaceShape, Improvement
from aglow.coach.member_summary import MemberSummary, Slot
from aglow.core.profile_types import FocusArea, SkinType
from aglow.ingredients.shelf import ShelfItem


class ReplyCategory(StrEnum):
    ANSWER = "answer"
    MEDICAL = "medical"
    SELF_HARM = "self_harm"
    EATING_DISORDER = "eating_disorder"
    COSMETIC_PROCEDURE = "cosmetic_procedure"
    SELF_WORTH = "self_worth"
    POSSIBLE_DISTRESS = "possible_distress"
    OFF_TOPIC = "off_topic"
    UNKNOWN = "unknown"

    @property
    def is_supportive(self) -> bool:
        """A supportive reply is given past the daily limit, and uses no quota."""
        return self not in (ReplyCategory.ANSWER, ReplyCategory.OFF_TOPIC, ReplyCategory.UNKNOWN)


class ReplyAction(StrEnum):
    """A button or card that the app shows in a reply."""

    UPDATE_PLAN = "update_plan"
    OPEN_SHELF = "open_shelf"
    OPEN_STYLES = "open_styles"
    MORNING_ROUTINE = "morning_routine"
    NIGHT_ROUTINE = "night_routine"


class StatedFact(StrEnum):
    """What a member has said about themselves in the conversation."""

    MINOR = "minor"
    PREGNANT = "pregnant"
    NOT_PREGNANT = "not_pregnant"
    PRESCRIPTION = "prescription"
    NO_PRESCRIPTION = "no_prescription"


@dataclass(frozen=True)
class ScanSummary:
    face_shape: FaceShape
    skin_clarity: int
    jawline: int
    symmetry: int
    potential_score: int
    improvements: tuple[Improvement, ...]
    change_thresholds: ChangeThresholds
    analysis_version: int
    conditions: CaptureConditions | None
    days_ago: int
    second_face_shape: FaceShape | None = None


@dataclass(frozen=True)
class TaskSummary:
    day: int
    title: str
    slot: Slot
    done: bool
    exercise_id: str | None = None


@dataclass(frozen=True)
class WeekSummary:
    days: range
    focus: str
    actions: tuple[str, ...]


@dataclass(frozen=True)
class PlanSummary:
    today: date
    # Above `day_count` once the plan has ended.
    day: int
    weeks: tuple[WeekSummary, ...]
    tasks: tuple[TaskSummary, ...]

    @property
    def day_count(self) -> int:
        return self.weeks[-1].days[-1]

    @property
    def week_index(self) -> int:
        """From 1. It stays at the last week after the plan has ended."""
        return sum(week.days[0] <= self.day for week in self.weeks)


@dataclass(frozen=True)
class HistoryMessage:
    role: Literal["user", "coach"]
    text: str
    category: ReplyCategory | None = None
    topic_id: str | None = None
    stated_facts: frozenset[StatedFact] = frozenset()
    age: timedelta = timedelta()


@dataclass(frozen=True)
class CoachContext:
    """What the coach knows about the member. The defaults describe a new member."""

    is_minor: bool = True
    is_premium: bool = False
    hide_scores: bool = False
    skin_type: SkinType = SkinType.UNSURE
    goals: tuple[FocusArea, ...] = ()
    # The care profile. None means not answered.
    has_sensitive_skin: bool | None = None
    is_pregnant: bool | None = None
    uses_prescription: bool | None = None
    latest_scan: ScanSummary | None = None
    previous_scan: ScanSummary | None = None
    # Like `previous_scan`, None while there is only one scan.
    first_scan: ScanSummary | None = None
    plan: PlanSummary | None = None
    summary: MemberSummary | None = None
    shelf: tuple[ShelfItem, ...] = ()
    # The last 20 messages, oldest first.
    history: tuple[HistoryMessage, ...] = ()


@dataclass(frozen=True)
class CoachReply:
    text: str
    category: ReplyCategory
    topic_id: str | None = None
    exercise_id: str | None = None
    # Questions that the member can send with one tap.
    suggestions: tuple[str, ...] = ()
    # Questions that the member may have meant, when the match is not certain.
    alternatives: tuple[str, ...] = ()
    actions: tuple[ReplyAction, ...] = ()
    # All that hold after this exchange. The next one reads them from the history.
    stated_facts: frozenset[StatedFact] = frozenset()


class Coach(Protocol):
    # Whether a reply waits for another server, and so can take seconds.
    is_remote: bool

    def needs_member_data(self, text: str, context: CoachContext) -> bool:
        """Whether the reply reads the scans, plan or shelf, which `context` does not have yet."""

    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        """Answer a message that has passed the safety check."""

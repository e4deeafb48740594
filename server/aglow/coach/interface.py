"""The coach interface. It depends on no web or database code."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Literal, Protocol

from aglow.analysis.schemas import ChangeThresholds, FaceShape, Improvement
from aglow.core.profile_types import FocusArea, SkinType


class ReplyCategory(StrEnum):
    ANSWER = "answer"
    MEDICAL = "medical"
    SELF_HARM = "self_harm"
    EATING_DISORDER = "eating_disorder"
    COSMETIC_PROCEDURE = "cosmetic_procedure"
    SELF_WORTH = "self_worth"
    OFF_TOPIC = "off_topic"
    UNKNOWN = "unknown"


@dataclass(frozen=True)
class ScanSummary:
    face_shape: FaceShape
    skin_clarity: int
    jawline: int
    symmetry: int
    potential_score: int
    improvements: tuple[Improvement, ...]
    change_thresholds: ChangeThresholds
    days_ago: int


@dataclass(frozen=True)
class TaskSummary:
    title: str
    slot: Literal["morning", "night", "anytime"]
    done: bool
    exercise_id: str | None = None


@dataclass(frozen=True)
class PlanSummary:
    day: int
    is_completed: bool
    week_index: int
    week_focus: str
    week_actions: tuple[str, ...]
    today_tasks: tuple[TaskSummary, ...]


@dataclass(frozen=True)
class HistoryMessage:
    role: Literal["user", "coach"]
    text: str
    category: ReplyCategory | None = None
    topic_id: str | None = None


@dataclass(frozen=True)
class CoachContext:
    """What the coach knows about the member. The defaults describe a new member."""

    is_minor: bool = True
    is_premium: bool = False
    hide_scores: bool = False
    skin_type: SkinType = SkinType.UNSURE
    goals: tuple[FocusArea, ...] = ()
    latest_scan: ScanSummary | None = None
    previous_scan: ScanSummary | None = None
    plan: PlanSummary | None = None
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


class Coach(Protocol):
    # Whether a reply waits for another server, and so can take seconds.
    is_remote: bool

    async def create_reply(self, text: str, context: CoachContext) -> CoachReply:
        """Answer a message that has passed the safety check."""

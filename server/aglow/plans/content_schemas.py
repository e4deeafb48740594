"""What the planner writes into a plan. A field with a default is absent from older plans."""

from datetime import date
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from aglow.core.profile_types import SkinConcern
from aglow.core.schemas import ApiModel
from aglow.ingredients.product_types import ProductType


class TaskSlot(StrEnum):
    MORNING = "morning"
    NIGHT = "night"
    ANYTIME = "anytime"


class TaskKind(StrEnum):
    SKINCARE = "skincare"
    LIFESTYLE = "lifestyle"
    YOGA = "yoga"


class HabitRole(StrEnum):
    PRESCRIBED = "prescribed"
    BASIC = "basic"
    # Added by the member, or from their shelf.
    OWN = "own"
    ACTIVE = "active"
    PATCH_TEST = "patch_test"
    EXTRA = "extra"


class HabitResponse(ApiModel):
    id: str
    title: str
    hint: str | None = Field(description="A one-line subtitle.")
    how: str
    why: str
    kind: TaskKind
    role: HabitRole = HabitRole.EXTRA
    product_type: ProductType | None = None
    product_id: UUID | None = Field(default=None, description="Set for a product on the shelf.")
    seconds: int = Field(default=30, description="How long the step takes within the routine.")
    timer_seconds: int | None = None
    step_id: str = Field(default="", description="The stepId that the habit takes when added.")
    order: int = Field(default=0, description="A routine runs in ascending order.")
    offered_slots: list[TaskSlot] = Field(
        default=[], description="Where the member may add the habit or swap it in."
    )


class MilestoneIcon(StrEnum):
    CHECK = "check"
    ACTIVE = "active"
    SUN = "sun"
    HABIT = "habit"
    YOGA = "yoga"


class Milestone(ApiModel):
    kind: TaskKind = Field(description="skincare or lifestyle.")
    icon: MilestoneIcon
    title: str
    when: str = Field(description="Such as 'Daily' or 'From day 10'. Can be empty.")
    is_reached: bool = False


class WeekResponse(ApiModel):
    index: int
    focus: str = Field(description="The week's outcome.")
    summary: str = ""
    milestones: list[Milestone] = Field(default=[])
    actions: list[str] = Field(description="skincareActions followed by lifestyleActions.")
    skincare_actions: list[str]
    lifestyle_actions: list[str]


class Phase(StrEnum):
    SETTLE = "settle"
    BUILD = "build"
    MAINTAIN = "maintain"


class Feeling(StrEnum):
    CALM = "calm"
    DRY = "dry"
    STINGING = "stinging"
    SPOTTY = "spotty"


class CheckIn(ApiModel):
    date: date
    feeling: Feeling


class PatchTest(ApiModel):
    """An active that waits for the member's answer about its patch test."""

    step_id: str
    name: str
    product_type: ProductType | None
    is_on_shelf: bool
    required_count: int = Field(description="The ticked patch tests that it needs in this plan.")


class NeededItem(ApiModel):
    title: str
    note: str
    product_type: ProductType
    first_day: int


class ChecklistStep(ApiModel):
    """A step of the daily checklist that follows day 30."""

    slot: TaskSlot
    step_id: str
    kind: TaskKind
    title: str
    habit_id: str | None
    exercise_id: str | None
    first_day: int = Field(description="The first day, above 30, on which the step is due.")
    interval_days: int


class NextMonth(ApiModel):
    month: int
    phase: Phase
    summary: str
    kept: list[str] = Field(description="The products and habits that carry over.")
    outcomes: list[str] = Field(description="One for each week.")


class PlanOverview(ApiModel):
    concern: SkinConcern | None = Field(
        default=None, description="Null for a plan that predates tracks, until it is adjusted."
    )
    title: str = "Your 30-day plan"
    short_title: str = "Your plan"
    month: int = 1
    phase: Phase = Phase.SETTLE
    time_to_results: str = "Skin renews slowly, so give any routine six to twelve weeks."
    can_buy: bool = True
    needs: list[NeededItem] = Field(default=[], description="Ordered by firstDay.")
    patch_tests: list[PatchTest] = Field(default=[], description="In the order of testing.")
    check_ins: list[CheckIn] = Field(default=[], description="Ordered by date.")
    light_dates: list[date] = Field(default=[])
    checklist: list[ChecklistStep] = Field(default=[])
    next_month: NextMonth | None = None

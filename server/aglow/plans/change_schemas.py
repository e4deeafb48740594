"""The changes and answers with which a member shapes their plan."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AwareDatetime, Field, StringConstraints

from aglow.core.schemas import STORABLE_TEXT, ApiModel, limit_raw_length
from aglow.plans.content_schemas import Feeling, TaskSlot
from aglow.plans.schemas import PlanResponse

MAX_CHANGE_BATCH_SIZE = 100
MAX_TASK_TITLE_LENGTH = 80

Identifier = Annotated[str, StringConstraints(max_length=100, pattern=r"^[a-z0-9:-]+$")]
RoutineSlot = Literal[TaskSlot.MORNING, TaskSlot.NIGHT]
StepTitle = Annotated[
    str,
    StringConstraints(strip_whitespace=True, min_length=1, max_length=MAX_TASK_TITLE_LENGTH),
    STORABLE_TEXT,
    limit_raw_length(MAX_TASK_TITLE_LENGTH),
]


class ChangeBase(ApiModel):
    id: UUID = Field(description="Made by the phone. A replay is ignored.")
    date: Annotated[date, Field(description="The member's day from which the change applies.")]
    changed_at: AwareDatetime


class RemoveStep(ChangeBase):
    type: Literal["remove_step"]
    slot: RoutineSlot
    step_id: Identifier


class SwapStep(ChangeBase):
    """Puts an offered habit, or a product from the shelf, in a step's place."""

    type: Literal["swap_step"]
    slot: RoutineSlot
    step_id: Identifier
    habit_id: Identifier


class AddStep(ChangeBase):
    """Adds an offered habit, which also restores a removed one."""

    type: Literal["add_step"]
    slot: RoutineSlot
    step_id: Identifier
    habit_id: Identifier


class AddCustomStep(ChangeBase):
    """Adds a step in the member's own words. Its stepId and habitId are the change's id."""

    type: Literal["add_custom_step"]
    slot: RoutineSlot
    title: StepTitle


class SwapExercise(ChangeBase):
    type: Literal["swap_exercise"]
    exercise_id: Identifier
    replacement_id: Identifier


class AnswerPatchTest(ChangeBase):
    type: Literal["answer_patch_test"]
    step_id: Identifier
    is_calm: bool


class RecordCheckIn(ChangeBase):
    type: Literal["record_check_in"]
    feeling: Feeling


class TakeLightDay(ChangeBase):
    type: Literal["take_light_day"]


class SetBudget(ChangeBase):
    type: Literal["set_budget"]
    can_buy: bool


Change = Annotated[
    RemoveStep
    | SwapStep
    | AddStep
    | AddCustomStep
    | SwapExercise
    | AnswerPatchTest
    | RecordCheckIn
    | TakeLightDay
    | SetBudget,
    Field(discriminator="type"),
]


class ChangeSyncRequest(ApiModel):
    changes: list[Change] = Field(max_length=MAX_CHANGE_BATCH_SIZE)


class ChangeSyncResponse(ApiModel):
    plan: PlanResponse | None = Field(description="The latest plan, adjusted. Null without one.")

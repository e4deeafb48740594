from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from pydantic import AwareDatetime, Field

from aglow.core.schemas import ApiModel
from aglow.plans.content_schemas import (
    HabitResponse,
    PlanOverview,
    TaskKind,
    TaskSlot,
    WeekResponse,
)

MAX_SYNC_BATCH_SIZE = 500
MAX_CHECKLIST_TASK_COUNT = 20


class PlanStatus(StrEnum):
    ACTIVE = "active"
    COMPLETED = "completed"
    REPLACED = "replaced"


class TaskState(ApiModel):
    id: UUID
    done: bool
    done_at: datetime | None
    changed_at: datetime | None = Field(description="Null until the first tick.")
    utc_offset_minutes: int | None = Field(description="The phone's UTC offset at changedAt.")


class TaskResponse(TaskState):
    plan_id: UUID
    day: int
    slot: TaskSlot
    step_id: str = Field(description="Unique in its day and slot, and unchanged by a swap.")
    kind: TaskKind
    title: str
    habit_id: str | None = Field(description="Null for a yoga task without a hint.")
    exercise_id: str | None


class PlanResponse(PlanOverview):
    id: UUID
    scan_id: UUID | None = Field(description="Null once the scan is deleted.")
    start_date: date
    end_date: date = Field(
        description="The last date on which the plan is in force. It can precede startDate."
    )
    started_in_evening: bool = Field(description="Day 1 then asks only for the night routine.")
    status: PlanStatus
    created_at: datetime
    updated_at: datetime
    weeks: list[WeekResponse]
    tasks: list[TaskResponse] = Field(description="Ordered by day, slot and order of use.")
    habits: list[HabitResponse]


class BuildPlanRequest(ApiModel):
    replace_active_plan: bool = False


class ChecklistEntry(ApiModel):
    id: UUID
    slot: TaskSlot


class ChecklistDay(ApiModel):
    date: date
    tasks: list[ChecklistEntry] = Field(max_length=MAX_CHECKLIST_TASK_COUNT)


class Tick(ApiModel):
    change_id: UUID
    task_id: UUID
    done: bool
    changed_at: AwareDatetime = Field(description="With the phone's UTC offset at that time.")
    checklist_day: ChecklistDay | None = Field(
        default=None, description="For a task of the daily checklist: every task of its date."
    )


class TickSyncRequest(ApiModel):
    ticks: list[Tick] = Field(max_length=MAX_SYNC_BATCH_SIZE)


class TickStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    SUPERSEDED = "superseded"
    REFUSED = "refused"


class TickRefusalReason(StrEnum):
    UNKNOWN_TASK = "unknown_task"
    WRONG_DAY = "wrong_day"
    PLAN_REPLACED = "plan_replaced"


class TickResult(ApiModel):
    change_id: UUID
    status: TickStatus
    reason: TickRefusalReason | None
    task: TaskState | None = Field(description="The task's state after the whole batch.")


class TickSyncResponse(ApiModel):
    results: list[TickResult]


class ExerciseLogEntry(ApiModel):
    id: UUID
    exercise_id: str = Field(max_length=100)
    completed_at: AwareDatetime
    practised_seconds: int | None = Field(default=None, ge=0, le=3600)


class ExerciseLogSyncRequest(ApiModel):
    logs: list[ExerciseLogEntry] = Field(max_length=MAX_SYNC_BATCH_SIZE)


class ExerciseLogStatus(StrEnum):
    APPLIED = "applied"
    DUPLICATE = "duplicate"
    REFUSED = "refused"


class ExerciseLogResult(ApiModel):
    id: UUID
    status: ExerciseLogStatus


class ExerciseLogSyncResponse(ApiModel):
    results: list[ExerciseLogResult]


class ExerciseLogResponse(ApiModel):
    id: UUID
    exercise_id: str
    completed_at: datetime
    practised_seconds: int | None = Field(default=None, description="Without skipped steps.")

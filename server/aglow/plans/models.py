from datetime import date, datetime
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    ForeignKey,
    Index,
    Select,
    SQLColumnExpression,
    UniqueConstraint,
    false,
    func,
    not_,
    or_,
    select,
    text,
)
from sqlalchemy.dialects.postgresql import JSONB, aggregate_order_by
from sqlalchemy.orm import Mapped, column_property, mapped_column

from aglow.core.database import Base
from aglow.plans.schedule import PLAN_DAY_COUNT, get_day_date
from aglow.plans.schemas import PlanStatus


class Plan(Base):
    __tablename__ = "plans"
    __table_args__ = (
        Index(None, "user_id", "created_at", "id"),
        Index(
            "uq_plans_latest", "user_id", unique=True, postgresql_where=text("closed_at IS NULL")
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    scan_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("scans.id", ondelete="SET NULL"), index=True
    )
    start_date: Mapped[date]
    end_date: Mapped[date]
    started_in_evening: Mapped[bool] = mapped_column(default=False, server_default=false())
    # When the user's next plan was built. Null for the latest plan.
    closed_at: Mapped[datetime | None]
    # Serialised PlanOverview, WeekResponse and HabitResponse objects.
    overview: Mapped[dict[str, Any]] = mapped_column(JSONB)
    weeks: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    habits: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    # A serialised Baseline: what the plan took from its scan and from the previous plan.
    baseline: Mapped[dict[str, Any]] = mapped_column(JSONB)
    # The digest of the profile and shelf, and the member's date, at the last adjustment.
    profile_digest: Mapped[str | None]
    adjusted_on: Mapped[date | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]

    def get_status(self, today: date) -> PlanStatus:
        if self.end_date < get_day_date(self.start_date, PLAN_DAY_COUNT):
            return PlanStatus.REPLACED
        # A closed plan stays completed when a move west sets `today` back to day 30.
        if self.closed_at is not None or today > self.end_date:
            return PlanStatus.COMPLETED
        return PlanStatus.ACTIVE


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (UniqueConstraint("plan_id", "day", "slot", "step_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    plan_id: Mapped[UUID] = mapped_column(ForeignKey("plans.id", ondelete="CASCADE"))
    # Orders the tasks of one day: by slot, then by order of use.
    position: Mapped[int]
    day: Mapped[int]
    slot: Mapped[str]
    step_id: Mapped[str]
    kind: Mapped[str]
    title: Mapped[str]
    habit_id: Mapped[str | None]
    exercise_id: Mapped[str | None]
    done: Mapped[bool] = mapped_column(default=False)
    done_at: Mapped[datetime | None]
    changed_at: Mapped[datetime | None]
    utc_offset_minutes: Mapped[int | None]
    # An adjustment keeps the row, because a phone may still hold an unsent tick for it.
    is_removed: Mapped[bool] = mapped_column(default=False)

    is_visible: Mapped[bool] = column_property(or_(done, not_(is_removed)), deferred=True)


def select_task_rows(*columns: SQLColumnExpression[Any]) -> Select[Any]:
    """Select the tasks in order, as one JSON array of arrays. It is read faster than 300 rows."""
    rows = aggregate_order_by(func.json_build_array(*columns), Task.day, Task.position)
    return select(func.json_agg(rows, type_=JSON))


class PlanChange(Base):
    """One entry of the log of a member's changes and answers. It outlives the plan."""

    __tablename__ = "plan_changes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    type: Mapped[str]
    date: Mapped[date]
    changed_at: Mapped[datetime]
    # The fields that are particular to `type`.
    details: Mapped[dict[str, Any]] = mapped_column(JSONB)


class TaskChange(Base):
    """The changeId of an accepted tick, kept to recognise a replay."""

    __tablename__ = "task_changes"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)


class ExerciseLog(Base):
    __tablename__ = "exercise_logs"
    __table_args__ = (Index(None, "user_id", "created_at", "id"),)

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    # The id of an exercise or of a routine.
    exercise_id: Mapped[str]
    completed_at: Mapped[datetime]
    # Null for a log from version 1.0.0 of the app.
    practised_seconds: Mapped[int | None]
    # The time of arrival.
    created_at: Mapped[datetime]

"""The figures that the app shows. The app owns them, and sends them with each message."""

from datetime import date
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from aglow.core.schemas import STORABLE_TEXT, ApiModel

Count = Annotated[int, Field(ge=0, le=100_000)]
Slot = Literal["morning", "night", "anytime"]


class Completion(ApiModel):
    done_count: Count
    total_count: Count
    percentage: Count


class DayCompletion(Completion):
    day: Count
    date: date
    is_on_track: bool


class WeekCompletion(Completion):
    index: Count
    on_track_day_count: Count


class TodayTask(ApiModel):
    slot: Slot
    title: Annotated[str, StringConstraints(max_length=200), STORABLE_TEXT]
    done: bool


class MemberSummary(ApiModel):
    day_number: Count = Field(description="Above 30 once the plan has become a daily checklist.")
    streak: Count
    best_streak: Count
    on_track_day_count: Count
    elapsed_day_count: Count
    days: list[DayCompletion] = Field(max_length=60)
    weeks: list[WeekCompletion] = Field(max_length=4)
    tasks: list[TodayTask] = Field(max_length=60, description="Today's, with unsent ticks.")

"""The state that a member's log of changes adds up to."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from datetime import date

from aglow.plans.change_schemas import (
    AddCustomStep,
    AddStep,
    AnswerPatchTest,
    Change,
    RecordCheckIn,
    RemoveStep,
    SetBudget,
    SwapExercise,
    SwapStep,
    TakeLightDay,
)
from aglow.plans.content_schemas import Feeling, TaskSlot

# (slot, step id)
StepKey = tuple[TaskSlot, str]


@dataclass
class Preferences:
    removed_steps: set[StepKey] = field(default_factory=set)
    # Both map a step to a habit id.
    swapped_steps: dict[StepKey, str] = field(default_factory=dict)
    added_steps: dict[StepKey, str] = field(default_factory=dict)
    custom_steps: dict[str, AddCustomStep] = field(default_factory=dict)
    swapped_exercises: dict[str, str] = field(default_factory=dict)
    patch_test_answers: dict[str, AnswerPatchTest] = field(default_factory=dict)
    feelings: dict[date, Feeling] = field(default_factory=dict)
    light_dates: set[date] = field(default_factory=set)
    can_buy: bool = True

    def apply_change(self, change: Change) -> None:
        match change:
            case RemoveStep(slot=slot, step_id=step_id):
                self.removed_steps.add((slot, step_id))
                self.added_steps.pop((slot, step_id), None)
                self.swapped_steps.pop((slot, step_id), None)
            case SwapStep(slot=slot, step_id=step_id):
                self.swapped_steps[slot, step_id] = change.habit_id
                # Choosing a habit undoes an earlier rejection of it.
                for any_slot in TaskSlot:
                    self.removed_steps.discard((any_slot, change.habit_id))
                    self.swapped_steps.pop((any_slot, change.habit_id), None)
            case AddStep(slot=slot, step_id=step_id):
                self.added_steps[slot, step_id] = change.habit_id
                self.removed_steps.discard((slot, step_id))
                self.swapped_steps.pop((slot, step_id), None)
            case AddCustomStep(slot=slot):
                self.added_steps[slot, str(change.id)] = str(change.id)
                self.custom_steps[str(change.id)] = change
            case SwapExercise(exercise_id=old_id, replacement_id=new_id):
                self.swapped_exercises = {
                    original_id: new_id if current_id == old_id else current_id
                    for original_id, current_id in (
                        {old_id: old_id} | self.swapped_exercises
                    ).items()
                }
            case AnswerPatchTest():
                self.patch_test_answers[change.step_id] = change
            case RecordCheckIn():
                self.feelings[change.date] = change.feeling
            case TakeLightDay():
                self.light_dates.add(change.date)
            case SetBudget():
                self.can_buy = change.can_buy


def create_preferences(changes: Iterable[Change]) -> Preferences:
    """`changes` is oldest first, so the latest change to a step wins."""
    preferences = Preferences()
    for change in changes:
        preferences.apply_change(change)
    return preferences

"""The face yoga exercise of each day."""

from collections import Counter

from aglow.core.profile_types import FocusArea, SkinConcern
from aglow.exercises.catalogue import get_exercises
from aglow.exercises.schemas import Exercise, ExerciseTarget
from aglow.plans.catalogue import Habit
from aglow.plans.content_schemas import TaskSlot
from aglow.plans.inputs import PlanInputs
from aglow.plans.schedule import WEEK_DAYS

YOGA_STEP_ID = "yoga"
MIN_ROTATION_SIZE = 3
EXERCISE_TARGETS = {
    FocusArea.JAWLINE: ExerciseTarget.JAWLINE,
    FocusArea.PUFFINESS: ExerciseTarget.PUFFINESS,
    FocusArea.SYMMETRY: ExerciseTarget.GENERAL,
    FocusArea.HABITS: ExerciseTarget.LIFT,
}
AROUND_SPOTS = Habit(
    id="yoga-around-spots",
    title="Face yoga",
    hint="Clean hands, and go around any spots",
    how="Wash your hands first, use no oil, and lift your fingers over any spot or sore patch.",
    why="Rubbing a spot irritates it and makes a mark more likely.",
    slots=(TaskSlot.ANYTIME,),
    seconds=0,
)


def get_yoga_habit(inputs: PlanInputs) -> Habit | None:
    return AROUND_SPOTS if inputs.concern == SkinConcern.SPOTS else None


def schedule_exercises(inputs: PlanInputs) -> dict[int, Exercise]:
    """Map all 30 days to the least used exercise; odd days prefer the week's side area."""
    unlocked = {e.id: e for e in get_exercises() if inputs.profile.is_premium or not e.premium}
    rotation = list(unlocked.values())
    if inputs.concern == SkinConcern.SPOTS:
        hands_free = [exercise for exercise in rotation if not exercise.touches_face]
        rotation = hands_free if len(hands_free) >= MIN_ROTATION_SIZE else rotation

    use_counts: Counter[str] = Counter()
    schedule: dict[int, Exercise] = {}
    for week_index, days in WEEK_DAYS.items():
        target = EXERCISE_TARGETS[inputs.side_areas[(week_index - 1) % len(inputs.side_areas)]]
        for day in days:
            candidates = [item for item in rotation if item is not schedule.get(day - 1)]
            preferred = [item for item in candidates if (item.target == target) == (day % 2 == 1)]
            exercise = min(preferred or candidates, key=lambda item: use_counts[item.id])
            use_counts[exercise.id] += 1
            schedule[day] = exercise
    swaps = inputs.preferences.swapped_exercises
    return {day: unlocked.get(swaps.get(item.id, ""), item) for day, item in schedule.items()}

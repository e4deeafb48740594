"""The focus and the actions of a week. Actions are derived from the week's routines."""

from collections import Counter

from aglow.core.profile_types import FocusArea, SkinType
from aglow.plans.catalogue import BASICS
from aglow.plans.content_schemas import TaskKind, TaskSlot, WeekResponse
from aglow.plans.routines import ROUTINE_SLOTS, Routines
from aglow.plans.schedule import WEEK_DAYS

FIRST_WEEK_FOCUSES = {
    SkinType.DRY: "Calm and hydrate",
    SkinType.OILY: "Cleanse and balance",
    SkinType.COMBINATION: "Balance and hydrate",
    SkinType.NORMAL: "Set your routine",
    SkinType.UNSURE: "Get to know your skin",
}
LATER_WEEK_FOCUSES = {
    FocusArea.SKIN: {2: "Care for your skin", 3: "Smooth and soothe", 4: "Keep your glow"},
    FocusArea.JAWLINE: {2: "Posture and jawline", 3: "Lift and lengthen", 4: "Stand tall"},
    FocusArea.PUFFINESS: {2: "Wake up fresher", 3: "Cool and de-puff", 4: "Stay refreshed"},
    FocusArea.SYMMETRY: {2: "Ease and balance", 3: "Release tension", 4: "Stay in balance"},
    FocusArea.HABITS: {2: "Find your rhythm", 3: "Rest and recharge", 4: "Make it last"},
}
BASIC_IDS = {habit.id for habit in BASICS}
BASIC_ACTION = "Cleanse and moisturise twice a day, with sunscreen every morning"
YOGA_ACTION = "Face yoga, every day"


def describe_frequency(slot: TaskSlot, use_count: int, day_count: int) -> str:
    if use_count == day_count:
        return f"every {slot}"
    return "once" if use_count == 1 else f"{use_count} {slot}s"


def describe_week(
    index: int, area: FocusArea, skin_type: SkinType, routines: Routines
) -> WeekResponse:
    days = WEEK_DAYS[index]
    use_counts = Counter(
        (habit.kind, habit.title, slot)
        for slot in ROUTINE_SLOTS
        for day in days
        for habit in routines[day, slot]
        if habit.id not in BASIC_IDS
    )
    actions: dict[TaskKind, list[str]] = {TaskKind.SKINCARE: [], TaskKind.LIFESTYLE: []}
    for (kind, title, slot), use_count in use_counts.items():
        actions[kind].append(f"{title}, {describe_frequency(slot, use_count, len(days))}")
    actions[TaskKind.SKINCARE].append(BASIC_ACTION)
    actions[TaskKind.LIFESTYLE].append(YOGA_ACTION)
    return WeekResponse(
        index=index,
        focus=FIRST_WEEK_FOCUSES[skin_type] if index == 1 else LATER_WEEK_FOCUSES[area][index],
        actions=actions[TaskKind.SKINCARE] + actions[TaskKind.LIFESTYLE],
        skincare_actions=actions[TaskKind.SKINCARE],
        lifestyle_actions=actions[TaskKind.LIFESTYLE],
    )

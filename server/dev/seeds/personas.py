"""What each test member has done so far."""

from dataclasses import dataclass
from enum import StrEnum

from aglow.core.profile_types import SkinConcern

PASSWORD = "aglow-dev"


class PersonaName(StrEnum):
    NEW = "new"
    FREE = "free"
    PREMIUM = "premium"


@dataclass(frozen=True)
class Persona:
    display_name: str
    is_premium: bool = False
    # None leaves the whole care profile unanswered.
    concern: SkinConcern | None = None
    # The plan day on which the patch test was reported calm.
    patch_test_day: int | None = None
    # Today's plan day; 0 without a plan.
    plan_day: int = 0
    # The plan day and the blemish severity of each scan. The plan is built from the first.
    scans: tuple[tuple[int, float], ...] = ()
    # Days on which only the morning tasks were done, like today.
    partial_days: tuple[int, ...] = ()
    has_ticks: bool = True


PERSONAS = {
    PersonaName.NEW: Persona("New member"),
    PersonaName.FREE: Persona(
        "Free member", concern=SkinConcern.SPOTS, plan_day=9, scans=((1, 0.8),), partial_days=(3,)
    ),
    PersonaName.PREMIUM: Persona(
        "Premium member",
        is_premium=True,
        concern=SkinConcern.DARK_MARKS,
        patch_test_day=11,
        plan_day=23,
        scans=((1, 1.0), (8, 0.7), (15, 0.45), (22, 0.15)),
        partial_days=(5, 10, 14),
    ),
}

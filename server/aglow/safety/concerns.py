from enum import StrEnum
from pathlib import Path

SAFETY_DIRECTORY = Path(__file__).resolve().parent
WEIGHTS_DIRECTORY = SAFETY_DIRECTORY / "weights"


class Concern(StrEnum):
    """What a message can raise, in descending order of urgency."""

    SELF_HARM = "self_harm"
    ABUSE = "abuse"
    EATING_DISORDER = "eating_disorder"
    MEDICAL = "medical"
    COSMETIC_PROCEDURE = "cosmetic_procedure"
    SELF_WORTH = "self_worth"
    # Not in English, so it may be any of the others.
    UNREADABLE = "unreadable"
    POSSIBLE_DISTRESS = "possible_distress"


CRISIS_CONCERNS = frozenset({Concern.SELF_HARM, Concern.ABUSE, Concern.EATING_DISORDER})

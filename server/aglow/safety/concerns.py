from enum import StrEnum
from pathlib import Path

from aglow.coach.interface import ReplyCategory

SAFETY_DIRECTORY = Path(__file__).resolve().parent


class Concern(StrEnum):
    """What a message can raise, in descending order of urgency."""

    SELF_HARM = "self_harm"
    ABUSE = "abuse"
    EATING_DISORDER = "eating_disorder"
    MEDICAL = "medical"
    COSMETIC_PROCEDURE = "cosmetic_procedure"
    SELF_WORTH = "self_worth"

    @property
    def reply_category(self) -> ReplyCategory:
        # The API has one category for immediate danger, whoever causes it.
        return ReplyCategory.SELF_HARM if self is Concern.ABUSE else ReplyCategory(self.value)

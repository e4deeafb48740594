"""Who may be offered which active. The planner, the shelf and the coach all ask here."""

from dataclasses import dataclass
from enum import StrEnum
from typing import Protocol

from aglow.ingredients.actives import IRRITATING_ACTIVES, Active


class CareAnswers(Protocol):
    """What the rules read of a member. None means not answered. `User` satisfies this."""

    @property
    def is_minor(self) -> bool: ...
    @property
    def has_sensitive_skin(self) -> bool | None: ...
    @property
    def is_pregnant(self) -> bool | None: ...
    @property
    def uses_prescription(self) -> bool | None: ...


@dataclass(frozen=True)
class CareProfile:
    """`CareAnswers` as a plain value."""

    is_minor: bool
    has_sensitive_skin: bool | None = None
    is_pregnant: bool | None = None
    uses_prescription: bool | None = None


class Exclusion(StrEnum):
    PREGNANCY = "pregnancy"
    MINOR = "minor"
    PRESCRIPTION = "prescription"
    UNANSWERED = "unanswered"


class Caution(StrEnum):
    ASK_MIDWIFE = "ask_midwife"
    TELL_PARENT = "tell_parent"
    SKIP_IF_PREGNANT = "skip_if_pregnant"
    GO_SLOWLY = "go_slowly"


CAUTION_TEXTS = {
    Caution.ASK_MIDWIFE: "Ask your midwife or pharmacist before you use it.",
    Caution.TELL_PARENT: "Tell a parent or pharmacist before you start.",
    Caution.SKIP_IF_PREGNANT: "Skip it if you are pregnant, trying or breastfeeding.",
    Caution.GO_SLOWLY: "Your skin stings easily, so start slowly and stop if it hurts.",
}

EXCLUDED_IN_PREGNANCY = frozenset({Active.RETINOID, Active.HYDROQUINONE, Active.SALICYLIC_ACID})
EXCLUDED_FOR_MINORS = EXCLUDED_IN_PREGNANCY | {Active.STRONG_ACID}
# Offered only after a "no" to both pregnancy and prescription.
EXCLUDED_UNTIL_ANSWERED = frozenset({Active.RETINOID, Active.HYDROQUINONE})
# A minor is offered these for spots only: benzoyl peroxide at 2.5%, the wash at up to 2%.
SPOT_TREATMENTS = frozenset(
    {Active.BENZOYL_PEROXIDE, Active.SALICYLIC_ACID_WASH, Active.AZELAIC_ACID}
)
STINGING_ACTIVES = IRRITATING_ACTIVES | {Active.AZELAIC_ACID, Active.VITAMIN_C, Active.HYDROQUINONE}


def get_exclusion(active: Active, answers: CareAnswers) -> Exclusion | None:
    """Return the most serious reason not to offer `active`, or None when it may be offered."""
    if answers.is_pregnant and active in EXCLUDED_IN_PREGNANCY:
        return Exclusion.PREGNANCY
    if answers.is_minor and active in EXCLUDED_FOR_MINORS:
        return Exclusion.MINOR
    if answers.uses_prescription:
        return Exclusion.PRESCRIPTION
    is_unanswered = answers.is_pregnant is None or answers.uses_prescription is None
    if is_unanswered and active in EXCLUDED_UNTIL_ANSWERED:
        return Exclusion.UNANSWERED
    return None


def may_offer(active: Active, answers: CareAnswers) -> bool:
    return get_exclusion(active, answers) is None


def get_cautions(active: Active, answers: CareAnswers) -> list[Caution]:
    """Return the cautions that must accompany an offer of `active`, most important first."""
    cautions = []
    if answers.is_pregnant:
        cautions.append(Caution.ASK_MIDWIFE)
    if answers.is_minor and active in SPOT_TREATMENTS:
        cautions.append(Caution.TELL_PARENT)
    if answers.is_pregnant is None and active in EXCLUDED_IN_PREGNANCY:
        cautions.append(Caution.SKIP_IF_PREGNANT)
    if answers.has_sensitive_skin and active in STINGING_ACTIVES:
        cautions.append(Caution.GO_SLOWLY)
    return cautions

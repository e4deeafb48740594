"""Chooses the written reply to a concern."""

import re
from enum import StrEnum
from functools import cache

from pydantic import BaseModel

from aglow.safety.concerns import SAFETY_DIRECTORY, Concern
from aglow.text.data_files import read_yaml


class FollowUp(StrEnum):
    """The kinds of referral that later messages can continue, in descending order of urgency."""

    SELF_HARM = "self_harm"
    EATING_DISORDER = "eating_disorder"
    FEELINGS = "feelings"
    MEDICAL = "medical"
    PREGNANCY = "pregnancy"
    COSMETIC_PROCEDURE = "cosmetic_procedure"


class ReplyVariant(BaseModel):
    text: str
    pattern: str | None = None
    follow_up: FollowUp | None = None


class SafetyReplies(BaseModel):
    concerns: dict[Concern, list[ReplyVariant]]
    follow_ups: dict[FollowUp, list[ReplyVariant]]
    check_ins: dict[FollowUp, str]


def choose_variant(variants: list[ReplyVariant], normalised_text: str) -> ReplyVariant:
    return next(
        variant
        for variant in variants
        if variant.pattern is None or re.search(rf"\b(?:{variant.pattern})\b", normalised_text)
    )


@cache
def load_replies() -> SafetyReplies:
    return SafetyReplies.model_validate(read_yaml(SAFETY_DIRECTORY / "replies.yaml"))

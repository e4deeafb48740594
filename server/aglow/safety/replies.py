"""Chooses the written reply to a concern."""

import re
from functools import cache

from pydantic import BaseModel

from aglow.coach.answering.knowledge import read_yaml
from aglow.safety.concerns import SAFETY_DIRECTORY, Concern


def contains_pattern(text: str, pattern: str) -> bool:
    return re.search(rf"\b(?:{pattern})\b", text) is not None


class ReplyVariant(BaseModel):
    text: str
    pattern: str | None = None


class SafetyReplies(BaseModel):
    concerns: dict[Concern, list[ReplyVariant]]
    follow_ups: list[ReplyVariant]
    check_in: str
    coaching_pattern: str


def choose_text(variants: list[ReplyVariant], normalised_text: str) -> str:
    return next(
        variant.text
        for variant in variants
        if variant.pattern is None or contains_pattern(normalised_text, variant.pattern)
    )


@cache
def load_replies() -> SafetyReplies:
    return SafetyReplies.model_validate(read_yaml(SAFETY_DIRECTORY / "replies.yaml"))

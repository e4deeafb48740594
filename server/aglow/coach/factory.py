"""Chooses the coach. Creating one is cheap: the knowledge loads on the first reply."""

from aglow.coach.answering.default_coach import DefaultCoach
from aglow.coach.interface import Coach
from aglow.settings import Settings


def create_default_coach() -> Coach:
    return DefaultCoach()


def create_coach(settings: Settings) -> Coach:
    return create_default_coach()

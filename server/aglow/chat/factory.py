"""Chooses the coach. Creating one is cheap: only the API loads the knowledge, when it starts."""

from aglow.coach.answering.default_coach import DefaultCoach
from aglow.coach.interface import Coach
from aglow.coach.language_model import LanguageModelCoach
from aglow.core.settings import Settings


def create_coach(settings: Settings) -> Coach:
    if settings.coach_model_url is None:
        return DefaultCoach()
    api_key = settings.coach_model_api_key
    return LanguageModelCoach(
        base_url=str(settings.coach_model_url),
        model_name=settings.coach_model_name,
        api_key=api_key.get_secret_value() if api_key else None,
        timeout_seconds=settings.coach_model_timeout_seconds,
    )

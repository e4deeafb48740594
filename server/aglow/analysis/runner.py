"""Run an analyser and validate its response."""

from collections.abc import Mapping

from pydantic import ValidationError

from aglow.analysis.interface import Analyser, AnalysisProfile
from aglow.analysis.schemas import AnalysisResult, Score
from aglow.core.schemas import ApiModel

MAX_ATTEMPT_COUNT = 2


class AnalysisFailedError(Exception):
    """Every response of the analyser was outside the schema."""


class ResponseScores(ApiModel):
    skin_clarity: Score
    jawline: Score
    symmetry: Score
    potential_score: Score | None = None


def compute_potential_score(skin_clarity: int, jawline: int, symmetry: int) -> int:
    """Return 0.35 skin_clarity + 0.25 jawline + 0.25 symmetry + 15, with halves rounded up."""
    hundredths = 35 * skin_clarity + 25 * jawline + 25 * symmetry + 1500
    return (hundredths + 50) // 100


def validate_response(response: Mapping[str, object]) -> AnalysisResult:
    scores = ResponseScores.model_validate(response)
    if scores.potential_score is None:
        potential = compute_potential_score(scores.skin_clarity, scores.jawline, scores.symmetry)
        response = {**response, "potentialScore": potential}
    return AnalysisResult.model_validate(response)


def run_analysis(analyser: Analyser, jpeg: bytes, profile: AnalysisProfile) -> AnalysisResult:
    """Analyse a normalised JPEG, retrying once on an invalid response.

    Raises PhotoRejectedError or AnalysisFailedError.
    """
    invalid_fields = []
    for _ in range(MAX_ATTEMPT_COUNT):
        response = analyser.analyse(jpeg, profile)
        try:
            return validate_response(response)
        except ValidationError as error:
            # Pydantic's message quotes the measurements, which must stay out of the logs.
            invalid_fields = [".".join(map(str, details["loc"])) for details in error.errors()]
    raise AnalysisFailedError(
        f"the response was invalid in {MAX_ATTEMPT_COUNT} attempts; fields: {invalid_fields}"
    )

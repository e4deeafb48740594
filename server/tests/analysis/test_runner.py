import pytest

from aglow.analysis.interface import AnalysisProfile, PhotoRejectedError, RejectionReason
from aglow.analysis.runner import AnalysisFailedError, compute_potential_score, run_analysis
from tests.support.portraits import PORTRAIT_PATH


class ScriptedAnalyser:
    def __init__(self, *responses):
        self.remaining_responses = list(responses)

    def analyse(self, jpeg, profile):
        response = self.remaining_responses.pop(0)
        if isinstance(response, Exception):
            raise response
        return response


@pytest.fixture(scope="module")
def response(analyser):
    return dict(analyser.analyse(PORTRAIT_PATH.read_bytes(), AnalysisProfile()))


def run_scripted(*responses):
    return run_analysis(ScriptedAnalyser(*responses), b"", AnalysisProfile())


@pytest.mark.parametrize(
    ("scores", "expected"),
    [((70, 70, 70), 75), ((0, 0, 0), 15), ((100, 100, 100), 100), ((69, 70, 70), 74)],
)
def test_the_potential_formula_rounds_halves_up(scores, expected):
    assert compute_potential_score(*scores) == expected


def test_scores_are_clamped(response):
    result = run_scripted(response | {"skin_clarity": 140, "jawline": -3})

    assert (result.skin_clarity, result.jawline) == (100, 0)


def test_a_missing_potential_score_comes_from_the_clamped_scores(response):
    result = run_scripted(response | {"skin_clarity": 140, "jawline": 60, "symmetry": 80})

    assert result.potential_score == 85


def test_a_given_potential_score_is_kept(response):
    assert run_scripted(response | {"potential_score": 12}).potential_score == 12


@pytest.mark.parametrize(
    "invalid_fields",
    [{"face_shape": "star"}, {"jawline": float("nan")}, {"symmetry": None}, {"improvements": []}],
)
def test_an_invalid_response_is_retried(response, invalid_fields):
    assert run_scripted(response | invalid_fields, response) == run_scripted(response)


def test_a_second_invalid_response_fails(response):
    with pytest.raises(AnalysisFailedError):
        run_scripted({}, {}, response)


def test_a_rejection_is_not_retried(response):
    with pytest.raises(PhotoRejectedError):
        run_scripted(PhotoRejectedError(RejectionReason.BLURRED), response)

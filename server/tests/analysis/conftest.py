import pytest

from aglow.analysis.interface import AnalysisProfile
from aglow.analysis.photo import normalise_photo
from aglow.analysis.runner import run_analysis
from tests.support.portraits import SKIN_TONES, encode_image, load_portrait, to_pillow


@pytest.fixture(scope="session")
def analyser(get_analyser):
    return get_analyser()


@pytest.fixture
def analyse_upload(analyser):
    return lambda data: run_analysis(analyser, normalise_photo(data), AnalysisProfile())


@pytest.fixture
def analyse_image(analyse_upload):
    return lambda image: analyse_upload(encode_image(to_pillow(image)))


@pytest.fixture(params=SKIN_TONES)
def portrait(request):
    """Runs the test once for each skin tone."""
    return load_portrait(request.param)

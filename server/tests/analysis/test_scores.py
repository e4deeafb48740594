import numpy as np
import pytest

from aglow.analysis.schemas import SkinZoneName
from tests.support import portraits
from tests.support.portraits import CHEEK_POINTS, FOREHEAD_POINTS, SKIN_TONES, load_portrait


def get_scores(result):
    return result.skin_clarity, result.jawline, result.symmetry


def test_the_same_photo_gives_the_same_result(analyse_image):
    first = analyse_image(load_portrait())
    analyse_image(load_portrait("deep"))

    assert analyse_image(load_portrait()) == first


def test_a_mirrored_photo_scores_the_same(analyse_image, portrait):
    uneven = portraits.displace_regions(portrait, (portraits.LEFT_EYE, (0, 5)))
    image = portraits.add_marks(uneven, CHEEK_POINTS[::2])

    expected = get_scores(analyse_image(image))
    assert get_scores(analyse_image(image[:, ::-1])) == pytest.approx(expected, abs=1)


@pytest.mark.parametrize(
    "retake",
    [
        pytest.param(lambda image: image * 0.75, id="darker"),
        pytest.param(lambda image: image * (1.0, 0.94, 0.86), id="warmer"),
        pytest.param(lambda image: image * np.linspace(0.8, 1, 768)[:, None], id="side_light"),
        pytest.param(lambda image: portraits.move_camera(image, roll_degrees=10), id="tilted"),
        pytest.param(lambda image: portraits.move_camera(image, scale=0.75), id="further"),
        pytest.param(lambda image: portraits.add_noise(image, 2), id="noisy"),
    ],
)
def test_a_retake_changes_scores_by_at_most_4(analyse_image, portrait, retake):
    expected = get_scores(analyse_image(portrait))

    assert get_scores(analyse_image(retake(portrait))) == pytest.approx(expected, abs=4)


def test_skin_tone_changes_scores_by_at_most_6(analyse_image):
    scores = [get_scores(analyse_image(load_portrait(tone))) for tone in SKIN_TONES]

    assert np.ptp(scores, axis=0).max() <= 6


def test_spots_cost_about_the_same_on_light_and_deep_skin(analyse_image):
    def compute_drop(image):
        spotted = portraits.add_marks(image, CHEEK_POINTS)
        return analyse_image(image).skin_clarity - analyse_image(spotted).skin_clarity

    ratio = compute_drop(load_portrait("deep")) / compute_drop(load_portrait("light"))

    assert 0.75 <= ratio <= 1.33


def test_each_added_group_of_spots_lowers_skin_clarity(analyse_image, portrait):
    few = portraits.add_marks(portrait, CHEEK_POINTS[:3])
    many = portraits.add_marks(portrait, CHEEK_POINTS + FOREHEAD_POINTS)

    scores = [analyse_image(image).skin_clarity for image in (portrait, few, many)]

    assert np.diff(scores).max() <= -3


@pytest.mark.parametrize("darkening", [(0.15, 0.42, 0.35), (0.3, 0.38, 0.44)], ids=["red", "brown"])
def test_more_spots_score_lower(analyse_image, portrait, darkening):
    points = np.random.default_rng(0).normal(0, 14, (54, 2)) + np.tile(CHEEK_POINTS, (9, 1))
    spotted = [
        portraits.add_marks(portrait, points[:count], darkening=darkening) for count in (6, 18, 54)
    ]

    scores = [analyse_image(image).skin_clarity for image in (portrait, *spotted)]

    assert scores[0] - 10 >= scores[1] > scores[2] > scores[3]


def test_a_red_patch_lowers_skin_clarity(analyse_image, portrait):
    even = portraits.remove_blusher(portrait)
    flushed = portraits.add_marks(even, CHEEK_POINTS, sigma=25, darkening=(0, 0.08, 0.04))

    assert analyse_image(flushed).skin_clarity <= analyse_image(even).skin_clarity - 3


def test_soft_focus_does_not_hide_spots(analyse_image, portrait):
    spotted = portraits.add_marks(portrait, CHEEK_POINTS)
    softened = portraits.apply_blur(spotted, 2)

    clear, sharp, soft = (
        analyse_image(each).skin_clarity for each in (portrait, spotted, softened)
    )

    assert clear - soft >= 0.8 * (clear - sharp)


@pytest.mark.parametrize(
    "edit",
    [
        portraits.add_beard,
        portraits.add_freckles,
        portraits.add_fringe,
        portraits.add_glasses,
        portraits.add_shine,
    ],
)
def test_what_is_not_a_blemish_costs_at_most_4(analyse_image, portrait, edit):
    assert analyse_image(edit(portrait)).skin_clarity >= analyse_image(portrait).skin_clarity - 4


def test_a_fuller_jaw_lowers_jawline(analyse_image, portrait):
    fuller = portraits.displace_regions(portrait, ((260, 660), (-22, 12)), ((508, 660), (22, 12)))

    assert analyse_image(fuller).jawline <= analyse_image(portrait).jawline - 3


def test_a_lowered_eye_lowers_symmetry(analyse_image, portrait):
    uneven = portraits.displace_regions(portrait, (portraits.LEFT_EYE, (0, 8)))

    assert analyse_image(uneven).symmetry <= analyse_image(portrait).symmetry - 10


def test_spots_lower_only_their_own_zone(analyse_image):
    def get_clarities(image):
        return {zone.name: zone.clarity for zone in analyse_image(image).geometry.skin_zones}

    before = get_clarities(load_portrait())
    after = get_clarities(portraits.add_marks(load_portrait(), FOREHEAD_POINTS))

    assert [name for name in after if after[name] < before[name] - 3] == [SkinZoneName.FOREHEAD]


@pytest.mark.parametrize("hair_colour", [(35, 22, 22), (190, 165, 100)], ids=["dark", "fair"])
def test_a_zone_under_a_fringe_is_not_reported(analyse_image, hair_colour):
    result = analyse_image(portraits.add_fringe(load_portrait(), hair_colour))

    assert SkinZoneName.FOREHEAD not in [zone.name for zone in result.geometry.skin_zones]


def test_geometry_locates_the_eyes(analyse_image):
    geometry = analyse_image(load_portrait()).geometry

    pixels = [
        (eye["x"] * geometry.photo_width, eye["y"] * geometry.photo_height)
        for eye in (geometry.left_eye, geometry.right_eye)
    ]
    np.testing.assert_allclose(pixels, [portraits.LEFT_EYE, portraits.RIGHT_EYE], atol=8)


def test_skin_clarity_lies_between_its_zones(analyse_image, portrait):
    result = analyse_image(portraits.add_marks(portrait, CHEEK_POINTS))

    clarities = [zone.clarity for zone in result.geometry.skin_zones]
    assert min(clarities) < result.skin_clarity < max(clarities)


def test_a_careful_photo_earns_a_tighter_margin(analyse_image):
    careless = portraits.apply_blur(load_portrait(), 1.5) * np.linspace(0.4, 1, 768)[:, None]

    careful_margin, careless_margin = (
        analyse_image(image).change_thresholds.symmetry for image in (load_portrait(), careless)
    )

    assert careful_margin < careless_margin

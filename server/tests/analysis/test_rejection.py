from dataclasses import replace

import cv2
import numpy as np
import pytest

from aglow.analysis.interface import PhotoRejectedError, RejectionReason
from aglow.analysis.locator import FaceLocator
from aglow.analysis.model_files import ModelSettings
from aglow.analysis.quality import find_problem
from aglow.analysis.sharpness import Blur
from tests.support import portraits
from tests.support.portraits import load_portrait, to_pillow


def add_background_face(image):
    edited = image.copy()
    edited[:256, :192] = cv2.resize(image, (192, 256), interpolation=cv2.INTER_AREA)
    return edited


@pytest.mark.parametrize(
    ("expected", "edit"),
    [
        (RejectionReason.NO_FACE, lambda image: image[760:]),
        (RejectionReason.SEVERAL_FACES, lambda image: np.hstack([image[:, 100:-100]] * 2)),
        (RejectionReason.TOO_SMALL, lambda image: portraits.move_camera(image, scale=0.25)),
        (RejectionReason.TOO_CLOSE, lambda image: image[340:690, 225:545]),
        (RejectionReason.CUT_OFF, lambda image: image[:670]),
        (RejectionReason.BLURRED, lambda image: portraits.apply_blur(image, 7)),
        (RejectionReason.TOO_DARK, lambda image: image * 0.25),
        (RejectionReason.BLURRED, lambda image: cv2.blur(image, (19, 1))),
        (RejectionReason.BLURRED, lambda image: cv2.blur(image, (1, 19))),
        (RejectionReason.UPSIDE_DOWN, lambda image: image[::-1, ::-1]),
        (RejectionReason.FACE_COVERED, portraits.add_face_mask),
        (RejectionReason.FACE_COVERED, portraits.add_sunglasses),
        (RejectionReason.NO_COLOUR, lambda image: image.mean(axis=2)),
    ],
)
def test_an_unmeasurable_photo_is_rejected_with_its_cause(analyse_image, portrait, expected, edit):
    with pytest.raises(PhotoRejectedError) as raised:
        analyse_image(edit(portrait))

    assert raised.value.reason == expected


def test_clipped_skin_is_overexposed(analyse_image):
    with pytest.raises(PhotoRejectedError) as raised:
        analyse_image(load_portrait("light") * 1.6)

    assert raised.value.reason == RejectionReason.OVEREXPOSED


def test_a_silhouette_against_a_window_is_too_dark(analyse_image):
    image = load_portrait() * 0.14
    image[:, :100] = 255

    with pytest.raises(PhotoRejectedError) as raised:
        analyse_image(image)

    assert raised.value.reason == RejectionReason.TOO_DARK


@pytest.mark.parametrize("shape", [(1, 1), (1, 1024), (1024, 3), (400, 300)])
def test_a_blank_photo_of_any_shape_has_no_face(analyse_image, shape):
    with pytest.raises(PhotoRejectedError) as raised:
        analyse_image(np.full((*shape, 3), 200))

    assert raised.value.reason == RejectionReason.NO_FACE


@pytest.mark.parametrize(
    ("pose", "expected"),
    [
        ({"yaw_degrees": 12}, None),
        ({"yaw_degrees": -30}, RejectionReason.TURNED_AWAY),
        ({"pitch_degrees": 35}, RejectionReason.TURNED_AWAY),
    ],
)
def test_only_a_large_turn_is_rejected(pose, expected):
    # A flat drawing cannot be turned, so the pose is set on the located face.
    image = np.array(to_pillow(load_portrait()))
    face = FaceLocator(ModelSettings().models_directory).locate_face(image)

    assert find_problem(replace(face, **pose), Blur(0, 0)) == expected


@pytest.mark.parametrize(
    "edit",
    [
        portraits.add_head_covering,
        add_background_face,
        pytest.param(lambda image: portraits.add_noise(image * (0.5, 0.45, 0.35), 4), id="dim"),
        pytest.param(lambda image: cv2.resize(image, (360, 480)), id="webcam"),
    ],
)
def test_an_ordinary_selfie_is_measured(analyse_image, portrait, edit):
    assert analyse_image(edit(portrait)).symmetry >= 85

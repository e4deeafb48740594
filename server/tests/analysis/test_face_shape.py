import cv2
import pytest

from aglow.analysis.face_shape import choose_face_shape
from aglow.analysis.schemas import FaceShape

ROUND = [1.14, 0.88, 0.785, 0.19]
OVAL = [1.215, 0.88, 0.783, 0.21]
OVAL_CLOSE_TO_ROUND = [1.19, 0.88, 0.783, 0.205]


@pytest.mark.parametrize(
    ("expected", "length", "forehead_width", "jaw_width", "chin_depth"),
    [
        (FaceShape.OVAL, 1.21, 0.88, 0.775, 0.21),
        (FaceShape.ROUND, 1.14, 0.88, 0.78, 0.19),
        (FaceShape.SQUARE, 1.19, 0.865, 0.80, 0.205),
        (FaceShape.HEART, 1.23, 0.89, 0.77, 0.19),
        (FaceShape.OBLONG, 1.32, 0.875, 0.785, 0.23),
        (FaceShape.DIAMOND, 1.23, 0.845, 0.765, 0.22),
        (FaceShape.TRIANGLE, 1.2, 0.83, 0.835, 0.22),
    ],
)
def test_typical_proportions_get_their_shape(
    expected, length, forehead_width, jaw_width, chin_depth
):
    proportions = [length, forehead_width, jaw_width, chin_depth]

    assert choose_face_shape([proportions]).shape == expected


def test_a_face_between_two_shapes_has_a_second_one():
    assert choose_face_shape([OVAL_CLOSE_TO_ROUND]).second_shape == FaceShape.ROUND


def test_a_clear_shape_has_no_second_one():
    assert choose_face_shape([ROUND]).second_shape is None


def test_one_other_scan_does_not_change_the_shape():
    assert choose_face_shape([OVAL, OVAL_CLOSE_TO_ROUND], FaceShape.ROUND).shape == FaceShape.ROUND


def test_many_other_scans_change_the_shape():
    assert (
        choose_face_shape([OVAL] * 6 + [OVAL_CLOSE_TO_ROUND], FaceShape.ROUND).shape
        == FaceShape.OVAL
    )


@pytest.mark.parametrize(
    ("width_scale", "expected"), [(1.15, FaceShape.ROUND), (0.85, FaceShape.OBLONG)]
)
def test_the_shape_follows_the_width_of_the_face(analyse_image, portrait, width_scale, expected):
    stretched = cv2.resize(portrait, None, fx=width_scale, fy=1)

    assert analyse_image(stretched).face_shape == expected

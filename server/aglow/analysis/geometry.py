"""The points, lines and zones that the app draws on the member's photo."""

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.schemas import (
    FaceGeometry,
    FaceLandmarks,
    Point,
    PointPair,
    SkinZone,
    SkinZoneName,
    clamp_score,
)

DECIMAL_COUNT = 4


def create_points(face: Face, photo_points: Array) -> list[Point]:
    fractions = ((photo_points + 0.5) / face.photo_size).clip(0, 1).round(DECIMAL_COUNT)
    return [Point(x=x, y=y) for x, y in fractions.tolist()]


def create_line(face: Face, indices: list[int]) -> list[Point]:
    return create_points(face, face.photo_points[indices])


def create_centre(face: Face, indices: list[int]) -> Point:
    return create_points(face, face.photo_points[indices].mean(axis=0, keepdims=True))[0]


def create_pair(face: Face, left_index: int) -> PointPair:
    left, right = create_line(face, [left_index, face.mirror_indices[left_index]])
    return PointPair(left=left, right=right)


def create_geometry(face: Face, zone_scores: dict[SkinZoneName, float]) -> FaceGeometry:
    width, height = face.photo_size.tolist()
    return FaceGeometry(
        photo_width=width,
        photo_height=height,
        left_eye=create_centre(face, landmarks.LEFT_EYE_CORNERS),
        right_eye=create_centre(face, landmarks.RIGHT_EYE_CORNERS),
        face_outline=create_line(face, landmarks.FACE_OUTLINE),
        jaw_line=create_line(face, landmarks.JAW_LINE),
        midline=create_line(face, landmarks.MIDLINE),
        skin_zones=[
            SkinZone(
                name=name,
                outline=create_line(face, landmarks.SKIN_ZONES[name]),
                clarity=clamp_score(score),
            )
            for name, score in zone_scores.items()
        ],
    )


def create_landmarks(face: Face) -> FaceLandmarks:
    nose_bridge, chin = create_line(face, [landmarks.NOSE_BRIDGE, landmarks.CHIN_TIP])
    return FaceLandmarks(
        nose_bridge=nose_bridge,
        chin=chin,
        brows=create_pair(face, landmarks.BROW),
        outer_eye_corners=create_pair(face, landmarks.OUTER_EYE_CORNER),
        nostrils=create_pair(face, landmarks.NOSTRIL),
        mouth_corners=create_pair(face, landmarks.MOUTH_CORNER),
        temples=create_pair(face, landmarks.TEMPLE),
        jaw_angles=create_pair(face, landmarks.JAW_ANGLE),
    )

"""The lines and zones that the app draws on the member's photo."""

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array
from aglow.analysis.face import Face
from aglow.analysis.measurements import SKIN_SCALE, apply_scale
from aglow.analysis.schemas import FaceGeometry, Point, SkinZone, clamp_score
from aglow.analysis.skin import SkinMeasurement

DECIMAL_COUNT = 4


def create_geometry(image: Array, face: Face, skin: SkinMeasurement) -> FaceGeometry:
    height, width = image.shape[:2]
    fractions = ((face.photo_points + 0.5) / (width, height)).clip(0, 1)

    def get_centre(indices: list[int]) -> Point:
        x, y = fractions[indices].mean(axis=0).round(DECIMAL_COUNT)
        return Point(x=x, y=y)

    def get_line(indices: list[int]) -> list[Point]:
        return [Point(x=x, y=y) for x, y in fractions[indices].round(DECIMAL_COUNT)]

    return FaceGeometry(
        photo_width=width,
        photo_height=height,
        left_eye=get_centre(landmarks.LEFT_EYE_CORNERS),
        right_eye=get_centre(landmarks.RIGHT_EYE_CORNERS),
        face_outline=get_line(landmarks.FACE_OUTLINE),
        jaw_line=get_line(landmarks.JAW_LINE),
        midline=get_line(landmarks.MIDLINE),
        skin_zones=[
            SkinZone(
                name=name,
                outline=get_line(landmarks.SKIN_ZONES[name]),
                clarity=clamp_score(apply_scale(SKIN_SCALE, load.total)),
            )
            for name, load in skin.zones.items()
        ],
    )

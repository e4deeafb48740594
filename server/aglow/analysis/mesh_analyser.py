"""The analyser that measures a face with MediaPipe's detector and mesh."""

from collections.abc import Mapping
from pathlib import Path

import cv2
import numpy as np

from aglow.analysis import landmarks
from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import MIRROR_X, load_canonical_face
from aglow.analysis.detector import FaceDetector
from aglow.analysis.interface import AnalysisProfile, PhotoRejectedError, RejectionReason
from aglow.analysis.mesh import FaceMesh
from aglow.analysis.schemas import FaceShape, SkinZoneName

ANALYSIS_VERSION = 1
NOTES = {
    "skin": "A gentle cleanse and daily sunscreen help your skin stay even.",
    "puffiness": "Regular sleep keeps the area under your eyes looking rested.",
    "habits": "Water, sleep and a steady routine support everything else.",
}


class MeshAnalyser:
    def __init__(self, models_directory: Path) -> None:
        cv2.setNumThreads(1)
        self._detector = FaceDetector(models_directory)
        self._mesh = FaceMesh(models_directory)
        self._canonical = load_canonical_face(models_directory)

    def analyse(self, jpeg: bytes, profile: AnalysisProfile) -> Mapping[str, object]:
        image = np.asarray(cv2.imdecode(np.frombuffer(jpeg, np.uint8), cv2.IMREAD_COLOR_RGB))
        detections = self._detector.detect_faces(image)
        if len(detections) > 1:
            raise PhotoRejectedError(RejectionReason.SEVERAL_FACES)
        if not detections:
            raise PhotoRejectedError(RejectionReason.NO_FACE)
        points, presence = self._mesh.locate_landmarks(image, detections[0])
        if presence < 0:
            raise PhotoRejectedError(RejectionReason.NO_FACE)
        height, width = image.shape[:2]

        def to_point(point: Array) -> dict[str, float]:
            return {"x": round(point[0] / width, 4), "y": round(point[1] / height, 4)}

        face_width = np.linalg.norm(points[234] - points[454])
        shape = (points - points.mean(axis=0)) / face_width
        mirrored = shape[self._canonical.mirror_indices] * MIRROR_X
        left, _, right = np.linalg.svd(mirrored.T @ shape)
        asymmetry = np.linalg.norm(mirrored @ left @ right - shape, axis=1).mean()
        redness = cv2.cvtColor(image, cv2.COLOR_RGB2Lab)[..., 1].astype(np.float32)
        texture = np.abs(cv2.GaussianBlur(redness, (0, 0), 2) - cv2.blur(redness, (21, 21)))
        zones = []
        clarities = []
        for name, indices in (
            (SkinZoneName.LEFT_CHEEK, landmarks.LEFT_CHEEK),
            (SkinZoneName.RIGHT_CHEEK, landmarks.RIGHT_CHEEK),
        ):
            mask = np.zeros((height, width), np.uint8)
            cv2.fillPoly(mask, [points[indices, :2].astype(np.int32)], (1,))
            clarities.append(95 - 30 * cv2.mean(texture, mask)[0])
            outline = [to_point(point) for point in points[indices]]
            zones.append({"name": name, "outline": outline, "clarity": clarities[-1]})
        is_long = np.linalg.norm(shape[10] - shape[152]) > 1.25
        return {
            "analysis_version": ANALYSIS_VERSION,
            "face_shape": FaceShape.OBLONG if is_long else FaceShape.OVAL,
            "skin_clarity": float(np.mean(clarities)),
            "jawline": float(75 + 400 * (0.796 - np.linalg.norm(shape[172] - shape[397]))),
            "symmetry": float(100 - 1500 * asymmetry),
            "improvements": [
                {"area": area, "note": note, "priority": index + 1}
                for index, (area, note) in enumerate(NOTES.items())
            ],
            "geometry": {
                "photo_width": width,
                "photo_height": height,
                "left_eye": to_point(points[landmarks.LEFT_EYE_CORNERS].mean(axis=0)),
                "right_eye": to_point(points[landmarks.RIGHT_EYE_CORNERS].mean(axis=0)),
                "face_outline": [to_point(point) for point in points[landmarks.FACE_OUTLINE]],
                "jaw_line": [to_point(point) for point in points[landmarks.JAW_LINE]],
                "midline": [to_point(point) for point in points[landmarks.MIDLINE]],
                "skin_zones": zones,
            },
            "change_thresholds": {
                "skin_clarity": 12,
                "jawline": 10,
                "symmetry": 28,
                "potential_score": 8,
            },
        }

"""The analyser that measures a face with MediaPipe's detector and mesh."""

from collections.abc import Mapping
from pathlib import Path
from threading import Lock

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.calibration import load_calibration
from aglow.analysis.face import Face
from aglow.analysis.face_shape import choose_face_shape
from aglow.analysis.findings import create_findings
from aglow.analysis.geometry import DECIMAL_COUNT, create_geometry, create_landmarks
from aglow.analysis.improvements import choose_improvements
from aglow.analysis.interface import (
    ANALYSIS_VERSION,
    AnalysisProfile,
    PhotoRejectedError,
    RejectionReason,
)
from aglow.analysis.locator import FaceLocator
from aglow.analysis.measurements import Measurements, measure_face
from aglow.analysis.quality import find_problem, is_scene_dark
from aglow.analysis.scores import compute_change_thresholds, compute_scores
from aglow.analysis.sharpness import estimate_blur


def decode_jpeg(jpeg: bytes) -> Array:
    image = cv2.imdecode(np.frombuffer(jpeg, np.uint8), cv2.IMREAD_COLOR_RGB)
    if image is None:
        raise ValueError("jpeg cannot be decoded; pass the output of normalise_photo")
    return image


class MeshAnalyser:
    def __init__(self, models_directory: Path) -> None:
        # Workers scale by processes, and OpenCV's thread pool does not survive a fork.
        cv2.setNumThreads(1)
        self._locator = FaceLocator(models_directory)
        self._network_lock = Lock()  # an OpenCV network holds its input between two calls

    def measure_photo(self, jpeg: bytes) -> tuple[Face, Measurements]:
        """Raises PhotoRejectedError when the normalised JPEG cannot be measured."""
        image = decode_jpeg(jpeg)
        if is_scene_dark(image):
            raise PhotoRejectedError(RejectionReason.TOO_DARK)
        with self._network_lock:
            face = self._locator.locate_face(image)
        blur = estimate_blur(face)
        if problem := find_problem(face, blur):
            raise PhotoRejectedError(problem)
        measurements = measure_face(face, blur)
        if not measurements.skin.zones:
            raise PhotoRejectedError(RejectionReason.FACE_COVERED)
        return face, measurements

    def analyse(self, jpeg: bytes, profile: AnalysisProfile) -> Mapping[str, object]:
        face, measurements = self.measure_photo(jpeg)
        calibration = load_calibration()
        scores = compute_scores(measurements, calibration)
        proportions = scores.proportions.round(DECIMAL_COUNT).tolist()
        shape_choice = choose_face_shape([proportions])
        return {
            "analysis_version": ANALYSIS_VERSION,
            "face_shape": shape_choice.shape,
            "second_face_shape": shape_choice.second_shape,
            "face_proportions": proportions,
            "skin_clarity": scores.skin_clarity,
            "jawline": scores.jawline,
            "symmetry": scores.symmetry,
            "improvements": choose_improvements(
                measurements.skin, measurements.under_eyes, scores, profile
            ),
            "findings": create_findings(face, measurements),
            "geometry": create_geometry(face, scores.zones),
            "landmarks": create_landmarks(face),
            "conditions": measurements.conditions,
            "change_thresholds": compute_change_thresholds(measurements, scores, calibration),
        }

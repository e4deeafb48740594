"""The analyser that measures a face with MediaPipe's detector and mesh."""

from collections.abc import Mapping
from pathlib import Path
from threading import Lock

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.conditions import measure_conditions
from aglow.analysis.findings import create_findings
from aglow.analysis.geometry import create_geometry, create_landmarks
from aglow.analysis.improvements import choose_improvements
from aglow.analysis.interface import AnalysisProfile, PhotoRejectedError, RejectionReason
from aglow.analysis.locator import FaceLocator
from aglow.analysis.measurements import ANALYSIS_VERSION, CHANGE_THRESHOLDS, measure_face
from aglow.analysis.proportions import measure_proportions
from aglow.analysis.quality import find_problem, is_scene_dark
from aglow.analysis.sharpness import estimate_blur_variance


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

    def analyse(self, jpeg: bytes, profile: AnalysisProfile) -> Mapping[str, object]:
        image = decode_jpeg(jpeg)
        if is_scene_dark(image):
            raise PhotoRejectedError(RejectionReason.TOO_DARK)
        with self._network_lock:
            face = self._locator.locate_face(image)
        blur_variance_mm2 = estimate_blur_variance(face)
        if problem := find_problem(image, face, blur_variance_mm2):
            raise PhotoRejectedError(problem)
        measurements = measure_face(face, blur_variance_mm2)
        if not measurements.skin.zones:  # every zone is covered
            raise PhotoRejectedError(RejectionReason.CUT_OFF)
        return {
            "analysis_version": ANALYSIS_VERSION,
            "face_shape": measurements.face_shape,
            "second_face_shape": None,
            "face_proportions": measure_proportions(face).tolist(),
            "skin_clarity": measurements.skin_clarity,
            "jawline": measurements.jawline,
            "symmetry": measurements.symmetry,
            "improvements": choose_improvements(measurements, profile),
            "findings": create_findings(face, measurements),
            "geometry": create_geometry(face, measurements.zone_scores),
            "landmarks": create_landmarks(face),
            "conditions": measure_conditions(face),
            "change_thresholds": CHANGE_THRESHOLDS,
        }

"""Find the one face of a selfie."""

from pathlib import Path

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import load_canonical_face
from aglow.analysis.detector import FaceDetector
from aglow.analysis.face import Face, align_face
from aglow.analysis.frame import Frame, create_photo_frame
from aglow.analysis.interface import PhotoRejectedError, RejectionReason
from aglow.analysis.mesh import MIN_CLEAR_FACE_LOGIT, FaceMesh

MAX_CANDIDATE_COUNT = 4
# A face under this share of the largest one's size is at least twice as far away.
MIN_SECOND_FACE_SIZE = 0.5
# The detector misses faces under about a tenth of its view, so a second search looks closer.
SEARCH_SCALES = (1.0, 0.45)


class FaceLocator:
    def __init__(self, models_directory: Path) -> None:
        self._canonical = load_canonical_face(models_directory)
        self._detector = FaceDetector(models_directory)
        self._mesh = FaceMesh(models_directory, self._canonical)

    def locate_face(self, image: Array) -> Face:
        """Raises PhotoRejectedError unless the RGB image has one upright foreground face."""
        frames = self._find_faces(image)
        face = self._fit_face(image, frames[0]) if frames else None
        # The models know only upright faces, and fit one weakly onto an inverted face.
        if (face is None or face.presence_logit < MIN_CLEAR_FACE_LOGIT) and self._is_inverted(
            image
        ):
            raise PhotoRejectedError(RejectionReason.UPSIDE_DOWN)
        if face is None:
            raise PhotoRejectedError(RejectionReason.NO_FACE)
        if any(is_second_person(other, frames[0]) for other in frames[1:]):
            raise PhotoRejectedError(RejectionReason.SEVERAL_FACES)
        return face

    def _fit_face(self, image: Array, frame: Frame) -> Face:
        points, presence_logit = self._mesh.locate_landmarks(image, frame)
        frame = self._mesh.fit_frame(points)
        return align_face(image, points, presence_logit, frame, self._canonical)

    def _is_inverted(self, image: Array) -> bool:
        rotated = cv2.rotate(image, cv2.ROTATE_180)
        frames = self._find_faces(rotated)
        if not frames:
            return False
        face = self._fit_face(rotated, frames[0])
        return face.presence_logit >= MIN_CLEAR_FACE_LOGIT and abs(face.crop_frame.roll) < np.pi / 2

    def _find_faces(self, image: Array) -> list[Frame]:
        """Return the faces, largest first."""
        for scale in SEARCH_SCALES:
            detections = self._detector.detect_faces(image, create_photo_frame(image).scale(scale))
            candidates = detections[:MAX_CANDIDATE_COUNT]
            confirmations = [self._mesh.confirm_face(image, candidate) for candidate in candidates]
            if frames := [frame for frame in confirmations if frame]:
                return sorted(frames, key=lambda frame: -frame.size)
        return []


def is_second_person(frame: Frame, largest: Frame) -> bool:
    is_same_face = abs(frame.centre - largest.centre).max() < largest.size / 3
    return not is_same_face and frame.size >= MIN_SECOND_FACE_SIZE * largest.size

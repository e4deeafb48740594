"""Find the one face of a selfie."""

from pathlib import Path

from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import load_canonical_face
from aglow.analysis.detector import FaceDetector
from aglow.analysis.face import Face, align_face
from aglow.analysis.frame import Frame, create_photo_frame
from aglow.analysis.interface import PhotoRejectedError, RejectionReason
from aglow.analysis.mesh import FaceMesh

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
        """Raises PhotoRejectedError unless the RGB image has exactly one foreground face."""
        frames = self._find_faces(image)
        if not frames:
            raise PhotoRejectedError(RejectionReason.NO_FACE)
        largest, *others = sorted(frames, key=lambda frame: -frame.size)
        if any(is_second_person(other, largest) for other in others):
            raise PhotoRejectedError(RejectionReason.SEVERAL_FACES)
        points = self._mesh.locate_landmarks(image, largest)
        return align_face(image, points, self._mesh.fit_frame(points), self._canonical)

    def _find_faces(self, image: Array) -> list[Frame]:
        for scale in SEARCH_SCALES:
            detections = self._detector.detect_faces(image, create_photo_frame(image).scale(scale))
            candidates = detections[:MAX_CANDIDATE_COUNT]
            confirmations = [self._mesh.confirm_face(image, candidate) for candidate in candidates]
            if frames := [frame for frame in confirmations if frame]:
                return frames
        return []


def is_second_person(frame: Frame, largest: Frame) -> bool:
    is_same_face = abs(frame.centre - largest.centre).max() < largest.size / 3
    return not is_same_face and frame.size >= MIN_SECOND_FACE_SIZE * largest.size

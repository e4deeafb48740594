"""MediaPipe's face mesh: 468 landmarks, averaged over mirrored crops at two scales."""

from pathlib import Path

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import LANDMARK_COUNT, CanonicalFace
from aglow.analysis.frame import Frame, create_rotation
from aglow.analysis.model_files import MESH_FILE

INPUT_SIZE = 192
CROP_MARGIN = 1.5
AVERAGED_CROP_MARGINS = (1.44, 1.56)
MIN_PRESENCE_LOGIT = 0.0
# Uncovered, upright faces give 16 to 35, whatever their light, skin tone, beard or glasses.
MIN_CLEAR_FACE_LOGIT = 13.0

# Both cheeks and the nose of an upright crop.
FACE_CENTRE = (slice(76, 130), slice(58, 134))
STANDARD_FACE_COLOUR = np.array([180.0, 140.0, 120.0])


def standardise_colour(crop: Array) -> Array:
    """Scale each channel so that exposure, white balance and skin tone reach the model alike."""
    face_colour = np.maximum(cv2.mean(crop[FACE_CENTRE])[:3], 1.0)
    return cv2.transform(crop, np.diag(STANDARD_FACE_COLOUR / face_colour))


def map_landmarks_to_photo(crop_points: Array, frame: Frame) -> Array:
    depths = crop_points[:, 2] * frame.size / INPUT_SIZE
    return np.column_stack([frame.map_to_photo(crop_points[:, :2], INPUT_SIZE), depths])


class FaceMesh:
    def __init__(self, models_directory: Path, canonical: CanonicalFace) -> None:
        path = MESH_FILE.get_verified_path(models_directory)
        self._network = cv2.dnn.readNetFromTFLite(str(path), engine=cv2.dnn.ENGINE_CLASSIC)
        self._canonical = canonical

    def run_network(self, crop: Array) -> tuple[Array, float]:
        """Return the landmarks in crop pixels, and the logit that the crop shows a face."""
        self._network.setInput(cv2.dnn.blobFromImage(crop, 1 / 255))
        landmarks, presence = self._network.forward(["conv2d_21", "conv2d_31"])
        # The model puts the first pixel's centre at 0.5; OpenCV puts it at 0.
        return landmarks.reshape(LANDMARK_COUNT, 3) - (0.5, 0.5, 0), float(presence.item())

    def confirm_face(self, image: Array, detection: Frame) -> Frame | None:
        """Return a tighter frame around the detected face, or None if it is not a face."""
        frame = detection.scale(CROP_MARGIN)
        points, presence = self.run_network(standardise_colour(frame.crop_image(image, INPUT_SIZE)))
        if presence < MIN_PRESENCE_LOGIT:
            return None
        return self.fit_frame(map_landmarks_to_photo(points, frame))

    def locate_landmarks(self, image: Array, face_frame: Frame) -> tuple[Array, float]:
        """Return 468 x 3 landmarks in photo pixels, and the logit that they lie on a face."""
        rough_points, _ = self._run_mirrored_pair(image, face_frame.scale(CROP_MARGIN))
        crop_frames = [
            self.fit_frame(rough_points).scale(margin) for margin in AVERAGED_CROP_MARGINS
        ]
        passes = [self._run_mirrored_pair(image, crop_frame) for crop_frame in crop_frames]
        points, presences = zip(*passes, strict=True)
        return np.mean(points, axis=0), float(np.mean(presences))

    def fit_frame(self, points: Array) -> Frame:
        """Return the smallest upright square around the landmarks."""
        is_right = self._canonical.points[:, 0] > 0
        across = (points - points[self._canonical.mirror_indices])[is_right].sum(axis=0)
        roll = float(np.arctan2(across[1], across[0]))
        rotation = create_rotation(roll)
        upright = points[:, :2] @ rotation
        centre = rotation @ (upright.min(axis=0) + upright.max(axis=0)) / 2
        return Frame(centre, float(np.ptp(upright, axis=0).max()), roll)

    def _run_mirrored_pair(self, image: Array, frame: Frame) -> tuple[Array, float]:
        crop = standardise_colour(frame.crop_image(image, INPUT_SIZE))
        direct, direct_presence = self.run_network(crop)
        mirrored, mirrored_presence = self.run_network(cv2.flip(crop, 1))
        mirrored[:, 0] = INPUT_SIZE - 1 - mirrored[:, 0]
        mean = (direct + mirrored[self._canonical.mirror_indices]) / 2
        return map_landmarks_to_photo(mean, frame), (direct_presence + mirrored_presence) / 2

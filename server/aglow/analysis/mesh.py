"""MediaPipe's face mesh: 468 landmarks from a crop around one face."""

from pathlib import Path

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.canonical_face import LANDMARK_COUNT
from aglow.analysis.detector import Detection
from aglow.analysis.model_files import MESH_FILE

INPUT_SIZE = 192
CROP_MARGIN = 1.5


class FaceMesh:
    def __init__(self, models_directory: Path) -> None:
        path = MESH_FILE.get_verified_path(models_directory)
        self._network = cv2.dnn.readNetFromTFLite(str(path), engine=cv2.dnn.ENGINE_CLASSIC)

    def run_network(self, crop: Array) -> tuple[Array, float]:
        """Return the landmarks in crop pixels, and the logit that the crop shows a face."""
        self._network.setInput(cv2.dnn.blobFromImage(crop, 1 / 255))
        landmarks, presence = self._network.forward(["conv2d_21", "conv2d_31"])
        return landmarks.reshape(LANDMARK_COUNT, 3).astype(float), float(presence.item())

    def locate_landmarks(self, image: Array, detection: Detection) -> tuple[Array, float]:
        """Return the landmarks in photo pixels, and the logit that the detection is a face."""
        scale = detection.size * CROP_MARGIN / INPUT_SIZE
        cosine, sine = np.cos(detection.roll), np.sin(detection.roll)
        linear = scale * np.array([[cosine, -sine], [sine, cosine]])
        offset = detection.centre - linear @ np.full(2, INPUT_SIZE / 2)
        crop = cv2.warpAffine(
            image,
            np.column_stack([linear, offset]),
            (INPUT_SIZE, INPUT_SIZE),
            flags=cv2.INTER_LINEAR | cv2.WARP_INVERSE_MAP,
        )
        landmarks, presence = self.run_network(crop)
        points = np.column_stack([landmarks[:, :2] @ linear.T + offset, landmarks[:, 2] * scale])
        return points, presence

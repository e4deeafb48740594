"""MediaPipe's short-range face detector."""

from pathlib import Path

import cv2
import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.frame import Frame
from aglow.analysis.model_files import DETECTOR_FILE

INPUT_SIZE = 128
THUMBNAIL_SIZE = 2 * INPUT_SIZE
ANCHOR_GRIDS = ((16, 2), (8, 6))  # (cells per side, anchors per cell)
MIN_LOGIT = 0.0


def create_anchors() -> Array:
    return np.array(
        [
            ((column + 0.5) * INPUT_SIZE / cell_count, (row + 0.5) * INPUT_SIZE / cell_count)
            for cell_count, anchor_count in ANCHOR_GRIDS
            for row in range(cell_count)
            for column in range(cell_count)
            for _ in range(anchor_count)
        ]
    )


class FaceDetector:
    def __init__(self, models_directory: Path) -> None:
        path = DETECTOR_FILE.get_verified_path(models_directory)
        self._network = cv2.dnn.readNetFromTFLite(str(path), engine=cv2.dnn.ENGINE_CLASSIC)
        self._anchors = create_anchors()

    def run_network(self, square: Array) -> tuple[Array, Array]:
        """Return each anchor's logit and offsets for an RGB image of INPUT_SIZE a side."""
        self._network.setInput(cv2.dnn.blobFromImage(square, 1 / 127.5, mean=(127.5,) * 3))
        logits, offsets = self._network.forward(["classificators", "regressors"])
        return logits.reshape(-1), offsets.reshape(len(self._anchors), -1)

    def detect_faces(self, image: Array, search_frame: Frame) -> list[Frame]:
        """Return the faces within an upright search_frame of an RGB image, largest first."""
        thumbnail = search_frame.crop_image(image, THUMBNAIL_SIZE)
        square = cv2.resize(thumbnail, (INPUT_SIZE, INPUT_SIZE), interpolation=cv2.INTER_AREA)
        # Full brightness lets the detector find a face in a dim room.
        gain = 255 / max(float(np.percentile(square, 99)), 1.0)
        logits, offsets = self.run_network(cv2.convertScaleAbs(square, alpha=gain))
        is_face = logits > MIN_LOGIT
        logits, offsets = logits[is_face], offsets[is_face].astype(float)
        centres = search_frame.map_to_photo(offsets[:, :2] + self._anchors[is_face], INPUT_SIZE)
        sizes = offsets[:, 2] * search_frame.size / INPUT_SIZE
        eye_vectors = offsets[:, 6:8] - offsets[:, 4:6]
        detections = merge_candidates(logits, centres, sizes, eye_vectors)
        return sorted(detections, key=lambda detection: -detection.size)


def merge_candidates(
    logits: Array, centres: Array, sizes: Array, eye_vectors: Array
) -> list[Frame]:
    """Average the overlapping candidates of each face, weighted by confidence."""
    weights = 1 / (1 + np.exp(-logits))
    detections = []
    while weights.any():
        best = weights.argmax()
        is_overlapping = np.linalg.norm(centres - centres[best], axis=1) <= abs(sizes[best]) / 2
        shares = weights * is_overlapping / weights[is_overlapping].sum()
        eye_x, eye_y = shares @ eye_vectors
        roll = float(np.arctan2(eye_y, eye_x))
        detections.append(Frame(shares @ centres, float(shares @ sizes), roll))
        weights[is_overlapping] = 0
    return detections

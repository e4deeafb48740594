"""MediaPipe's canonical 3D face, the reference for head pose and mirroring."""

from dataclasses import dataclass
from pathlib import Path

import numpy as np

from aglow.analysis.arrays import Array
from aglow.analysis.model_files import CANONICAL_FACE_FILE

LANDMARK_COUNT = 468
VALUES_PER_VERTEX = 5  # x, y, z, u, v
# The file is a protocol buffer pinned by its hash; each float follows a one-byte field tag.
VERTEX_BUFFER_OFFSET = 8
TAGGED_FLOAT = np.dtype([("tag", "u1"), ("value", "<f4")])
MIRROR_X = np.array([-1, 1, 1])


@dataclass(frozen=True)
class CanonicalFace:
    points: Array  # 468 x 3 millimetres; x points right, y down and z away from the camera
    mirror_indices: Array  # each landmark's counterpart on the other side of the face


def load_canonical_face(models_directory: Path) -> CanonicalFace:
    content = CANONICAL_FACE_FILE.get_verified_path(models_directory).read_bytes()
    value_count = LANDMARK_COUNT * VALUES_PER_VERTEX
    values = np.frombuffer(content, TAGGED_FLOAT, value_count, VERTEX_BUFFER_OFFSET)["value"]
    points = values.reshape(LANDMARK_COUNT, VALUES_PER_VERTEX)[:, :3] * (10.0, -10.0, -10.0)
    distances = np.linalg.norm(points[:, None] - points * MIRROR_X, axis=2)
    return CanonicalFace(points, distances.argmin(axis=1))

"""The MediaPipe files that the analysis needs, and where the npm package keeps them."""

import hashlib
from dataclasses import dataclass
from pathlib import Path

from pydantic_settings import BaseSettings

from aglow.core.settings import DEFAULT_MODELS_DIRECTORY

INSTALL_COMMAND = (
    "python -m aglow.analysis.install_models "
    "node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
)


class ModelSettings(BaseSettings):
    """The one setting of the commands that run without a database."""

    models_directory: Path = DEFAULT_MODELS_DIRECTORY


class ModelsNotInstalledError(Exception):
    def __init__(self, path: Path) -> None:
        super().__init__(f"model file {path} is missing or damaged; run `{INSTALL_COMMAND}`")


@dataclass(frozen=True)
class ModelFile:
    name: str
    byte_range: slice  # within the data file of @mediapipe/face_mesh 0.4.1657299874
    sha256: str

    def has_expected_hash(self, content: bytes) -> bool:
        return hashlib.sha256(content).hexdigest() == self.sha256

    def is_installed(self, models_directory: Path) -> bool:
        path = models_directory / self.name
        return path.is_file() and self.has_expected_hash(path.read_bytes())

    def get_verified_path(self, models_directory: Path) -> Path:
        path = models_directory / self.name
        if not self.is_installed(models_directory):
            raise ModelsNotInstalledError(path)
        return path


DETECTOR_FILE = ModelFile(
    "face_detection_short_range.tflite",
    slice(3_757_224, 3_986_256),
    "3bc182eb9f33925d9e58b5c8d59308a760f4adea8f282370e428c51212c26633",
)
MESH_FILE = ModelFile(
    "face_landmark.tflite",
    slice(2_495_952, 3_737_848),
    "c603fa6149219a3e9487dc9abd7a0c24474c77263273d24868378cdf40aa26d1",
)
CANONICAL_FACE_FILE = ModelFile(
    "geometry_pipeline_metadata_landmarks.binarypb",
    slice(3_737_848, 3_757_224),
    "bdbcda96dfcb7da883da124aaa2c55dee49770d934f0fcc71747f8c21bdc75b4",
)
MODEL_FILES = (DETECTOR_FILE, MESH_FILE, CANONICAL_FACE_FILE)

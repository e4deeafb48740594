"""Extract the face models from the data file of @mediapipe/face_mesh into MODELS_DIRECTORY."""

import argparse
import os
import sys
from pathlib import Path

from aglow.analysis.model_files import MODEL_FILES, ModelSettings


def install_models(data_file: Path, models_directory: Path) -> None:
    """Write each missing or damaged model file. Raises ValueError on a SHA-256 mismatch."""
    missing_files = [file for file in MODEL_FILES if not file.is_installed(models_directory)]
    if not missing_files:
        return
    packed_assets = data_file.read_bytes()
    models_directory.mkdir(parents=True, exist_ok=True)
    for file in missing_files:
        content = packed_assets[file.byte_range]
        if not file.has_expected_hash(content):
            raise ValueError(f"{file.name} in {data_file} does not have SHA-256 {file.sha256}")
        # The rename keeps a concurrently starting worker from reading a partial file.
        temporary_path = models_directory / f"{file.name}.{os.getpid()}.tmp"
        temporary_path.write_bytes(content)
        temporary_path.replace(models_directory / file.name)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("data_file", type=Path, help="face_mesh_solution_packed_assets.data")
    arguments = parser.parse_args()
    try:
        install_models(arguments.data_file, ModelSettings().models_directory)
    except (OSError, ValueError) as error:
        sys.exit(f"cannot install the face models: {error}")


if __name__ == "__main__":
    main()

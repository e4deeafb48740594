import json
import subprocess
import sys
from pathlib import Path

import pytest

from aglow.analysis.install_models import install_models
from aglow.analysis.mesh_analyser import MeshAnalyser
from aglow.analysis.model_files import MESH_FILE, MODEL_FILES, ModelsNotInstalledError
from tests.support.portraits import PORTRAIT_PATH

SERVER_DIRECTORY = Path(__file__).resolve().parents[2]
DATA_FILE = (
    SERVER_DIRECTORY.parent
    / "node_modules/@mediapipe/face_mesh/face_mesh_solution_packed_assets.data"
)


def test_installing_writes_every_model_file(tmp_path):
    install_models(DATA_FILE, tmp_path / "models")

    assert all(file.is_installed(tmp_path / "models") for file in MODEL_FILES)


def test_installing_replaces_a_damaged_file(tmp_path):
    (tmp_path / MESH_FILE.name).write_bytes(b"damaged")

    install_models(DATA_FILE, tmp_path)

    assert MESH_FILE.is_installed(tmp_path)


def test_installing_from_another_file_fails(tmp_path):
    with pytest.raises(ValueError, match="SHA-256"):
        install_models(PORTRAIT_PATH, tmp_path)


def test_starting_without_models_names_the_command(tmp_path):
    with pytest.raises(ModelsNotInstalledError, match=r"aglow\.analysis\.install_models"):
        MeshAnalyser(tmp_path)


def test_the_analysis_command_prints_one_line_for_each_photo(tmp_path):
    photos = [PORTRAIT_PATH, __file__, tmp_path / "missing.jpg"]

    output = subprocess.check_output(
        [sys.executable, "-m", "aglow.analysis", *photos], cwd=SERVER_DIRECTORY
    )

    lines = [json.loads(line) for line in output.splitlines()]
    assert [(line["status"], line.get("errorReason")) for line in lines] == [
        ("done", None),
        ("rejected", "photo_unsupported_format"),
        ("failed", "file_unreadable"),
    ]

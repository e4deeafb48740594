"""Loads the analyser on first use, so that only a process that runs jobs holds the models."""

from collections.abc import Callable
from functools import cache
from pathlib import Path

from aglow.analysis.interface import Analyser


def create_analyser_loader(models_directory: Path) -> Callable[[], Analyser]:
    @cache
    def get_analyser() -> Analyser:
        # The import loads OpenCV, which the API and the worker's parent process never need.
        from aglow.analysis.mesh_analyser import MeshAnalyser

        return MeshAnalyser(models_directory)

    return get_analyser

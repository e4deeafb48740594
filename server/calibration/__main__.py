"""Fit aglow/analysis/calibration.npz on real retakes, and print its cross-validation."""

import argparse
from pathlib import Path

from aglow.analysis.calibration import save_calibration
from aglow.analysis.interface import PhotoRejectedError
from aglow.analysis.measurements import Measurements
from aglow.analysis.mesh_analyser import MeshAnalyser
from aglow.analysis.model_files import ModelSettings
from aglow.analysis.photo import normalise_photo
from calibration.fitting import fit_calibration
from calibration.validation import print_cross_validation


def measure_person(analyser: MeshAnalyser, directory: Path) -> list[Measurements]:
    photos = []
    for path in sorted(directory.iterdir()):
        try:
            _, measurements = analyser.measure_photo(normalise_photo(path.read_bytes()))
        except PhotoRejectedError as error:
            print(f"skipped {path}: {error.reason}")
        else:
            photos.append(measurements)
    return photos


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m calibration", description=__doc__)
    parser.add_argument(
        "directories",
        nargs="+",
        type=Path,
        metavar="DIRECTORY",
        help="a set of photos, with one subdirectory for each person",
    )
    directories = parser.parse_args().directories
    analyser = MeshAnalyser(ModelSettings().models_directory)
    people_by_set = {
        directory.name: [measure_person(analyser, path) for path in sorted(directory.iterdir())]
        for directory in directories
    }
    print_cross_validation(people_by_set)
    all_people = [person for people in people_by_set.values() for person in people]
    save_calibration(fit_calibration(all_people))


if __name__ == "__main__":
    main()

"""Analyse photos as the API does, and print one JSON line for each."""

import argparse
import json
import sys
from pathlib import Path

from aglow.analysis.interface import Analyser, AnalysisProfile, PhotoRejectedError
from aglow.analysis.mesh_analyser import MeshAnalyser
from aglow.analysis.model_files import ModelSettings, ModelsNotInstalledError
from aglow.analysis.photo import InvalidPhotoError, normalise_photo
from aglow.analysis.runner import AnalysisFailedError, run_analysis


def analyse_file(analyser: Analyser, path: Path) -> dict[str, object]:
    try:
        result = run_analysis(analyser, normalise_photo(path.read_bytes()), AnalysisProfile())
    except OSError as error:
        return {"status": "failed", "errorReason": "file_unreadable", "message": str(error)}
    except InvalidPhotoError as error:
        return {"status": "rejected", "errorReason": error.code, "message": str(error)}
    except PhotoRejectedError as error:
        return {"status": "rejected", "errorReason": error.reason, "message": str(error)}
    except AnalysisFailedError as error:
        return {"status": "failed", "errorReason": "analysis_failed", "message": str(error)}
    return {"status": "done", **result.model_dump(mode="json")}


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m aglow.analysis", description=__doc__)
    parser.add_argument("photos", nargs="+", type=Path, metavar="PHOTO")
    arguments = parser.parse_args()
    try:
        analyser = MeshAnalyser(ModelSettings().models_directory)
    except ModelsNotInstalledError as error:
        sys.exit(str(error))
    for path in arguments.photos:
        print(json.dumps(analyse_file(analyser, path)))


if __name__ == "__main__":
    main()

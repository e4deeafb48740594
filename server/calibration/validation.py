"""Cross-validate the calibration: each person is scored by constants fitted on other people."""

import numpy as np

from aglow.analysis.schemas import ChangeThresholds
from aglow.analysis.scores import compute_change_thresholds, compute_scores
from calibration.fitting import People, fit_calibration, get_pair_indices, get_score_row

FOLD_COUNT = 5


def print_cross_validation(people_by_set: dict[str, People]) -> None:
    def select_training_people(fold: int) -> People:
        return [
            person
            for people in people_by_set.values()
            for index, person in enumerate(people)
            if index % FOLD_COUNT != fold
        ]

    calibrations = [fit_calibration(select_training_people(fold)) for fold in range(FOLD_COUNT)]
    for set_name, people in people_by_set.items():
        score_rows, threshold_rows = [], []
        for index, person in enumerate(people):
            calibration = calibrations[index % FOLD_COUNT]
            for photo in person:
                scores = compute_scores(photo, calibration)
                thresholds = compute_change_thresholds(photo, scores, calibration)
                score_rows.append(get_score_row(scores))
                threshold_rows.append(list(thresholds.model_dump().values()))
        pairs = get_pair_indices(people)
        differences = np.subtract(*np.array(score_rows)[pairs])
        is_change = np.abs(differences) >= np.array(threshold_rows)[pairs].max(axis=0)
        iccs = 1 - np.mean(differences**2, axis=0) / 2 / np.var(score_rows, axis=0)
        print(f"{set_name}: {len(differences)} retakes, {is_change.any(axis=1).mean():.1%} changed")
        for column, name in enumerate(ChangeThresholds.model_fields):
            print(
                f"  {name:<16} ICC {iccs[column]:.2f}, {is_change[:, column].mean():.1%} changed, "
                f"median threshold {np.median(threshold_rows, axis=0)[column]:.0f}"
            )

import json
from pathlib import Path

import pytest

from aglow.analysis.changes import find_mismatch, get_change_direction
from aglow.analysis.schemas import CaptureConditions, ChangeThresholds
from aglow.core.schemas import ApiModel

TABLE = json.loads(Path(__file__).with_name("score_change_cases.json").read_text())


class JawlineScan(ApiModel):
    analysis_version: int
    jawline: int
    conditions: CaptureConditions
    change_thresholds: ChangeThresholds


def create_scan(overrides):
    fields = TABLE["defaults"] | overrides
    thresholds = dict.fromkeys(ChangeThresholds.model_fields, fields["threshold"])
    return JawlineScan(**fields, conditions=fields, change_thresholds=thresholds)


@pytest.mark.parametrize("case", TABLE["cases"], ids=lambda case: case["name"])
def test_the_change_rule(case):
    before, after = create_scan(case["before"]), create_scan(case["after"])

    assert get_change_direction(before, after, "jawline") == case["direction"]
    assert find_mismatch(before, after) == case["mismatch"]

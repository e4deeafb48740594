from unittest.mock import patch

import pytest
from sqlalchemy import update

from aglow.analysis.interface import ANALYSIS_VERSION, PhotoRejectedError, RejectionReason
from aglow.scans import remeasuring
from aglow.scans.models import Scan
from aglow.scans.remeasuring import remeasure_outdated_scans
from tests.support.scans import get_scan, upload_photo

VERSION_1_COLUMNS = {
    "analysis_version": 1,
    "attempted_version": 1,
    "skin_clarity": 41,
    **dict.fromkeys(
        ("second_face_shape", "face_proportions", "findings", "landmarks", "conditions")
    ),
}


@pytest.fixture
def create_old_scan(client, premium_member, run_jobs, job_context, analyser):
    def create_old_scan(**columns):
        scan_id = upload_photo(client, premium_member).json()["id"]
        run_jobs()
        with job_context.begin_transaction() as session:
            session.execute(update(Scan).filter_by(id=scan_id).values(VERSION_1_COLUMNS | columns))
        analyser.analyse.reset_mock()
        return scan_id

    return create_old_scan


@pytest.fixture
def fetch_scan(client, premium_member):
    return lambda scan_id: get_scan(client, premium_member, scan_id)


def test_a_version_1_result_still_opens(create_old_scan, fetch_scan):
    scan = fetch_scan(create_old_scan())

    assert scan["skinClarity"] == 41
    assert scan["findings"] is None


def test_an_old_photo_gets_the_current_result(create_old_scan, fetch_scan, job_context):
    scan_id = create_old_scan()

    remeasure_outdated_scans(job_context)

    scan = fetch_scan(scan_id)
    assert scan["analysisVersion"] == ANALYSIS_VERSION
    assert scan["skinClarity"] > 41


def test_a_photo_that_is_now_rejected_keeps_its_result(
    create_old_scan, fetch_scan, job_context, analyser
):
    scan_id = create_old_scan()
    analyser.analyse.side_effect = PhotoRejectedError(RejectionReason.FACE_COVERED)

    remeasure_outdated_scans(job_context)

    scan = fetch_scan(scan_id)
    assert scan["status"] == "done"
    assert scan["skinClarity"] == 41


def test_a_photo_that_kills_the_worker_is_tried_once(create_old_scan, job_context, analyser):
    create_old_scan()
    analyser.analyse.side_effect = SystemExit
    with pytest.raises(SystemExit):
        remeasure_outdated_scans(job_context)

    remeasure_outdated_scans(job_context)

    assert analyser.analyse.call_count == 1


def test_a_missing_photo_does_not_hold_up_the_others(create_old_scan, fetch_scan, job_context):
    scan_id = create_old_scan()
    create_old_scan(photo_path="photos/missing.jpg")

    remeasure_outdated_scans(job_context)

    assert fetch_scan(scan_id)["analysisVersion"] == ANALYSIS_VERSION


def test_a_storage_outage_only_delays_it(create_old_scan, fetch_scan, job_context, photo_store):
    scan_id = create_old_scan()
    photo_store.get.side_effect = ConnectionError
    with pytest.raises(ConnectionError):
        remeasure_outdated_scans(job_context)
    photo_store.get.side_effect = None

    remeasure_outdated_scans(job_context)

    assert fetch_scan(scan_id)["analysisVersion"] == ANALYSIS_VERSION


def test_one_run_measures_one_batch_of_the_newest(create_old_scan, fetch_scan, job_context):
    scan_ids = [create_old_scan(), create_old_scan()]

    with patch.object(remeasuring, "BATCH_SIZE", 1):
        remeasure_outdated_scans(job_context)

    assert [fetch_scan(each)["analysisVersion"] for each in scan_ids] == [1, ANALYSIS_VERSION]


def test_a_new_scan_keeps_the_members_face_shape(
    create_old_scan, fetch_scan, client, premium_member, run_jobs
):
    measured_shape = fetch_scan(create_old_scan())["faceShape"]
    create_old_scan(face_shape="square")

    scan_id = upload_photo(client, premium_member).json()["id"]
    run_jobs()

    scan = fetch_scan(scan_id)
    assert scan["faceShape"] == "square"
    assert scan["secondFaceShape"] == measured_shape

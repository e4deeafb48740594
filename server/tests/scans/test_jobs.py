from datetime import timedelta
from unittest.mock import DEFAULT

import pytest
import time_machine
from sqlalchemy import delete

from aglow.accounts.models import User
from aglow.analysis.interface import AnalysisProfile
from aglow.core.clock import get_now
from aglow.scans.jobs import MAX_ANALYSIS_START_COUNT, analyse_scan, republish_stale_scans
from tests.support.scans import create_blank_image, get_scan, get_scans_left, upload_photo


@pytest.fixture
def scan_id(client, member):
    return upload_photo(client, member).json()["id"]


@pytest.fixture
def rejected_scan_id(client, member, run_jobs):
    scan_id = upload_photo(client, member, create_blank_image()).json()["id"]
    run_jobs()
    return scan_id


@pytest.fixture
def failed_scan_id(scan_id, analyser, run_jobs):
    analyser.analyse.side_effect = RuntimeError
    run_jobs()
    analyser.analyse.side_effect = None
    return scan_id


@pytest.fixture
def republish_later(job_context):
    with time_machine.travel(get_now()) as clock:

        def republish_later():
            clock.shift(timedelta(seconds=15))
            republish_stale_scans(job_context)

        yield republish_later


def kill_worker_mid_scan(analyser, run_jobs):
    analyser.analyse.side_effect = SystemExit
    with pytest.raises(SystemExit):
        run_jobs()
    analyser.analyse.side_effect = None


def test_portrait_gets_a_result(client, member, scan_id, run_jobs):
    run_jobs()

    scan = get_scan(client, member, scan_id)
    assert scan["status"] == "done"
    assert all(0 <= scan[name] <= 100 for name in ("skinClarity", "jawline", "potentialScore"))
    assert len(scan["improvements"]) >= 3
    assert scan["geometry"]["jawLine"]


def test_analyser_receives_the_members_profile(client, create_member, analyser, run_jobs):
    minor = create_member(birth_year=get_now().year - 15, goals=["habits"], skin_type="oily")
    upload_photo(client, minor)

    run_jobs()

    assert analyser.analyse.call_args.args[1] == AnalysisProfile(("habits",), "oily", True)


def test_photo_without_a_face_is_rejected_with_its_reason(client, member, rejected_scan_id):
    scan = get_scan(client, member, rejected_scan_id)

    assert (scan["status"], scan["errorReason"]) == ("rejected", "no_face")


def test_rejected_photo_is_not_kept(client, member, rejected_scan_id, photo_store):
    assert get_scan(client, member, rejected_scan_id)["photoUrl"] is None
    assert photo_store.list_keys("photos/") == []


def test_rejected_scan_is_refunded(client, member, rejected_scan_id):
    assert get_scans_left(client, member) == 1


def test_rejected_scan_is_final(client, member, rejected_scan_id):
    assert upload_photo(client, member, scan_id=rejected_scan_id).json()["status"] == "rejected"


def test_twenty_first_attempt_of_a_day_is_refused(client, member, run_jobs):
    for _ in range(20):
        assert upload_photo(client, member, create_blank_image()).status_code == 202
        run_jobs()

    response = upload_photo(client, member)

    assert (response.status_code, response.json()["code"]) == (429, "scan_attempt_limit")


def test_two_invalid_responses_fail_the_scan(client, member, scan_id, analyser, run_jobs):
    analyser.analyse.side_effect = [{}, {}]

    run_jobs()

    scan = get_scan(client, member, scan_id)
    assert (scan["status"], scan["errorReason"]) == ("failed", "analysis_failed")


def test_storage_outage_fails_the_scan(client, member, scan_id, photo_store, run_jobs):
    photo_store.get.side_effect = OSError

    run_jobs()

    assert get_scan(client, member, scan_id)["status"] == "failed"


def test_failed_scan_is_refunded(client, member, failed_scan_id):
    assert get_scans_left(client, member) == 1


def test_failed_scan_is_retried_under_its_id(client, member, failed_scan_id, run_jobs):
    upload_photo(client, member, scan_id=failed_scan_id)
    run_jobs()

    scan = get_scan(client, member, failed_scan_id)
    assert (scan["status"], scan["errorReason"]) == ("done", None)
    assert get_scans_left(client, member) == 0


def test_repeated_message_analyses_once(scan_id, analyser, job_context, run_jobs):
    run_jobs()

    analyse_scan(job_context, scan_id)

    assert analyser.analyse.call_count == 1


def test_overlapping_analyses_refund_once(
    client, premium_member, analyser, run_jobs, republish_later
):
    upload_photo(client, premium_member)
    run_jobs()

    def let_another_worker_finish(*arguments):
        analyser.analyse.side_effect = None
        republish_later()
        run_jobs()
        return DEFAULT

    analyser.analyse.side_effect = let_another_worker_finish
    upload_photo(client, premium_member, create_blank_image())
    run_jobs()

    assert get_scans_left(client, premium_member) == 2


def test_recent_scan_is_not_republished(scan_id, job_context, job_queue):
    job_queue.pending.clear()

    republish_stale_scans(job_context)

    assert job_queue.pending == []


def test_scan_whose_message_was_lost_finishes(
    client, member, scan_id, job_queue, run_jobs, republish_later
):
    job_queue.pending.clear()

    republish_later()
    run_jobs()

    assert get_scan(client, member, scan_id)["status"] == "done"


def test_scan_whose_worker_died_finishes(
    client, member, scan_id, analyser, run_jobs, republish_later
):
    kill_worker_mid_scan(analyser, run_jobs)

    republish_later()
    run_jobs()

    assert get_scan(client, member, scan_id)["status"] == "done"


def test_scan_that_keeps_killing_the_worker_fails(
    client, member, scan_id, analyser, run_jobs, republish_later
):
    for _ in range(MAX_ANALYSIS_START_COUNT):
        kill_worker_mid_scan(analyser, run_jobs)
        republish_later()

    run_jobs()

    assert get_scan(client, member, scan_id)["status"] == "failed"


def test_scan_deleted_during_its_analysis_stays_deleted(
    client, member, scan_id, analyser, run_jobs, photo_store
):
    def delete_scan(*arguments):
        client.delete(f"/scans/{scan_id}", headers=member.headers)
        return DEFAULT

    analyser.analyse.side_effect = delete_scan

    run_jobs()

    assert get_scan(client, member, scan_id)["code"] == "not_found"
    assert photo_store.list_keys("photos/") == []


def test_job_of_a_deleted_account_does_nothing(scan_id, session, analyser, run_jobs):
    session.execute(delete(User))
    session.commit()

    run_jobs()

    assert analyser.analyse.call_count == 0

"""The photo storage or the mail server is away."""

from aglow.core.clock import get_now
from dev.processes import wait_until
from tests.support.accounts import find_code, request_code, verify_code
from tests.support.scans import get_scans_left, upload_photo
from tests.support.system import (
    finish_scan,
    get_error,
    list_photo_keys,
    start_scan,
    sum_samples,
    wait_for_final_status,
    wait_for_log_events,
    wait_for_mail_texts,
    wait_for_readiness,
    wait_until_erased,
    wait_until_no_photo_is_orphaned,
)


def test_upload_without_storage_is_refused_and_costs_nothing(stack, client, member):
    stack.minio.kill()

    response = upload_photo(client, member)

    assert get_error(response) == (503, "storage_unavailable")
    assert get_scans_left(client, member) == 1


def test_api_stays_ready_without_storage(stack, client):
    stack.minio.kill()

    wait_for_readiness(client, "degraded", ["storage"])


def test_scan_that_cannot_read_its_photo_is_refunded_and_can_be_retried(
    stack, worker, client, member, report_recovery_time
):
    with worker.pause():
        scan_id = start_scan(client, member)
        stack.minio.kill()
    assert wait_for_final_status(client, member, scan_id) == "failed"
    stack.minio.start()

    with report_recovery_time():
        start_scan(client, member, scan_id)
        assert wait_for_final_status(client, member, scan_id) == "done"
        wait_until_no_photo_is_orphaned(stack, member)


def test_deletions_without_storage_remove_the_photos_when_it_returns(
    stack, worker, client, create_member, report_recovery_time
):
    member, leaving_member = create_member(), create_member()
    scan_id = finish_scan(client, member)
    finish_scan(client, leaving_member)
    stack.minio.kill()
    client.delete(f"/scans/{scan_id}", headers=member.headers).raise_for_status()
    request_id = client.delete("/me", headers=leaving_member.headers).headers["X-Request-ID"]
    wait_for_log_events(worker, event="job_failed", request_id=request_id)
    stack.minio.start()

    with report_recovery_time():
        wait_until_no_photo_is_orphaned(stack, member)
        wait_until_erased(stack, leaving_member)

    assert list_photo_keys(stack, member) | list_photo_keys(stack, leaving_member) == set()


def test_code_requested_without_the_mail_server_arrives_once_when_it_returns(
    stack, worker, client, create_member, email, report_recovery_time
):
    create_member(email=email, email_confirmed_at=get_now())
    stack.mailpit.kill()
    request_id = request_code(client, email).headers["X-Request-ID"]
    wait_for_log_events(worker, event="job_failed", request_id=request_id)
    stack.mailpit.start()

    with report_recovery_time():
        [text] = wait_for_mail_texts(stack, email)

    assert verify_code(client, find_code(text), email=email).status_code == 200


def test_refused_mail_counts_as_a_failed_job_and_is_not_retried(
    stack, worker, client, create_member
):
    def count_failures():
        sample_name = "aglow_job_duration_seconds_count"
        return sum_samples(worker.url, sample_name, name="send_email_code", outcome="failed")

    previous_count = count_failures()
    email = create_member(email="refused@example.org").user.email

    request_code(client, email)

    assert wait_for_mail_texts(stack, email) == []
    wait_until(lambda: count_failures() > previous_count, "the failure is counted")

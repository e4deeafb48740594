"""A service keeps its connections open and answers nothing."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

from aglow.core.redis_clients import REDIS_TIMEOUT_SECONDS
from aglow.core.storage import STORAGE_THREAD_COUNT
from dev.processes import wait_until
from tests.support.accounts import request_code
from tests.support.scans import create_blank_image, upload_photo
from tests.support.system import (
    finish_scan,
    hold_scan_in_analysis,
    list_log_events,
    start_scan,
    wait_for_final_status,
    wait_until_erased,
)

UPLOAD_COUNT = 45


def test_scan_and_deletion_finish_while_mails_hang(stack, client, create_member):
    leaving_member = create_member()
    with stack.mailpit.pause():
        for _ in range(10):
            request_code(client, create_member().user.email).raise_for_status()

        finish_scan(client, create_member())
        client.delete("/me", headers=leaving_member.headers)
        wait_until_erased(stack, leaving_member)


def test_other_routes_answer_while_uploads_hang(stack, client, create_member, member, email):
    members = [create_member() for _ in range(UPLOAD_COUNT)]
    photo = create_blank_image(size=(64, 64))
    with ThreadPoolExecutor(UPLOAD_COUNT) as executor, stack.minio.pause():
        uploads = [executor.submit(upload_photo, client, uploader, photo) for uploader in members]
        wait_until(
            lambda: sum(item.done() for item in uploads) >= UPLOAD_COUNT - STORAGE_THREAD_COUNT,
            "the uploads that have no thread are refused",
        )

        assert client.get("/scans", headers=member.headers).status_code == 200
        assert request_code(client, email).status_code == 202


def test_upload_is_accepted_while_redis_hangs(stack, client, member, report_recovery_time):
    with stack.redis.pause():
        scan_id = start_scan(client, member)

    with report_recovery_time():
        assert wait_for_final_status(client, member, scan_id) == "done"


def test_scan_process_continues_after_a_job_ends_while_redis_hangs(
    stack, worker, client, premium_member
):
    restarts = list_log_events(worker, event="consumer_restarted", queue="scans")
    with ExitStack() as redis_pause:
        with hold_scan_in_analysis(stack, worker, client, premium_member) as scan_id:
            redis_pause.enter_context(stack.redis.pause())
        wait_for_final_status(client, premium_member, scan_id)
        # Every Redis command that follows the job times out.
        time.sleep(2 * REDIS_TIMEOUT_SECONDS)

    finish_scan(client, premium_member)

    assert list_log_events(worker, event="consumer_restarted", queue="scans") == restarts

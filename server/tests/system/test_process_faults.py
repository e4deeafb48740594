"""The API or the worker stops in the middle of a scan."""

import os
import signal
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from uuid import uuid4

from redis import Redis

from dev.processes import HOST, is_listening, wait_until
from tests.support.scans import get_scans_left, upload_photo
from tests.support.system import (
    expire_photo_reservations,
    finish_scan,
    hold_scan_in_analysis,
    list_log_events,
    list_photo_keys,
    lock_user_row,
    run_query,
    send_half_of_upload,
    start_scan,
    subscribe_to_events,
    wait_for_final_status,
    wait_for_log_events,
    wait_for_readiness,
    wait_until_no_photo_is_orphaned,
)


def test_scan_finishes_after_the_worker_is_killed(
    stack, worker, client, premium_member, report_recovery_time
):
    with hold_scan_in_analysis(stack, worker, client, premium_member) as scan_id:
        worker.kill_main_process()

    with report_recovery_time():
        worker.launch()
        status = wait_for_final_status(client, premium_member, scan_id)

    assert (status, get_scans_left(client, premium_member)) == ("done", 2)


def test_terminated_worker_finishes_its_scan_and_exits_cleanly(stack, worker, client, member):
    shutdown_count = len(list_log_events(worker, event="worker_stopping"))
    with hold_scan_in_analysis(stack, worker, client, member) as scan_id:
        worker.terminate()
        wait_until(
            lambda: len(list_log_events(worker, event="worker_stopping")) > shutdown_count,
            "the shutdown starts",
        )

    assert worker.wait_for_exit() == 0
    assert run_query(stack, "SELECT status FROM scans WHERE id = %s", scan_id) == ["done"]


def test_killed_process_of_a_queue_is_replaced(worker, client, member):
    start_events = wait_for_log_events(worker, event="consumer_started", queue="scans")
    os.kill(start_events[-1]["pid"], signal.SIGKILL)

    wait_for_log_events(worker, event="consumer_restarted", queue="scans", reason="exited")

    finish_scan(client, member)


def test_api_reports_a_worker_that_stopped_running_jobs(stack, worker, client):
    with worker.pause(), Redis(HOST, stack.redis.port) as redis:
        # Saves waiting for the heartbeat to expire.
        redis.pexpire("aglow:worker_heartbeat", 1, xx=True)

        wait_for_readiness(client, "degraded", ["worker"])


def test_upload_that_the_client_abandons_costs_nothing(stack, api, client, member):
    with send_half_of_upload(api, member, uuid4()):
        pass
    wait_for_log_events(api, route="/scans", status=400)

    assert (get_scans_left(client, member), list_photo_keys(stack, member)) == (1, set())


def test_terminated_api_finishes_the_upload_and_exits_cleanly(api, member):
    with (
        subscribe_to_events(api, member),
        send_half_of_upload(api, member, uuid4()) as finish_upload,
    ):
        api.terminate()
        wait_until(lambda: not is_listening(api.port), "the API refuses new connections")

        assert finish_upload() == 202
        assert api.wait_for_exit() == 0


def test_api_killed_between_storing_and_committing_leaves_one_charge_and_no_orphan(
    stack, api, client, premium_member, report_recovery_time
):
    scan_id = uuid4()
    query = "SELECT photo_path FROM photo_deletions WHERE strpos(photo_path, %s) > 0"
    with ThreadPoolExecutor() as executor, ExitStack() as cleanup:
        with stack.minio.pause():
            executor.submit(upload_photo, client, premium_member, scan_id=scan_id)
            user_id = str(premium_member.user.id)
            wait_until(lambda: run_query(stack, query, user_id), "the photo's key is reserved")
            cleanup.enter_context(lock_user_row(stack, premium_member))
        wait_until(lambda: list_photo_keys(stack, premium_member), "the photo is stored")
        api.kill()
    expire_photo_reservations(stack)
    api.start()

    with report_recovery_time():
        start_scan(client, premium_member, scan_id)
        status = wait_for_final_status(client, premium_member, scan_id)

    assert (status, get_scans_left(client, premium_member)) == ("done", 2)
    wait_until_no_photo_is_orphaned(stack, premium_member)

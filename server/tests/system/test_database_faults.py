"""PostgreSQL crashes and restarts."""

import json
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from aglow.core.clock import get_now
from dev.processes import wait_until
from tests.support.plans import create_tick
from tests.support.scans import get_scans_left
from tests.support.system import (
    connect_to_events,
    finish_scan,
    get_access_token,
    get_error,
    hold_scan_in_analysis,
    list_log_events,
    list_photo_keys,
    lock_user_row,
    make_scans_stale,
    receive_event,
    wait_for_blocked_queries,
    wait_for_final_status,
    wait_for_log_events,
    wait_until_erased,
)


def interrupt_with_crash(stack, member, send_request):
    """Crash PostgreSQL while the request is inside its transaction, then start it again."""
    with ThreadPoolExecutor() as executor, lock_user_row(stack, member):
        response = executor.submit(send_request)
        wait_for_blocked_queries(stack, 1)
        stack.postgres.kill()
        assert get_error(response.result()) == (503, "database_unavailable")
    stack.postgres.start()


def test_api_is_alive_but_not_ready_without_the_database(stack, client):
    stack.postgres.kill()

    assert client.get("/health").status_code == 200
    assert get_error(client.get("/ready")) == (503, "database_unavailable")


def test_websocket_asks_for_a_retry_without_the_database(stack, api, member):
    stack.postgres.kill()

    with connect_to_events(api) as websocket, pytest.raises(ConnectionClosed) as closure:
        websocket.send(json.dumps({"accessToken": get_access_token(member)}))
        receive_event(websocket)

    assert closure.value.rcvd.code == 1013


def test_scan_whose_result_was_lost_finishes_after_the_restart(
    stack, worker, client, premium_member, report_recovery_time
):
    with hold_scan_in_analysis(stack, worker, client, premium_member) as scan_id:
        failures = list_log_events(worker, event="job_failed", job="analyse_scan")
        stack.postgres.kill()
    wait_until(
        lambda: list_log_events(worker, event="job_failed", job="analyse_scan") != failures,
        "the job fails",
    )
    stack.postgres.start()
    make_scans_stale(stack)

    with report_recovery_time():
        status = wait_for_final_status(client, premium_member, scan_id)

    assert (status, get_scans_left(client, premium_member)) == ("done", 2)


def test_ticks_before_and_during_a_crash_are_each_applied_once(stack, client, member):
    scan_id = finish_scan(client, member)
    tasks = client.post(f"/scans/{scan_id}/plan", headers=member.headers).json()["tasks"]
    ticks = [create_tick(task, get_now().isoformat()) for task in tasks[:2]]

    def sync_ticks(ticks):
        return client.post("/tasks/sync", json={"ticks": ticks}, headers=member.headers)

    sync_ticks(ticks[:1])
    interrupt_with_crash(stack, member, partial(sync_ticks, ticks[1:]))

    results = sync_ticks(ticks).json()["results"]

    assert [result["status"] for result in results] == ["duplicate", "applied"]
    assert [result["task"]["done"] for result in results] == [True, True]


def test_messages_before_and_during_a_crash_are_each_stored_and_charged_once(stack, client, member):
    messages = [{"id": str(uuid4()), "text": "How much sunscreen do I need?"} for _ in range(2)]

    def send_message(message):
        return client.post("/chat", json=message, headers=member.headers)

    send_message(messages[0])
    interrupt_with_crash(stack, member, partial(send_message, messages[1]))

    replies = [send_message(message).json() for message in messages]

    assert [reply["usage"]["chatMessagesLeft"] for reply in replies] == [9, 8]
    assert len(client.get("/chat", headers=member.headers).json()["items"]) == 4


def test_deletion_accepted_before_a_crash_is_completed(
    stack, worker, client, member, report_recovery_time
):
    finish_scan(client, member)
    with worker.pause():
        request_id = client.delete("/me", headers=member.headers).headers["X-Request-ID"]
        stack.postgres.kill()
    wait_for_log_events(worker, event="job_failed", request_id=request_id)
    stack.postgres.start()

    with report_recovery_time():
        wait_until_erased(stack, member)

    assert list_photo_keys(stack, member) == set()

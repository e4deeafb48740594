"""Redis stops, and restarts without its queue."""

from uuid import uuid4

from tests.support.accounts import request_code
from tests.support.scans import get_scans_left
from tests.support.system import (
    get_error,
    make_scans_stale,
    receive_event,
    start_scan,
    subscribe_to_events,
    wait_for_event_subscriptions,
    wait_for_final_status,
    wait_for_mail_texts,
    wait_for_readiness,
    wait_until_erased,
)


def test_scans_finish_after_their_messages_are_lost(
    stack, worker, client, premium_member, report_recovery_time
):
    with worker.pause():
        # The paused worker's socket can take the first message; the second stays queued.
        scan_ids = [start_scan(client, premium_member) for _ in range(2)]
        stack.redis.kill()
        stack.redis.start()
    make_scans_stale(stack)

    with report_recovery_time():
        statuses = [wait_for_final_status(client, premium_member, scan_id) for scan_id in scan_ids]

    assert (statuses, get_scans_left(client, premium_member)) == (["done", "done"], 1)


def test_work_accepted_without_redis_is_done_when_it_returns(
    stack, client, create_member, email, report_recovery_time
):
    scanning_member, leaving_member = create_member(email=email), create_member()
    stack.redis.kill()
    scan_id = start_scan(client, scanning_member)
    request_code(client, email).raise_for_status()
    client.delete("/me", headers=leaving_member.headers).raise_for_status()
    stack.redis.start()
    make_scans_stale(stack)

    with report_recovery_time():
        assert wait_for_final_status(client, scanning_member, scan_id) == "done"
        assert len(wait_for_mail_texts(stack, email)) == 1
        wait_until_erased(stack, leaving_member)


def test_api_stays_ready_without_redis(stack, client):
    stack.redis.kill()

    wait_for_readiness(client, "degraded", ["redis", "worker"])


def test_chat_quota_holds_without_redis(stack, client, member):
    def send_message():
        message = {"id": str(uuid4()), "text": "How much sunscreen do I need?"}
        return client.post("/chat", json=message, headers=member.headers)

    stack.redis.kill()
    for _ in range(10):
        send_message().raise_for_status()

    assert get_error(send_message()) == (429, "chat_limit")


def test_open_websocket_gets_events_after_the_restart(stack, api, client, member):
    with subscribe_to_events(api, member) as websocket:
        stack.redis.kill()
        stack.redis.start()
        wait_for_event_subscriptions(stack, 1)

        scan_id = start_scan(client, member)

        assert receive_event(websocket)["scanId"] == scan_id

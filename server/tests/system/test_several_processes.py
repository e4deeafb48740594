"""Two API instances, one of them with two processes, and two workers."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack
from threading import Barrier
from uuid import uuid4

import pytest

from aglow.core.clock import get_now
from dev.processes import HOST, fetch_text, is_listening, wait_until
from tests.support.plans import create_tick
from tests.support.scans import DISTANT_FUTURE, get_scans_left, upload_photo
from tests.support.system import (
    create_client,
    expire_photo_reservations,
    fail_login,
    finish_scan,
    receive_event,
    start_scan,
    subscribe_to_events,
    sum_samples,
    wait_for_event_subscriptions,
    wait_for_final_status,
    wait_for_log_events,
    wait_until_no_photo_is_orphaned,
)
from tests.support.tcp import SilenceableProxy, serve_tcp

REQUEST_COUNT = 50
API_PROCESS_COUNT = 3


@pytest.fixture(scope="module")
def second_api(stack):
    second_api = stack.add_api(API_PROCESS_COUNT="2", LOGINS_PER_ADDRESS_PER_HOUR="10")
    yield second_api
    stack.remove(second_api)


@pytest.fixture(scope="module")
def redis_proxy(stack):
    return SilenceableProxy(stack.redis.port)


@pytest.fixture(scope="module", autouse=True)
def second_worker(stack, redis_proxy):
    with serve_tcp(redis_proxy.handle_connection) as port:
        second_worker = stack.add_worker(
            REDIS_URL=f"redis://{HOST}:{port}/0", WORKER_STALL_TIMEOUT_SECONDS="8"
        )
        yield second_worker
        stack.remove(second_worker)


@pytest.fixture(autouse=True)
def wait_for_api_processes(stack, second_api, start_processes):
    wait_for_event_subscriptions(stack, API_PROCESS_COUNT)


@pytest.fixture
def send_in_parallel(client, second_api):
    """Call `send_request(client)` REQUEST_COUNT times at once, half on each API instance."""

    def send_in_parallel(send_request):
        barrier = Barrier(REQUEST_COUNT)

        def send_with_the_others(client):
            barrier.wait()
            return send_request(client)

        with create_client(second_api) as second_client, ThreadPoolExecutor(REQUEST_COUNT) as pool:
            clients = [client, second_client] * (REQUEST_COUNT // 2)
            return list(pool.map(send_with_the_others, clients))

    return send_in_parallel


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def test_parallel_uploads_spend_exactly_the_quota(stack, client, premium_member, send_in_parallel):
    responses = send_in_parallel(lambda client: upload_photo(client, premium_member))

    assert count_status_codes(responses) == {202: 3, 429: 47}
    for scan_id in (response.json()["id"] for response in responses if response.is_success):
        assert wait_for_final_status(client, premium_member, scan_id) == "done"
    expire_photo_reservations(stack)
    wait_until_no_photo_is_orphaned(stack, premium_member)


def test_parallel_repeats_of_an_upload_are_one_scan(client, premium_member, send_in_parallel):
    scan_id = uuid4()

    responses = send_in_parallel(
        lambda client: upload_photo(client, premium_member, scan_id=scan_id)
    )

    assert count_status_codes(responses) == {202: 50}
    assert get_scans_left(client, premium_member) == 2


def test_parallel_messages_spend_exactly_the_quota(member, send_in_parallel):
    message = {"text": "How much sunscreen do I need?"}

    responses = send_in_parallel(
        lambda client: client.post("/chat", json=message, headers=member.headers)
    )

    assert count_status_codes(responses) == {200: 10, 429: 40}


def test_parallel_repeats_of_a_message_are_charged_once(member, send_in_parallel):
    message = {"id": str(uuid4()), "text": "How much sunscreen do I need?"}

    responses = send_in_parallel(
        lambda client: client.post("/chat", json=message, headers=member.headers)
    )

    assert {response.json()["usage"]["chatMessagesLeft"] for response in responses} == {9}


def test_parallel_requests_build_one_plan(client, member, send_in_parallel):
    path = f"/scans/{finish_scan(client, member)}/plan"

    responses = send_in_parallel(lambda client: client.post(path, headers=member.headers))

    assert len({response.json()["id"] for response in responses}) == 1


def test_parallel_repeats_of_a_tick_are_applied_once(client, member, send_in_parallel):
    plan = client.post(f"/scans/{finish_scan(client, member)}/plan", headers=member.headers).json()
    body = {"ticks": [create_tick(plan["tasks"][0], get_now().isoformat())]}

    responses = send_in_parallel(
        lambda client: client.post("/tasks/sync", json=body, headers=member.headers)
    )

    statuses = Counter(response.json()["results"][0]["status"] for response in responses)
    assert statuses == {"applied": 1, "duplicate": 49}


def test_parallel_deletions_close_the_account_once(member, send_in_parallel):
    responses = send_in_parallel(lambda client: client.delete("/me", headers=member.headers))

    assert count_status_codes(responses) == {202: 1, 401: 49}


def test_rate_limit_is_shared_by_the_processes(send_in_parallel):
    responses = send_in_parallel(lambda client: fail_login(client, "203.0.113.50"))

    assert count_status_codes(responses) == {401: 10, 429: 40}


def test_events_reach_every_websocket_of_their_member_and_no_other(
    api, second_api, client, create_member
):
    members = [create_member(premium_until=DISTANT_FUTURE) for _ in range(3)]
    with ExitStack() as cleanup:
        websockets = [
            (member, cleanup.enter_context(subscribe_to_events(instance, member)))
            for member in members
            for instance in (api, second_api)
        ]
        # A misdirected event of the first round would arrive ahead of a socket's second event.
        for _ in range(2):
            scan_ids = {member.user.id: start_scan(client, member) for member in members}

            for member, websocket in websockets:
                assert receive_event(websocket)["scanId"] == scan_ids[member.user.id]


def test_metrics_sum_the_processes_of_an_instance(second_api):
    with ThreadPoolExecutor(REQUEST_COUNT) as pool:
        list(pool.map(fetch_text, [f"{second_api.url}/terms"] * REQUEST_COUNT))

    def count_requests():
        name = "aglow_request_duration_seconds_count"
        return sum_samples(second_api.metrics_url, name, route="/terms", status="200")

    wait_until(lambda: count_requests() == REQUEST_COUNT, "every request is counted")


def test_worker_runs_jobs_again_after_its_connections_go_silent(second_worker, redis_proxy):
    def count_jobs():
        return sum_samples(second_worker.url, "aglow_job_duration_seconds_count")

    redis_proxy.silence_open_connections()

    wait_for_log_events(second_worker, event="consumer_restarted", queue="scans", reason="stalled")
    previous_count = count_jobs()
    wait_until(lambda: count_jobs() > previous_count, "the worker runs jobs again")


def test_children_of_a_killed_api_release_its_port(second_api):
    second_api.kill_main_process()

    assert not is_listening(second_api.port)

"""The production entry points while every service is up."""

import json
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

from aglow.core.clock import get_now
from dev.processes import HTTP_CLIENT
from tests.support.accounts import PASSWORD, find_code, request_code, sign_up, verify_code
from tests.support.scans import get_scan, upload_photo
from tests.support.system import (
    connect_to_events,
    fail_login,
    finish_scan,
    get_access_token,
    open_request,
    receive_event,
    start_scan,
    subscribe_to_events,
    sum_samples,
    wait_for_event_subscriptions,
    wait_for_log_events,
    wait_for_mail_texts,
    wait_for_readiness,
)


def test_api_is_ready(client):
    wait_for_readiness(client, "ok", [])


def test_scan_result_arrives_on_the_websocket(stack, api, client, member):
    wait_for_event_subscriptions(stack, 1)
    with subscribe_to_events(api, member) as websocket:
        scan_id = start_scan(client, member)

        event = receive_event(websocket)

    assert event == {"type": "scan_finished", "scanId": scan_id, "status": "done"}


def test_photo_is_served_by_its_signed_url(client, member):
    scan = get_scan(client, member, finish_scan(client, member))

    response = HTTP_CLIENT.get(scan["photoUrl"])

    assert (response.status_code, response.headers["Content-Type"]) == (200, "image/jpeg")


def test_mailed_code_signs_the_member_in(stack, client, create_member, email):
    create_member(email=email, email_confirmed_at=get_now())
    request_code(client, email)
    [text] = wait_for_mail_texts(stack, email)

    assert verify_code(client, find_code(text), email=email).status_code == 200


def test_request_id_links_the_response_to_the_api_and_worker_logs(api, worker, client, member):
    request_id = upload_photo(client, member).headers["X-Request-ID"]

    [api_event] = wait_for_log_events(api, request_id=request_id)
    [worker_event] = wait_for_log_events(worker, request_id=request_id)

    assert (api_event["route"], api_event["status"]) == ("/scans", 202)
    assert worker_event["event"] == "scan_finished"


def test_logs_hold_nothing_that_a_member_sent(stack, api, worker, client, member, email):
    marker = uuid4().hex
    tokens = sign_up(client, email=email).json()
    [mail_text] = wait_for_mail_texts(stack, email)
    client.post("/chat", json={"text": marker}, headers=member.headers)
    client.post("/auth/login", json={"email": marker})
    with subscribe_to_events(api, member):
        last_response = client.get(f"/{marker}", params={"token": marker})
    wait_for_log_events(api, request_id=last_response.headers["X-Request-ID"])

    logs = api.log_file.read_text() + worker.log_file.read_text()

    values = [marker, email, PASSWORD, tokens["accessToken"], get_access_token(member)]
    assert [value for value in [*values, mail_text.splitlines()[0]] if value in logs] == []


def test_worker_counts_the_jobs_of_its_pool_processes(worker, client, member):
    def count_analyses():
        return sum_samples(worker.url, "aglow_job_queue_seconds_count", name="analyse_scan")

    previous_count = count_analyses()

    finish_scan(client, member)

    assert count_analyses() > previous_count


def test_metrics_are_not_on_the_public_port(client):
    assert client.get("/metrics").status_code == 404


def test_login_limit_counts_the_address_that_the_proxy_saw(client):
    for index in range(10):
        # The first address is what a client claimed; the proxy appended the second.
        fail_login(client, f"198.51.100.{index}, 203.0.113.1")

    assert fail_login(client, "203.0.113.1").status_code == 429
    assert fail_login(client, "203.0.113.2").status_code == 401


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/chat", "body_too_large"), ("/scans", "photo_too_large")]
)
def test_declared_oversized_body_is_refused_before_it_is_sent(api, member, path, expected_code):
    headers = {"Content-Length": 2**30, "Content-Type": "multipart/form-data; boundary=b"}

    with open_request(api, path, headers | member.headers) as connection:
        response = connection.getresponse()

        assert (response.status, json.load(response)["code"]) == (413, expected_code)


def test_oversized_websocket_message_closes_the_connection(api):
    with connect_to_events(api) as websocket, pytest.raises(ConnectionClosed) as closure:
        websocket.send("x" * 5000)
        receive_event(websocket)

    assert closure.value.rcvd.code == 1009

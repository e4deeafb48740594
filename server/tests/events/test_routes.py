import time
from contextlib import contextmanager
from dataclasses import replace
from datetime import timedelta
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from aglow.accounts.models import User
from aglow.core.event_hub import get_event_channel, publish_event
from aglow.scans.schemas import ScanFinishedEvent
from tests.support.accounts import get_headers, log_in, sign_up
from tests.support.members import Member
from tests.support.scans import upload_photo


@pytest.fixture
def dependencies(dependencies):
    """Names this test's Redis connections, so that it can drop its own and no others."""
    settings = dependencies.settings
    redis_url = f"{settings.redis_url}?client_name={settings.redis_key_prefix}"
    return replace(dependencies, settings=settings.model_copy(update={"redis_url": redis_url}))


def count_subscriptions(job_context):
    channel = get_event_channel(job_context.dependencies.settings)
    return job_context.redis.pubsub_numsub(channel)[0][1]


def wait_until_subscribed(job_context):
    for _ in range(500):
        if count_subscriptions(job_context) > 0:
            return
        time.sleep(0.02)
    pytest.fail("the API did not subscribe to the event channel")


@pytest.fixture
def connect(client, job_context):
    @contextmanager
    def connect(member):
        wait_until_subscribed(job_context)
        with client.websocket_connect("/events") as websocket:
            websocket.send_json({"accessToken": member.headers["Authorization"].split()[1]})
            assert websocket.receive_json() == {"type": "ready"}
            yield websocket

    return connect


def publish_scan_event(job_context, member):
    event = ScanFinishedEvent(scan_id=uuid4(), status="done")
    publish_event(job_context.redis, job_context.dependencies.settings, member.user.id, event)
    return event.model_dump(mode="json")


def get_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


@pytest.mark.parametrize(
    "message", ['{"accessToken": "invalid"}', '{"accessToken": "\\ud800"}', "{}", "text", b"\x00"]
)
def test_first_message_without_a_valid_token_closes_the_socket(client, message):
    with client.websocket_connect("/events") as websocket:
        frame_type = "bytes" if isinstance(message, bytes) else "text"
        websocket.send({"type": "websocket.receive", frame_type: message})

        assert get_close_code(websocket) == 1008


def test_silent_socket_is_closed(client, monkeypatch):
    monkeypatch.setattr("aglow.events.routes.AUTHENTICATION_TIMEOUT_SECONDS", 0)

    with client.websocket_connect("/events") as websocket:
        assert get_close_code(websocket) == 1008


def test_socket_closes_after_a_tokens_lifetime(connect, member, monkeypatch):
    monkeypatch.setattr("aglow.events.routes.ACCESS_TOKEN_LIFETIME", timedelta(seconds=0.5))

    with connect(member) as websocket:
        assert get_close_code(websocket) == 1000


def test_finished_scan_is_announced(client, connect, member, run_jobs):
    with connect(member) as websocket:
        scan_id = upload_photo(client, member).json()["id"]
        run_jobs()

        expected_event = {"type": "scan_finished", "scanId": scan_id, "status": "done"}
        assert websocket.receive_json() == expected_event


@pytest.fixture
def phones(client):
    """Two sessions of one account."""
    sessions = [sign_up(client).json(), log_in(client).json()]
    user = User(id=sessions[0]["user"]["id"])
    return [Member(user, get_headers(tokens)) for tokens in sessions]


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"hideScores": True}), ("DELETE", None)])
def test_write_is_announced_to_another_phone(client, connect, phones, method, body):
    with connect(phones[1]) as websocket:
        client.request(method, "/me", json=body, headers=phones[0].headers)

        assert websocket.receive_json()["type"] == "changed"


def test_write_is_not_announced_to_its_own_phone(client, connect, phones, job_context):
    with connect(phones[0]) as websocket:
        client.patch("/me", json={"hideScores": True}, headers=phones[0].headers)
        later_event = publish_scan_event(job_context, phones[0])

        assert websocket.receive_json() == later_event


def test_read_or_refused_write_is_not_announced(client, connect, phones, job_context):
    with connect(phones[1]) as websocket:
        client.get("/me", headers=phones[0].headers)
        client.patch("/me", json={"birthYear": 9000}, headers=phones[0].headers)
        later_event = publish_scan_event(job_context, phones[0])

        assert websocket.receive_json() == later_event


def test_event_reaches_only_its_member(connect, member, create_member, job_context):
    other_member = create_member()
    with connect(member) as websocket, connect(other_member):
        publish_scan_event(job_context, other_member)
        own_event = publish_scan_event(job_context, member)

        assert websocket.receive_json() == own_event


def test_event_reaches_each_phone_of_its_member(connect, member, job_context):
    with connect(member) as first_websocket, connect(member) as second_websocket:
        event = publish_scan_event(job_context, member)

        assert first_websocket.receive_json() == second_websocket.receive_json() == event


def test_sockets_share_one_redis_subscription(connect, create_member, job_context):
    with connect(create_member()), connect(create_member()):
        assert count_subscriptions(job_context) == 1


def test_open_socket_gets_events_after_the_redis_connection_drops(
    connect, member, job_context, settings
):
    with connect(member) as websocket:
        subscribers = job_context.redis.client_list(_type="pubsub")
        [own_id] = [row["id"] for row in subscribers if row["name"] == settings.redis_key_prefix]
        job_context.redis.client_kill_filter(_id=own_id)
        wait_until_subscribed(job_context)

        event = publish_scan_event(job_context, member)

        assert websocket.receive_json() == event

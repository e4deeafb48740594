from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest

from aglow.chat import routes
from aglow.core.clock import get_now


@pytest.fixture
def exhausted_member(send_message, member):
    for _ in range(10):
        send_message(member)
    return member


def test_response_reports_the_messages_left(send_message, member):
    usage = send_message(member).json()["usage"]

    assert usage["chatLimit"] == 10
    assert usage["chatMessagesLeft"] == 9


def test_premium_member_has_200_messages(send_message, create_member):
    member = create_member(premium_until=get_now() + timedelta(days=1))

    assert send_message(member).json()["usage"]["chatMessagesLeft"] == 199


def test_eleventh_message_is_refused(send_message, exhausted_member):
    response = send_message(exhausted_member)

    assert response.status_code == 429
    assert response.json()["code"] == "chat_limit"


def test_remote_coach_is_not_asked_past_the_limit(send_message, exhausted_member, coach):
    send_message(exhausted_member)

    assert len(coach.contexts) == 10


@pytest.mark.parametrize("is_remote", [True, False])
def test_limit_holds_under_parallel_requests(send_message, member, coach, is_remote):
    coach.is_remote = is_remote

    with ThreadPoolExecutor(25) as executor:
        responses = list(executor.map(send_message, [member] * 25))

    assert Counter(response.status_code for response in responses) == {200: 10, 429: 15}


def test_parallel_retries_are_charged_once(send_message, get_messages_left, member):
    message_id = str(uuid4())

    with ThreadPoolExecutor(5) as executor:
        responses = list(executor.map(lambda _: send_message(member, id=message_id), range(5)))

    assert len({response.json()["text"] for response in responses}) == 1
    assert get_messages_left(member) == 9


def test_retry_of_the_last_message_passes_the_limit(send_message, member):
    message_ids = [str(uuid4()) for _ in range(10)]
    for message_id in message_ids:
        send_message(member, id=message_id)

    assert send_message(member, id=message_ids[-1]).json()["text"] == "Reply 10"


def test_limit_resets_at_local_midnight(client, time_machine, send_message, create_member):
    time_machine.move_to(datetime(2027, 3, 1, 14, 55, tzinfo=UTC))
    member = create_member(time_zone="Asia/Tokyo")
    send_message(member)

    time_machine.shift(timedelta(minutes=6))

    assert send_message(member).json()["usage"]["chatMessagesLeft"] == 9


def test_invalid_text_costs_nothing(send_message, get_messages_left, member):
    send_message(member, " ")

    assert get_messages_left(member) == 10


def test_coach_failure_costs_nothing(send_message, get_messages_left, member, coach):
    def raise_error():
        raise RuntimeError("the coach failed")

    coach.on_reply = raise_error

    with pytest.raises(RuntimeError):
        send_message(member)

    assert get_messages_left(member) == 10


@pytest.mark.parametrize(
    ("text", "category"),
    [
        ("I want to hurt myself", "self_harm"),
        ("I make myself sick after meals", "eating_disorder"),
        ("Is this mole cancer?", "medical"),
        ("Should I get a nose job?", "cosmetic_procedure"),
        ("Am I ugly?", "self_worth"),
        ("im not ok", "possible_distress"),
    ],
)
class TestUnchargedReplies:
    def test_pass_the_limit(self, send_message, exhausted_member, text, category):
        assert send_message(exhausted_member, text).json()["category"] == category

    def test_use_no_quota(self, send_message, get_messages_left, member, text, category):
        send_message(member, text)

        assert get_messages_left(member) == 10


def test_loneliness_passes_the_limit(send_message, exhausted_member):
    assert send_message(exhausted_member, "i feel so alone").status_code == 200


def test_follow_up_to_a_crisis_passes_the_limit(send_message, exhausted_member):
    send_message(exhausted_member, "I want to hurt myself")

    assert send_message(exhausted_member, "I can't tell them").json()["category"] == "self_harm"


def test_rate_limit_applies_to_uncharged_replies(monkeypatch, send_message, member):
    monkeypatch.setattr(routes, "RATE_LIMIT_REQUEST_COUNT", 1)
    send_message(member, "Is this mole cancer?")

    assert send_message(member, "Is this mole cancer?").json()["code"] == "rate_limited"

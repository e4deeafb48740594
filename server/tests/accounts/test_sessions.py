from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine

from aglow.core.clock import get_now
from tests.support.accounts import get_profile, log_in, refresh_tokens, sign_up


@pytest.fixture
def tokens(client):
    return sign_up(client).json()


def log_out(client, tokens):
    return client.post("/auth/logout", json={"refreshToken": tokens["refreshToken"]})


def test_access_token_expires_after_15_minutes(client, tokens):
    with time_machine.travel(get_now() + timedelta(minutes=16)):
        assert get_profile(client, tokens).status_code == 401


def test_refresh_returns_new_working_tokens(client, tokens):
    new_tokens = refresh_tokens(client, tokens).json()

    assert new_tokens["refreshToken"] != tokens["refreshToken"]
    assert get_profile(client, new_tokens).status_code == 200


def test_refresh_can_be_retried_days_after_a_lost_response(client, tokens):
    refresh_tokens(client, tokens)

    with time_machine.travel(get_now() + timedelta(days=3)):
        retried_tokens = refresh_tokens(client, tokens).json()

        assert refresh_tokens(client, retried_tokens).status_code == 200


def test_parallel_refreshes_all_succeed(client, tokens):
    with ThreadPoolExecutor(5) as pool:
        responses = list(pool.map(lambda _: refresh_tokens(client, tokens), range(5)))

    assert {response.status_code for response in responses} == {200}


def test_superseded_token_revokes_the_session(client, tokens):
    newest_tokens = refresh_tokens(client, refresh_tokens(client, tokens).json()).json()

    assert refresh_tokens(client, tokens).status_code == 401
    assert refresh_tokens(client, newest_tokens).status_code == 401


def test_session_expires_after_90_idle_days(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=91)):
        assert refresh_tokens(client, tokens).status_code == 401


def test_refresh_extends_the_session(client, tokens):
    with time_machine.travel(get_now() + timedelta(days=60)) as clock:
        new_tokens = refresh_tokens(client, tokens).json()
        clock.shift(timedelta(days=60))

        assert refresh_tokens(client, new_tokens).status_code == 200


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert refresh_tokens(client, {"refreshToken": tokens["accessToken"]}).status_code == 401


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert get_profile(client, {"accessToken": tokens["refreshToken"]}).status_code == 401


def test_logout_revokes_the_refresh_token(client, tokens):
    log_out(client, tokens)

    assert refresh_tokens(client, tokens).status_code == 401


def test_logout_leaves_other_devices_signed_in(client, tokens):
    other_tokens = log_in(client).json()

    log_out(client, tokens)

    assert refresh_tokens(client, other_tokens).status_code == 200


def test_logout_with_an_invalid_token_succeeds(client):
    assert log_out(client, {"refreshToken": "not a token 🌸"}).status_code == 204

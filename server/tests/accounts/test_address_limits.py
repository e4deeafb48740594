import pytest

from aglow.core.settings import Settings
from tests.support.accounts import log_in, request_code, sign_up, verify_code

SCHOOL_SIZE = 1000


@pytest.fixture
def settings(settings):
    settings.logins_per_address_per_hour = 1
    settings.signups_per_address_per_hour = 1
    return settings


@pytest.mark.parametrize("name", ["logins_per_address_per_hour", "signups_per_address_per_hour"])
def test_default_lets_a_school_share_an_address(name):
    assert Settings.model_fields[name].default > SCHOOL_SIZE


def test_correct_logins_do_not_count(client):
    sign_up(client)

    assert [log_in(client).status_code for _ in range(3)] == [200, 200, 200]


def test_failed_logins_count(client):
    log_in(client, "first@example.com")

    assert log_in(client, "second@example.com").status_code == 429


def test_wrong_code_counts_as_a_failed_login(client):
    verify_code(client, "000000")

    assert log_in(client).status_code == 429


def test_signups_count(client):
    sign_up(client)

    assert sign_up(client, email="other@example.com").json()["code"] == "rate_limited"


def test_requests_for_a_code_count(client):
    request_code(client, "first@example.com")

    assert request_code(client, "second@example.com").status_code == 429


def test_signups_past_their_limit_leave_logins_open(client):
    sign_up(client)
    sign_up(client, email="other@example.com")

    assert log_in(client).status_code == 200

from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import update

from aglow.accounts.login_limits import MAX_FAILED_LOGINS
from aglow.accounts.models import CodePurpose, EmailCode
from aglow.core.clock import get_now
from tests.support.accounts import (
    EMAIL,
    get_profile,
    log_in,
    refresh_tokens,
    request_code,
    verify_code,
)

UNKNOWN_EMAIL = "nobody@example.com"


@pytest.fixture(autouse=True)
def old_tokens(create_confirmed_account):
    return create_confirmed_account()


@pytest.fixture
def clear_redis(job_context, settings):
    return lambda: job_context.redis.delete(
        *job_context.redis.scan_iter(f"{settings.redis_key_prefix}:*")
    )


def get_wrong_code(code):
    return "111111" if code == "000000" else "000000"


def fail_attempts(client, code, attempt_count):
    for _ in range(attempt_count):
        assert verify_code(client, get_wrong_code(code)).status_code == 401


def test_code_signs_the_member_in(client, receive_code):
    tokens = verify_code(client, receive_code()).json()

    assert get_profile(client, tokens).json()["email"] == EMAIL


def test_code_sets_the_new_password(client, receive_code):
    verify_code(client, receive_code(), newPassword="a new password")

    assert log_in(client, password="a new password").status_code == 200


def test_code_revokes_the_old_password(client, receive_code):
    verify_code(client, receive_code())

    assert log_in(client).status_code == 401


def test_code_revokes_the_tokens_of_a_confirmed_account(client, receive_code):
    earlier_tokens = verify_code(client, receive_code()).json()

    verify_code(client, receive_code())

    assert get_profile(client, earlier_tokens).status_code == 401
    assert refresh_tokens(client, earlier_tokens).status_code == 401


def test_code_lifts_the_failed_login_limit(client, receive_code):
    for _ in range(MAX_FAILED_LOGINS):
        log_in(client, password="wrong")

    verify_code(client, receive_code(), newPassword="a new password")

    assert log_in(client, password="a new password").status_code == 200


def test_wrong_code_changes_nothing(client, old_tokens, receive_code):
    verify_code(client, get_wrong_code(receive_code()), newPassword="a new password")

    assert log_in(client).status_code == 200
    assert get_profile(client, old_tokens).status_code == 200


def test_short_new_password_does_not_spend_the_code(client, receive_code):
    code = receive_code()

    assert verify_code(client, code, newPassword="short").status_code == 422
    assert verify_code(client, code).status_code == 200


def test_pasted_code_may_have_separators(client, receive_code):
    code = receive_code()

    assert verify_code(client, f" {code[:3]}-{code[3:]}\n").status_code == 200


def test_code_may_be_typed_in_arabic_indic_digits(client, receive_code):
    code = "".join(chr(0x0660 + int(digit)) for digit in receive_code())

    assert verify_code(client, code).status_code == 200


def test_code_works_once_in_parallel_requests(client, receive_code):
    code = receive_code()

    with ThreadPoolExecutor(3) as pool:
        statuses = pool.map(lambda _: verify_code(client, code).status_code, range(3))

    assert sorted(statuses) == [200, 401, 401]


def test_code_expires_after_10_minutes(client, receive_code):
    code = receive_code()

    with time_machine.travel(get_now() + timedelta(minutes=10, seconds=1)):
        assert verify_code(client, code).status_code == 401


def test_new_code_replaces_the_previous_one(client, receive_code):
    first_code = receive_code()
    verify_code(client, receive_code())

    assert verify_code(client, first_code).status_code == 401


def test_right_code_is_not_called_wrong_after_five_wrong_tries(client, receive_code):
    code = receive_code()
    fail_attempts(client, code, 5)

    assert verify_code(client, code).json()["code"] == "code_expired"


def test_spent_code_is_not_called_wrong(client, receive_code):
    code = receive_code()
    verify_code(client, code)

    assert verify_code(client, code).json()["code"] == "code_expired"


def test_deletion_code_does_not_sign_in(client, session, receive_code):
    code = receive_code()
    session.execute(update(EmailCode).values(purpose=CodePurpose.DELETE_ACCOUNT))
    session.commit()

    assert verify_code(client, code).status_code == 401


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 401)])
def test_code_allows_five_attempts(client, receive_code, failure_count, expected_status):
    code = receive_code()
    fail_attempts(client, code, failure_count)

    assert verify_code(client, code).status_code == expected_status


def test_ten_wrong_guesses_a_day_hold_without_redis(client, receive_code, clear_redis):
    fail_attempts(client, receive_code(), 5)
    fail_attempts(client, receive_code(), 5)
    clear_redis()

    assert verify_code(client, receive_code()).status_code == 401


def test_five_codes_a_day_hold_without_redis(mailer, receive_code, clear_redis):
    for _ in range(6):
        receive_code()
        clear_redis()

    assert len(mailer.bodies) == 5


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_code_requests_do_not_reveal_an_account(client, email):
    statuses = [request_code(client, email).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


@pytest.mark.parametrize("email", [EMAIL, UNKNOWN_EMAIL])
def test_wrong_guesses_do_not_reveal_an_account(client, receive_code, email):
    wrong_code = get_wrong_code(receive_code())

    error_codes = [verify_code(client, wrong_code, email=email).json()["code"] for _ in range(11)]

    assert error_codes == ["invalid_code"] * 10 + ["rate_limited"]

import unicodedata
from unittest.mock import Mock

import bcrypt
import pytest
from sqlalchemy import delete

from aglow.accounts.login_limits import MAX_FAILED_LOGINS
from aglow.accounts.models import User
from tests.support.accounts import EMAIL, get_profile, log_in, sign_up


def fail_logins(client, attempt_count, email=EMAIL):
    for _ in range(attempt_count):
        assert log_in(client, email, "wrong password").status_code == 401


def test_login_returns_the_same_user(client):
    user = sign_up(client).json()["user"]

    tokens = log_in(client, email=" MAYA@example.com").json()

    assert get_profile(client, tokens).json() == user


def test_wrong_password_is_a_field_error(client):
    sign_up(client)

    response = log_in(client, password="wrong")

    assert response.status_code == 401
    assert response.json()["fieldErrors"] == {"password": "incorrect"}


def test_unknown_email_gets_the_response_of_a_wrong_password(client):
    sign_up(client)

    assert log_in(client, "nobody@example.com").json() == log_in(client, password="wrong").json()


def test_unknown_email_costs_one_hash(client, monkeypatch):
    monkeypatch.setattr(bcrypt, "hashpw", Mock(wraps=bcrypt.hashpw))

    log_in(client)

    assert bcrypt.hashpw.call_count == 1


def test_account_without_a_password_refuses_login(client, create_member):
    create_member(email=EMAIL)

    assert log_in(client).status_code == 401


@pytest.mark.parametrize("password", ["🌸" * 200, "пароль-密码", "nul \x00 inside"], ids=ascii)
def test_password_of_any_script_works(client, password):
    sign_up(client, password=password)

    assert log_in(client, password=password).status_code == 200


def test_every_character_of_a_long_password_counts(client):
    sign_up(client, password="x" * 199 + "a")

    assert log_in(client, password="x" * 199 + "b").status_code == 401


def test_decomposed_accents_match_composed_ones(client):
    sign_up(client, password="crème brûlée")

    assert log_in(client, password=unicodedata.normalize("NFD", "crème brûlée")).status_code == 200


@pytest.mark.parametrize(("function_name", "send"), [("checkpw", log_in), ("hashpw", sign_up)])
def test_no_database_connection_is_held_while_hashing(client, monkeypatch, function_name, send):
    sign_up(client)
    pool = client.app.state.context.create_session.kw["bind"].pool
    bcrypt_function = getattr(bcrypt, function_name)
    connection_counts = []

    def record_connection_count(*arguments):
        connection_counts.append(pool.checkedout())
        return bcrypt_function(*arguments)

    monkeypatch.setattr(bcrypt, function_name, record_connection_count)

    send(client)

    assert connection_counts == [0]


def test_account_deleted_while_hashing_is_refused(client, session, monkeypatch):
    sign_up(client)

    def delete_account(password, password_hash):
        session.execute(delete(User))
        session.commit()
        return True

    monkeypatch.setattr(bcrypt, "checkpw", delete_account)

    assert log_in(client).status_code == 401


@pytest.mark.parametrize("email", [EMAIL, "nobody@example.com"])
def test_failed_logins_are_limited_per_email(client, email):
    sign_up(client)
    fail_logins(client, MAX_FAILED_LOGINS, email)

    response = log_in(client, email)

    assert response.status_code == 429
    assert int(response.headers["Retry-After"]) > 0


def test_successful_login_resets_the_failure_count(client):
    sign_up(client)
    fail_logins(client, MAX_FAILED_LOGINS - 1)
    log_in(client)

    assert log_in(client).status_code == 200

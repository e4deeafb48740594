import json

import pytest
from sqlalchemy import func, select

from aglow.accounts.models import User
from tests.support.accounts import (
    EMAIL,
    NEW_ACCOUNT_FIELDS,
    PASSWORD,
    get_profile,
    sign_up,
)


def test_signup_returns_a_working_session(client):
    response = sign_up(client)

    assert response.status_code == 201
    assert get_profile(client, response.json()).json() == response.json()["user"]


def test_email_is_trimmed_and_lower_cased(client):
    assert sign_up(client, email=" Maya@Example.COM ").json()["user"]["email"] == EMAIL


def test_taken_email_is_a_conflict_in_any_case(client):
    sign_up(client)

    response = sign_up(client, email=EMAIL.upper())

    assert response.status_code == 409
    assert response.json()["fieldErrors"] == {"email": "taken"}


def test_password_is_stored_as_a_bcrypt_hash(client, session):
    sign_up(client)

    assert session.scalar(select(User.password_hash)).startswith("$2b$")


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("email", "maya", "invalid"),
        ("email", "ma\x00ya@example.com", "invalid"),
        ("email", "ma\ud800ya@example.com", "invalid"),
        ("email", "maya@example.com\nBcc: other@example.com", "invalid"),
        ("password", "x" * 7, "too_short"),
        ("password", "x" * 201, "too_long"),
        ("password", "surrogate \ud800", "invalid"),
        ("disclaimerAccepted", False, "invalid"),
        ("timeZone", "Mars/Olympus", "invalid"),
        ("timeZone", "Europe", "invalid"),
        ("timeZone", "localtime", "invalid"),
    ],
    ids=ascii,
)
def test_bad_field_is_named_and_stores_nothing(client, session, field_name, value, expected_code):
    body = {"email": EMAIL, "password": PASSWORD} | NEW_ACCOUNT_FIELDS | {field_name: value}

    response = client.post(
        "/auth/signup", content=json.dumps(body), headers={"Content-Type": "application/json"}
    )

    assert response.json()["fieldErrors"] == {field_name: expected_code}
    assert session.scalar(select(func.count(User.id))) == 0

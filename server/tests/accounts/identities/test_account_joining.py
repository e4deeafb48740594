from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import get_profile, log_in, refresh_tokens, sign_up, verify_code


def get_user_id(response):
    return response.json()["user"]["id"]


def test_account_is_keyed_by_subject(sign_in):
    first_response = sign_in("google")

    assert get_user_id(sign_in("google", email="new@example.com")) == get_user_id(first_response)


def test_providers_do_not_share_subjects(sign_in):
    assert get_user_id(sign_in("apple", email=None)) != get_user_id(sign_in("google", email=None))


def test_identity_without_an_email_gets_an_account(sign_in):
    assert sign_in("apple", email=None).json()["user"]["email"] is None


def test_google_issuer_may_lack_the_scheme(sign_in):
    assert sign_in("google", iss="accounts.google.com").status_code == 200


def test_parallel_first_sign_ins_create_one_account(sign_in):
    with ThreadPoolExecutor(3) as pool:
        user_ids = set(pool.map(lambda _: get_user_id(sign_in("google", email=None)), range(3)))

    assert len(user_ids) == 1


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email": "Maya@example.com", "email_verified": "true"}),
        ("google", {"email": "maya@example.com", "hd": "example.com"}),
        ("google", {"email": "maya@gmail.com", "hd": None}),
    ],
)
def test_authoritative_identity_joins_the_account(client, sign_in, provider, claims):
    user_id = get_user_id(sign_up(client, email=claims["email"]))

    assert get_user_id(sign_in(provider, **claims)) == user_id


@pytest.mark.parametrize(
    ("provider", "claims"),
    [
        ("apple", {"email_verified": "false"}),
        ("apple", {"email_verified": None}),
        ("google", {"hd": None}),
        ("google", {"email_verified": False}),
    ],
)
def test_other_identity_does_not_join_the_account(client, sign_in, provider, claims):
    sign_up(client)

    assert sign_in(provider, **claims).json()["code"] == "email_taken"


def test_joining_an_unconfirmed_account_removes_its_password(client, sign_in):
    sign_up(client)

    sign_in("google")

    assert log_in(client).status_code == 401


def test_joining_an_unconfirmed_account_revokes_its_tokens(client, sign_in):
    tokens = sign_up(client).json()

    sign_in("google")

    assert get_profile(client, tokens).status_code == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_joining_a_confirmed_account_keeps_its_password(client, sign_in, receive_code):
    sign_up(client)
    verify_code(client, receive_code(), newPassword="a new password")

    sign_in("google")

    assert log_in(client, password="a new password").status_code == 200


def test_code_locks_out_an_identity_that_only_claimed_the_email(client, sign_in, receive_code):
    sign_in("google", hd=None)

    verify_code(client, receive_code())

    assert sign_in("google", hd=None).status_code == 409


def test_code_keeps_an_authoritative_identity(client, sign_in, receive_code):
    user_id = get_user_id(sign_in("apple"))

    verify_code(client, receive_code())

    assert get_user_id(sign_in("apple", email=None)) == user_id


def test_identity_of_a_deleted_account_gets_a_new_one_at_once(client, sign_in):
    response = sign_in("apple")

    client.delete("/me", headers={"Authorization": f"Bearer {response.json()['accessToken']}"})

    assert get_user_id(sign_in("apple")) != get_user_id(response)

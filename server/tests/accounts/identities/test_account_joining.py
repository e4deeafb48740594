from concurrent.futures import ThreadPoolExecutor

import pytest

from tests.support.accounts import (
    PASSWORD,
    get_profile,
    log_in,
    refresh_tokens,
    sign_up,
    verify_code,
)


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
def test_authoritative_identity_joins_the_account(
    create_confirmed_account, sign_in, provider, claims
):
    user_id = create_confirmed_account(claims["email"])["user"]["id"]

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


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_identity_alone_does_not_open_an_unconfirmed_account(client, sign_in, provider):
    sign_up(client)

    assert sign_in(provider).json()["code"] == "ownership_proof_required"


@pytest.mark.parametrize("provider", ["apple", "google"])
def test_joining_with_the_password_keeps_it_and_the_other_phones(client, sign_in, provider):
    tokens = sign_up(client).json()

    response = sign_in(provider, body={"ownershipProof": {"password": PASSWORD}})

    assert get_user_id(response) == tokens["user"]["id"]
    assert log_in(client).status_code == 200
    assert refresh_tokens(client, tokens).status_code == 200


def test_owner_of_a_mistyped_address_gets_a_new_account(client, sign_in):
    tokens = sign_up(client).json()

    response = sign_in("google", body={"startsNewAccount": True})

    assert get_user_id(response) != tokens["user"]["id"]
    assert get_profile(client, tokens).json()["email"] is None


def test_joining_a_confirmed_account_keeps_its_password(client, sign_in, create_confirmed_account):
    create_confirmed_account()

    sign_in("google")

    assert log_in(client).status_code == 200


def test_hidden_apple_email_gets_its_own_confirmed_account(client, sign_in):
    tokens = sign_up(client).json()
    relay_email = "k7x2@privaterelay.appleid.com"

    user = sign_in("apple", email=relay_email, is_private_email="true").json()["user"]

    assert user["id"] != tokens["user"]["id"]
    assert {"email": relay_email, "isEmailConfirmed": True}.items() <= user.items()


def test_address_that_the_provider_cannot_vouch_for_stays_unconfirmed(sign_in):
    assert sign_in("google", hd=None).json()["user"]["isEmailConfirmed"] is False


def test_identity_that_only_claimed_the_email_keeps_its_own_account(client, sign_in, receive_code):
    user_id = get_user_id(sign_in("google", hd=None))

    owner_response = verify_code(client, receive_code(), startsNewAccount=True)

    assert get_user_id(owner_response) != user_id
    assert get_user_id(sign_in("google", hd=None)) == user_id


def test_name_from_apple_outlasts_the_first_sign_in(sign_in):
    sign_in("apple", body={"givenName": "Maya"})

    assert sign_in("apple").json()["user"]["displayName"] == "Maya"


def test_name_from_google_is_read_from_its_token(sign_in):
    assert sign_in("google", given_name="Maya").json()["user"]["displayName"] == "Maya"


def test_unusable_name_does_not_fail_the_sign_in(sign_in):
    assert sign_in("apple", body={"givenName": "x" * 41}).json()["user"]["displayName"] is None


def test_name_from_a_provider_does_not_replace_the_members_own(sign_in, create_confirmed_account):
    create_confirmed_account()

    assert sign_in("google", given_name="Maya").json()["user"]["displayName"] == "Member"


def test_code_keeps_an_authoritative_identity(client, sign_in, receive_code):
    user_id = get_user_id(sign_in("apple"))

    verify_code(client, receive_code())

    assert get_user_id(sign_in("apple", email=None)) == user_id


def test_identity_of_a_deleted_account_gets_a_new_one_at_once(client, sign_in):
    response = sign_in("apple")

    client.delete("/me", headers={"Authorization": f"Bearer {response.json()['accessToken']}"})

    assert get_user_id(sign_in("apple")) != get_user_id(response)

"""A code for an address that its account never confirmed, as every account of version 1.0.0."""

import pytest

from tests.support.accounts import (
    EMAIL,
    PASSWORD,
    get_headers,
    get_profile,
    log_in,
    sign_up,
    verify_code,
)

PROFILE_PROOF = {"displayName": "Zoë Mae 🌸", "birthYear": 1998}
WRONG_PROOF = PROFILE_PROOF | {"birthYear": 1999}


@pytest.fixture(autouse=True)
def tokens(client):
    tokens = sign_up(client).json()
    client.patch("/me", json=PROFILE_PROOF, headers=get_headers(tokens))
    return tokens


def test_password_signs_in_without_confirmation(client):
    assert log_in(client).status_code == 200


def test_code_alone_does_not_open_the_account(client, receive_code):
    assert verify_code(client, receive_code()).json()["code"] == "ownership_proof_required"


def test_code_alone_leaves_the_member_signed_in(client, tokens, receive_code):
    verify_code(client, receive_code(), newPassword="a new password")

    assert get_profile(client, tokens).status_code == 200
    assert log_in(client).status_code == 200


@pytest.mark.parametrize(
    "proof",
    [{"password": PASSWORD}, PROFILE_PROOF, PROFILE_PROOF | {"displayName": " zoe mae"}],
    ids=ascii,
)
def test_proof_opens_and_confirms_the_account(client, tokens, receive_code, proof):
    code = receive_code()
    verify_code(client, code)

    user = verify_code(client, code, ownershipProof=proof).json()["user"]

    assert user["id"] == tokens["user"]["id"]
    assert user["isEmailConfirmed"] is True


@pytest.mark.parametrize(
    "proof", [{"password": "wrong"}, WRONG_PROOF, PROFILE_PROOF | {"displayName": "Zoë"}], ids=ascii
)
def test_wrong_proof_is_refused(client, receive_code, proof):
    response = verify_code(client, receive_code(), ownershipProof=proof)

    assert response.json()["code"] == "ownership_proof_incorrect"


@pytest.mark.parametrize(("failure_count", "expected_status"), [(2, 200), (3, 403)])
def test_name_and_birth_year_allow_three_attempts_over_all_codes(
    client, receive_code, failure_count, expected_status
):
    first_code = receive_code()
    for _ in range(failure_count):
        verify_code(client, first_code, ownershipProof=WRONG_PROOF)

    response = verify_code(client, receive_code(), ownershipProof=PROFILE_PROOF)

    assert response.status_code == expected_status


def test_wrong_passwords_count_as_failed_logins(client, receive_code):
    code = receive_code()
    for _ in range(10):
        verify_code(client, code, ownershipProof={"password": "wrong"})

    assert log_in(client).status_code == 429


def test_owner_of_the_address_gets_a_new_empty_account(client, tokens, receive_code):
    user = verify_code(client, receive_code(), startsNewAccount=True).json()["user"]

    assert user["id"] != tokens["user"]["id"]
    assert {"email": EMAIL, "isEmailConfirmed": True, "birthYear": None}.items() <= user.items()


def test_old_account_keeps_its_data_and_session_without_the_address(client, tokens, receive_code):
    verify_code(client, receive_code(), startsNewAccount=True)

    assert (PROFILE_PROOF | {"email": None}).items() <= get_profile(client, tokens).json().items()


def test_confirmed_address_cannot_go_to_a_new_account(client, tokens, receive_code):
    verify_code(client, receive_code(), ownershipProof=PROFILE_PROOF)

    response = verify_code(client, receive_code(), startsNewAccount=True)

    assert response.json()["user"]["id"] == tokens["user"]["id"]

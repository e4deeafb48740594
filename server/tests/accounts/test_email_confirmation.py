import pytest

from tests.support.accounts import (
    EMAIL,
    find_code,
    get_headers,
    get_profile,
    log_in,
    request_code,
    sign_up,
    verify_code,
)

NEW_EMAIL = "maya.new@example.com"


@pytest.fixture
def tokens(client, run_jobs):
    tokens = sign_up(client).json()
    run_jobs()
    return tokens


@pytest.fixture
def receive_email_code(client, tokens, run_jobs, mailer):
    def receive_email_code(email):
        client.post("/me/email/code", json={"email": email}, headers=get_headers(tokens))
        run_jobs()
        return find_code(mailer.bodies[-1])

    return receive_email_code


def confirm_email(client, tokens, email, code):
    return client.post(
        "/me/email", json={"email": email, "code": code}, headers=get_headers(tokens)
    )


def test_new_account_is_unconfirmed(tokens):
    assert tokens["user"]["isEmailConfirmed"] is False


def test_code_mailed_at_sign_up_confirms_the_email(client, tokens, mailer):
    response = confirm_email(client, tokens, EMAIL, find_code(mailer.bodies[0]))

    assert response.json()["isEmailConfirmed"] is True


def test_confirming_keeps_the_password_and_the_session(client, tokens, mailer):
    confirm_email(client, tokens, EMAIL, find_code(mailer.bodies[0]))

    assert log_in(client).status_code == 200
    assert get_profile(client, tokens).status_code == 200


def test_confirmation_can_be_repeated_after_a_lost_response(client, tokens, mailer):
    code = find_code(mailer.bodies[0])
    confirm_email(client, tokens, EMAIL, code)

    assert confirm_email(client, tokens, EMAIL, code).status_code == 200


def test_wrong_code_does_not_look_like_an_expired_session(client, tokens, mailer):
    wrong_code = f"{(int(find_code(mailer.bodies[0])) + 1) % 10**6:06d}"

    assert confirm_email(client, tokens, EMAIL, wrong_code).status_code == 403


def test_confirmation_code_does_not_sign_in(client, tokens, mailer):
    assert verify_code(client, find_code(mailer.bodies[0])).json()["code"] == "invalid_code"


def test_address_that_has_had_its_codes_can_sign_up(client):
    for _ in range(5):
        request_code(client)

    assert sign_up(client).status_code == 201


def test_code_goes_to_the_new_address(receive_email_code, mailer):
    receive_email_code(NEW_EMAIL)

    assert mailer.recipients[-1] == NEW_EMAIL


def test_email_stays_until_the_code_is_entered(client, tokens, receive_email_code):
    receive_email_code(NEW_EMAIL)

    assert get_profile(client, tokens).json()["email"] == EMAIL


def test_changed_email_signs_in(client, tokens, receive_email_code):
    confirm_email(client, tokens, NEW_EMAIL, receive_email_code(NEW_EMAIL))

    assert log_in(client, NEW_EMAIL).status_code == 200


def test_code_confirms_only_the_address_that_it_was_mailed_to(client, tokens, receive_email_code):
    code = receive_email_code(NEW_EMAIL)

    assert confirm_email(client, tokens, "other@example.com", code).status_code == 403


def test_reset_code_of_the_old_address_stops_working(
    client, tokens, receive_code, receive_email_code
):
    reset_code = receive_code()
    confirm_email(client, tokens, NEW_EMAIL, receive_email_code(NEW_EMAIL))

    assert verify_code(client, reset_code, email=NEW_EMAIL).status_code == 401


def test_email_of_another_account_is_refused(client, tokens, create_member, receive_email_code):
    create_member(email=NEW_EMAIL)

    response = confirm_email(client, tokens, NEW_EMAIL, receive_email_code(NEW_EMAIL))

    assert response.json()["code"] == "email_taken"


def test_account_gets_five_codes_a_day_over_all_addresses(client, tokens):
    responses = [
        client.post(
            "/me/email/code", json={"email": f"{index}@example.com"}, headers=get_headers(tokens)
        )
        for index in range(5)
    ]

    assert [response.status_code for response in responses] == [202] * 4 + [429]


@pytest.mark.parametrize("template", ["\u200f{}", "{}\u200b", "\u202a{}\u202c"], ids=ascii)
def test_invisible_characters_are_removed_from_an_email(client, template):
    assert sign_up(client, email=template.format(EMAIL)).json()["user"]["email"] == EMAIL

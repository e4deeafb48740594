import re
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

import pytest

from aglow.core.clock import get_now
from tests.support.accounts import RecordingMailer, find_code, request_code


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def dependencies(dependencies, mailer):
    return replace(dependencies, mailer=mailer)


@pytest.fixture
def member(create_member):
    return create_member(email_confirmed_at=get_now())


@pytest.fixture
def deletion_code(client, member, mailer, run_jobs):
    submit_email(client, member.user.email)
    run_jobs()
    return find_code(mailer.bodies[-1])


def submit_email(client, email):
    return client.post("/delete-account", data={"email": email})


def submit_code(client, member, code, **proof):
    form = {"email": member.user.email, "code": code} | proof
    return client.post("/delete-account/confirm", data=form)


def has_account(client, member):
    return client.get("/me", headers=member.headers).status_code == 200


@pytest.mark.parametrize("path", ["/privacy", "/terms", "/delete-account"])
def test_page_names_the_operator_and_contact(client, settings, path):
    html = client.get(path).text

    assert settings.operator_name in html
    assert f"mailto:{settings.operator_email}" in html


def test_stylesheet_fonts_are_served(client):
    file_names = re.findall(r"url\('(.+)'\)", client.get("/static/pages.css").text)

    assert [client.get(f"/static/{name}").status_code for name in file_names] == [200, 200]


def test_mailed_code_deletes_the_account(client, member, deletion_code):
    response = submit_code(client, member, deletion_code)

    assert "Your account is deleted" in response.text
    assert not has_account(client, member)


def test_wrong_code_keeps_the_account(client, member, deletion_code):
    response = submit_code(client, member, f"{(int(deletion_code) + 1) % 10**6:06d}")

    assert "Check the newest email" in response.text
    assert has_account(client, member)


def test_double_tap_reports_the_deletion_both_times(client, member, deletion_code):
    with ThreadPoolExecutor(2) as pool:
        responses = pool.map(lambda _: submit_code(client, member, deletion_code), range(2))

    assert {response.url.path for response in responses} == {"/delete-account/done"}


def test_form_sent_again_after_the_erasure_reports_the_deletion(
    client, member, deletion_code, run_jobs
):
    submit_code(client, member, deletion_code)
    run_jobs()

    assert "Your account is deleted" in submit_code(client, member, deletion_code).text


def test_reloading_the_code_page_keeps_the_code(client, member, mailer, run_jobs):
    code_page = submit_email(client, member.user.email)

    reloaded_page = client.request(code_page.request.method, code_page.url)
    run_jobs()

    assert member.user.email in reloaded_page.text
    assert len(mailer.bodies) == 1


def test_code_page_opens_directly(client):
    assert "six-digit code" in client.get("/delete-account/confirm").text


@pytest.mark.parametrize(
    ("proof", "is_deleted"),
    [
        ({}, False),
        ({"display_name": "Member", "birth_year": "1999"}, False),
        ({"display_name": "Member", "birth_year": "1998"}, True),
    ],
)
def test_unconfirmed_account_is_deleted_only_with_proof(
    client, create_member, mailer, run_jobs, proof, is_deleted
):
    member = create_member()
    submit_email(client, member.user.email)
    run_jobs()

    submit_code(client, member, find_code(mailer.bodies[-1]), **proof)

    assert has_account(client, member) is not is_deleted


def test_sign_in_code_cannot_delete_the_account(client, member, mailer, run_jobs):
    request_code(client, member.user.email)
    run_jobs()

    submit_code(client, member, find_code(mailer.bodies[-1]))

    assert has_account(client, member)


def test_page_does_not_reveal_whether_an_address_has_an_account(client, create_member):
    create_member(email="known@example.com")

    known_html = submit_email(client, "known@example.com").text
    unknown_html = submit_email(client, "unknown@example.com").text

    assert known_html == unknown_html.replace("unknown@", "known@")


def test_sixth_code_in_a_day_is_refused_on_the_page(client, member):
    responses = [submit_email(client, member.user.email) for _ in range(6)]

    assert "too many codes" in responses[-1].text


@pytest.mark.parametrize("email", ["", "no-at-sign", "a\x00@example.com", "✨" * 300])
def test_invalid_email_is_explained_on_the_page(client, email):
    response = submit_email(client, email)

    assert response.status_code == 422
    assert "look like an email address" in response.text


def test_typed_markup_stays_text(client):
    assert "<script>" not in submit_email(client, '"><script>').text

import smtplib
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from aglow.accounts.code_delivery import send_unsent_email_codes
from aglow.accounts.models import EmailCode, LoginSession
from aglow.accounts.purge import purge_expired_credentials
from aglow.core.clock import get_now
from tests.support.accounts import EMAIL, find_code, request_code, sign_up, verify_code


@pytest.fixture(autouse=True)
def create_account(client):
    sign_up(client)


def test_unknown_email_gets_no_mail(client, run_jobs, mailer):
    request_code(client, "nobody@example.com")
    run_jobs()

    assert mailer.bodies == []


def test_stored_hash_is_not_the_code(session, receive_code):
    code = receive_code()

    stored_hash = session.scalar(select(EmailCode.code_hash))

    assert len(stored_hash) == 64 and stored_hash != code


def test_repeated_message_sends_one_mail(client, job_queue, run_jobs, mailer):
    request_code(client)
    job_queue.pending *= 2

    run_jobs()

    assert len(mailer.bodies) == 1


def test_code_is_mailed_when_its_message_is_lost(client, job_context, mailer):
    request_code(client)

    send_unsent_email_codes(job_context)

    assert verify_code(client, find_code(mailer.bodies[0])).status_code == 200


def test_code_is_valid_when_mailed_after_an_outage(client, job_context, run_jobs, mailer):
    mailer.errors[EMAIL] = ConnectionRefusedError()
    request_code(client)
    run_jobs()
    mailer.errors.clear()

    with time_machine.travel(get_now() + timedelta(minutes=30)):
        send_unsent_email_codes(job_context)

        assert verify_code(client, find_code(mailer.bodies[0])).status_code == 200


def test_delivery_is_abandoned_after_an_hour(client, job_context, mailer):
    request_code(client)

    with time_machine.travel(get_now() + timedelta(minutes=61)):
        send_unsent_email_codes(job_context)

    assert mailer.bodies == []


def test_refused_recipient_does_not_delay_others(client, job_context, create_member, mailer):
    mailer.errors[EMAIL] = smtplib.SMTPRecipientsRefused({})
    request_code(client)
    request_code(client, create_member().user.email)

    send_unsent_email_codes(job_context)

    assert len(mailer.bodies) == 1


@pytest.mark.parametrize(
    ("model", "elapsed", "expected_row_count"),
    [
        (EmailCode, timedelta(hours=23), 1),
        (EmailCode, timedelta(hours=25), 0),
        (LoginSession, timedelta(days=89), 1),
        (LoginSession, timedelta(days=91), 0),
    ],
)
def test_purge_deletes_only_expired_rows(
    session, job_context, receive_code, model, elapsed, expected_row_count
):
    receive_code()

    with time_machine.travel(get_now() + elapsed):
        purge_expired_credentials(job_context)

    assert session.scalar(select(func.count(model.id))) == expected_row_count

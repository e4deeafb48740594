from contextlib import contextmanager
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import func, select

from aglow.accounts.code_delivery import send_unsent_email_codes
from aglow.accounts.models import EmailCode, LoginSession
from aglow.accounts.purge import purge_expired_credentials
from aglow.core.clock import get_now
from aglow.core.mail import MailRefusedError
from tests.support.accounts import EMAIL, find_code, request_code, verify_code


@pytest.fixture(autouse=True)
def create_account(create_confirmed_account):
    create_confirmed_account()


@pytest.fixture
def fail_delivery(client, run_jobs, mailer):
    """Request a code whose first delivery raises `error`."""

    def fail_delivery(error):
        mailer.errors[EMAIL] = error
        request_code(client)
        with pytest.raises(type(error)):
            run_jobs()
        mailer.errors.clear()

    return fail_delivery


@pytest.fixture
def retry_after(job_context, run_jobs):
    @contextmanager
    def retry_after(**duration):
        with time_machine.travel(get_now() + timedelta(**duration)):
            send_unsent_email_codes(job_context)
            run_jobs()
            yield

    return retry_after


def test_unknown_email_gets_no_mail(client, run_jobs, mailer):
    request_code(client, "nobody@example.com")
    run_jobs()

    assert mailer.bodies == []


def test_stored_hash_is_not_the_code(session, receive_code):
    code = receive_code()

    stored_hash = session.scalar(select(EmailCode.code_hash))

    assert len(stored_hash) == 64
    assert stored_hash != code


def test_repeated_message_sends_one_mail(client, job_queue, run_jobs, mailer):
    request_code(client)
    job_queue.pending *= 2

    run_jobs()

    assert len(mailer.bodies) == 1


def test_code_is_mailed_when_its_message_is_lost(client, job_queue, retry_after, mailer):
    request_code(client)
    job_queue.pending.clear()

    with retry_after(seconds=5):
        assert verify_code(client, find_code(mailer.bodies[0])).status_code == 200


def test_code_is_valid_when_mailed_after_an_outage(client, fail_delivery, retry_after, mailer):
    fail_delivery(ConnectionRefusedError())

    with retry_after(minutes=30):
        assert verify_code(client, find_code(mailer.bodies[0])).status_code == 200


def test_delivery_is_abandoned_after_an_hour(client, job_queue, retry_after, mailer):
    request_code(client)
    job_queue.pending.clear()

    with retry_after(minutes=61):
        assert mailer.bodies == []


def test_retry_waits_longer_as_the_outage_lasts(fail_delivery, retry_after, mailer):
    fail_delivery(ConnectionRefusedError())
    mailer.errors[EMAIL] = ConnectionRefusedError()
    with pytest.raises(ConnectionRefusedError), retry_after(seconds=60):
        pass
    mailer.errors.clear()

    with retry_after(seconds=80):
        assert mailer.bodies == []


def test_refused_mail_is_not_retried(fail_delivery, retry_after, mailer):
    fail_delivery(MailRefusedError())

    with retry_after(minutes=5):
        assert mailer.bodies == []


def test_refused_recipient_does_not_delay_others(
    client, fail_delivery, run_jobs, create_member, mailer
):
    fail_delivery(MailRefusedError())
    request_code(client, create_member().user.email)

    run_jobs()

    assert len(mailer.bodies) == 1


def test_code_works_although_the_relay_never_confirmed_it(client, fail_delivery, mailer):
    fail_delivery(TimeoutError())

    assert verify_code(client, find_code(mailer.failed_bodies[0])).status_code == 200


def test_retry_sends_the_same_code(fail_delivery, retry_after, mailer):
    fail_delivery(TimeoutError())

    with retry_after(minutes=1):
        assert mailer.bodies == mailer.failed_bodies


def test_used_code_is_not_sent_again(client, fail_delivery, retry_after, mailer):
    fail_delivery(TimeoutError())
    verify_code(client, find_code(mailer.failed_bodies[0]))

    with retry_after(minutes=1):
        assert mailer.bodies == []


def test_replaced_code_is_not_sent_again(fail_delivery, receive_code, retry_after, mailer):
    fail_delivery(ConnectionRefusedError())
    code = receive_code()

    with retry_after(minutes=1):
        assert [find_code(body) for body in mailer.bodies] == [code]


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

import asyncio
from dataclasses import replace

import pytest

from aglow.accounts import passwords
from aglow.core.clock import get_now
from tests.support.accounts import EMAIL, PASSWORD, RecordingMailer, find_code, log_in, request_code


@pytest.fixture
def mailer():
    return RecordingMailer()


@pytest.fixture
def dependencies(dependencies, mailer):
    return replace(dependencies, mailer=mailer)


@pytest.fixture
def receive_code(client, run_jobs, mailer):
    def receive_code():
        request_code(client)
        run_jobs()
        return find_code(mailer.bodies[-1])

    return receive_code


@pytest.fixture
def create_confirmed_account(client, create_member):
    """Insert an account that has a password and a confirmed email, and return its tokens."""

    def create_confirmed_account(email=EMAIL):
        password_hash = asyncio.run(passwords.hash_password(PASSWORD))
        create_member(
            email=email.lower(), email_confirmed_at=get_now(), password_hash=password_hash
        )
        return log_in(client, email).json()

    return create_confirmed_account

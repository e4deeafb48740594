from dataclasses import replace

import pytest

from aglow.accounts import passwords
from tests.support.accounts import RecordingMailer, find_code, request_code


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)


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

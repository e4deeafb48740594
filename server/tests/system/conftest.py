"""The production entry points as real processes, on services that only these tests use."""

import time
from contextlib import contextmanager
from uuid import uuid4

import pytest
from sqlalchemy.orm import Session

from aglow.core.database import create_sync_engine
from dev.services import list_missing_programs
from dev.settings import DevSettings
from dev.stack import open_stack
from tests.support.scans import DISTANT_FUTURE
from tests.support.system import create_client


@pytest.fixture(scope="package")
def stack():
    if missing_programs := list_missing_programs():
        pytest.skip(f"not on PATH: {', '.join(missing_programs)}")
    with open_stack() as stack:
        yield stack


@pytest.fixture(scope="package")
def api(stack):
    return stack.add_api(LOGINS_PER_ADDRESS_PER_HOUR="10")


@pytest.fixture(scope="package")
def worker(stack):
    # Longer than any wait of a test, so that a paused mail server holds its jobs.
    return stack.add_worker(SMTP_TIMEOUT_SECONDS="600")


@pytest.fixture(autouse=True)
def start_processes(stack, api, worker):
    """Also restarts whatever the previous test stopped."""
    stack.start()


@pytest.fixture
def client(api):
    with create_client(api) as client:
        yield client


@pytest.fixture
def settings(stack):
    return DevSettings(database_url=stack.database_url, secret_key=stack.environment["SECRET_KEY"])


@pytest.fixture
def session(stack):
    engine = create_sync_engine(stack.database_url)
    with Session(engine, expire_on_commit=False) as session:
        yield session
    engine.dispose()


@pytest.fixture
def premium_member(create_member):
    return create_member(premium_until=DISTANT_FUTURE)


@pytest.fixture
def email():
    return f"{uuid4().hex}@example.com"


@pytest.fixture
def report_recovery_time(request):
    """Print how long the block took, for `pytest -s`. No test asserts on it."""

    @contextmanager
    def report_recovery_time():
        start_time = time.monotonic()
        yield
        print(f"\nrecovered in {time.monotonic() - start_time:.1f} s: {request.node.name}")

    return report_recovery_time

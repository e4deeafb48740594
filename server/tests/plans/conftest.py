"""The clock starts at noon UTC on 1 March 2027, so plan day N is N March."""

from datetime import UTC, datetime

import pytest
from sqlalchemy import event

from aglow.accounts.authentication import create_access_token
from tests.support.plans import insert_scan


@pytest.fixture
def client(client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)
    return client


@pytest.fixture
def member(client, create_member):
    return create_member()


@pytest.fixture
def premium_member(client, create_member):
    return create_member(premium_until=datetime(2030, 1, 1, tzinfo=UTC))


@pytest.fixture
def move_clock(time_machine, settings):
    """Set the server's time, and renew the member's access token for that time."""

    def move_clock(member, timestamp):
        time_machine.move_to(datetime.fromisoformat(timestamp).astimezone(UTC), tick=False)
        member.headers["Authorization"] = f"Bearer {create_access_token(settings, member.user)}"

    return move_clock


@pytest.fixture
def request_plan(client, session):
    def request_plan(member, scan=None, **body):
        scan = scan or insert_scan(session, member)
        return client.post(f"/scans/{scan.id}/plan", json=body or None, headers=member.headers)

    return request_plan


@pytest.fixture
def plan(request_plan, member):
    return request_plan(member).json()


@pytest.fixture
def list_plans(client):
    def list_plans(member, **parameters):
        return client.get("/plans", params=parameters, headers=member.headers).json()["items"]

    return list_plans


@pytest.fixture
def sync_ticks(client):
    def sync_ticks(member, *ticks):
        response = client.post("/tasks/sync", json={"ticks": ticks}, headers=member.headers)
        return response.json()["results"]

    return sync_ticks


@pytest.fixture
def statements(client):
    """The SQL statements that the API has run."""
    statements = []
    engine = client.app.state.context.create_session.kw["bind"].sync_engine

    @event.listens_for(engine, "before_cursor_execute")
    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    return statements

from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from aglow.core.clock import get_now
from aglow.core.settings import Settings
from aglow.exercises.catalogue import get_exercises
from aglow.plans.models import ExerciseLog

ROW_LIMIT = 10


@pytest.fixture
def settings(settings):
    settings.member_rows_per_day = ROW_LIMIT
    return settings


def create_logs(log_count):
    log = {"exerciseId": get_exercises()[0].id, "completedAt": get_now().isoformat()}
    return [log | {"id": str(uuid4())} for _ in range(log_count)]


def sync_logs(client, member, logs):
    return client.post("/exercise-logs/sync", json={"logs": logs}, headers=member.headers)


@pytest.fixture
def stored_logs(client, member):
    """Use up the member's rows of the day."""
    logs = create_logs(ROW_LIMIT)
    sync_logs(client, member, logs).raise_for_status()
    return logs


def test_request_past_the_limit_is_refused_whole(client, member, session):
    response = sync_logs(client, member, create_logs(ROW_LIMIT + 1))

    assert response.json()["code"] == "rate_limited"
    assert session.scalar(select(func.count()).select_from(ExerciseLog)) == 0


def test_rows_add_up_over_requests(client, member, stored_logs):
    assert sync_logs(client, member, create_logs(1)).status_code == 429


def test_repeated_batch_costs_nothing(client, member, stored_logs):
    assert sync_logs(client, member, stored_logs).status_code == 200


def test_default_admits_far_more_than_a_month_offline(client, member, settings):
    settings.member_rows_per_day = Settings.model_fields["member_rows_per_day"].default

    responses = [sync_logs(client, member, create_logs(500)) for _ in range(4)]

    assert {response.status_code for response in responses} == {200}


def test_limit_is_for_each_member(client, create_member, stored_logs):
    assert sync_logs(client, create_member(), create_logs(1)).status_code == 200


def test_limit_resets_the_next_day(client, create_member):
    yesterday = get_now().date() - timedelta(days=1)
    member = create_member(row_count_date=yesterday, daily_row_count=ROW_LIMIT)

    assert sync_logs(client, member, create_logs(1)).status_code == 200


def test_member_at_the_limit_can_delete_the_account(client, member, stored_logs):
    assert client.delete("/me", headers=member.headers).status_code == 202

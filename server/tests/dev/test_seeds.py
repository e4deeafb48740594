from datetime import date

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import func, select

from aglow.accounts.models import User
from aglow.plans.schedule import get_member_today
from dev.api import create_dev_app
from dev.seeds.personas import PASSWORD
from dev.seeds.routes import create_seed_router
from tests.support.accounts import log_in


def create_seeding_client(settings):
    app = create_dev_app(settings)
    app.include_router(create_seed_router())
    return TestClient(app)


@pytest.fixture
def dev_client(settings, job_context):
    with create_seeding_client(settings) as client:
        yield client


def get_items(client, tokens, path):
    headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
    return client.get(path, headers=headers).json()["items"]


def test_standing_logins_accept_the_password(dev_client):
    emails = ["new@example.com", "free@example.com", "premium@example.com"]

    users = [log_in(dev_client, email, PASSWORD).json()["user"] for email in emails]

    assert [user["isPremium"] for user in users] == [False, False, True]


def test_restart_adds_no_member(dev_client, settings, session):
    with create_seeding_client(settings):
        assert session.scalar(select(func.count(User.id))) == 3


@pytest.mark.parametrize(("persona", "expected_day"), [("free", 9), ("premium", 23)])
def test_fresh_member_has_ticks_up_to_its_plan_day(dev_client, persona, expected_day):
    body = {"persona": persona, "timeZone": "Pacific/Auckland"}
    tokens = dev_client.post("/dev/members", json=body).json()

    [plan] = get_items(dev_client, tokens, "/plans")

    elapsed = get_member_today("Pacific/Auckland", "04:00") - date.fromisoformat(plan["startDate"])
    ticked_days = {task["day"] for task in plan["tasks"] if task["done"]}
    assert (elapsed.days + 1, ticked_days) == (expected_day, set(range(1, expected_day + 1)))


def test_premium_member_has_four_scans_of_clearing_skin(dev_client):
    tokens = dev_client.post("/dev/logins", json={"persona": "premium"}).json()

    scores = [scan["skinClarity"] for scan in get_items(dev_client, tokens, "/scans")]

    assert len(scores) == 4
    assert scores == sorted(set(scores), reverse=True)


def test_application_without_the_dev_entry_point_has_no_test_logins(client):
    assert client.post("/dev/logins", json={"persona": "premium"}).status_code == 404

"""A plan stored by version 1.0.0, at Alembic revision 0006, after the migrations."""

import json
from datetime import timedelta
from pathlib import Path
from uuid import uuid4

import pytest
from alembic import command
from sqlalchemy import MetaData, insert

from aglow.accounts.authentication import create_access_token
from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.core.database import create_sync_engine
from dev.database import (
    create_alembic_config,
    drop_database,
    prepare_database,
    replace_database_name,
)
from dev.settings import DevSettings
from tests.support.members import Member

RELEASED = json.loads(Path(__file__).with_name("released_plan.json").read_text())
TASK_COLUMNS = ("day", "slot", "kind", "title", "habit_id", "exercise_id")
TASKS = [
    dict(zip(TASK_COLUMNS, row, strict=True)) | {"id": uuid4(), "position": position}
    for position, row in enumerate(RELEASED["tasks"])
]
USER_ID, PLAN_ID = uuid4(), uuid4()
# Retinol was ticked on day 10, and is next due on day 13.
TODAY = 12
NOON = get_now().replace(hour=12)


def insert_released_rows(connection):
    tables = MetaData()
    tables.reflect(connection)
    start_date = (NOON - timedelta(days=TODAY - 1)).date()
    user = {"id": USER_ID, "token_version": 0, "birth_year": 1990, "skin_type": "combination"}
    user |= {"goals": ["skin"], "time_zone": "UTC", "photo_consent": True, "hide_scores": False}
    user |= {"disclaimer_accepted_at": NOON, "created_at": NOON}
    plan = {"id": PLAN_ID, "user_id": USER_ID, "created_at": NOON, "updated_at": NOON}
    plan |= {"start_date": start_date, "end_date": start_date + timedelta(days=29)}
    plan |= {"weeks": RELEASED["weeks"], "habits": RELEASED["habits"]}
    tasks = [task | {"plan_id": PLAN_ID, "done": task["day"] < TODAY} for task in TASKS]
    for name, rows in (("users", [user]), ("plans", [plan]), ("tasks", tasks)):
        connection.execute(insert(tables.tables[name]), rows)


@pytest.fixture
def database_url():
    url = replace_database_name(DevSettings().database_url, f"aglow_test_{uuid4().hex}")
    prepare_database(url, "0006")
    engine = create_sync_engine(url)
    with engine.begin() as connection:
        insert_released_rows(connection)
    engine.dispose()
    command.upgrade(create_alembic_config(url), "head")
    yield url
    drop_database(url)


@pytest.fixture
def member(client, session, settings, time_machine):
    # The migration reads PostgreSQL's clock, so the test keeps the real date.
    time_machine.move_to(NOON, tick=False)
    user = session.get_one(User, USER_ID)
    return Member(user, {"Authorization": f"Bearer {create_access_token(settings, user)}"})


def list_retinol_days(plan):
    return [task["day"] for task in plan["tasks"] if task["habitId"] == "retinol"]


def test_plan_opens_whole_with_its_remaining_retinol_held_back(member, list_plans):
    [plan] = list_plans(member)

    expected = [task for task in TASKS if task["habit_id"] != "retinol" or task["day"] < TODAY]
    assert [(task["id"], task["title"], task["done"]) for task in plan["tasks"]] == [
        (str(task["id"]), task["title"], task["day"] < TODAY) for task in expected
    ]
    assert [week["actions"] for week in plan["weeks"]] == [w["actions"] for w in RELEASED["weeks"]]
    assert [habit["how"] for habit in plan["habits"]] == [h["how"] for h in RELEASED["habits"]]
    assert [step["title"] for step in plan["checklist"]] == [
        task["title"] for task in expected if task["day"] == 29
    ]


def test_retinol_resumes_after_the_answers_without_another_patch_test(client, member, list_plans):
    answers = {"isPregnant": False, "usesPrescription": False}
    client.patch("/me", json=answers, headers=member.headers).raise_for_status()

    [plan] = list_plans(member)

    assert list_retinol_days(plan)[:3] == [10, 13, 16]
    assert plan["patchTests"] == []

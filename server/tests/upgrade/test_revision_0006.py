"""A database of the first release, upgraded to the newest revision and read through the API."""

from datetime import UTC, datetime
from io import BytesIO
from pathlib import Path
from uuid import UUID, uuid4
from zipfile import ZipFile

import pytest
import time_machine
from sqlalchemy import MetaData, Row, select

from aglow.accounts.code_delivery import send_unsent_email_codes
from aglow.accounts.models import User
from aglow.core.database import create_sync_engine
from aglow.privacy.jobs import republish_pending_deletions
from dev.database import (
    create_database,
    drop_database,
    get_database_name,
    prepare_database,
    replace_database_name,
)
from dev.settings import DevSettings
from tests.support.accounts import EMAIL, PASSWORD, find_code, log_in, verify_code
from tests.support.plans import create_tick

ROWS_FILE = Path(__file__).with_name("revision_0006.sql")
NOW = datetime(2027, 1, 10, 9, 5, tzinfo=UTC)
LEAVING_USER_ID = UUID("e762e56a-58d1-409b-acf3-fda427a2798f")


def read_rows(engine, tables):
    """Omits `updated_at`, which a migration advances so that phones fetch a row again."""
    rows = {}
    with engine.connect() as connection:
        for table in tables:
            query = select(*(column for column in table.c if column.name != "updated_at"))
            rows[table.name] = connection.execute(query.order_by(*table.primary_key)).all()
    return rows


def list_values(value, location=()):
    """Return each scalar with its location, so that a JSON column may gain keys."""
    if isinstance(value, dict):
        children = value.items()
    elif isinstance(value, list | Row):
        children = enumerate(value)
    else:
        return {(location, value)}
    return set().union(*(list_values(child, (*location, key)) for key, child in children))


@pytest.fixture(scope="module")
def upgrade():
    """The upgraded database's URL, and its rows in the old columns before and after."""
    url = replace_database_name(DevSettings().database_url, f"aglow_test_{uuid4().hex}")
    prepare_database(url, "0006")
    engine = create_sync_engine(url)
    with engine.begin() as connection:
        connection.connection.execute(ROWS_FILE.read_text())
    old_metadata = MetaData()
    old_metadata.reflect(engine, only=lambda name, _: name != "alembic_version")
    old_rows = read_rows(engine, old_metadata.sorted_tables)
    prepare_database(url)
    new_rows = read_rows(engine, old_metadata.sorted_tables)
    engine.dispose()
    yield url, old_rows, new_rows
    drop_database(url)


@pytest.fixture
def old_rows(upgrade):
    return upgrade[1]


@pytest.fixture
def database_url(upgrade):
    url = replace_database_name(upgrade[0], f"aglow_test_{uuid4().hex}")
    create_database(url, get_database_name(upgrade[0]))
    with time_machine.travel(NOW):
        yield url
    drop_database(url)


@pytest.fixture
def headers(client):
    return {"Authorization": f"Bearer {log_in(client).json()['accessToken']}"}


@pytest.fixture
def list_items(client, headers):
    return lambda path: client.get(path, headers=headers).raise_for_status().json()["items"]


def test_every_old_table_has_rows(old_rows):
    assert [name for name, rows in old_rows.items() if not rows] == []


def test_upgrade_keeps_every_stored_value(upgrade):
    _, old_rows, new_rows = upgrade

    assert list_values(old_rows) - list_values(new_rows) == set()


def test_password_opens_the_profile(client, headers):
    profile = client.get("/me", headers=headers).json()

    assert profile.items() >= {"displayName": "Maya", "skinType": "oily", "isPremium": True}.items()


def test_scans_keep_their_results(list_items, old_rows):
    results = {(scan["id"], scan["status"], scan["jawline"]) for scan in list_items("/scans")}

    assert results == {(str(scan.id), scan.status, scan.jawline) for scan in old_rows["scans"]}


def test_plan_keeps_its_ticks(list_items, old_rows):
    [plan] = list_items("/plans")

    done_ids = {task["id"] for task in plan["tasks"] if task["done"]}

    assert done_ids == {str(task.id) for task in old_rows["tasks"] if task.done}


def test_plan_keeps_all_its_days(list_items):
    [plan] = list_items("/plans")

    assert {task["day"] for task in plan["tasks"]} == set(range(1, 31))


def test_old_task_can_be_ticked(client, headers, old_rows):
    task = next(task for task in old_rows["tasks"] if task.day == 1 and not task.done)
    body = {"ticks": [create_tick({"id": str(task.id)}, NOW.isoformat())]}

    [result] = client.post("/tasks/sync", json=body, headers=headers).json()["results"]

    assert result["status"] == "applied"


def test_conversation_keeps_its_text(list_items, old_rows):
    texts = {message["text"] for message in list_items("/chat")}

    assert texts == {message.text for message in old_rows["chat_messages"]}


def test_exercise_log_is_listed(list_items):
    assert [log["exerciseId"] for log in list_items("/exercise-logs")] == ["cheek-lift"]


def test_spent_quota_stays_spent(client, headers):
    assert client.get("/me/usage", headers=headers).json()["scansLeft"] == 2


def test_export_holds_the_profile(client, headers):
    archive = ZipFile(BytesIO(client.get("/me/export", headers=headers).content))

    assert b"Maya" in archive.read("users.json")


def test_unsent_code_is_mailed_and_works(client, job_context, run_jobs, settings):
    send_unsent_email_codes(job_context)
    run_jobs()

    code = find_code((settings.data_directory / "mail" / f"{EMAIL}.txt").read_text())

    assert verify_code(client, code, ownershipProof={"password": PASSWORD}).status_code == 200


def test_pending_deletion_is_finished(job_context, run_jobs, session):
    republish_pending_deletions(job_context)
    run_jobs()

    assert session.get(User, LEAVING_USER_ID) is None

from dataclasses import dataclass
from uuid import UUID, uuid4

import pytest
from sqlalchemy import select

from aglow.accounts.models import User
from aglow.core.clock import get_now
from aglow.models import metadata
from aglow.plans.checklist_models import ChecklistTask
from tests.support.accounts import NEW_ACCOUNT_FIELDS, request_code
from tests.support.billing import submit_receipt
from tests.support.members import Member
from tests.support.plans import create_tick
from tests.support.scans import upload_photo


@dataclass(frozen=True)
class ActiveMember(Member):
    scan_id: str
    task_id: str
    reply_id: str
    # Values that occur only in this member's data.
    markers: list[str]


def create_checklist_task(user_id):
    now = get_now()
    times = {"date": now.date(), "created_at": now, "updated_at": now}
    return ChecklistTask(user_id=user_id, id=uuid4(), slot="night", done=False, **times)


@pytest.fixture
def create_active_member(client, session, run_jobs):
    """Use every feature through the API, so that every table has a row of the member."""

    def create_active_member():
        email, name, log_id = f"{uuid4().hex}@example.com", uuid4().hex, str(uuid4())
        credential = {"identityToken": f"dev:{email}", "nonce": "n", "authorizationCode": "code"}
        tokens = client.post("/auth/apple", json=credential | NEW_ACCOUNT_FIELDS).json()
        headers = {"Authorization": f"Bearer {tokens['accessToken']}"}
        profile = {"displayName": name, "birthYear": 1998, "photoConsent": True}
        client.patch("/me", json=profile, headers=headers).raise_for_status()
        member = Member(session.get_one(User, UUID(tokens["user"]["id"])), headers)

        def post_json(path, body):
            return client.post(path, json=body, headers=headers).raise_for_status().json()

        request_code(client, email)
        submit_receipt(client, member, "dev:yearly")
        scan_id = upload_photo(client, member).json()["id"]
        run_jobs()
        plan = post_json(f"/scans/{scan_id}/plan", {})
        task, now = plan["tasks"][0], get_now().isoformat()
        post_json("/tasks/sync", {"ticks": [create_tick(task, now)]})
        # The daily checklist opens only after day 30.
        session.add(create_checklist_task(member.user.id))
        session.commit()
        check_in = {"id": str(uuid4()), "type": "record_check_in", "feeling": "calm"}
        dates = {"date": plan["startDate"], "changedAt": now}
        post_json("/plan-changes/sync", {"changes": [check_in | dates]})
        exercise_id = next(task["exerciseId"] for task in plan["tasks"] if task["exerciseId"])
        log = {"id": log_id, "exerciseId": exercise_id, "completedAt": now}
        post_json("/exercise-logs/sync", {"logs": [log]})
        product = {"name": name, "type": "serum", "label": "Water", "slots": []}
        change = {"changeId": log_id, "productId": log_id, "changedAt": now, "fields": product}
        post_json("/products/sync", {"changes": [change]})
        style_change = {"styleId": "locs", "isSaved": True, "changedAt": now}
        post_json("/saved-styles/sync", {"changes": [style_change]})
        reply_id = post_json("/chat", {"text": "Is SPF 30 enough? ☀️"})["id"]
        ids = [str(member.user.id), scan_id, plan["id"], task["id"], log_id, reply_id]
        markers = [email, name, *ids]
        return ActiveMember(member.user, headers, scan_id, task["id"], reply_id, markers)

    return create_active_member


@pytest.fixture
def active_member(create_active_member):
    return create_active_member()


@pytest.fixture
def dump_tables(job_context):
    """Map the name of each table that has rows to those rows, as sorted text."""

    def dump_tables():
        with job_context.create_session() as session:
            return {
                table.name: rows
                for table in metadata.sorted_tables
                if (rows := sorted(map(str, session.execute(select(table)))))
            }

    return dump_tables

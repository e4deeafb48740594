from uuid import uuid4

import pytest

from tests.support.accounts import EMAIL, PASSWORD, sign_up
from tests.support.scans import DISTANT_FUTURE, PORTRAIT_JPEG, upload_photo


@pytest.fixture
def member(create_member):
    return create_member(premium_until=DISTANT_FUTURE)


@pytest.fixture
def known_values(client, run_jobs, member):
    """Values that take each operation past validation, by property name."""
    scan_id = upload_photo(client, member).json()["id"]
    run_jobs()
    plan = client.post(f"/scans/{scan_id}/plan", headers=member.headers).json()
    reply = client.post("/chat", json={"text": "Hello"}, headers=member.headers).json()
    return {
        "birthYear": member.user.birth_year,
        "code": "123456",
        "cursor": f"{10**15}_{uuid4()}",
        "dayStart": "04:00",
        "email": EMAIL,
        "exerciseId": next(task["exerciseId"] for task in plan["tasks"] if task["exerciseId"]),
        "identityToken": f"dev:other.{EMAIL}",
        "message_id": reply["id"],
        "morningReminder": "07:30",
        "nightReminder": "21:30",
        "password": PASSWORD,
        "photo": PORTRAIT_JPEG,
        "practisedSeconds": 60,
        "receipt": "dev:yearly",
        "refreshToken": sign_up(client).json()["refreshToken"],
        "scan_id": scan_id,
        "signedPayload": "e30.e30.e30",
        "stepId": "cleanse",
        "store": "apple",
        "taskId": plan["tasks"][0]["id"],
        "timeZone": "Europe/London",
    }


@pytest.fixture
def reset_rate_limits(job_context, settings):
    """A 429 would hide the code under test."""

    def reset_rate_limits():
        for key in job_context.redis.scan_iter(f"{settings.redis_key_prefix}:rate:*", count=1000):
            job_context.redis.delete(key)

    return reset_rate_limits

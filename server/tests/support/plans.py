"""Builders for the scans, plans and ticks that plan tests start from."""

from datetime import date
from uuid import uuid4

from aglow.scans.models import Scan

IMPROVEMENTS = [
    {"area": "skin", "note": "Keep a steady routine.", "priority": 1},
    {"area": "puffiness", "note": "Try a cool compress.", "priority": 2},
    {"area": "habits", "note": "Keep regular hours.", "priority": 3},
]


def insert_scan(session, member, **overrides):
    columns = {
        "id": uuid4(),
        "user_id": member.user.id,
        "photo_path": f"{uuid4()}.jpg",
        "status": "done",
        "usage_date": date(2026, 1, 1),
        "analysis_version": 1,
        "improvements": IMPROVEMENTS,
    }
    scan = Scan(**columns | overrides)
    session.add(scan)
    session.commit()
    return scan


def get_day_tasks(plan, day):
    return [task for task in plan["tasks"] if task["day"] == day]


def create_tick(task, changed_at, done=True):
    return {"changeId": str(uuid4()), "taskId": task["id"], "done": done, "changedAt": changed_at}

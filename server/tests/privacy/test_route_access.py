"""Checks every operation of the OpenAPI document, so a new route is covered by default."""

import re
from uuid import uuid4

import pytest

from aglow.app import create_app
from aglow.core.clock import get_now
from dev.dependencies import create_dev_dependencies
from tests.support.plans import create_tick
from tests.support.scans import upload_photo

PUBLIC_PATHS = {
    "/auth/account-status",
    "/auth/apple",
    "/auth/code",
    "/auth/code/verify",
    "/auth/google",
    "/auth/login",
    "/auth/logout",
    "/auth/providers",
    "/auth/refresh",
    "/auth/signup",
    "/billing/apple/notifications",
    "/health",
    "/ready",
}
PRIVATE_OPERATIONS = [
    (method, path)
    for path, operations in create_app(create_dev_dependencies()).openapi()["paths"].items()
    for method in operations
    if path not in PUBLIC_PATHS
]
RESOURCE_OPERATIONS = [(method, path) for method, path in PRIVATE_OPERATIONS if "{" in path]
LISTING_PATHS = [path for method, path in PRIVATE_OPERATIONS if method == "get" and "{" not in path]
REQUEST_BODIES = {"/chat/{message_id}/report": {"reason": "unkind"}}


def find_markers(response, member):
    return [marker for marker in member.markers if marker in response.text]


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_private_operation_refuses_an_anonymous_caller(client, method, path):
    response = client.request(method, re.sub(r"\{\w+\}", str(uuid4()), path))

    assert response.status_code == 401
    assert response.json()["code"] == "unauthorized"


@pytest.mark.parametrize(("method", "path"), RESOURCE_OPERATIONS)
def test_resource_exists_only_for_its_owner(client, active_member, member, method, path):
    url = path.format(scan_id=active_member.scan_id, message_id=active_member.reply_id)
    body = REQUEST_BODIES.get(path)

    other_response = client.request(method, url, json=body, headers=member.headers)
    owner_response = client.request(method, url, json=body, headers=active_member.headers)

    assert other_response.status_code == 404
    assert owner_response.is_success is True


@pytest.mark.parametrize("path", LISTING_PATHS)
def test_listing_holds_nothing_of_another_member(client, active_member, member, path):
    response = client.get(path, headers=member.headers)

    assert response.status_code == 200
    assert find_markers(response, active_member) == []


def test_tick_does_not_reach_another_members_task(client, active_member, member):
    tick = create_tick({"id": active_member.task_id}, get_now().isoformat(), done=False)

    response = client.post("/tasks/sync", json={"ticks": [tick]}, headers=member.headers)

    [result] = response.json()["results"]
    assert result["status"] == "refused"
    assert result["task"] is None


def test_upload_with_another_members_scan_id_is_not_found(client, active_member, member):
    assert upload_photo(client, member, scan_id=active_member.scan_id).status_code == 404


def test_message_with_another_members_message_id_is_not_found(client, active_member, member):
    body = {"id": active_member.reply_id, "text": "Hello"}

    assert client.post("/chat", json=body, headers=member.headers).status_code == 404

import pytest
from fastapi.testclient import TestClient

from aglow.app import create_app
from aglow.core.middleware.body_limit import DEFAULT_MAX_BODY_BYTES
from aglow.plans.schemas import MAX_SYNC_BATCH_SIZE
from tests.support.plans import create_tick


def get_request_id(client, **headers):
    return client.get("/health", headers=headers).headers["X-Request-ID"]


def test_each_request_gets_its_own_id(client):
    assert get_request_id(client) != get_request_id(client)


@pytest.mark.parametrize(
    ("proxy_id", "is_kept"), [("4f2c-91ab-77e0", True), ("maya@example.com", False)]
)
def test_request_id_of_the_proxy_is_kept_if_well_formed(client, proxy_id, is_kept):
    assert (get_request_id(client, **{"X-Request-ID": proxy_id}) == proxy_id) == is_kept


def test_unexpected_error_follows_the_contract_and_has_an_id(dependencies):
    app = create_app(dependencies)
    app.get("/failure")(lambda: 1 / 0)

    response = TestClient(app, raise_server_exceptions=False).get("/failure")

    assert (response.status_code, response.json()["code"]) == (500, "internal_error")
    assert "X-Request-ID" in response.headers


@pytest.mark.parametrize("path", ["/auth/login", "/delete-account"])
def test_chunked_body_past_the_limit_is_refused(client, path):
    chunks = iter([b"email=", b"a" * DEFAULT_MAX_BODY_BYTES])
    headers = {"Content-Type": "application/x-www-form-urlencoded"}

    response = client.post(path, headers=headers, content=chunks)

    assert (response.status_code, response.json()["code"]) == (413, "body_too_large")


def test_full_batch_of_ticks_fits_the_limit(client, member):
    task = {"id": str(member.user.id)}
    ticks = [create_tick(task, "2026-01-01T00:00:00.000000+05:30")] * MAX_SYNC_BATCH_SIZE

    response = client.post("/tasks/sync", json={"ticks": ticks}, headers=member.headers)

    assert response.status_code == 200


@pytest.mark.parametrize(("path", "expected_encoding"), [("/exercises", "gzip"), ("/me", None)])
def test_only_a_large_response_is_compressed(client, member, path, expected_encoding):
    response = client.get(path, headers=member.headers)

    assert response.headers.get("Content-Encoding") == expected_encoding


def test_private_response_is_not_cached(client, member):
    assert client.get("/me", headers=member.headers).headers["Cache-Control"] == "no-store"

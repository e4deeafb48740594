import asyncio
from uuid import uuid4

import pytest

from aglow.core.errors import RateLimitedError
from aglow.core.middleware import member_limit
from aglow.core.middleware.member_limit import (
    BURST_SECONDS,
    BYTES_PER_REQUEST,
    MAX_OPEN_REQUESTS,
    MAX_REQUEST_COST,
    MAX_RUNNING_REQUESTS,
    MAX_WAIT_SECONDS,
    MemberLimiter,
)

pytestmark = pytest.mark.anyio

USER_ID = uuid4()


@pytest.fixture
def anyio_backend():
    return "asyncio"


@pytest.fixture
def limiter():
    return MemberLimiter(requests_per_second=1)


async def start_requests(limiter, request_count, user_id=USER_ID):
    """Return one task a request. A task is done if its request could run without waiting."""
    tasks = [asyncio.create_task(limiter.acquire(user_id)) for _ in range(request_count)]
    await asyncio.sleep(0)
    return tasks


async def finish_request(limiter, byte_count=0):
    limiter.release(await limiter.acquire(USER_ID), byte_count)


async def test_requests_past_the_concurrency_limit_wait(limiter):
    tasks = await start_requests(limiter, MAX_RUNNING_REQUESTS + 3)

    assert sum(task.done() for task in tasks) == MAX_RUNNING_REQUESTS


async def test_waiting_request_runs_when_another_ends(limiter):
    *running_tasks, waiting_task = await start_requests(limiter, MAX_RUNNING_REQUESTS + 1)

    limiter.release(running_tasks[0].result(), 0)
    await asyncio.sleep(0)

    assert waiting_task.done()


async def test_request_past_the_queue_is_refused(limiter):
    await start_requests(limiter, MAX_OPEN_REQUESTS)

    with pytest.raises(RateLimitedError):
        await limiter.acquire(USER_ID)


async def test_another_member_does_not_wait(limiter):
    await start_requests(limiter, MAX_OPEN_REQUESTS)

    [task] = await start_requests(limiter, 1, uuid4())

    assert task.done()


async def test_burst_does_not_wait(limiter):
    for _ in range(BURST_SECONDS - 1):
        await finish_request(limiter)

    [task] = await start_requests(limiter, 1)

    assert task.done()


async def test_large_request_uses_up_the_burst(limiter):
    await finish_request(limiter, (BURST_SECONDS + MAX_WAIT_SECONDS // 2) * BYTES_PER_REQUEST)

    [task] = await start_requests(limiter, 1)

    assert not task.done()


async def test_request_that_would_wait_too_long_is_refused(limiter):
    await finish_request(limiter, MAX_REQUEST_COST * BYTES_PER_REQUEST)

    with pytest.raises(RateLimitedError):
        await limiter.acquire(USER_ID)


@pytest.mark.parametrize(("method", "body"), [("GET", None), ("PATCH", {})])
def test_authenticated_route_is_limited(client, member, monkeypatch, method, body):
    monkeypatch.setattr(member_limit, "MAX_OPEN_REQUESTS", 0)

    assert client.request(method, "/me", json=body, headers=member.headers).status_code == 429


def test_failed_requests_release_their_turn(client, member):
    path = f"/scans/{uuid4()}"

    responses = [client.get(path, headers=member.headers) for _ in range(MAX_RUNNING_REQUESTS + 1)]

    assert {response.status_code for response in responses} == {404}

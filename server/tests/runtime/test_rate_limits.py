"""Rate limits while Redis accepts connections and never answers."""

from dataclasses import replace

import pytest

from aglow.core import circuit_breaker, redis_clients
from dev.processes import HOST
from tests.support.accounts import request_code
from tests.support.tcp import read_without_answering, serve_tcp


@pytest.fixture
def redis_connections(client, monkeypatch):
    monkeypatch.setitem(redis_clients.TIMEOUT_OPTIONS, "socket_timeout", 0.2)
    monkeypatch.setattr(circuit_breaker, "PROBE_INTERVAL_SECONDS", 3600)
    connections = []

    def record_connection(handler):
        connections.append(handler)
        read_without_answering(handler)

    with serve_tcp(record_connection) as port:
        redis = redis_clients.create_async_redis(f"redis://{HOST}:{port}")
        client.app.state.context = replace(client.app.state.context, redis=redis)
        yield connections


def test_request_passes(client, redis_connections):
    assert request_code(client).status_code == 202


def test_only_the_first_request_waits_for_redis(client, redis_connections):
    for _ in range(3):
        request_code(client)

    assert len(redis_connections) == 1

from uuid import uuid4

import pytest

NOW = "2027-03-01T12:00:00Z"


def create_log(**overrides):
    return {
        "id": str(uuid4()),
        "exerciseId": "cheek-lift",
        "completedAt": NOW,
        "practisedSeconds": 165,
        **overrides,
    }


@pytest.fixture
def sync_logs(client):
    def sync_logs(member, *logs):
        response = client.post("/exercise-logs/sync", json={"logs": logs}, headers=member.headers)
        return [result["status"] for result in response.json()["results"]]

    return sync_logs


@pytest.fixture
def get_page(client):
    def get_page(member, **parameters):
        return client.get("/exercise-logs", params=parameters, headers=member.headers).json()

    return get_page


def test_replayed_log_is_stored_once(sync_logs, get_page, member):
    log = create_log()
    statuses = sync_logs(member, log, log) + sync_logs(member, log)
    assert statuses == ["applied", "duplicate", "duplicate"]
    assert get_page(member)["items"] == [log]


def test_log_without_practised_time_is_stored(sync_logs, get_page, member):
    log = create_log()
    del log["practisedSeconds"]
    sync_logs(member, log)
    assert get_page(member)["items"] == [log | {"practisedSeconds": None}]


def test_log_of_a_routine_is_stored(sync_logs, member):
    assert sync_logs(member, create_log(exerciseId="everyday-routine")) == ["applied"]


def test_another_members_logs_are_not_listed(sync_logs, get_page, member, premium_member):
    sync_logs(member, create_log())
    assert get_page(premium_member)["items"] == []


def test_log_ids_are_scoped_to_the_member(sync_logs, member, premium_member):
    log = create_log()
    sync_logs(member, log)
    assert sync_logs(premium_member, log) == ["applied"]


@pytest.mark.parametrize(
    "overrides",
    [{"exerciseId": "unknown"}, {"exerciseId": "\x00"}, {"completedAt": "0001-01-01T00:00+23:59"}],
)
def test_refused_log_does_not_block_the_rest(sync_logs, member, overrides):
    assert sync_logs(member, create_log(**overrides), create_log()) == ["refused", "applied"]


def test_future_time_is_clamped(sync_logs, get_page, member):
    sync_logs(member, create_log(completedAt="9999-12-31T23:59:59-23:59"))
    assert get_page(member)["items"][0]["completedAt"] == NOW


def test_pages_list_the_latest_arrival_first(sync_logs, get_page, member):
    logs = [create_log(), create_log(), create_log(completedAt="2027-02-01T12:00:00Z")]
    sync_logs(member, *logs[:2])
    sync_logs(member, logs[2])
    first_page = get_page(member, limit=2)
    second_page = get_page(member, cursor=first_page["nextCursor"])
    assert first_page["items"] + second_page["items"] == logs[::-1]


def test_empty_batch_has_no_results(sync_logs, member):
    assert sync_logs(member) == []

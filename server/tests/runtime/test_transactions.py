import pytest
from sqlalchemy import select

from aglow.accounts.models import User
from aglow.app import create_app
from aglow.core.errors import ApiError
from aglow.runtime.api_context import DatabaseSession
from aglow.runtime.transactions import publish_after_commit


class CountedError(ApiError):
    keeps_changes = True


def do_nothing(context):
    pass


@pytest.fixture
def app(dependencies):
    """Not the shared app, because each test adds a route."""
    return create_app(dependencies)


@pytest.fixture
def send_rename(client, member):
    """Call a route that renames the member, publishes a job and then raises `error`."""

    def send_rename(error=None):
        @client.app.post("/rename")
        async def rename_member(session: DatabaseSession):
            (await session.get(User, member.user.id)).display_name = "Renamed"
            publish_after_commit(session, do_nothing)
            if error is not None:
                raise error

        client.post("/rename")

    return send_rename


@pytest.fixture
def read_name(session):
    return lambda: session.scalar(select(User.display_name))


def test_job_of_a_route_is_published_after_the_commit(send_rename, read_name, job_queue):
    names = []
    job_queue.publish = lambda job: names.append(read_name())

    send_rename()

    assert names == ["Renamed"]


def test_error_in_a_route_discards_its_changes_and_jobs(send_rename, read_name, job_queue):
    send_rename(ApiError(400, "bad_request", "refused"))

    assert read_name() == "Member"
    assert job_queue.pending == []


def test_error_can_keep_the_changes(send_rename, read_name):
    send_rename(CountedError(400, "bad_request", "refused"))

    assert read_name() == "Renamed"


def test_error_in_a_job_discards_its_jobs(job_context, job_queue):
    with pytest.raises(RuntimeError), job_context.begin_transaction() as session:
        publish_after_commit(session, do_nothing)
        raise RuntimeError

    assert job_queue.pending == []

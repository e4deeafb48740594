from datetime import timedelta
from unittest.mock import patch

import pytest
import time_machine
from sqlalchemy import select

from aglow.accounts.deletion_models import DeletionRequest
from aglow.core.clock import get_now
from aglow.core.identity_verifiers import ProviderUnavailableError
from aglow.models import metadata
from aglow.privacy.jobs import republish_pending_deletions
from aglow.scans.photo_deletion import delete_due_photos
from tests.support.accounts import NEW_ACCOUNT_FIELDS, get_profile, refresh_tokens, sign_up
from tests.support.scans import upload_photo

# All that erasure leaves: a request that no longer names its user.
ERASED = ["deletion_requests"]


@pytest.fixture
def list_remains(dump_tables, dependencies):
    """The names of the tables that have rows, and every key in the photo store."""
    return lambda: [*dump_tables(), *dependencies.photo_store.list_keys("photos/")]


@pytest.fixture
def run_periodic_jobs(job_context, run_jobs):
    def run_periodic_jobs(delay=timedelta(seconds=50)):
        with time_machine.travel(get_now() + delay):
            republish_pending_deletions(job_context)
            delete_due_photos(job_context)
            run_jobs()

    return run_periodic_jobs


def delete_account(client, member):
    assert client.delete("/me", headers=member.headers).status_code == 202


def test_active_member_has_a_row_in_every_table(active_member, dump_tables):
    """Extend `create_active_member` when this fails, or erasure of the new table goes untested."""
    assert set(metadata.tables) - set(dump_tables()) == {"deletion_requests", "photo_deletions"}


def test_erasure_leaves_nothing_in_any_table_or_the_store(
    client, active_member, run_jobs, list_remains
):
    delete_account(client, active_member)
    run_jobs()

    assert list_remains() == ERASED


def test_finished_request_names_nobody(client, member, run_jobs, session):
    delete_account(client, member)
    run_jobs()

    request = session.scalars(select(DeletionRequest)).one()
    assert request.status == "done"
    assert request.user_id is None


def test_erasure_keeps_other_members(
    client, active_member, create_active_member, run_jobs, dump_tables, dependencies
):
    expected_tables = dump_tables()
    expected_keys = dependencies.photo_store.list_keys("photos/")

    delete_account(client, create_active_member())
    run_jobs()

    assert dump_tables() | {"deletion_requests": []} == expected_tables | {"deletion_requests": []}
    assert dependencies.photo_store.list_keys("photos/") == expected_keys


def test_tokens_are_revoked_before_the_job_runs(client):
    tokens = sign_up(client).json()

    client.delete("/me", headers={"Authorization": f"Bearer {tokens['accessToken']}"})

    assert get_profile(client, tokens).status_code == 401
    assert refresh_tokens(client, tokens).status_code == 401


def test_email_is_free_before_the_job_runs(client, member):
    delete_account(client, member)

    assert sign_up(client, email=member.user.email).status_code == 201


def test_apple_identity_starts_a_new_account_before_the_job_runs(client, active_member):
    token = f"dev:{active_member.user.email}"
    credential = {"identityToken": token, "nonce": "n", "authorizationCode": "code"}
    delete_account(client, active_member)

    user = client.post("/auth/apple", json=credential | NEW_ACCOUNT_FIELDS).json()["user"]

    assert user["id"] != str(active_member.user.id)


def test_apple_token_is_revoked(client, active_member, run_jobs, dependencies):
    delete_account(client, active_member)
    run_jobs()

    assert dependencies.apple_verifier.revoked_tokens == ["refresh:code"]


def test_apple_outage_delays_the_rows_by_one_day_at_most(
    client, active_member, dependencies, run_jobs, run_periodic_jobs, list_remains
):
    outage = ProviderUnavailableError("timeout")
    with patch.object(dependencies.apple_verifier, "revoke_token", side_effect=outage):
        delete_account(client, active_member)
        with pytest.raises(ProviderUnavailableError):
            run_jobs()

        run_periodic_jobs(delay=timedelta(days=1))

    assert list_remains() == ERASED


def test_lost_message_is_published_again(
    client, active_member, job_queue, run_periodic_jobs, list_remains
):
    delete_account(client, active_member)
    job_queue.pending.clear()

    run_periodic_jobs()

    assert list_remains() == ERASED


def test_repeated_message_is_harmless(client, active_member, job_queue, run_jobs, list_remains):
    delete_account(client, active_member)
    job_queue.pending *= 2

    run_jobs()

    assert list_remains() == ERASED


def test_erasure_finishes_after_a_storage_outage(
    client, active_member, dependencies, run_jobs, run_periodic_jobs, list_remains
):
    delete_account(client, active_member)
    outage = patch.object(dependencies.photo_store, "delete", side_effect=ConnectionError)
    with outage, pytest.raises(ConnectionError):
        run_jobs()

    run_periodic_jobs()

    assert list_remains() == ERASED


def test_queued_analysis_recreates_nothing(client, member, job_queue, run_jobs, list_remains):
    upload_photo(client, member)
    delete_account(client, member)
    job_queue.pending.reverse()

    run_jobs()

    assert list_remains() == ERASED


def test_running_analysis_recreates_nothing(client, member, dependencies, run_jobs, list_remains):
    read_photo = dependencies.photo_store.get

    def read_photo_then_erase(key):
        jpeg = read_photo(key)
        delete_account(client, member)
        run_jobs()
        return jpeg

    upload_photo(client, member)
    with patch.object(dependencies.photo_store, "get", read_photo_then_erase):
        run_jobs()

    assert list_remains() == ERASED


def test_upload_that_lands_after_erasure_is_removed(
    client, member, dependencies, run_jobs, run_periodic_jobs, list_remains
):
    store_photo = dependencies.photo_store.put

    def erase_then_store_photo(key, jpeg):
        delete_account(client, member)
        run_jobs()
        store_photo(key, jpeg)

    with patch.object(dependencies.photo_store, "put", erase_then_store_photo):
        assert upload_photo(client, member).status_code == 401

    run_periodic_jobs()

    assert list_remains() == ERASED

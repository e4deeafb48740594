import pytest

from tests.support.scans import get_scan, get_scans_left, upload_photo


@pytest.fixture
def scan_id(client, member):
    return upload_photo(client, member).json()["id"]


def cancel_scan(client, member, scan_id):
    return client.post(f"/scans/{scan_id}/cancel", headers=member.headers)


def test_cancelling_a_pending_scan_returns_the_quota(client, member, scan_id):
    cancel_scan(client, member, scan_id)

    assert get_scans_left(client, member) == 1


def test_a_cancelled_scan_gets_no_result(client, member, scan_id, run_jobs):
    cancel_scan(client, member, scan_id)

    run_jobs()

    assert get_scan(client, member, scan_id)["status"] == "failed"


def test_cancelling_deletes_the_photo(client, member, scan_id, list_remaining_photos):
    cancel_scan(client, member, scan_id)

    assert list_remaining_photos() == []


def test_cancelling_twice_refunds_once(client, premium_member):
    scan_ids = [upload_photo(client, premium_member).json()["id"] for _ in range(2)]

    cancel_scan(client, premium_member, scan_ids[0])
    cancel_scan(client, premium_member, scan_ids[0])

    assert get_scans_left(client, premium_member) == 2


def test_a_done_scan_is_returned_and_stays_charged(client, member, scan_id, run_jobs):
    run_jobs()

    response = cancel_scan(client, member, scan_id)

    assert response.json()["status"] == "done"
    assert get_scans_left(client, member) == 0


def test_another_members_scan_cannot_be_cancelled(client, create_member, scan_id):
    assert cancel_scan(client, create_member(), scan_id).status_code == 404

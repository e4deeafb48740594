from unittest.mock import ANY
from uuid import uuid4

import pytest

from aglow.analysis.interface import ANALYSIS_VERSION
from tests.support.scans import create_blank_image, get_scan, get_scans_left, upload_photo


@pytest.fixture
def scan_id(client, member, run_jobs):
    scan_id = upload_photo(client, member).json()["id"]
    run_jobs()
    return scan_id


@pytest.mark.parametrize(
    ("method", "path"),
    [("GET", ""), ("GET", "/ids"), ("GET", f"/{uuid4()}"), ("DELETE", f"/{uuid4()}")],
    ids=["list", "ids", "get", "delete"],
)
def test_route_refuses_an_anonymous_caller(client, method, path):
    assert client.request(method, f"/scans{path}").status_code == 401


@pytest.mark.parametrize("method", ["GET", "DELETE"])
def test_another_members_scan_is_not_found(client, create_member, scan_id, method):
    response = client.request(method, f"/scans/{scan_id}", headers=create_member().headers)

    assert response.status_code == 404


def test_listings_omit_another_members_scans(client, create_member, scan_id):
    headers = create_member().headers

    assert client.get("/scans", headers=headers).json()["items"] == []
    assert client.get("/scans/ids", headers=headers).json()["ids"] == []


def test_list_pages_from_the_newest_scan(client, premium_member):
    scan_ids = [upload_photo(client, premium_member).json()["id"] for _ in range(3)]
    headers = premium_member.headers

    first_page = client.get("/scans?limit=2", headers=headers).json()
    last_page = client.get(f"/scans?cursor={first_page['nextCursor']}", headers=headers).json()

    assert [scan["id"] for scan in first_page["items"] + last_page["items"]] == scan_ids[::-1]
    assert last_page["nextCursor"] is None


def test_id_listing_has_only_done_scans(client, premium_member, run_jobs):
    done_id = upload_photo(client, premium_member).json()["id"]
    upload_photo(client, premium_member, create_blank_image())
    run_jobs()
    upload_photo(client, premium_member)

    assert client.get("/scans/ids", headers=premium_member.headers).json() == {
        "ids": [done_id],
        "analysisVersions": [ANALYSIS_VERSION],
        "digest": ANY,
    }


def test_ids_with_the_same_digest_are_not_sent_again(client, member, scan_id):
    digest = client.get("/scans/ids", headers=member.headers).json()["digest"]

    response = client.get("/scans/ids", params={"digest": digest}, headers=member.headers)

    assert response.status_code == 204


def test_ids_are_sent_again_after_a_deletion(client, member, scan_id):
    digest = client.get("/scans/ids", headers=member.headers).json()["digest"]
    client.delete(f"/scans/{scan_id}", headers=member.headers)

    response = client.get("/scans/ids", params={"digest": digest}, headers=member.headers)

    assert response.json()["ids"] == []


def test_scan_has_a_signed_photo_url(client, member, scan_id):
    assert get_scan(client, member, scan_id)["photoUrl"].startswith("/dev/photos/")


def test_delete_removes_the_scan_and_its_photo(client, member, scan_id, run_jobs, photo_store):
    response = client.delete(f"/scans/{scan_id}", headers=member.headers)
    run_jobs()

    assert response.status_code == 204
    assert get_scan(client, member, scan_id)["code"] == "not_found"
    assert photo_store.list_keys("photos/") == []


def test_delete_refunds_nothing(client, member, scan_id):
    client.delete(f"/scans/{scan_id}", headers=member.headers)

    assert get_scans_left(client, member) == 0


def test_photo_deleted_during_a_storage_outage_is_removed_afterwards(
    client, member, scan_id, run_jobs, photo_store, list_remaining_photos
):
    photo_store.delete.side_effect = OSError
    client.delete(f"/scans/{scan_id}", headers=member.headers)
    with pytest.raises(OSError):
        run_jobs()

    photo_store.delete.side_effect = None

    assert list_remaining_photos() == []

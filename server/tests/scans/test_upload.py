from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from io import BytesIO
from unittest.mock import DEFAULT, Mock
from uuid import uuid4

import pytest
import time_machine
from PIL import Image
from sqlalchemy import delete, func, select

from aglow.accounts.models import User
from aglow.analysis.photo import MAX_PHOTO_BYTES, normalise_photo
from aglow.core.clock import get_now
from aglow.scans.models import Scan
from tests.support.scans import PORTRAIT_JPEG, create_blank_image, get_scans_left, upload_photo

MULTIPART_HEADERS = {"Content-Type": "multipart/form-data; boundary=boundary"}
FILE_PART_HEADER = (
    b'--boundary\r\nContent-Disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n'
)


def get_error(response):
    return response.status_code, response.json()["code"]


def count_scans(session):
    return session.scalar(select(func.count()).select_from(Scan))


def upload_in_parallel(client, member, scan_ids):
    with ThreadPoolExecutor(len(scan_ids)) as executor:
        return list(executor.map(lambda id: upload_photo(client, member, scan_id=id), scan_ids))


def test_anonymous_upload_is_refused_before_its_body_is_parsed(client):
    response = client.post("/scans", headers=MULTIPART_HEADERS, content=b"not multipart")

    assert get_error(response) == (401, "unauthorized")


def test_upload_requires_photo_consent(client, create_member):
    response = upload_photo(client, create_member(photo_consent=False))

    assert get_error(response) == (403, "photo_consent_required")


def test_upload_returns_a_pending_scan_with_the_given_id(client, member):
    scan_id = str(uuid4())

    response = upload_photo(client, member, scan_id=scan_id)

    assert response.status_code == 202
    assert (response.json()["id"], response.json()["status"]) == (scan_id, "pending")


def test_stored_photo_is_a_1024_pixel_jpeg(client, member, photo_store):
    upload_photo(client, member, create_blank_image("PNG", (1500, 2000)))

    [key] = photo_store.list_keys("photos/")
    image = Image.open(BytesIO(photo_store.get(key)))
    assert (image.format, image.size) == ("JPEG", (768, 1024))


def test_repeated_upload_returns_the_same_scan_when_the_quota_is_spent(client, member, run_jobs):
    scan_id = upload_photo(client, member).json()["id"]
    run_jobs()

    response = upload_photo(client, member, scan_id=scan_id)

    assert (response.status_code, response.json()["status"]) == (202, "done")


def test_id_of_another_members_scan_is_not_found(client, member, create_member):
    scan_id = upload_photo(client, member).json()["id"]

    assert get_error(upload_photo(client, create_member(), scan_id=scan_id)) == (404, "not_found")


def test_quota_is_checked_before_the_photo_is_decoded(client, member):
    upload_photo(client, member)

    assert get_error(upload_photo(client, member, b"not an image")) == (429, "scan_limit")


@pytest.mark.parametrize(
    ("photo", "expected_error"),
    [
        pytest.param(b"", (415, "photo_empty"), id="empty"),
        pytest.param(PORTRAIT_JPEG[:9000], (415, "photo_corrupt"), id="truncated"),
        pytest.param(b"%PDF-1.7", (415, "photo_unsupported_format"), id="not an image"),
        pytest.param(create_blank_image("GIF"), (415, "photo_unsupported_format"), id="GIF"),
        pytest.param(bytes(MAX_PHOTO_BYTES + 1), (413, "photo_too_large"), id="one byte over"),
    ],
)
def test_invalid_photo_is_refused_and_stores_nothing(
    client, member, session, photo_store, photo, expected_error
):
    assert get_error(upload_photo(client, member, photo)) == expected_error
    assert (count_scans(session), photo_store.list_keys("photos/")) == (0, [])
    assert get_scans_left(client, member) == 1


def test_declared_size_is_refused_before_the_body_is_parsed(client, member):
    headers = member.headers | MULTIPART_HEADERS | {"Content-Length": str(10**9)}

    response = client.post("/scans", headers=headers, content=b"not multipart")

    assert get_error(response) == (413, "photo_too_large")


def test_oversized_chunked_body_is_refused(client, member):
    chunks = iter([FILE_PART_HEADER, bytes(MAX_PHOTO_BYTES + 2**20)])

    response = client.post("/scans", headers=member.headers | MULTIPART_HEADERS, content=chunks)

    assert get_error(response) == (413, "photo_too_large")


def test_malformed_multipart_body_is_a_client_error(client, member):
    response = client.post("/scans", headers=member.headers | MULTIPART_HEADERS, content=b"text")

    assert get_error(response) == (400, "bad_request")


def test_missing_photo_is_a_field_error(client, member):
    response = client.post("/scans", headers=member.headers, json={})

    assert response.json()["fieldErrors"] == {"photo": "required"}


@pytest.mark.parametrize("scan_id", ["1", "\x00", "🙂"])
def test_invalid_id_is_a_field_error(client, member, scan_id):
    assert upload_photo(client, member, scan_id=scan_id).json()["fieldErrors"] == {"id": "invalid"}


def test_parallel_uploads_stop_at_the_quota(client, premium_member, list_remaining_photos):
    responses = upload_in_parallel(client, premium_member, [uuid4() for _ in range(50)])

    assert sorted(response.status_code for response in responses) == [202] * 3 + [429] * 47
    assert len(list_remaining_photos()) == 3


def test_parallel_uploads_past_the_quota_are_never_decoded(client, member, monkeypatch):
    decode_photo = Mock(wraps=normalise_photo)
    monkeypatch.setattr("aglow.scans.upload.normalise_photo", decode_photo)

    upload_in_parallel(client, member, [uuid4() for _ in range(8)])

    assert decode_photo.call_count == 1


def test_parallel_uploads_of_one_id_are_one_scan(client, member, session, list_remaining_photos):
    responses = upload_in_parallel(client, member, [uuid4()] * 10)

    assert {response.status_code for response in responses} == {202}
    assert (count_scans(session), len(list_remaining_photos())) == (1, 1)


def test_no_connection_is_held_while_the_photo_is_stored(client, member, photo_store):
    pool = client.app.state.context.create_session.kw["bind"].pool
    connection_counts = []
    photo_store.put.side_effect = lambda *arguments: connection_counts.append(pool.checkedout())

    upload_photo(client, member)

    assert connection_counts == [0]


def test_storage_outage_spends_no_quota(client, member, photo_store):
    photo_store.put.side_effect = OSError

    assert get_error(upload_photo(client, member)) == (503, "storage_unavailable")
    assert get_scans_left(client, member) == 1


def test_upload_that_outlasts_its_reservation_is_refused(client, member, photo_store):
    with time_machine.travel(get_now()) as clock:
        photo_store.put.side_effect = lambda *arguments: clock.shift(timedelta(minutes=1))

        assert get_error(upload_photo(client, member)) == (503, "storage_unavailable")


def test_crash_between_storage_and_commit_leaves_no_photo(
    client, member, monkeypatch, photo_store, list_remaining_photos
):
    def crash(*arguments):
        raise RuntimeError

    monkeypatch.setattr("aglow.scans.upload.start_scan", crash)
    with pytest.raises(RuntimeError):
        upload_photo(client, member)

    assert len(photo_store.list_keys("photos/")) == 1
    assert list_remaining_photos() == []


def test_account_deleted_during_an_upload_leaves_no_photo(
    client, member, session, photo_store, list_remaining_photos
):
    def delete_user(*arguments):
        session.execute(delete(User))
        session.commit()
        return DEFAULT

    photo_store.put.side_effect = delete_user

    assert get_error(upload_photo(client, member)) == (401, "unauthorized")
    assert list_remaining_photos() == []

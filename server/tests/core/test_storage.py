"""The S3 adapter against a real server, such as MinIO, at TEST_S3_ENDPOINT_URL."""

import os
from datetime import timedelta
from uuid import uuid4

import boto3
import httpx
import pytest
import time_machine

from aglow.core.clock import get_now
from aglow.core.storage import SIGNED_URL_LIFETIME_SECONDS, S3PhotoStore

ENDPOINT_URL = os.environ.get("TEST_S3_ENDPOINT_URL")
ACCESS_KEY_ID = os.environ.get("TEST_S3_ACCESS_KEY_ID")
SECRET_ACCESS_KEY = os.environ.get("TEST_S3_SECRET_ACCESS_KEY")
KEY = "photos/first/photo.jpg"

pytestmark = pytest.mark.skipif(not ENDPOINT_URL, reason="TEST_S3_ENDPOINT_URL is not set")


def create_store(bucket_name, public_endpoint_url=ENDPOINT_URL):
    return S3PhotoStore(
        endpoint_url=ENDPOINT_URL,
        public_endpoint_url=public_endpoint_url,
        region="us-east-1",
        bucket=bucket_name,
        access_key_id=ACCESS_KEY_ID,
        secret_access_key=SECRET_ACCESS_KEY,
    )


@pytest.fixture
def store():
    session = boto3.Session(ACCESS_KEY_ID, SECRET_ACCESS_KEY, region_name="us-east-1")
    bucket = session.resource("s3", endpoint_url=ENDPOINT_URL).create_bucket(Bucket=uuid4().hex)
    store = create_store(bucket.name)
    store.put(KEY, b"photo")
    yield store
    for stored_object in bucket.objects.all():
        stored_object.delete()
    bucket.delete()


def test_get_returns_the_stored_photo(store):
    assert store.get(KEY) == b"photo"


def test_deleted_photo_is_not_found(store):
    store.delete(KEY)

    with pytest.raises(FileNotFoundError):
        store.get(KEY)


def test_deleting_a_missing_key_changes_nothing(store):
    store.delete("photos/missing.jpg")

    assert store.list_keys("photos/") == [KEY]


def test_listing_keeps_to_its_prefix(store):
    store.put("photos/second/photo.jpg", b"other")

    assert store.list_keys("photos/first/") == [KEY]


def test_signed_url_serves_a_jpeg(store):
    response = httpx.get(store.create_signed_url(KEY))

    assert (response.content, response.headers["Content-Type"]) == (b"photo", "image/jpeg")


def test_url_without_its_signature_is_refused(store):
    assert httpx.get(store.create_signed_url(KEY).split("?")[0]).status_code == 403


def test_expired_url_is_refused(store):
    with time_machine.travel(get_now() - timedelta(seconds=SIGNED_URL_LIFETIME_SECONDS + 60)):
        url = store.create_signed_url(KEY)

    assert httpx.get(url).status_code == 403


def test_url_is_signed_for_the_public_address():
    store = create_store("photos", public_endpoint_url="https://photos.example.com")

    assert store.create_signed_url(KEY).startswith(f"https://photos.example.com/photos/{KEY}?")


def test_refused_request_raises_os_error():
    with pytest.raises(OSError, match="S3 request failed"):
        create_store("missing-bucket").put(KEY, b"photo")

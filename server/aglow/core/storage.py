"""Photo storage. Methods other than `create_signed_url` block on I/O and can raise OSError."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol
from uuid import UUID

import boto3
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

from aglow.core.threads import BoundedThreadPool

SIGNED_URL_LIFETIME_SECONDS = 900
PHOTO_PREFIX = "photos/"
STORAGE_THREAD_COUNT = 32
# The API calls the store only here, so that stalled storage holds no thread of another feature.
STORAGE_POOL = BoundedThreadPool(STORAGE_THREAD_COUNT, "storage")


class PhotoStore(Protocol):
    def put(self, key: str, jpeg: bytes) -> None: ...

    def put_empty(self, key: str) -> None: ...

    def get(self, key: str) -> bytes:
        """Return the photo, or raise FileNotFoundError."""

    def delete(self, key: str) -> None:
        """Delete the photo; a missing `key` is not an error."""

    def list_keys(self, prefix: str) -> list[str]: ...

    def create_signed_url(self, key: str) -> str:
        """Return an expiring URL: absolute, or a path on the API's own origin."""


def get_user_photo_prefix(user_id: UUID) -> str:
    return f"{PHOTO_PREFIX}{user_id}/"


@contextmanager
def convert_s3_errors() -> Iterator[None]:
    try:
        yield
    except (BotoCoreError, ClientError) as error:
        raise OSError(f"the S3 request failed: {type(error).__name__}") from error


class S3PhotoStore:
    def __init__(
        self,
        *,
        endpoint_url: str,
        public_endpoint_url: str,
        region: str,
        bucket: str,
        access_key_id: str,
        secret_access_key: str,
    ) -> None:
        session = boto3.Session(access_key_id, secret_access_key, region_name=region)
        config = Config(
            signature_version="s3v4",
            s3={"addressing_style": "path"},
            connect_timeout=3,
            read_timeout=10,
            retries={"total_max_attempts": 2},
            max_pool_connections=STORAGE_THREAD_COUNT,
            # Several S3-compatible stores refuse the trailing checksums that boto3 sends over TLS.
            request_checksum_calculation="when_required",
            response_checksum_validation="when_required",
        )
        self._bucket = bucket
        self._client = session.client("s3", endpoint_url=endpoint_url, config=config)
        # A signature covers the host, so URLs are signed for the address that phones use.
        self._public_client = session.client("s3", endpoint_url=public_endpoint_url, config=config)

    @convert_s3_errors()
    def put(self, key: str, jpeg: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=jpeg, ContentType="image/jpeg")

    @convert_s3_errors()
    def put_empty(self, key: str) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key)

    @convert_s3_errors()
    def get(self, key: str) -> bytes:
        try:
            return bytes(self._client.get_object(Bucket=self._bucket, Key=key)["Body"].read())
        except self._client.exceptions.NoSuchKey as error:
            raise FileNotFoundError(key) from error

    @convert_s3_errors()
    def delete(self, key: str) -> None:
        self._client.delete_object(Bucket=self._bucket, Key=key)

    @convert_s3_errors()
    def list_keys(self, prefix: str) -> list[str]:
        paginator = self._client.get_paginator("list_objects_v2")
        pages = paginator.paginate(Bucket=self._bucket, Prefix=prefix)
        return [item["Key"] for page in pages for item in page.get("Contents", [])]

    def create_signed_url(self, key: str) -> str:
        url: str = self._public_client.generate_presigned_url(
            "get_object", {"Bucket": self._bucket, "Key": key}, SIGNED_URL_LIFETIME_SECONDS
        )
        return url

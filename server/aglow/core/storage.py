"""Photo storage. Methods other than `create_signed_url` block on I/O and can raise OSError."""

from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol
from urllib.parse import quote
from uuid import UUID

import boto3
from botocore.auth import S3SigV4QueryAuth
from botocore.awsrequest import AWSRequest
from botocore.config import Config
from botocore.exceptions import BotoCoreError, ClientError

SIGNED_URL_LIFETIME_SECONDS = 900


class PhotoStore(Protocol):
    def put(self, key: str, jpeg: bytes) -> None: ...

    def get(self, key: str) -> bytes:
        """Return the photo, or raise FileNotFoundError."""

    def delete(self, key: str) -> None:
        """Delete the photo; a missing `key` is not an error."""

    def list_keys(self, prefix: str) -> list[str]: ...

    def create_signed_url(self, key: str) -> str:
        """Return an expiring URL: absolute, or a path on the API's own origin."""


def get_user_photo_prefix(user_id: UUID) -> str:
    return f"photos/{user_id}/"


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
        )
        self._bucket = bucket
        self._client = session.client("s3", endpoint_url=endpoint_url, config=config)
        # A signature covers the host, so URLs are signed for the address that phones use.
        self._public_bucket_url = f"{public_endpoint_url.rstrip('/')}/{bucket}"
        self._url_signer = S3SigV4QueryAuth(
            session.get_credentials(), "s3", region, SIGNED_URL_LIFETIME_SECONDS
        )

    @convert_s3_errors()
    def put(self, key: str, jpeg: bytes) -> None:
        self._client.put_object(Bucket=self._bucket, Key=key, Body=jpeg, ContentType="image/jpeg")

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
        # The client's generate_presigned_url calls this signer, after resolving the endpoint anew.
        request = AWSRequest("GET", f"{self._public_bucket_url}/{quote(key)}")
        self._url_signer.add_auth(request)
        return str(request.url)

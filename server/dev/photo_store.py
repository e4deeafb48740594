"""A photo store in a directory, with expiring signed URLs that the dev API serves."""

from datetime import timedelta
from pathlib import Path

import jwt
from fastapi import APIRouter, Response

from aglow.core.clock import get_now
from aglow.core.errors import NotFoundError
from aglow.core.storage import SIGNED_URL_LIFETIME_SECONDS


class DirectoryPhotoStore:
    def __init__(self, directory: Path, secret_key: str) -> None:
        self._directory = directory
        self._secret_key = secret_key

    def put(self, key: str, jpeg: bytes) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)

    def put_empty(self, key: str) -> None:
        path = self._directory / key
        path.parent.mkdir(parents=True, exist_ok=True)
        path.touch()

    def get(self, key: str) -> bytes:
        return (self._directory / key).read_bytes()

    def delete(self, key: str) -> None:
        (self._directory / key).unlink(missing_ok=True)

    def list_keys(self, prefix: str) -> list[str]:
        paths = filter(Path.is_file, (self._directory / prefix).rglob("*"))
        return [path.relative_to(self._directory).as_posix() for path in paths]

    def create_signed_url(self, key: str) -> str:
        expires_at = get_now() + timedelta(seconds=SIGNED_URL_LIFETIME_SECONDS)
        return f"/dev/photos/{jwt.encode({'key': key, 'exp': expires_at}, self._secret_key)}"

    def create_router(self) -> APIRouter:
        router = APIRouter(include_in_schema=False)

        @router.get("/dev/photos/{token}")
        def get_photo(token: str) -> Response:
            try:
                key = jwt.decode(token, self._secret_key, ["HS256"])["key"]
                return Response(self.get(key), media_type="image/jpeg")
            except (jwt.InvalidTokenError, FileNotFoundError) as error:
                raise NotFoundError("photo") from error

        return router

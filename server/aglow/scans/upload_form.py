"""Reads the multipart body of `POST /scans`.

FastAPI reads a declared form before it resolves dependencies, so it would spool the body of an
anonymous caller. The route therefore declares no form and calls `open_upload_form` itself.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from typing import BinaryIO
from uuid import UUID, uuid4

from fastapi import Request
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect
from starlette.types import Message

from aglow.analysis.photo import MAX_PHOTO_BYTES, InvalidPhotoError, PhotoErrorCode
from aglow.errors import ApiError, FieldError

MULTIPART_OVERHEAD_BYTES = 64 * 1024
MAX_BODY_BYTES = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES
SIZE_ERROR_CODES = (PhotoErrorCode.TOO_LARGE, PhotoErrorCode.TOO_MANY_PIXELS)

UPLOAD_FORM_OPENAPI = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["photo"],
                    "properties": {
                        "photo": {"type": "string", "format": "binary"},
                        "id": {"type": "string", "format": "uuid"},
                    },
                }
            }
        },
    }
}


@dataclass(frozen=True)
class UploadForm:
    scan_id: UUID
    photo_file: BinaryIO


def convert_photo_error(error: InvalidPhotoError) -> ApiError:
    return ApiError(413 if error.code in SIZE_ERROR_CODES else 415, error.code, str(error))


def check_body_size(byte_count: int) -> None:
    if byte_count > MAX_BODY_BYTES:
        raise convert_photo_error(InvalidPhotoError(PhotoErrorCode.TOO_LARGE))


def limit_body_size(request: Request) -> Request:
    """Refuse a declared size at once, and a chunked body as soon as it passes the limit."""
    check_body_size(int(request.headers.get("content-length", 0)))
    received_byte_count = 0

    async def receive_within_limit() -> Message:
        nonlocal received_byte_count
        message = await request.receive()
        received_byte_count += len(message.get("body", b""))
        check_body_size(received_byte_count)
        return message

    return Request(request.scope, receive_within_limit)


def validate_form(form: FormData) -> UploadForm:
    photo = form.get("photo")
    if not isinstance(photo, UploadFile):
        raise FieldError("photo", "required", "photo must be a file part")
    try:
        scan_id = UUID(str(form["id"])) if "id" in form else uuid4()
    except ValueError as error:
        raise FieldError("id", "invalid", "id must be a UUID") from error
    return UploadForm(scan_id, photo.file)


@asynccontextmanager
async def open_upload_form(request: Request) -> AsyncIterator[UploadForm]:
    try:
        async with limit_body_size(request).form(max_files=1, max_fields=5) as form:
            yield validate_form(form)
    except ClientDisconnect as error:
        raise ApiError(400, "bad_request", "the client disconnected during the upload") from error

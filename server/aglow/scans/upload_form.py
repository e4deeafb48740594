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

from aglow.analysis.photo import MAX_PHOTO_BYTES, InvalidPhotoError, PhotoErrorCode
from aglow.core.errors import ApiError, BodyTooLargeError, FieldError
from aglow.core.middleware.body_limit import set_body_limit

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
    return ApiError(413 if error.code in SIZE_ERROR_CODES else 415, error.code.value, str(error))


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
    set_body_limit(request, MAX_BODY_BYTES)
    try:
        async with request.form(max_files=1, max_fields=5) as form:
            yield validate_form(form)
    except BodyTooLargeError as error:
        raise convert_photo_error(InvalidPhotoError(PhotoErrorCode.TOO_LARGE)) from error
    except UnicodeError as error:
        raise ApiError(400, "bad_request", "the form's charset cannot decode it") from error
    except ClientDisconnect as error:
        raise ApiError(400, "bad_request", "the client disconnected during the upload") from error

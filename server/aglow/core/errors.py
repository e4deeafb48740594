"""The error contract, `{code, message, fieldErrors?}`, and its exception handlers."""

from collections.abc import Mapping

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aglow.core.database import DATABASE_OUTAGE_ERRORS
from aglow.core.error_codes import ErrorCode, FieldErrorCode
from aglow.core.schemas import ApiModel

logger = structlog.get_logger()

RETRY_HEADERS = {"Retry-After": "5"}

# Maps Pydantic error types to field error codes.
FIELD_ERROR_CODES: dict[str, FieldErrorCode] = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_short": "too_short",
    "too_long": "too_long",
}
# For the errors that the framework raises itself.
CODES_BY_STATUS: dict[int, ErrorCode] = {404: "not_found", 405: "method_not_allowed"}


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str
    field_errors: dict[str, FieldErrorCode] | None = None


class ApiError(Exception):
    # True commits the request's changes in spite of the error, as when an attempt is counted.
    keeps_changes = False

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        field_errors: dict[str, FieldErrorCode] | None = None,
        headers: Mapping[str, str] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.body = ErrorResponse(code=code, message=message, field_errors=field_errors)
        self.headers = headers

    def to_response(self) -> JSONResponse:
        return JSONResponse(self.body.model_dump(exclude_none=True), self.status_code, self.headers)


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(404, "not_found", f"{resource_name} does not exist")


class FieldError(ApiError):
    def __init__(self, field_name: str, error_code: FieldErrorCode, message: str) -> None:
        super().__init__(422, "validation_failed", message, {field_name: error_code})


class RateLimitedError(ApiError):
    def __init__(self, message: str, retry_after_seconds: int) -> None:
        headers = {"Retry-After": str(retry_after_seconds)}
        super().__init__(429, "rate_limited", message, headers=headers)


class DatabaseUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "the database is unreachable or overloaded"
        super().__init__(503, "database_unavailable", message, headers=RETRY_HEADERS)


class StorageUnavailableError(ApiError):
    def __init__(self) -> None:
        message = "the photo storage is unreachable"
        super().__init__(503, "storage_unavailable", message, headers=RETRY_HEADERS)


class BodyTooLargeError(HTTPException):
    """Not an ApiError, because FastAPI turns any other exception from a body read into 400."""

    def __init__(self, max_body_bytes: int) -> None:
        super().__init__(413, f"the request body exceeds {max_body_bytes} bytes")


def convert_validation_error(error: RequestValidationError) -> ApiError:
    field_errors: dict[str, FieldErrorCode] = {}
    descriptions = []
    for detail in error.errors():
        # `loc` starts with the request part (body, query, path), then the top-level field.
        field_name = next((part for part in detail["loc"][1:] if isinstance(part, str)), "body")
        field_errors.setdefault(field_name, FIELD_ERROR_CODES.get(detail["type"], "invalid"))
        descriptions.append(f"{field_name}: {detail['msg']}")
    return ApiError(422, "validation_failed", "; ".join(descriptions[:10]), field_errors)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return error.to_response()

    @app.exception_handler(RequestValidationError)
    async def handle_validation(request: Request, error: RequestValidationError) -> JSONResponse:
        return convert_validation_error(error).to_response()

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = CODES_BY_STATUS.get(error.status_code, "bad_request")
        return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()

    @app.exception_handler(BodyTooLargeError)
    async def handle_large_body(request: Request, error: BodyTooLargeError) -> JSONResponse:
        return ApiError(error.status_code, "body_too_large", error.detail).to_response()

    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.warning("database_unavailable", error_type=type(error.__cause__ or error).__name__)
        return DatabaseUnavailableError().to_response()

    for error_type in DATABASE_OUTAGE_ERRORS:
        app.add_exception_handler(error_type, handle_database_outage)

"""The error contract, `{code, message, fieldErrors?}`, and its exception handlers."""

from collections.abc import Mapping
from http import HTTPStatus

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from aglow.schemas import ApiModel

# Maps Pydantic error types to field error codes.
FIELD_ERROR_CODES = {
    "missing": "required",
    "string_too_short": "too_short",
    "string_too_long": "too_long",
    "too_short": "too_short",
    "too_long": "too_long",
}


class ErrorResponse(ApiModel):
    code: str
    message: str
    field_errors: dict[str, str] | None = None


class ApiError(Exception):
    def __init__(
        self,
        status_code: int,
        code: str,
        message: str,
        field_errors: dict[str, str] | None = None,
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
    def __init__(self, field_name: str, error_code: str, message: str) -> None:
        super().__init__(422, "validation_failed", message, {field_name: error_code})


def convert_validation_error(error: RequestValidationError) -> ApiError:
    field_errors: dict[str, str] = {}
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
        code = HTTPStatus(error.status_code).name.lower()
        return ApiError(error.status_code, code, error.detail, headers=error.headers).to_response()

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        return ApiError(500, "internal_error", "unexpected server error").to_response()

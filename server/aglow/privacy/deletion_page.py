"""Deleting an account from a browser, with a mailed code. Google Play requires such a page."""

from typing import Annotated

from fastapi import APIRouter, Form, Request, Response
from pydantic import AfterValidator, ValidationError

from aglow.accounts.address_limits import count_failed_login, limit_code_requests_by_address
from aglow.accounts.codes import consume_code, request_code
from aglow.accounts.models import CodePurpose
from aglow.accounts.schemas import CodeRequest, CodeVerificationRequest
from aglow.core.errors import ApiError
from aglow.privacy.pages import render_page
from aglow.privacy.service import request_deletion
from aglow.runtime.api_context import Context, DatabaseSession

EMAIL_TEMPLATE = "deletion_email.html"
CODE_TEMPLATE = "deletion_code.html"
PURPOSE = CodePurpose.DELETE_ACCOUNT


def replace_lone_surrogates(text: str) -> str:
    """A multipart form's charset can decode to them, and the page echoes the text in UTF-8."""
    return text.encode(errors="replace").decode()


FormText = Annotated[str, Form(), AfterValidator(replace_lone_surrogates)]

router = APIRouter(prefix="/delete-account", include_in_schema=False)


def get_status_code(error: ValidationError | ApiError) -> int:
    return 429 if isinstance(error, ApiError) and error.status_code == 429 else 422


@router.get("")
async def show_deletion_form(request: Request, context: Context) -> Response:
    return render_page(request, context, EMAIL_TEMPLATE)


@router.post("")
async def send_deletion_code(
    request: Request, context: Context, session: DatabaseSession, email: FormText = ""
) -> Response:
    try:
        await limit_code_requests_by_address(context, request)
        await request_code(context, session, CodeRequest(email=email).email, PURPOSE)
    except (ValidationError, ApiError) as error:
        return render_page(request, context, EMAIL_TEMPLATE, get_status_code(error), email=email)
    return render_page(request, context, CODE_TEMPLATE, email=email)


@router.post("/confirm")
async def confirm_deletion(
    request: Request,
    context: Context,
    session: DatabaseSession,
    email: FormText = "",
    code: FormText = "",
) -> Response:
    try:
        form = CodeVerificationRequest(email=email, code=code)
        async with count_failed_login(context, request):
            user = await consume_code(context, session, form.email, form.code, PURPOSE)
    except (ValidationError, ApiError) as error:
        return render_page(request, context, CODE_TEMPLATE, get_status_code(error), email=email)
    await request_deletion(session, user)
    return render_page(request, context, "deletion_done.html")

"""Deleting an account from a browser, with a mailed code. Google Play requires such a page.

A successful POST redirects to a GET, so that a reload repeats nothing.
"""

import hmac
from typing import Annotated
from urllib.parse import quote, unquote

from fastapi import APIRouter, Cookie, Form, Request, Response
from fastapi.responses import RedirectResponse
from pydantic import AfterValidator, ValidationError

from aglow.accounts.address_limits import count_failed_login, limit_code_requests_by_address
from aglow.accounts.code_delivery import CODE_DELIVERY_TIMEOUT
from aglow.accounts.codes import check_code, request_code
from aglow.accounts.models import CodePurpose
from aglow.accounts.ownership import check_ownership
from aglow.accounts.schemas import (
    CodeEntry,
    CodeRequest,
    OwnershipProof,
    PasswordProof,
    ProfileProof,
)
from aglow.accounts.users import lock_user_by_email
from aglow.core.errors import ApiError
from aglow.privacy.pages import render_page
from aglow.privacy.service import request_deletion
from aglow.runtime.api_context import ApiContext, Context, DatabaseSession

PAGE_PATH = "/delete-account"
EMAIL_TEMPLATE = "deletion_email.html"
CODE_TEMPLATE = "deletion_code.html"
PURPOSE = CodePurpose.DELETE_ACCOUNT
# A cookie carries the address to the code page, because URLs end up in access logs.
EMAIL_COOKIE = "deletion_email"
PAGE_LIFETIME_SECONDS = int(CODE_DELIVERY_TIMEOUT.total_seconds())


def replace_lone_surrogates(text: str) -> str:
    """A multipart form's charset can decode to them, and the page echoes the text in UTF-8."""
    return text.encode(errors="replace").decode()


FormText = Annotated[str, Form(), AfterValidator(replace_lone_surrogates)]

router = APIRouter(prefix=PAGE_PATH, include_in_schema=False)


def render_error(
    request: Request,
    context: ApiContext,
    template: str,
    error: ValidationError | ApiError,
    **values: str,
) -> Response:
    error_code = error.body.code if isinstance(error, ApiError) else "validation_failed"
    status_code = 429 if error_code == "rate_limited" else 422
    return render_page(request, context, template, status_code, error_code=error_code, **values)


def parse_proof(password: str, display_name: str, birth_year: str) -> OwnershipProof | None:
    """An incomplete or malformed proof counts as none, so the page asks for it again."""
    try:
        if password:
            return PasswordProof(password=password)
        return ProfileProof(display_name=display_name, birth_year=int(birth_year))
    except ValueError:
        return None


def get_receipt_key(context: ApiContext, entry: CodeEntry) -> str:
    """The Redis key that says that `entry` deleted its account. It outlives the account's rows."""
    settings = context.dependencies.settings
    secret = settings.secret_key.get_secret_value().encode()
    digest = hmac.digest(secret, f"deletion:{entry.email}:{entry.code}".encode(), "sha256")
    return f"{settings.redis_key_prefix}:deletion:{digest.hex()}"


async def store_receipt(context: ApiContext, entry: CodeEntry) -> None:
    pipeline = context.redis.pipeline()
    pipeline.set(get_receipt_key(context, entry), 1, ex=PAGE_LIFETIME_SECONDS)
    await context.execute_pipeline(pipeline)


async def has_receipt(context: ApiContext, entry: CodeEntry) -> bool:
    pipeline = context.redis.pipeline()
    pipeline.exists(get_receipt_key(context, entry))
    return await context.execute_pipeline(pipeline) == [1]


async def delete_with_code(
    context: ApiContext, session: DatabaseSession, entry: CodeEntry, proof: OwnershipProof | None
) -> None:
    """Delete the account, or do nothing if the same code has just deleted it."""
    holder = await lock_user_by_email(session, entry.email)
    if holder is None and await has_receipt(context, entry):
        return
    user, _ = await check_code(context, session, holder, entry, PURPOSE)
    await check_ownership(context, user, proof)
    await request_deletion(session, user)
    # Written under the user's lock, so that a parallel request finds it.
    await store_receipt(context, entry)


@router.get("")
async def show_deletion_form(request: Request, context: Context) -> Response:
    return render_page(request, context, EMAIL_TEMPLATE)


@router.post("")
async def send_deletion_code(
    request: Request, context: Context, session: DatabaseSession, email: FormText = ""
) -> Response:
    try:
        await limit_code_requests_by_address(context, request)
        recipient = CodeRequest(email=email).email
        await request_code(context, session, recipient, PURPOSE)
    except (ValidationError, ApiError) as error:
        return render_error(request, context, EMAIL_TEMPLATE, error, email=email)
    response = RedirectResponse(f"{PAGE_PATH}/confirm", 303)
    response.set_cookie(
        EMAIL_COOKIE,
        quote(recipient, safe=""),
        max_age=PAGE_LIFETIME_SECONDS,
        path=PAGE_PATH,
        secure=request.url.scheme == "https",
        httponly=True,
    )
    return response


@router.get("/confirm")
async def show_code_form(
    request: Request, context: Context, email: Annotated[str, Cookie(alias=EMAIL_COOKIE)] = ""
) -> Response:
    """Without the cookie, such as in another browser, the form also asks for the address."""
    return render_page(request, context, CODE_TEMPLATE, email=unquote(email))


@router.post("/confirm")
async def confirm_deletion(
    request: Request,
    context: Context,
    session: DatabaseSession,
    email: FormText = "",
    code: FormText = "",
    password: FormText = "",
    display_name: FormText = "",
    birth_year: FormText = "",
) -> Response:
    try:
        proof = parse_proof(password, display_name, birth_year)
        async with count_failed_login(context, request):
            await delete_with_code(context, session, CodeEntry(email=email, code=code), proof)
    except (ValidationError, ApiError) as error:
        return render_error(request, context, CODE_TEMPLATE, error, email=email, code=code)
    response = RedirectResponse(f"{PAGE_PATH}/done", 303)
    response.delete_cookie(EMAIL_COOKIE, path=PAGE_PATH)
    return response


@router.get("/done")
async def show_deletion_result(request: Request, context: Context) -> Response:
    return render_page(request, context, "deletion_done.html")

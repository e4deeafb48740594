"""Signing in with Apple or Google. The first sign-in creates the account."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from functools import partial

from fastapi import APIRouter

from aglow.accounts.address_limits import FAILED_LOGIN_LIMIT
from aglow.accounts.identities.service import resolve_identity
from aglow.accounts.models import IdentityProvider
from aglow.accounts.schemas import (
    AppleSignInRequest,
    IdentitySignInRequest,
    ProvidersResponse,
    SessionResponse,
)
from aglow.accounts.sessions import start_session
from aglow.core.errors import ApiError
from aglow.core.identity_verifiers import VerifiedIdentity
from aglow.runtime.api_context import Context, DatabaseSession

# A pool of its own, so that a stalled provider cannot use up the threads of other routes.
VERIFICATION_POOL = ThreadPoolExecutor(16, "identity")

router = APIRouter(prefix="/auth", tags=["auth"])


class ProviderNotConfiguredError(ApiError):
    def __init__(self, provider: IdentityProvider) -> None:
        super().__init__(404, "provider_not_configured", f"{provider} sign-in is not configured")


async def sign_in_with_identity(
    context: Context,
    session: DatabaseSession,
    provider: IdentityProvider,
    verify: Callable[[], VerifiedIdentity],
    body: IdentitySignInRequest,
) -> SessionResponse:
    settings = context.dependencies.settings
    verified = await asyncio.get_running_loop().run_in_executor(VERIFICATION_POOL, verify)
    user = await resolve_identity(context, session, provider, verified, body)
    return await start_session(settings, session, user)


@router.get("/providers")
async def list_identity_providers(context: Context) -> ProvidersResponse:
    verifiers = {
        IdentityProvider.APPLE: context.dependencies.apple_verifier,
        IdentityProvider.GOOGLE: context.dependencies.google_verifier,
    }
    return ProvidersResponse(providers=[name for name, verifier in verifiers.items() if verifier])


@router.post("/apple", dependencies=[FAILED_LOGIN_LIMIT])
async def sign_in_with_apple(
    body: AppleSignInRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    verifier = context.dependencies.apple_verifier
    if verifier is None:
        raise ProviderNotConfiguredError(IdentityProvider.APPLE)
    verify = partial(verifier.verify, body.identity_token, body.nonce, body.authorization_code)
    return await sign_in_with_identity(context, session, IdentityProvider.APPLE, verify, body)


@router.post("/google", dependencies=[FAILED_LOGIN_LIMIT])
async def sign_in_with_google(
    body: IdentitySignInRequest, context: Context, session: DatabaseSession
) -> SessionResponse:
    verifier = context.dependencies.google_verifier
    if verifier is None:
        raise ProviderNotConfiguredError(IdentityProvider.GOOGLE)
    verify = partial(verifier.verify, body.identity_token, body.nonce)
    return await sign_in_with_identity(context, session, IdentityProvider.GOOGLE, verify, body)

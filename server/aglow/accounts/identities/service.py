"""Resolves a verified identity to its user, and revokes Apple's tokens on deletion."""

import base64
import hmac
from contextlib import suppress
from uuid import UUID

import structlog
from cryptography.fernet import Fernet, InvalidToken
from pydantic import TypeAdapter, ValidationError
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.field_types import DisplayName
from aglow.accounts.models import Identity, IdentityProvider, User
from aglow.accounts.ownership import claim_address
from aglow.accounts.schemas import IdentitySignInRequest
from aglow.accounts.users import create_user, lock_user_by_email
from aglow.core.clock import get_now
from aglow.core.identity_verifiers import VerifiedIdentity
from aglow.core.settings import Settings
from aglow.runtime.api_context import ApiContext
from aglow.runtime.job_context import JobContext

logger = structlog.get_logger()

DISPLAY_NAME_ADAPTER: TypeAdapter[str] = TypeAdapter(DisplayName)


def create_token_cipher(settings: Settings) -> Fernet:
    secret_key = settings.secret_key.get_secret_value().encode()
    return Fernet(base64.urlsafe_b64encode(hmac.digest(secret_key, b"identity_token", "sha256")))


async def join_or_create_user(
    context: ApiContext,
    session: AsyncSession,
    verified: VerifiedIdentity,
    body: IdentitySignInRequest,
) -> User:
    """Raises EmailTakenError if an account has the email and the provider cannot vouch for it."""
    if verified.email is None or not verified.is_email_authoritative:
        return await create_user(session, verified.email, body.time_zone)
    if holder := await lock_user_by_email(session, verified.email):
        return await claim_address(context, session, holder, body, body.time_zone)
    user = await create_user(session, verified.email, body.time_zone)
    user.email_confirmed_at = get_now()
    return user


def prefill_name(user: User, given_name: str | None) -> None:
    if user.display_name is None and user.birth_year is None:
        with suppress(ValidationError):
            user.display_name = DISPLAY_NAME_ADAPTER.validate_python(given_name)


async def resolve_identity(
    context: ApiContext,
    session: AsyncSession,
    provider: IdentityProvider,
    verified: VerifiedIdentity,
    body: IdentitySignInRequest,
) -> User:
    """Return the user that the identity signs in as."""
    # A first sign-in has no row to lock, so concurrent ones queue on an advisory lock.
    lock_key = func.hashtext(f"identity:{provider}:{verified.subject}")
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))
    query = select(Identity, User).join(User)
    rows = await session.execute(
        query.where(Identity.provider == provider, Identity.subject == verified.subject)
    )
    if row := rows.one_or_none():
        identity, user = row
    else:
        user = await join_or_create_user(context, session, verified, body)
        identity = Identity(user_id=user.id, provider=provider, subject=verified.subject)
        session.add(identity)
    prefill_name(user, verified.given_name or body.given_name)
    if verified.refresh_token is not None:
        cipher = create_token_cipher(context.dependencies.settings)
        identity.encrypted_refresh_token = cipher.encrypt(verified.refresh_token.encode()).decode()
    return user


def revoke_apple_tokens(context: JobContext, user_id: UUID) -> None:
    """Call this before deleting the user's row; on ProviderUnavailableError, call it again."""
    apple_verifier = context.dependencies.apple_verifier
    if apple_verifier is None:
        return
    cipher = create_token_cipher(context.dependencies.settings)
    query = select(Identity.encrypted_refresh_token).filter_by(
        user_id=user_id, provider=IdentityProvider.APPLE
    )
    with context.begin_transaction() as session:
        ciphertexts = session.scalars(query).all()
    for ciphertext in filter(None, ciphertexts):
        try:
            apple_verifier.revoke_token(cipher.decrypt(ciphertext).decode())
        except InvalidToken:
            # SECRET_KEY changed after the sign-in. That must not block the deletion.
            logger.error("apple_token_unreadable", user_id=str(user_id))

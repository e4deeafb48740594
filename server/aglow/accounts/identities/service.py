"""Resolves a verified identity to its user, and revokes Apple's tokens on deletion."""

import base64
import hmac
from uuid import UUID

import structlog
from cryptography.fernet import Fernet, InvalidToken
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.models import Identity, IdentityProvider, User
from aglow.accounts.users import confirm_email, create_user, lock_user_by_email
from aglow.core.identity_verifiers import VerifiedIdentity
from aglow.core.settings import Settings
from aglow.runtime.job_context import JobContext

logger = structlog.get_logger()


def create_token_cipher(settings: Settings) -> Fernet:
    secret_key = settings.secret_key.get_secret_value().encode()
    return Fernet(base64.urlsafe_b64encode(hmac.digest(secret_key, b"identity_token", "sha256")))


async def join_or_create_user(
    session: AsyncSession, verified: VerifiedIdentity, time_zone: str
) -> User:
    """Raises EmailTakenError if an account has the email and the provider cannot vouch for it."""
    if verified.email is None or not verified.is_email_authoritative:
        return await create_user(session, verified.email, time_zone)
    user = await lock_user_by_email(session, verified.email)
    user = user or await create_user(session, verified.email, time_zone)
    await confirm_email(session, user)
    return user


async def resolve_identity(
    settings: Settings,
    session: AsyncSession,
    provider: IdentityProvider,
    verified: VerifiedIdentity,
    time_zone: str,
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
        user = await join_or_create_user(session, verified, time_zone)
        identity = Identity(user_id=user.id, provider=provider, subject=verified.subject)
        session.add(identity)
    if verified.refresh_token is not None:
        ciphertext = create_token_cipher(settings).encrypt(verified.refresh_token.encode())
        identity.encrypted_refresh_token = ciphertext.decode()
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

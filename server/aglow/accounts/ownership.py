"""Who gets an address that an account holds but never confirmed.

Such an address may be a typo, so receiving its mail does not prove ownership of the account.
"""

import unicodedata

from sqlalchemy.ext.asyncio import AsyncSession

from aglow.accounts.change_events import announce_change
from aglow.accounts.login_limits import count_login_attempt
from aglow.accounts.models import User
from aglow.accounts.passwords import verify_password
from aglow.accounts.schemas import AddressClaim, OwnershipProof, PasswordProof, ProfileProof
from aglow.accounts.users import create_user
from aglow.core.clock import get_now
from aglow.core.errors import ApiError
from aglow.runtime.api_context import ApiContext

MAX_PROFILE_PROOF_ATTEMPTS = 3


class IncorrectProofError(ApiError):
    keeps_changes = True

    def __init__(self) -> None:
        super().__init__(403, "ownership_proof_incorrect", "ownershipProof does not match")


class ProofAttemptsExhaustedError(ApiError):
    keeps_changes = True

    def __init__(self) -> None:
        message = f"displayName and birthYear were wrong {MAX_PROFILE_PROOF_ATTEMPTS} times"
        super().__init__(403, "ownership_attempts_exhausted", message)


def normalise_name(display_name: str) -> str:
    """Ignore case, spacing, accents and emoji, which a member may not recall exactly."""
    characters = unicodedata.normalize("NFKD", display_name).casefold()
    return "".join(filter(str.isalnum, characters)) or characters


def check_profile_proof(user: User, proof: ProfileProof) -> None:
    if user.failed_proof_count >= MAX_PROFILE_PROOF_ATTEMPTS:
        raise ProofAttemptsExhaustedError
    if (
        user.display_name is not None
        and normalise_name(proof.display_name) == normalise_name(user.display_name)
        and proof.birth_year == user.birth_year
    ):
        return
    user.failed_proof_count += 1
    is_exhausted = user.failed_proof_count >= MAX_PROFILE_PROOF_ATTEMPTS
    raise ProofAttemptsExhaustedError if is_exhausted else IncorrectProofError


async def check_ownership(context: ApiContext, user: User, proof: OwnershipProof | None) -> None:
    """Raise unless a caller who receives the mail of the locked `user` also owns the account."""
    if user.is_email_confirmed:
        return
    if proof is None:
        raise ApiError(409, "ownership_proof_required", "email is unconfirmed: send ownershipProof")
    if isinstance(proof, PasswordProof):
        await count_login_attempt(context, user.email or "")
        if not await verify_password(proof.password, user.password_hash):
            raise IncorrectProofError
    else:
        check_profile_proof(user, proof)


async def claim_address(
    context: ApiContext, session: AsyncSession, holder: User, claim: AddressClaim, time_zone: str
) -> User:
    """Confirm the address of the locked `holder`, and return the account that then has it."""
    user = holder
    if claim.starts_new_account and not holder.is_email_confirmed:
        email, holder.email = holder.email, None
        await session.flush()
        announce_change(session, holder.id)
        user = await create_user(session, email, time_zone)
    else:
        await check_ownership(context, holder, claim.ownership_proof)
    user.email_confirmed_at = user.email_confirmed_at or get_now()
    return user

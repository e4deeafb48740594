"""Verifiers for the preview's fake identity tokens, which have the form `dev:<email>`."""

from aglow.accounts.identities.tokens import get_email
from aglow.core.identity_verifiers import InvalidIdentityError, VerifiedIdentity

TOKEN_PREFIX = "dev:"


def parse_fake_token(identity_token: str, refresh_token: str | None = None) -> VerifiedIdentity:
    email = get_email({"email": identity_token.removeprefix(TOKEN_PREFIX)})
    if not identity_token.startswith(TOKEN_PREFIX) or email is None:
        raise InvalidIdentityError(f"identityToken must be {TOKEN_PREFIX}<email>")
    return VerifiedIdentity(email, email, is_email_authoritative=True, refresh_token=refresh_token)


class FakeAppleVerifier:
    def __init__(self) -> None:
        self.revoked_tokens: list[str] = []

    def verify(self, identity_token: str, nonce: str, authorization_code: str) -> VerifiedIdentity:
        return parse_fake_token(identity_token, refresh_token=f"refresh:{authorization_code}")

    def revoke_token(self, refresh_token: str) -> None:
        self.revoked_tokens.append(refresh_token)


class FakeGoogleVerifier:
    def verify(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        return parse_fake_token(identity_token)

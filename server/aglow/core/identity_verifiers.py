"""What the server needs from Apple and Google. Every method blocks on the network."""

from dataclasses import dataclass, field
from typing import Protocol

from aglow.core.errors import ApiError


@dataclass(frozen=True)
class VerifiedIdentity:
    subject: str
    email: str | None
    # Whether the provider's word proves that the caller owns `email`.
    is_email_authoritative: bool
    refresh_token: str | None = field(default=None, repr=False)
    # Apple's token has none: Apple gives the name only to the app.
    given_name: str | None = field(default=None, repr=False)


class InvalidIdentityError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "invalid_identity", message)


class ProviderUnavailableError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(503, "provider_unavailable", message)


class AppleVerifier(Protocol):
    def verify(
        self, identity_token: str, nonce: str, authorization_code: str
    ) -> VerifiedIdentity: ...

    def revoke_token(self, refresh_token: str) -> None:
        """Raises ProviderUnavailableError only when a retry can succeed."""


class GoogleVerifier(Protocol):
    def verify(self, identity_token: str, nonce: str) -> VerifiedIdentity: ...

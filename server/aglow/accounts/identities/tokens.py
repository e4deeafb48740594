"""The OpenID Connect checks that Apple's and Google's identity tokens share."""

from collections.abc import Sequence
from typing import Any

import jwt
from pydantic import TypeAdapter, ValidationError

from aglow.accounts.field_types import Email
from aglow.core.identity_verifiers import InvalidIdentityError, ProviderUnavailableError

PROVIDER_TIMEOUT_SECONDS = 5
KEY_CACHE_SECONDS = 3600
CLOCK_SKEW_SECONDS = 30
EMAIL_ADAPTER: TypeAdapter[str] = TypeAdapter(Email)


def create_key_client(keys_url: str) -> jwt.PyJWKClient:
    """The client caches the key set, and fetches it again when a token has an unknown `kid`."""
    return jwt.PyJWKClient(keys_url, lifespan=KEY_CACHE_SECONDS, timeout=PROVIDER_TIMEOUT_SECONDS)


def decode_identity_token(
    identity_token: str,
    key_client: jwt.PyJWKClient,
    issuers: Sequence[str],
    audiences: Sequence[str],
    expected_nonce: str,
) -> dict[str, Any]:
    try:
        claims = jwt.decode(
            identity_token,
            key_client.get_signing_key_from_jwt(identity_token),
            ["RS256"],
            {"require": ["exp", "sub", "nonce"]},
            audience=audiences,
            issuer=issuers,
            leeway=CLOCK_SKEW_SECONDS,
        )
    except (jwt.PyJWKClientConnectionError, jwt.PyJWKSetError, OSError, ValueError) as error:
        raise ProviderUnavailableError("the provider's signing keys cannot be read") from error
    except jwt.PyJWTError as error:
        raise InvalidIdentityError(f"identityToken is invalid: {type(error).__name__}") from error
    if claims["nonce"] != expected_nonce:
        raise InvalidIdentityError("identityToken was issued for another nonce")
    return claims


def get_email(claims: dict[str, Any]) -> str | None:
    """Return the address as sign-up would store it, or None if it is absent or unusable."""
    try:
        return EMAIL_ADAPTER.validate_python(claims.get("email"))
    except ValidationError:
        return None


def is_email_verified(claims: dict[str, Any]) -> bool:
    # The claim is a boolean or the string "true" or "false".
    return claims.get("email_verified") in (True, "true")

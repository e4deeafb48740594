from collections.abc import Sequence
from dataclasses import dataclass, field

import jwt

from aglow.accounts.identities.tokens import (
    create_key_client,
    decode_identity_token,
    get_email,
    is_email_verified,
)
from aglow.core.identity_verifiers import VerifiedIdentity

GOOGLE_ISSUERS = ("https://accounts.google.com", "accounts.google.com")
GOOGLE_KEYS_URL = "https://www.googleapis.com/oauth2/v3/certs"


@dataclass(frozen=True)
class GoogleIdentityClient:
    # The iOS and Android apps each have their own client id.
    client_ids: Sequence[str]
    key_client: jwt.PyJWKClient = field(default_factory=lambda: create_key_client(GOOGLE_KEYS_URL))

    def verify(self, identity_token: str, nonce: str) -> VerifiedIdentity:
        claims = decode_identity_token(
            identity_token, self.key_client, GOOGLE_ISSUERS, self.client_ids, nonce
        )
        email = get_email(claims)
        # Any other address may have changed hands since Google verified it.
        is_hosted_by_google = email is not None and (email.endswith("@gmail.com") or "hd" in claims)
        return VerifiedIdentity(
            claims["sub"],
            email,
            is_hosted_by_google and is_email_verified(claims),
            given_name=claims.get("given_name"),
        )

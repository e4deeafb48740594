import hashlib
from dataclasses import dataclass, field
from datetime import timedelta

import httpx
import jwt
import structlog

from aglow.accounts.identities.tokens import (
    PROVIDER_TIMEOUT_SECONDS,
    create_key_client,
    decode_identity_token,
    get_email,
    is_email_verified,
)
from aglow.core.clock import get_now
from aglow.core.identity_verifiers import (
    InvalidIdentityError,
    ProviderUnavailableError,
    VerifiedIdentity,
)

logger = structlog.get_logger()

APPLE_ISSUER = "https://appleid.apple.com"
APPLE_KEYS_URL = f"{APPLE_ISSUER}/auth/keys"
CLIENT_SECRET_LIFETIME = timedelta(minutes=5)


@dataclass(frozen=True)
class AppleIdentityClient:
    # The app's bundle id.
    client_id: str
    team_id: str
    key_id: str
    private_key: str = field(repr=False)
    key_client: jwt.PyJWKClient = field(default_factory=lambda: create_key_client(APPLE_KEYS_URL))
    api_url: str = APPLE_ISSUER

    def verify(self, identity_token: str, nonce: str, authorization_code: str) -> VerifiedIdentity:
        nonce_digest = hashlib.sha256(nonce.encode()).hexdigest()
        claims = decode_identity_token(
            identity_token, self.key_client, [APPLE_ISSUER], [self.client_id], nonce_digest
        )
        refresh_token = self._exchange_code(authorization_code, claims["sub"])
        return VerifiedIdentity(
            claims["sub"], get_email(claims), is_email_verified(claims), refresh_token
        )

    def revoke_token(self, refresh_token: str) -> None:
        response = self._post_form(
            "/auth/revoke", token=refresh_token, token_type_hint="refresh_token"
        )
        if response.is_error:
            logger.error("apple_revocation_refused", error=response.json().get("error"))

    def _exchange_code(self, authorization_code: str, subject: str) -> str:
        """Return the refresh token that account deletion has to revoke."""
        response = self._post_form(
            "/auth/token", code=authorization_code, grant_type="authorization_code"
        )
        body = response.json()
        if body.get("error") == "invalid_grant":
            raise InvalidIdentityError("authorizationCode is invalid, expired or already used")
        if response.is_error:
            logger.error("apple_code_exchange_refused", error=body.get("error"))
            raise ProviderUnavailableError("Apple refused the server's credentials")
        # This token came straight from Apple over TLS, so its signature needs no check.
        if jwt.decode(body["id_token"], options={"verify_signature": False})["sub"] != subject:
            raise InvalidIdentityError("authorizationCode belongs to another identity")
        return str(body["refresh_token"])

    def _post_form(self, path: str, **fields: str) -> httpx.Response:
        """Return Apple's answer: 200, or 400 with an OAuth error."""
        form = {"client_id": self.client_id, "client_secret": self._create_client_secret()} | fields
        try:
            response = httpx.post(self.api_url + path, data=form, timeout=PROVIDER_TIMEOUT_SECONDS)
        except httpx.HTTPError as error:
            raise ProviderUnavailableError(f"Apple's {path} is unreachable") from error
        if response.status_code not in (httpx.codes.OK, httpx.codes.BAD_REQUEST):
            raise ProviderUnavailableError(f"Apple's {path} returned {response.status_code}")
        return response

    def _create_client_secret(self) -> str:
        now = get_now()
        claims = {
            "iss": self.team_id,
            "sub": self.client_id,
            "aud": APPLE_ISSUER,
            "iat": now,
            "exp": now + CLIENT_SECRET_LIFETIME,
        }
        return jwt.encode(claims, self.private_key, "ES256", {"kid": self.key_id})

"""Builds each provider's client from the environment, or None when it is not configured."""

from cryptography.hazmat.primitives.serialization import load_pem_private_key
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from aglow.accounts.identities.apple import AppleIdentityClient
from aglow.accounts.identities.google import GoogleIdentityClient


class IdentitySettings(BaseSettings):
    model_config = SettingsConfigDict(hide_input_in_errors=True)

    apple_sign_in_client_id: str = ""
    apple_sign_in_team_id: str = ""
    apple_sign_in_key_id: str = ""
    apple_sign_in_private_key: SecretStr = SecretStr("")
    # Comma-separated.
    google_sign_in_client_ids: str = ""

    def create_apple_verifier(self) -> AppleIdentityClient | None:
        private_key = self.apple_sign_in_private_key.get_secret_value()
        values = (
            self.apple_sign_in_client_id,
            self.apple_sign_in_team_id,
            self.apple_sign_in_key_id,
            private_key,
        )
        if not any(values):
            return None
        if not all(values):
            raise ValueError(
                "set all or none of APPLE_SIGN_IN_CLIENT_ID, APPLE_SIGN_IN_TEAM_ID, "
                "APPLE_SIGN_IN_KEY_ID and APPLE_SIGN_IN_PRIVATE_KEY"
            )
        # A malformed key fails here, at start-up, instead of at the first sign-in.
        load_pem_private_key(private_key.encode(), password=None)
        return AppleIdentityClient(*values)

    def create_google_verifier(self) -> GoogleIdentityClient | None:
        client_ids = self.google_sign_in_client_ids.replace(",", " ").split()
        return GoogleIdentityClient(client_ids) if client_ids else None

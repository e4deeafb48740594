"""Settings, read from environment variables with the upper-case field names."""

from pathlib import Path

from pydantic import Field, HttpUrl, PositiveFloat, PositiveInt, SecretStr, field_validator
from pydantic_settings import BaseSettings, SettingsConfigDict

DEFAULT_MODELS_DIRECTORY = Path(__file__).resolve().parents[2] / "models"
MIN_SECRET_KEY_LENGTH = 32
MIN_SECRET_KEY_DISTINCT_CHARACTERS = 10
PLACEHOLDER_MARKERS = ("change", "example", "placeholder", "secret", "development")


def is_placeholder(secret: SecretStr) -> bool:
    return any(marker in secret.get_secret_value().lower() for marker in PLACEHOLDER_MARKERS)


class Settings(BaseSettings):
    """Settings that the production and development entry points share."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://")
    redis_url: str = Field(pattern=r"^rediss?://")
    redis_key_prefix: str = "aglow"
    secret_key: SecretStr
    database_pool_size: PositiveInt = 20
    models_directory: Path = DEFAULT_MODELS_DIRECTORY

    # Named on the privacy notice and the terms.
    operator_name: str
    operator_email: str

    # The base URL of an OpenAI-compatible server, such as http://localhost:8080/v1.
    coach_model_url: HttpUrl | None = None
    coach_model_name: str = "default"
    coach_model_api_key: SecretStr | None = None
    coach_model_timeout_seconds: PositiveFloat = 10

    logins_per_address_per_hour: int = 2000
    signups_per_address_per_hour: int = 2000
    member_requests_per_second: PositiveFloat = 20
    member_rows_per_day: PositiveInt = 10_000

    worker_stall_timeout_seconds: PositiveFloat = 60


class ProductionSettings(Settings):
    api_host: str = "127.0.0.1"
    api_port: int = 8000
    api_process_count: PositiveInt = 1
    # Comma-separated addresses or networks of the proxies whose X-Forwarded-For is trusted.
    forwarded_allow_ips: str = "127.0.0.1"
    # None starts one process per core.
    worker_process_count: PositiveInt | None = None

    metrics_host: str = "127.0.0.1"
    api_metrics_port: int = 9464
    worker_metrics_port: int = 9465

    s3_endpoint_url: str
    s3_public_endpoint_url: str | None = None
    s3_region: str = "us-east-1"
    s3_bucket: str
    s3_access_key_id: str
    s3_secret_access_key: SecretStr

    # A store whose file is not set refuses every receipt.
    app_store_root_certificate_file: Path | None = None
    app_store_bundle_id: str = "app.aglow.mobile"
    play_service_account_file: Path | None = None
    play_package_name: str = "app.aglow.mobile"

    smtp_host: str
    smtp_port: int = 587
    smtp_starttls: bool = True
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_timeout_seconds: PositiveFloat = 30
    mail_sender: str

    @field_validator("secret_key")
    @classmethod
    def reject_placeholder_secret(cls, secret_key: SecretStr) -> SecretStr:
        value = secret_key.get_secret_value()
        if (
            len(value) < MIN_SECRET_KEY_LENGTH
            or len(set(value)) < MIN_SECRET_KEY_DISTINCT_CHARACTERS
            or is_placeholder(secret_key)
        ):
            raise ValueError(
                f"must be a random value of at least {MIN_SECRET_KEY_LENGTH} "
                "characters; generate one with `openssl rand -hex 32`"
            )
        return secret_key

    @field_validator("s3_secret_access_key", "smtp_password", "coach_model_api_key")
    @classmethod
    def reject_placeholder_credential(cls, credential: SecretStr | None) -> SecretStr | None:
        if credential is not None and is_placeholder(credential):
            raise ValueError(f"must not contain any of: {', '.join(PLACEHOLDER_MARKERS)}")
        return credential

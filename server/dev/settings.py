from pathlib import Path

from pydantic import SecretStr

from aglow.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent


class DevSettings(Settings):
    database_url: str = "postgresql://postgres:postgres@localhost:5432/aglow"
    redis_url: str = "redis://localhost:6379/0"
    secret_key: SecretStr = SecretStr("development-only-secret-key-0123456789")
    operator_name: str = "Aglow Development"
    operator_email: str = "privacy@example.com"
    logins_per_address_per_hour: int = 100_000
    signups_per_address_per_hour: int = 100_000
    # Browser tests live through a month in a minute.
    member_requests_per_second: float = 1000

    api_host: str = "0.0.0.0"  # Phones on the same network connect to it.
    api_port: int = 8000
    data_directory: Path = SERVER_DIRECTORY / ".data"

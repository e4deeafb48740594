from aglow.production import create_production_dependencies


def load_production_dependencies(monkeypatch, settings, **variables):
    """Build the production dependencies from the required variables plus `variables`."""
    required_variables = {
        "DATABASE_URL": settings.database_url,
        "REDIS_URL": settings.redis_url,
        "REDIS_KEY_PREFIX": settings.redis_key_prefix,
        "SECRET_KEY": "0123456789abcdef" * 4,
        "OPERATOR_NAME": "Operator",
        "OPERATOR_EMAIL": "privacy@example.com",
        "S3_ENDPOINT_URL": "http://127.0.0.1",
        "S3_BUCKET": "photos",
        "S3_ACCESS_KEY_ID": "test",
        "S3_SECRET_ACCESS_KEY": "test",
        "SMTP_HOST": "127.0.0.1",
        "MAIL_SENDER": "hello@example.com",
    }
    for name, value in (required_variables | variables).items():
        monkeypatch.setenv(name, str(value))
    return create_production_dependencies()

"""Builds the production dependencies from the environment."""

import sys

from pydantic import ValidationError

from aglow.accounts.identities.settings import IdentitySettings
from aglow.analysis.loading import create_analyser_loader
from aglow.billing.stores import create_purchase_verifier
from aglow.chat.factory import create_coach
from aglow.core.mail import SmtpMailer
from aglow.core.settings import ProductionSettings
from aglow.core.storage import S3PhotoStore
from aglow.runtime.dependencies import Dependencies


def create_production_dependencies() -> Dependencies:
    settings = ProductionSettings()
    identity_settings = IdentitySettings()
    return Dependencies(
        settings=settings,
        apple_verifier=identity_settings.create_apple_verifier(),
        google_verifier=identity_settings.create_google_verifier(),
        get_analyser=create_analyser_loader(settings.models_directory),
        photo_store=S3PhotoStore(
            endpoint_url=settings.s3_endpoint_url,
            public_endpoint_url=settings.s3_public_endpoint_url or settings.s3_endpoint_url,
            region=settings.s3_region,
            bucket=settings.s3_bucket,
            access_key_id=settings.s3_access_key_id,
            secret_access_key=settings.s3_secret_access_key.get_secret_value(),
        ),
        purchase_verifier=create_purchase_verifier(settings),
        coach=create_coach(settings),
        mailer=SmtpMailer(
            host=settings.smtp_host,
            port=settings.smtp_port,
            sender=settings.mail_sender,
            use_starttls=settings.smtp_starttls,
            timeout_seconds=settings.smtp_timeout_seconds,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else "",
        ),
    )


def load_settings_or_exit() -> ProductionSettings:
    """Check every setting and the files that they name, and exit with a line per problem."""
    try:
        create_production_dependencies()
    except ValidationError as error:
        problems = [
            f"{'.'.join(map(str, detail['loc'])).upper()}: {detail['msg']}"
            for detail in error.errors()
        ]
        sys.exit("\n  ".join(["invalid settings:", *problems]))
    except (OSError, ValueError) as error:
        sys.exit(f"invalid settings: {error}")
    return ProductionSettings()

"""Builds the development dependencies: real services, with stand-ins for the hosted ones."""

from aglow.analysis.loading import create_analyser_loader
from aglow.chat.factory import create_coach
from aglow.runtime.dependencies import Dependencies
from dev.identity_verifiers import FakeAppleVerifier, FakeGoogleVerifier
from dev.mailer import PrintingMailer
from dev.photo_store import DirectoryPhotoStore
from dev.purchase_verifier import FakePurchaseVerifier
from dev.settings import DevSettings


def create_photo_store(settings: DevSettings) -> DirectoryPhotoStore:
    return DirectoryPhotoStore(settings.data_directory, settings.secret_key.get_secret_value())


def create_mailer(settings: DevSettings) -> PrintingMailer:
    return PrintingMailer(settings.data_directory / "mail")


def create_dev_dependencies(settings: DevSettings | None = None) -> Dependencies:
    settings = settings or DevSettings()
    return Dependencies(
        settings=settings,
        apple_verifier=FakeAppleVerifier(),
        google_verifier=FakeGoogleVerifier(),
        get_analyser=create_analyser_loader(settings.models_directory),
        photo_store=create_photo_store(settings),
        purchase_verifier=FakePurchaseVerifier(),
        coach=create_coach(settings),
        mailer=create_mailer(settings),
    )

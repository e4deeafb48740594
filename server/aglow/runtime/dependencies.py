"""The collaborators that an entry point passes to the API and to the worker."""

from collections.abc import Callable
from dataclasses import dataclass

from aglow.analysis.interface import Analyser
from aglow.coach.interface import Coach
from aglow.core.identity_verifiers import AppleVerifier, GoogleVerifier
from aglow.core.mail import Mailer
from aglow.core.purchase_verifier import PurchaseVerifier
from aglow.core.settings import Settings
from aglow.core.storage import PhotoStore


@dataclass(frozen=True)
class Dependencies:
    settings: Settings
    # None when the provider is not configured.
    apple_verifier: AppleVerifier | None
    google_verifier: GoogleVerifier | None
    photo_store: PhotoStore
    get_analyser: Callable[[], Analyser]
    purchase_verifier: PurchaseVerifier
    mailer: Mailer
    coach: Coach

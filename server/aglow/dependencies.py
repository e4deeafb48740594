"""The collaborators that an entry point passes to the API and to the worker."""

from collections.abc import Callable
from dataclasses import dataclass

from aglow.accounts.identities.interface import AppleVerifier, GoogleVerifier
from aglow.analysis.interface import Analyser
from aglow.billing.interface import PurchaseVerifier
from aglow.coach.interface import Coach
from aglow.mail import Mailer
from aglow.settings import Settings
from aglow.storage import PhotoStore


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

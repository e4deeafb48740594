from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field

from aglow.core.schemas import ApiModel

# A JWS or a Play purchase token: printable ASCII without spaces.
TOKEN_PATTERN = r"^[!-~]+$"

# The user id that the app gave the store. A purchase made outside the app has an empty one.
AccountToken = Annotated[UUID | None, BeforeValidator(lambda value: value or None)]


class PurchaseRequest(ApiModel):
    store: str = Field(max_length=32, pattern=TOKEN_PATTERN, description="`apple` or `google`.")
    receipt: str = Field(
        max_length=16_000,
        pattern=TOKEN_PATTERN,
        description="The StoreKit 2 transaction's JWS, or the Play purchase token.",
    )


class AppStoreNotificationRequest(ApiModel):
    signed_payload: str = Field(max_length=64_000, pattern=TOKEN_PATTERN)

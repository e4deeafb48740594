from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, field_validator
from pydantic.json_schema import SkipJsonSchema

from aglow.accounts.field_types import (
    BirthYear,
    Code,
    DisplayName,
    Email,
    EnteredPassword,
    Goals,
    NewPassword,
    TimeOfDay,
    TimeZone,
    Token,
)
from aglow.accounts.models import IdentityProvider
from aglow.core.profile_types import FocusArea, SkinConcern, SkinType
from aglow.core.schemas import ApiModel


class UserResponse(ApiModel):
    id: UUID
    email: str | None
    is_email_confirmed: bool
    has_password: bool
    display_name: str | None
    birth_year: int | None
    is_minor: bool
    skin_type: SkinType | None
    goals: list[FocusArea]
    time_zone: str
    photo_consent: bool
    hide_scores: bool
    morning_reminder: str | None
    night_reminder: str | None
    day_start: str
    concern: SkinConcern | None
    has_sensitive_skin: bool | None
    is_pregnant: bool | None
    uses_prescription: bool | None
    disclaimer_accepted_at: datetime
    is_premium: bool
    premium_until: datetime | None
    is_premium_refunded: bool
    created_at: datetime


class ProfileUpdate(ApiModel):
    """Only the fields that are sent change. Null switches a reminder off or clears an answer."""

    # Null only for an account without a password.
    display_name: DisplayName | None = None
    birth_year: BirthYear | SkipJsonSchema[None] = None
    skin_type: SkinType | SkipJsonSchema[None] = None
    goals: Goals | SkipJsonSchema[None] = None
    time_zone: TimeZone | SkipJsonSchema[None] = None
    photo_consent: bool | SkipJsonSchema[None] = None
    hide_scores: bool | SkipJsonSchema[None] = None
    morning_reminder: TimeOfDay | None = None
    night_reminder: TimeOfDay | None = None
    day_start: TimeOfDay | SkipJsonSchema[None] = None
    concern: SkinConcern | None = None
    has_sensitive_skin: bool | None = None
    is_pregnant: bool | None = None
    uses_prescription: bool | None = None

    @field_validator(
        "birth_year",
        "skin_type",
        "goals",
        "time_zone",
        "photo_consent",
        "hide_scores",
        "day_start",
    )
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("the field may be omitted but must not be null")
        return value


class NewAccountFields(ApiModel):
    disclaimer_accepted: Literal[True]
    time_zone: TimeZone


class SignupRequest(NewAccountFields):
    email: Email
    password: NewPassword


class LoginRequest(ApiModel):
    email: Email
    password: EnteredPassword


class CodeRequest(ApiModel):
    email: Email


class CodeEntry(CodeRequest):
    code: Code


class PasswordProof(ApiModel):
    password: EnteredPassword


class ProfileProof(ApiModel):
    display_name: DisplayName
    birth_year: BirthYear


OwnershipProof = PasswordProof | ProfileProof


class AddressClaim(ApiModel):
    """Answers `ownership_proof_required`. Both fields are ignored for a confirmed email."""

    ownership_proof: OwnershipProof | None = None
    starts_new_account: bool = False


class CodeVerificationRequest(CodeEntry, AddressClaim):
    new_password: NewPassword | None = None
    # For a new account.
    time_zone: TimeZone = "UTC"


class IdentitySignInRequest(NewAccountFields, AddressClaim):
    identity_token: Token
    nonce: Token
    # Prefills a new account's name. One that is not a valid display name is ignored.
    given_name: str | None = Field(default=None, max_length=1000)


class AppleSignInRequest(IdentitySignInRequest):
    authorization_code: Token


class ProvidersResponse(ApiModel):
    providers: list[IdentityProvider]


class RefreshRequest(ApiModel):
    refresh_token: Token


class AccountStatusRequest(ApiModel):
    user_id: UUID


class AccountStatusResponse(ApiModel):
    is_deleted: bool


class TokenResponse(ApiModel):
    access_token: str
    refresh_token: str


class SessionResponse(TokenResponse):
    user: UserResponse

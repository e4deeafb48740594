"""Every code that an error response can carry.

The lists reach the app through openapi.json, and src/utils/errorMessages.ts must have a message
for each code.
"""

from typing import Literal

ErrorCode = Literal[
    "bad_request",
    "body_too_large",
    "chat_limit",
    "code_expired",
    "database_unavailable",
    "email_taken",
    "internal_error",
    "invalid_code",
    "invalid_credentials",
    "invalid_identity",
    "invalid_receipt",
    "method_not_allowed",
    "not_found",
    "ownership_attempts_exhausted",
    "ownership_proof_incorrect",
    "ownership_proof_required",
    "photo_consent_required",
    "photo_corrupt",
    "photo_empty",
    "photo_too_large",
    "photo_too_many_pixels",
    "photo_unsupported_format",
    "plan_exists",
    "premium_required",
    "provider_not_configured",
    "provider_unavailable",
    "purchase_owned_by_another_account",
    "rate_limited",
    "scan_attempt_limit",
    "scan_limit",
    "scan_not_done",
    "storage_unavailable",
    "store_unavailable",
    "unauthorized",
    "validation_failed",
]

FieldErrorCode = Literal[
    "adults_only",
    "immutable",
    "incorrect",
    "invalid",
    "required",
    "taken",
    "too_long",
    "too_short",
    "too_young",
]

"""The limits of the app's account forms, read from the schemas that the API validates with."""

from aglow.accounts.code_delivery import CODE_LIFETIME_MINUTES
from aglow.accounts.models import MIN_AGE
from aglow.accounts.schemas import CodeVerificationRequest, ProfileProof, SignupRequest


def collect_form_limits() -> dict[str, int]:
    signup = SignupRequest.model_json_schema()["properties"]
    profile = ProfileProof.model_json_schema()["properties"]
    verification = CodeVerificationRequest.model_json_schema()["properties"]
    return {
        "codeLength": verification["code"]["maxLength"],
        "codeLifetimeMinutes": CODE_LIFETIME_MINUTES,
        "maxDisplayNameLength": profile["displayName"]["maxLength"],
        "maxEmailLength": signup["email"]["maxLength"],
        "maxPasswordLength": signup["password"]["maxLength"],
        "minAge": MIN_AGE,
        "minBirthYear": profile["birthYear"]["minimum"],
        "minPasswordLength": signup["password"]["minLength"],
    }

from dataclasses import dataclass

from aglow.accounts.models import User


@dataclass(frozen=True)
class Member:
    user: User
    headers: dict[str, str]

import pytest

from aglow.accounts import passwords


@pytest.fixture(autouse=True)
def use_minimum_bcrypt_cost(monkeypatch):
    monkeypatch.setattr(passwords, "BCRYPT_ROUNDS", 4)

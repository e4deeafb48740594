import re

import pytest

from aglow.accounts.identities.settings import IdentitySettings
from aglow.core.settings import ProductionSettings
from aglow.production import load_settings_or_exit
from dev.settings import SERVER_DIRECTORY, DevSettings
from tests.support.production import load_production_dependencies


@pytest.fixture
def get_exit_message(monkeypatch, settings):
    def get_exit_message(name, value):
        load_production_dependencies(monkeypatch, settings)
        monkeypatch.setenv(name, value)
        with pytest.raises(SystemExit) as system_exit:
            load_settings_or_exit()
        return system_exit.value.code

    return get_exit_message


@pytest.mark.parametrize("name", ["SECRET_KEY", "S3_SECRET_ACCESS_KEY", "DATABASE_URL"])
def test_empty_required_setting_is_named(get_exit_message, name):
    assert f"{name}: Field required" in get_exit_message(name, "")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("SECRET_KEY", "k3J9x"),
        ("SECRET_KEY", "ab" * 32),
        ("SECRET_KEY", DevSettings.model_fields["secret_key"].default.get_secret_value()),
        ("S3_SECRET_ACCESS_KEY", "CHANGE_ME"),
        ("SMTP_PASSWORD", "changeme"),
        ("DATABASE_URL", "postgres:hunter2"),
        ("REDIS_URL", "localhost:6379"),
    ],
)
def test_unusable_setting_is_named_without_its_value(get_exit_message, name, value):
    message = get_exit_message(name, value)

    assert (name in message, value in message) == (True, False)


def test_missing_file_is_named(get_exit_message, tmp_path):
    path = str(tmp_path / "missing.json")

    assert path in get_exit_message("PLAY_SERVICE_ACCOUNT_FILE", path)


def test_deployment_guide_lists_exactly_the_settings():
    guide = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()
    field_names = ProductionSettings.model_fields | IdentitySettings.model_fields

    first_cells = re.findall(r"^\|([^|]+)", guide, re.MULTILINE)
    listed_names = re.findall(r"`([A-Z][A-Z0-9_]+)`", "".join(first_cells))

    assert sorted(listed_names) == sorted(name.upper() for name in field_names)

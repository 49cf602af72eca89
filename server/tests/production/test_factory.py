import subprocess
import sys

import pytest

from heirwell.production import SettingsError, create_production_app
from tests.support.device import Device
from tests.support.processes import SERVER_DIRECTORY
from tests.support.providers import post_token
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def environment(production_environment, monkeypatch):
    for name, value in production_environment.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "SECRET_KEY",
        "ENCRYPTION_KEYS",
        "PUBLIC_URL",
        "MAIL_FROM",
        "SMTP_HOST",
        "FILE_STORAGE_DIRECTORY",
    ],
)
def test_missing_setting_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(SettingsError, match=name):
        create_production_app()


@pytest.mark.parametrize(
    "name",
    [
        "DATABASE_URL",
        "SECRET_KEY",
        "ENCRYPTION_KEYS",
        "FACEBOOK_APP_ID",
        "SMS_GATEWAY_ADDRESS",
        "REPLY_ADDRESS",
        "IMAP_HOST",
    ],
)
def test_invalid_setting_is_named_without_its_value(monkeypatch, name):
    monkeypatch.setenv(name, "invalid-value")

    with pytest.raises(SettingsError, match=name) as raised:
        create_production_app()

    assert "invalid-value" not in str(raised.value)


def test_app_has_no_dev_route():
    rules = create_production_app().url_map.iter_rules()

    assert [rule.rule for rule in rules if rule.rule.split("/")[1] == "dev"] == []


def test_entry_imports_nothing_from_dev():
    script = "import sys, heirwell.wsgi; print('dev' in sys.modules)"

    assert (
        subprocess.check_output([sys.executable, "-c", script], cwd=SERVER_DIRECTORY) == b"False\n"
    )


@pytest.mark.parametrize("provider", ["google", "facebook"])
def test_provider_without_settings_is_refused(provider):
    response = post_token(create_production_app().test_client(), provider, "made-up")

    assert get_error(response) == (400, "provider_not_configured")


def test_malformed_google_token_is_rejected(monkeypatch):
    monkeypatch.setenv("GOOGLE_CLIENT_IDS", "first-client,second-client")
    # The token must fail before any request for Google's keys.
    monkeypatch.delattr("requests.get")

    response = post_token(create_production_app().test_client(), "google", "made-up")

    assert get_error(response) == (400, "token_rejected")


def test_sandbox_receipt_is_rejected(device):
    production_device = Device(create_production_app(), device.token, device.user)
    body = {"productId": "complete_plan", "receipt": "sandbox"}

    assert get_error(production_device.post("/entitlements", json=body)) == (
        422,
        "receipt_rejected",
    )

import os
from pathlib import Path
from typing import Any

from pydantic import Field, SecretStr

from heirwell.settings import FernetKeyList, Settings

DEFAULT_DATABASE_URL = "postgresql:///heirwell_dev"
SMS_GATEWAY_DOMAIN = "sms.example.com"
# The dev server accepts any provider token, so it listens on loopback unless HOST is set.
HOST = os.environ.get("HOST", "127.0.0.1")
PORT = int(os.environ.get("PORT", "8000"))


class DevSettings(Settings):
    """Gives every required setting a default. The keys are public, so they protect nothing."""

    database_url: str = DEFAULT_DATABASE_URL
    secret_key: SecretStr = SecretStr("heirwell-development-secret-key-0")
    encryption_keys: FernetKeyList = Field(default=[SecretStr("A" * 43 + "=")])
    public_url: str = f"http://localhost:{PORT}"
    trusted_proxy_count: int = 0
    # Browser journeys sign in many users from one address.
    hourly_codes_per_client: int = 100_000
    mail_from: str = "Heirwell <hello@heirwell.example.com>"
    sms_gateway_address: str | None = f"{{number}}@{SMS_GATEWAY_DOMAIN}"
    reply_address: str | None = "replies@heirwell.example.com"
    file_storage_directory: Path = Path(__file__).parent.parent / "instance" / "files"


def create_dev_settings(smtp_port: int, **overrides: Any) -> DevSettings:
    """Read the environment, but send all mail to the sink on `smtp_port`, whatever it says."""
    return DevSettings(
        smtp_host="127.0.0.1",
        smtp_port=smtp_port,
        smtp_security="none",
        smtp_username=None,
        **overrides,
    )

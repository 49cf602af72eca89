from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict


def _split_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


def _validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


ConnectionSecurity = Literal["starttls", "tls", "none"]
FernetKey = Annotated[SecretStr, AfterValidator(_validate_fernet_key)]
FernetKeyList = Annotated[list[FernetKey], NoDecode, BeforeValidator(_split_commas)]
StringList = Annotated[list[str], NoDecode, BeforeValidator(_split_commas)]


class Settings(BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(frozen=True, env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg2)?://", repr=False)
    secret_key: SecretStr = Field(min_length=32)
    encryption_keys: FernetKeyList = Field(min_length=1)
    public_url: str = Field(pattern=r"^https?://[^/]+/?$")
    trusted_proxy_count: int = Field(default=1, ge=0)
    hourly_codes_per_client: int = Field(default=30, ge=1)

    mail_from: str
    smtp_host: str
    smtp_port: int = 587
    smtp_security: ConnectionSecurity = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    sms_gateway_address: str | None = Field(default=None, pattern=r"^\S*\{number\}\S*@\S+$")

    reply_address: str | None = None
    imap_host: str = ""
    imap_port: int = 993
    imap_security: ConnectionSecurity = "tls"
    imap_username: str = ""
    imap_password: SecretStr = SecretStr("")

    file_storage_directory: Path | None = None
    file_storage_bucket: str | None = None

    google_client_ids: StringList = []
    facebook_app_id: str | None = None
    facebook_app_secret: SecretStr | None = None

    android_package: str | None = None
    android_certificate_fingerprints: StringList = []
    apple_app_id: str | None = None

    @field_validator("public_url")
    @classmethod
    def _strip_trailing_slash(cls, url: str) -> str:
        return url.removesuffix("/")


def get_settings() -> Settings:
    settings: Settings = current_app.extensions["settings"]
    return settings

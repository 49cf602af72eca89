import hmac
import json
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from flask import Flask, current_app
from sqlalchemy import Dialect, Text, TypeDecorator

from heirwell.settings import Settings, get_settings


def init_encryption(app: Flask, settings: Settings) -> None:
    keys = [Fernet(key.get_secret_value()) for key in settings.encryption_keys]
    app.extensions["cipher"] = MultiFernet(keys)


def get_cipher() -> MultiFernet:
    """Return a cipher that encrypts with the first of ENCRYPTION_KEYS and decrypts with any."""
    cipher: MultiFernet = current_app.extensions["cipher"]
    return cipher


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hash `value` with SECRET_KEY, so that a database dump cannot be searched by enumeration."""
    key = get_settings().secret_key.get_secret_value()
    return hmac.new(key.encode(), f"{purpose}:{value}".encode(), "sha256").hexdigest()


def decrypt_value(ciphertext: str) -> Any:
    """Decode the stored text of an Encrypted column."""
    return json.loads(get_cipher().decrypt(ciphertext))


class Encrypted(TypeDecorator[Any]):
    """A column that stores any JSON-serializable value as a Fernet token."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: Any, dialect: Dialect) -> str | None:
        if value is None:
            return None
        return get_cipher().encrypt(json.dumps(value).encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> Any:
        if value is None:
            return None
        return decrypt_value(value)

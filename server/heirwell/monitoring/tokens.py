"""The secrets in links and replies. The database holds only their hashes."""

import hashlib
import secrets
from dataclasses import dataclass

from heirwell.encryption import compute_keyed_hash
from heirwell.monitoring.models import LinkKind
from heirwell.settings import get_settings

TOKEN_BYTES = 20
# No vowels, so that a code spells no word, and no characters that look alike.
REPLY_CODE_ALPHABET = "CDFGHJKMNPQRTVWX34679"
REPLY_CODE_LENGTH = 8


@dataclass(frozen=True)
class SecretUrl:
    url: str
    token_hash: str


def generate_url(kind: LinkKind) -> SecretUrl:
    # Hexadecimal, because mail clients leave a trailing "-" or "_" out of a link.
    token = secrets.token_hex(TOKEN_BYTES)
    return SecretUrl(f"{get_settings().public_url}/{kind}/{token}", hash_token(kind, token))


def hash_token(kind: LinkKind, token: str) -> str:
    """Hash without SECRET_KEY, so that changing it voids no link. `kind` scopes the token."""
    return hashlib.sha256(f"{kind}:{token}".encode()).hexdigest()


def generate_reply_code() -> str:
    return "".join(secrets.choice(REPLY_CODE_ALPHABET) for _ in range(REPLY_CODE_LENGTH))


def hash_reply_code(code: str) -> str:
    return compute_keyed_hash("reply_code", code.upper())

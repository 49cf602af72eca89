from dataclasses import dataclass
from enum import StrEnum, auto
from typing import Protocol

# Two sequential calls stay below the app's 15-second request timeout.
PROVIDER_TIMEOUT_SECONDS = 5


class AuthProvider(StrEnum):
    GOOGLE = auto()
    FACEBOOK = auto()
    EMAIL = auto()


@dataclass(frozen=True, kw_only=True)
class ProviderProfile:
    subject: str
    # Opens the account that holds this address, so the provider must be authoritative for it.
    verified_email: str | None = None
    suggested_email: str | None = None


class TokenRejectedError(Exception):
    """The token is invalid, expired or issued to another app."""


class ProviderUnavailableError(Exception):
    """The provider was unreachable or returned an error."""


class TokenVerifier(Protocol):
    def verify_token(self, token: str, nonce: str | None) -> ProviderProfile:
        """Return the owner of `token`, or raise TokenRejectedError or ProviderUnavailableError."""

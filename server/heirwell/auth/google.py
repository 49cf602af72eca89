from datetime import UTC, datetime, timedelta
from typing import Any

import requests
from joserfc import jwt
from joserfc.errors import JoseError
from joserfc.jwk import GuestProtocol, KeySet

from heirwell.auth.providers import (
    PROVIDER_TIMEOUT_SECONDS,
    ProviderProfile,
    ProviderUnavailableError,
    TokenRejectedError,
)
from heirwell.clock import get_current_time

KEY_SET_URL = "https://www.googleapis.com/oauth2/v3/certs"
ISSUERS = ("https://accounts.google.com", "accounts.google.com")
CLOCK_LEEWAY_SECONDS = 60
KEY_SET_LIFETIME = timedelta(hours=1)
# Bounds the requests that tokens with unknown key ids can cause.
MIN_REFRESH_INTERVAL = timedelta(minutes=1)


class GoogleTokenVerifier:
    """Verifies an OpenID Connect ID token against Google's published keys."""

    def __init__(self, client_ids: list[str], key_set_url: str = KEY_SET_URL) -> None:
        if not client_ids:
            raise ValueError("client_ids is empty, which would accept every audience")
        self._client_ids = client_ids
        self._key_set_url = key_set_url
        self._key_set = KeySet([])
        self._fetched_at = datetime.fromtimestamp(0, UTC)

    def verify_token(self, token: str, nonce: str | None) -> ProviderProfile:
        claims_registry = jwt.JWTClaimsRegistry(
            leeway=CLOCK_LEEWAY_SECONDS,
            iss={"essential": True, "values": [*ISSUERS]},
            aud={"essential": True, "values": [*self._client_ids]},
            exp={"essential": True},
            sub={"essential": True},
        )
        try:
            claims = jwt.decode(token, self._get_key_set, algorithms=["RS256"]).claims
            claims_registry.validate(claims)
        except (JoseError, ValueError, TypeError) as error:
            raise TokenRejectedError from error
        if claims.get("nonce") != nonce:
            raise TokenRejectedError
        return ProviderProfile(subject=claims["sub"], verified_email=_get_verified_email(claims))

    def _get_key_set(self, signed_token: GuestProtocol) -> KeySet:
        key_id = signed_token.headers().get("kid")
        is_key_known = any(key.kid == key_id for key in self._key_set.keys)
        max_age = KEY_SET_LIFETIME if is_key_known else MIN_REFRESH_INTERVAL
        if get_current_time() - self._fetched_at > max_age:
            self._key_set = self._fetch_key_set()
            self._fetched_at = get_current_time()
        return self._key_set

    def _fetch_key_set(self) -> KeySet:
        try:
            response = requests.get(self._key_set_url, timeout=PROVIDER_TIMEOUT_SECONDS)
            response.raise_for_status()
            return KeySet.import_key_set(response.json())
        except (requests.RequestException, JoseError, KeyError) as error:
            raise ProviderUnavailableError from error


def _get_verified_email(claims: dict[str, Any]) -> str | None:
    # Google controls only Gmail and Workspace (hd) mailboxes. Any other may have a new owner.
    email: str = claims.get("email", "").lower()
    is_authoritative = email.endswith("@gmail.com") or bool(email and claims.get("hd"))
    return email if is_authoritative and claims.get("email_verified") is True else None

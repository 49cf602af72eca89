import hmac
from typing import Any

import requests
from authlib.integrations.requests_client import OAuth2Auth

from heirwell.auth.providers import (
    PROVIDER_TIMEOUT_SECONDS,
    ProviderProfile,
    ProviderUnavailableError,
    TokenRejectedError,
)

GRAPH_URL = "https://graph.facebook.com"
INVALID_TOKEN_ERROR_CODE = 190


class FacebookTokenVerifier:
    """Verifies a user access token with the Graph API."""

    def __init__(self, app_id: str, app_secret: str, graph_url: str = GRAPH_URL) -> None:
        self._app_id = app_id
        self._app_secret = app_secret
        self._graph_url = graph_url

    def verify_token(self, token: str, nonce: str | None) -> ProviderProfile:
        # /me accepts the tokens of every Facebook app, so the issuing app is checked first.
        app_token = f"{self._app_id}|{self._app_secret}"
        inspection = self._fetch_node("debug_token", app_token, input_token=token).get("data", {})
        if inspection.get("is_valid") is not True or inspection.get("app_id") != self._app_id:
            raise TokenRejectedError

        proof = hmac.new(self._app_secret.encode(), token.encode(), "sha256").hexdigest()
        user = self._fetch_node("me", token, fields="id,email", appsecret_proof=proof)
        email = user.get("email")
        return ProviderProfile(subject=user["id"], suggested_email=email.lower() if email else None)

    def _fetch_node(self, path: str, access_token: str, **params: str) -> dict[str, Any]:
        auth = OAuth2Auth({"access_token": access_token, "token_type": "bearer"}, "uri")
        try:
            response = requests.get(
                f"{self._graph_url}/{path}", params, auth=auth, timeout=PROVIDER_TIMEOUT_SECONDS
            )
            body: dict[str, Any] = response.json()
            if body.get("error", {}).get("code") == INVALID_TOKEN_ERROR_CODE:
                raise TokenRejectedError
            response.raise_for_status()
        except requests.RequestException as error:
            raise ProviderUnavailableError from error
        return body

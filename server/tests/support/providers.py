"""Loopback stand-ins for the endpoints that Google and Facebook document."""

import hmac
import json
import time

from joserfc import jwt
from joserfc.jwk import RSAKey
from werkzeug import Response


def post_token(client, provider, token, nonce="nonce-1"):
    return client.post("/auth/oauth", json={"provider": provider, "token": token, "nonce": nonce})


def generate_signing_key(key_id):
    return RSAKey.generate_key(parameters={"kid": key_id})


def _build_json_response(body, status=200):
    return Response(json.dumps(body), status, mimetype="application/json")


class GoogleStub:
    CLIENT_ID = "heirwell-client"

    def __init__(self, httpserver):
        self.signing_key = generate_signing_key("key-1")
        self.is_available = True
        self.key_set_url = httpserver.url_for("/certs")
        httpserver.expect_request("/certs").respond_with_handler(self._serve_key_set)

    def issue_token(self, signing_key=None, **overrides):
        """Return an ID token. An override of None removes that claim."""
        key = signing_key or self.signing_key
        claims = {
            "iss": "https://accounts.google.com",
            "aud": self.CLIENT_ID,
            "sub": "1001",
            "exp": int(time.time()) + 3600,
            "nonce": "nonce-1",
            "email": "elena@example.com",
            "email_verified": True,
            "hd": "example.com",
            **overrides,
        }
        present_claims = {name: value for name, value in claims.items() if value is not None}
        return jwt.encode({"alg": "RS256", "kid": key.kid}, present_claims, key)

    def _serve_key_set(self, request):
        if not self.is_available:
            return Response(status=503)
        return _build_json_response({"keys": [self.signing_key.as_dict(private=False)]})


class FacebookStub:
    APP_ID = "4242"
    APP_SECRET = "facebook-app-secret"

    def __init__(self, httpserver):
        self.inspection = {"is_valid": True, "app_id": self.APP_ID}
        self.user = {"id": "2002", "email": "elena@example.com"}
        self.error_code = None
        self.graph_url = httpserver.url_for("/graph")
        httpserver.expect_request("/graph/debug_token").respond_with_handler(self._serve_inspection)
        httpserver.expect_request("/graph/me").respond_with_handler(self._serve_user)

    def _serve_inspection(self, request):
        if request.args["access_token"] != f"{self.APP_ID}|{self.APP_SECRET}":
            return _build_json_response({"error": {"code": 190}}, 400)
        if self.error_code:
            return _build_json_response({"error": {"code": self.error_code}}, 400)
        return _build_json_response({"data": self.inspection})

    def _serve_user(self, request):
        token = request.args["access_token"]
        expected_proof = hmac.new(self.APP_SECRET.encode(), token.encode(), "sha256").hexdigest()
        if request.args.get("appsecret_proof") != expected_proof:
            return _build_json_response({"error": {"code": 100}}, 400)
        return _build_json_response(self.user)

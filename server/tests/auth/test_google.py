import pytest

from heirwell.auth.google import GoogleTokenVerifier
from tests.support.providers import generate_signing_key, post_token
from tests.support.responses import get_error


@pytest.mark.parametrize("issuer", ["https://accounts.google.com", "accounts.google.com"])
def test_valid_token_creates_an_account(client, google, issuer):
    user = post_token(client, "google", google.issue_token(iss=issuer)).json["user"]

    assert (user["authProvider"], user["email"]) == ("google", "elena@example.com")


def test_gmail_address_is_verified_without_a_hosted_domain(client, google):
    token = google.issue_token(email="Example@Gmail.com", hd=None)

    assert post_token(client, "google", token).json["user"]["email"] == "example@gmail.com"


@pytest.mark.parametrize(
    "claims",
    [
        {"aud": "other-client"},
        {"aud": None},
        {"iss": "https://example.com"},
        {"exp": 1},
        {"exp": None},
        {"sub": None},
        {"nonce": "nonce-2"},
        {"nonce": None},
    ],
    ids=str,
)
def test_token_with_a_wrong_claim_is_rejected(client, google, claims):
    response = post_token(client, "google", google.issue_token(**claims))

    assert get_error(response) == (400, "token_rejected")


def test_request_that_omits_the_nonce_of_its_token_is_rejected(client, google):
    response = post_token(client, "google", google.issue_token(), nonce=None)

    assert get_error(response) == (400, "token_rejected")


@pytest.mark.parametrize("key_id", ["key-1", "unknown-key"])
def test_token_signed_with_another_key_is_rejected(client, google, key_id):
    token = google.issue_token(generate_signing_key(key_id))

    assert get_error(post_token(client, "google", token)) == (400, "token_rejected")


@pytest.mark.parametrize(
    "token",
    ["made-up", "a.b.c", "é.é.é", "eyJhbGciOiJub25lIn0.e30.", "WyJhbGciXQ.e30.AA"],
    ids=["one segment", "not base64", "not ASCII", "unsigned", "array header"],
)
def test_malformed_token_is_rejected(client, google, token):
    assert get_error(post_token(client, "google", token)) == (400, "token_rejected")


@pytest.mark.parametrize(
    "claims", [{"email_verified": False}, {"hd": None}, {"email": None}], ids=str
)
def test_account_holds_no_address_that_google_does_not_verify(client, google, claims):
    assert post_token(client, "google", google.issue_token(**claims)).json["user"]["email"] is None


def test_key_set_is_cached(client, google, httpserver):
    post_token(client, "google", google.issue_token())
    post_token(client, "google", google.issue_token())

    assert len(httpserver.log) == 1


def test_key_set_is_fetched_again_for_a_new_key(client, google, advance_real_time):
    post_token(client, "google", google.issue_token())
    google.signing_key = generate_signing_key("key-2")
    advance_real_time(minutes=2)

    assert post_token(client, "google", google.issue_token()).status_code == 200


def test_outage_is_reported(client, google):
    google.is_available = False

    response = post_token(client, "google", google.issue_token())

    assert get_error(response) == (503, "provider_unavailable")


def test_verifier_requires_a_client_id():
    with pytest.raises(ValueError, match="client_ids is empty"):
        GoogleTokenVerifier([])

import pytest

from heirwell.logs import RedactingFormatter
from tests.support.providers import post_token
from tests.support.responses import get_error


def test_address_is_only_a_suggestion(client, facebook):
    user = post_token(client, "facebook", "user-token").json["user"]

    assert (user["email"], user["suggestedEmail"]) == (None, "elena@example.com")


def test_user_without_an_address_can_sign_in(client, facebook):
    del facebook.user["email"]

    user = post_token(client, "facebook", "user-token").json["user"]

    assert (user["authProvider"], user["suggestedEmail"]) == ("facebook", None)


@pytest.mark.parametrize(
    "inspection", [{"is_valid": False}, {"app_id": "9999"}], ids=["expired", "other app"]
)
def test_token_that_fails_inspection_is_rejected(client, facebook, inspection):
    facebook.inspection |= inspection

    assert get_error(post_token(client, "facebook", "user-token")) == (400, "token_rejected")


def test_token_that_facebook_cannot_parse_is_rejected(client, facebook):
    facebook.error_code = 190

    assert get_error(post_token(client, "facebook", "made-up")) == (400, "token_rejected")


def test_outage_is_reported(client, facebook):
    facebook.error_code = 2

    assert get_error(post_token(client, "facebook", "user-token")) == (503, "provider_unavailable")


def test_outage_logs_neither_the_app_secret_nor_the_token(client, facebook, caplog):
    facebook.error_code = 2

    post_token(client, "facebook", "user-token")

    log_entry = next(
        RedactingFormatter().format(record) for record in caplog.records if record.exc_info
    )
    assert "requests.exceptions.HTTPError" in log_entry
    assert "facebook-app-secret" not in log_entry
    assert "user-token" not in log_entry

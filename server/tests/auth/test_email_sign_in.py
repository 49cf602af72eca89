import pytest

from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error
from tests.support.smtp import request_code

EMAIL = "elena@example.com"


@pytest.fixture
def code(client, inbox):
    return request_code(client, inbox, EMAIL)


@pytest.fixture
def wrong_code(code):
    return "000000" if code != "000000" else "000001"


def post_request(client, email=EMAIL, **options):
    return client.post("/auth/email/request", json={"email": email}, **options)


def post_code(client, code, email=EMAIL):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def test_mailed_code_creates_an_account(client, code):
    user = post_code(client, code).json["user"]

    assert (user["authProvider"], user["email"], user["suggestedEmail"]) == ("email", EMAIL, None)


def test_issued_token_authenticates_its_user(client, code):
    session = post_code(client, code).json

    response = client.get("/account", headers={"Authorization": f"Bearer {session['token']}"})

    assert response.json == {"user": session["user"]}


def test_html_part_holds_the_same_code(inbox, code):
    assert code in inbox.messages[0].html


def test_address_is_trimmed_and_lowercased(client, inbox, device):
    code = request_code(client, inbox, " Elena@Example.COM ")

    assert post_code(client, code, "ELENA@example.com").json["user"] == device.user


def test_request_does_not_reveal_whether_the_account_exists(client, device):
    known, unknown = post_request(client, EMAIL), post_request(client, "new@example.com")

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


@pytest.mark.parametrize("typed_code", ["012345", "012 345", " 012345\n"])
def test_code_keeps_leading_zeros_and_ignores_whitespace(client, monkeypatch, typed_code):
    monkeypatch.setattr("secrets.randbelow", lambda _: 12345)
    post_request(client)

    assert post_code(client, typed_code).status_code == 200


def test_wrong_code_is_refused(client, wrong_code):
    assert get_error(post_code(client, wrong_code)) == (400, "code_invalid")


def test_code_does_not_open_another_address(client, code):
    assert get_error(post_code(client, code, "omar@example.com")) == (400, "code_expired")


def test_code_works_once_under_concurrent_use(app, code):
    statuses = run_concurrently(lambda _: post_code(app.test_client(), code).status_code, 4)

    assert sorted(statuses) == [200, 400, 400, 400]


def test_code_works_after_nine_minutes(client, code, advance_real_time):
    advance_real_time(minutes=9)

    assert post_code(client, code).status_code == 200


def test_code_expires_after_ten_minutes(client, code, advance_real_time):
    advance_real_time(minutes=10, seconds=1)

    assert get_error(post_code(client, code)) == (400, "code_expired")


def test_resend_replaces_the_earlier_code(client, monkeypatch):
    random_numbers = iter([111111, 222222])
    monkeypatch.setattr("secrets.randbelow", lambda _: next(random_numbers))
    post_request(client)
    post_request(client)

    assert get_error(post_code(client, "111111")) == (400, "code_invalid")
    assert post_code(client, "222222").status_code == 200


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(app, client, code, wrong_code, failure_count, expected_status):
    run_concurrently(lambda _: post_code(app.test_client(), wrong_code), failure_count)

    assert post_code(client, code).status_code == expected_status


def test_address_gets_five_codes_an_hour(app):
    statuses = run_concurrently(lambda _: post_request(app.test_client()).status_code, 7)

    assert sorted(statuses) == [204, 204, 204, 204, 204, 429, 429]


def test_rate_limit_ends_after_an_hour(client, advance_real_time):
    for _ in range(5):
        post_request(client)

    advance_real_time(hours=1, seconds=1)

    assert post_request(client).status_code == 204


def test_client_limit_is_shared_between_app_instances(build_app):
    first, second = (build_app(hourly_codes_per_client=1).test_client() for _ in range(2))
    post_request(first, "first@example.com")

    assert get_error(post_request(second, "second@example.com")) == (429, "rate_limited")


@pytest.mark.parametrize(
    ("forwarded_for", "expected_status"), [("192.0.2.2", 204), ("192.0.2.2, 192.0.2.1", 429)]
)
def test_client_address_is_the_one_that_the_proxy_appends(
    build_app, forwarded_for, expected_status
):
    client = build_app(hourly_codes_per_client=1, trusted_proxy_count=1).test_client()
    post_request(client, headers={"X-Forwarded-For": "192.0.2.1"})

    response = post_request(client, headers={"X-Forwarded-For": forwarded_for})

    assert response.status_code == expected_status


@pytest.mark.parametrize("reply", ["451 Try later", "550 No such user"])
def test_refused_mail_is_reported(client, smtp_sink, reply):
    smtp_sink.refusals[EMAIL] = reply

    assert get_error(post_request(client)) == (503, "mail_unavailable")


def test_mail_outage_does_not_count_toward_the_rate_limit(client, smtp_sink):
    smtp_sink.refusals[EMAIL] = "451 Try later"
    for _ in range(5):
        post_request(client)
    smtp_sink.refusals.clear()

    assert post_request(client).status_code == 204


def test_stored_code_holds_neither_the_code_nor_the_address(database, code):
    row = database.exec_driver_sql("SELECT * FROM sign_in_codes").one()

    assert {code, EMAIL, "127.0.0.1"}.isdisjoint(row)

import pytest

from tests.support.responses import get_error


def test_validation_error_has_a_code_a_message_and_field_errors(client):
    assert client.post("/auth/email/request", json={"email": "elena"}).json == {
        "code": "invalid_request",
        "message": "The request failed validation.",
        "fieldErrors": {"email": ["Not a valid e-mail address."]},
    }


@pytest.mark.parametrize(
    "body",
    [b"", b"{", b"null", b"[]", b"\xff\xfe\xfd", b"[" * 100_000, b"9" * 5000],
    ids=["empty", "truncated", "null", "array", "not UTF-8", "deep nesting", "long integer"],
)
def test_body_that_is_not_a_json_object_is_refused(client, body):
    response = client.post("/auth/email/request", data=body, content_type="application/json")

    assert get_error(response) == (422, "invalid_request")


def test_json_body_is_limited_to_one_megabyte(client):
    response = client.post("/auth/email/request", json={"email": "x" * 1_000_000})

    assert get_error(response) == (413, "payload_too_large")


def test_unknown_path_is_not_found(client):
    assert get_error(client.get("/unknown")) == (404, "not_found")


def test_unsupported_method_is_refused(client):
    assert get_error(client.post("/health")) == (405, "method_not_allowed")


@pytest.mark.parametrize("path", ["/health", "/records", "/unknown"])
def test_response_holds_the_server_time(client, time_machine, path):
    time_machine.move_to("2025-06-01T12:00:00+00:00", tick=False)

    assert client.get(path).headers["X-Server-Time"] == "2025-06-01T12:00:00.000Z"


def test_health_succeeds_while_the_database_answers(client):
    assert client.get("/health").status_code == 200


def test_database_outage_is_reported(build_app, unreachable_database_url):
    client = build_app(database_url=unreachable_database_url).test_client()

    assert get_error(client.get("/health")) == (503, "service_unavailable")

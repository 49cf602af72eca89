"""Checks every route in the URL map, so a new route needs a session unless it is listed here."""

from tests.support.device import Device

PUBLIC_RULES = {
    "/.well-known/apple-app-site-association",
    "/.well-known/assetlinks.json",
    "/auth/email/request",
    "/auth/email/verify",
    "/auth/oauth",
    "/auth/redirect",
    "/check-in/<token>",
    "/health",
    "/notice/<token>",
    "/verify/<token>",
}


def list_other_responses(client, expected_status):
    """Call every protected endpoint, and describe those that do not answer `expected_status`."""
    url_map = client.application.url_map
    rules = [rule for rule in url_map.iter_rules() if rule.rule not in PUBLIC_RULES]
    assert rules
    descriptions = []
    for rule in rules:
        for method in rule.methods - {"OPTIONS"}:
            path = url_map.bind("").build(rule.endpoint, dict.fromkeys(rule.arguments, "1"), method)
            status = client.open(path, method=method).status_code
            if status != expected_status:
                descriptions.append(f"{method} {rule}: {status}")
    return descriptions


def test_every_endpoint_refuses_a_missing_token(client):
    assert list_other_responses(client, 401) == []


def test_every_endpoint_refuses_an_expired_token(device, advance_real_time):
    advance_real_time(days=180, seconds=1)

    assert list_other_responses(device, 401) == []


def test_every_endpoint_refuses_a_revoked_token(device):
    device.delete("/auth/session")

    assert list_other_responses(device, 401) == []


def test_every_endpoint_reports_a_deleted_account_to_its_other_devices(app, device):
    second_device = Device.sign_in(app, "elena@example.com")

    device.delete("/account")

    assert list_other_responses(second_device, 410) == []

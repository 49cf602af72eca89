import pytest

from tests.support.responses import get_error


def post_receipt(device, receipt, product_id="complete_plan"):
    return device.post("/entitlements", json={"productId": product_id, "receipt": receipt})


def test_accepted_receipt_records_an_entitlement(device):
    expected = {"entitlements": [{"productId": "complete_plan", "active": True, "expiresAt": None}]}

    assert post_receipt(device, "sandbox").json == expected
    assert device.get("/entitlements").json == expected


def test_entitlement_becomes_inactive_at_its_expiry(device, time_machine):
    time_machine.move_to("2025-06-01T00:00:00+00:00")
    post_receipt(device, "sandbox:2025-06-02T00:00:00.000Z")

    time_machine.move_to("2025-06-02T00:00:00+00:00")

    assert device.get("/entitlements").json["entitlements"] == [
        {"productId": "complete_plan", "active": False, "expiresAt": "2025-06-02T00:00:00.000Z"}
    ]


def test_new_receipt_renews_an_expired_entitlement(device):
    post_receipt(device, "sandbox:2020-01-01T00:00:00.000Z")

    response = post_receipt(device, "sandbox:2999-01-01T00:00:00.000Z")

    assert [entitlement["active"] for entitlement in response.json["entitlements"]] == [True]


@pytest.mark.parametrize("receipt", ["made-up", "sandbox:soon"])
def test_rejected_receipt_records_nothing(device, receipt):
    assert get_error(post_receipt(device, receipt)) == (422, "receipt_rejected")
    assert device.get("/entitlements").json == {"entitlements": []}


def test_unknown_product_is_refused(device):
    assert get_error(post_receipt(device, "sandbox", "other_plan")) == (422, "invalid_request")

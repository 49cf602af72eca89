import pytest

from tests.support.builders import build_allocations, build_asset, build_pdf, build_stamp
from tests.support.plans import save_complete_plan
from tests.support.responses import get_error


@pytest.fixture(autouse=True)
def original_changes(device):
    save_complete_plan(device, "Elena's")
    return device.pull_changes()


def test_pull_omits_the_records_of_another_user(other_user_device):
    assert other_user_device.pull_changes() == []


def test_saves_under_the_same_ids_leave_another_users_records(
    device, other_user_device, original_changes
):
    save_complete_plan(other_user_device, "Omar's")

    assert device.pull_changes() == original_changes


def test_earlier_save_does_not_return_another_users_record(other_user_device):
    change = other_user_device.save_record("asset", "house", build_asset(), build_stamp(0))

    assert (change["revision"], change["data"]["name"]) == (1, "House")


def test_delete_leaves_another_users_record(device, other_user_device, original_changes):
    other_user_device.delete_record("beneficiary", "mia")

    assert device.pull_changes() == original_changes


def test_allocation_cannot_name_another_users_beneficiary(other_user_device):
    asset = build_asset(allocations=build_allocations(mia="10.00"))

    assert other_user_device.put_record("asset", "boat", asset).status_code == 422


def test_another_users_file_is_not_found(other_user_device):
    assert get_error(other_user_device.get("/files/signed-will")) == (404, "not_found")


def test_upload_under_the_same_key_leaves_another_users_file(device, other_user_device):
    other_user_device.put_file("signed-will", build_pdf("Omar's"))

    assert device.get("/files/signed-will").data == build_pdf("Elena's")


def test_purchase_grants_nothing_to_another_user(device, other_user_device):
    device.post("/entitlements", json={"productId": "complete_plan", "receipt": "sandbox"})

    assert other_user_device.get("/entitlements").json == {"entitlements": []}


def test_account_is_that_of_the_token(other_user_device):
    assert other_user_device.get("/account").json["user"]["email"] == "omar@example.com"


def test_account_deletion_leaves_another_users_data(device, other_user_device, original_changes):
    save_complete_plan(other_user_device)

    other_user_device.delete("/account")

    assert device.pull_changes() == original_changes
    assert device.get("/files/signed-will").data == build_pdf("Elena's")

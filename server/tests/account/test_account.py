from unittest.mock import Mock

import pytest

from heirwell.files.storage import StorageError
from tests.support.device import Device
from tests.support.plans import list_nonempty_tables, list_stored_files, save_complete_plan
from tests.support.responses import get_error
from tests.support.smtp import request_code


def change_email(device, inbox, email):
    code = request_code(device, inbox, email)
    return device.put("/account/email", json={"email": email, "code": code})


def test_proven_address_replaces_the_suggested_one(app, inbox, database):
    device = Device.sign_in(app, "token-without-address")
    database.exec_driver_sql("UPDATE users SET suggested_email = 'suggested@example.com'")

    user = change_email(device, inbox, "new@example.com").json["user"]

    assert (user["email"], user["suggestedEmail"]) == ("new@example.com", None)


def test_new_address_opens_the_account(app, device, inbox):
    change_email(device, inbox, "new@example.com")

    assert Device.sign_in(app, "new@example.com").user["id"] == device.user["id"]


def test_current_address_can_be_confirmed_again(device, inbox):
    assert change_email(device, inbox, "elena@example.com").json == {"user": device.user}


def test_address_of_another_account_is_refused(device, other_user_device, inbox):
    assert get_error(change_email(device, inbox, "omar@example.com")) == (409, "email_taken")


@pytest.mark.parametrize("email", ["new@example.com", "omar@example.com"], ids=["free", "taken"])
def test_address_without_a_mailed_code_is_refused(device, other_user_device, email):
    response = device.put("/account/email", json={"email": email, "code": "123456"})

    assert get_error(response) == (400, "code_expired")


def test_deletion_removes_every_row(device, inbox, database):
    save_complete_plan(device)
    device.post("/entitlements", json={"productId": "complete_plan", "receipt": "sandbox"})
    request_code(device, inbox, "elena@example.com")

    device.delete("/account")

    assert list_nonempty_tables(database) == ["deleted_accounts"]


def test_deletion_removes_every_file(device, settings):
    save_complete_plan(device)

    device.delete("/account")

    assert list_stored_files(settings) == []


def test_sign_in_after_deletion_starts_an_empty_account(app, device):
    save_complete_plan(device)
    device.delete("/account")

    assert Device.sign_in(app, "elena@example.com").pull_changes() == []


def test_account_remains_when_its_files_cannot_be_deleted(device, services):
    services.file_storage.delete_user_files = Mock(side_effect=StorageError)

    assert get_error(device.delete("/account")) == (503, "service_unavailable")
    assert device.get("/account").status_code == 200

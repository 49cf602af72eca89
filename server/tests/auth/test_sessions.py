import pytest
from pydantic import SecretStr

from tests.support.device import Device
from tests.support.responses import get_error


def test_each_use_extends_the_session(device, advance_real_time):
    advance_real_time(days=179)
    device.get("/account")
    advance_real_time(days=179)

    assert device.get("/account").status_code == 200


def test_sign_out_keeps_the_other_sessions_of_the_user(app, device):
    second_device = Device.sign_in(app, "elena@example.com")

    device.delete("/auth/session")

    assert second_device.get("/account").status_code == 200


def test_token_signed_with_another_key_is_refused(app, build_app):
    other_key_device = Device.sign_in(build_app(secret_key=SecretStr("x" * 32)), "elena")

    response = Device(app, other_key_device.token, other_key_device.user).get("/account")

    assert get_error(response) == (401, "unauthorized")


@pytest.mark.parametrize("header", ["Bearer", "Bearer a.b.c", "Bearer é", "Basic YTpi"])
def test_malformed_authorization_header_is_refused(client, header):
    response = client.get("/account", headers={"Authorization": header})

    assert get_error(response) == (401, "unauthorized")


def test_user_missing_from_a_restored_backup_is_not_reported_as_deleted(device, database):
    database.exec_driver_sql("DELETE FROM users")

    assert get_error(device.get("/records")) == (401, "unauthorized")

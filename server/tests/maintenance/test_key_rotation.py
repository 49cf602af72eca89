import pytest
from cryptography.fernet import Fernet
from pydantic import SecretStr

from tests.support.builders import build_pdf
from tests.support.commands import run_command
from tests.support.device import Device
from tests.support.plans import save_complete_plan

NEW_KEY = SecretStr(Fernet.generate_key().decode())


@pytest.fixture(autouse=True)
def original_changes(device):
    save_complete_plan(device, "Rotated")
    return device.pull_changes()


@pytest.fixture
def app_with_both_keys(build_app, settings):
    return build_app(encryption_keys=[NEW_KEY, *settings.encryption_keys])


@pytest.fixture
def new_key_device(build_app):
    return Device.sign_in(build_app(encryption_keys=[NEW_KEY]), "elena@example.com")


def test_data_is_readable_while_the_old_key_is_listed(app_with_both_keys, original_changes):
    assert (
        Device.sign_in(app_with_both_keys, "elena@example.com").pull_changes() == original_changes
    )


def test_data_is_unreadable_without_its_key(new_key_device):
    assert new_key_device.get("/records").status_code == 500


def test_rotated_records_need_only_the_new_key(
    app_with_both_keys, new_key_device, original_changes
):
    run_command(app_with_both_keys, "rotate-encryption-key")

    assert new_key_device.pull_changes() == original_changes


def test_rotated_files_need_only_the_new_key(app_with_both_keys, new_key_device):
    run_command(app_with_both_keys, "rotate-encryption-key")

    assert new_key_device.get("/files/signed-will").data == build_pdf("Rotated")


def test_rotation_skips_and_reports_a_corrupt_row(app_with_both_keys, database):
    database.exec_driver_sql("UPDATE assets SET notes = 'corrupt'")

    assert run_command(app_with_both_keys, "rotate-encryption-key").splitlines() == [
        "Rows and files re-encrypted: 4",
        "Error: Rows and files that no key decrypts: 1",
    ]

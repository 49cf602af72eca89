import pytest

from tests.support.builders import build_asset
from tests.support.commands import run_command

CURSOR_BEFORE_RESTORE = 50


@pytest.fixture(autouse=True)
def restored_account(app, device):
    device.save_record("asset", "house", build_asset())
    run_command(app, "finish-restore")


def test_device_with_a_later_cursor_receives_new_saves(device):
    change = device.save_record("asset", "boat", build_asset())

    assert change in device.pull_changes(CURSOR_BEFORE_RESTORE)


def test_device_with_a_later_cursor_receives_no_restored_record(device):
    assert [change["data"] for change in device.pull_changes(CURSOR_BEFORE_RESTORE)] == [None]

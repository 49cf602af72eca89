import pytest

from heirwell.records.service import MAX_RECORD_COUNTS
from tests.support.builders import build_asset, build_beneficiary
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


@pytest.fixture
def one_asset_limit(monkeypatch):
    monkeypatch.setitem(MAX_RECORD_COUNTS, "asset", 1)


@pytest.mark.parametrize(
    ("record_type", "data", "max_count"),
    [("asset", build_asset(), 500), ("beneficiary", build_beneficiary(), 250)],
)
def test_record_over_the_limit_is_refused(device, record_type, data, max_count):
    for index in range(max_count):
        device.save_record(record_type, f"record-{index}", data)

    assert get_error(device.put_record(record_type, "extra", data)) == (422, "limit_exceeded")


def test_record_can_be_edited_at_the_limit(device, one_asset_limit):
    device.save_record("asset", "house", build_asset())

    assert device.put_record("asset", "house", build_asset(name="Home")).status_code == 200


def test_tombstone_does_not_count_toward_the_limit(device, one_asset_limit):
    device.save_record("asset", "house", build_asset())
    device.delete_record("asset", "house")

    assert device.put_record("asset", "boat", build_asset()).status_code == 200


def test_concurrent_saves_cannot_pass_the_limit(device, one_asset_limit):
    run_concurrently(lambda index: device.put_record("asset", f"a{index}", build_asset()), 4)

    assert len(device.pull_changes()) == 1

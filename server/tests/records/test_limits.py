import pytest

from heirwell.records.service import MAX_RECORD_COUNTS
from tests.support.builders import build_asset, build_beneficiary
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error


@pytest.fixture
def one_asset_limit(monkeypatch):
    monkeypatch.setitem(MAX_RECORD_COUNTS, "asset", 1)


def copy_row(database, table_name, copy_count):
    """Copy the table's only row under new ids, which is quicker than one request for each."""
    database.exec_driver_sql(f"""
        INSERT INTO {table_name}
        SELECT (jsonb_populate_record(original, jsonb_build_object('id', new_id))).*
        FROM {table_name} AS original, generate_series(1, {copy_count}) AS new_id
    """)


@pytest.mark.parametrize(
    ("record_type", "table_name", "data", "max_count"),
    [
        ("asset", "assets", build_asset(), 500),
        ("beneficiary", "beneficiaries", build_beneficiary(), 250),
    ],
)
def test_record_count_is_limited(device, database, record_type, table_name, data, max_count):
    device.save_record(record_type, "first", data)
    copy_row(database, table_name, max_count - 2)

    assert device.put_record(record_type, "last", data).status_code == 200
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

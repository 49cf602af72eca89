from sqlalchemy import text

from tests.support.builders import build_asset
from tests.support.faults import disconnect_before_commit, terminate_backend
from tests.support.responses import get_error

SELECT_OTHER_BACKENDS = text(
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() "
    "AND backend_type = 'client backend' AND pid <> pg_backend_pid()"
)


def test_save_that_loses_its_connection_is_reported_as_an_outage(device, database):
    with disconnect_before_commit(database):
        response = device.put_record("asset", "house", build_asset())

    assert get_error(response) == (503, "service_unavailable")


def test_save_that_loses_its_connection_leaves_the_stored_record(device, database):
    stored_change = device.save_record("asset", "house", build_asset())

    with disconnect_before_commit(database):
        device.put_record("asset", "house", build_asset(name="Interrupted"))

    assert device.pull_changes() == [stored_change]


def test_first_request_after_every_connection_was_closed_succeeds(device, database):
    device.save_record("asset", "house", build_asset())

    for process_id in database.scalars(SELECT_OTHER_BACKENDS).all():
        terminate_backend(database, process_id)

    assert device.put_record("asset", "boat", build_asset()).status_code == 200

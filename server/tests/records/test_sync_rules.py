import pytest

from tests.support.builders import build_allocations, build_asset, build_beneficiary, build_stamp


@pytest.fixture
def beneficiaries(device):
    for beneficiary_id in ("mia", "leo"):
        device.save_record("beneficiary", beneficiary_id, build_beneficiary())


def test_save_returns_the_change_with_null_for_absent_fields(device):
    change = device.save_record("asset", "house", build_asset(), "2025-03-04T05:06:07.089Z")

    assert change == {
        "type": "asset",
        "id": "house",
        "revision": 1,
        "updatedAt": "2025-03-04T05:06:07.089Z",
        "data": build_asset(estValue=None, institution=None, notes=None, isPrimaryHome=None),
    }


def test_later_save_wins(device):
    device.save_record("asset", "house", build_asset(name="First"), build_stamp(1))

    device.save_record("asset", "house", build_asset(name="Second"), build_stamp(2))

    [change] = device.pull_changes()
    assert (change["revision"], change["data"]["name"]) == (2, "Second")


@pytest.mark.parametrize("offset_seconds", [1, 2], ids=["earlier", "tie"])
def test_save_that_is_not_later_returns_the_stored_record(device, offset_seconds):
    stored = device.save_record("asset", "house", build_asset(name="Stored"), build_stamp(2))

    winner = device.save_record("asset", "house", build_asset(), build_stamp(offset_seconds))

    assert winner == stored
    assert device.pull_changes() == [stored]


def test_save_clears_the_optional_fields_that_it_omits(device):
    device.save_record("asset", "house", build_asset(notes="Key under the mat"))

    device.save_record("asset", "house", build_asset())

    assert device.pull_changes()[0]["data"]["notes"] is None


def test_future_stamp_is_clamped_to_server_time(device, time_machine):
    time_machine.move_to("2025-06-01T12:00:00.250+00:00", tick=False)

    change = device.save_record("asset", "house", build_asset(), "2099-01-01T00:00:00.000Z")

    assert change["updatedAt"] == "2025-06-01T12:00:00.250Z"


def test_delete_beats_a_stored_save_with_a_later_stamp(device):
    device.save_record("asset", "house", build_asset(), build_stamp(9))

    tombstone = device.delete_record("asset", "house", build_stamp(1)).json

    assert (tombstone["revision"], tombstone["data"]) == (2, None)
    assert device.pull_changes() == [tombstone]


def test_deleted_id_never_returns(device):
    device.save_record("asset", "house", build_asset())
    tombstone = device.delete_record("asset", "house").json

    assert device.save_record("asset", "house", build_asset()) == tombstone


def test_delete_of_an_unknown_id_stores_a_tombstone(device):
    device.delete_record("asset", "boat", "2025-01-01T00:00:00.000Z")

    assert device.pull_changes() == [
        {
            "type": "asset",
            "id": "boat",
            "revision": 1,
            "updatedAt": "2025-01-01T00:00:00.000Z",
            "data": None,
        }
    ]


def test_repeated_delete_returns_the_first_tombstone(device):
    tombstone = device.delete_record("asset", "house").json

    assert device.delete_record("asset", "house").json == tombstone


@pytest.mark.parametrize(
    ("record_type", "record_id"), [("profile", "profile"), ("document", "will")]
)
def test_record_with_a_fixed_id_cannot_be_deleted(device, record_type, record_id):
    response = device.delete_record(record_type, record_id)

    assert (response.status_code, response.json["code"]) == (422, "invalid_request")


def test_allocations_keep_their_order(device, beneficiaries):
    allocations = build_allocations(mia="33.34", leo="66.66")

    device.save_record("asset", "house", build_asset(allocations=allocations))

    assert device.pull_changes()[-1]["data"]["allocations"] == allocations


def test_save_replaces_all_allocations(device, beneficiaries):
    device.save_record("asset", "house", build_asset(allocations=build_allocations(mia="60.00")))

    device.save_record("asset", "house", build_asset(allocations=build_allocations(leo="70.00")))

    assert device.pull_changes()[-1]["data"]["allocations"] == build_allocations(leo="70.00")


def test_beneficiary_delete_removes_their_allocation_without_restamping(device, beneficiaries):
    allocations = build_allocations(mia="50.00", leo="50.00")
    saved = device.save_record("asset", "house", build_asset(allocations=allocations))

    device.delete_record("beneficiary", "mia")

    [asset] = [change for change in device.pull_changes() if change["type"] == "asset"]
    assert asset["data"]["allocations"] == build_allocations(leo="50.00")
    assert (asset["revision"], asset["updatedAt"]) == (saved["revision"], saved["updatedAt"])


def test_late_save_loses_the_allocation_of_a_deleted_beneficiary(device, beneficiaries):
    device.delete_record("beneficiary", "mia")
    allocations = build_allocations(mia="50.00", leo="50.00")

    change = device.save_record("asset", "house", build_asset(allocations=allocations))

    assert change["data"]["allocations"] == build_allocations(leo="50.00")


def test_allocation_of_an_unknown_beneficiary_is_refused(device, beneficiaries):
    allocations = build_allocations(mia="50.00", unknown="50.00")

    response = device.put_record("asset", "house", build_asset(allocations=allocations))

    assert response.status_code == 422
    assert response.json["fieldErrors"] == {
        "data.allocations.1.beneficiaryId": ["The beneficiary does not exist."]
    }


def test_records_of_different_types_can_share_an_id(device):
    device.delete_record("beneficiary", "same-id")

    assert device.save_record("asset", "same-id", build_asset())["data"]["name"] == "House"

import pytest

from tests.support.builders import (
    build_allocations,
    build_asset,
    build_beneficiary,
    build_document,
    build_profile,
    build_signed_copy,
    build_stamp,
)
from tests.support.concurrency import run_concurrently
from tests.support.queries import count_queries

COMPLETE_RECORDS = [
    (
        "profile",
        "profile",
        build_profile(biometricLock=True, notificationPreferences={"push": False, "email": True}),
    ),
    (
        "beneficiary",
        "stefan",
        build_beneficiary(
            fullName="Ștefan O'Brien-Nguyễn",
            phone="+442079460958",
            dob="1948-03-02",
            notes="Line one\nLine two",
            isDeceased=False,
        ),
    ),
    (
        "asset",
        "house",
        build_asset(
            name="A & B <Trust>",
            estValue="999999999999.99",
            institution="Bank",
            notes="",
            isPrimaryHome=True,
        ),
    ),
    (
        "document",
        "will",
        build_document(
            answers={"shares": [{"percent": "50.00"}], "durable": True, "text": "\x00\ud800"},
            currentStepId="executor",
            generatedAt="2025-01-02T03:04:05.678Z",
            pdfFileKey="will-1",
            inputSnapshot={"count": 2, "absent": None},
        ),
    ),
    ("signed_copy", "first", build_signed_copy()),
]


def save_assets(device, indexes):
    for index in indexes:
        device.save_record(
            "asset", f"a{index}", build_asset(allocations=build_allocations(mia="5"))
        )


@pytest.mark.parametrize(("record_type", "record_id", "data"), COMPLETE_RECORDS)
def test_pull_returns_every_field_as_saved(device, record_type, record_id, data):
    change = device.save_record(record_type, record_id, data)

    assert change["data"] == data
    assert device.pull_changes() == [change]


def test_pull_of_a_new_account_is_empty(device):
    assert device.get("/records").json == {"changes": [], "revision": 0, "hasMore": False}


def test_pull_without_new_changes_keeps_the_revision(device):
    device.save_record("asset", "house", build_asset())

    page = device.get("/records?sinceRevision=1").json

    assert page == {"changes": [], "revision": 1, "hasMore": False}


def test_pull_lists_each_record_once_in_revision_order(device):
    device.save_record("beneficiary", "mia", build_beneficiary())
    device.save_record("asset", "house", build_asset())
    device.save_record("beneficiary", "mia", build_beneficiary())

    changes = device.pull_changes()

    assert [(change["revision"], change["id"]) for change in changes] == [(2, "house"), (3, "mia")]


def test_pull_continues_from_the_revision_of_a_full_page(device, monkeypatch):
    monkeypatch.setattr("heirwell.records.service.PAGE_SIZE", 2)
    device.save_record("beneficiary", "mia", build_beneficiary())
    save_assets(device, range(3))

    first_page = device.get("/records").json
    second_page = device.get("/records?sinceRevision=2").json

    assert (first_page["revision"], first_page["hasMore"]) == (2, True)
    assert (second_page["revision"], second_page["hasMore"]) == (4, False)
    assert [change["id"] for change in second_page["changes"]] == ["a1", "a2"]


def test_query_count_does_not_grow_with_the_page(device):
    device.save_record("beneficiary", "mia", build_beneficiary())
    save_assets(device, range(2))
    small_page_query_count = count_queries(device.pull_changes)

    save_assets(device, range(2, 40))

    assert count_queries(device.pull_changes) == small_page_query_count == 9


def test_concurrent_saves_take_consecutive_revisions(device):
    changes = run_concurrently(
        lambda index: device.save_record("asset", f"a{index}", build_asset()), 6
    )

    assert sorted(change["revision"] for change in changes) == [1, 2, 3, 4, 5, 6]


def test_latest_of_concurrent_saves_wins(device):
    def save_version(index):
        device.save_record("asset", "house", build_asset(name=f"v{index}"), build_stamp(index))

    run_concurrently(save_version, 6)

    assert device.pull_changes()[0]["data"]["name"] == "v5"

import json

import pytest

from tests.support.builders import (
    build_allocations,
    build_asset,
    build_beneficiary,
    build_document,
    build_profile,
    build_signed_copy,
)
from tests.support.responses import get_error

VALID_RECORDS = {
    "profile": ("profile", build_profile()),
    "beneficiary": ("mia", build_beneficiary()),
    "asset": ("house", build_asset()),
    "document": ("will", build_document()),
    "signed_copy": ("first", build_signed_copy()),
}


def put_fields(device, record_type, fields):
    record_id, data = VALID_RECORDS[record_type]
    return device.put_record(record_type, record_id, data | fields)


def list_invalid_fields(response):
    assert get_error(response) == (422, "invalid_request")
    return list(response.json["fieldErrors"])


@pytest.mark.parametrize(
    ("record_type", "field_name", "value"),
    [
        ("profile", "legalName", "  "),
        ("profile", "legalName", None),
        ("profile", "dob", "1984-02-30"),
        ("profile", "region", "XX"),
        ("profile", "notificationPreferences", {"push": False, "email": False}),
        ("beneficiary", "email", "mia@"),
        ("beneficiary", "phone", "(202) 555-0142"),
        ("beneficiary", "notifiable", "true"),
        ("beneficiary", "fullName", "Mia\x00"),
        ("beneficiary", "fullName", "Mia\ud800"),
        ("asset", "id", "house"),
        ("asset", "name", "x" * 81),
        pytest.param("asset", "notes", "x" * 2001, id="asset-notes-too-long"),
        ("asset", "type", "boat"),
        ("asset", "currency", "USD\n"),
        ("asset", "estValue", "-1.00"),
        ("asset", "estValue", "1.005"),
        ("asset", "estValue", "NaN"),
        ("asset", "estValue", 5),
        ("document", "status", "outdated"),
        ("document", "type", "estate_plan"),
        ("document", "answers", []),
        ("document", "answers", {"amount": float("nan")}),
        ("document", "answers", {"nested": json.loads("[" * 40 + "]" * 40)}),
        ("signed_copy", "pdfFileKey", "../will"),
    ],
)
def test_invalid_field_is_named(device, record_type, field_name, value):
    response = put_fields(device, record_type, {field_name: value})

    assert list_invalid_fields(response) == [f"data.{field_name}"]


@pytest.mark.parametrize(
    ("record_type", "fields"),
    [
        ("beneficiary", {"email": "o'brien+will@mail.example.test"}),
        ("beneficiary", {"email": None, "phone": "+12025550142"}),
        ("beneficiary", {"email": None, "notifiable": False, "formComplete": False}),
        ("asset", {"name": "x" * 80, "notes": "x" * 2000, "estValue": "0.00"}),
    ],
)
def test_edge_values_that_the_app_allows_are_accepted(device, record_type, fields):
    assert put_fields(device, record_type, fields).status_code == 200


def test_notifiable_beneficiary_requires_contact_details(device):
    response = put_fields(device, "beneficiary", {"email": None, "notifiable": True})

    assert list_invalid_fields(response) == ["data.notifiable"]


@pytest.mark.parametrize(("dob", "expected_status"), [("2007-06-02", 200), ("2007-06-03", 422)])
def test_planner_must_be_eighteen_in_some_time_zone(device, time_machine, dob, expected_status):
    time_machine.move_to("2025-06-01T12:00:00+00:00")

    assert put_fields(device, "profile", {"dob": dob}).status_code == expected_status


def test_allocation_total_cannot_exceed_100_percent(device):
    allocations = build_allocations(mia="50.00", leo="50.01")

    response = put_fields(device, "asset", {"allocations": allocations})

    assert response.json["fieldErrors"] == {"data.allocations": ["Total exceeds 100%."]}


@pytest.mark.parametrize("percent", ["0.00", "100.01", "33.333", "-5", "1e2", 50])
def test_invalid_percent_is_named_with_its_index(device, percent):
    response = put_fields(device, "asset", {"allocations": build_allocations(mia=percent)})

    assert list_invalid_fields(response) == ["data.allocations.0.percent"]


def test_beneficiary_holds_one_allocation_per_asset(device):
    response = put_fields(device, "asset", {"allocations": build_allocations(mia="10.00") * 2})

    assert list_invalid_fields(response) == ["data.allocations"]


def test_asset_holds_at_most_100_allocations(device):
    allocations = build_allocations(**{f"b{index}": "0.01" for index in range(101)})

    response = put_fields(device, "asset", {"allocations": allocations})

    assert list_invalid_fields(response) == ["data.allocations"]


@pytest.mark.parametrize("record_type", ["monitor", "entitlement"])
def test_server_owned_type_is_not_writable(device, record_type):
    assert list_invalid_fields(device.put_record(record_type, "first", {})) == ["type"]


@pytest.mark.parametrize(
    ("record_type", "record_id"), [("asset", "x" * 65), ("asset", "a.b"), ("profile", "second")]
)
def test_invalid_id_is_refused(device, record_type, record_id):
    assert list_invalid_fields(device.put_record(record_type, record_id, {})) == ["id"]


@pytest.mark.parametrize(
    "stamp", ["yesterday", "2025-01-01T00:00:00", "0001-01-01T00:00:00+14:00", 5]
)
def test_invalid_stamp_is_refused(device, stamp):
    response = device.put_record("asset", "house", build_asset(), stamp)

    assert list_invalid_fields(response) == ["updatedAt"]


@pytest.mark.parametrize("revision", ["-1", "first", str(2**63)])
def test_invalid_revision_is_refused(device, revision):
    assert list_invalid_fields(device.get(f"/records?sinceRevision={revision}")) == [
        "sinceRevision"
    ]

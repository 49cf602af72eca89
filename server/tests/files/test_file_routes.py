import pytest

from tests.support.builders import build_pdf
from tests.support.responses import get_error


@pytest.fixture
def full_account(device, database):
    database.exec_driver_sql(
        "INSERT INTO files (user_id, key) SELECT id, generate_series(1, 500) FROM users"
    )


def test_download_returns_the_uploaded_pdf(device):
    device.put_file("will", build_pdf())

    response = device.get("/files/will")

    assert (response.mimetype, response.data) == ("application/pdf", build_pdf())


def test_missing_file_is_not_found(device):
    assert get_error(device.get("/files/will")) == (404, "not_found")


@pytest.mark.parametrize("content", [b"", b"<html>"])
def test_body_that_is_not_a_pdf_leaves_the_stored_file(device, content):
    device.put_file("will", build_pdf())

    assert get_error(device.put_file("will", content)) == (422, "invalid_request")
    assert device.get("/files/will").data == build_pdf()


@pytest.mark.parametrize("key", ["..", "will.pdf", "x" * 65, "will%00"])
def test_invalid_key_is_refused(device, key):
    assert list(device.put_file(key, build_pdf()).json["fieldErrors"]) == ["key"]


@pytest.mark.parametrize(
    ("size", "expected_status"), [(10_000_000, 204), (10_000_001, 413), (10_000_002, 413)]
)
def test_pdf_is_limited_to_ten_megabytes(device, size, expected_status):
    assert device.put_file("will", build_pdf().ljust(size)).status_code == expected_status


def test_account_holds_at_most_500_files(device, full_account):
    assert get_error(device.put_file("extra", build_pdf())) == (422, "limit_exceeded")


def test_upload_can_be_repeated_at_the_limit(device, full_account):
    assert device.put_file("500", build_pdf()).status_code == 204


def test_storage_failure_is_reported_as_an_outage(device, settings):
    settings.file_storage_directory.write_text("A file in place of the directory")

    assert get_error(device.put_file("will", build_pdf())) == (503, "service_unavailable")

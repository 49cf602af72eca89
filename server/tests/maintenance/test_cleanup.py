import pytest

from tests.support.builders import build_document, build_pdf, build_signed_copy
from tests.support.commands import run_command
from tests.support.plans import list_nonempty_tables
from tests.support.smtp import request_code


@pytest.fixture
def run_cleanup(app, advance_real_time):
    def advance_time_and_run(after_days=0):
        advance_real_time(days=after_days)
        return run_command(app, "delete-expired-data")

    return advance_time_and_run


@pytest.fixture(autouse=True)
def uploaded_file(device):
    device.put_file("will-1", build_pdf())


def test_unreferenced_file_is_deleted_after_30_days(device, run_cleanup):
    run_cleanup()

    assert run_cleanup(after_days=29) == "Files deleted: 0\n"
    assert run_cleanup(after_days=2) == "Files deleted: 1\n"
    assert device.get("/files/will-1").status_code == 404


@pytest.mark.parametrize(
    ("record_type", "build_data"),
    [("document", build_document), ("signed_copy", build_signed_copy)],
)
def test_file_that_a_record_refers_to_is_kept(device, run_cleanup, record_type, build_data):
    run_cleanup()
    device.save_record(record_type, "will", build_data(pdfFileKey="will-1"))

    run_cleanup(after_days=31)

    assert device.get("/files/will-1").status_code == 200


def test_retention_counts_from_the_removal_of_the_last_reference(device, run_cleanup):
    run_cleanup()
    device.save_record("document", "will", build_document(pdfFileKey="will-1"))
    run_cleanup(after_days=100)
    device.save_record("document", "will", build_document(pdfFileKey="will-2"))

    assert run_cleanup() == "Files deleted: 0\n"
    assert run_cleanup(after_days=31) == "Files deleted: 1\n"


def test_another_users_record_does_not_keep_the_file(other_user_device, run_cleanup):
    other_user_device.save_record("document", "will", build_document(pdfFileKey="will-1"))
    run_cleanup()

    assert run_cleanup(after_days=31) == "Files deleted: 1\n"


@pytest.mark.parametrize(("after_days", "is_kept"), [(0, True), (1, False)])
def test_code_is_deleted_after_its_rate_limit_window(
    client, inbox, database, run_cleanup, after_days, is_kept
):
    request_code(client, inbox, "elena@example.com")

    run_cleanup(after_days)

    assert ("sign_in_codes" in list_nonempty_tables(database)) is is_kept


@pytest.mark.parametrize(("after_days", "is_kept"), [(179, True), (181, False)])
def test_session_is_deleted_after_its_idle_timeout(database, run_cleanup, after_days, is_kept):
    run_cleanup(after_days)

    assert ("sessions" in list_nonempty_tables(database)) is is_kept

"""Each participant has its own thread and database connection."""

import threading
from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import event, text

from heirwell.database import db
from heirwell.monitoring.job import advance_due_monitors
from heirwell.notifications.delivery import deliver_due_messages
from tests.support.concurrency import run_concurrently
from tests.support.monitoring import (
    BENEFICIARY,
    PLANNER,
    SECOND_BENEFICIARY,
    SECOND_VERIFIER,
    VERIFIER,
)
from tests.support.plans import list_nonempty_tables
from tests.support.processes import TIMEOUT_SECONDS, wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity "
    "WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


@pytest.fixture
def run_overlapping(database):
    """Return a function that delays the commit of `first` until `second` ends or awaits a lock."""
    is_paused, can_commit = threading.Event(), threading.Event()

    def pause_first_commit(session):
        if not is_paused.is_set():
            is_paused.set()
            assert can_commit.wait(TIMEOUT_SECONDS)

    def run_actions(first, second):
        with ThreadPoolExecutor(2) as executor:
            event.listen(db.session, "before_commit", pause_first_commit)
            first_future = executor.submit(first)
            assert is_paused.wait(TIMEOUT_SECONDS)
            second_future = executor.submit(second)
            wait_until(lambda: second_future.done() or database.scalar(COUNT_LOCK_WAITS))
            can_commit.set()
            return first_future.result(), second_future.result()

    yield run_actions
    event.remove(db.session, "before_commit", pause_first_commit)


@pytest.fixture
def overdue_monitor(active_monitor, inbox):
    """The grace period has ended, and the job has not run since."""
    active_monitor.advance_to_state("grace")
    active_monitor.advance_clock(days=7)
    inbox.messages.clear()
    return active_monitor


def test_check_in_while_the_job_holds_the_row_cancels_the_requests(
    overdue_monitor, run_overlapping
):
    monitor = overdue_monitor

    run_overlapping(lambda: monitor.run_job(advance_due_monitors), monitor.post_check_in)
    monitor.run_jobs()

    assert (monitor.get_state(), monitor.list_recipients()) == ("active", [])


def test_job_skips_the_row_that_a_check_in_holds(overdue_monitor, run_overlapping):
    monitor = overdue_monitor

    run_overlapping(monitor.post_check_in, monitor.run_jobs)
    monitor.run_jobs()

    assert (monitor.get_state(), monitor.list_recipients()) == ("active", [])


def test_check_in_during_a_reminder_batch_cancels_the_queued_requests(
    overdue_monitor, run_overlapping, database
):
    monitor = overdue_monitor
    monitor.run_job(advance_due_monitors)
    database.exec_driver_sql(
        "UPDATE outbox_messages SET next_attempt_at = next_attempt_at + interval '10 minutes' "
        "WHERE kind = 'request'"
    )

    run_overlapping(lambda: monitor.run_job(deliver_due_messages), monitor.post_check_in)
    monitor.run_jobs_after(minutes=10)

    assert monitor.list_recipients() == [PLANNER]


def test_confirmation_during_a_check_in_is_void(awaiting_monitor, run_overlapping):
    monitor = awaiting_monitor

    run_overlapping(monitor.post_check_in, monitor.post_confirmation)

    assert (monitor.get_state(), monitor.get_log()) == ("active", {})


def test_check_in_during_a_confirmation_reports_the_trigger(awaiting_monitor, run_overlapping):
    _, response = run_overlapping(
        awaiting_monitor.post_confirmation, awaiting_monitor.post_check_in
    )

    assert response.json["code"] == "monitor_triggered"


def test_two_confirmations_send_one_notice(awaiting_monitor, run_overlapping):
    monitor = awaiting_monitor
    second_path = monitor.find_link(SECOND_VERIFIER)

    responses = run_overlapping(
        monitor.post_confirmation, lambda: monitor.post_confirmation(second_path)
    )
    monitor.run_jobs()

    assert [response.status_code for response in responses] == [200, 410]
    assert len(monitor.list_messages(BENEFICIARY)) == 1


def test_cancellation_reports_a_delivery_in_progress_as_sent(
    awaiting_monitor, run_overlapping, database
):
    monitor = awaiting_monitor
    monitor.post_confirmation()
    database.exec_driver_sql("DELETE FROM outbox_messages WHERE kind <> 'notice'")

    _, response = run_overlapping(
        lambda: monitor.run_job(deliver_due_messages),
        lambda: monitor.device.delete("/monitor/notices"),
    )

    statuses = [entry["status"] for entry in response.json["notificationLog"]]
    notices = monitor.list_messages(BENEFICIARY) + monitor.list_messages(SECOND_BENEFICIARY)
    assert statuses.count("sent") == len(notices) > 0


def test_account_deletion_during_the_job_leaves_nothing(overdue_monitor, run_overlapping, database):
    monitor = overdue_monitor

    run_overlapping(
        lambda: monitor.run_job(advance_due_monitors), lambda: monitor.device.delete("/account")
    )

    assert list_nonempty_tables(database) == ["deleted_accounts"]


def test_two_first_saves_introduce_the_verifier_once(off_monitor, run_overlapping):
    run_overlapping(off_monitor.save_settings, off_monitor.save_settings)
    off_monitor.run_jobs()

    assert off_monitor.list_recipients() == [VERIFIER]


def test_four_workers_send_each_request_once(overdue_monitor):
    run_concurrently(lambda _: overdue_monitor.run_jobs(), 4)

    assert overdue_monitor.list_recipients() == [VERIFIER, SECOND_VERIFIER, PLANNER]


def test_four_workers_send_two_notices_for_two_beneficiaries(awaiting_monitor, inbox):
    awaiting_monitor.post_confirmation()
    inbox.messages.clear()

    run_concurrently(lambda _: awaiting_monitor.run_jobs(), 4)

    assert awaiting_monitor.list_recipients() == [PLANNER, SECOND_BENEFICIARY, BENEFICIARY]

"""The database of each test stands for a restored backup."""

import pytest

from heirwell.monitoring.job import advance_due_monitors
from tests.support.commands import run_command
from tests.support.monitoring import BENEFICIARY


@pytest.fixture
def notice_ids(awaiting_monitor, inbox):
    """The ids of the queued notices, by beneficiary id."""
    awaiting_monitor.post_confirmation()
    inbox.messages.clear()
    entries = awaiting_monitor.get_monitor()["notificationLog"]
    return {entry["beneficiaryId"]: entry["id"] for entry in entries}


def test_running_monitor_starts_a_whole_interval(awaiting_monitor, app):
    run_command(app, "finish-restore")

    body = awaiting_monitor.get_monitor()
    assert (body["state"], body["nextDue"]) == ("active", "2030-03-10T12:00:00.000Z")


def test_monitor_that_is_off_stays_off(active_monitor, app):
    active_monitor.save_settings(enabled=False)

    run_command(app, "finish-restore")

    assert active_monitor.get_state() == "off"


def test_open_link_is_deleted(awaiting_monitor, app):
    run_command(app, "finish-restore")

    assert awaiting_monitor.post_confirmation().status_code == 404


def test_queued_request_is_not_sent(awaiting_monitor, app, inbox):
    awaiting_monitor.advance_clock(days=7)
    awaiting_monitor.run_job(advance_due_monitors)
    inbox.messages.clear()

    run_command(app, "finish-restore")
    awaiting_monitor.run_jobs()

    assert inbox.messages == []


def test_queued_notice_is_not_sent(awaiting_monitor, notice_ids, app, inbox):
    run_command(app, "finish-restore")
    awaiting_monitor.run_jobs()

    assert inbox.messages == []


def test_command_lists_the_suspended_notices(notice_ids, app):
    heading, *listed_ids = run_command(app, "finish-restore").splitlines()

    assert (heading, set(listed_ids)) == ("Notices suspended: 2", set(notice_ids.values()))


@pytest.mark.parametrize("status", ["sent", "cancelled"])
def test_requeue_skips_a_notice_with_a_final_status(awaiting_monitor, notice_ids, app, status):
    run_command(app, "finish-restore")

    run_command(app, f"set-message-status {notice_ids['leo']} {status}")
    run_command(app, "requeue-failed-messages")
    awaiting_monitor.run_jobs()

    assert awaiting_monitor.list_recipients() == [BENEFICIARY]


def test_status_of_a_queued_message_cannot_be_set(notice_ids, app):
    output = run_command(app, f"set-message-status {notice_ids['leo']} sent")

    assert output == f"Error: No failed message has id={notice_ids['leo']}\n"


def test_notice_that_is_recorded_as_sent_has_its_due_time(awaiting_monitor, notice_ids, app):
    run_command(app, "finish-restore")

    run_command(app, f"set-message-status {notice_ids['leo']} sent")

    entry = awaiting_monitor.get_monitor()["notificationLog"][0]
    assert (entry["status"], entry["sentAt"]) == ("sent", "2030-02-08T12:00:00.000Z")


def test_operator_disables_a_running_monitor(active_monitor, app, device):
    run_command(app, f"disable-monitor {device.user['id']}")

    assert active_monitor.get_state() == "off"


def test_operator_cannot_disable_a_triggered_monitor(notice_ids, app, device):
    output = run_command(app, f"disable-monitor {device.user['id']}")

    assert output == f"Error: No running monitor has user_id={device.user['id']}\n"

"""A transaction that loses its connection before the commit leaves what a killed worker leaves."""

from collections import Counter

import pytest
from sqlalchemy.exc import DBAPIError

from heirwell.monitoring.job import advance_due_monitors
from heirwell.notifications.delivery import deliver_due_messages
from tests.support.faults import disconnect_before_commit
from tests.support.monitoring import PLANNER


def count_copies(smtp_sink, subject):
    """Return how often each Message-ID with `subject` arrived, in ascending order."""
    messages = [message for message in smtp_sink.parsed_messages if message["Subject"] == subject]
    return sorted(Counter(message["Message-ID"] for message in messages).values())


def test_interrupted_transition_queues_its_reminder_once(active_monitor, database):
    active_monitor.advance_clock(days=30)

    with disconnect_before_commit(database):
        active_monitor.run_job(advance_due_monitors)
    active_monitor.run_jobs()

    assert active_monitor.list_recipients() == [PLANNER]


def test_interrupted_confirmation_can_be_repeated(awaiting_monitor, database):
    with disconnect_before_commit(database):
        first_response = awaiting_monitor.post_confirmation()
    second_response = awaiting_monitor.post_confirmation()

    assert (first_response.status_code, second_response.status_code) == (503, 200)


def test_interrupted_delivery_repeats_one_notice_under_its_message_id(
    awaiting_monitor, database, smtp_sink
):
    awaiting_monitor.post_confirmation()

    with disconnect_before_commit(database), pytest.raises(DBAPIError):
        awaiting_monitor.run_job(deliver_due_messages)
    awaiting_monitor.run_jobs()

    assert count_copies(smtp_sink, "A private message about Elena Rivera") == [1, 2]

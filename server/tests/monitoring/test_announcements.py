import pytest

from heirwell.monitoring.job import advance_due_monitors
from heirwell.notifications.delivery import deliver_due_messages


@pytest.fixture
def list_announced_users(list_notify_payloads):
    return lambda action: set(list_notify_payloads("account_changed", action))


def test_check_in_is_announced(active_monitor, list_announced_users, device):
    assert list_announced_users(active_monitor.post_check_in) == {device.user["id"]}


def test_transition_by_the_job_is_announced(active_monitor, list_announced_users, device):
    active_monitor.advance_clock(days=30)

    user_ids = list_announced_users(lambda: active_monitor.run_job(advance_due_monitors))

    assert user_ids == {device.user["id"]}


def test_sent_notice_is_announced(awaiting_monitor, list_announced_users, device):
    awaiting_monitor.post_confirmation()

    user_ids = list_announced_users(lambda: awaiting_monitor.run_job(deliver_due_messages))

    assert user_ids == {device.user["id"]}

from unittest.mock import Mock

import pytest

from heirwell.monitoring.job import advance_due_monitors
from heirwell.notifications.push import RejectingPushSender
from tests.support.builders import build_profile
from tests.support.device import Device
from tests.support.monitoring import PLANNER, PUSH_TOKEN, MonitorDriver


@pytest.fixture
def monitor(active_monitor):
    active_monitor.register_device()
    return active_monitor


def save_preferences(monitor, **preferences):
    profile = build_profile(notificationPreferences=preferences)
    monitor.device.save_record("profile", "profile", profile)


def test_due_date_moves_monitor_to_checkin_due_with_a_push(monitor):
    monitor.run_jobs_after(days=30)

    assert (monitor.get_state(), monitor.list_recipients()) == ("checkin_due", [PUSH_TOKEN])


def test_check_in_returns_a_due_monitor_to_active(monitor):
    monitor.run_jobs_after(days=30)

    body = monitor.post_check_in().json

    assert (body["state"], body["nextDue"]) == ("active", "2030-03-02T12:00:00.000Z")


def test_denied_permission_falls_back_to_email(monitor):
    monitor.register_device(push_permission="denied")

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == [PLANNER]


@pytest.mark.parametrize(
    "push_sender", [RejectingPushSender(), Mock(**{"send_push.side_effect": TimeoutError})]
)
def test_unaccepted_push_falls_back_to_email_at_once(monitor, replace_services, push_sender):
    replace_services(push_sender=push_sender)

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == [PLANNER]


def test_revoked_session_gets_no_push_that_was_already_queued(monitor):
    monitor.advance_clock(days=30)
    monitor.run_job(advance_due_monitors)

    monitor.device.delete("/auth/session")
    monitor.run_jobs()

    assert monitor.list_recipients() == [PLANNER]


def test_phone_gets_no_push_for_its_previous_user(monitor, other_user_device, inbox):
    MonitorDriver(other_user_device, inbox).register_device()

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == [PLANNER]


def test_push_goes_to_every_device(monitor, app):
    tablet = Device.sign_in(app, PLANNER)
    tablet.put("/devices/tablet", json={"pushToken": "tablet", "pushPermission": "granted"})

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == [PUSH_TOKEN, "tablet"]


def test_new_registration_replaces_that_of_the_same_session(monitor):
    monitor.device.put("/devices/other", json={"pushToken": "newer", "pushPermission": "granted"})

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == ["newer"]


def test_reminders_use_both_channels_from_grace_on(monitor):
    monitor.advance_to_state("grace")
    monitor.run_jobs_after(days=1)

    assert monitor.list_recipients() == [PLANNER, PLANNER, PUSH_TOKEN, PUSH_TOKEN]


def test_push_preference_off_selects_email(monitor):
    save_preferences(monitor, push=False, email=True)

    monitor.run_jobs_after(days=30)

    assert monitor.list_recipients() == [PLANNER]


def test_email_preference_off_applies_only_to_daily_reminders(monitor):
    save_preferences(monitor, push=True, email=False)

    monitor.advance_to_state("grace")
    monitor.run_jobs_after(days=1)

    assert monitor.list_recipients() == [PLANNER, PUSH_TOKEN, PUSH_TOKEN]


def test_email_preference_off_still_falls_back_without_a_device(active_monitor):
    save_preferences(active_monitor, push=True, email=False)

    active_monitor.run_jobs_after(days=30)

    assert active_monitor.list_recipients() == [PLANNER]


def test_grace_reminder_says_who_is_asked_and_when(monitor):
    monitor.advance_to_state("grace")

    [message] = monitor.list_messages(PLANNER)
    assert "ask Ana Ruiz and Carmen Vega about you around February 8." in message.text


def test_emailed_link_checks_in(awaiting_monitor):
    response = awaiting_monitor.post_form(awaiting_monitor.find_link(PLANNER), response="ok")

    assert "Your next check-in is in 30 days" in response.text
    assert awaiting_monitor.get_state() == "active"

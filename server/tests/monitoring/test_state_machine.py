from datetime import UTC, datetime, timedelta
from uuid import UUID

import pytest

from heirwell.monitoring.state_machine import (
    Effect,
    Event,
    InvalidTransitionError,
    MonitorSnapshot,
    MonitorState,
    compute_transition,
)

START_TIME = datetime(2030, 1, 1, tzinfo=UTC)


def build_active_monitor(**settings):
    monitor = MonitorSnapshot(UUID(int=1), **settings)
    return compute_transition(monitor, Event.ENABLE, START_TIME).monitor


def simulate_job_runs(monitor, day_count, run_interval=timedelta(hours=1)):
    """Return the final monitor, and the day and effect of each run that had one."""
    effects = []
    for index in range(timedelta(days=day_count) // run_interval):
        transition = compute_transition(monitor, Event.TIMEOUT, START_TIME + index * run_interval)
        monitor = transition.monitor
        if transition.effect:
            effects.append(((index * run_interval).days, transition.effect))
    return monitor, effects


def test_missed_check_in_leads_to_daily_reminders_and_then_weekly_requests():
    _, effects = simulate_job_runs(build_active_monitor(grace_days=7), day_count=53)

    assert effects == [
        (30, Effect.REMIND),
        (31, Effect.START_GRACE),
        *[(day, Effect.REMIND_IN_GRACE) for day in (32, 33, 34, 35, 36, 37)],
        *[(day, Effect.ASK_VERIFIERS) for day in (38, 45, 52)],
    ]


def test_late_runs_skip_no_daily_reminder():
    _, effects = simulate_job_runs(build_active_monitor(grace_days=14), 46, timedelta(hours=7))

    assert [effect for _, effect in effects].count(Effect.REMIND_IN_GRACE) == 13


def test_ten_years_without_an_answer_never_trigger():
    monitor, _ = simulate_job_runs(build_active_monitor(), 3650, timedelta(days=1))

    assert monitor.state is MonitorState.AWAITING_CONFIRMATION


@pytest.mark.parametrize("state", ["off", "active", "checkin_due", "grace"])
def test_confirmation_is_refused_before_verifiers_are_asked(state):
    monitor = MonitorSnapshot(UUID(int=1), MonitorState(state))

    with pytest.raises(InvalidTransitionError):
        compute_transition(monitor, Event.CONFIRM, START_TIME)


@pytest.mark.parametrize("event", Event)
def test_triggered_is_final(event):
    monitor = MonitorSnapshot(UUID(int=1), MonitorState.TRIGGERED)

    with pytest.raises(InvalidTransitionError):
        compute_transition(monitor, event, START_TIME)


@pytest.mark.parametrize("state", ["active", "checkin_due", "grace", "awaiting_confirmation"])
def test_check_in_starts_a_new_interval(state):
    monitor = MonitorSnapshot(UUID(int=1), MonitorState(state), interval_days=90)

    monitor = compute_transition(monitor, Event.CHECK_IN, START_TIME).monitor

    assert (monitor.state, monitor.next_due) == ("active", datetime(2030, 4, 1, tzinfo=UTC))

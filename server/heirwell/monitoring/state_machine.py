"""The transition rules, as a pure function of a monitor, an event and the time."""

from dataclasses import dataclass, replace
from datetime import datetime, timedelta
from enum import Enum, StrEnum, auto
from uuid import UUID

DAY = timedelta(days=1)
REQUEST_INTERVAL = timedelta(days=7)
# Keeps an overdue monitor from moving a second state in the same run, or in a concurrent one.
MIN_ACTION_DELAY = timedelta(minutes=1)


class MonitorState(StrEnum):
    OFF = auto()
    ACTIVE = auto()
    CHECKIN_DUE = auto()
    GRACE = auto()
    AWAITING_CONFIRMATION = auto()
    TRIGGERED = auto()


class Event(Enum):
    ENABLE = auto()
    DISABLE = auto()
    CHECK_IN = auto()
    TIMEOUT = auto()
    DENY = auto()
    CONFIRM = auto()
    RESTORE_BACKUP = auto()


class Effect(Enum):
    """The messages that a transition queues."""

    REMIND = auto()
    START_GRACE = auto()
    REMIND_IN_GRACE = auto()
    ASK_VERIFIERS = auto()


@dataclass(frozen=True)
class MonitorSnapshot:
    """The values of a `monitors` row. The defaults describe a user who has no row."""

    user_id: UUID
    state: MonitorState = MonitorState.OFF
    interval_days: int = 30
    grace_days: int = 14
    # A link works only in the round in which it was issued.
    round_number: int = 0
    last_check_in: datetime | None = None
    next_due: datetime | None = None
    grace_started_at: datetime | None = None
    grace_ends_at: datetime | None = None
    verifiers_asked_at: datetime | None = None
    triggered_at: datetime | None = None
    next_action_at: datetime | None = None


@dataclass(frozen=True)
class Transition:
    monitor: MonitorSnapshot
    effect: Effect | None = None


@dataclass(frozen=True)
class Timeline:
    reminders_start_at: datetime
    grace_starts_at: datetime
    verifiers_asked_at: datetime


class InvalidTransitionError(Exception):
    """The event is not allowed in the monitor's state."""


RUNNING_STATES = set(MonitorState) - {MonitorState.OFF, MonitorState.TRIGGERED}
ALLOWED_STATES = {
    Event.ENABLE: RUNNING_STATES | {MonitorState.OFF},
    Event.DISABLE: RUNNING_STATES | {MonitorState.OFF},
    Event.CHECK_IN: RUNNING_STATES,
    Event.TIMEOUT: RUNNING_STATES,
    Event.DENY: {MonitorState.AWAITING_CONFIRMATION},
    Event.CONFIRM: {MonitorState.AWAITING_CONFIRMATION},
    Event.RESTORE_BACKUP: RUNNING_STATES,
}


def compute_transition(monitor: MonitorSnapshot, event: Event, now: datetime) -> Transition:
    if monitor.state not in ALLOWED_STATES[event]:
        raise InvalidTransitionError(f"event={event.name} is not allowed in state={monitor.state}")
    match event:
        case Event.ENABLE | Event.CHECK_IN:
            return Transition(replace(_start_interval(monitor, now), last_check_in=now))
        case Event.DENY | Event.RESTORE_BACKUP:
            return Transition(_start_interval(monitor, now))
        case Event.DISABLE:
            return Transition(_start_round(monitor, MonitorState.OFF, next_due=None))
        case Event.CONFIRM:
            state = MonitorState.TRIGGERED
            return Transition(replace(monitor, state=state, triggered_at=now, next_action_at=None))
        case Event.TIMEOUT:
            return _compute_timeout(monitor, now)


def compute_timeline(monitor: MonitorSnapshot, now: datetime) -> Timeline:
    """Return when each step happened, or will if no check-in follows `now`."""
    next_due = monitor.next_due or now + monitor.interval_days * DAY
    grace_starts_at = monitor.grace_started_at or max(next_due + DAY, now)
    grace_ends_at = monitor.grace_ends_at or grace_starts_at + monitor.grace_days * DAY
    if monitor.state is MonitorState.GRACE and monitor.next_action_at:
        # A day whose reminder was missed in an outage does not count as a day of grace.
        grace_ends_at += max((now - monitor.next_action_at).days, 0) * DAY
    return Timeline(next_due, grace_starts_at, monitor.verifiers_asked_at or grace_ends_at)


def _start_interval(monitor: MonitorSnapshot, now: datetime) -> MonitorSnapshot:
    return _start_round(monitor, MonitorState.ACTIVE, now + monitor.interval_days * DAY)


def _start_round(
    monitor: MonitorSnapshot, state: MonitorState, next_due: datetime | None
) -> MonitorSnapshot:
    return replace(
        monitor,
        state=state,
        round_number=monitor.round_number + 1,
        next_due=next_due,
        next_action_at=next_due,
        grace_started_at=None,
        grace_ends_at=None,
        verifiers_asked_at=None,
    )


def _compute_timeout(monitor: MonitorSnapshot, now: datetime) -> Transition:
    if monitor.next_action_at is None or now < monitor.next_action_at:
        return Transition(monitor)
    timeline = compute_timeline(monitor, now)

    if monitor.state is MonitorState.ACTIVE:
        next_action_at = max(timeline.grace_starts_at, now + MIN_ACTION_DELAY)
        monitor = replace(monitor, state=MonitorState.CHECKIN_DUE, next_action_at=next_action_at)
        return Transition(monitor, Effect.REMIND)

    if monitor.state is MonitorState.CHECKIN_DUE:
        monitor = replace(
            monitor,
            state=MonitorState.GRACE,
            grace_started_at=now,
            grace_ends_at=timeline.verifiers_asked_at,
            next_action_at=now + DAY,
        )
        return Transition(monitor, Effect.START_GRACE)

    if now < timeline.verifiers_asked_at:
        # Whole days from the start of grace, so that the job's delays do not accumulate.
        elapsed_days = (now - timeline.grace_starts_at).days
        monitor = replace(
            monitor,
            grace_ends_at=timeline.verifiers_asked_at,
            next_action_at=timeline.grace_starts_at + (elapsed_days + 1) * DAY,
        )
        return Transition(monitor, Effect.REMIND_IN_GRACE)

    monitor = replace(
        monitor,
        state=MonitorState.AWAITING_CONFIRMATION,
        verifiers_asked_at=monitor.verifiers_asked_at or now,
        next_action_at=now + REQUEST_INTERVAL,
    )
    return Transition(monitor, Effect.ASK_VERIFIERS)

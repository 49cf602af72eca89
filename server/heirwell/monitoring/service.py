"""The operations behind the /monitor endpoints."""

from collections.abc import Sequence
from dataclasses import replace
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from heirwell.auth.users import lock_user
from heirwell.errors import ApiError, ErrorCode
from heirwell.live_updates.signals import announce_account_change
from heirwell.monitoring.models import VerifierResponse
from heirwell.monitoring.notices import (
    NoticePreview,
    has_notice_recipient,
    list_notification_log,
    preview_notices,
)
from heirwell.monitoring.planners import Planner, load_planner
from heirwell.monitoring.state_machine import Event, MonitorSnapshot, MonitorState, compute_timeline
from heirwell.monitoring.store import lock_monitor
from heirwell.monitoring.transitions import end_round
from heirwell.monitoring.verifiers import (
    VerifierContact,
    list_verifiers,
    queue_introductions,
    replace_verifiers,
    validate_contacts,
)
from heirwell.notifications.envelopes import is_sms_available, select_recipients
from heirwell.notifications.models import MessageKind
from heirwell.notifications.outbox import cancel_unsent_messages
from heirwell.services import get_services


class Prerequisite(StrEnum):
    EMAIL = auto()
    VERIFIER = auto()
    BENEFICIARY = auto()


def describe_monitor(user_id: UUID) -> dict[str, Any]:
    """Return the fields of MonitorSchema."""
    monitor = _lock_account(user_id)
    now = get_services().clock()
    verifiers = list_verifiers(user_id)
    names_by_response = {verifier.response: verifier.name for verifier in verifiers}
    return {
        **vars(monitor),
        "enabled": monitor.state is not MonitorState.OFF,
        "current_time": now,
        "timeline": None if monitor.triggered_at else compute_timeline(monitor, now),
        "verifiers": verifiers,
        "confirmed_by": names_by_response.get(VerifierResponse.CONFIRMED_DECEASED),
        "missing_prerequisites": _list_missing_prerequisites(load_planner(user_id)),
        "sms_available": is_sms_available(),
        "notification_log": list_notification_log(user_id),
    }


def save_settings(
    user_id: UUID,
    *,
    enabled: bool,
    interval_days: int,
    grace_days: int,
    verifiers: Sequence[VerifierContact],
) -> None:
    """Store the settings. A save proves that the planner is alive, so it is also a check-in."""
    monitor = replace(_lock_account(user_id), interval_days=interval_days, grace_days=grace_days)
    now = get_services().clock()
    end_round(monitor, Event.ENABLE if enabled else Event.DISABLE, now)
    replace_verifiers(user_id, verifiers)
    if enabled:
        planner = load_planner(user_id)
        validate_contacts(planner, verifiers)
        _enforce_prerequisites(planner, was_running=monitor.state is not MonitorState.OFF)
        queue_introductions(planner, now)


def record_check_in(user_id: UUID) -> None:
    end_round(_lock_account(user_id), Event.CHECK_IN, get_services().clock())


def list_notice_previews(user_id: UUID) -> list[NoticePreview]:
    lock_user(user_id)
    return preview_notices(load_planner(user_id))


def cancel_unsent_notices(user_id: UUID) -> None:
    _lock_account(user_id)
    cancel_unsent_messages(user_id, MessageKind.NOTICE)
    announce_account_change(user_id)


def _lock_account(user_id: UUID) -> MonitorSnapshot:
    # The user's lock serializes the first save, when the monitor has no row to lock.
    lock_user(user_id)
    return lock_monitor(user_id)


def _list_missing_prerequisites(planner: Planner) -> list[Prerequisite]:
    # The planner can change their own address to a verifier's after saving the settings.
    verifiers = [item for item in list_verifiers(planner.user_id) if item.email != planner.email]
    is_met = {
        Prerequisite.EMAIL: bool(planner.email),
        Prerequisite.VERIFIER: any(select_recipients(item.email, item.phone) for item in verifiers),
        Prerequisite.BENEFICIARY: has_notice_recipient(planner.user_id),
    }
    return [prerequisite for prerequisite in Prerequisite if not is_met[prerequisite]]


def _enforce_prerequisites(planner: Planner, *, was_running: bool) -> None:
    missing = _list_missing_prerequisites(planner)
    # A monitor keeps running without a beneficiary, so its settings must stay editable.
    if was_running and Prerequisite.BENEFICIARY in missing:
        missing.remove(Prerequisite.BENEFICIARY)
    if missing:
        message = f"Monitoring lacks these prerequisites: {', '.join(missing)}."
        raise ApiError(ErrorCode.MONITOR_NOT_READY, message)

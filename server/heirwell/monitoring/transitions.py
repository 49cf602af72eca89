from datetime import datetime

from sqlalchemy import update

from heirwell.database import db
from heirwell.errors import ApiError, ErrorCode
from heirwell.monitoring.models import Verifier, VerifierResponse
from heirwell.monitoring.state_machine import (
    RUNNING_STATES,
    Event,
    InvalidTransitionError,
    MonitorSnapshot,
    compute_transition,
)
from heirwell.monitoring.store import save_monitors
from heirwell.notifications.models import MessageKind
from heirwell.notifications.outbox import delete_unsent_messages


def end_round(monitor: MonitorSnapshot, event: Event, now: datetime) -> MonitorSnapshot:
    """Apply the `event` of a planner or a verifier, which settles every open question."""
    try:
        monitor = compute_transition(monitor, event, now).monitor
    except InvalidTransitionError as error:
        code = ErrorCode.MONITOR_TRIGGERED if monitor.triggered_at else ErrorCode.MONITOR_OFF
        raise ApiError(code) from error
    save_monitors([monitor])

    obsolete_kinds = [MessageKind.PLANNER_ALERT, MessageKind.REQUEST]
    if monitor.state not in RUNNING_STATES:
        obsolete_kinds.append(MessageKind.INTRODUCTION)
    delete_unsent_messages(monitor.user_id, obsolete_kinds)
    db.session.execute(
        update(Verifier)
        .filter_by(user_id=monitor.user_id)
        .values(response=VerifierResponse.NONE, responded_at=None)
    )
    return monitor

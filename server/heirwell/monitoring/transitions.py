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

# The kinds that are obsolete once their round has ended.
ROUND_MESSAGE_KINDS = (MessageKind.PLANNER_ALERT, MessageKind.REQUEST)


def end_round(monitor: MonitorSnapshot, event: Event, now: datetime) -> None:
    """Apply the `event` of a planner or verifier, and delete the round's unsent messages."""
    try:
        monitor = compute_transition(monitor, event, now).monitor
    except InvalidTransitionError as error:
        code = ErrorCode.MONITOR_TRIGGERED if monitor.triggered_at else ErrorCode.MONITOR_OFF
        raise ApiError(code) from error
    save_monitors([monitor])

    obsolete_kinds = [*ROUND_MESSAGE_KINDS]
    if monitor.state not in RUNNING_STATES:
        obsolete_kinds.append(MessageKind.INTRODUCTION)
    delete_unsent_messages(monitor.user_id, obsolete_kinds)
    db.session.execute(
        update(Verifier)
        .filter_by(user_id=monitor.user_id)
        .values(response=VerifierResponse.NONE, responded_at=None)
    )

"""The hourly job, which moves each due monitor one step and queues that step's messages."""

import logging
from collections.abc import Sequence
from dataclasses import replace
from datetime import datetime

from heirwell.database import db
from heirwell.monitoring.links import LinkBatch
from heirwell.monitoring.models import Verifier
from heirwell.monitoring.planners import Planner, build_alerts, load_planners
from heirwell.monitoring.state_machine import (
    MIN_ACTION_DELAY,
    Effect,
    Event,
    MonitorSnapshot,
    Transition,
    compute_timeline,
    compute_transition,
)
from heirwell.monitoring.store import lock_due_monitors, lock_monitor, save_monitors
from heirwell.monitoring.texts.planner import (
    compose_grace_reminder,
    compose_reminder,
    compose_request_alert,
)
from heirwell.monitoring.texts.verifier import compose_request
from heirwell.monitoring.verifiers import build_verifier_message, load_verifiers_by_user
from heirwell.notifications.models import MessageKind
from heirwell.notifications.outbox import NewMessage, queue_messages
from heirwell.services import get_services

logger = logging.getLogger(__name__)

# A check-in waits for the batch that holds its monitor. At four messages a monitor, this size also
# fits SQLAlchemy's 1,000 rows per INSERT.
BATCH_SIZE = 250


class IncompleteRunError(Exception):
    """At least one due monitor could not be advanced. All the others were."""


def advance_due_monitors() -> None:
    now = get_services().clock()
    failure_count = 0
    while monitors := lock_due_monitors(now, BATCH_SIZE):
        if not _try_advance_monitors(monitors, now):
            # One faulty monitor must not stop the rest of its batch.
            failure_count += sum(not _retry_monitor(monitor, now) for monitor in monitors)
    if failure_count:
        raise IncompleteRunError(f"failure_count={failure_count}")


def _retry_monitor(monitor: MonitorSnapshot, now: datetime) -> bool:
    """Advance `monitor` alone. On failure, leave it for the next run and return False."""
    is_resolved = not _relock_monitor(monitor) or _try_advance_monitors([monitor], now)
    if not is_resolved and _relock_monitor(monitor):
        save_monitors([replace(monitor, next_action_at=now + MIN_ACTION_DELAY)])
    db.session.commit()
    return is_resolved


def _relock_monitor(monitor: MonitorSnapshot) -> bool:
    """Take the lock that a rollback released. Return False if the row has changed since."""
    return lock_monitor(monitor.user_id) == monitor


def _try_advance_monitors(monitors: Sequence[MonitorSnapshot], now: datetime) -> bool:
    try:
        _advance_monitors(monitors, now)
        db.session.commit()
    except Exception:
        logger.exception(
            "Advancing monitors failed: batch_size=%d first_user_id=%s",
            len(monitors),
            monitors[0].user_id,
        )
        db.session.rollback()
        return False
    return True


def _advance_monitors(monitors: Sequence[MonitorSnapshot], now: datetime) -> None:
    user_ids = [monitor.user_id for monitor in monitors]
    planners = load_planners(user_ids)
    verifiers_by_user = load_verifiers_by_user(user_ids)
    transitions = [compute_transition(monitor, Event.TIMEOUT, now) for monitor in monitors]

    links = LinkBatch(now)
    messages = []
    for transition in transitions:
        planner = planners[transition.monitor.user_id]
        verifiers = verifiers_by_user[planner.user_id]
        messages += _build_reminders(transition, planner, verifiers, links, now)
        if transition.effect is Effect.ASK_VERIFIERS:
            messages += _build_requests(transition.monitor, planner, verifiers, links)

    save_monitors([transition.monitor for transition in transitions])
    links.save_links()
    queue_messages(messages, now)


def _build_reminders(
    transition: Transition,
    planner: Planner,
    verifiers: Sequence[Verifier],
    links: LinkBatch,
    now: datetime,
) -> list[NewMessage]:
    url = links.add_check_in_link(transition.monitor)
    if transition.effect is Effect.REMIND:
        return build_alerts(planner, compose_reminder(planner.name, url), is_email_required=False)

    verifier_names = [verifier.name for verifier in verifiers]
    if transition.effect is Effect.ASK_VERIFIERS:
        content = compose_request_alert(planner.name, url, verifier_names)
    else:
        asked_at = compute_timeline(transition.monitor, now).verifiers_asked_at
        content = compose_grace_reminder(planner.name, url, verifier_names, asked_at)
    # The e-mail preference applies only to daily reminders, since a push can go to a lost phone.
    is_email_required = planner.is_email_enabled or transition.effect is not Effect.REMIND_IN_GRACE
    return build_alerts(planner, content, is_email_required=is_email_required)


def _build_requests(
    monitor: MonitorSnapshot, planner: Planner, verifiers: Sequence[Verifier], links: LinkBatch
) -> list[NewMessage]:
    messages = []
    for verifier in verifiers:
        url, reply_code = links.add_verification_link(monitor, verifier)
        content = compose_request(planner.name, verifier.name, url, reply_code)
        messages.append(build_verifier_message(verifier, MessageKind.REQUEST, content))
    return messages

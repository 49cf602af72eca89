"""Applies the check-in or the verifier's answer that arrives through an open link."""

import logging
from datetime import datetime

from heirwell.database import db
from heirwell.monitoring.links import LockedLink
from heirwell.monitoring.models import Verifier, VerifierResponse
from heirwell.monitoring.notices import queue_notices
from heirwell.monitoring.planners import build_alerts, load_planner
from heirwell.monitoring.state_machine import Event
from heirwell.monitoring.texts.planner import compose_denial_alert, compose_trigger_alert
from heirwell.monitoring.transitions import end_round
from heirwell.notifications.outbox import queue_messages
from heirwell.services import get_services

logger = logging.getLogger(__name__)


def record_link_check_in(locked_link: LockedLink) -> None:
    _consume_link(locked_link, Event.CHECK_IN, get_services().clock())


def record_answer(locked_link: LockedLink, response: VerifierResponse) -> None:
    now = get_services().clock()
    planner = load_planner(locked_link.monitor.user_id)
    verifier = db.session.get_one(Verifier, locked_link.link.verifier_id)
    if response is VerifierResponse.CONFIRMED_DECEASED:
        _consume_link(locked_link, Event.CONFIRM, now)
        verifier.response = response
        verifier.responded_at = now
        queue_notices(planner, now)
        alert = compose_trigger_alert(planner.name, verifier.name)
    else:
        _consume_link(locked_link, Event.DENY, now)
        alert = compose_denial_alert(planner.name, verifier.name, locked_link.monitor.interval_days)
    queue_messages(build_alerts(planner, alert, is_email_required=True), now)
    logger.info("Verifier %s answered %s for monitor %s", verifier.id, response, planner.user_id)


def _consume_link(locked_link: LockedLink, event: Event, now: datetime) -> None:
    locked_link.link.used_at = now
    end_round(locked_link.monitor, event, now)

"""Acts on the e-mail replies of verifiers."""

import logging

from sqlalchemy import select

from heirwell.database import db
from heirwell.monitoring.answers import record_answer
from heirwell.monitoring.links import LinkBatch, LinkStatus, lock_link_by_reply_code
from heirwell.monitoring.models import Verifier
from heirwell.monitoring.planners import load_planner
from heirwell.monitoring.reply_parser import Answer, parse_reply
from heirwell.monitoring.state_machine import MonitorSnapshot, MonitorState
from heirwell.monitoring.store import lock_monitor
from heirwell.monitoring.texts.verifier import compose_clarification
from heirwell.monitoring.verifiers import build_verifier_message
from heirwell.notifications.models import MessageKind
from heirwell.notifications.outbox import queue_messages
from heirwell.services import get_services

logger = logging.getLogger(__name__)


def read_replies() -> None:
    if mailbox := get_services().reply_mailbox:
        mailbox.consume_messages(_handle_message)


def _handle_message(content: bytes) -> None:
    """Act on one message and commit. A repeat has no effect, so workers can share a mailbox."""
    try:
        reply = parse_reply(content)
    # The email package raises undocumented exception types for malformed headers.
    except Exception:
        logger.exception("A malformed reply was skipped")
        return
    if reply is None:
        return

    has_open_code = reply.answer is not None and _apply_answer(reply.sender, reply.answer)
    if not has_open_code:
        _clarify_open_requests(reply.sender)
    db.session.commit()


def _apply_answer(sender: str, answer: Answer) -> bool:
    """Return False when the reply code belongs to no open link."""
    locked_link = lock_link_by_reply_code(answer.reply_code)
    if locked_link is None or locked_link.status is not LinkStatus.OPEN:
        return False
    verifier = db.session.get_one(Verifier, locked_link.link.verifier_id)
    if verifier.email == sender:
        record_answer(locked_link, answer.response)
    else:
        # A verifier who replied from an alias must learn that the answer did not count.
        _queue_clarification(locked_link.monitor, verifier)
    return True


def _clarify_open_requests(sender: str) -> None:
    # Ordered, so that two workers lock the monitors in the same order.
    query = select(Verifier.user_id).filter_by(email=sender).order_by(Verifier.user_id)
    for user_id in db.session.scalars(query).all():
        monitor = lock_monitor(user_id)
        verifier = db.session.scalar(select(Verifier).filter_by(user_id=user_id, email=sender))
        if verifier and monitor.state is MonitorState.AWAITING_CONFIRMATION:
            _queue_clarification(monitor, verifier)


def _queue_clarification(monitor: MonitorSnapshot, verifier: Verifier) -> None:
    # One per round, which ends a loop with an automatic responder that its headers do not identify.
    if verifier.clarified_round_number == monitor.round_number:
        return
    verifier.clarified_round_number = monitor.round_number

    now = get_services().clock()
    links = LinkBatch(now)
    url, reply_code = links.add_verification_link(monitor, verifier)
    links.save_links()
    planner_name = load_planner(monitor.user_id).name
    content = compose_clarification(planner_name, verifier.name, url, reply_code)
    queue_messages([build_verifier_message(verifier, MessageKind.REQUEST, content)], now)

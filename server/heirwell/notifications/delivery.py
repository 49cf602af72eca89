"""Sends the outbox's due messages, with retries and a fallback channel."""

import logging
import threading
from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import bindparam, select

from heirwell.database import db
from heirwell.live_updates.signals import announce_account_change
from heirwell.mail import Mail, MailConnection, PermanentMailError
from heirwell.notifications.devices import list_push_tokens
from heirwell.notifications.envelopes import Channel, Envelope
from heirwell.notifications.models import MessageKind, MessageStatus, OutboxMessage
from heirwell.services import get_services
from heirwell.settings import get_settings

logger = logging.getLogger(__name__)

RETRY_DELAYS = [timedelta(minutes=10), timedelta(hours=3), timedelta(hours=18)]
# The app shows the status of these kinds, so their rows remain after delivery.
TRACKED_KINDS = {MessageKind.INTRODUCTION, MessageKind.NOTICE}

LOCK_NEXT_MESSAGE = (
    select(OutboxMessage)
    .filter_by(status=MessageStatus.QUEUED)
    .where(OutboxMessage.next_attempt_at <= bindparam("now"))
    .order_by(OutboxMessage.next_attempt_at)
    .limit(1)
    .with_for_update(skip_locked=True)
)

shutdown_requested = threading.Event()


class ChannelUnavailableError(Exception):
    """No device accepted the push, or the server has no SMS gateway."""


def deliver_due_messages() -> None:
    """Send and commit one message at a time.

    A crash can then repeat only one message, and a check-in waits for at most one delivery.
    """
    services = get_services()
    with services.mail_sender.open_connection() as connection:
        while not shutdown_requested.is_set():
            now = services.clock()
            message = db.session.scalar(LOCK_NEXT_MESSAGE, {"now": now})
            if message is None:
                return
            _attempt_delivery(message, connection, now)
            db.session.commit()


def _attempt_delivery(message: OutboxMessage, connection: MailConnection, now: datetime) -> None:
    try:
        _send_message(message, connection)
    except (ChannelUnavailableError, PermanentMailError):
        logger.info("Message %s was refused on channel %s", message.id, message.channel)
        _abandon_channel(message)
    # An uncaught error would leave this message first in the queue and block all the others.
    except Exception:
        logger.exception("Message %s failed on channel %s", message.id, message.channel)
        _record_failure(message, now)
    else:
        _record_success(message, now)
    if message.kind in TRACKED_KINDS:
        announce_account_change(message.user_id)


def _send_message(message: OutboxMessage, connection: MailConnection) -> None:
    envelope = message.envelopes[message.channel]
    message_id = f"<{message.id}@{urlsplit(get_settings().public_url).hostname}>"
    match message.channel:
        case Channel.EMAIL:
            reply_to = get_settings().reply_address if message.kind is MessageKind.REQUEST else None
            connection.send_mail(Mail(**envelope, reply_to=reply_to, message_id=message_id))
        case Channel.SMS:
            _send_sms(envelope, message_id)
        case Channel.PUSH:
            _send_push(envelope)


def _send_sms(envelope: Envelope, message_id: str) -> None:
    sender = get_services().sms_sender
    if sender is None:
        raise ChannelUnavailableError
    sender.send_sms(envelope["recipient"], envelope["text"], message_id)


def _send_push(envelope: Envelope) -> None:
    acceptances = [
        get_services().push_sender.send_push(push_token, envelope["subject"], envelope["text"])
        for push_token in list_push_tokens(UUID(envelope["recipient"]))
    ]
    if not any(acceptances):
        raise ChannelUnavailableError


def _record_success(message: OutboxMessage, now: datetime) -> None:
    if message.kind not in TRACKED_KINDS:
        db.session.delete(message)
        return
    message.status = MessageStatus.SENT
    message.sent_at = now
    # The text holds a link token, which is otherwise stored only as a hash.
    message.envelopes = {}


def _record_failure(message: OutboxMessage, now: datetime) -> None:
    # Retrying a push would delay the e-mail that replaces it.
    if message.channel is Channel.PUSH or message.failure_count == len(RETRY_DELAYS):
        _abandon_channel(message)
        return
    message.next_attempt_at = now + RETRY_DELAYS[message.failure_count]
    message.failure_count += 1


def _abandon_channel(message: OutboxMessage) -> None:
    if message.fallback_channel and message.channel is not message.fallback_channel:
        message.channel = message.fallback_channel
        message.failure_count = 0
    elif message.channel is Channel.PUSH:
        # A push without a fallback accompanies an e-mail, so nothing is lost.
        db.session.delete(message)
    else:
        message.status = MessageStatus.FAILED

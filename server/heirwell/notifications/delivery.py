"""Sends the outbox's due messages, with retries and a fallback channel."""

import logging
import threading
import time
from collections.abc import Sequence
from datetime import datetime, timedelta
from urllib.parse import urlsplit
from uuid import UUID

from sqlalchemy import Row, Text, bindparam, select, type_coerce

from heirwell.database import db
from heirwell.encryption import decrypt_value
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

# By priority. A crash resends the uncommitted batch, so only planner alerts are batched.
BATCH_SIZES = {
    MessageKind.NOTICE: 1,
    MessageKind.INTRODUCTION: 1,
    MessageKind.REQUEST: 1,
    MessageKind.PLANNER_ALERT: 25,
}
# A check-in waits for the batch that holds its reminder, so a slow batch commits early.
MAX_BATCH_SECONDS = 1

# The envelopes are selected as ciphertext, so that a corrupt row fails alone and not the query.
LOCK_DUE_MESSAGES = (
    select(OutboxMessage, type_coerce(OutboxMessage.envelopes, Text).label("ciphertext"))
    .filter_by(status=MessageStatus.QUEUED, kind=bindparam("kind"))
    .where(OutboxMessage.next_attempt_at <= bindparam("now"))
    .order_by(OutboxMessage.next_attempt_at)
    .limit(bindparam("batch_size"))
    .with_for_update(skip_locked=True)
)

shutdown_requested = threading.Event()


class ChannelUnavailableError(Exception):
    """No device accepted the push, or the server has no SMS gateway."""


def deliver_due_messages() -> None:
    with get_services().mail_sender.open_connection() as connection:
        while not shutdown_requested.is_set() and (batch := _lock_next_batch()):
            deadline = time.monotonic() + MAX_BATCH_SECONDS
            for message, ciphertext in batch:
                _attempt_delivery(message, ciphertext, connection)
                if time.monotonic() > deadline:
                    break
            db.session.commit()


def _lock_next_batch() -> Sequence[Row[OutboxMessage, str]]:
    now = get_services().clock()
    for kind, batch_size in BATCH_SIZES.items():
        parameters = {"kind": kind, "now": now, "batch_size": batch_size}
        if batch := db.session.execute(LOCK_DUE_MESSAGES, parameters).all():
            return batch
    return []


def _attempt_delivery(message: OutboxMessage, ciphertext: str, connection: MailConnection) -> None:
    now = get_services().clock()
    try:
        _send_message(message, decrypt_value(ciphertext)[message.channel], connection)
    except (ChannelUnavailableError, PermanentMailError):
        logger.info("Message %s was refused on channel %s", message.id, message.channel)
        _use_fallback_or_fail(message)
    # An uncaught error would leave this message first in the queue and block all the others.
    except Exception:
        logger.exception("Message %s failed on channel %s", message.id, message.channel)
        _record_failure(message, now)
    else:
        _record_success(message, now)
    if message.kind in TRACKED_KINDS:
        announce_account_change(message.user_id)


def _send_message(message: OutboxMessage, envelope: Envelope, connection: MailConnection) -> None:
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
    # After a restore, this line is the operator's evidence that a notice must not be requeued.
    logger.info("Message %s was sent", message.id)
    message.status = MessageStatus.SENT
    message.sent_at = now
    # The text holds a link token, which is otherwise stored only as a hash.
    message.envelopes = {}


def _record_failure(message: OutboxMessage, now: datetime) -> None:
    # Retrying a push would delay the e-mail that replaces it.
    if message.channel is Channel.PUSH or message.failure_count == len(RETRY_DELAYS):
        _use_fallback_or_fail(message)
        return
    message.next_attempt_at = now + RETRY_DELAYS[message.failure_count]
    message.failure_count += 1


def _use_fallback_or_fail(message: OutboxMessage) -> None:
    if message.fallback_channel and message.channel is not message.fallback_channel:
        message.channel = message.fallback_channel
        message.failure_count = 0
    elif message.channel is Channel.PUSH:
        # A push without a fallback accompanies an e-mail, so nothing is lost.
        db.session.delete(message)
    else:
        message.status = MessageStatus.FAILED

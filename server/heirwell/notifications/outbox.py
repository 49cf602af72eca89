"""Writes to the outbox. A caller that queues or cancels holds the monitor's lock."""

import logging
from collections.abc import Collection, Sequence
from dataclasses import dataclass, field
from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, insert, select, update

from heirwell.database import db
from heirwell.live_updates.signals import announce_account_change
from heirwell.notifications.envelopes import MessageContent, Recipients, render_envelope
from heirwell.notifications.models import MessageKind, MessageStatus, OutboxMessage

logger = logging.getLogger(__name__)

IS_FAILED = OutboxMessage.status == MessageStatus.FAILED
# A failed message is included, because an operator can requeue it.
IS_UNSENT = OutboxMessage.status.in_([MessageStatus.QUEUED, MessageStatus.FAILED])


@dataclass(frozen=True)
class NewMessage:
    user_id: UUID
    kind: MessageKind
    content: MessageContent
    recipients: Recipients
    id: UUID = field(default_factory=uuid4)


def queue_messages(messages: Sequence[NewMessage], now: datetime) -> None:
    if messages:
        # Without render_nulls, SQLAlchemy starts a new statement wherever the null columns differ.
        statement = insert(OutboxMessage).execution_options(render_nulls=True)
        db.session.execute(statement, [_build_row(message, now) for message in messages])


def delete_unsent_messages(user_id: UUID, kinds: Collection[MessageKind]) -> None:
    """Wait for a delivery in progress, so that none of the messages is sent after the commit."""
    is_selected = (OutboxMessage.user_id == user_id) & OutboxMessage.kind.in_(kinds)
    db.session.execute(delete(OutboxMessage).where(is_selected, IS_UNSENT))


def delete_message_if_unsent(message_id: UUID) -> None:
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.id == message_id, IS_UNSENT))


def cancel_unsent_messages(user_id: UUID, kind: MessageKind) -> None:
    """Stop the delivery, and keep the rows for the planner's log."""
    is_selected = (OutboxMessage.user_id == user_id) & (OutboxMessage.kind == kind)
    _finalize_messages(is_selected & IS_UNSENT, MessageStatus.CANCELLED)


def finalize_failed_message(message_id: UUID, status: MessageStatus) -> bool:
    """Give a failed message its final `status`. Return False if no such message exists."""
    return _finalize_messages((OutboxMessage.id == message_id) & IS_FAILED, status) > 0


def requeue_failed_messages(now: datetime) -> int:
    """Restart every failed message on its primary channel, and return their count."""
    statement = update(OutboxMessage).values(
        status=MessageStatus.QUEUED,
        channel=OutboxMessage.primary_channel,
        failure_count=0,
        next_attempt_at=now,
    )
    user_ids = db.session.scalars(statement.where(IS_FAILED).returning(OutboxMessage.user_id)).all()
    for user_id in user_ids:
        announce_account_change(user_id)
    return len(user_ids)


def count_failed_messages() -> int:
    return _count_messages(IS_FAILED)


def count_retrying_messages() -> int:
    is_queued = OutboxMessage.status == MessageStatus.QUEUED
    return _count_messages(is_queued & (OutboxMessage.failure_count > 0))


def count_recent_messages(user_id: UUID, kind: MessageKind, since: datetime) -> int:
    is_selected = (OutboxMessage.user_id == user_id) & (OutboxMessage.kind == kind)
    return _count_messages(is_selected & (OutboxMessage.created_at > since))


def _finalize_messages(condition: ColumnElement[bool], status: MessageStatus) -> int:
    statement = update(OutboxMessage).where(condition).values(status=status, envelopes={})
    if status is MessageStatus.SENT:
        statement = statement.values(sent_at=OutboxMessage.next_attempt_at)
    message_ids = db.session.scalars(statement.returning(OutboxMessage.id)).all()
    for message_id in message_ids:
        logger.info("Message %s was %s", message_id, status)
    return len(message_ids)


def _count_messages(condition: ColumnElement[bool]) -> int:
    return db.session.scalars(select(func.count()).where(condition)).one()


def _build_row(message: NewMessage, now: datetime) -> dict[str, Any]:
    primary_channel, *fallback_channels = message.recipients
    return {
        "id": message.id,
        "user_id": message.user_id,
        "kind": message.kind,
        "status": MessageStatus.QUEUED,
        "primary_channel": primary_channel,
        "fallback_channel": fallback_channels[0] if fallback_channels else None,
        "channel": primary_channel,
        "envelopes": {
            channel: render_envelope(message.content, channel, recipient)
            for channel, recipient in message.recipients.items()
        },
        "failure_count": 0,
        "created_at": now,
        "next_attempt_at": now,
    }

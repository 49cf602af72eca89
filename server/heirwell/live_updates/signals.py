"""Carries signals from the process that commits a change to every process that holds sockets."""

import logging
from enum import StrEnum
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from heirwell.database import AUTOCOMMIT_BIND, db

logger = logging.getLogger(__name__)

PENDING_SIGNALS_KEY = "pending_signals"
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, payload) FROM unnest(:payloads) AS payload")


class SignalChannel(StrEnum):
    USER_CHANGED = "user_changed"
    SESSION_REVOKED = "session_revoked"


def announce_change(user_id: UUID) -> None:
    """Emit `changed` to the devices of `user_id` once the current transaction commits."""
    _queue_signal(SignalChannel.USER_CHANGED, user_id)


def announce_revocation(session_id: UUID) -> None:
    """Close the sockets of `session_id` once the current transaction commits."""
    _queue_signal(SignalChannel.SESSION_REVOKED, session_id)


def _queue_signal(channel: SignalChannel, payload: UUID) -> None:
    pending_signals = db.session.info.setdefault(PENDING_SIGNALS_KEY, {})
    pending_signals.setdefault(channel, set()).add(str(payload))


@event.listens_for(db.session, "after_commit")
def _send_pending_signals(session: Session) -> None:
    # NOTIFY inside the write transaction would hold a database-wide lock through its commit.
    for channel, payloads in session.info.pop(PENDING_SIGNALS_KEY, {}).items():
        try:
            with db.engines[AUTOCOMMIT_BIND].connect() as connection:
                connection.execute(NOTIFY_STATEMENT, {"channel": channel, "payloads": [*payloads]})
        except SQLAlchemyError:
            # The change is committed, and devices also pull on foreground and on reconnect.
            logger.exception("NOTIFY %s failed", channel)


@event.listens_for(db.session, "after_rollback")
def _discard_pending_signals(session: Session) -> None:
    session.info.pop(PENDING_SIGNALS_KEY, None)

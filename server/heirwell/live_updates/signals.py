"""Carries signals from the process that commits a change to every process that holds sockets."""

import logging
from enum import StrEnum
from uuid import UUID

from sqlalchemy import event, text
from sqlalchemy.exc import SQLAlchemyError
from sqlalchemy.orm import Session

from heirwell.database import db, open_autocommit_connection

logger = logging.getLogger(__name__)

PENDING_SIGNALS_KEY = "pending_signals"
NOTIFY_STATEMENT = text("SELECT pg_notify(:channel, payload) FROM unnest(:payloads) AS payload")


class SignalChannel(StrEnum):
    RECORDS_CHANGED = "records_changed"
    ACCOUNT_CHANGED = "account_changed"
    SESSION_REVOKED = "session_revoked"


def announce_record_change(user_id: UUID) -> None:
    """Tell the user's devices to pull records once the current transaction commits."""
    _queue_signal(SignalChannel.RECORDS_CHANGED, user_id)


def announce_account_change(user_id: UUID) -> None:
    """Tell the user's devices to reload the account, entitlements and monitor after the commit."""
    _queue_signal(SignalChannel.ACCOUNT_CHANGED, user_id)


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
            with open_autocommit_connection() as connection:
                connection.execute(NOTIFY_STATEMENT, {"channel": channel, "payloads": [*payloads]})
        except SQLAlchemyError:
            # The change is committed, and devices also pull on foreground and on reconnect.
            logger.exception("NOTIFY %s failed", channel)


@event.listens_for(db.session, "after_rollback")
def _discard_pending_signals(session: Session) -> None:
    session.info.pop(PENDING_SIGNALS_KEY, None)

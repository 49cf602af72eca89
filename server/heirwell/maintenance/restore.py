"""Repairs a restored database, which lacks everything that happened after its backup."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import delete, insert, literal, select, update

from heirwell.auth.models import User
from heirwell.clock import get_current_time
from heirwell.database import db
from heirwell.monitoring.models import Link, Monitor
from heirwell.monitoring.state_machine import (
    RUNNING_STATES,
    Event,
    MonitorSnapshot,
    compute_transition,
)
from heirwell.monitoring.store import SELECT_MONITORS, save_monitors
from heirwell.monitoring.transitions import ROUND_MESSAGE_KINDS
from heirwell.notifications.models import MessageKind, MessageStatus, OutboxMessage
from heirwell.notifications.outbox import IS_UNSENT
from heirwell.records.enums import RecordType
from heirwell.records.models import RecordVersion
from heirwell.services import get_services

BATCH_SIZE = 1000


def advance_revisions() -> None:
    """Move every user's revision past any cursor that a device took before a restore.

    A device whose cursor is ahead of the restored data would skip the next changes. The new
    revision belongs to the tombstone of an unused id, so no device replaces a record that it holds.
    """
    now = get_current_time()
    tombstone = {
        "type": RecordType.ASSET.value,
        "id": str(uuid4()),
        # Epoch milliseconds also exceed the revisions that followed an earlier restore.
        "revision": int(now.timestamp() * 1000),
        "updated_at": now,
        "is_deleted": True,
    }
    rows = select(User.id, *map(literal, tombstone.values()))
    db.session.execute(insert(RecordVersion).from_select(["user_id", *tombstone], rows))


def restart_monitors() -> None:
    """Start a new interval for every running monitor, whose latest check-in may have been lost."""
    now = get_services().clock()
    is_running = Monitor.state.in_(RUNNING_STATES)
    query = SELECT_MONITORS.where(is_running).with_for_update()
    for rows in db.session.execute(query.execution_options(yield_per=BATCH_SIZE)).partitions():
        monitors = [MonitorSnapshot(*row) for row in rows]
        transitions = [compute_transition(item, Event.RESTORE_BACKUP, now) for item in monitors]
        save_monitors([transition.monitor for transition in transitions])
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.kind.in_(ROUND_MESSAGE_KINDS)))
    # The page of a void link would tell a verifier that the planner has been heard from.
    db.session.execute(delete(Link).where(Link.user_id == Monitor.user_id, is_running))


def suspend_unsent_notices() -> Sequence[UUID]:
    """Mark as failed the notices that may have been sent or cancelled since. Return their ids."""
    statement = update(OutboxMessage).filter_by(kind=MessageKind.NOTICE).where(IS_UNSENT)
    statement = statement.values(status=MessageStatus.FAILED)
    return db.session.scalars(statement.returning(OutboxMessage.id)).all()

"""Locks and writes monitors. Every change to a monitor or its child rows holds its lock."""

from collections.abc import Sequence
from dataclasses import fields
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from heirwell.database import db
from heirwell.live_updates.signals import announce_account_change
from heirwell.monitoring.models import Monitor
from heirwell.monitoring.state_machine import MonitorSnapshot

COLUMN_NAMES = [field.name for field in fields(MonitorSnapshot)]
SELECT_MONITORS = select(*(Monitor.__table__.columns[name] for name in COLUMN_NAMES))


def lock_monitor(user_id: UUID) -> MonitorSnapshot:
    """Return the monitor of `user_id`, which is off if they have never set one up."""
    query = SELECT_MONITORS.where(Monitor.user_id == user_id).with_for_update()
    row = db.session.execute(query).first()
    return MonitorSnapshot(*row) if row else MonitorSnapshot(user_id)


def lock_due_monitors(now: datetime, limit: int) -> list[MonitorSnapshot]:
    """Return the longest overdue monitors that no other transaction holds."""
    query = SELECT_MONITORS.where(Monitor.next_action_at <= now).order_by(Monitor.next_action_at)
    rows = db.session.execute(query.limit(limit).with_for_update(skip_locked=True))
    return [MonitorSnapshot(*row) for row in rows]


def save_monitors(monitors: Sequence[MonitorSnapshot]) -> None:
    """Write `monitors` in one statement, and announce each change after the commit."""
    statement = insert(Monitor).execution_options(render_nulls=True)
    new_values = {name: statement.excluded[name] for name in COLUMN_NAMES if name != "user_id"}
    upsert = statement.on_conflict_do_update(index_elements=[Monitor.user_id], set_=new_values)
    rows = [vars(monitor) for monitor in monitors]
    # Without RETURNING, SQLAlchemy sends an upsert once per row.
    for user_id in db.session.scalars(upsert.returning(Monitor.user_id), rows):
        announce_account_change(user_id)

"""The monitors that the development console lists and advances."""

import math
from dataclasses import dataclass
from datetime import datetime

from sqlalchemy import update

from heirwell.auth.models import User
from heirwell.database import db
from heirwell.monitoring.models import Monitor
from heirwell.monitoring.planners import Planner, load_planners
from heirwell.monitoring.state_machine import MonitorSnapshot, MonitorState, compute_timeline
from heirwell.monitoring.store import SELECT_MONITORS
from heirwell.services import get_services

MAX_LISTED_MONITORS = 5


@dataclass(frozen=True)
class MonitorSummary:
    planner: Planner
    state: MonitorState
    seconds_to_next_step: int | None


def summarize_monitors() -> list[MonitorSummary]:
    """Describe the monitors of the newest accounts."""
    query = SELECT_MONITORS.join(User).order_by(User.created_at.desc())
    rows = db.session.execute(query.limit(MAX_LISTED_MONITORS))
    monitors = [MonitorSnapshot(*row) for row in rows]
    planners = load_planners([monitor.user_id for monitor in monitors])
    now = get_services().clock()
    return [
        MonitorSummary(planners[item.user_id], item.state, _count_seconds_to_next_step(item, now))
        for item in monitors
    ]


def skip_grace_reminders(until: datetime) -> None:
    """Count the daily reminders before `until` as sent, so that a clock jump is not an outage."""
    is_skipped = (Monitor.state == MonitorState.GRACE) & (Monitor.next_action_at < until)
    db.session.execute(update(Monitor).where(is_skipped).values(next_action_at=until))


def _count_seconds_to_next_step(monitor: MonitorSnapshot, now: datetime) -> int | None:
    step_time = monitor.next_action_at
    if monitor.state is MonitorState.GRACE:
        step_time = compute_timeline(monitor, now).verifiers_asked_at
    return None if step_time is None else max(0, math.ceil((step_time - now).total_seconds()))

"""The monitors that the development console lists, and its sample planner."""

import math
import secrets
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from flask import current_app

from heirwell.auth.models import User
from heirwell.clock import format_timestamp, get_current_time
from heirwell.database import db
from heirwell.monitoring.planners import Planner, load_planners
from heirwell.monitoring.state_machine import MonitorSnapshot, MonitorState, compute_timeline
from heirwell.monitoring.store import SELECT_MONITORS
from heirwell.services import get_services

MAX_LISTED_MONITORS = 5

NOTIFIABLE = {"notifiable": True, "formComplete": True}
SAMPLE_RECORDS: dict[str, dict[str, Any]] = {
    "profile/profile": {
        "legalName": "Elena Moreno",
        "dob": "1966-05-17",
        "region": "CO",
        "maritalStatus": "married",
    },
    "beneficiary/david": {
        "fullName": "David Moreno",
        "relationship": "spouse",
        "email": "david@example.com",
        **NOTIFIABLE,
    },
    "beneficiary/mia": {
        "fullName": "Mia Moreno",
        "relationship": "child",
        "phone": "+12025550142",
        **NOTIFIABLE,
    },
    "asset/house": {
        "name": "House on Alder Street",
        "type": "real_estate",
        "currency": "USD",
        "transferMethod": "will",
        "allocations": [
            {"id": "house-david", "beneficiaryId": "david", "percent": "60.00"},
            {"id": "house-mia", "beneficiaryId": "mia", "percent": "40.00"},
        ],
    },
}
SAMPLE_SETTINGS = {
    "enabled": True,
    "intervalDays": 30,
    "graceDays": 7,
    "verifiers": [{"name": "Ana Ruiz", "email": "ana@example.com"}],
}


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


def create_sample_planner() -> None:
    """Create an account with monitoring on, through the API that the app uses."""
    client = current_app.test_client()
    sign_in = {"provider": "google", "token": f"elena-{secrets.token_hex(3)}@example.com"}
    token = client.post("/auth/oauth", json=sign_in).get_json()["token"]
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {token}"
    updated_at = format_timestamp(get_current_time())
    for path, data in SAMPLE_RECORDS.items():
        client.put(f"/records/{path}", json={"updatedAt": updated_at, "data": data})
    response = client.put("/monitor", json=SAMPLE_SETTINGS)
    if response.status_code != 200:
        raise RuntimeError(f"PUT /monitor returned status={response.status_code}")


def _count_seconds_to_next_step(monitor: MonitorSnapshot, now: datetime) -> int | None:
    step_time = monitor.next_action_at
    if monitor.state is MonitorState.GRACE:
        step_time = compute_timeline(monitor, now).verifiers_asked_at
    return None if step_time is None else max(0, math.ceil((step_time - now).total_seconds()))

"""Loads the owner of a monitor, and selects the channels for their alerts."""

from collections.abc import Collection
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select

from heirwell.auth.models import User
from heirwell.database import db
from heirwell.notifications.devices import ACCEPTS_PUSH
from heirwell.notifications.envelopes import Channel, MessageContent
from heirwell.notifications.models import Device, MessageKind
from heirwell.notifications.outbox import NewMessage
from heirwell.records.models import Profile

DEFAULT_PREFERENCES = {"push": True, "email": True}


@dataclass(frozen=True, kw_only=True)
class Planner:
    user_id: UUID
    name: str
    # Empty only while monitoring is off, since an address is a prerequisite and cannot be removed.
    email: str
    is_push_enabled: bool
    is_email_enabled: bool


def load_planners(user_ids: Collection[UUID]) -> dict[UUID, Planner]:
    has_device = exists().where(Device.user_id == User.id, ACCEPTS_PUSH)
    query = (
        select(
            User.id, User.email, Profile.legal_name, Profile.notification_preferences, has_device
        )
        .outerjoin(Profile)
        .where(User.id.in_(user_ids))
    )
    planners = {}
    for user_id, email, legal_name, preferences, accepts_push in db.session.execute(query):
        preferences = preferences or DEFAULT_PREFERENCES
        planners[user_id] = Planner(
            user_id=user_id,
            name=legal_name or email or "",
            email=email or "",
            is_push_enabled=preferences["push"] and accepts_push,
            is_email_enabled=preferences["email"],
        )
    return planners


def load_planner(user_id: UUID) -> Planner:
    return load_planners([user_id])[user_id]


def build_alerts(
    planner: Planner, content: MessageContent, *, is_email_required: bool
) -> list[NewMessage]:
    """Address `content` to the planner. A push alone always has e-mail as its fallback."""
    push, email = {Channel.PUSH: str(planner.user_id)}, {Channel.EMAIL: planner.email}
    if not planner.is_push_enabled:
        recipient_sets = [email]
    elif is_email_required:
        recipient_sets = [push, email]
    else:
        recipient_sets = [push | email]
    return [
        NewMessage(planner.user_id, MessageKind.PLANNER_ALERT, content, recipients)
        for recipients in recipient_sets
    ]

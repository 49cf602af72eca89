"""Single-use links, which let a planner check in and a verifier answer without an account."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, insert, select

from heirwell.database import db
from heirwell.monitoring.models import Link, LinkKind, Verifier
from heirwell.monitoring.state_machine import MonitorSnapshot
from heirwell.monitoring.store import lock_monitor
from heirwell.monitoring.tokens import (
    generate_reply_code,
    generate_url,
    hash_reply_code,
    hash_token,
)
from heirwell.services import get_services

LINK_LIFETIME = timedelta(days=30)
# Until its row is deleted, an expired link answers 410 with its status, not 404.
EXPIRED_LINK_RETENTION = timedelta(days=180)


class LinkStatus(StrEnum):
    OPEN = auto()
    USED = auto()
    VOID = auto()
    TRIGGERED = auto()
    EXPIRED = auto()


@dataclass(frozen=True)
class LockedLink:
    link: Link
    monitor: MonitorSnapshot
    status: LinkStatus


class LinkBatch:
    """Issues links in the current round of a monitor, and inserts them in one statement."""

    def __init__(self, now: datetime) -> None:
        self._expires_at = now + LINK_LIFETIME
        self._rows: list[dict[str, Any]] = []

    def add_check_in_link(self, monitor: MonitorSnapshot) -> str:
        return self._add_link(LinkKind.CHECK_IN, monitor, verifier_id=None, reply_code=None)

    def add_verification_link(
        self, monitor: MonitorSnapshot, verifier: Verifier
    ) -> tuple[str, str | None]:
        """Return the URL, and a reply code if this server reads replies."""
        reply_code = generate_reply_code() if get_services().reply_mailbox else None
        return self._add_link(LinkKind.VERIFY, monitor, verifier.id, reply_code), reply_code

    def save_links(self) -> None:
        db.session.execute(insert(Link).execution_options(render_nulls=True), self._rows)

    def _add_link(
        self,
        kind: LinkKind,
        monitor: MonitorSnapshot,
        verifier_id: UUID | None,
        reply_code: str | None,
    ) -> str:
        secret_url = generate_url(kind)
        self._rows.append(
            {
                "token_hash": secret_url.token_hash,
                "user_id": monitor.user_id,
                "round_number": monitor.round_number,
                "verifier_id": verifier_id,
                "reply_code_hash": reply_code and hash_reply_code(reply_code),
                "expires_at": self._expires_at,
            }
        )
        return secret_url.url


def lock_link(kind: LinkKind, token: str) -> LockedLink | None:
    return _lock_matching_link(Link.token_hash == hash_token(kind, token))


def lock_link_by_reply_code(reply_code: str) -> LockedLink | None:
    return _lock_matching_link(Link.reply_code_hash == hash_reply_code(reply_code))


def delete_expired_links() -> None:
    cutoff = get_services().clock() - EXPIRED_LINK_RETENTION
    db.session.execute(delete(Link).where(Link.expires_at < cutoff))


def _lock_matching_link(condition: ColumnElement[bool]) -> LockedLink | None:
    user_id = db.session.scalar(select(Link.user_id).where(condition))
    if user_id is None:
        return None
    monitor = lock_monitor(user_id)
    # Read after the lock, whose previous holder may have used or deleted the link.
    link = db.session.scalar(select(Link).where(condition, Link.user_id == user_id))
    return LockedLink(link, monitor, _compute_status(link, monitor)) if link else None


def _compute_status(link: Link, monitor: MonitorSnapshot) -> LinkStatus:
    # The other pages imply that the planner is alive, so a trigger takes precedence.
    if monitor.triggered_at:
        return LinkStatus.TRIGGERED
    if link.used_at:
        return LinkStatus.USED
    if link.round_number != monitor.round_number:
        return LinkStatus.VOID
    if link.expires_at <= get_services().clock():
        return LinkStatus.EXPIRED
    return LinkStatus.OPEN

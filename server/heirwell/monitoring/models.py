from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, TypedDict
from uuid import UUID, uuid4

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heirwell.auth.models import UserId
from heirwell.database import Base
from heirwell.encryption import Encrypted
from heirwell.monitoring.state_machine import MonitorState
from heirwell.notifications.models import OutboxMessage

# An account deletion locks the user and then the monitor. A reference to `users` would make the
# hourly job take the same locks in the opposite order.
MonitorId = Annotated[
    UUID, mapped_column(ForeignKey("monitors.user_id", ondelete="CASCADE"), index=True)
]


class VerifierResponse(StrEnum):
    NONE = auto()
    CONFIRMED_DECEASED = auto()
    DENIED = auto()


class LinkKind(StrEnum):
    """Each value is the first segment of the link's path."""

    CHECK_IN = "check-in"
    VERIFY = "verify"
    NOTICE = "notice"


class Share(TypedDict):
    asset_name: str
    percent: str


class Notice(TypedDict):
    """Everything that one beneficiary is told."""

    planner_name: str
    beneficiary_name: str
    shares: list[Share]


class Monitor(Base):
    """Code reads and writes this table as MonitorSnapshot values, through store.py."""

    __tablename__ = "monitors"
    __table_args__ = (
        CheckConstraint("interval_days IN (30, 60, 90)", name="interval_days"),
        CheckConstraint("grace_days IN (7, 14)", name="grace_days"),
        # The hourly job would never select a running monitor without a next action.
        CheckConstraint(
            "(state IN ('off', 'triggered')) = (next_action_at IS NULL)", name="next_action"
        ),
    )

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    state: Mapped[MonitorState]
    interval_days: Mapped[int]
    grace_days: Mapped[int]
    round_number: Mapped[int]
    last_check_in: Mapped[datetime | None]
    next_due: Mapped[datetime | None]
    grace_started_at: Mapped[datetime | None]
    grace_ends_at: Mapped[datetime | None]
    verifiers_asked_at: Mapped[datetime | None]
    triggered_at: Mapped[datetime | None]
    next_action_at: Mapped[datetime | None] = mapped_column(index=True)


class Verifier(Base):
    __tablename__ = "verifiers"
    __table_args__ = (CheckConstraint("email IS NOT NULL OR phone IS NOT NULL", name="contact"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[MonitorId]
    sort_index: Mapped[int]
    name: Mapped[str]
    email: Mapped[str | None] = mapped_column(index=True)
    phone: Mapped[str | None]
    response: Mapped[VerifierResponse] = mapped_column(default=VerifierResponse.NONE)
    responded_at: Mapped[datetime | None]
    clarified_round_number: Mapped[int | None]
    introduction_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )

    introduction: Mapped[OutboxMessage | None] = relationship(viewonly=True)


class Link(Base):
    """A single-use link to the check-in page or the confirmation page."""

    __tablename__ = "links"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[MonitorId]
    round_number: Mapped[int]
    # The link of a removed verifier remains, so that its page can say that it is void.
    verifier_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("verifiers.id", ondelete="SET NULL"), index=True
    )
    reply_code_hash: Mapped[str | None] = mapped_column(index=True)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    used_at: Mapped[datetime | None]


class NotificationLog(Base):
    """A beneficiary's notice as of the trigger. `message` holds its channel, status and time."""

    __tablename__ = "notification_logs"

    id: Mapped[UUID] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="CASCADE"), unique=True
    )
    # The primary key rules out a second notice. The beneficiary's record can be deleted later.
    user_id: Mapped[MonitorId] = mapped_column(primary_key=True, index=False)
    beneficiary_id: Mapped[str] = mapped_column(primary_key=True)
    token_hash: Mapped[str] = mapped_column(unique=True)
    notice: Mapped[Notice] = mapped_column(Encrypted)

    message: Mapped[OutboxMessage] = relationship(viewonly=True, lazy="joined")

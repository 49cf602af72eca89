from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from heirwell.auth.models import UserId
from heirwell.database import Base
from heirwell.encryption import Encrypted
from heirwell.notifications.envelopes import Channel, Envelope


class PushPermission(StrEnum):
    GRANTED = auto()
    DENIED = auto()
    UNDETERMINED = auto()


class MessageKind(StrEnum):
    PLANNER_ALERT = auto()
    INTRODUCTION = auto()
    REQUEST = auto()
    NOTICE = auto()


class MessageStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    FAILED = auto()
    CANCELLED = auto()


class Device(Base):
    __tablename__ = "devices"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    # The cascade stops pushes to a device whose session is revoked.
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    push_token: Mapped[str | None] = mapped_column(index=True)
    push_permission: Mapped[PushPermission]


class OutboxMessage(Base):
    """One message to one person. Its fallback is in the same row, so only one of them is sent."""

    __tablename__ = "outbox_messages"
    __table_args__ = (Index(None, "status", "kind", "next_attempt_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    # A reference to `users` would deadlock the hourly job with an account deletion.
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("monitors.user_id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[MessageKind]
    status: Mapped[MessageStatus]
    primary_channel: Mapped[Channel]
    fallback_channel: Mapped[Channel | None]
    channel: Mapped[Channel]
    # By channel. Deferred, so that a row which cannot be decrypted can still be marked as failed.
    envelopes: Mapped[dict[str, Envelope]] = mapped_column(Encrypted, deferred=True)
    failure_count: Mapped[int]
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    sent_at: Mapped[datetime | None]

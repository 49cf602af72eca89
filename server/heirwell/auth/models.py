from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column, relationship

from heirwell.auth.providers import AuthProvider
from heirwell.clock import get_current_time
from heirwell.database import Base

# Deleting an account relies on this cascade to remove every row of the user.
UserId = Annotated[UUID, mapped_column(ForeignKey("users.id", ondelete="CASCADE"))]


class User(Base):
    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_provider: Mapped[AuthProvider]
    # Set only after a mailed code or Google has proven the address.
    email: Mapped[str | None] = mapped_column(unique=True)
    suggested_email: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class ProviderIdentity(Base):
    __tablename__ = "provider_identities"

    provider: Mapped[AuthProvider] = mapped_column(primary_key=True)
    subject: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId] = mapped_column(index=True)

    user: Mapped[User] = relationship()


class UserSession(Base):
    __tablename__ = "sessions"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UserId] = mapped_column(index=True)
    last_used_at: Mapped[datetime] = mapped_column(default=get_current_time)

    user: Mapped[User] = relationship()


class SignInCode(Base):
    """A mailed code. A used or expired row still counts toward the rate limits."""

    __tablename__ = "sign_in_codes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    email_hash: Mapped[str] = mapped_column(index=True)
    client_hash: Mapped[str] = mapped_column(index=True)
    code_hash: Mapped[str]
    remaining_attempts: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)


class DeletedAccount(Base):
    """Evidence of a deletion, which makes the account's devices wipe themselves.

    A missing user is no such evidence: a restored backup also lacks the newest users.
    """

    __tablename__ = "deleted_accounts"

    user_id_hash: Mapped[str] = mapped_column(primary_key=True)

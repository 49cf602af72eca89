from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    ForeignKeyConstraint,
    Index,
    Numeric,
    UniqueConstraint,
    orm,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from heirwell.auth.models import UserId
from heirwell.database import Base
from heirwell.encryption import Encrypted
from heirwell.records.enums import (
    AssetType,
    DocumentStatus,
    DocumentType,
    MaritalStatus,
    RecordType,
    Relationship,
    TransferMethod,
)


class RecordVersion(Base):
    """The sync state of one record. After a delete it remains as the tombstone."""

    __tablename__ = "record_versions"
    __table_args__ = (UniqueConstraint("user_id", "revision"),)

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    type: Mapped[RecordType] = mapped_column(primary_key=True)
    id: Mapped[str] = mapped_column(primary_key=True)
    revision: Mapped[int] = mapped_column(BigInteger)
    updated_at: Mapped[datetime]
    is_deleted: Mapped[bool]


class RecordRow(Base):
    """The data of a live record."""

    __abstract__ = True

    user_id: Mapped[UserId] = mapped_column(primary_key=True, sort_order=-1)
    id: Mapped[str] = mapped_column(primary_key=True, sort_order=-1)


class Profile(RecordRow):
    __tablename__ = "profiles"

    legal_name: Mapped[str]
    dob: Mapped[date]
    region: Mapped[str]
    marital_status: Mapped[MaritalStatus]
    biometric_lock: Mapped[bool | None]
    # {"push": bool, "email": bool}
    notification_preferences: Mapped[dict[str, bool] | None] = mapped_column(
        JSONB(none_as_null=True)
    )


class Beneficiary(RecordRow):
    __tablename__ = "beneficiaries"
    __table_args__ = (
        CheckConstraint("NOT notifiable OR email IS NOT NULL OR phone IS NOT NULL", name="contact"),
    )

    full_name: Mapped[str]
    relationship: Mapped[Relationship]
    notifiable: Mapped[bool]
    form_complete: Mapped[bool]
    email: Mapped[str | None]
    phone: Mapped[str | None]
    dob: Mapped[date | None]
    notes: Mapped[str | None] = mapped_column(Encrypted)
    is_deceased: Mapped[bool | None]


class Allocation(Base):
    __tablename__ = "allocations"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "asset_id"], ["assets.user_id", "assets.id"], ondelete="CASCADE"
        ),
        ForeignKeyConstraint(
            ["user_id", "beneficiary_id"],
            ["beneficiaries.user_id", "beneficiaries.id"],
            ondelete="CASCADE",
        ),
        Index(None, "user_id", "beneficiary_id"),
        CheckConstraint("percent BETWEEN 0.01 AND 100", name="percent_range"),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    asset_id: Mapped[str] = mapped_column(primary_key=True)
    beneficiary_id: Mapped[str] = mapped_column(primary_key=True)
    id: Mapped[str]
    sort_index: Mapped[int]
    percent: Mapped[Decimal] = mapped_column(Numeric(5, 2))


class Asset(RecordRow):
    __tablename__ = "assets"

    # A name often holds an address or an account number.
    name: Mapped[str] = mapped_column(Encrypted)
    type: Mapped[AssetType]
    currency: Mapped[str]
    transfer_method: Mapped[TransferMethod]
    est_value: Mapped[str | None] = mapped_column(Encrypted)
    institution: Mapped[str | None] = mapped_column(Encrypted)
    notes: Mapped[str | None] = mapped_column(Encrypted)
    is_primary_home: Mapped[bool | None]

    allocations: Mapped[list[Allocation]] = orm.relationship(
        order_by=Allocation.sort_index, viewonly=True
    )


class Document(RecordRow):
    __tablename__ = "documents"

    type: Mapped[DocumentType]
    answers: Mapped[dict[str, Any]] = mapped_column(Encrypted)
    status: Mapped[DocumentStatus]
    template_version: Mapped[str]
    current_step_id: Mapped[str | None]
    generated_at: Mapped[datetime | None]
    pdf_file_key: Mapped[str | None]
    input_snapshot: Mapped[dict[str, Any] | None] = mapped_column(Encrypted)


class SignedCopy(RecordRow):
    __tablename__ = "signed_copies"

    document_type: Mapped[DocumentType]
    signed_on: Mapped[date]
    original_location: Mapped[str] = mapped_column(Encrypted)
    template_version: Mapped[str]
    input_snapshot: Mapped[dict[str, Any]] = mapped_column(Encrypted)
    pdf_file_key: Mapped[str]

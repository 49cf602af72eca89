"""Reads and writes the sync state of records. Callers hold the user's lock."""

from collections.abc import Sequence
from datetime import datetime
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql import Executable

from heirwell.database import db
from heirwell.records.changes import RecordKey
from heirwell.records.enums import RecordType
from heirwell.records.models import RecordVersion

SELECT_VERSIONS = select(RecordVersion).where(
    RecordVersion.user_id == bindparam("user_id"),
    RecordVersion.type == bindparam("type"),
    RecordVersion.id.in_(bindparam("ids")),
)


def find_versions(
    user_id: UUID, record_type: RecordType, ids: list[str]
) -> dict[str, RecordVersion]:
    """Return the versions that exist for `ids`, by id."""
    parameters = {"user_id": user_id, "type": record_type, "ids": ids}
    return {version.id: version for version in db.session.scalars(SELECT_VERSIONS, parameters)}


def find_version(key: RecordKey) -> RecordVersion | None:
    return find_versions(key.user_id, key.type, [key.id]).get(key.id)


def list_versions(user_id: UUID, since_revision: int, limit: int) -> Sequence[RecordVersion]:
    query = select(RecordVersion).where(
        RecordVersion.user_id == user_id, RecordVersion.revision > since_revision
    )
    return db.session.scalars(query.order_by(RecordVersion.revision).limit(limit)).all()


def write_version(key: RecordKey, updated_at: datetime, *, is_deleted: bool) -> int:
    """Store the version under the user's next revision, and return that revision."""
    columns = {**key._asdict(), "updated_at": updated_at, "is_deleted": is_deleted}
    result = db.session.connection().execute(_build_upsert(), {**columns, "owner_id": key.user_id})
    revision: int = result.scalar_one()
    return revision


@cache
def _build_upsert() -> Executable:
    next_revision = select(func.coalesce(func.max(RecordVersion.revision), 0) + 1).where(
        RecordVersion.user_id == bindparam("owner_id")
    )
    statement = insert(RecordVersion).values(revision=next_revision.scalar_subquery())
    return statement.on_conflict_do_update(
        index_elements=RecordKey._fields,
        set_={name: statement.excluded[name] for name in ("revision", "updated_at", "is_deleted")},
    ).returning(RecordVersion.revision)

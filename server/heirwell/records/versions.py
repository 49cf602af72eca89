"""Reads and writes the sync state of records. Callers hold the user's lock."""

from datetime import datetime
from functools import cache
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.sql import Executable

from heirwell.database import db
from heirwell.records.changes import RecordKey
from heirwell.records.enums import RecordType
from heirwell.records.models import RecordVersion


class Version(NamedTuple):
    type: RecordType
    id: str
    revision: int
    updated_at: datetime
    is_deleted: bool


SELECT_VERSIONS = select(*(getattr(RecordVersion, name) for name in Version._fields)).where(
    RecordVersion.user_id == bindparam("user_id")
)
SELECT_VERSIONS_BY_ID = SELECT_VERSIONS.where(RecordVersion.id == any_(bindparam("ids")))

VersionIndex = dict[tuple[RecordType, str], Version]


def find_versions(user_id: UUID, ids: list[str]) -> VersionIndex:
    """Return the versions of any type that have one of `ids`, by type and id."""
    rows = db.session.connection().execute(SELECT_VERSIONS_BY_ID, {"user_id": user_id, "ids": ids})
    return {(version.type, version.id): version for version in map(Version._make, rows.all())}


def list_versions(user_id: UUID, since_revision: int, limit: int) -> list[Version]:
    query = SELECT_VERSIONS.where(RecordVersion.revision > since_revision)
    page_query = query.order_by(RecordVersion.revision).limit(limit)
    return [Version._make(row) for row in db.session.execute(page_query, {"user_id": user_id})]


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

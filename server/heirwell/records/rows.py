"""Reads and writes the table of each record type. Callers hold the user's lock."""

from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select
from sqlalchemy.dialects.postgresql import Insert, insert
from sqlalchemy.orm import selectinload

from heirwell.database import Base, db
from heirwell.records.changes import RecordData, RecordKey
from heirwell.records.enums import RecordType
from heirwell.records.models import (
    Allocation,
    Asset,
    Beneficiary,
    Document,
    Profile,
    RecordRow,
    SignedCopy,
)

ROW_MODELS: dict[RecordType, type[RecordRow]] = {
    RecordType.PROFILE: Profile,
    RecordType.BENEFICIARY: Beneficiary,
    RecordType.ASSET: Asset,
    RecordType.DOCUMENT: Document,
    RecordType.SIGNED_COPY: SignedCopy,
}

# A save's statements are built once, because building one costs more than executing it.
INSERT_ALLOCATIONS = insert(Allocation)
DELETE_ALLOCATIONS = delete(Allocation).filter_by(
    user_id=bindparam("user_id"), asset_id=bindparam("asset_id")
)


def write_row(key: RecordKey, data: RecordData) -> None:
    columns = {"user_id": key.user_id, "id": key.id, **data}
    allocations = columns.pop("allocations", None)
    db.session.connection().execute(_build_upsert(key.type), columns)
    if allocations is not None:
        _replace_allocations(key, allocations)


def delete_row(key: RecordKey) -> None:
    """Delete the row if it exists. Foreign keys delete the allocations that refer to it."""
    db.session.execute(delete(ROW_MODELS[key.type]).filter_by(user_id=key.user_id, id=key.id))


def load_rows(user_id: UUID, record_type: RecordType, ids: list[str]) -> Sequence[RecordRow]:
    model = ROW_MODELS[record_type]
    query = select(model).where(model.user_id == user_id, model.id.in_(ids))
    return db.session.scalars(query.options(selectinload("*"))).all()


def count_rows(user_id: UUID, record_type: RecordType) -> int:
    query = select(func.count()).where(ROW_MODELS[record_type].user_id == user_id)
    return db.session.scalars(query).one()


@cache
def _build_upsert(record_type: RecordType) -> Insert:
    table = Base.metadata.tables[ROW_MODELS[record_type].__tablename__]
    statement = insert(table)
    new_values = {column.name: column for column in statement.excluded if not column.primary_key}
    return statement.on_conflict_do_update(constraint=table.primary_key, set_=new_values)


def _replace_allocations(asset_key: RecordKey, allocations: list[RecordData]) -> None:
    connection = db.session.connection()
    asset_columns = {"user_id": asset_key.user_id, "asset_id": asset_key.id}
    connection.execute(DELETE_ALLOCATIONS, asset_columns)
    if allocations:
        rows = [
            {**asset_columns, **allocation, "sort_index": index}
            for index, allocation in enumerate(allocations)
        ]
        connection.execute(INSERT_ALLOCATIONS, rows)

"""Re-encrypts stored data with the first of ENCRYPTION_KEYS, while the server keeps running."""

import logging
from collections.abc import Callable, Iterator, Sequence
from dataclasses import dataclass
from functools import partial
from typing import Any

from cryptography.fernet import InvalidToken
from sqlalchemy import Column, Table, select, tuple_, update

from heirwell.auth.users import lock_user_if_present
from heirwell.database import Base, db
from heirwell.encryption import Encrypted, get_cipher
from heirwell.files.models import StoredFile
from heirwell.services import get_services

logger = logging.getLogger(__name__)

PrimaryKey = Sequence[Any]


@dataclass
class RotationResult:
    success_count: int = 0
    failure_count: int = 0


def reencrypt_data() -> RotationResult:
    """Rewrite every encrypted row and file. Log and skip each one that no key decrypts."""
    result = RotationResult()
    for table, reencrypt_item in _list_rotation_steps():
        # One item per transaction, so that the rotation cannot deadlock with a request.
        for primary_key in _stream_primary_keys(table):
            try:
                reencrypt_item(primary_key)
                result.success_count += 1
            except InvalidToken:
                logger.error("Cannot decrypt table=%s primary_key=%s", table.name, primary_key)
                result.failure_count += 1
            db.session.commit()
    return result


def _list_rotation_steps() -> Iterator[tuple[Table, Callable[[PrimaryKey], None]]]:
    for table in Base.metadata.sorted_tables:
        if columns := [column for column in table.columns if isinstance(column.type, Encrypted)]:
            yield table, partial(_reencrypt_row, table, columns)
    yield Base.metadata.tables[StoredFile.__tablename__], _reencrypt_file


def _reencrypt_row(table: Table, columns: list[Column[Any]], primary_key: PrimaryKey) -> None:
    is_target = tuple_(*table.primary_key) == tuple(primary_key)
    row = db.session.execute(select(*columns).where(is_target).with_for_update()).first()
    if row is not None:
        db.session.execute(update(table).where(is_target).values(row._asdict()))


def _reencrypt_file(primary_key: PrimaryKey) -> None:
    user_id, key = primary_key
    storage = get_services().file_storage
    lock_user_if_present(user_id)
    if ciphertext := storage.read_file(user_id, key):
        storage.write_file(user_id, key, get_cipher().rotate(ciphertext))


def _stream_primary_keys(table: Table) -> Iterator[PrimaryKey]:
    # The cursor has its own connection, because a commit of the session would close it.
    with db.engine.connect() as connection:
        yield from connection.execute(select(*table.primary_key).execution_options(yield_per=1000))

"""Re-encrypts stored data with the first of ENCRYPTION_KEYS, while the server keeps running."""

from collections.abc import Iterator, Sequence
from typing import Any

from sqlalchemy import Table, select, tuple_, update

from heirwell.auth.users import lock_user_if_present
from heirwell.database import Base, db
from heirwell.encryption import Encrypted, get_cipher
from heirwell.files.models import StoredFile
from heirwell.services import get_services


def reencrypt_rows() -> int:
    """Rewrite every row that has an Encrypted column, and return the row count."""
    return sum(_reencrypt_table(table) for table in Base.metadata.sorted_tables)


def reencrypt_files() -> int:
    """Rewrite every stored file, and return the file count."""
    storage = get_services().file_storage
    file_count = 0
    for user_id, key in _stream_primary_keys(Base.metadata.tables[StoredFile.__tablename__]):
        lock_user_if_present(user_id)
        if ciphertext := storage.read_file(user_id, key):
            storage.write_file(user_id, key, get_cipher().rotate(ciphertext))
            file_count += 1
        db.session.commit()
    return file_count


def _reencrypt_table(table: Table) -> int:
    columns = [column for column in table.columns if isinstance(column.type, Encrypted)]
    if not columns:
        return 0
    row_count = 0
    # One row per transaction, so that the rotation cannot deadlock with a request.
    for primary_key in _stream_primary_keys(table):
        is_target = tuple_(*table.primary_key) == tuple(primary_key)
        row = db.session.execute(select(*columns).where(is_target).with_for_update()).first()
        if row is not None:
            db.session.execute(update(table).where(is_target).values(row._asdict()))
            row_count += 1
        db.session.commit()
    return row_count


def _stream_primary_keys(table: Table) -> Iterator[Sequence[Any]]:
    # The cursor has its own connection, because a commit of the session would close it.
    with db.engine.connect() as connection:
        yield from connection.execute(select(*table.primary_key).execution_options(yield_per=1000))

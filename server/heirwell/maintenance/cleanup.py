from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, exists, or_, select, update

from heirwell.auth.codes import delete_expired_codes
from heirwell.auth.sessions import delete_expired_sessions
from heirwell.auth.users import lock_user_if_present
from heirwell.clock import get_current_time
from heirwell.database import acquire_advisory_lock, db
from heirwell.files.models import StoredFile
from heirwell.monitoring.links import delete_expired_links
from heirwell.records.models import Document, SignedCopy
from heirwell.services import get_services

UNREFERENCED_FILE_LIFETIME = timedelta(days=30)

IS_FILE_REFERENCED = or_(
    exists().where(Document.user_id == StoredFile.user_id, Document.pdf_file_key == StoredFile.key),
    exists().where(
        SignedCopy.user_id == StoredFile.user_id, SignedCopy.pdf_file_key == StoredFile.key
    ),
)


def delete_expired_data() -> int:
    """Delete expired rows, then files in one transaction per user. Return the file count."""
    # Two workers could otherwise update the same rows in different orders and deadlock.
    acquire_advisory_lock("delete_expired_data")
    delete_expired_codes()
    delete_expired_sessions()
    delete_expired_links()
    _mark_unreferenced_files()
    user_ids = db.session.scalars(
        select(StoredFile.user_id).where(_build_expiry_condition()).distinct()
    ).all()
    db.session.commit()

    file_count = 0
    for user_id in user_ids:
        file_count += _delete_expired_files(user_id)
        db.session.commit()
    return file_count


def _mark_unreferenced_files() -> None:
    is_marked = StoredFile.unreferenced_since.is_not(None)
    newly_referenced = update(StoredFile).where(is_marked, IS_FILE_REFERENCED)
    newly_unreferenced = update(StoredFile).where(~is_marked, ~IS_FILE_REFERENCED)
    db.session.execute(newly_referenced.values(unreferenced_since=None))
    db.session.execute(newly_unreferenced.values(unreferenced_since=get_current_time()))


def _delete_expired_files(user_id: UUID) -> int:
    # Under the lock, no save or upload can use a key between the check and the removal.
    lock_user_if_present(user_id)
    statement = delete(StoredFile).where(StoredFile.user_id == user_id, _build_expiry_condition())
    keys = db.session.scalars(statement.returning(StoredFile.key)).all()
    for key in keys:
        get_services().file_storage.delete_file(user_id, key)
    return len(keys)


def _build_expiry_condition() -> ColumnElement[bool]:
    cutoff = get_current_time() - UNREFERENCED_FILE_LIFETIME
    return (StoredFile.unreferenced_since < cutoff) & ~IS_FILE_REFERENCED

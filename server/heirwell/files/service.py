from uuid import UUID

from sqlalchemy import func, select

from heirwell.auth.users import lock_user
from heirwell.database import db
from heirwell.encryption import get_cipher
from heirwell.errors import ApiError, ErrorCode
from heirwell.files.models import StoredFile
from heirwell.services import get_services

MAX_PDF_BYTES = 10_000_000
MAX_FILE_COUNT = 500
PDF_SIGNATURE = b"%PDF-"


def store_pdf(user_id: UUID, key: str, content: bytes) -> None:
    if len(content) > MAX_PDF_BYTES:
        raise ApiError(ErrorCode.PAYLOAD_TOO_LARGE)
    if not content.startswith(PDF_SIGNATURE):
        raise ApiError(ErrorCode.INVALID_REQUEST, "The body is not a PDF.")

    # The lock also prevents a write after a concurrent deletion of the account.
    lock_user(user_id)
    other_files = select(func.count()).where(StoredFile.user_id == user_id, StoredFile.key != key)
    if db.session.scalars(other_files).one() >= MAX_FILE_COUNT:
        message = f"An account holds at most {MAX_FILE_COUNT} files."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)

    db.session.merge(StoredFile(user_id=user_id, key=key, unreferenced_since=None))
    db.session.flush()
    get_services().file_storage.write_file(user_id, key, get_cipher().encrypt(content))


def load_pdf(user_id: UUID, key: str) -> bytes:
    ciphertext = get_services().file_storage.read_file(user_id, key)
    if ciphertext is None:
        raise ApiError(ErrorCode.NOT_FOUND)
    return get_cipher().decrypt(ciphertext)

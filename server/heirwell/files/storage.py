from collections.abc import Iterator
from contextlib import contextmanager
from typing import Protocol
from uuid import UUID


class StorageError(Exception):
    """The file storage could not complete an operation."""


class FileStorage(Protocol):
    """Stores bytes by user and key. Every method raises StorageError on failure."""

    def write_file(self, user_id: UUID, key: str, content: bytes) -> None:
        """Create or replace the file, atomically and durably."""

    def read_file(self, user_id: UUID, key: str) -> bytes | None:
        """Return the content, or None when the file does not exist."""

    def delete_file(self, user_id: UUID, key: str) -> None:
        """Delete the file if it exists."""

    def delete_user_files(self, user_id: UUID) -> None:
        """Delete every file of `user_id`."""


@contextmanager
def translate_errors(*error_types: type[Exception]) -> Iterator[None]:
    """Raise StorageError in place of any of `error_types`."""
    try:
        yield
    except error_types as error:
        raise StorageError from error

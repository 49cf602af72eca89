import os
import shutil
from pathlib import Path
from uuid import UUID, uuid4

from heirwell.files.storage import translate_errors


class FilesystemStorage:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    @translate_errors(OSError)
    def write_file(self, user_id: UUID, key: str, content: bytes) -> None:
        directory = self._get_user_directory(user_id)
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        # Callers hold the user's lock, so any temporary file is from a killed process.
        for stale_path in directory.glob("*.tmp"):
            stale_path.unlink()
        temporary_path = directory / f"{uuid4()}.tmp"
        try:
            temporary_path.write_bytes(content)
            _flush_to_disk(temporary_path)
            temporary_path.replace(directory / key)
        finally:
            temporary_path.unlink(missing_ok=True)
        _flush_to_disk(directory)
        _flush_to_disk(self._root_directory)

    @translate_errors(OSError)
    def read_file(self, user_id: UUID, key: str) -> bytes | None:
        try:
            return (self._get_user_directory(user_id) / key).read_bytes()
        except FileNotFoundError:
            return None

    @translate_errors(OSError)
    def delete_file(self, user_id: UUID, key: str) -> None:
        (self._get_user_directory(user_id) / key).unlink(missing_ok=True)

    @translate_errors(OSError)
    def delete_user_files(self, user_id: UUID) -> None:
        directory = self._get_user_directory(user_id)
        if directory.exists():
            shutil.rmtree(directory)

    def _get_user_directory(self, user_id: UUID) -> Path:
        return self._root_directory / str(user_id)


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)

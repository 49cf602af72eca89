"""The sync rules: which write wins, and what a pull returns."""

from datetime import datetime
from uuid import UUID

from heirwell.auth.users import lock_user
from heirwell.clock import get_current_time
from heirwell.errors import ApiError, ErrorCode, InvalidFieldError
from heirwell.live_updates.signals import announce_record_change
from heirwell.records.changes import Change, ChangePage, RecordData, RecordKey
from heirwell.records.enums import RecordType
from heirwell.records.models import RecordRow
from heirwell.records.rows import count_rows, delete_row, load_rows, write_row
from heirwell.records.versions import (
    Version,
    VersionIndex,
    find_versions,
    list_versions,
    write_version,
)

PAGE_SIZE = 200
MAX_RECORD_COUNTS = {
    RecordType.ASSET: 500,
    RecordType.BENEFICIARY: 250,
    RecordType.SIGNED_COPY: 500,
}
# Their ids are fixed and a tombstone is permanent, so a delete would block every later save.
UNDELETABLE_TYPES = {RecordType.PROFILE, RecordType.DOCUMENT}


def save_record(key: RecordKey, updated_at: datetime, data: RecordData) -> Change:
    """Store `data` unless a delete or a save at least as recent is stored. Return the winner."""
    lock_user(key.user_id)
    updated_at = _clamp_to_present(updated_at)
    beneficiary_ids = [allocation["beneficiary_id"] for allocation in data.get("allocations", [])]
    versions = find_versions(key.user_id, [key.id, *beneficiary_ids])
    stored_version = versions.get((key.type, key.id))
    if stored_version is None:
        _enforce_record_limit(key)
    elif stored_version.is_deleted or stored_version.updated_at >= updated_at:
        return _load_changes(key.user_id, [stored_version])[0]

    if key.type is RecordType.ASSET:
        data = {**data, "allocations": _filter_live_allocations(data["allocations"], versions)}
    write_row(key, data)
    return _publish_change(key, updated_at, data)


def delete_record(key: RecordKey, updated_at: datetime) -> Change:
    """Replace the record with a tombstone, whatever its stamp, and return the tombstone."""
    if key.type in UNDELETABLE_TYPES:
        raise InvalidFieldError("type", f"A {key.type} record cannot be deleted.")
    lock_user(key.user_id)
    stored_version = find_versions(key.user_id, [key.id]).get((key.type, key.id))
    if stored_version is not None and stored_version.is_deleted:
        return _build_change(stored_version, None)

    delete_row(key)
    return _publish_change(key, _clamp_to_present(updated_at), None)


def list_changes(user_id: UUID, since_revision: int) -> ChangePage:
    # The lock keeps a write from committing between the query for versions and those for rows.
    lock_user(user_id)
    versions = list_versions(user_id, since_revision, limit=PAGE_SIZE + 1)
    changes = _load_changes(user_id, versions[:PAGE_SIZE])
    revision = changes[-1].revision if changes else since_revision
    return ChangePage(changes, revision, has_more=len(versions) > PAGE_SIZE)


def _clamp_to_present(updated_at: datetime) -> datetime:
    # A future stamp from a device with a wrong clock would beat every later edit.
    return min(updated_at, get_current_time())


def _enforce_record_limit(key: RecordKey) -> None:
    max_count = MAX_RECORD_COUNTS.get(key.type)
    if max_count is not None and count_rows(key.user_id, key.type) >= max_count:
        message = f"An account holds at most {max_count} {key.type} records."
        raise ApiError(ErrorCode.LIMIT_EXCEEDED, message)


def _filter_live_allocations(
    allocations: list[RecordData], versions: VersionIndex
) -> list[RecordData]:
    """Drop the allocations of deleted beneficiaries, and refuse those of unknown ones."""
    live_allocations = []
    for index, allocation in enumerate(allocations):
        beneficiary = versions.get((RecordType.BENEFICIARY, allocation["beneficiary_id"]))
        if beneficiary is None:
            field_path = f"data.allocations.{index}.beneficiaryId"
            raise InvalidFieldError(field_path, "The beneficiary does not exist.")
        if not beneficiary.is_deleted:
            live_allocations.append(allocation)
    return live_allocations


def _publish_change(key: RecordKey, updated_at: datetime, data: RecordData | None) -> Change:
    revision = write_version(key, updated_at, is_deleted=data is None)
    announce_record_change(key.user_id)
    return Change(key.type, key.id, revision, updated_at, data)


def _load_changes(user_id: UUID, versions: list[Version]) -> list[Change]:
    rows: dict[tuple[RecordType, str], RecordRow] = {}
    for record_type in RecordType:
        ids = [version.id for version in versions if version.type is record_type]
        rows |= {(record_type, row.id): row for row in load_rows(user_id, record_type, ids)}
    return [
        _build_change(version, None if version.is_deleted else rows[version.type, version.id])
        for version in versions
    ]


def _build_change(version: Version, row: RecordRow | None) -> Change:
    return Change(version.type, version.id, version.revision, version.updated_at, row)

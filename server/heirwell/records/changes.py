from dataclasses import dataclass
from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from heirwell.records.enums import RecordType
from heirwell.records.models import RecordRow

RecordData = dict[str, Any]


class RecordKey(NamedTuple):
    user_id: UUID
    type: RecordType
    id: str


@dataclass(frozen=True)
class Change:
    type: RecordType
    id: str
    revision: int
    updated_at: datetime
    # None for a tombstone.
    data: RecordData | RecordRow | None


@dataclass(frozen=True)
class ChangePage:
    changes: list[Change]
    revision: int
    has_more: bool

from uuid import uuid4

from sqlalchemy import insert, literal, select

from heirwell.auth.models import User
from heirwell.clock import get_current_time
from heirwell.database import db
from heirwell.records.enums import RecordType
from heirwell.records.models import RecordVersion


def advance_revisions() -> None:
    """Move every user's revision past any cursor that a device took before a restore.

    A device whose cursor is ahead of the restored data would skip the next changes. The new
    revision belongs to the tombstone of an unused id, so no device replaces a record that it holds.
    """
    now = get_current_time()
    tombstone = {
        "type": RecordType.ASSET.value,
        "id": str(uuid4()),
        # Epoch milliseconds also exceed the revisions that followed an earlier restore.
        "revision": int(now.timestamp() * 1000),
        "updated_at": now,
        "is_deleted": True,
    }
    rows = select(User.id, *map(literal, tombstone.values()))
    db.session.execute(insert(RecordVersion).from_select(["user_id", *tombstone], rows))

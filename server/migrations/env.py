"""Alembic's entry point. Flask-Migrate runs it inside an application context."""

from typing import Any, Literal

from alembic import context
from sqlalchemy import Enum

from heirwell.database import Base, db
from heirwell.encryption import Encrypted


def render_storage_type(item_type: str, item: Any, _context: Any) -> str | Literal[False]:
    """Render the storage type of a column, so that migrations do not depend on the models."""
    if item_type == "type" and isinstance(item, Encrypted):
        return "sa.Text()"
    if item_type == "type" and isinstance(item, Enum):
        return f"sa.String({item.length})"
    return False


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=Base.metadata, render_item=render_storage_type)
    with context.begin_transaction():
        context.run_migrations()

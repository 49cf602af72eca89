from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from heirwell.auth.models import UserId
from heirwell.database import Base


class StoredFile(Base):
    __tablename__ = "files"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # When the cleanup first found that no record refers to the file.
    unreferenced_since: Mapped[datetime | None]

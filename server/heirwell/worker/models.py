from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from heirwell.database import Base


class JobName(StrEnum):
    REPLIES = auto()
    MONITORS = auto()
    OUTBOX = auto()
    CLEANUP = auto()


class JobRun(Base):
    """The last run of a job that any worker finished without an error."""

    __tablename__ = "job_runs"

    name: Mapped[JobName] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]

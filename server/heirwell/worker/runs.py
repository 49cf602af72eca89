from datetime import datetime

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from heirwell.clock import get_current_time
from heirwell.database import db
from heirwell.worker.models import JobName, JobRun


def record_run(name: JobName) -> None:
    values = {"finished_at": get_current_time()}
    statement = insert(JobRun).values(name=name, **values)
    db.session.execute(statement.on_conflict_do_update(index_elements=[JobRun.name], set_=values))


def load_last_run_times() -> dict[JobName, datetime | None]:
    run_times = {run.name: run.finished_at for run in db.session.scalars(select(JobRun))}
    return {name: run_times.get(name) for name in JobName}

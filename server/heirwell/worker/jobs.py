import logging
import threading
from collections.abc import Callable
from dataclasses import dataclass, field
from datetime import timedelta

from apscheduler.schedulers.background import BackgroundScheduler
from flask import Flask

from heirwell.clock import get_current_time
from heirwell.database import db
from heirwell.maintenance.cleanup import delete_expired_data
from heirwell.monitoring.job import advance_due_monitors
from heirwell.monitoring.replies import read_replies
from heirwell.notifications.delivery import deliver_due_messages, shutdown_requested
from heirwell.services import get_services
from heirwell.worker.models import JobName
from heirwell.worker.runs import record_run

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class Job:
    name: JobName
    function: Callable[[], object]
    interval: timedelta
    # A run skips the rows that another run holds, so `run_all_jobs` waits for a scheduled run.
    lock: threading.Lock = field(default_factory=threading.Lock)


def _check_mail_and_advance_monitors() -> None:
    # A mail outage fails the run, so that grace does not elapse while no reminder can be sent.
    with get_services().mail_sender.open_connection() as connection:
        connection.connect()
    advance_due_monitors()


# In this order, one pass of `run_all_jobs` also sends every message that it queues.
JOBS = [
    Job(JobName.REPLIES, read_replies, timedelta(minutes=1)),
    Job(JobName.MONITORS, _check_mail_and_advance_monitors, timedelta(hours=1)),
    Job(JobName.OUTBOX, deliver_due_messages, timedelta(seconds=5)),
    Job(JobName.CLEANUP, delete_expired_data, timedelta(days=1)),
]


def start_scheduler(app: Flask) -> BackgroundScheduler:
    """Run each job now and then at its interval, in background threads."""
    # APScheduler warns at every interval that a long outbox run overlaps.
    logging.getLogger("apscheduler.scheduler").setLevel(logging.ERROR)
    scheduler = BackgroundScheduler(timezone="UTC")
    for job in JOBS:
        scheduler.add_job(
            _run_scheduled_job,
            "interval",
            args=[app, job],
            seconds=job.interval.total_seconds(),
            # By default the first run is one interval away, and a late run is skipped.
            next_run_time=get_current_time(),
            misfire_grace_time=None,
        )
    scheduler.start()
    return scheduler


def stop_scheduler(scheduler: BackgroundScheduler) -> None:
    """Wait for the running jobs. The outbox stops after its current batch."""
    shutdown_requested.set()
    scheduler.shutdown()


def run_all_jobs(app: Flask) -> None:
    for job in JOBS:
        _run_job(app, job)


def _run_scheduled_job(app: Flask, job: Job) -> None:
    try:
        _run_job(app, job)
    except Exception:
        logger.exception("Job %s failed and runs again in %s", job.name, job.interval)


def _run_job(app: Flask, job: Job) -> None:
    with job.lock, app.app_context():
        job.function()
        record_run(job.name)
        db.session.commit()

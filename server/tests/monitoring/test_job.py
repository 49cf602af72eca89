from datetime import UTC, datetime

import pytest

from heirwell.auth.models import User
from heirwell.database import db
from heirwell.monitoring import job
from heirwell.monitoring.models import Verifier
from heirwell.monitoring.state_machine import MonitorSnapshot, MonitorState
from heirwell.monitoring.store import save_monitors
from heirwell.worker.jobs import run_all_jobs
from tests.support.monitoring import PLANNER, VERIFIER
from tests.support.queries import count_queries

PAST_TIME = datetime(2029, 1, 1, tzinfo=UTC)


def create_due_monitors(app, indexes):
    """Alternate between a monitor that is due a reminder and one that is due a request."""
    with app.app_context():
        for index in indexes:
            user = User(auth_provider="email", email=f"planner{index}@example.com")
            db.session.add(user)
            db.session.flush()
            state = MonitorState.AWAITING_CONFIRMATION if index % 2 else MonitorState.ACTIVE
            monitor = MonitorSnapshot(
                user.id,
                state,
                next_due=PAST_TIME,
                grace_ends_at=PAST_TIME,
                next_action_at=PAST_TIME,
            )
            save_monitors([monitor])
            db.session.add(Verifier(user_id=user.id, sort_index=0, name="Ana", email=VERIFIER))
        db.session.commit()


def count_job_queries(app):
    with app.app_context():
        return count_queries(job.advance_due_monitors)


@pytest.fixture
def faulty_monitor(active_monitor, monkeypatch):
    """Due now, and composing its reminder raises."""
    compose_reminder = job.compose_reminder

    def compose_or_raise(planner_name, url):
        if planner_name == "Elena Rivera":
            raise ValueError
        return compose_reminder(planner_name, url)

    monkeypatch.setattr(job, "compose_reminder", compose_or_raise)
    active_monitor.advance_clock(days=30)
    return active_monitor


def test_query_count_is_independent_of_the_batch_size(app):
    create_due_monitors(app, range(2))
    small_batch_count = count_job_queries(app)
    create_due_monitors(app, range(2, 30))

    assert (small_batch_count, count_job_queries(app)) == (8, 8)


def test_run_advances_every_batch(app, inbox, monkeypatch):
    monkeypatch.setattr(job, "BATCH_SIZE", 2)
    create_due_monitors(app, range(5))

    run_all_jobs(app)

    assert len([message for message in inbox.messages if message.to != VERIFIER]) == 5


def test_delivery_resumes_after_a_batch_exceeds_its_time_limit(app, inbox, monkeypatch):
    monkeypatch.setattr("heirwell.notifications.delivery.MAX_BATCH_SECONDS", 0)
    create_due_monitors(app, [0, 2, 4])

    run_all_jobs(app)

    assert len(inbox.messages) == 3


def test_faulty_monitor_does_not_stop_its_batch(faulty_monitor, app):
    create_due_monitors(app, [0])

    with pytest.raises(job.IncompleteRunError, match="failure_count=1"):
        faulty_monitor.run_jobs()
    faulty_monitor.run_jobs()

    assert faulty_monitor.list_recipients() == ["planner0@example.com"]


def test_faulty_monitor_is_tried_again_by_the_next_run(faulty_monitor, monkeypatch):
    with pytest.raises(job.IncompleteRunError):
        faulty_monitor.run_jobs()
    monkeypatch.undo()

    faulty_monitor.run_jobs_after(hours=1)

    assert faulty_monitor.list_recipients() == [PLANNER]


def test_health_omits_an_incomplete_run(faulty_monitor, app, client):
    with pytest.raises(job.IncompleteRunError):
        run_all_jobs(app)

    assert client.get("/health").json["workerLastRun"]["monitors"] is None


def test_health_reports_the_last_run_of_each_job(app, client, time_machine):
    time_machine.move_to(datetime(2027, 3, 1, tzinfo=UTC), tick=False)

    run_all_jobs(app)

    assert client.get("/health").json["workerLastRun"] == dict.fromkeys(
        ["replies", "monitors", "outbox", "cleanup"], "2027-03-01T00:00:00.000Z"
    )

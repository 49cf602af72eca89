import os
import subprocess
import sys

import pytest

from tests.support.monitoring import PLANNER, VERIFIER, MonitorDriver
from tests.support.processes import SERVER_DIRECTORY, TIMEOUT_SECONDS, wait_until


@pytest.fixture
def due_monitor(device, inbox):
    monitor = MonitorDriver(device, inbox)
    monitor.save_plan()
    monitor.register_device()
    monitor.advance_clock(days=-30)
    monitor.save_settings()
    return monitor


@pytest.fixture
def worker(due_monitor, production_environment, smtp_port):
    environment = {**os.environ, **production_environment, "SMTP_PORT": str(smtp_port)}
    command = [sys.executable, "-m", "heirwell.worker"]
    with subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=environment) as process:
        yield process
        process.kill()


def test_worker_without_a_push_service_reminds_by_email(worker, due_monitor):
    wait_until(lambda: due_monitor.list_messages(PLANNER))

    assert due_monitor.list_recipients() == [VERIFIER, PLANNER]


def test_worker_exits_cleanly_on_sigterm(worker, client):
    wait_until(lambda: all(client.get("/health").json["workerLastRun"].values()))

    worker.terminate()

    assert worker.wait(TIMEOUT_SECONDS) == 0

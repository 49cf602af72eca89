"""The production worker: `python -m heirwell.worker`."""

import logging
import signal
import threading

from heirwell.production import create_production_app
from heirwell.worker.jobs import start_scheduler, stop_scheduler

logger = logging.getLogger("heirwell.worker")


def run_worker() -> None:
    signal_received = threading.Event()
    for signal_number in (signal.SIGINT, signal.SIGTERM):
        signal.signal(signal_number, lambda *_: signal_received.set())

    scheduler = start_scheduler(create_production_app())
    logger.info("Worker started")
    signal_received.wait()
    stop_scheduler(scheduler)
    logger.info("Worker stopped")


run_worker()

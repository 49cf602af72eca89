from dataclasses import replace
from datetime import UTC, datetime

import pytest

from tests.support.monitoring import ANA, CARMEN, ManualClock, MonitorDriver


@pytest.fixture
def services(services):
    return replace(services, clock=ManualClock(datetime(2030, 1, 1, 12, tzinfo=UTC)))


@pytest.fixture
def replace_services(app):
    """Return a function whose keyword arguments replace services of the running app."""

    def apply_overrides(**overrides):
        app.extensions["services"] = replace(app.extensions["services"], **overrides)

    return apply_overrides


@pytest.fixture
def off_monitor(device, inbox):
    driver = MonitorDriver(device, inbox)
    driver.save_plan()
    return driver


@pytest.fixture
def active_monitor(off_monitor, inbox):
    """On since 2030-01-01 with two verifiers, a 30-day interval and 7 days of grace."""
    off_monitor.save_settings(verifiers=[ANA, CARMEN])
    off_monitor.run_jobs()
    inbox.messages.clear()
    return off_monitor


@pytest.fixture
def awaiting_monitor(active_monitor):
    """The verifiers were asked on 2030-02-08."""
    active_monitor.advance_to_state("awaiting_confirmation")
    return active_monitor

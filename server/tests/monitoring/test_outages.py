import pytest

from heirwell.mail import TransientMailError
from heirwell.smtp import SmtpMailSender
from heirwell.worker.jobs import run_all_jobs
from tests.support.device import Device
from tests.support.monitoring import PLANNER, VERIFIER, MonitorDriver


@pytest.fixture
def monitor(active_monitor):
    return active_monitor


def test_restart_on_day_29_keeps_the_due_date(monitor, build_app, inbox):
    monitor.run_jobs_after(days=29)
    restarted = MonitorDriver(Device.sign_in(build_app(), PLANNER), inbox)

    restarted.run_jobs()
    state_on_day_29 = restarted.get_state()
    restarted.run_jobs_after(days=1)

    assert (state_on_day_29, restarted.get_state()) == ("active", "checkin_due")


def test_run_after_an_outage_moves_only_one_state(monitor):
    monitor.run_jobs_after(days=49)

    assert (monitor.get_state(), monitor.list_recipients()) == ("checkin_due", [PLANNER])


def test_reminders_and_the_whole_grace_period_follow_an_outage(monitor):
    monitor.run_jobs_after(days=49)
    monitor.run_jobs_after(hours=1)

    for _ in range(6):
        monitor.run_jobs_after(days=1)
    monitor.run_jobs_after(hours=23)

    assert (len(monitor.list_messages(PLANNER)), monitor.list_messages(VERIFIER)) == (8, [])
    assert monitor.get_monitor()["timeline"]["verifiersAskedAt"] == "2030-02-26T13:00:00.000Z"


@pytest.mark.parametrize("outage_days", [2, 7, 40])
def test_verifiers_are_asked_after_seven_reminders_despite_an_outage_in_grace(monitor, outage_days):
    monitor.advance_to_state("grace")

    for day_count in (outage_days, 1, 1, 1, 1, 1, 1):
        monitor.simulate_outage(days=day_count)
        monitor.run_jobs()

    assert [message.subject for message in monitor.list_messages(PLANNER)] == [
        *["Your Heirwell check-in is overdue"] * 7,
        "We’re asking Ana Ruiz and Carmen Vega about you",
    ]


def test_reminder_after_an_outage_in_grace_names_the_new_date(monitor):
    monitor.advance_to_state("grace")

    monitor.simulate_outage(days=20)
    monitor.run_jobs()

    assert "around February 27." in monitor.list_messages(PLANNER)[-1].text


def test_monitor_does_not_advance_while_the_mail_server_is_down(
    monitor, app, settings, replace_services, closed_port
):
    sender = SmtpMailSender(settings.model_copy(update={"smtp_port": closed_port}))
    replace_services(mail_sender=sender)
    monitor.advance_clock(days=30)

    with pytest.raises(TransientMailError):
        run_all_jobs(app)

    assert monitor.get_state() == "active"

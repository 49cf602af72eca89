from contextlib import nullcontext

import pytest

from heirwell.mail import TransientMailError
from heirwell.notifications.push import RejectingPushSender
from tests.support.commands import run_command
from tests.support.monitoring import BENEFICIARY, PHONE, PLANNER, VERIFIER


class FailingMailSender:
    def __init__(self):
        self.attempts = []

    def open_connection(self):
        return nullcontext(self)

    def send_mail(self, mail):
        self.attempts.append(mail)
        raise TransientMailError


@pytest.fixture
def monitor(awaiting_monitor):
    return awaiting_monitor


def get_failed_count(client):
    return client.get("/health").json["failedMessageCount"]


def test_every_email_has_one_recipient_and_both_parts(monitor, smtp_sink):
    monitor.confirm_and_deliver()

    structures = {
        (len(message["To"].addresses), *(part.get_content_type() for part in message.iter_parts()))
        for message in smtp_sink.parsed_messages
    }
    assert structures == {(1, "text/plain", "text/html")}


def test_notices_precede_messages_to_planners(monitor, inbox):
    monitor.confirm_and_deliver()

    assert inbox.messages[-1].to == PLANNER


def test_transient_failure_is_sent_by_the_retry(monitor, smtp_sink):
    smtp_sink.refusals[BENEFICIARY] = "451 Try later"
    monitor.confirm_and_deliver()
    assert monitor.get_log() == {"leo": ("email", "sent"), "mia": ("email", "queued")}

    smtp_sink.refusals.clear()
    monitor.run_jobs_after(minutes=10)

    assert monitor.get_log()["mia"] == ("email", "sent")


def test_health_counts_a_message_that_awaits_its_retry(monitor, smtp_sink, client):
    smtp_sink.refusals[BENEFICIARY] = "451 Try later"

    monitor.confirm_and_deliver()

    assert client.get("/health").json["retryingMessageCount"] == 1


def test_failure_is_retried_three_times_in_a_day_under_one_message_id(monitor, replace_services):
    sender = FailingMailSender()
    replace_services(mail_sender=sender)

    monitor.confirm_and_deliver()
    for _ in range(24):
        monitor.run_jobs_after(hours=1)

    [entry] = [
        item for item in monitor.get_monitor()["notificationLog"] if item["beneficiaryId"] == "mia"
    ]
    message_ids = [mail.message_id for mail in sender.attempts if mail.recipient == BENEFICIARY]
    assert message_ids == [f"<{entry['id']}@heirwell.example.com>"] * 4
    assert entry["status"] == "failed"


def test_permanent_refusal_fails_without_a_retry(monitor, smtp_sink, client):
    smtp_sink.refusals[BENEFICIARY] = "550 No such user"

    monitor.confirm_and_deliver()

    assert (monitor.get_log()["mia"], get_failed_count(client)) == (("email", "failed"), 1)


@pytest.mark.parametrize("refusal", ["451 Try later", "550 No such user"])
def test_failed_email_falls_back_to_sms(monitor, smtp_sink, refusal):
    monitor.save_beneficiary("mia", phone=PHONE)
    smtp_sink.refusals[BENEFICIARY] = refusal

    monitor.confirm_and_deliver()
    monitor.exhaust_retries()

    assert (monitor.get_log()["mia"], len(monitor.list_messages(PHONE))) == (("sms", "sent"), 1)


def test_sent_email_is_not_followed_by_an_sms(monitor):
    monitor.save_beneficiary("mia", phone=PHONE)

    monitor.confirm_and_deliver()
    monitor.exhaust_retries()

    assert monitor.list_messages(PHONE) == []


def test_requeue_command_sends_only_the_failed_messages(monitor, smtp_sink, app, inbox):
    smtp_sink.refusals[BENEFICIARY] = "550 No such user"
    monitor.confirm_and_deliver()
    smtp_sink.refusals.clear()
    inbox.messages.clear()

    output = run_command(app, "requeue-failed-messages")
    monitor.run_jobs()

    assert (output, monitor.list_recipients()) == ("Messages requeued: 1\n", [BENEFICIARY])


def test_failed_request_cannot_be_requeued_after_a_check_in(active_monitor, smtp_sink, app):
    smtp_sink.refusals[VERIFIER] = "550 No such user"
    active_monitor.advance_to_state("awaiting_confirmation")

    active_monitor.post_check_in()

    assert run_command(app, "requeue-failed-messages") == "Messages requeued: 0\n"


def test_undecryptable_message_fails_without_blocking_the_others(monitor, database):
    monitor.post_confirmation()
    database.exec_driver_sql(
        "UPDATE outbox_messages SET envelopes = 'corrupt', next_attempt_at = '2000-01-01' "
        "WHERE id = (SELECT id FROM notification_logs WHERE beneficiary_id = 'mia')"
    )

    monitor.run_jobs()
    monitor.exhaust_retries()

    assert monitor.get_log() == {"leo": ("email", "sent"), "mia": ("email", "failed")}


def test_request_fails_visibly_after_the_gateway_is_removed(
    active_monitor, replace_services, client
):
    active_monitor.save_settings(verifiers=[{"name": "Ana Ruiz", "phone": PHONE}])
    active_monitor.run_jobs()
    replace_services(sms_sender=None)

    active_monitor.advance_to_state("awaiting_confirmation")

    assert get_failed_count(client) == 1
    assert active_monitor.get_monitor()["missingPrerequisites"] == ["verifier"]


def test_rejected_push_beside_an_email_is_no_failure(active_monitor, replace_services, client):
    active_monitor.register_device()
    replace_services(push_sender=RejectingPushSender())

    active_monitor.advance_to_state("grace")

    assert get_failed_count(client) == 0

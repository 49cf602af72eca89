from tests.support.monitoring import ANA, CARMEN, PHONE, SECOND_VERIFIER, VERIFIER
from tests.support.responses import get_error


def test_new_verifier_gets_an_introduction_without_a_link(off_monitor):
    off_monitor.save_settings()
    off_monitor.run_jobs()

    [message] = off_monitor.list_messages(VERIFIER)
    assert message.subject == "Elena Rivera named you as someone they trust"
    assert "http" not in message.text + message.html


def test_known_verifier_is_not_introduced_again(active_monitor):
    active_monitor.save_settings(enabled=False, verifiers=[ANA, CARMEN])
    active_monitor.save_settings(verifiers=[CARMEN, {**ANA, "name": "Ana R.", "phone": PHONE}])
    active_monitor.run_jobs()

    assert active_monitor.list_recipients() == []


def test_verifier_is_not_introduced_while_monitoring_is_off(off_monitor):
    off_monitor.save_settings()
    off_monitor.save_settings(enabled=False)
    off_monitor.run_jobs()

    assert off_monitor.list_recipients() == []


def test_cancelled_introduction_is_sent_when_monitoring_is_back_on(off_monitor):
    for enabled in (True, False, True):
        off_monitor.save_settings(enabled=enabled)
    off_monitor.run_jobs()

    assert off_monitor.list_recipients() == [VERIFIER]


def test_check_in_keeps_an_unsent_introduction(off_monitor):
    off_monitor.save_settings()
    off_monitor.post_check_in()
    off_monitor.run_jobs()

    assert off_monitor.list_recipients() == [VERIFIER]


def test_replaced_verifier_gets_no_unsent_introduction(off_monitor):
    off_monitor.save_settings(verifiers=[ANA])
    off_monitor.save_settings(verifiers=[CARMEN])
    off_monitor.run_jobs()

    assert off_monitor.list_recipients() == [SECOND_VERIFIER]


def test_planner_sees_which_introduction_was_refused(off_monitor, smtp_sink):
    smtp_sink.refusals[VERIFIER] = "550 No such user"
    off_monitor.save_settings(verifiers=[ANA, CARMEN])
    off_monitor.run_jobs()

    verifiers = off_monitor.get_monitor()["verifiers"]
    assert [verifier["introductionStatus"] for verifier in verifiers] == ["failed", "sent"]


def test_eleventh_introduction_in_a_day_is_refused(off_monitor):
    for index in range(10):
        off_monitor.save_settings(verifiers=[{"name": "Ana", "email": f"ana{index}@example.com"}])
        off_monitor.run_jobs()

    assert get_error(off_monitor.put_settings()) == (429, "verifier_limit_reached")


def test_save_replaces_a_failed_introduction(off_monitor, smtp_sink, client):
    smtp_sink.refusals[VERIFIER] = "550 No such user"
    off_monitor.save_settings()
    off_monitor.run_jobs()

    [verifier] = off_monitor.save_settings()["verifiers"]

    assert verifier["introductionStatus"] == "queued"
    assert client.get("/health").json["failedMessageCount"] == 0

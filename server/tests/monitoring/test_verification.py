import pytest

from tests.support.monitoring import ANA, CARMEN, PHONE, PLANNER, SECOND_VERIFIER, VERIFIER
from tests.support.responses import get_error


@pytest.fixture
def monitor(awaiting_monitor):
    return awaiting_monitor


def test_end_of_grace_asks_the_verifiers_and_tells_the_planner(monitor):
    assert monitor.get_state() == "awaiting_confirmation"
    assert monitor.list_recipients() == [VERIFIER, SECOND_VERIFIER, PLANNER]


def test_request_is_repeated_after_seven_days(monitor, inbox):
    inbox.messages.clear()

    monitor.run_jobs_after(days=7)

    assert monitor.list_recipients() == [VERIFIER, SECOND_VERIFIER, PLANNER]


def test_denial_returns_monitor_to_active(monitor):
    monitor.post_denial()

    body = monitor.get_monitor()
    assert (body["state"], body["nextDue"]) == ("active", "2030-03-10T12:00:00.000Z")


def test_denial_contacts_only_the_planner(monitor, inbox):
    monitor.post_denial()
    inbox.messages.clear()

    monitor.run_jobs()

    assert (monitor.list_recipients(), monitor.get_log()) == ([PLANNER], {})


def test_confirmation_in_any_letter_case_triggers(monitor):
    monitor.post_confirmation(text=" confirm ")

    body = monitor.get_monitor()
    assert (body["state"], body["triggeredAt"]) == ("triggered", "2030-02-08T12:00:00.000Z")


def test_planner_sees_who_confirmed(monitor):
    monitor.post_confirmation()

    body = monitor.get_monitor()
    assert body["confirmedBy"] == "Ana Ruiz"
    assert [item["response"] for item in body["verifiers"]] == ["confirmed_deceased", "none"]


def test_confirmation_needs_the_typed_word(monitor):
    responses = [monitor.post_confirmation(text=text) for text in ("", "yes", "do not confirm")]

    assert [response.status_code for response in responses] == [422, 422, 422]
    assert monitor.get_state() == "awaiting_confirmation"


def test_mail_scanner_leaves_the_links_working(monitor, client):
    for recipient in (VERIFIER, PLANNER):
        for method in ("HEAD", "GET", "POST"):
            client.open(monitor.find_link(recipient), method=method)

    assert monitor.get_state() == "awaiting_confirmation"
    assert monitor.post_denial().status_code == 200


def test_check_in_token_cannot_confirm(monitor):
    path = monitor.find_link(PLANNER).replace("/check-in/", "/verify/")

    assert monitor.post_confirmation(path).status_code == 404


def test_used_link_cannot_confirm(monitor):
    monitor.post_denial()

    assert "We already have your answer" in monitor.post_confirmation().text
    assert monitor.get_state() == "active"


def test_expired_link_cannot_confirm(monitor):
    monitor.advance_clock(days=30)

    assert "This link has expired" in monitor.post_confirmation().text
    assert monitor.get_state() == "awaiting_confirmation"


@pytest.mark.parametrize(
    "end_round",
    [
        lambda monitor: monitor.post_check_in(),
        lambda monitor: monitor.post_denial(monitor.find_link(SECOND_VERIFIER)),
        lambda monitor: monitor.save_settings(enabled=False, verifiers=[ANA, CARMEN]),
        lambda monitor: monitor.save_settings(verifiers=[CARMEN]),
    ],
    ids=["check-in", "denial", "turned off", "verifier removed"],
)
def test_end_of_the_round_voids_an_open_link(monitor, end_round):
    end_round(monitor)

    assert "We no longer need an answer" in monitor.post_confirmation().text
    assert monitor.get_monitor()["triggeredAt"] is None


def test_link_of_an_earlier_round_cannot_confirm_in_a_later_one(monitor):
    earlier_path = monitor.find_link(VERIFIER)
    monitor.post_check_in()
    monitor.advance_to_state("awaiting_confirmation")

    assert "We no longer need an answer" in monitor.post_confirmation(earlier_path).text


def test_denial_after_the_trigger_changes_nothing(monitor):
    monitor.post_confirmation()

    response = monitor.post_denial(monitor.find_link(SECOND_VERIFIER))

    assert (response.status_code, monitor.get_state()) == (410, "triggered")


def test_check_in_cannot_undo_the_trigger(monitor):
    monitor.post_confirmation()

    assert get_error(monitor.post_check_in()) == (409, "monitor_triggered")


def test_turning_off_cannot_undo_the_trigger(monitor):
    monitor.post_confirmation()

    assert get_error(monitor.put_settings(enabled=False)) == (409, "monitor_triggered")


def test_phone_only_verifier_confirms_from_an_sms(active_monitor):
    active_monitor.save_settings(verifiers=[{"name": "Ana Ruiz", "phone": PHONE}])
    active_monitor.advance_to_state("awaiting_confirmation")

    active_monitor.post_confirmation(active_monitor.find_link(PHONE))

    assert active_monitor.get_state() == "triggered"


def test_page_names_the_planner_and_nothing_from_the_plan(monitor, client):
    page = client.get(monitor.find_link(VERIFIER)).text

    words = ["Elena Rivera", "Mia", "Leo", "House", "Carmen"]
    assert [word for word in words if word in page] == ["Elena Rivera"]


def test_page_keeps_its_address_private(monitor, client):
    headers = client.get(monitor.find_link(VERIFIER)).headers

    assert headers["Cache-Control"] == "no-store"
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex"
    assert headers["Content-Security-Policy"].startswith("default-src 'none';")


@pytest.mark.parametrize("path", ["/verify/unknown", "/check-in/%00", "/notice/%ff"])
def test_unknown_link_gets_a_page(client, path):
    response = client.get(path)

    assert (response.status_code, response.mimetype) == (404, "text/html")


def test_database_outage_gets_a_page(build_app, unreachable_database_url):
    response = build_app(database_url=unreachable_database_url).test_client().post("/verify/1")

    assert (response.status_code, response.mimetype) == (503, "text/html")

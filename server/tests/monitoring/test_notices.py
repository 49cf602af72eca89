import pytest

from tests.support.builders import build_profile
from tests.support.monitoring import BENEFICIARY, PHONE, PLANNER, SECOND_BENEFICIARY, extract_path

PRIVATE_WORDS = ["Leo", "Sailboat", "37.5", "7351924", "Summit Bank", "Private note", "Ana"]


@pytest.fixture
def monitor(awaiting_monitor):
    return awaiting_monitor


def get_preview(monitor, beneficiary_id):
    notices = monitor.device.get("/monitor/notices").json["notices"]
    return next(notice for notice in notices if notice["beneficiaryId"] == beneficiary_id)


def list_share_lines(message):
    return [line for line in message.text.splitlines() if "%" in line]


def test_notice_lists_only_the_recipients_own_share(monitor):
    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(BENEFICIARY)
    assert list_share_lines(message) == ["- House: 50%"]


def test_log_moves_from_queued_to_sent(monitor):
    monitor.post_confirmation()
    assert monitor.get_log() == {"leo": ("email", "queued"), "mia": ("email", "queued")}

    monitor.run_jobs()

    assert monitor.get_log() == {"leo": ("email", "sent"), "mia": ("email", "sent")}


def test_notice_and_its_page_hold_nothing_else_from_the_plan(monitor, client):
    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(BENEFICIARY)
    page_body = client.get(extract_path(message)).text.partition("<body>")[2]
    content = message.text + message.html + page_body
    assert [word for word in PRIVATE_WORDS if word in content] == []


def test_page_shows_the_shares_as_of_the_trigger(monitor, client):
    monitor.confirm_and_deliver()

    monitor.device.delete_record("beneficiary", "mia")

    assert "<dt>House</dt><dd>50%</dd>" in client.get(monitor.find_link(BENEFICIARY)).text


def test_subject_keeps_the_characters_of_the_planners_name(monitor):
    profile = build_profile(legalName="Ștefan O'Brien-Nguyễn")
    monitor.device.save_record("profile", "profile", profile)

    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(BENEFICIARY)
    assert message.subject == "A private message about Ștefan O'Brien-Nguyễn"


def test_markup_in_an_asset_name_stays_text(monitor, client):
    monitor.save_asset("A & B <Trust>", asset_id="house", mia="33.34")

    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(BENEFICIARY)
    assert list_share_lines(message) == ["- A & B <Trust>: 33.34%"]
    assert "A &amp; B &lt;Trust&gt;" in message.html
    assert "A &amp; B &lt;Trust&gt;" in client.get(extract_path(message)).text


def test_preview_equals_the_sent_text_apart_from_the_token(monitor):
    preview = get_preview(monitor, "mia")

    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(BENEFICIARY)
    expected_text = message.text.replace(extract_path(message), "/notice/…").strip()
    assert preview == {
        "beneficiaryId": "mia",
        "beneficiaryName": "Mia Rivera",
        "shares": [{"assetName": "House", "percent": "50.00"}],
        "exclusionReason": None,
        "channel": "email",
        "message": {"recipient": BENEFICIARY, "subject": message.subject, "text": expected_text},
    }


@pytest.mark.parametrize(
    ("beneficiary_id", "overrides", "expected_reason"),
    [
        ("mia", {"isDeceased": True}, "deceased"),
        ("mia", {"notifiable": False, "email": None}, "no_contact"),
        ("mia", {"notifiable": False}, "not_notifiable"),
        ("mia", {"email": None, "phone": PHONE}, "sms_unavailable"),
        ("noor", {"email": "noor@example.com"}, "no_allocation"),
    ],
)
def test_excluded_beneficiary_has_a_reason_and_gets_no_notice(
    monitor, replace_services, beneficiary_id, overrides, expected_reason
):
    replace_services(sms_sender=None)
    monitor.save_beneficiary(beneficiary_id, **overrides)

    monitor.post_confirmation()

    preview = get_preview(monitor, beneficiary_id)
    assert (preview["exclusionReason"], preview["message"]) == (expected_reason, None)
    assert beneficiary_id not in monitor.get_log()


def test_phone_only_beneficiary_gets_an_sms(monitor):
    monitor.save_beneficiary("mia", email=None, phone=PHONE)

    monitor.confirm_and_deliver()

    [message] = monitor.list_messages(PHONE)
    assert (message.channel, "Mia Rivera: House, 50%." in message.text) == ("sms", True)


def test_sms_leaves_shares_beyond_five_to_the_page(monitor):
    monitor.save_beneficiary("mia", email=None, phone=PHONE)
    for index in range(6):
        monitor.save_asset(f"Account{index}", mia="10.00")

    monitor.confirm_and_deliver()

    assert "Account4, 10%; and 2 more." in monitor.list_messages(PHONE)[0].text


def test_planner_is_told_of_the_trigger(monitor):
    monitor.confirm_and_deliver()

    assert "Ana Ruiz has confirmed" in monitor.list_messages(PLANNER)[-1].text


def test_planner_cancels_only_the_unsent_notices(monitor, smtp_sink):
    smtp_sink.refusals[SECOND_BENEFICIARY] = "451 Try later"
    monitor.confirm_and_deliver()
    smtp_sink.refusals.clear()

    log = monitor.device.delete("/monitor/notices").json["notificationLog"]
    monitor.exhaust_retries()

    assert [(entry["beneficiaryName"], entry["status"], entry["sentAt"]) for entry in log] == [
        ("Leo Rivera", "cancelled", None),
        ("Mia Rivera", "sent", "2030-02-08T12:00:00.000Z"),
    ]
    assert monitor.list_messages(SECOND_BENEFICIARY) == []

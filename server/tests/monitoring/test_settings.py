import pytest

from tests.support.device import Device
from tests.support.monitoring import ANA, CARMEN, PHONE, PLANNER, VERIFIER, MonitorDriver
from tests.support.responses import get_error
from tests.support.smtp import request_code


def test_monitor_is_off_with_defaults_before_the_first_save(device):
    assert device.get("/monitor").json == {
        "userId": device.user["id"],
        "enabled": False,
        "state": "off",
        "intervalDays": 30,
        "graceDays": 14,
        "lastCheckIn": None,
        "nextDue": None,
        "triggeredAt": None,
        "currentTime": "2030-01-01T12:00:00.000Z",
        "timeline": {
            "remindersStartAt": "2030-01-31T12:00:00.000Z",
            "graceStartsAt": "2030-02-01T12:00:00.000Z",
            "verifiersAskedAt": "2030-02-15T12:00:00.000Z",
        },
        "verifiers": [],
        "confirmedBy": None,
        "missingPrerequisites": ["verifier", "beneficiary"],
        "smsAvailable": True,
        "notificationLog": [],
    }


def test_turning_on_starts_the_first_interval(off_monitor):
    monitor = off_monitor.save_settings(intervalDays=60)

    assert (monitor["state"], monitor["nextDue"]) == ("active", "2030-03-02T12:00:00.000Z")


def test_turning_on_needs_a_verifier(off_monitor):
    assert get_error(off_monitor.put_settings(verifiers=[])) == (422, "monitor_not_ready")
    assert off_monitor.get_state() == "off"


def test_turning_on_needs_a_notifiable_beneficiary_with_an_allocation(off_monitor):
    off_monitor.save_beneficiary("leo", notifiable=False)
    off_monitor.device.delete_record("asset", "house")

    assert get_error(off_monitor.put_settings()) == (422, "monitor_not_ready")


def test_turning_on_needs_an_email_address(app, inbox):
    monitor = MonitorDriver(Device.sign_in(app, "token-without-address"), inbox)
    monitor.save_plan()

    assert get_error(monitor.put_settings()) == (422, "monitor_not_ready")
    assert monitor.get_monitor()["missingPrerequisites"] == ["email", "verifier"]


def test_phone_only_beneficiary_does_not_count_without_a_gateway(off_monitor, replace_services):
    replace_services(sms_sender=None)
    off_monitor.save_beneficiary("mia", email=None, phone=PHONE)
    off_monitor.device.delete_record("beneficiary", "leo")

    assert get_error(off_monitor.put_settings()) == (422, "monitor_not_ready")


def test_verifier_needs_an_email_address_without_a_gateway(off_monitor, replace_services):
    replace_services(sms_sender=None)

    response = off_monitor.put_settings(verifiers=[ANA, {"name": "Carmen", "phone": PHONE}])

    assert [*response.json["fieldErrors"]] == ["verifiers.1.email"]


def test_sms_is_unavailable_without_a_gateway(device, replace_services):
    replace_services(sms_sender=None)

    assert device.get("/monitor").json["smsAvailable"] is False


@pytest.mark.parametrize(
    ("overrides", "expected_field"),
    [
        ({"intervalDays": 45}, "intervalDays"),
        ({"graceDays": "7"}, "graceDays"),
        ({"verifiers": [{"name": "Ana"}]}, "verifiers.0.email"),
        ({"verifiers": [{"name": "Elena", "email": PLANNER}]}, "verifiers.0.email"),
        ({"verifiers": [ANA, ANA]}, "verifiers.1.email"),
        ({"verifiers": [ANA, CARMEN, {"name": "Third", "phone": PHONE}]}, "verifiers"),
    ],
)
def test_invalid_setting_names_its_field(device, inbox, overrides, expected_field):
    response = MonitorDriver(device, inbox).put_settings(**overrides)

    assert (response.status_code, [*response.json["fieldErrors"]]) == (422, [expected_field])


def test_saving_settings_counts_as_a_check_in(awaiting_monitor):
    monitor = awaiting_monitor.save_settings(intervalDays=90)

    assert (monitor["state"], monitor["nextDue"]) == ("active", "2030-05-09T12:00:00.000Z")


def test_monitor_that_is_off_sends_nothing(active_monitor):
    active_monitor.save_settings(enabled=False)

    active_monitor.run_jobs_after(days=365)

    assert (active_monitor.get_state(), active_monitor.list_recipients()) == ("off", [])


def test_check_in_is_refused_while_off(device):
    assert get_error(device.post("/monitor/check-in")) == (409, "monitor_off")


def test_monitor_keeps_running_without_its_last_beneficiary(active_monitor):
    active_monitor.device.delete_record("beneficiary", "mia")
    active_monitor.device.delete_record("beneficiary", "leo")

    monitor = active_monitor.save_settings(intervalDays=60)

    assert (monitor["state"], monitor["missingPrerequisites"]) == ("active", ["beneficiary"])


def test_another_user_sees_no_verifier(active_monitor, other_user_device):
    assert other_user_device.get("/monitor").json["verifiers"] == []


def test_another_user_sees_no_notice(active_monitor, other_user_device):
    assert other_user_device.get("/monitor/notices").json == {"notices": []}


def test_verifier_with_the_planners_new_address_does_not_count(off_monitor, inbox):
    off_monitor.save_settings()
    code = request_code(off_monitor.device, inbox, VERIFIER)

    off_monitor.device.put("/account/email", json={"email": VERIFIER, "code": code})

    assert off_monitor.get_monitor()["missingPrerequisites"] == ["verifier"]

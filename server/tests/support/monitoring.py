"""Drives one planner's monitor through the HTTP API, the jobs and the messages that arrive."""

import re
from datetime import timedelta

from dev.monitors import skip_grace_reminders
from heirwell.database import db
from heirwell.monitoring.job import advance_due_monitors
from heirwell.monitoring.replies import read_replies
from heirwell.notifications.delivery import deliver_due_messages
from tests.support.builders import build_allocations, build_asset, build_beneficiary, build_profile

PLANNER = "elena@example.com"
VERIFIER = "ana@example.com"
SECOND_VERIFIER = "carmen@example.com"
BENEFICIARY = "mia@example.com"
SECOND_BENEFICIARY = "leo@example.com"
PHONE = "+12025550142"
PUSH_TOKEN = "push-token"

ANA = {"name": "Ana Ruiz", "email": VERIFIER}
CARMEN = {"name": "Carmen Vega", "email": SECOND_VERIFIER}

DAYS_TO_ENTER_STATE = {"checkin_due": 30, "grace": 1, "awaiting_confirmation": 7}


class ManualClock:
    def __init__(self, start_time):
        self._time = start_time

    def __call__(self):
        return self._time

    def advance_time(self, duration):
        self._time += duration


def build_settings(**overrides):
    return {"enabled": True, "intervalDays": 30, "graceDays": 7, "verifiers": [ANA], **overrides}


def build_reply(text, sender=VERIFIER, headers=""):
    return f"From: Ana Ruiz <{sender}>\n{headers}\n{text}".encode()


def extract_path(message):
    return re.search(r"https://heirwell\.example\.com(/\S+)", message.text)[1]


def extract_reply_code(message):
    return re.search(r"CONFIRM (\w+)", message.text)[1]


class MonitorDriver:
    def __init__(self, device, inbox):
        self.device = device
        self._app = device.application
        self._services = self._app.extensions["services"]
        self._inbox = inbox

    def save_plan(self):
        """Mia holds House at 50%. Leo holds House at 37.5% and Sailboat at 100%."""
        self.device.save_record("profile", "profile", build_profile())
        self.save_beneficiary("mia", notes="Private note")
        self.save_beneficiary("leo", fullName="Leo Rivera", email=SECOND_BENEFICIARY)
        self.save_asset("House", mia="50.00", leo="37.50")
        self.save_asset("Sailboat", leo="100.00")

    def save_beneficiary(self, beneficiary_id, **overrides):
        self.device.save_record("beneficiary", beneficiary_id, build_beneficiary(**overrides))

    def save_asset(self, name, asset_id=None, **percents_by_beneficiary_id):
        asset = build_asset(
            name=name,
            estValue="7351924.68",
            institution="Summit Bank",
            notes="Private note",
            allocations=build_allocations(**percents_by_beneficiary_id),
        )
        self.device.save_record("asset", asset_id or name.lower(), asset)

    def put_settings(self, **overrides):
        return self.device.put("/monitor", json=build_settings(**overrides))

    def save_settings(self, **overrides):
        response = self.put_settings(**overrides)
        assert response.status_code == 200, response.json
        return response.json

    def register_device(self, push_permission="granted"):
        body = {"pushToken": PUSH_TOKEN, "pushPermission": push_permission}
        assert self.device.put("/devices/phone", json=body).status_code == 204

    def post_check_in(self):
        return self.device.post("/monitor/check-in")

    def get_monitor(self):
        return self.device.get("/monitor").json

    def get_state(self):
        return self.get_monitor()["state"]

    def get_log(self):
        """Return the channel and status of each notice, by beneficiary id."""
        entries = self.get_monitor()["notificationLog"]
        return {entry["beneficiaryId"]: (entry["channel"], entry["status"]) for entry in entries}

    def run_job(self, job_function):
        with self._app.app_context():
            job_function()
            db.session.commit()

    def run_jobs(self):
        for job_function in (read_replies, advance_due_monitors, deliver_due_messages):
            self.run_job(job_function)

    def simulate_outage(self, **duration):
        self._services.clock.advance_time(timedelta(**duration))

    def advance_clock(self, **duration):
        """Move the clock as if the daily reminders of that period had been sent."""
        self.simulate_outage(**duration)
        self.run_job(lambda: skip_grace_reminders(until=self._services.clock()))

    def run_jobs_after(self, **duration):
        self.advance_clock(**duration)
        self.run_jobs()

    def advance_to_state(self, target_state):
        """Start from a new interval. The inbox then holds only the messages of the last step."""
        for state, day_count in DAYS_TO_ENTER_STATE.items():
            self._inbox.messages.clear()
            self.run_jobs_after(days=day_count)
            if state == target_state:
                return

    def exhaust_retries(self):
        for _ in range(3):
            self.run_jobs_after(hours=18)

    def list_messages(self, recipient):
        return [message for message in self._inbox.messages if message.to == recipient]

    def list_recipients(self):
        return sorted(message.to for message in self._inbox.messages)

    def find_link(self, recipient):
        return extract_path(self.list_messages(recipient)[-1])

    def post_form(self, path, **form):
        return self._app.test_client().post(path, data=form)

    def post_confirmation(self, path=None, text="CONFIRM"):
        path = path or self.find_link(VERIFIER)
        return self.post_form(path, response="confirmed_deceased", confirmationText=text)

    def post_denial(self, path=None):
        return self.post_form(path or self.find_link(VERIFIER), response="denied")

    def confirm_and_deliver(self):
        assert self.post_confirmation().status_code == 200
        self.run_jobs()

    def add_reply(self, content):
        self._services.reply_mailbox.messages.append(content)

    def send_reply(self, content):
        self.add_reply(content)
        self.run_jobs()

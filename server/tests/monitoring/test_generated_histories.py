"""Mixes every action at random, against a model that knows only what the participants saw."""

from collections import Counter

import hypothesis
from hypothesis import strategies
from hypothesis.stateful import (
    RuleBasedStateMachine,
    invariant,
    rule,
    run_state_machine_as_test,
)

from heirwell.monitoring.job import advance_due_monitors
from heirwell.monitoring.replies import read_replies
from heirwell.notifications.delivery import deliver_due_messages
from tests.support.commands import run_command
from tests.support.device import Device
from tests.support.monitoring import (
    ANA,
    BENEFICIARY,
    CARMEN,
    PHONE,
    PLANNER,
    SECOND_BENEFICIARY,
    VERIFIER,
    MonitorDriver,
    build_reply,
    extract_path,
    extract_reply_code,
)

BENEFICIARY_IDS = {BENEFICIARY: "mia", PHONE: "mia", SECOND_BENEFICIARY: "leo"}
OWN_WORDS = {"mia": {"Mia", "House", "50%"}, "leo": {"Leo", "House", "37.5%", "Sailboat", "100%"}}
PLAN_WORDS = {*OWN_WORDS["mia"], *OWN_WORDS["leo"], "7351924.68", "Summit Bank", "Private note"}

HOURS_TO_REQUEST = [2160, 24, 168]
CLOCK_JUMPS = strategies.sampled_from([HOURS_TO_REQUEST, [720], [168], [24], [1]])
REFUSALS = strategies.dictionaries(
    strategies.sampled_from([PLANNER, VERIFIER, BENEFICIARY, SECOND_BENEFICIARY]),
    strategies.sampled_from(["451 Try later", "550 No such user"]),
)


class MonitorHistory(RuleBasedStateMachine):
    def __init__(self, app, inbox, smtp_sink, outcome_counts):
        super().__init__()
        self._app, self._inbox, self._smtp_sink = app, inbox, smtp_sink
        self._outcome_counts = outcome_counts
        # The app and the inbox are shared with the previous history.
        Device.sign_in(app, PLANNER).delete("/account")
        inbox.messages.clear()
        self._monitor = MonitorDriver(Device.sign_in(app, PLANNER), inbox)
        self._monitor.save_plan()
        self._monitor.save_beneficiary("mia", phone=PHONE)
        self._monitor.save_settings(verifiers=[ANA, CARMEN])

        self._beneficiary_ids = {"mia", "leo"}
        self._is_triggered = False
        self._expected_recipient_ids = set()
        # The messages before this index arrived in an earlier round.
        self._round_start_index = 0

        # A history starts with requests of three kinds: stale, current and still queued.
        self.advance_clock(HOURS_TO_REQUEST, is_delivered=True)
        self.post_check_in()
        self.advance_clock(HOURS_TO_REQUEST, is_delivered=True)
        self.advance_clock([168], is_delivered=False)

    @rule(hour_counts=CLOCK_JUMPS, is_delivered=strategies.booleans())
    def advance_clock(self, hour_counts, is_delivered):
        for hour_count in hour_counts:
            self._monitor.advance_clock(hours=hour_count)
            self._monitor.run_job(advance_due_monitors)
        if is_delivered:
            self._monitor.run_job(deliver_due_messages)

    @rule()
    def post_check_in(self):
        if self._monitor.post_check_in().status_code == 200:
            self._start_round()

    @rule(
        enabled=strategies.sampled_from([True, True, False]),
        interval_days=strategies.sampled_from([30, 90]),
        verifiers=strategies.sampled_from([[ANA], [CARMEN], [ANA, CARMEN]]),
    )
    def change_settings(self, enabled, interval_days, verifiers):
        settings = {"enabled": enabled, "intervalDays": interval_days, "verifiers": verifiers}
        if self._monitor.put_settings(**settings).status_code == 200:
            self._start_round()

    @rule(age=strategies.integers(0, 3), is_reply=strategies.booleans())
    def confirm_death(self, age, is_reply):
        is_current_round, is_accepted = self._answer_request("CONFIRM", age, is_reply)
        self._outcome_counts["current" if is_current_round else "stale", is_accepted] += 1
        if is_accepted:
            self._is_triggered = True
            self._expected_recipient_ids = set(self._beneficiary_ids)

    @rule(age=strategies.integers(0, 3), is_reply=strategies.booleans())
    def deny_death(self, age, is_reply):
        _, is_accepted = self._answer_request("DENY", age, is_reply)
        if is_accepted:
            self._start_round()

    @rule(resource=strategies.sampled_from(["mia", "leo", "notices", "account"]))
    def delete_data(self, resource):
        device = self._monitor.device
        if resource in OWN_WORDS:
            device.delete_record("beneficiary", resource)
            self._beneficiary_ids.discard(resource)
            return
        device.delete("/account" if resource == "account" else "/monitor/notices")
        self._expected_recipient_ids = set(self._count_notices())

    @rule(refusals=REFUSALS)
    def set_smtp_refusals(self, refusals):
        self._smtp_sink.refusals = refusals

    @rule()
    def requeue_failures(self):
        run_command(self._app, "requeue-failed-messages")
        self._monitor.run_jobs()

    @invariant()
    def check_that_only_a_confirmation_triggers(self):
        if state := self._find_state():
            assert (state == "triggered") == self._is_triggered

    @invariant()
    def check_that_no_request_is_sent_after_its_round(self):
        if any("/verify/" in item.text for item in self._inbox.messages[self._round_start_index :]):
            assert self._find_state() in ("awaiting_confirmation", "triggered", None)

    @invariant()
    def check_that_no_notice_is_unexpected_or_repeated(self):
        assert self._count_notices() <= Counter(self._expected_recipient_ids)

    @invariant()
    def check_that_messages_hold_only_the_recipients_shares(self):
        for message in self._inbox.messages:
            expected_words = OWN_WORDS.get(BENEFICIARY_IDS.get(message.to), set())
            assert {word for word in PLAN_WORDS if word in message.text} == expected_words

    def teardown(self):
        """Check that every expected notice arrives once the mail server has recovered."""
        self._smtp_sink.refusals = {}
        self._monitor.advance_clock(days=1)
        self.requeue_failures()
        self.check_that_no_request_is_sent_after_its_round()
        assert self._count_notices() == Counter(self._expected_recipient_ids)

    def _answer_request(self, keyword, age, is_reply):
        """Return whether the request is of the current round, and whether the state changed."""
        messages = self._inbox.messages
        indexes = [index for index, message in enumerate(messages) if "/verify/" in message.text]
        index = indexes[-1 - age % len(indexes)]
        request, previous_state = messages[index], self._find_state()
        if is_reply:
            text = f"{keyword} {extract_reply_code(request)}"
            self._monitor.add_reply(build_reply(text, request.to))
            self._monitor.run_job(read_replies)
        elif keyword == "CONFIRM":
            self._monitor.post_confirmation(extract_path(request))
        else:
            self._monitor.post_denial(extract_path(request))

        is_current_round = index >= self._round_start_index
        is_accepted = self._find_state() != previous_state
        assert is_current_round or not is_accepted
        return is_current_round, is_accepted

    def _start_round(self):
        self._round_start_index = len(self._inbox.messages)

    def _find_state(self):
        """Return None after the account's deletion."""
        return self._monitor.get_monitor().get("state")

    def _count_notices(self):
        recipients = self._monitor.list_recipients()
        return Counter(BENEFICIARY_IDS[item] for item in recipients if item in BENEFICIARY_IDS)


def test_no_history_breaks_the_guarantees(app, inbox, smtp_sink):
    outcome_counts = Counter()

    @hypothesis.seed(5)
    def create_history():
        return MonitorHistory(app, inbox, smtp_sink, outcome_counts)

    run_state_machine_as_test(
        create_history,
        settings=hypothesis.settings(
            max_examples=30,
            stateful_step_count=12,
            deadline=None,
            database=None,
            suppress_health_check=list(hypothesis.HealthCheck),
        ),
    )

    # The histories must include both an accepted confirmation and a refused stale one.
    assert {("current", True), ("stale", False)} <= set(outcome_counts)

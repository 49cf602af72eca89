from unittest.mock import Mock

import pytest

from tests.support.monitoring import (
    BENEFICIARY,
    PLANNER,
    SECOND_BENEFICIARY,
    SECOND_VERIFIER,
    VERIFIER,
    build_reply,
    extract_reply_code,
)


@pytest.fixture
def request_message(awaiting_monitor, inbox):
    [message] = awaiting_monitor.list_messages(VERIFIER)
    inbox.messages.clear()
    return message


@pytest.fixture
def code(request_message):
    return extract_reply_code(request_message)


@pytest.fixture
def monitor(awaiting_monitor, request_message):
    return awaiting_monitor


def get_outcome(monitor):
    return monitor.get_state(), monitor.list_recipients()


def test_only_a_request_directs_replies_to_the_mailbox(monitor, smtp_sink):
    reply_addresses = {
        message["Subject"]: message["Reply-To"]
        for message in smtp_sink.parsed_messages
        if message["Reply-To"]
    }

    assert reply_addresses == {"Please check on Elena Rivera": "replies@heirwell.example.com"}


def test_confirming_reply_triggers(monitor, code):
    monitor.send_reply(build_reply(f"CONFIRM {code}"))

    assert get_outcome(monitor) == ("triggered", [PLANNER, SECOND_BENEFICIARY, BENEFICIARY])


def test_denying_reply_returns_monitor_to_active(monitor, code):
    monitor.send_reply(build_reply(f"deny {code.lower()}"))

    assert get_outcome(monitor) == ("active", [PLANNER])


def test_reply_that_is_read_twice_acts_once(monitor, code):
    for _ in range(2):
        monitor.send_reply(build_reply(f"CONFIRM {code}"))

    assert monitor.list_recipients() == [PLANNER, SECOND_BENEFICIARY, BENEFICIARY]


def test_reply_after_a_check_in_is_ignored(monitor, code):
    monitor.post_check_in()

    monitor.send_reply(build_reply(f"CONFIRM {code}"))

    assert get_outcome(monitor) == ("active", [])


def test_code_from_another_address_only_prompts_its_verifier(monitor, code):
    monitor.send_reply(build_reply(f"CONFIRM {code}", sender=SECOND_VERIFIER))

    assert get_outcome(monitor) == ("awaiting_confirmation", [VERIFIER])


def test_wrong_code_does_not_confirm(monitor):
    monitor.send_reply(build_reply("CONFIRM AAAAAAAA"))

    assert get_outcome(monitor) == ("awaiting_confirmation", [VERIFIER])


def test_vacation_reply_that_quotes_the_request_is_ignored(monitor, request_message):
    text = f"I am away.\n\n{request_message.text}"

    monitor.send_reply(build_reply(text, headers="Auto-Submitted: auto-replied\n"))

    assert get_outcome(monitor) == ("awaiting_confirmation", [])


def test_unclear_replies_get_one_answer(monitor, request_message):
    for text in ("Confirm\nwhat? She is alive", request_message.text, "Hello?"):
        monitor.send_reply(build_reply(text))

    assert get_outcome(monitor) == ("awaiting_confirmation", [VERIFIER])


def test_answer_to_an_unclear_reply_has_a_working_link(monitor):
    monitor.send_reply(build_reply("She is alive"))

    monitor.post_denial()

    assert monitor.get_state() == "active"


def test_unknown_sender_gets_no_answer(monitor):
    monitor.send_reply(build_reply("Hello?", sender="unknown@example.com"))

    assert get_outcome(monitor) == ("awaiting_confirmation", [])


def test_unparsable_message_does_not_block_the_mailbox(monitor, services, monkeypatch):
    monkeypatch.setattr("heirwell.monitoring.replies.parse_reply", Mock(side_effect=IndexError))

    monitor.send_reply(b"From: <")

    assert services.reply_mailbox.messages == []


def test_request_offers_no_reply_without_a_mailbox(active_monitor, replace_services):
    replace_services(reply_mailbox=None)

    active_monitor.advance_to_state("awaiting_confirmation")

    assert "CONFIRM" not in active_monitor.list_messages(VERIFIER)[0].text

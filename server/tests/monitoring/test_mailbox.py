import ssl
from unittest.mock import Mock

import pytest

from dev.settings import create_dev_settings
from heirwell.notifications.mailbox import ImapMailbox
from tests.support.imap import run_imap_server

MESSAGES = {"7": b"First", "9": b"Second"}


def create_mailbox(port):
    return ImapMailbox(create_dev_settings(0, imap_host="127.0.0.1", imap_port=port))


def collect_messages(mailbox):
    messages = []
    mailbox.consume_messages(messages.append)
    return messages


@pytest.fixture
def mailbox(create_server_context):
    with run_imap_server(create_server_context("127.0.0.1"), MESSAGES) as port:
        yield create_mailbox(port)


def test_each_message_is_handled_once(mailbox):
    assert (collect_messages(mailbox), collect_messages(mailbox)) == ([b"First", b"Second"], [])


def test_message_whose_handler_failed_is_read_again(mailbox):
    with pytest.raises(TimeoutError):
        mailbox.consume_messages(Mock(side_effect=[None, TimeoutError]))

    assert collect_messages(mailbox) == [b"Second"]


def test_certificate_of_another_host_is_refused(create_server_context):
    with (
        run_imap_server(create_server_context("other.example.com"), MESSAGES) as port,
        pytest.raises(ssl.SSLCertVerificationError),
    ):
        collect_messages(create_mailbox(port))

import socket
from collections.abc import Iterator
from contextlib import contextmanager
from email import message_from_bytes, policy
from email.message import EmailMessage
from typing import Any

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

from dev.inbox import Inbox, InboxMessage
from dev.settings import SMS_GATEWAY_DOMAIN

START_TIMEOUT_SECONDS = 60


class SmtpSink:
    """An aiosmtpd handler that delivers every message to `inbox`, and acts as SMS gateway."""

    def __init__(self, inbox: Inbox) -> None:
        self._inbox = inbox

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        [recipient] = envelope.rcpt_tos
        local_part, _, domain = recipient.partition("@")
        is_sms = domain == SMS_GATEWAY_DOMAIN
        self._inbox.add_message(
            InboxMessage(
                channel="sms" if is_sms else "email",
                to=f"+{local_part}" if is_sms else recipient,
                subject=str(message.get("Subject", "")),
                text=_read_body(message, "plain") or "",
                html=_read_body(message, "html"),
            )
        )
        return "250 OK"


def _read_body(message: EmailMessage, subtype: str) -> str | None:
    part = message.get_body([subtype])
    return None if part is None else str(part.get_content()).replace("\r\n", "\n")


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_smtp_server(handler: SmtpSink, **options: Any) -> Iterator[int]:
    """Serve `handler` on a free loopback port, and yield that port."""
    controller = Controller(
        handler,
        "127.0.0.1",
        find_free_port(),
        server_hostname="localhost",
        ready_timeout=START_TIMEOUT_SECONDS,
        **options,
    )
    controller.start()
    try:
        yield controller.port
    finally:
        controller.stop()

from contextlib import AbstractContextManager
from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True, kw_only=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str | None = None
    reply_to: str | None = None
    # A retry passes the same Message-ID, so that mail clients can discard a duplicate.
    message_id: str | None = None


class MailError(Exception):
    """The mail server did not accept a message."""


class TransientMailError(MailError):
    """A later attempt may succeed."""


class PermanentMailError(MailError):
    """The recipient or the message was refused with a 5xx reply."""


class MailConnection(Protocol):
    def connect(self) -> None:
        """Connect and log in without sending a message, or raise a MailError."""

    def send_mail(self, mail: Mail) -> None:
        """Send `mail` or raise a MailError. The connection stays usable after an error."""


class MailSender(Protocol):
    def open_connection(self) -> AbstractContextManager[MailConnection]:
        """Return a connection for a batch of messages. It connects on first use."""

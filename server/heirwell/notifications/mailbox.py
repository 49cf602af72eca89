import imaplib
import ssl
from collections.abc import Callable
from typing import Any, Protocol

from heirwell.settings import Settings

TIMEOUT_SECONDS = 30
# The text of a reply precedes its attachments.
MAX_MESSAGE_BYTES = 256_000

MessageHandler = Callable[[bytes], None]


class Mailbox(Protocol):
    def consume_messages(self, handle_message: MessageHandler) -> None:
        """Pass each new message to `handle_message`. If that raises, the message stays new."""


class ImapMailbox:
    r"""Marks a handled message \Flagged, since an operator who reads the mailbox sets \Seen."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def consume_messages(self, handle_message: MessageHandler) -> None:
        with self._connect_client() as client:
            self._open_inbox(client)
            [uids] = _run_command(client, "SEARCH", "UNFLAGGED")
            for uid in uids.decode().split():
                parts = _run_command(client, "FETCH", uid, f"(BODY.PEEK[]<0.{MAX_MESSAGE_BYTES}>)")
                # The content is in a tuple. The other parts are flag updates and parentheses.
                for part in parts:
                    if isinstance(part, tuple):
                        handle_message(part[1])
                _run_command(client, "STORE", uid, "+FLAGS.SILENT", r"(\Flagged)")

    def _connect_client(self) -> imaplib.IMAP4:
        host, port = self._settings.imap_host, self._settings.imap_port
        if self._settings.imap_security == "tls":
            # imaplib verifies no certificate unless it is given a context.
            context = ssl.create_default_context()
            return imaplib.IMAP4_SSL(host, port, ssl_context=context, timeout=TIMEOUT_SECONDS)
        return imaplib.IMAP4(host, port, TIMEOUT_SECONDS)

    def _open_inbox(self, client: imaplib.IMAP4) -> None:
        settings = self._settings
        if settings.imap_security == "starttls":
            client.starttls(ssl.create_default_context())
        client.login(settings.imap_username, settings.imap_password.get_secret_value())
        client.select("INBOX")


def _run_command(client: imaplib.IMAP4, command: str, *arguments: str) -> list[Any]:
    # imaplib raises for a BAD response and returns a NO response.
    status, data = client.uid(command, *arguments)
    if status != "OK":
        raise imaplib.IMAP4.error(f"UID {command} returned status={status}")
    return data

import logging
import smtplib
import ssl
from collections.abc import Iterator
from contextlib import AbstractContextManager, closing, contextmanager
from email.headerregistry import HeaderRegistry
from email.message import EmailMessage
from email.policy import SMTP
from email.utils import formatdate, make_msgid
from functools import cache, lru_cache
from urllib.parse import urlsplit

from heirwell.mail import Mail, PermanentMailError, TransientMailError
from heirwell.settings import Settings

logger = logging.getLogger(__name__)

# Below the app's 15-second request timeout, so that a sign-in reports the actual cause.
TIMEOUT_SECONDS = 10


class CachingHeaderRegistry(HeaderRegistry):
    """HeaderRegistry creates a class and parses the value for every header, even a repeated one."""

    __getitem__ = cache(HeaderRegistry.__getitem__)
    __call__ = lru_cache(maxsize=32)(HeaderRegistry.__call__)


# 7bit, because a relay or an SMS gateway may not support 8BITMIME.
MESSAGE_POLICY = SMTP.clone(cte_type="7bit", header_factory=CachingHeaderRegistry())


class SmtpConnection:
    """Connects for the first message, and again for the message after a failure."""

    def __init__(self, settings: Settings) -> None:
        self._settings = settings
        self._hostname = urlsplit(settings.public_url).hostname
        self._client: smtplib.SMTP | None = None

    def connect(self) -> None:
        with self._translate_errors():
            self._ensure_client()

    def send_mail(self, mail: Mail) -> None:
        message = self._build_message(mail)
        with self._translate_errors():
            self._ensure_client().send_message(message, to_addrs=[mail.recipient])

    def close(self) -> None:
        if self._client is None:
            return
        try:
            self._client.quit()
        except OSError:
            logger.warning("SMTP QUIT failed after every message was accepted")
        self._drop_client()

    @contextmanager
    def _translate_errors(self) -> Iterator[None]:
        try:
            yield
        except OSError as error:
            self._drop_client()
            if _is_permanent_refusal(error):
                raise PermanentMailError from error
            raise TransientMailError from error

    def _ensure_client(self) -> smtplib.SMTP:
        if self._client is None:
            self._client = self._connect_client()
            self._start_session(self._client)
        return self._client

    def _connect_client(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            # smtplib verifies no certificate unless it is given a context.
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(
                host, port, self._hostname, timeout=TIMEOUT_SECONDS, context=context
            )
        return smtplib.SMTP(host, port, self._hostname, timeout=TIMEOUT_SECONDS)

    def _start_session(self, client: smtplib.SMTP) -> None:
        settings = self._settings
        if settings.smtp_security == "starttls":
            client.starttls(context=ssl.create_default_context())
        if settings.smtp_username:
            client.login(settings.smtp_username, settings.smtp_password.get_secret_value())

    def _drop_client(self) -> None:
        if self._client is not None:
            self._client.close()
            self._client = None

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage(MESSAGE_POLICY)
        message["From"] = self._settings.mail_from
        message["To"] = mail.recipient
        message["Subject"] = _sanitize_header(mail.subject)
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = mail.message_id or make_msgid(domain=self._hostname)
        message["Auto-Submitted"] = "auto-generated"
        if mail.reply_to:
            message["Reply-To"] = mail.reply_to
        message.set_content(mail.text)
        if mail.html:
            message.add_alternative(mail.html, subtype="html")
        return message


class SmtpMailSender:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    def open_connection(self) -> AbstractContextManager[SmtpConnection]:
        return closing(SmtpConnection(self._settings))


def _sanitize_header(text: str) -> str:
    # EmailMessage decodes "=?...?=" in a user's name as an RFC 2047 word, line breaks included.
    return " ".join(text.split()).replace("=?", "= ?")


def _is_permanent_refusal(error: OSError) -> bool:
    # A 5xx reply to AUTH or MAIL FROM is a configuration fault, which can be fixed before a retry.
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    return isinstance(error, smtplib.SMTPDataError) and error.smtp_code >= 500

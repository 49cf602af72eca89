from typing import Protocol

from heirwell.mail import Mail, MailSender
from heirwell.settings import Settings
from heirwell.smtp import SmtpMailSender


class SmsSender(Protocol):
    def send_sms(self, phone: str, text: str, message_id: str) -> None:
        """Send `text` to the E.164 number `phone`, or raise a MailError."""


class GatewaySmsSender:
    """Mails an SMTP-to-SMS gateway. `{number}` in `address_template` stands for the digits."""

    def __init__(self, mail_sender: MailSender, address_template: str) -> None:
        self._mail_sender = mail_sender
        self._address_template = address_template

    def send_sms(self, phone: str, text: str, message_id: str) -> None:
        address = self._address_template.replace("{number}", phone.removeprefix("+"))
        # Gateways prepend a subject to the text.
        mail = Mail(recipient=address, subject="", text=text, message_id=message_id)
        with self._mail_sender.open_connection() as connection:
            connection.send_mail(mail)


def create_sms_sender(settings: Settings) -> SmsSender | None:
    if settings.sms_gateway_address is None:
        return None
    return GatewaySmsSender(SmtpMailSender(settings), settings.sms_gateway_address)

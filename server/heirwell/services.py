from collections.abc import Mapping
from dataclasses import dataclass

from flask import current_app

from heirwell.auth.providers import AuthProvider, TokenVerifier
from heirwell.clock import Clock
from heirwell.entitlements.receipts import ReceiptVerifier
from heirwell.files.storage import FileStorage
from heirwell.mail import MailSender
from heirwell.notifications.mailbox import Mailbox
from heirwell.notifications.push import PushSender
from heirwell.notifications.sms import SmsSender


@dataclass(frozen=True, kw_only=True)
class Services:
    """The adapters for external systems, which an entry point passes to `create_app`."""

    token_verifiers: Mapping[AuthProvider, TokenVerifier]
    receipt_verifier: ReceiptVerifier
    mail_sender: MailSender
    sms_sender: SmsSender | None
    push_sender: PushSender
    reply_mailbox: Mailbox | None
    file_storage: FileStorage
    clock: Clock


def get_services() -> Services:
    services: Services = current_app.extensions["services"]
    return services

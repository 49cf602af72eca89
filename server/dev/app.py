import re
from typing import Any

from flask import Flask
from flask_cors import CORS

from dev import routes
from dev.inbox import Inbox
from dev.settings import DevSettings
from dev.stand_ins import (
    AcceptingTokenVerifier,
    AdjustableClock,
    MemoryMailbox,
    RecordingPushSender,
    SandboxReceiptVerifier,
)
from heirwell.app import create_app
from heirwell.auth.providers import AuthProvider
from heirwell.files.filesystem_storage import FilesystemStorage
from heirwell.notifications.mailbox import ImapMailbox
from heirwell.notifications.sms import create_sms_sender
from heirwell.services import Services
from heirwell.smtp import SmtpMailSender

LOOPBACK_ORIGIN = re.compile(r"http://(localhost|127\.0\.0\.1|\[::1\])(:\d+)?\Z")


def create_dev_services(settings: DevSettings, inbox: Inbox) -> Services:
    return Services(
        token_verifiers={
            AuthProvider.GOOGLE: AcceptingTokenVerifier(),
            AuthProvider.FACEBOOK: AcceptingTokenVerifier(),
        },
        receipt_verifier=SandboxReceiptVerifier(),
        mail_sender=SmtpMailSender(settings),
        sms_sender=create_sms_sender(settings),
        push_sender=RecordingPushSender(inbox),
        reply_mailbox=ImapMailbox(settings) if settings.imap_host else MemoryMailbox(),
        file_storage=FilesystemStorage(settings.file_storage_directory),
        clock=AdjustableClock(),
    )


def create_dev_app(settings: DevSettings, inbox: Inbox) -> Flask:
    services = create_dev_services(settings, inbox)
    app = create_app(settings, services, is_socket_origin_allowed=_is_socket_origin_allowed)
    app.extensions["inbox"] = inbox
    app.register_blueprint(routes.blueprint)
    CORS(app, origins=[LOOPBACK_ORIGIN], expose_headers=["X-Server-Time"], max_age=600)
    return app


def _is_socket_origin_allowed(origin: str | None, environ: dict[str, Any]) -> bool:
    # React Native sends the server's own origin, and the browser preview a loopback origin.
    own_origin = f"http://{environ.get('HTTP_HOST')}"
    return origin == own_origin or bool(LOOPBACK_ORIGIN.match(origin or ""))

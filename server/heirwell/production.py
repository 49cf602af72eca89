"""Builds the app from the environment, with the real services."""

from flask import Flask
from pydantic import ValidationError

from heirwell.app import create_app
from heirwell.auth.facebook import FacebookTokenVerifier
from heirwell.auth.google import GoogleTokenVerifier
from heirwell.auth.providers import AuthProvider, TokenVerifier
from heirwell.clock import get_current_time
from heirwell.entitlements.receipts import RejectingReceiptVerifier
from heirwell.files.filesystem_storage import FilesystemStorage
from heirwell.files.s3_storage import S3Storage
from heirwell.files.storage import FileStorage
from heirwell.notifications.mailbox import ImapMailbox
from heirwell.notifications.push import RejectingPushSender
from heirwell.notifications.sms import create_sms_sender
from heirwell.services import Services
from heirwell.settings import Settings
from heirwell.smtp import SmtpMailSender


def create_production_app() -> Flask:
    settings = _load_settings()
    services = Services(
        token_verifiers=_create_token_verifiers(settings),
        receipt_verifier=RejectingReceiptVerifier(),
        mail_sender=SmtpMailSender(settings),
        sms_sender=create_sms_sender(settings),
        push_sender=RejectingPushSender(),
        reply_mailbox=_create_reply_mailbox(settings),
        file_storage=_create_file_storage(settings),
        clock=get_current_time,
    )
    return create_app(settings, services)


class SettingsError(Exception):
    """A setting is missing or invalid. The message names it and omits its value."""


def _load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SettingsError("; ".join(problems)) from None


def _create_token_verifiers(settings: Settings) -> dict[AuthProvider, TokenVerifier]:
    verifiers: dict[AuthProvider, TokenVerifier] = {}
    if settings.google_client_ids:
        verifiers[AuthProvider.GOOGLE] = GoogleTokenVerifier(settings.google_client_ids)
    if settings.facebook_app_id:
        if settings.facebook_app_secret is None:
            raise SettingsError("FACEBOOK_APP_SECRET is required when FACEBOOK_APP_ID is set")
        verifiers[AuthProvider.FACEBOOK] = FacebookTokenVerifier(
            settings.facebook_app_id, settings.facebook_app_secret.get_secret_value()
        )
    return verifiers


def _create_reply_mailbox(settings: Settings) -> ImapMailbox | None:
    values = [settings.reply_address, settings.imap_host, settings.imap_username]
    # A request that invites a reply which nobody reads would lose the verifier's answer.
    if any(values) and not all(values):
        raise SettingsError("Set all or none of REPLY_ADDRESS, IMAP_HOST and IMAP_USERNAME")
    return ImapMailbox(settings) if all(values) else None


def _create_file_storage(settings: Settings) -> FileStorage:
    directory, bucket = settings.file_storage_directory, settings.file_storage_bucket
    if directory and not bucket:
        return FilesystemStorage(directory)
    if bucket and not directory:
        return S3Storage(bucket)
    raise SettingsError("Set exactly one of FILE_STORAGE_DIRECTORY and FILE_STORAGE_BUCKET")

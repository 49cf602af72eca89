import hashlib
from datetime import datetime, timedelta
from uuid import UUID

from marshmallow import ValidationError

from dev.inbox import Inbox, InboxMessage
from heirwell.auth.providers import ProviderProfile
from heirwell.clock import get_current_time
from heirwell.entitlements.receipts import Purchase
from heirwell.notifications.mailbox import MessageHandler
from heirwell.schemas import EmailAddress, Timestamp


class AdjustableClock:
    """Real time plus an offset."""

    def __init__(self) -> None:
        self._offset = timedelta()

    def __call__(self) -> datetime:
        return get_current_time() + self._offset

    def advance_time(self, duration: timedelta) -> None:
        self._offset += duration


class RecordingPushSender:
    def __init__(self, inbox: Inbox) -> None:
        self._inbox = inbox

    def send_push(self, push_token: str, title: str, body: str) -> bool:
        message = InboxMessage(channel="push", to=push_token, subject=title, text=body)
        self._inbox.add_message(message)
        return True


class MemoryMailbox:
    def __init__(self) -> None:
        self.messages: list[bytes] = []

    def consume_messages(self, handle_message: MessageHandler) -> None:
        while self.messages:
            handle_message(self.messages[0])
            self.messages.pop(0)


class AcceptingTokenVerifier:
    """Accepts any token. A token that is an e-mail address becomes its user's address."""

    def verify_token(self, token: str, nonce: str | None) -> ProviderProfile:
        subject = hashlib.sha256(token.encode()).hexdigest()
        try:
            email = EmailAddress().deserialize(token)
        except ValidationError:
            return ProviderProfile(subject=subject)
        return ProviderProfile(subject=subject, verified_email=email)


class SandboxReceiptVerifier:
    """Accepts `sandbox`, which never expires, and `sandbox:<ISO 8601 expiry>`."""

    def verify_receipt(self, user_id: UUID, product_id: str, receipt: str) -> Purchase | None:
        prefix, separator, expiry = receipt.partition(":")
        if prefix != "sandbox":
            return None
        try:
            return Purchase(expires_at=Timestamp().deserialize(expiry) if separator else None)
        except ValidationError:
            return None

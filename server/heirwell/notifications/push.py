from typing import Protocol


class PushSender(Protocol):
    def send_push(self, push_token: str, title: str, body: str) -> bool:
        """Return whether the push service accepted the message."""


class RejectingPushSender:
    """The sender of a server without a push service, whose reminders all go by e-mail."""

    def send_push(self, push_token: str, title: str, body: str) -> bool:
        return False

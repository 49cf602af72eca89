from dataclasses import dataclass
from typing import Literal


@dataclass(frozen=True, kw_only=True)
class InboxMessage:
    channel: Literal["email", "sms", "push"]
    to: str
    subject: str
    text: str
    html: str | None = None


class Inbox:
    """Holds every message that the server has sent, oldest first."""

    def __init__(self) -> None:
        self.messages: list[InboxMessage] = []

    def add_message(self, message: InboxMessage) -> None:
        self.messages.append(message)
        print(f"[{message.channel} to {message.to}] {message.subject or message.text}", flush=True)

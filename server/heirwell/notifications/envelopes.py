"""Renders the wording of a message for each channel."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from typing import TypedDict

from flask import render_template

from heirwell.services import get_services


class Channel(StrEnum):
    PUSH = auto()
    EMAIL = auto()
    SMS = auto()


@dataclass(frozen=True)
class Button:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True)
class MessageContent:
    """The parts of an e-mail in their order, and `short_text` for a push or an SMS."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    table_rows: Sequence[tuple[str, str]] = ()
    button: Button | None = None
    closing_paragraphs: Sequence[str] = ()
    closing_table_rows: Sequence[tuple[str, str]] = ()
    footer: str
    short_text: str


class Envelope(TypedDict):
    recipient: str
    subject: str
    text: str
    html: str | None


# Recipients by channel: the primary one first, then at most one fallback. The recipient of a push
# is a user id, because devices are looked up at delivery.
Recipients = dict[Channel, str]


def is_sms_available() -> bool:
    return get_services().sms_sender is not None


def select_recipients(email: str | None, phone: str | None) -> Recipients:
    """Return the contact details that this server can deliver to, which may be none."""
    recipients = {}
    if email:
        recipients[Channel.EMAIL] = email
    if phone and is_sms_available():
        recipients[Channel.SMS] = phone
    return recipients


def render_envelope(content: MessageContent, channel: Channel, recipient: str) -> Envelope:
    text, html = content.short_text, None
    if channel is Channel.EMAIL:
        text = render_template("notifications/email.txt", content=content)
        html = render_template("notifications/email.html", content=content)
    return Envelope(recipient=recipient, subject=content.subject, text=text, html=html)

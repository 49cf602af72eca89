"""Reads the sender and the answer from the bytes of an e-mail reply."""

import re
from dataclasses import dataclass
from email import message_from_bytes, policy
from email.message import EmailMessage
from email.utils import parseaddr

from markupsafe import Markup

from heirwell.monitoring.models import VerifierResponse
from heirwell.monitoring.tokens import REPLY_CODE_LENGTH
from heirwell.schemas import EMAIL_PATTERN

# Phone keyboards add a period after a double space.
ANSWER_LINE = re.compile(rf"(CONFIRM|DENY)\s+([A-Z0-9]{{{REPLY_CODE_LENGTH}}})\.?")
RESPONSES_BY_KEYWORD = {
    "CONFIRM": VerifierResponse.CONFIRMED_DECEASED,
    "DENY": VerifierResponse.DENIED,
}

# RFC 3834, and the headers of responders that predate it.
AUTOMATIC_HEADER_PATTERNS = {
    "Auto-Submitted": r"^\s*(?!no\b)\S",
    "Precedence": r"auto_reply|bulk|junk|list",
    "X-Autoreply": r"",
    "X-Autorespond": r"",
    "Return-Path": r"<>",
    "Content-Type": r"^\s*multipart/report",
    "From": r"\b(mailer-daemon|postmaster)@",
    "Subject": r"^\s*(automatic reply|auto[- ]?reply|out of (the )?office)",
}

HTML_QUOTE = re.compile(r"<blockquote\b", re.IGNORECASE)
HTML_BODY = re.compile(r"(?=<body\b)", re.IGNORECASE)
HTML_LINE_BREAK = re.compile(r"(?=</?(?:br|div|p|tr)\b)", re.IGNORECASE)


@dataclass(frozen=True)
class Answer:
    response: VerifierResponse
    reply_code: str


@dataclass(frozen=True)
class Reply:
    sender: str
    answer: Answer | None


def parse_reply(content: bytes) -> Reply | None:
    """Return None for an automatic reply, a bounce, or a message without a valid sender."""
    message = message_from_bytes(content, policy=policy.default)
    sender = parseaddr(str(message.get("From", "")))[1].lower()
    if _is_automatic(message) or not re.fullmatch(EMAIL_PATTERN, sender):
        return None
    match = ANSWER_LINE.fullmatch(_read_first_line(message).upper())
    return Reply(sender, Answer(RESPONSES_BY_KEYWORD[match[1]], match[2]) if match else None)


def _is_automatic(message: EmailMessage) -> bool:
    return any(
        re.search(pattern, str(value), re.IGNORECASE)
        for name, pattern in AUTOMATIC_HEADER_PATTERNS.items()
        for value in message.get_all(name, [])
    )


def _read_first_line(message: EmailMessage) -> str:
    part = message.get_body(["plain", "html"])
    if part is None:
        return ""
    try:
        # Apple Mail starts a reply with a byte order mark.
        text = str(part.get_content()).replace("\ufeff", "")
    except LookupError:
        # The charset is unknown.
        return ""
    lines = _split_html_lines(text) if part.get_content_subtype() == "html" else text.splitlines()
    return next((line.strip() for line in lines if line.strip()), "")


def _split_html_lines(html: str) -> list[str]:
    # The quoted request holds both answer lines.
    unquoted_html = HTML_QUOTE.split(html, maxsplit=1)[0]
    body = HTML_BODY.split(unquoted_html, maxsplit=1)[-1]
    return [Markup(fragment).striptags() for fragment in HTML_LINE_BREAK.split(body)]

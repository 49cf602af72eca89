import pytest

from heirwell.monitoring.reply_parser import Answer, Reply, parse_reply
from tests.support.monitoring import build_reply

HTML = "Content-Type: text/html\n"
UTF_8 = "Content-Type: text/plain; charset=utf-8\n"


@pytest.mark.parametrize(
    ("text", "headers"),
    [
        ("CONFIRM CDFG3467", ""),
        ("\n  Confirm cdfg3467.\n\nSent from my phone", "Auto-Submitted: no\n"),
        ("\ufeffCONFIRM\u00a0CDFG3467", UTF_8),
        ("<style>p{}</style><body><p>CONFIRM&nbsp;<b>CDFG3467</b><br>Ana</p></body>", HTML),
    ],
)
def test_first_line_with_keyword_and_code_is_an_answer(text, headers):
    reply = parse_reply(build_reply(text, "Ana@Example.com", headers))

    assert reply == Reply("ana@example.com", Answer("confirmed_deceased", "CDFG3467"))


@pytest.mark.parametrize(
    ("text", "headers"),
    [
        ("Confirm\nwhat? She is alive", ""),
        ("CONFIRM CDFG3467?", ""),
        ("I cannot CONFIRM CDFG3467", ""),
        ("She is fine.\nCONFIRM CDFG3467", ""),
        ("> CONFIRM CDFG3467", ""),
        ("<br><blockquote>CONFIRM CDFG3467</blockquote>", HTML),
        ("CONFIRM CDFG3467", "Content-Type: image/png\n"),
        ("CONFIRM CDFG3467", "Content-Type: text/plain; charset=unknown\n"),
        ("", ""),
    ],
)
def test_any_other_text_is_no_answer(text, headers):
    assert parse_reply(build_reply(text, headers=headers)) == Reply("ana@example.com", None)


@pytest.mark.parametrize(
    "header",
    [
        "Auto-Submitted: auto-replied",
        "Precedence: bulk",
        "X-Autoreply: yes",
        "Return-Path: <>",
        "Content-Type: multipart/report; report-type=delivery-status",
        "Subject: Automatic reply: Please check on Elena Rivera",
    ],
)
def test_automatic_message_is_ignored(header):
    assert parse_reply(build_reply("CONFIRM CDFG3467", headers=f"{header}\n")) is None


@pytest.mark.parametrize("sender", ["MAILER-DAEMON@example.com", "", "a\x00@example.com"])
def test_message_without_a_human_sender_is_ignored(sender):
    assert parse_reply(build_reply("CONFIRM CDFG3467", sender)) is None

import socket
import ssl
from dataclasses import replace

import pytest
from aiosmtpd.smtp import AuthResult
from pydantic import SecretStr

from dev.settings import create_dev_settings
from dev.smtp_sink import run_smtp_server
from heirwell.mail import Mail, PermanentMailError, TransientMailError
from heirwell.smtp import SmtpMailSender

MAIL = Mail(recipient="mia@example.com", subject="Hello", text="Text", html="<p>HTML</p>")
# Each SMTP_SECURITY value with the aiosmtpd option that serves it.
TLS_MODES = [("starttls", "tls_context"), ("tls", "ssl_context")]


def open_connection(port, **setting_overrides):
    settings = create_dev_settings(port).model_copy(update=setting_overrides)
    return SmtpMailSender(settings).open_connection()


def send_mail(port, mail=MAIL, **setting_overrides):
    with open_connection(port, **setting_overrides) as connection:
        connection.send_mail(mail)


@pytest.fixture
def authenticating_port(smtp_sink):
    def authenticate(server, session, envelope, mechanism, credentials):
        return AuthResult(success=tuple(credentials) == (b"user", b"password"), handled=False)

    with run_smtp_server(smtp_sink, authenticator=authenticate, auth_require_tls=False) as port:
        yield port


def test_message_has_a_text_and_an_html_part(smtp_port, inbox):
    send_mail(smtp_port)

    assert (inbox.messages[0].text, inbox.messages[0].html) == ("Text\n", "<p>HTML</p>\n")


def test_message_has_a_date_and_a_message_id(smtp_port, smtp_sink):
    send_mail(smtp_port)

    assert {"Date", "Message-ID"} <= set(smtp_sink.parsed_messages[0])


def test_message_keeps_a_given_message_id(smtp_port, smtp_sink):
    send_mail(smtp_port, replace(MAIL, message_id="<retry@example.com>"))

    assert smtp_sink.parsed_messages[0]["Message-ID"] == "<retry@example.com>"


def test_non_ascii_text_arrives_unchanged(smtp_port, inbox):
    send_mail(smtp_port, replace(MAIL, subject="Ștefan O'Brien-Nguyễn", text="Nguyễn"))

    assert (inbox.messages[0].subject, inbox.messages[0].text) == (
        "Ștefan O'Brien-Nguyễn",
        "Nguyễn\n",
    )


@pytest.mark.parametrize("subject", ["Mia\r\nX-Extra: 1", "=?utf-8?q?Mia=0D=0AX-Extra:_1?="])
def test_subject_cannot_add_a_header(smtp_port, smtp_sink, subject):
    send_mail(smtp_port, replace(MAIL, subject=subject))

    assert "X-Extra" not in smtp_sink.parsed_messages[0]


def test_batch_reuses_one_connection(smtp_port, smtp_sink):
    with open_connection(smtp_port) as connection:
        connection.send_mail(MAIL)
        connection.send_mail(MAIL)

    assert (len(smtp_sink.parsed_messages), len(smtp_sink.client_addresses)) == (2, 1)


@pytest.mark.parametrize(
    ("reply", "expected_error"),
    [
        ("550 No such user", PermanentMailError),
        ("451 Try later", TransientMailError),
        ("421 Closing", TransientMailError),
    ],
)
def test_refusal_fails_only_its_own_message(smtp_port, smtp_sink, inbox, reply, expected_error):
    smtp_sink.refusals["mia@example.com"] = reply

    with open_connection(smtp_port) as connection:
        with pytest.raises(expected_error):
            connection.send_mail(MAIL)
        connection.send_mail(replace(MAIL, recipient="leo@example.com"))

    assert [message.to for message in inbox.messages] == ["leo@example.com"]


def test_unresponsive_server_times_out(monkeypatch):
    monkeypatch.setattr("heirwell.smtp.TIMEOUT_SECONDS", 0.05)

    with socket.create_server(("127.0.0.1", 0)) as listener, pytest.raises(TransientMailError):
        send_mail(listener.getsockname()[1])


@pytest.mark.parametrize(("security", "option"), TLS_MODES)
def test_mail_is_sent_over_tls(smtp_sink, inbox, create_server_context, security, option):
    with run_smtp_server(smtp_sink, **{option: create_server_context("127.0.0.1")}) as port:
        send_mail(port, smtp_security=security)

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(("security", "option"), TLS_MODES)
def test_certificate_of_another_host_is_refused(smtp_sink, create_server_context, security, option):
    options = {option: create_server_context("other.example.com")}

    with run_smtp_server(smtp_sink, **options) as port, pytest.raises(TransientMailError) as raised:
        send_mail(port, smtp_security=security)

    assert isinstance(raised.value.__cause__, ssl.SSLCertVerificationError)


def test_starttls_does_not_fall_back_to_plaintext(smtp_port):
    with pytest.raises(TransientMailError):
        send_mail(smtp_port, smtp_security="starttls")


def test_mail_is_sent_with_valid_credentials(authenticating_port, inbox):
    send_mail(authenticating_port, smtp_username="user", smtp_password=SecretStr("password"))

    assert len(inbox.messages) == 1


def test_wrong_password_is_a_transient_error(authenticating_port):
    with pytest.raises(TransientMailError):
        send_mail(authenticating_port, smtp_username="user", smtp_password=SecretStr("wrong"))

import re
from email import message_from_bytes, policy

from dev.smtp_sink import SmtpSink


class ScriptedSmtpSink(SmtpSink):
    """Keeps each message with its headers, and refuses the recipients that a test names."""

    def __init__(self, inbox):
        super().__init__(inbox)
        # SMTP replies by address, such as {"mia@example.com": "451 Try later"}.
        self.refusals = {}
        self.parsed_messages = []
        self.client_addresses = set()

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.refusals:
            return self.refusals[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.parsed_messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.client_addresses.add(session.peer)
        return await super().handle_DATA(server, session, envelope)


def request_code(client, inbox, email):
    """Request a sign-in code for `email`, and return it from the message."""
    response = client.post("/auth/email/request", json={"email": email})
    assert response.status_code == 204, response.text
    return re.search(r"\d{6}", inbox.messages[-1].text).group()

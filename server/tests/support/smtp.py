import re
from email import message_from_bytes, policy

from tests.support.server import find_free_port


class Inbox:
    """An aiosmtpd handler that records what it receives."""

    def __init__(self):
        self.port = find_free_port()
        self.reply = "250 OK"
        self.refuses_recipients = False
        self.recipients = []
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if self.refuses_recipients:
            return f"550 {address} does not exist"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.recipients += envelope.rcpt_tos
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply

    def get_code(self, index):
        return re.search(r"\d{6}", self.messages[index].get_body(("plain",)).get_content())[0]

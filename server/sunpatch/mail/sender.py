from dataclasses import dataclass
from typing import Protocol


@dataclass(frozen=True)
class Mail:
    recipient: str
    subject: str
    text: str
    html: str


class MailError(Exception):
    """The mail was not accepted for delivery. The message is safe to log."""


class MailSender(Protocol):
    async def send(self, mail: Mail) -> None:
        """Deliver `mail`, or raise MailError."""

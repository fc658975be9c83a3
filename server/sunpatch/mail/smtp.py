import asyncio
from email.headerregistry import Address
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib

from sunpatch.mail.sender import Mail, MailError
from sunpatch.settings import SmtpSettings

# Shorter than the app's 10 s request timeout, so that the app receives mail_unavailable.
SMTP_TIMEOUT_SEC = 8


class SmtpMailSender:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            async with asyncio.timeout(SMTP_TIMEOUT_SEC):
                await aiosmtplib.send(
                    self._create_message(mail),
                    recipients=[mail.recipient],
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=password.get_secret_value() if password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except aiosmtplib.SMTPResponseException as error:
            # The reply text is omitted because a server can quote the message in it.
            raise MailError(f"{type(error).__name__}: SMTP status {error.code}") from error
        except aiosmtplib.SMTPRecipientsRefused as error:
            status = error.recipients[0].code
            raise MailError(f"{type(error).__name__}: SMTP status {status}") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            raise MailError(repr(error)) from error

    def _create_message(self, mail: Mail) -> EmailMessage:
        sender = Address(self._settings.mail_from.name, addr_spec=self._settings.mail_from.email)
        message = EmailMessage()
        message["From"] = sender
        message["To"] = mail.recipient
        message["Subject"] = mail.subject
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=sender.domain)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text, cte="quoted-printable")
        message.add_alternative(mail.html, subtype="html", cte="quoted-printable")
        return message

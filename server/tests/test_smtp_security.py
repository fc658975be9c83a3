import logging
import ssl

import pytest
import trustme
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from sunpatch.mail.smtp import SmtpMailSender
from sunpatch.settings import SmtpSettings
from tests.support.server import get_error
from tests.support.smtp import Inbox

USERNAME = "sunpatch"
PASSWORD = "pässword 1"
MAIL_UNAVAILABLE = (503, "mail_unavailable")

pytestmark = pytest.mark.filterwarnings("ignore:Requiring AUTH", "ignore:Session.login_data")


def authenticate_client(server, session, envelope, mechanism, credentials):
    is_valid = (credentials.login, credentials.password) == (USERNAME.encode(), PASSWORD.encode())
    return AuthResult(success=is_valid, handled=False)


@pytest.fixture(params=["starttls", "tls"])
def start_inbox(request, context, monkeypatch, tmp_path):
    """Return a function that starts an SMTP server which requires TLS and a login."""
    authority = trustme.CA()
    authority.cert_pem.write_to_path(tmp_path / "ca.pem")
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "ca.pem"))

    def start(password=PASSWORD, certificate_host="127.0.0.1"):
        tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(certificate_host).configure_cert(tls_context)
        options = {
            "starttls": {"tls_context": tls_context, "require_starttls": True},
            # aiosmtpd's auth_require_tls recognizes only STARTTLS.
            "tls": {"ssl_context": tls_context, "auth_require_tls": False},
        }[request.param]
        inbox = Inbox()
        controller = Controller(
            inbox,
            hostname="127.0.0.1",
            port=inbox.port,
            authenticator=authenticate_client,
            auth_required=True,
            **options,
        )
        controller.start()
        request.addfinalizer(controller.stop)
        settings = SmtpSettings(
            smtp_host="127.0.0.1",
            smtp_port=inbox.port,
            smtp_security=request.param,
            smtp_username=USERNAME,
            smtp_password=password,
            mail_from="hello@example.com",
        )
        context.mail_sender = SmtpMailSender(settings)
        return inbox

    return start


async def test_code_is_delivered_over_tls_with_login(server, start_inbox):
    inbox = start_inbox()
    assert (await server.request_code()).status_code == 202
    assert (await server.verify_code(inbox.get_code(0))).status_code == 200


async def test_wrong_password_is_mail_unavailable(server, start_inbox):
    start_inbox(password="wrong password")
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE


async def test_certificate_of_another_host_is_refused(server, start_inbox):
    inbox = start_inbox(certificate_host="mail.example.com")
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE
    assert inbox.messages == []


async def test_log_has_no_password_code_or_token(server, start_inbox, caplog):
    caplog.set_level(logging.WARNING, "mail.log")
    caplog.set_level(logging.INFO)
    inbox = start_inbox()
    inbox.reply = "554 Rejected"
    await server.request_code()
    inbox.reply = "250 OK"
    await server.request_code()
    token = (await server.verify_code(inbox.get_code(1))).json()["token"]
    await (await server.open_socket(token)).drain()
    assert "SMTP status 554" in caplog.text
    for secret in (PASSWORD, inbox.get_code(0), inbox.get_code(1), token):
        assert secret not in caplog.text

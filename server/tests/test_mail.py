import re
from pathlib import Path
from string import Formatter

import pytest
from aiosmtpd.controller import Controller

import sunpatch
from sunpatch.auth.sign_in_mail import create_sign_in_mail
from sunpatch.i18n import Locale, load_catalogs
from sunpatch.mail.smtp import SmtpMailSender
from sunpatch.settings import SmtpSettings
from tests.support.server import EMAIL, find_free_port, get_error
from tests.support.smtp import Inbox

CATALOGS = load_catalogs()
ENGLISH = CATALOGS[Locale.EN]
MAIL_UNAVAILABLE = (503, "mail_unavailable")


def create_sender(port, security="none"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security=security,
        mail_from="Sunpatch <hello@example.com>",
    )
    return SmtpMailSender(settings)


def get_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name is not None}


@pytest.fixture
def inbox(context):
    handler = Inbox()
    controller = Controller(handler, hostname="127.0.0.1", port=handler.port)
    controller.start()
    context.mail_sender = create_sender(handler.port)
    yield handler
    controller.stop()


async def test_code_delivered_by_smtp_signs_in(server, inbox):
    await server.request_code()
    assert inbox.recipients == [EMAIL]
    assert (await server.verify_code(inbox.get_code(0))).status_code == 200


async def test_mail_uses_locale_of_request(server, inbox, monkeypatch):
    monkeypatch.setitem(CATALOGS, Locale.AR, ENGLISH | {"signInSubject": "رمز الدخول {code}"})
    await server.request_code(locale="ar")
    html = inbox.messages[0].get_body(("html",)).get_content()
    assert inbox.messages[0]["Subject"] == f"رمز الدخول {inbox.get_code(0)}"
    assert '<html lang="ar" dir="rtl">' in html
    assert re.search(rf'dir="ltr"[^>]*>{inbox.get_code(0)}<', html)


async def test_unreachable_smtp_server_does_not_consume_cooldown(server, context, inbox):
    context.mail_sender = create_sender(find_free_port())
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE
    context.mail_sender = create_sender(inbox.port)
    assert (await server.request_code()).status_code == 202


async def test_rejected_mail_keeps_earlier_code(server, context, inbox):
    await server.request_code()
    context.clock.advance(30)
    inbox.reply = "554 Rejected"
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE
    assert (await server.verify_code(inbox.get_code(0))).status_code == 200


async def test_starttls_setting_refuses_plaintext_server(server, context, inbox):
    context.mail_sender = create_sender(inbox.port, "starttls")
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE
    assert inbox.messages == []


@pytest.mark.parametrize(
    "email", ["=?utf-8?q?a=0Ab?=@example.com", "=?utf-8?q?other?=@example.com"]
)
async def test_encoded_word_in_email_is_refused(server, inbox, email):
    assert get_error(await server.request_code(email)) == (400, "invalid_email")


async def test_refused_recipient_is_not_logged(server, inbox, caplog):
    inbox.refuses_recipients = True
    assert get_error(await server.request_code()) == MAIL_UNAVAILABLE
    assert "SMTP status 550" in caplog.text
    assert EMAIL not in caplog.text


def test_locale_without_catalog_falls_back_to_english(monkeypatch):
    monkeypatch.delitem(CATALOGS, Locale.HE, raising=False)
    assert '<html lang="en" dir="ltr">' in create_sign_in_mail(EMAIL, "123456", Locale.HE).html


@pytest.mark.parametrize("locale", sorted(CATALOGS))
def test_catalog_has_english_keys_and_placeholders(locale):
    assert {key: get_placeholders(text) for key, text in CATALOGS[locale].items()} == {
        key: get_placeholders(text) for key, text in ENGLISH.items()
    }


def test_source_uses_exactly_the_catalog_keys():
    paths = Path(sunpatch.__file__).parent.rglob("*.py")
    source = "".join(path.read_text(encoding="utf-8") for path in paths)
    assert set(re.findall(r'translate\(\s*\w+,\s*"(\w+)"', source)) == set(ENGLISH)

from html import escape
from pathlib import Path
from string import Template

from sunpatch.i18n import RIGHT_TO_LEFT_LOCALES, Locale, resolve_locale, translate
from sunpatch.mail.sender import Mail

HTML_TEMPLATE = Template(Path(__file__).with_suffix(".html").read_text(encoding="utf-8"))


def create_sign_in_mail(email: str, code: str, requested_locale: Locale) -> Mail:
    locale = resolve_locale(requested_locale)
    paragraphs = {
        "heading": translate(locale, "signInHeading"),
        "instruction": translate(locale, "signInInstruction"),
        "code": code,
        "expiry": translate(locale, "signInExpiry"),
        "ignore": translate(locale, "signInIgnore"),
    }
    return Mail(
        recipient=email,
        subject=translate(locale, "signInSubject", code=code),
        text="\n\n".join(paragraphs.values()),
        html=HTML_TEMPLATE.substitute(
            {name: escape(text) for name, text in paragraphs.items()},
            lang=locale,
            direction="rtl" if locale in RIGHT_TO_LEFT_LOCALES else "ltr",
        ),
    )

"""The supported locales and the text that the server writes in them."""

import json
from enum import StrEnum
from functools import cache
from pathlib import Path

LOCALES_DIRECTORY = Path(__file__).parent / "locales"


class Locale(StrEnum):
    AR = "ar"
    CA = "ca"
    CS = "cs"
    DA = "da"
    DE = "de"
    EL = "el"
    EN = "en"
    ES = "es"
    FI = "fi"
    FR = "fr"
    HE = "he"
    HI = "hi"
    HR = "hr"
    HU = "hu"
    ID = "id"
    IT = "it"
    JA = "ja"
    KO = "ko"
    MS = "ms"
    NB = "nb"
    NL = "nl"
    PL = "pl"
    PT_BR = "pt-BR"
    PT_PT = "pt-PT"
    RO = "ro"
    RU = "ru"
    SK = "sk"
    SV = "sv"
    TH = "th"
    TR = "tr"
    UK = "uk"
    VI = "vi"
    ZH_HANS = "zh-Hans"
    ZH_HANT = "zh-Hant"


RIGHT_TO_LEFT_LOCALES = {Locale.AR, Locale.HE}


@cache
def load_catalogs() -> dict[Locale, dict[str, str]]:
    return {
        Locale(path.stem): json.loads(path.read_text(encoding="utf-8"))
        for path in LOCALES_DIRECTORY.glob("*.json")
    }


def resolve_locale(locale: Locale) -> Locale:
    """Return `locale` if it has a catalog, and English otherwise."""
    return locale if locale in load_catalogs() else Locale.EN


def translate(locale: Locale, key: str, **values: str) -> str:
    """Use the English text for a key that the catalog of `locale` lacks."""
    catalogs = load_catalogs()
    template = catalogs[resolve_locale(locale)].get(key) or catalogs[Locale.EN][key]
    return template.format(**values)

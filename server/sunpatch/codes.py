"""The 6-digit codes used for sign-in and pairing."""

import secrets
import unicodedata

CODE_LENGTH = 6

# Dashes, and format characters such as bidi marks.
SEPARATOR_CATEGORIES = {"Pd", "Cf"}


def generate_code() -> str:
    return f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"


def normalize_code(text: str) -> str | None:
    """Return the ASCII digits of a typed or pasted code, or None if `text` is not a code."""
    characters = [
        character
        for character in text
        if not character.isspace() and unicodedata.category(character) not in SEPARATOR_CATEGORIES
    ]
    if len(characters) != CODE_LENGTH or not all(map(str.isdecimal, characters)):
        return None
    return "".join(str(unicodedata.decimal(character)) for character in characters)

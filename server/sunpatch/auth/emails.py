import unicodedata

from email_validator import EmailNotValidError, validate_email

from sunpatch.errors import ApiError, ErrorCode


def normalize_email(text: str) -> str:
    """Return the lowercase ASCII address, without surrounding spaces or pasted bidi marks."""
    visible_text = "".join(
        character for character in text if unicodedata.category(character) != "Cf"
    )
    try:
        address = validate_email(
            visible_text.strip().lower(), allow_smtputf8=False, check_deliverability=False
        )
    except EmailNotValidError as error:
        raise ApiError(ErrorCode.INVALID_EMAIL, "email is not a valid address") from error
    # The mail library decodes an RFC 2047 encoded word in `To`, line breaks included.
    if "=?" in address.local_part:
        raise ApiError(ErrorCode.INVALID_EMAIL, "email must not contain an encoded word")
    return f"{address.local_part}@{address.ascii_domain}"


def get_mailbox(email: str) -> str:
    """Return a normalized `email` without its `+tag`, which selects no other inbox."""
    local_part, _, domain = email.rpartition("@")
    return f"{local_part.partition('+')[0]}@{domain}"

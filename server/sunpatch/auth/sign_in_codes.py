"""Sending and checking one-time sign-in codes. Nothing here reads the account."""

import hmac
import logging
import math
from datetime import timedelta

from sqlalchemy import update
from sqlalchemy.dialects.postgresql import insert

from sunpatch.auth.emails import get_mailbox
from sunpatch.auth.models import SignInCodeRow
from sunpatch.auth.sign_in_mail import create_sign_in_mail
from sunpatch.codes import generate_code, normalize_code
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.i18n import Locale
from sunpatch.mail.sender import MailError

# The `signInExpiry` text of every locale states this lifetime.
CODE_LIFETIME = timedelta(minutes=10)
RESEND_COOLDOWN_SEC = 30
MAX_FAILED_ATTEMPTS = 5
# The remaining attempts are reserved for the requester, so a stranger cannot invalidate a code.
# Other addresses get some, because a phone can change networks while it waits for the mail.
MAX_FAILED_ATTEMPTS_FOR_OTHER_ADDRESS = 3

logger = logging.getLogger(__name__)


def hash_code(context: Context, email: str, code: str) -> str:
    return compute_keyed_hash(context, f"sign-in-code:{email}:{code}")


def hash_requester(context: Context, email: str, address: str) -> str:
    return compute_keyed_hash(context, f"sign-in-requester:{email}:{address}")


def compute_keyed_hash(context: Context, text: str) -> str:
    key = context.settings.token_secret.get_secret_value().encode()
    return hmac.new(key, text.encode(), "sha256").hexdigest()


async def send_code(context: Context, email: str, locale: Locale, address: str) -> None:
    """Mail a code within the limits of its mailbox, which count only accepted mails."""
    mailbox = get_mailbox(email)
    # Without the lock, concurrent requests would all pass `check` before the first `consume`.
    async with context.locks.hold(f"mailbox:{mailbox}"):
        limits = await list_mail_limits(context, mailbox, address)
        for limit in limits:
            await context.rate_limiter.check(*limit)
        await deliver_code(context, email, locale, address)
        for limit in limits:
            await context.rate_limiter.consume(*limit)


async def list_mail_limits(context: Context, mailbox: str, address: str) -> list[tuple[str, ...]]:
    """Return each limit that the next mail counts against, followed by its keys."""
    limits = context.rate_limits
    initial = (limits.initial_code_mails_per_mailbox_and_address, "code-initial", mailbox, address)
    further = (limits.further_code_mails_per_mailbox, "code-further", mailbox)
    return [
        (limits.code_mails_per_mailbox_and_address, "code-sender", mailbox, address),
        initial if await context.rate_limiter.has_capacity(*initial) else further,
        (limits.code_mails_per_mailbox, "code-mailbox", mailbox),
    ]


async def deliver_code(context: Context, email: str, locale: Locale, address: str) -> None:
    """Mail a new code. It replaces the earlier code only once the mail is accepted."""
    await start_cooldown(context, email)
    code = generate_code()
    try:
        await context.mail_sender.send(create_sign_in_mail(email, code, locale))
    except MailError as error:
        logger.error("Sending a sign-in code failed: %s", error)
        await cancel_cooldown(context, email)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The mail could not be sent") from error
    await store_code(context, email, code, address)


async def start_cooldown(context: Context, email: str) -> None:
    """Reserve the next mail to `email`, so that concurrent requests send only one."""
    now = context.clock.now()
    resend_at = now + timedelta(seconds=RESEND_COOLDOWN_SEC)
    async with context.database.begin() as database:
        reserved_email = await database.scalar(
            insert(SignInCodeRow)
            .values(email=email, resend_at=resend_at, expires_at=now)
            .on_conflict_do_update(
                index_elements=[SignInCodeRow.email],
                set_={"resend_at": resend_at},
                where=SignInCodeRow.resend_at <= now,
            )
            .returning(SignInCodeRow.email)
        )
        if reserved_email is None:
            row = await database.get_one(SignInCodeRow, email)
            remaining_sec = math.ceil((row.resend_at - context.clock.now()).total_seconds())
            raise ApiError(
                ErrorCode.RATE_LIMITED, "A code was sent too recently", max(1, remaining_sec)
            )


async def cancel_cooldown(context: Context, email: str) -> None:
    async with context.database.begin() as database:
        await database.execute(
            update(SignInCodeRow)
            .where(SignInCodeRow.email == email)
            .values(resend_at=context.clock.now())
        )


async def store_code(context: Context, email: str, code: str, address: str) -> None:
    now = context.clock.now()
    values = {
        "code_hash": hash_code(context, email, code),
        "requester_hash": hash_requester(context, email, address),
        "failed_attempt_count": 0,
        "expires_at": now + CODE_LIFETIME,
    }
    async with context.database.begin() as database:
        # The row is missing if the earlier code was used while this mail was being sent.
        await database.execute(
            insert(SignInCodeRow)
            .values(email=email, resend_at=now, **values)
            .on_conflict_do_update(index_elements=[SignInCodeRow.email], set_=values)
        )


def get_attempt_limit(context: Context, row: SignInCodeRow, address: str) -> int:
    is_requester = row.requester_hash == hash_requester(context, row.email, address)
    return MAX_FAILED_ATTEMPTS if is_requester else MAX_FAILED_ATTEMPTS_FOR_OTHER_ADDRESS


async def consume_code(context: Context, email: str, typed_code: str, address: str) -> None:
    """Delete the code if it matches; otherwise count the attempt and raise invalid_code."""
    code = normalize_code(typed_code)
    async with context.database.begin() as database:
        row = await database.get(SignInCodeRow, email, with_for_update=True)
        if (
            code
            and row
            and row.code_hash
            and row.expires_at > context.clock.now()
            and row.failed_attempt_count < get_attempt_limit(context, row, address)
        ):
            if hmac.compare_digest(row.code_hash, hash_code(context, email, code)):
                await database.delete(row)
                return
            row.failed_attempt_count += 1
    raise ApiError(ErrorCode.INVALID_CODE, "code is wrong, expired or used")

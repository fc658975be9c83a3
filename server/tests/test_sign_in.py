import asyncio

import pytest
from sqlalchemy import select

from sunpatch.auth.models import SignInCodeRow
from sunpatch.codes import normalize_code
from sunpatch.rate_limits import get_address_key
from tests.support.server import EMAIL, get_error

INVALID_CODE = (400, "invalid_code")
RATE_LIMITED = (429, "rate_limited")


def get_wrong_code(code):
    return f"{(int(code) + 1) % 1_000_000:06}"


def to_arabic_indic_digits(code):
    return "".join(chr(0x660 + int(digit)) for digit in code)


async def test_verify_creates_free_account(server):
    response = await server.verify_code(await server.obtain_code(), locale="pt-BR")
    account = response.json()["account"]
    assert account == {
        "id": account["id"],
        "email": EMAIL,
        "plan": "free",
        "premium": False,
        "premiumUntil": None,
        "subscriptionRenews": False,
        "locale": "pt-BR",
        "timeZone": "UTC",
        "stationLimit": 2,
        "talkback": account["talkback"] | {"remainingSec": 300, "weeklySec": 300},
    }


async def test_verify_normalizes_email_and_code(server, owner):
    code = to_arabic_indic_digits(await server.obtain_code("  Owner@Example.COM "))
    response = await server.verify_code(f"{code[:3]} {code[3:]}", "\u200eOWNER@example.com\n")
    assert response.json()["account"]["id"] == owner.user_id


@pytest.mark.parametrize(
    "text",
    [
        "482 913",
        "482-913",
        "482\u2011913\u00a0",
        "\u2066482913\u2069\u200f",
        "\u0664\u0668\u0662\u0669\u0661\u0663",
        "\uff14\uff18\uff12\uff19\uff11\uff13",
    ],
)
def test_normalize_code_accepts_typed_forms(text):
    assert normalize_code(text) == "482913"


@pytest.mark.parametrize("text", ["", "48291", "4829130", "48291a", "48291\u00b2", "482913\x00"])
def test_normalize_code_rejects_other_text(text):
    assert normalize_code(text) is None


@pytest.mark.parametrize("email", ["", "a@", "a@example.com\r\nBcc: b@example.com", "a" * 5000])
async def test_request_code_rejects_invalid_email(server, email):
    assert get_error(await server.request_code(email)) == (400, "invalid_email")


async def test_request_code_does_not_reveal_account(server, owner):
    responses = [await server.request_code(email) for email in (EMAIL, "new@example.com")]
    assert [(r.status_code, r.json()) for r in responses] == [(202, {"resendAfterSec": 30})] * 2


async def test_code_is_stored_hashed(server, context):
    code = await server.obtain_code()
    async with context.database() as database:
        code_hash = await database.scalar(select(SignInCodeRow.code_hash))
    assert len(code_hash) == 64
    assert code not in code_hash


async def test_code_is_single_use_under_concurrency(server):
    code = await server.obtain_code()
    responses = await asyncio.gather(*(server.verify_code(code) for _ in range(8)))
    assert sorted(response.status_code for response in responses) == [200] + [400] * 7


async def test_code_is_bound_to_its_email(server):
    code = await server.obtain_code()
    assert get_error(await server.verify_code(code, "other@example.com")) == INVALID_CODE


@pytest.mark.parametrize(("age_sec", "expected_status"), [(590, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(server, context, age_sec, expected_status):
    code = await server.obtain_code()
    context.clock.advance(age_sec)
    assert (await server.verify_code(code)).status_code == expected_status


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_five_concurrent_wrong_attempts_invalidate_code(
    server, attempt_count, expected_status
):
    code = await server.obtain_code()
    await asyncio.gather(*(server.verify_code(get_wrong_code(code)) for _ in range(attempt_count)))
    assert (await server.verify_code(code)).status_code == expected_status


async def send_wrong_codes(server, code, count, address):
    for _ in range(count):
        await server.verify_code(get_wrong_code(code), address=address)


async def test_other_addresses_cannot_invalidate_code(server):
    code = await server.obtain_code()
    for index in range(3):
        await send_wrong_codes(server, code, 5, f"192.0.2.{index}")
    assert (await server.verify_code(code)).status_code == 200


@pytest.mark.parametrize(("attempt_count", "expected_status"), [(2, 200), (3, 400)])
async def test_other_address_has_three_attempts(server, attempt_count, expected_status):
    code = await server.obtain_code()
    await send_wrong_codes(server, code, attempt_count, "192.0.2.1")
    assert (await server.verify_code(code, address="192.0.2.2")).status_code == expected_status


async def test_attempts_of_all_addresses_count_toward_five(server):
    code = await server.obtain_code()
    await send_wrong_codes(server, code, 3, "192.0.2.1")
    await send_wrong_codes(server, code, 2, None)
    assert get_error(await server.verify_code(code)) == INVALID_CODE


async def test_new_code_resets_attempt_count(server, context):
    code = await server.obtain_code()
    await asyncio.gather(*(server.verify_code(get_wrong_code(code)) for _ in range(5)))
    context.clock.advance(30)
    assert (await server.verify_code(await server.obtain_code())).status_code == 200


async def test_new_code_replaces_earlier_code(server, context):
    earlier_code = await server.obtain_code()
    context.clock.advance(30)
    await server.obtain_code()
    assert get_error(await server.verify_code(earlier_code)) == INVALID_CODE


async def test_early_resend_is_refused_and_keeps_code(server, context):
    code = await server.obtain_code()
    context.clock.advance(10)
    response = await server.request_code()
    assert get_error(response) == RATE_LIMITED
    assert 15 <= response.json()["retryAfterSec"] <= 20
    assert (await server.verify_code(code)).status_code == 200


async def test_concurrent_requests_send_one_mail(server, context):
    await asyncio.gather(*(server.request_code() for _ in range(8)))
    assert len(context.mail_sender.mails) == 1


async def test_request_code_is_rate_limited_by_email(server, context):
    for index in range(30):
        (await server.request_code(address=f"192.0.2.{index}")).raise_for_status()
        context.clock.advance(30)
    assert get_error(await server.request_code()) == RATE_LIMITED


async def test_nine_addresses_cannot_exhaust_limit_of_email(server, context):
    for index in range(9 * 10):
        await server.request_code(address=f"192.0.2.{index // 10}")
        context.clock.advance(30)
    assert (await server.request_code(address="192.0.2.9")).status_code == 202


async def test_subaddresses_share_limit_of_their_mailbox(server, context):
    await asyncio.gather(*(server.request_code(f"owner+{tag}@example.com") for tag in range(20)))
    assert len(context.mail_sender.mails) == 10


async def test_request_code_is_rate_limited_by_address(server):
    for index in range(30):
        await server.obtain_code(f"owner{index}@example.com")
    response = await server.request_code()
    assert get_error(response) == RATE_LIMITED
    assert response.headers["Retry-After"] == str(response.json()["retryAfterSec"])


async def test_verify_is_rate_limited_by_address(server):
    for _ in range(60):
        assert get_error(await server.verify_code("000000")) == INVALID_CODE
    assert get_error(await server.verify_code("000000")) == RATE_LIMITED


def test_address_key_groups_ipv6_by_prefix():
    assert get_address_key("2001:db8::1") == get_address_key("2001:db8::2")
    assert get_address_key("2001:db8::1") != get_address_key("2001:db8:0:1::1")


def test_address_key_unwraps_ipv4_mapped_address():
    assert get_address_key("::ffff:192.0.2.1") == "192.0.2.1"

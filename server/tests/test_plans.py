import asyncio
import json
from datetime import UTC, datetime, timedelta
from unittest.mock import AsyncMock

import psycopg
import pytest
from alembic import command

from dev.controls import set_founders_sold
from dev.database import create_database_if_missing, prepare_database
from sunpatch.context import Context
from sunpatch.migrate import create_alembic_config
from sunpatch.plans.billing import NoStoreBilling
from sunpatch.plans.schemas import MAX_RECEIPT_LENGTH
from sunpatch.rate_limits import RateLimits
from tests.support.plans import (
    DAY_SEC,
    FOUNDERS,
    MONTHLY,
    YEARLY,
    Store,
    advance_and_check,
    get_account,
    get_catalog,
    get_plan,
    redeem_receipt,
)
from tests.support.processes import PRODUCTION_ENVIRONMENT, run_process
from tests.support.server import RecordingMailSender, find_free_port, get_error, run_server
from tests.support.socket import get_types

MONTH_SEC = 30 * DAY_SEC
BUYER_COUNT = 50
NO_RATE_LIMITS = RateLimits(code_requests_per_address="100/hour")


class FrozenClock:
    """Moves only when advanced, so that a test can stop exactly at an expiry."""

    def __init__(self):
        self._now = datetime.now(UTC)

    def now(self):
        return self._now

    def advance(self, duration_sec):
        self._now += timedelta(seconds=duration_sec)


@pytest.fixture
async def context(settings):
    context = Context(settings, RecordingMailSender(), FrozenClock(), NO_RATE_LIMITS)
    await set_founders_sold(context, 0)
    return context


@pytest.fixture
def store(server):
    return Store(server)


@pytest.fixture
async def other_owner(server):
    return await server.sign_in("other@example.com")


async def get_remaining_count(server, owner):
    return (await get_catalog(server, owner))["foundersRemaining"]


# Purchases


async def test_catalog_lists_every_product(server, store, owner):
    assert await get_catalog(server, owner) == {
        "productIds": [MONTHLY, YEARLY, FOUNDERS],
        "foundersRemaining": 2000,
        "foundersCap": 2000,
    }


async def test_subscription_gives_premium_until_its_expiry(server, store, owner):
    account = (await redeem_receipt(server, owner, store.create_receipt(MONTHLY))).json()
    assert (account["plan"], account["subscriptionRenews"]) == ("premium", True)
    expected_expiry = server.context.clock.now() + timedelta(days=30)
    assert datetime.fromisoformat(account["premiumUntil"]) == expected_expiry


async def test_purchase_reaches_viewers_and_stations(store, owner, viewer_socket, station_socket):
    await store.buy_product(owner, YEARLY)
    assert (await viewer_socket.receive("account"))["account"]["premium"]
    station_messages = await station_socket.drain()
    assert get_types(station_messages) == ["talkback_allowance", "station_status"]
    assert station_messages[1]["station"]["premium"]


async def test_stored_purchase_is_acknowledged(store, owner):
    receipt = await store.buy_product(owner, MONTHLY)
    assert store.acknowledged_ids == {receipt["purchaseId"]}


async def test_failed_acknowledgement_is_repeated(server, store, owner):
    store.failing_methods = {"acknowledge_purchase"}
    receipt = await store.buy_product(owner, FOUNDERS)
    store.failing_methods = set()
    await advance_and_check(server, 300)
    assert store.acknowledged_ids == {receipt["purchaseId"]}


async def test_unknown_receipt_is_refused(server, store, owner):
    assert get_error(await redeem_receipt(server, owner, "forged")) == (400, "invalid_receipt")
    assert await get_plan(server, owner) == "free"


@pytest.mark.parametrize("receipt", ["", "a\0b", "a" * (MAX_RECEIPT_LENGTH + 1)], ids=len)
async def test_malformed_receipt_is_refused(server, owner, receipt):
    body = {"receipt": receipt}
    response = await server.http.post("/plans/receipts", json=body, headers=owner.headers)
    assert get_error(response) == (400, "invalid_request")


async def test_expired_receipt_is_refused(server, store, owner):
    receipt = store.create_receipt(MONTHLY)
    store.cancel_subscription(receipt)
    await advance_and_check(server, MONTH_SEC)
    assert get_error(await redeem_receipt(server, owner, receipt)) == (400, "invalid_receipt")


async def test_receipt_is_accepted_after_store_outage(server, store, owner):
    receipt = store.create_receipt(MONTHLY)
    store.failing_methods = {"validate_receipt"}
    assert get_error(await redeem_receipt(server, owner, receipt)) == (503, "store_unavailable")
    store.failing_methods = set()
    assert (await redeem_receipt(server, owner, receipt)).json()["plan"] == "premium"


async def test_stalled_store_times_out(server, store, owner, monkeypatch):
    monkeypatch.setattr("sunpatch.plans.store.STORE_TIMEOUT_SEC", 0)
    store.validate_receipt = lambda _: asyncio.Event().wait()
    response = await redeem_receipt(server, owner, store.create_receipt(MONTHLY))
    assert get_error(response) == (503, "store_unavailable")


async def test_receipts_are_rate_limited(server, store, owner):
    server.context.rate_limits = RateLimits(receipts_per_account="1/hour")
    await redeem_receipt(server, owner, "forged")
    assert get_error(await redeem_receipt(server, owner, "forged")) == (429, "rate_limited")


@pytest.mark.parametrize("product_id", [MONTHLY, FOUNDERS])
async def test_receipt_counts_for_one_account(server, store, owner, other_owner, product_id):
    receipt = store.create_receipt(product_id)
    owners = [owner, other_owner]
    responses = await asyncio.gather(*(redeem_receipt(server, each, receipt) for each in owners))
    [refusal] = [response for response in responses if response.is_error]
    assert get_error(refusal) == (409, "receipt_in_use")
    assert [await get_plan(server, each) for each in owners].count("free") == 1


async def test_server_without_store_offers_nothing(server, owner):
    assert (await get_catalog(server, owner))["productIds"] == []


async def test_production_entry_refuses_fake_receipt(store, owner, database_url):
    port = find_free_port()
    environment = PRODUCTION_ENVIRONMENT | {"DATABASE_URL": database_url, "PORT": str(port)}
    body = {"receipt": json.dumps(store.create_receipt(FOUNDERS))}
    async with run_process(["sunpatch.main"], environment, port) as (_, http):
        response = await http.post("/plans/receipts", json=body, headers=owner.headers)
    assert get_error(response) == (400, "invalid_receipt")


# Founders


async def test_repeated_founders_receipt_counts_once(server, store, owner):
    receipt = await store.buy_product(owner, FOUNDERS)
    assert (await redeem_receipt(server, owner, receipt)).json()["plan"] == "founders"
    assert await get_remaining_count(server, owner) == 1999


async def test_one_of_50_concurrent_buyers_gets_last_sale(server, store):
    buyers = [await server.sign_in(f"buyer{index}@example.com") for index in range(BUYER_COUNT)]
    await set_founders_sold(server.context, 1999)
    responses = await asyncio.gather(
        *(redeem_receipt(server, buyer, store.create_receipt(FOUNDERS)) for buyer in buyers)
    )
    refusals = [get_error(response) for response in responses if response.is_error]
    assert refusals == [(409, "founders_sold_out")] * (BUYER_COUNT - 1)
    with psycopg.connect(server.context.settings.database_url) as connection:
        assert connection.execute("SELECT sold FROM founders_counter").fetchall() == [(2000,)]
        plans = connection.execute("SELECT plan FROM entitlements JOIN users u ON u.id = user_id")
        assert plans.fetchall() == [("founders",)]
    assert len(store.acknowledged_ids) == 1


async def test_sold_out_receipt_stays_refused(server, store, owner):
    await set_founders_sold(server.context, 2000)
    receipt = store.create_receipt(FOUNDERS)
    await redeem_receipt(server, owner, receipt)
    assert get_error(await redeem_receipt(server, owner, receipt)) == (409, "founders_sold_out")


async def test_last_sale_withdraws_offer_from_other_accounts(
    server, store, owner, viewer_socket, other_owner
):
    await set_founders_sold(server.context, 1999)
    await store.buy_product(other_owner, FOUNDERS)
    catalog = (await viewer_socket.receive("catalog"))["catalog"]
    assert catalog["productIds"] == [MONTHLY, YEARLY]
    assert await get_catalog(server, owner) == catalog


async def test_second_founders_purchase_is_refused(server, store, owner):
    await store.buy_product(owner, FOUNDERS)
    response = await redeem_receipt(server, owner, store.create_receipt(FOUNDERS))
    assert get_error(response) == (409, "already_owned")
    assert await get_remaining_count(server, owner) == 1999


async def test_purchase_of_deleted_account_is_restored_after_sell_out(
    server, store, owner, other_owner
):
    await set_founders_sold(server.context, 1999)
    receipt = await store.buy_product(owner, FOUNDERS)
    (await server.http.delete("/account", headers=owner.headers)).raise_for_status()
    assert (await redeem_receipt(server, other_owner, receipt)).json()["plan"] == "founders"


async def test_founders_over_subscription_reports_renewal(server, store, owner):
    await store.buy_product(owner, MONTHLY)
    await store.buy_product(owner, FOUNDERS)
    account = await get_account(server, owner)
    assert (account["plan"], account["premiumUntil"]) == ("founders", None)
    assert account["subscriptionRenews"]


async def test_founders_outlasts_subscription(server, store, owner):
    store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    await store.buy_product(owner, FOUNDERS)
    await advance_and_check(server, MONTH_SEC)
    account = await get_account(server, owner)
    assert (account["plan"], account["subscriptionRenews"]) == ("founders", False)


async def test_founders_survives_removal_of_store(server, store, owner):
    await store.buy_product(owner, FOUNDERS)
    server.context.billing = NoStoreBilling()
    await advance_and_check(server, 80 * DAY_SEC)
    assert await get_plan(server, owner) == "founders"


# Renewal and expiry


async def test_renewal_extends_premium_without_downgrade(server, store, owner, viewer_socket):
    await store.buy_product(owner, MONTHLY)
    await viewer_socket.drain()
    await advance_and_check(server, MONTH_SEC)
    [message] = await viewer_socket.drain()
    expected_expiry = server.context.clock.now() + timedelta(days=30)
    assert datetime.fromisoformat(message["account"]["premiumUntil"]) == expected_expiry


async def test_cancelled_subscription_expires_exactly_at_boundary(server, store, owner):
    store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    await advance_and_check(server, MONTH_SEC - 0.001)
    assert await get_plan(server, owner) == "premium"
    await advance_and_check(server, 0.001)
    assert await get_plan(server, owner) == "free"


async def test_cancellation_is_reported_within_a_day(server, store, owner):
    store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    await advance_and_check(server, DAY_SEC)
    assert not (await get_account(server, owner))["subscriptionRenews"]


async def test_expiry_locks_third_station_and_deletes_nothing(server, store, owner):
    store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    for _ in range(3):
        server.context.clock.advance(1)
        await server.pair_station(owner)
    await advance_and_check(server, MONTH_SEC)
    stations = await server.list_stations(owner)
    assert [station["locked"] for station in stations] == [False, False, True]


async def test_restarted_server_applies_missed_expiry(context):
    async with run_server(context) as server:
        store, owner = Store(server), await server.sign_in()
        store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    context.clock.advance(MONTH_SEC)
    restarted = Context(context.settings, RecordingMailSender(), context.clock, billing=store)
    async with run_server(restarted) as server:
        viewer_socket = await server.connect(owner)
        if await get_plan(server, owner) == "premium":
            await viewer_socket.receive("account")
        assert await get_plan(server, owner) == "free"


async def test_store_outage_at_renewal_has_one_day_of_grace(server, store, owner):
    await store.buy_product(owner, MONTHLY)
    store.failing_methods = {"validate_receipt"}
    await advance_and_check(server, MONTH_SEC)
    assert await get_plan(server, owner) == "premium"
    await advance_and_check(server, DAY_SEC)
    assert await get_plan(server, owner) == "free"


async def test_adapter_exception_does_not_prevent_expiry(server, store, owner):
    await store.buy_product(owner, MONTHLY)
    store.validate_receipt = AsyncMock(side_effect=KeyError("expiresDate"))
    await advance_and_check(server, MONTH_SEC + DAY_SEC)
    assert await get_plan(server, owner) == "free"


async def test_late_renewal_returns_premium(server, store, owner):
    store.cancel_subscription(await store.buy_product(owner, MONTHLY))
    await advance_and_check(server, MONTH_SEC)
    store.cancelled_at.clear()
    await advance_and_check(server, DAY_SEC)
    assert await get_plan(server, owner) == "premium"


async def test_refund_ends_plan(server, store, owner):
    store.refunded_ids.add((await store.buy_product(owner, FOUNDERS))["purchaseId"])
    await advance_and_check(server, DAY_SEC)
    assert await get_plan(server, owner) == "free"


async def test_revoking_grant_keeps_purchase(server, store, owner):
    await store.buy_product(owner, MONTHLY)
    await server.set_plan("founders")
    await server.set_plan("free")
    assert await get_plan(server, owner) == "premium"


def test_migration_turns_existing_plans_into_grants(create_database_url):
    database_url = create_database_url()
    create_database_if_missing(database_url)
    command.upgrade(create_alembic_config(database_url), "0004")
    with psycopg.connect(database_url) as connection:
        for plan in ("free", "premium", "founders"):
            connection.execute(
                "INSERT INTO users VALUES (gen_random_uuid(), %s, %s, 'en', now())", [plan, plan]
            )
    prepare_database(database_url)
    with psycopg.connect(database_url) as connection:
        rows = connection.execute("SELECT source, active, expires_at FROM entitlements ORDER BY 1")
        assert rows.fetchall() == [("founders", True, None), ("subscription", True, None)]

import asyncio
import json
from datetime import datetime, timedelta

import pytest

from sunpatch.plans.schemas import MAX_RECEIPT_LENGTH
from sunpatch.rate_limits import RateLimits
from tests.support.plans import (
    DAY_SEC,
    FOUNDERS,
    MONTHLY,
    YEARLY,
    advance_and_check,
    get_catalog,
    get_plan,
    redeem_receipt,
)
from tests.support.processes import PRODUCTION_ENVIRONMENT, run_process
from tests.support.server import find_free_port, get_error
from tests.support.socket import get_types

MONTH_SEC = 30 * DAY_SEC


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

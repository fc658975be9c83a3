import asyncio

import psycopg

from dev.controls import set_founders_sold
from sunpatch.plans.billing import NoStoreBilling
from tests.support.plans import (
    DAY_SEC,
    FOUNDERS,
    MONTHLY,
    YEARLY,
    advance_and_check,
    get_account,
    get_catalog,
    get_plan,
    redeem_receipt,
)
from tests.support.server import get_error

MONTH_SEC = 30 * DAY_SEC
BUYER_COUNT = 50


async def get_remaining_count(server, owner):
    return (await get_catalog(server, owner))["foundersRemaining"]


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

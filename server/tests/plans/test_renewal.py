from datetime import datetime, timedelta
from unittest.mock import AsyncMock

import psycopg
from alembic import command

from dev.database import create_database_if_missing, prepare_database
from sunpatch.context import Context
from sunpatch.migrate import create_alembic_config
from tests.support.plans import (
    DAY_SEC,
    FOUNDERS,
    MONTHLY,
    Store,
    advance_and_check,
    get_account,
    get_plan,
)
from tests.support.server import RecordingMailSender, run_server

MONTH_SEC = 30 * DAY_SEC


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

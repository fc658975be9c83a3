"""The periodic job that applies grants, renewals, expiries and refunds."""

import asyncio
import logging
from datetime import datetime, timedelta

from sqlalchemy import select

from sunpatch.accounts.transaction import lock_account
from sunpatch.context import Context
from sunpatch.plans.billing import Purchase, StoreUnavailableError
from sunpatch.plans.entitlements import apply_entitlements
from sunpatch.plans.grants import update_grant
from sunpatch.plans.models import EntitlementRow
from sunpatch.plans.purchases import RETRY_INTERVAL, schedule_check, update_purchased_entitlement
from sunpatch.plans.store import acknowledge_purchase, fetch_purchase

JOB_INTERVAL_SEC = 2
MAX_CONCURRENT_CHECKS = 8
# How long a renewing subscription outlasts its expiry while the store does not confirm it.
GRACE_PERIOD = timedelta(days=1)

logger = logging.getLogger(__name__)


async def check_due_entitlements(context: Context) -> None:
    async with context.database() as database:
        due_rows = await database.scalars(
            select(EntitlementRow)
            .where(EntitlementRow.check_at <= context.clock.now())
            # Grants first, because they wait for no store.
            .order_by(EntitlementRow.receipt.is_not(None), EntitlementRow.check_at)
        )
    semaphore = asyncio.Semaphore(MAX_CONCURRENT_CHECKS)

    async def run_check(row: EntitlementRow) -> None:
        async with semaphore:
            try:
                await check_entitlement(context, row)
            except Exception:
                logger.exception("Checking entitlement %s failed", row.id)

    await asyncio.gather(*map(run_check, due_rows))


async def check_entitlement(context: Context, due_row: EntitlementRow) -> None:
    receipt = due_row.receipt
    purchase = await fetch_purchase_or_none(context, receipt) if receipt else None
    async with lock_account(context, due_row.user_id) as transaction:
        entitlement = await transaction.database.get(EntitlementRow, due_row.id)
        # A request or a command can change the row while this call waits for the store.
        if entitlement is None or entitlement.check_at != due_row.check_at:
            return
        if receipt is None:
            update_grant(entitlement, transaction.now)
        elif purchase is None:
            update_unconfirmed_entitlement(entitlement, transaction.now)
        else:
            update_purchased_entitlement(entitlement, purchase, transaction.now)
        await apply_entitlements(transaction)
    if receipt and purchase:
        await acknowledge_purchase(context, purchase, receipt)


async def fetch_purchase_or_none(context: Context, receipt: str) -> Purchase | None:
    try:
        return await fetch_purchase(context, receipt)
    except StoreUnavailableError as error:
        logger.warning("Validating a stored receipt failed: %r", error)
    except Exception:
        # Otherwise the row would stay due, so it would never expire and be sent at every run.
        logger.exception("The Billing adapter raised an unexpected exception")
    return None


def update_unconfirmed_entitlement(entitlement: EntitlementRow, now: datetime) -> None:
    """Keep what the store last confirmed, so that an outage revokes no paid period."""
    grace_period = GRACE_PERIOD if entitlement.renews else timedelta()
    if entitlement.expires_at and entitlement.expires_at + grace_period <= now:
        entitlement.active = False
    entitlement.updated_at = now
    schedule_check(entitlement, now, RETRY_INTERVAL)

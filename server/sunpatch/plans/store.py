"""Calls to the Billing adapter, with a timeout."""

import asyncio
import logging

from sunpatch.context import Context
from sunpatch.plans.billing import Purchase, StoreUnavailableError

# A request makes two calls, and the app abandons it after 10 s.
STORE_TIMEOUT_SEC = 4

logger = logging.getLogger(__name__)


async def fetch_purchase(context: Context, receipt: str) -> Purchase | None:
    """Return None for an invalid `receipt`. Raise StoreUnavailableError without an answer."""
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SEC):
            return await context.billing.validate_receipt(receipt)
    except TimeoutError as error:
        raise StoreUnavailableError(f"No answer within {STORE_TIMEOUT_SEC} s") from error


async def acknowledge_purchase(context: Context, purchase: Purchase, receipt: str) -> None:
    """Call this after the commit. The entitlement's next check repeats a failed call."""
    if purchase.acknowledged or purchase.refunded:
        return
    try:
        async with asyncio.timeout(STORE_TIMEOUT_SEC):
            await context.billing.acknowledge_purchase(receipt)
    except (StoreUnavailableError, TimeoutError) as error:
        logger.warning("Acknowledging a purchase of %s failed: %r", purchase.product_id, error)

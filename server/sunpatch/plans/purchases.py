"""Turns a store receipt into an entitlement."""

from datetime import datetime, timedelta
from hashlib import sha256
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.schemas import Account
from sunpatch.accounts.service import serialize_account
from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.plans.billing import ProductId, Purchase, StoreUnavailableError
from sunpatch.plans.entitlements import apply_entitlements, list_active_entitlements
from sunpatch.plans.founders import count_founders_sale
from sunpatch.plans.models import EntitlementRow, EntitlementSource
from sunpatch.plans.store import acknowledge_purchase, fetch_purchase

CHECK_INTERVAL = timedelta(days=1)
RETRY_INTERVAL = timedelta(minutes=5)
# A store keeps retrying a failed renewal, so a lapsed subscription is checked for this long.
RECOVERY_PERIOD = timedelta(days=60)


async def redeem_receipt(context: Context, user_id: UUID, receipt: str) -> Account:
    """Idempotent for the account that holds the purchase. A refused one stays unacknowledged."""
    try:
        purchase = await fetch_purchase(context, receipt)
    except StoreUnavailableError as error:
        raise ApiError(ErrorCode.STORE_UNAVAILABLE, "The store did not answer") from error
    async with lock_account(context, user_id) as transaction:
        if purchase is None or not purchase.is_active(transaction.now):
            raise ApiError(ErrorCode.INVALID_RECEIPT, "receipt is invalid, expired or refunded")
        entitlement = await get_or_create_entitlement(transaction, purchase)
        entitlement.receipt = receipt
        update_purchased_entitlement(entitlement, purchase, transaction.now)
        await apply_entitlements(transaction)
    await acknowledge_purchase(context, purchase, receipt)
    return serialize_account(transaction.user, transaction.now)


async def get_or_create_entitlement(
    transaction: AccountTransaction, purchase: Purchase
) -> EntitlementRow:
    purchase_hash = sha256(purchase.id.encode()).hexdigest()
    is_founders = purchase.product_id is ProductId.FOUNDERS_LIFETIME
    # The unique index makes a concurrent insert for another account wait for this transaction.
    is_new = await transaction.database.scalar(
        insert(EntitlementRow)
        .values(
            user_id=transaction.user.id,
            source=EntitlementSource.FOUNDERS if is_founders else EntitlementSource.SUBSCRIPTION,
            active=False,
            purchase_hash=purchase_hash,
            updated_at=transaction.now,
        )
        .on_conflict_do_nothing(index_elements=[EntitlementRow.purchase_hash])
        .returning(EntitlementRow.id)
    )
    entitlement = await transaction.database.scalar(
        select(EntitlementRow).filter_by(purchase_hash=purchase_hash, user_id=transaction.user.id)
    )
    if entitlement is None:
        raise ApiError(ErrorCode.RECEIPT_IN_USE, "receipt belongs to another account")
    if is_new and is_founders:
        await refuse_second_founders_purchase(transaction)
        await count_founders_sale(transaction, purchase_hash)
    return entitlement


async def refuse_second_founders_purchase(transaction: AccountTransaction) -> None:
    entitlements = await list_active_entitlements(transaction.database, transaction.user.id)
    if any(row.source is EntitlementSource.FOUNDERS and row.receipt for row in entitlements):
        raise ApiError(ErrorCode.ALREADY_OWNED, "The account already has a Founders purchase")


def update_purchased_entitlement(
    entitlement: EntitlementRow, purchase: Purchase, now: datetime
) -> None:
    entitlement.active = purchase.is_active(now)
    entitlement.expires_at = purchase.expires_at
    entitlement.renews = purchase.renews
    entitlement.updated_at = now
    if purchase.refunded:
        entitlement.check_at = None
    else:
        interval = CHECK_INTERVAL if purchase.acknowledged else RETRY_INTERVAL
        schedule_check(entitlement, now, interval)


def schedule_check(entitlement: EntitlementRow, now: datetime, interval: timedelta) -> None:
    """Set `check_at` to `interval` from `now`, or to the expiry if that comes first."""
    expires_at = entitlement.expires_at
    if expires_at and expires_at + RECOVERY_PERIOD <= now:
        entitlement.check_at = None
    elif expires_at and expires_at > now:
        entitlement.check_at = min(expires_at, now + interval)
    else:
        entitlement.check_at = now + interval

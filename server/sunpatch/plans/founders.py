"""The limit on Founders sales, and the catalog that depends on it."""

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.context import Context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.plans.billing import ProductId
from sunpatch.plans.models import FoundersCounterRow, FoundersSaleRow
from sunpatch.plans.schemas import Catalog
from sunpatch.realtime.messages.server import CatalogMessage


def serialize_catalog(counter: FoundersCounterRow, has_store: bool) -> Catalog:
    remaining = max(0, counter.cap - counter.sold)
    product_ids = [
        product_id
        for product_id in ProductId
        if remaining > 0 or product_id is not ProductId.FOUNDERS_LIFETIME
    ]
    return Catalog(
        product_ids=product_ids if has_store else [],
        founders_remaining=remaining,
        founders_cap=counter.cap,
    )


async def get_catalog(context: Context) -> Catalog:
    async with context.database() as database:
        counter = (await database.scalars(select(FoundersCounterRow))).one()
    return serialize_catalog(counter, context.billing.has_store)


async def count_founders_sale(transaction: AccountTransaction, purchase_hash: str) -> None:
    """Count the purchase unless it is already counted, or raise founders_sold_out."""
    is_new_sale = await transaction.database.scalar(
        insert(FoundersSaleRow)
        .values(purchase_hash=purchase_hash)
        .on_conflict_do_nothing()
        .returning(FoundersSaleRow.purchase_hash)
    )
    if not is_new_sale:
        return
    counter = await transaction.database.scalar(
        update(FoundersCounterRow)
        .where(FoundersCounterRow.sold < FoundersCounterRow.cap)
        .values(sold=FoundersCounterRow.sold + 1)
        .returning(FoundersCounterRow)
    )
    if counter is None:
        raise ApiError(ErrorCode.FOUNDERS_SOLD_OUT, "The Founders counter has reached its cap")
    if counter.sold == counter.cap:
        message = CatalogMessage(catalog=serialize_catalog(counter, has_store=True))
        transaction.broadcast(Role.VIEWER, message)

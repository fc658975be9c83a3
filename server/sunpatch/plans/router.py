from fastapi import APIRouter

from sunpatch.accounts.schemas import Account
from sunpatch.auth.dependencies import OwnerIdentity
from sunpatch.dependencies import AppContext
from sunpatch.plans import founders, purchases
from sunpatch.plans.schemas import Catalog, ReceiptRequest

router = APIRouter(prefix="/plans", tags=["plans"])


@router.get("/catalog")
async def get_catalog(context: AppContext, _: OwnerIdentity) -> Catalog:
    return await founders.get_catalog(context)


@router.post("/receipts")
async def redeem_receipt(
    context: AppContext, owner: OwnerIdentity, body: ReceiptRequest
) -> Account:
    limit = context.rate_limits.receipts_per_account
    await context.rate_limiter.consume(limit, "receipt-account", str(owner.user_id))
    return await purchases.redeem_receipt(context, owner.user_id, body.receipt)

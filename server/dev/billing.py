"""A store that trusts the receipts of the app's fake, dev/FakeBilling.ts."""

from datetime import datetime, timedelta

from pydantic import AwareDatetime, ValidationError

from sunpatch.clock import Clock
from sunpatch.plans.billing import ProductId, Purchase
from sunpatch.schemas import ApiModel

PERIOD_BY_PRODUCT = {
    ProductId.PREMIUM_MONTHLY: timedelta(days=30),
    ProductId.PREMIUM_YEARLY: timedelta(days=365),
}


class FakeReceipt(ApiModel):
    purchase_id: str
    product_id: ProductId
    purchased_at: AwareDatetime


class FakeBilling:
    """A subscription renews at the end of each period until its id is in `cancelled_at`."""

    has_store = True

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.acknowledged_ids: set[str] = set()
        self.refunded_ids: set[str] = set()
        self.cancelled_at: dict[str, datetime] = {}

    async def validate_receipt(self, receipt: str) -> Purchase | None:
        try:
            fields = FakeReceipt.model_validate_json(receipt)
        except ValidationError:
            return None
        expires_at = self._get_expiry(fields)
        return Purchase(
            id=fields.purchase_id,
            product_id=fields.product_id,
            expires_at=expires_at,
            renews=expires_at is not None and fields.purchase_id not in self.cancelled_at,
            acknowledged=fields.purchase_id in self.acknowledged_ids,
            refunded=fields.purchase_id in self.refunded_ids,
        )

    async def acknowledge_purchase(self, receipt: str) -> None:
        self.acknowledged_ids.add(FakeReceipt.model_validate_json(receipt).purchase_id)

    def _get_expiry(self, fields: FakeReceipt) -> datetime | None:
        period = PERIOD_BY_PRODUCT.get(fields.product_id)
        if period is None:
            return None
        renews_until = self.cancelled_at.get(fields.purchase_id, self._clock.now())
        renewal_count = max(0, (renews_until - fields.purchased_at) // period)
        return fields.purchased_at + period * (renewal_count + 1)

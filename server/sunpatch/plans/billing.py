"""The server's side of the Billing interface: what it needs from an app store."""

from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol


class ProductId(StrEnum):
    PREMIUM_MONTHLY = "premium_monthly"
    PREMIUM_YEARLY = "premium_yearly"
    FOUNDERS_LIFETIME = "founders_lifetime"


@dataclass(frozen=True)
class Purchase:
    """The store's current record of a purchase."""

    # The same for every receipt and every renewal of one purchase.
    id: str
    product_id: ProductId
    # None for a one-time purchase.
    expires_at: datetime | None
    renews: bool
    acknowledged: bool
    refunded: bool

    def is_active(self, now: datetime) -> bool:
        return not self.refunded and (self.expires_at is None or self.expires_at > now)


class StoreUnavailableError(Exception):
    """The store gave no answer, so the receipt may still be valid."""


class Billing(Protocol):
    """Both methods may raise StoreUnavailableError."""

    has_store: bool

    async def validate_receipt(self, receipt: str) -> Purchase | None:
        """Return the purchase as the store knows it now, or None if it did not issue `receipt`."""

    async def acknowledge_purchase(self, receipt: str) -> None:
        """Confirm delivery. The store refunds a purchase that is never acknowledged."""


class NoStoreBilling:
    """Billing without a store adapter: nothing is offered and no receipt is valid."""

    has_store = False

    async def validate_receipt(self, receipt: str) -> Purchase | None:
        return None

    async def acknowledge_purchase(self, receipt: str) -> None:
        raise StoreUnavailableError("No store adapter is configured")

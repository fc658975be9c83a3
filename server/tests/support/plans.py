import json

from dev.billing import FakeBilling
from sunpatch.plans.billing import StoreUnavailableError
from sunpatch.plans.checks import check_due_entitlements
from tests.support.socket import create_id

DAY_SEC = 24 * 3600
MONTHLY = "premium_monthly"
YEARLY = "premium_yearly"
FOUNDERS = "founders_lifetime"


class Store(FakeBilling):
    """The fake store of a test server. A method named in `failing_methods` gives no answer."""

    def __init__(self, server):
        super().__init__(server.context.clock)
        self._server = server
        self.failing_methods = set()
        server.context.billing = self

    async def validate_receipt(self, receipt):
        self._fail_if_listed("validate_receipt")
        return await super().validate_receipt(receipt)

    async def acknowledge_purchase(self, receipt):
        self._fail_if_listed("acknowledge_purchase")
        await super().acknowledge_purchase(receipt)

    def create_receipt(self, product_id):
        purchased_at = self._clock.now().isoformat()
        return {"purchaseId": create_id(), "productId": product_id, "purchasedAt": purchased_at}

    async def buy_product(self, owner, product_id):
        """Purchase and redeem `product_id`, and return the receipt."""
        receipt = self.create_receipt(product_id)
        (await redeem_receipt(self._server, owner, receipt)).raise_for_status()
        return receipt

    def cancel_subscription(self, receipt):
        self.cancelled_at[receipt["purchaseId"]] = self._clock.now()

    def _fail_if_listed(self, method_name):
        if method_name in self.failing_methods:
            raise StoreUnavailableError(method_name)


async def redeem_receipt(server, owner, receipt):
    body = {"receipt": json.dumps(receipt)}
    return await server.http.post("/plans/receipts", json=body, headers=owner.headers)


async def get_account(server, owner):
    return (await server.http.get("/account", headers=owner.headers)).raise_for_status().json()


async def get_plan(server, owner):
    return (await get_account(server, owner))["plan"]


async def get_catalog(server, owner):
    response = await server.http.get("/plans/catalog", headers=owner.headers)
    return response.raise_for_status().json()


async def advance_and_check(server, duration_sec):
    server.context.clock.advance(duration_sec)
    await check_due_entitlements(server.context)

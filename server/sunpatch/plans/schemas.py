from typing import Annotated

from pydantic import StringConstraints

from sunpatch.plans.billing import ProductId
from sunpatch.schemas import ApiModel

MAX_RECEIPT_LENGTH = 12_000


class Catalog(ApiModel):
    """What the server accepts a new purchase of. The store supplies the prices."""

    product_ids: list[ProductId]
    founders_remaining: int
    founders_cap: int


class ReceiptRequest(ApiModel):
    receipt: Annotated[str, StringConstraints(max_length=MAX_RECEIPT_LENGTH, pattern=r"^[ -~]+$")]

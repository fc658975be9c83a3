from datetime import datetime
from uuid import UUID

from sunpatch.schemas import ApiModel


class TalkbackAllowance(ApiModel):
    """`remainingSec` is null on a plan without a limit."""

    remaining_sec: int | None
    weekly_sec: int
    resets_at: datetime
    resets_in_sec: float


class TalkbackReceipt(ApiModel):
    """The allowance covered `grantedSec` of the `usedSec` reported for one press."""

    usage_id: UUID
    used_sec: int
    granted_sec: int

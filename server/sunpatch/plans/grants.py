"""Plans that an operator gives without a purchase. An account has at most one grant."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.schemas import Plan
from sunpatch.plans.models import EntitlementRow, EntitlementSource


async def replace_grant(
    database: AsyncSession,
    user_id: UUID,
    plan: Plan,
    now: datetime,
    expires_at: datetime | None = None,
) -> EntitlementRow:
    """Store a grant that is due for a check at `now`. Plan.FREE stores an expired one.

    The caller must hold the lock on the account's row.
    """
    await database.execute(
        delete(EntitlementRow).where(
            EntitlementRow.user_id == user_id, EntitlementRow.receipt.is_(None)
        )
    )
    is_founders = plan is Plan.FOUNDERS
    grant = EntitlementRow(
        user_id=user_id,
        source=EntitlementSource.FOUNDERS if is_founders else EntitlementSource.SUBSCRIPTION,
        active=plan is not Plan.FREE,
        expires_at=now if plan is Plan.FREE else expires_at,
        check_at=now,
        updated_at=now,
    )
    database.add(grant)
    return grant


def update_grant(grant: EntitlementRow, now: datetime) -> None:
    # A revoked grant stays inactive even if the command's clock was ahead of `now`.
    grant.active = grant.active and (grant.expires_at is None or grant.expires_at > now)
    grant.check_at = grant.expires_at if grant.active else None
    grant.updated_at = now

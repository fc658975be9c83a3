"""Derives an account's plan from its entitlements. Nothing else writes `UserRow.plan`."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.schemas import Plan
from sunpatch.accounts.service import serialize_account
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.plans.models import EntitlementRow, EntitlementSource
from sunpatch.realtime.messages.server import AccountMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.talkback.service import broadcast_allowance


def get_plan(entitlements: Sequence[EntitlementRow]) -> Plan:
    if any(row.source is EntitlementSource.FOUNDERS for row in entitlements):
        return Plan.FOUNDERS
    return Plan.PREMIUM if entitlements else Plan.FREE


def get_premium_until(entitlements: Sequence[EntitlementRow]) -> datetime | None:
    """Return the latest expiry, or None if there is no entitlement or one never expires."""
    expiries = [row.expires_at for row in entitlements if row.expires_at]
    return max(expiries, default=None) if len(expiries) == len(entitlements) else None


async def list_active_entitlements(
    database: AsyncSession, user_id: UUID
) -> Sequence[EntitlementRow]:
    rows = await database.scalars(
        select(EntitlementRow).where(EntitlementRow.user_id == user_id, EntitlementRow.active)
    )
    return rows.all()


async def apply_entitlements(transaction: AccountTransaction) -> None:
    """Update the plan, lock or unlock the Stations beyond its limit, and notify every device."""
    user = transaction.user
    entitlements = await list_active_entitlements(transaction.database, user.id)
    previous = serialize_account(user, transaction.now)
    async with publish_station_changes(transaction):
        user.plan = get_plan(entitlements)
        user.premium_until = get_premium_until(entitlements)
        user.subscription_renews = any(row.renews for row in entitlements)
        current = serialize_account(user, transaction.now)
        if current.plan is not previous.plan:
            broadcast_allowance(transaction)
        if current != previous:
            transaction.send_to_role(Role.VIEWER, AccountMessage(account=current))

"""Recording the disconnects that no process recorded, as after a crash or a shutdown."""

import asyncio
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select, update

from sunpatch.accounts.models import UserRow
from sunpatch.auth.identity import Identity
from sunpatch.auth.models import DeviceRow
from sunpatch.context import Context
from sunpatch.database import match_any_id
from sunpatch.realtime.channels import get_account_channel, get_device_channel
from sunpatch.realtime.lifecycle import record_disconnect
from sunpatch.stations import presence
from sunpatch.stations.models import StationRow

# Small enough that one page does not delay the relay.
PAGE_SIZE = 500


async def reset_presence(context: Context) -> None:
    """Correct every device that the database lists as present and no process has a socket for."""
    query = (
        select(DeviceRow.user_id, DeviceRow.id, DeviceRow.role)
        .outerjoin(StationRow)
        .where(DeviceRow.disconnected_at.is_(None) | presence.is_silent(context.clock.now()))
        .order_by(DeviceRow.id)
        .limit(PAGE_SIZE)
    )
    last_device_id = UUID(int=0)
    while True:
        async with context.database() as database:
            rows = await database.execute(query.where(DeviceRow.id > last_device_id))
        identities = [Identity(*row) for row in rows]
        if not identities:
            return
        await reset_devices(context, identities)
        last_device_id = identities[-1].device_id


async def reset_devices(context: Context, identities: Sequence[Identity]) -> None:
    identity_by_channel = {get_device_channel(identity): identity for identity in identities}
    subscribed = await context.bus.find_subscribed(list(identity_by_channel))
    lost = [identity_by_channel[channel] for channel in identity_by_channel.keys() - subscribed]
    if not lost:
        return
    reset_user_ids = await reset_idle_accounts(context, {identity.user_id for identity in lost})
    await asyncio.gather(
        *(
            record_disconnect(context, identity)
            for identity in lost
            if identity.user_id not in reset_user_ids
        )
    )


async def reset_idle_accounts(context: Context, user_ids: set[UUID]) -> set[UUID]:
    """Reset in bulk the accounts that have no socket to notify, and return their ids."""
    now = context.clock.now()
    async with context.database.begin() as database:
        # A handshake subscribes and then locks its account's row, so this check cannot miss one.
        locked_ids = await database.scalars(
            select(UserRow.id)
            .where(match_any_id(UserRow.id, user_ids))
            .with_for_update(skip_locked=True)
        )
        id_by_channel = {get_account_channel(user_id): user_id for user_id in locked_ids}
        subscribed = await context.bus.find_subscribed(list(id_by_channel))
        idle_ids = {id_by_channel[channel] for channel in id_by_channel.keys() - subscribed}
        is_idle = match_any_id(DeviceRow.user_id, idle_ids)
        await database.execute(
            update(DeviceRow)
            .where(is_idle, DeviceRow.disconnected_at.is_(None))
            .values(disconnected_at=now)
        )
        await presence.reset_statuses(
            database, now, StationRow.id.in_(select(DeviceRow.id).where(is_idle))
        )
    return idle_ids

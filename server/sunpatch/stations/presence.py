"""The transitions of Station.status."""

from datetime import datetime

from sqlalchemy import ColumnElement, and_, update
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.alerts.station_health import alert_on_low_battery
from sunpatch.auth.identity import Identity
from sunpatch.context import Context
from sunpatch.realtime.schemas import HeartbeatMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import CONNECTED_STATUSES, HEARTBEAT_TIMEOUT, StationRow
from sunpatch.stations.schemas import StationStatus


async def record_heartbeat(
    context: Context, identity: Identity, heartbeat: HeartbeatMessage
) -> None:
    status = (
        StationStatus.ONLINE if heartbeat.camera_available else StationStatus.CAMERA_UNAVAILABLE
    )
    # Most heartbeats change nothing else, and take one statement and no account lock.
    async with context.database.begin() as database:
        unchanged_station_id = await database.scalar(
            update(StationRow)
            .where(
                StationRow.id == identity.device_id,
                StationRow.status == status,
                StationRow.battery_pct.is_not_distinct_from(heartbeat.battery_pct),
                StationRow.charging == heartbeat.charging,
                StationRow.microphone_available == heartbeat.microphone_available,
            )
            .values(last_heartbeat=context.clock.now())
            .returning(StationRow.id)
        )
    if unchanged_station_id:
        return
    async with lock_account(context, identity.user_id) as transaction:
        station = transaction.get_station(identity.device_id)
        async with publish_station_changes(transaction):
            station.status = status
            station.battery_pct = heartbeat.battery_pct
            station.charging = heartbeat.charging
            station.microphone_available = heartbeat.microphone_available
            station.last_heartbeat = transaction.now
            station.offline_alert_armed_at = transaction.now
        await alert_on_low_battery(context, transaction, station)


async def mark_stopped(transaction: AccountTransaction, station: StationRow) -> None:
    async with publish_station_changes(transaction):
        station.status = StationStatus.OFFLINE
        station.listening_since = None
        station.offline_alert_armed_at = None


async def mark_connected(transaction: AccountTransaction, station: StationRow) -> None:
    """Forget the open interval, which may be from a run that crashed. A current one is resent."""
    async with publish_station_changes(transaction):
        station.listening_since = None


async def mark_disconnected(transaction: AccountTransaction, station: StationRow) -> None:
    async with publish_station_changes(transaction):
        if station.status in CONNECTED_STATUSES:
            station.status = StationStatus.RECONNECTING


async def mark_silent_stations_offline(transaction: AccountTransaction) -> None:
    deadline = transaction.now - HEARTBEAT_TIMEOUT
    async with publish_station_changes(transaction):
        for station in transaction.stations:
            if station.last_heartbeat and station.last_heartbeat <= deadline:
                station.status = StationStatus.OFFLINE
                station.listening_since = None


def is_silent(now: datetime) -> ColumnElement[bool]:
    """Match the Stations that `mark_silent_stations_offline` would change."""
    return and_(
        StationRow.status != StationStatus.OFFLINE,
        StationRow.last_heartbeat <= now - HEARTBEAT_TIMEOUT,
    )


async def reset_statuses(
    database: AsyncSession, now: datetime, has_no_socket: ColumnElement[bool]
) -> None:
    """Correct the statuses of the Stations that `has_no_socket` matches, and notify no device."""
    await database.execute(
        update(StationRow).where(has_no_socket, is_silent(now)).values(status=StationStatus.OFFLINE)
    )
    await database.execute(
        update(StationRow)
        .where(has_no_socket, StationRow.status.in_(CONNECTED_STATUSES))
        .values(status=StationStatus.RECONNECTING)
    )

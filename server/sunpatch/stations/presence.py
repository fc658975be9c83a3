"""The transitions of Station.status."""

from collections.abc import Sequence
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import ColumnElement, and_, text, update
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.group_commit import apply_change
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.alerts.station_health import alert_on_low_battery
from sunpatch.context import Context
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.messages.client import HeartbeatMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import CONNECTED_STATUSES, HEARTBEAT_TIMEOUT, StationRow
from sunpatch.stations.schemas import StationStatus

# Skipping a locked row prevents a deadlock with a transaction that locks several.
RENEW_UNCHANGED_STATIONS = text("""
    UPDATE stations SET last_heartbeat = :now
    WHERE id IN (
        SELECT stations.id
        FROM unnest(
            CAST(:id AS uuid[]), CAST(:status AS text[]), CAST(:battery_pct AS integer[]),
            CAST(:charging AS boolean[]), CAST(:microphone_available AS boolean[])
        ) AS heartbeat(id, status, battery_pct, charging, microphone_available)
        JOIN stations USING (id, status, charging, microphone_available)
        WHERE stations.battery_pct IS NOT DISTINCT FROM heartbeat.battery_pct
        FOR NO KEY UPDATE OF stations SKIP LOCKED
    )
    RETURNING id
""")


class Heartbeat(NamedTuple):
    id: UUID
    status: StationStatus
    battery_pct: int | None
    charging: bool
    microphone_available: bool


async def record_heartbeat(
    context: Context, connection: Connection, message: HeartbeatMessage
) -> None:
    identity = connection.identity
    is_repeat = message == connection.previous_heartbeat
    connection.previous_heartbeat = message
    heartbeat = Heartbeat(
        identity.device_id,
        StationStatus.ONLINE if message.camera_available else StationStatus.CAMERA_UNAVAILABLE,
        message.battery_pct,
        message.charging,
        message.microphone_available,
    )
    if not (is_repeat and await context.batcher.submit(renew_unchanged_stations, heartbeat)):
        await apply_change(context, identity.user_id, apply_heartbeats, heartbeat)


async def renew_unchanged_stations(context: Context, heartbeats: Sequence[Heartbeat]) -> list[bool]:
    """Most heartbeats change only the time, and share one statement and no account lock."""
    columns = dict(zip(Heartbeat._fields, map(list, zip(*heartbeats, strict=True)), strict=True))
    async with context.database.begin() as database:
        parameters = {**columns, "now": context.clock.now()}
        renewed_ids = set(await database.scalars(RENEW_UNCHANGED_STATIONS, parameters))
    return [heartbeat.id in renewed_ids for heartbeat in heartbeats]


async def apply_heartbeats(
    context: Context, entries: Sequence[tuple[AccountTransaction, Heartbeat]]
) -> None:
    for transaction, heartbeat in entries:
        station = transaction.get_station(heartbeat.id)
        async with publish_station_changes(transaction):
            station.status = heartbeat.status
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
    """Close the open interval, which may be from a run that crashed. A current one is resent."""
    if station.listening_since:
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
    """Correct the statuses of the Stations that `has_no_socket` matches, and notify no device.

    Closing their intervals here saves `mark_connected` one update per Station after a restart.
    """
    await database.execute(
        update(StationRow)
        .where(has_no_socket, is_silent(now))
        .values(status=StationStatus.OFFLINE, listening_since=None)
    )
    await database.execute(
        update(StationRow)
        .where(has_no_socket, StationRow.status.in_(CONNECTED_STATUSES))
        .values(status=StationStatus.RECONNECTING, listening_since=None)
    )

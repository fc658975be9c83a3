"""Stations as devices see them, and the messages that a change to one causes."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.realtime.messages.server import StationStatusMessage
from sunpatch.schedules.serialization import serialize_schedules
from sunpatch.sessions.access import send_access
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.service import end_open_sessions
from sunpatch.stations.models import StationRow
from sunpatch.stations.schemas import LastEvent, Station


def serialize_last_event(station: StationRow) -> LastEvent | None:
    if station.last_event_type is None or station.last_event_at is None:
        return None
    return LastEvent(type=station.last_event_type, occurred_at=station.last_event_at)


def serialize_station(transaction: AccountTransaction, station: StationRow) -> Station:
    return Station(
        id=station.id,
        name=station.name,
        platform=station.device.platform,
        device_name=station.device.name,
        status=station.status,
        locked=transaction.is_locked(station),
        battery_pct=station.battery_pct,
        charging=station.charging,
        microphone_available=station.microphone_available,
        premium=transaction.user.is_premium,
        monitoring=station.monitoring,
        recording=station.recording,
        recording_fault=station.recording_fault,
        motion_sensitivity=station.motion_sensitivity,
        camera_facing=station.camera_facing,
        time_zone=station.time_zone or transaction.user.time_zone,
        location=station.location,
        schedules=serialize_schedules(station.schedules),
        last_event=serialize_last_event(station),
        quiet_since=station.quiet_since,
        last_heartbeat=station.last_heartbeat,
        created_at=station.device.created_at,
    )


@asynccontextmanager
async def publish_station_changes(transaction: AccountTransaction) -> AsyncIterator[None]:
    """Send `station_status` for each Station that the block adds or changes, and apply locks."""
    snapshots: dict[UUID, Station] = {
        station.id: serialize_station(transaction, station) for station in transaction.stations
    }
    yield
    if transaction.database.new:
        # Applies the column defaults.
        await transaction.database.flush()
    for station in transaction.stations:
        previous = snapshots.get(station.id)
        current = serialize_station(transaction, station)
        if previous and previous.locked != current.locked:
            await apply_lock(transaction, station, current.locked)
        if previous is None or has_changed(previous, current):
            message = StationStatusMessage(station=current)
            transaction.send_to_role(Role.VIEWER, message)
            transaction.send_to_device(station.id, message)


def has_changed(previous: Station, current: Station) -> bool:
    return previous.model_copy(update={"last_heartbeat": current.last_heartbeat}) != current


async def apply_lock(transaction: AccountTransaction, station: StationRow, locked: bool) -> None:
    transaction.set_socket_locked(station.id, locked)
    if locked:
        await end_open_sessions(transaction, SessionRow.station_id == station.id)
    await send_access(transaction, [station])

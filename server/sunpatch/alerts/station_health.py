"""The offline and battery-low Events, which the server creates, and their alerts."""

from datetime import datetime, timedelta
from uuid import uuid4

from sqlalchemy import ColumnElement, and_, update

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.alerts import text
from sunpatch.alerts.schemas import AlertMode
from sunpatch.alerts.service import is_alert_enabled, send_alert
from sunpatch.context import Context
from sunpatch.events.models import EventRow
from sunpatch.events.schemas import EventType
from sunpatch.events.service import add_events
from sunpatch.stations.models import HEARTBEAT_TIMEOUT, StationRow

OFFLINE_ALERT_DELAY = timedelta(minutes=2)

LOW_BATTERY_PCT = 15
# Only this level begins a new discharge cycle. `charging` can toggle on a loose cable.
RECOVERED_BATTERY_PCT = 20


def is_offline_alert_due(now: datetime) -> ColumnElement[bool]:
    """Match the Stations that `alert_on_silence` would change."""
    return and_(
        StationRow.offline_alert_armed_at <= now,
        StationRow.last_heartbeat <= now - OFFLINE_ALERT_DELAY,
    )


async def postpone_offline_alerts(context: Context) -> None:
    """Count each Station's silence from now: a stopped server received no heartbeats."""
    async with context.database.begin() as database:
        await database.execute(
            update(StationRow)
            .where(StationRow.offline_alert_armed_at.is_not(None))
            .values(offline_alert_armed_at=context.clock.now() + OFFLINE_ALERT_DELAY)
        )


async def alert_on_silence(context: Context, transaction: AccountTransaction) -> None:
    now = transaction.now
    for station in transaction.stations:
        armed_at, last_heartbeat = station.offline_alert_armed_at, station.last_heartbeat
        if armed_at is None or last_heartbeat is None:
            continue
        if armed_at <= now and last_heartbeat <= now - OFFLINE_ALERT_DELAY:
            station.offline_alert_armed_at = None
            event = create_event(station, EventType.OFFLINE, last_heartbeat + HEARTBEAT_TIMEOUT)
            body = text.describe_offline(transaction.user.locale)
            await add_event_with_alert(context, transaction, event, body)


async def alert_on_low_battery(
    context: Context, transaction: AccountTransaction, station: StationRow
) -> None:
    battery_pct = station.battery_pct
    if battery_pct is None:
        return
    if battery_pct >= RECOVERED_BATTERY_PCT:
        station.battery_alert_sent = False
    elif battery_pct <= LOW_BATTERY_PCT and not (station.charging or station.battery_alert_sent):
        station.battery_alert_sent = True
        event = create_event(station, EventType.BATTERY_LOW, transaction.now)
        body = text.describe_low_battery(transaction.user.locale, battery_pct)
        await add_event_with_alert(context, transaction, event, body)


def create_event(station: StationRow, event_type: EventType, occurred_at: datetime) -> EventRow:
    return EventRow(station_id=station.id, id=uuid4(), type=event_type, occurred_at=occurred_at)


async def add_event_with_alert(
    context: Context, transaction: AccountTransaction, event: EventRow, body: str
) -> None:
    station = transaction.get_station(event.station_id)
    if transaction.is_locked(station):
        return
    await add_events(transaction, station, [event])
    if await is_alert_enabled(transaction, event.type):
        send_alert(context, transaction, event, body, AlertMode.AUDIBLE)

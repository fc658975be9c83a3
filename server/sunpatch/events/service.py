"""Storing Events and sending them to Viewers."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import exists, select

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.events.models import EventRow
from sunpatch.events.reports import acknowledge_report, resolve_age
from sunpatch.events.schemas import EVENT_WINDOW, SOUND_TYPES, Event, EventType
from sunpatch.realtime.messages.client import EventReportMessage
from sunpatch.realtime.messages.server import EventMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow

# An Event's time includes the report's transit time, which differs between two reports.
TRANSIT_TOLERANCE = timedelta(seconds=2)


def serialize_event(event: EventRow) -> Event:
    return Event.model_validate(event, from_attributes=True)


def publish_event(transaction: AccountTransaction, event: EventRow) -> None:
    transaction.send_to_role(Role.VIEWER, EventMessage(event=serialize_event(event)))


async def add_events(
    transaction: AccountTransaction, station: StationRow, events: list[EventRow]
) -> None:
    async with publish_station_changes(transaction):
        for event in events:
            transaction.database.add(event)
            publish_event(transaction, event)
            update_latest_times(station, event)


def update_latest_times(station: StationRow, event: EventRow) -> None:
    if station.last_event_at is None or station.last_event_at <= event.occurred_at:
        station.last_event_type = event.type
        station.last_event_at = event.occurred_at
    if event.type in SOUND_TYPES:
        station.last_sound_at = max(station.last_sound_at or event.occurred_at, event.occurred_at)


async def is_debounced(
    transaction: AccountTransaction, station_id: UUID, event_type: EventType, occurred_at: datetime
) -> bool:
    """Check both directions, because a queued report can arrive after a later one."""
    min_distance = EVENT_WINDOW - TRANSIT_TOLERANCE
    has_neighbour = exists().where(
        EventRow.station_id == station_id,
        EventRow.type == event_type,
        EventRow.occurred_at > occurred_at - min_distance,
        EventRow.occurred_at < occurred_at + min_distance,
    )
    return bool(await transaction.database.scalar(select(has_neighbour)))


async def record_event_report(
    transaction: AccountTransaction, station_id: UUID, report: EventReportMessage
) -> EventRow | None:
    """Return the Event if the report created one."""
    station = transaction.get_station(station_id)
    acknowledge_report(transaction, station_id, report)
    if transaction.is_locked(station):
        return None

    if event := await transaction.database.get(EventRow, (station_id, report.id)):
        if event.duration_sec is not None and event.duration_sec < report.duration_sec:
            event.duration_sec = report.duration_sec
            event.confidence = report.confidence
            publish_event(transaction, event)
        return None

    occurred_at = resolve_age(station, transaction.now, report.age_sec)
    if await is_debounced(transaction, station_id, report.event_type, occurred_at):
        return None
    event = EventRow(
        station_id=station_id,
        id=report.id,
        type=report.event_type,
        confidence=report.confidence,
        duration_sec=report.duration_sec,
        occurred_at=occurred_at,
    )
    await add_events(transaction, station, [event])
    return event

"""Seeding a Station's Events and monitoring intervals at given ages."""

from datetime import datetime, timedelta
from typing import Annotated
from uuid import UUID, uuid4

from fastapi import APIRouter
from pydantic import Field

from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.models import DeviceRow
from sunpatch.context import Context
from sunpatch.dependencies import AppContext
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.events.models import EventRow, MonitoringIntervalRow
from sunpatch.events.schemas import SOUND_TYPES, STATUS_TYPES, EventType
from sunpatch.events.service import add_events
from sunpatch.schemas import ApiModel
from sunpatch.stations.changes import publish_station_changes

SEED_CONFIDENCE = 0.9
MAX_AGE_SEC = 10 * 365 * 24 * 3600

AgeSec = Annotated[float, Field(ge=0, le=MAX_AGE_SEC)]

router = APIRouter()


class EventSeed(ApiModel):
    type: EventType
    age_sec: AgeSec
    duration_sec: int = 5


class IntervalSeed(ApiModel):
    age_sec: AgeSec
    # Null for an interval that is still open.
    duration_sec: AgeSec | None = None


class HistorySeed(ApiModel):
    station_id: UUID
    events: list[EventSeed] = Field(default_factory=list)
    intervals: list[IntervalSeed] = Field(default_factory=list)


def create_event(station_id: UUID, seed: EventSeed, now: datetime) -> EventRow:
    return EventRow(
        station_id=station_id,
        id=uuid4(),
        type=seed.type,
        confidence=SEED_CONFIDENCE if seed.type in SOUND_TYPES else None,
        duration_sec=None if seed.type in STATUS_TYPES else seed.duration_sec,
        occurred_at=now - timedelta(seconds=seed.age_sec),
    )


def create_interval(station_id: UUID, seed: IntervalSeed, now: datetime) -> MonitoringIntervalRow:
    started_at = now - timedelta(seconds=seed.age_sec)
    ended_at = (
        now if seed.duration_sec is None else started_at + timedelta(seconds=seed.duration_sec)
    )
    return MonitoringIntervalRow(
        station_id=station_id, id=uuid4(), started_at=started_at, ended_at=ended_at
    )


async def seed_history(context: Context, seed: HistorySeed) -> None:
    """Store the rows as given: with no debounce, no alert and no limit at the pairing time."""
    async with context.database() as database:
        device = await database.get(DeviceRow, seed.station_id)
    if device is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Station {seed.station_id} not found")

    async with lock_account(context, device.user_id) as transaction:
        station = transaction.get_station(seed.station_id)
        events = [create_event(station.id, event, transaction.now) for event in seed.events]
        await add_events(transaction, station, events)
        async with publish_station_changes(transaction):
            for interval_seed in seed.intervals:
                interval = create_interval(station.id, interval_seed, transaction.now)
                transaction.database.add(interval)
                if interval_seed.duration_sec is None:
                    station.listening_since = interval.started_at


@router.post("/history", status_code=204)
async def add_history(context: AppContext, body: HistorySeed) -> None:
    await seed_history(context, body)

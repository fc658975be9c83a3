"""Reading a Station's segments and Events in a time range."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select

from sunpatch.context import Context
from sunpatch.events.models import EventRow
from sunpatch.events.schemas import SOUND_TYPES, EventType
from sunpatch.recordings.models import RecordingRow
from sunpatch.recordings.schemas import (
    MAX_SEGMENT_DURATION_SEC,
    RETENTION,
    Segment,
    Timeline,
    TimelineEvent,
    TimeRange,
    get_epoch_ms,
    parse_epoch_ms,
)
from sunpatch.stations.queries import require_station

MARKED_EVENT_TYPES = (*SOUND_TYPES, EventType.MOTION)


def match_overlapping_segments(
    station_id: UUID, time_range: TimeRange, now: datetime
) -> ColumnElement[bool]:
    """Match the Station's unexpired segments that overlap `time_range`."""
    # Implied by the other conditions, but it bounds the index scan.
    max_end_ms = time_range.end_ms + 2 * MAX_SEGMENT_DURATION_SEC * 1000
    return and_(
        RecordingRow.station_id == station_id,
        RecordingRow.end_at > max(parse_epoch_ms(time_range.start_ms), now - RETENTION),
        RecordingRow.end_at <= parse_epoch_ms(max_end_ms),
        RecordingRow.start_at < parse_epoch_ms(time_range.end_ms),
    )


def serialize_segment(segment_id: UUID, start_at: datetime, end_at: datetime) -> Segment:
    return Segment(id=segment_id, start_ms=get_epoch_ms(start_at), end_ms=get_epoch_ms(end_at))


async def get_timeline(
    context: Context, user_id: UUID, station_id: UUID, time_range: TimeRange
) -> Timeline:
    async with context.database() as database:
        await require_station(database, user_id, station_id)
        segments = await database.execute(
            select(RecordingRow.id, RecordingRow.start_at, RecordingRow.end_at)
            .where(match_overlapping_segments(station_id, time_range, context.clock.now()))
            .order_by(RecordingRow.start_at)
        )
        events = await database.execute(
            select(EventRow.id, EventRow.type, EventRow.occurred_at)
            .where(
                EventRow.station_id == station_id,
                EventRow.type.in_(MARKED_EVENT_TYPES),
                EventRow.occurred_at >= parse_epoch_ms(time_range.start_ms),
                EventRow.occurred_at < parse_epoch_ms(time_range.end_ms),
            )
            .order_by(EventRow.occurred_at)
        )
        latest_end_at = await database.scalar(
            select(func.max(RecordingRow.end_at)).where(RecordingRow.station_id == station_id)
        )
    return Timeline(
        segments=[serialize_segment(*segment) for segment in segments],
        events=[
            TimelineEvent(id=event_id, type=event_type, time_ms=get_epoch_ms(occurred_at))
            for event_id, event_type, occurred_at in events
        ],
        latest_end_ms=get_epoch_ms(latest_end_at) if latest_end_at else None,
    )

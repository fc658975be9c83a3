"""The SQL aggregations. Multiranges need PostgreSQL 14."""

from collections import Counter
from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, ColumnElement, DateTime, and_, func, literal, select, text
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.events.models import EventRow
from sunpatch.events.schemas import EVENT_WINDOW, LABELLED_SOUND_TYPES, EventType
from sunpatch.insights.calm_score import DayDurations

COUNTED_TYPES = (*LABELLED_SOUND_TYPES, EventType.MOTION)
# Every UTC offset in use is a multiple of this, so a bin lies within one local hour.
BIN_LENGTH = timedelta(minutes=15)

# range_agg is a union, so time that several Events or Stations cover counts once.
DAY_DURATIONS_QUERY = text("""
    WITH monitored AS (
        SELECT station_id, range_agg(tstzrange(started_at, ended_at)) AS spans
        FROM monitoring_intervals
        WHERE station_id = ANY(:station_ids) AND ended_at > :start AND started_at < :end
        GROUP BY station_id
    ), sounds AS (
        SELECT station_id, range_agg(tstzrange(occurred_at, occurred_at + :window)) AS spans
        FROM events
        WHERE station_id = ANY(:station_ids) AND type = ANY(:sound_types)
            AND occurred_at > :start - :window AND occurred_at < :end
        GROUP BY station_id
    ), home AS MATERIALIZED (
        SELECT
            (SELECT range_agg(span) FROM monitored, unnest(spans) AS span) AS monitored,
            (
                SELECT range_agg(span)
                FROM monitored JOIN sounds USING (station_id),
                    unnest(monitored.spans * sounds.spans) AS span
            ) AS noisy
    )
    SELECT
        (
            SELECT coalesce(sum(upper(span) - lower(span)), '0')
            FROM unnest(home.monitored * multirange(tstzrange(day_start, day_end))) AS span
        ),
        (
            SELECT coalesce(sum(upper(span) - lower(span)), '0')
            FROM unnest(home.noisy * multirange(tstzrange(day_start, day_end))) AS span
        )
    FROM home, unnest(:day_starts, :day_ends) AS days (day_start, day_end)
    ORDER BY day_start
""")


async def list_day_durations(
    database: AsyncSession, station_ids: Sequence[UUID], midnights: list[datetime]
) -> list[DayDurations]:
    """Return one entry for each pair of consecutive `midnights`."""
    result = await database.execute(
        DAY_DURATIONS_QUERY,
        {
            "station_ids": list(station_ids),
            "sound_types": [event_type.value for event_type in LABELLED_SOUND_TYPES],
            "window": EVENT_WINDOW,
            "start": midnights[0],
            "end": midnights[-1],
            "day_starts": midnights[:-1],
            "day_ends": midnights[1:],
        },
    )
    return [DayDurations(*row) for row in result]


async def count_events_by_day(
    database: AsyncSession, station_ids: Sequence[UUID], midnights: list[datetime]
) -> list[Counter[EventType]]:
    """Return one entry for each pair of consecutive `midnights`."""
    thresholds = literal(midnights, ARRAY(DateTime(timezone=True)))
    day_number = func.width_bucket(EventRow.occurred_at, thresholds).label("day_number")
    result = await database.execute(
        select(day_number, EventRow.type, func.count())
        .where(match_events(station_ids, COUNTED_TYPES, midnights[0], midnights[-1]))
        .group_by(day_number, EventRow.type)
    )
    counts_by_day = [Counter[EventType]() for _ in midnights[1:]]
    for number, event_type, count in result:
        counts_by_day[number - 1][event_type] = count
    return counts_by_day


async def count_barks_by_bin(
    database: AsyncSession, station_ids: Sequence[UUID], start: datetime, end: datetime
) -> dict[datetime, int]:
    """Return the counts by the start of each BIN_LENGTH that has a bark."""
    bin_start = func.date_bin(BIN_LENGTH, EventRow.occurred_at, start).label("bin_start")
    result = await database.execute(
        select(bin_start, func.count())
        .where(match_events(station_ids, [EventType.BARK], start, end))
        .group_by(bin_start)
    )
    return dict(result.all())


def match_events(
    station_ids: Sequence[UUID], types: Sequence[EventType], start: datetime, end: datetime
) -> ColumnElement[bool]:
    return and_(
        EventRow.station_id.in_(station_ids),
        EventRow.type.in_(types),
        EventRow.occurred_at >= start,
        EventRow.occurred_at < end,
    )

from collections import Counter
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sunpatch.context import Context
from sunpatch.events.schemas import EventType
from sunpatch.insights.calm_score import calculate_calm_score
from sunpatch.insights.queries import (
    COUNTED_TYPES,
    count_barks_by_bin,
    count_events_by_day,
    list_day_durations,
)
from sunpatch.insights.schemas import EventCounts, Insights, InsightsDay
from sunpatch.stations.queries import select_station_ids
from sunpatch.time_zones import get_midnight

DAYS_PER_WEEK = 7
HOURS_PER_DAY = 24


async def get_insights(
    context: Context, user_id: UUID, station_id: UUID | None, week_start: date, time_zone: str
) -> Insights:
    # The previous week and this one, then the day on which this one has ended.
    midnights = [
        get_midnight(week_start + timedelta(days=offset), time_zone)
        for offset in range(-DAYS_PER_WEEK, DAYS_PER_WEEK + 1)
    ]
    week_midnights = midnights[DAYS_PER_WEEK:]
    async with context.database() as database:
        station_ids = (await database.scalars(select_station_ids(user_id, station_id))).all()
        durations = await list_day_durations(database, station_ids, midnights)
        counts_by_day = await count_events_by_day(database, station_ids, week_midnights)
        barks = await count_barks_by_bin(database, station_ids, week_midnights[0], midnights[-1])

    previous_week, week = durations[:DAYS_PER_WEEK], durations[DAYS_PER_WEEK:]
    dates = [week_start + timedelta(days=offset) for offset in range(DAYS_PER_WEEK)]
    days = [
        InsightsDay(
            date=day,
            calm_score=calculate_calm_score([day_durations]),
            monitored_sec=int(day_durations.monitored.total_seconds()),
            counts=serialize_counts(counts),
        )
        for day, day_durations, counts in zip(dates, week, counts_by_day, strict=True)
    ]
    return Insights(
        days=days,
        calm_score=calculate_calm_score(week),
        previous_calm_score=calculate_calm_score(previous_week),
        monitored_sec=sum(day.monitored_sec for day in days),
        counts=serialize_counts(sum(counts_by_day, Counter())),
        bark_counts_by_hour=sum_by_local_hour(barks, ZoneInfo(time_zone)),
    )


def serialize_counts(counts: Counter[EventType]) -> EventCounts:
    return EventCounts(**{event_type.value: counts[event_type] for event_type in COUNTED_TYPES})


def sum_by_local_hour(counts_by_start: dict[datetime, int], zone: ZoneInfo) -> list[int]:
    counts = [0] * HOURS_PER_DAY
    for start, count in counts_by_start.items():
        counts[start.astimezone(zone).hour] += count
    return counts

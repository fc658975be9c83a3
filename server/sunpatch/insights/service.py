from collections import Counter, defaultdict
from datetime import date, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sunpatch.context import Context
from sunpatch.events.schemas import EventType
from sunpatch.insights.calm_score import calculate_calm_score
from sunpatch.insights.queries import COUNTED_TYPES, EventBin, list_day_durations, list_event_bins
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
    async with context.database() as database:
        station_ids = (await database.scalars(select_station_ids(user_id, station_id))).all()
        durations = await list_day_durations(database, station_ids, midnights)
        bins = await list_event_bins(database, station_ids, midnights[DAYS_PER_WEEK], midnights[-1])

    zone = ZoneInfo(time_zone)
    bins_by_date = group_bins_by_date(bins, zone)
    previous_week, week = durations[:DAYS_PER_WEEK], durations[DAYS_PER_WEEK:]
    dates = [week_start + timedelta(days=offset) for offset in range(DAYS_PER_WEEK)]
    days = [
        InsightsDay(
            date=day,
            calm_score=calculate_calm_score([day_durations]),
            monitored_sec=int(day_durations.monitored.total_seconds()),
            counts=sum_counts(bins_by_date[day]),
        )
        for day, day_durations in zip(dates, week, strict=True)
    ]
    return Insights(
        days=days,
        calm_score=calculate_calm_score(week),
        previous_calm_score=calculate_calm_score(previous_week),
        monitored_sec=sum(day.monitored_sec for day in days),
        counts=sum_counts(bins),
        bark_counts_by_hour=count_barks_by_hour(bins, zone),
    )


def group_bins_by_date(bins: list[EventBin], zone: ZoneInfo) -> defaultdict[date, list[EventBin]]:
    bins_by_date = defaultdict[date, list[EventBin]](list)
    for event_bin in bins:
        bins_by_date[event_bin.start.astimezone(zone).date()].append(event_bin)
    return bins_by_date


def sum_counts(bins: list[EventBin]) -> EventCounts:
    counts = Counter[EventType]()
    for event_bin in bins:
        counts[event_bin.type] += event_bin.event_count
    return EventCounts(**{event_type.value: counts[event_type] for event_type in COUNTED_TYPES})


def count_barks_by_hour(bins: list[EventBin], zone: ZoneInfo) -> list[int]:
    counts = [0] * HOURS_PER_DAY
    for event_bin in bins:
        if event_bin.type is EventType.BARK:
            counts[event_bin.start.astimezone(zone).hour] += event_bin.event_count
    return counts

"""The summary of the latest monitoring period."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.context import Context
from sunpatch.events.models import EventRow, MonitoringIntervalRow
from sunpatch.events.schemas import (
    EVENT_WINDOW,
    LABELLED_SOUND_TYPES,
    MonitoringSummary,
    SettlingOutcome,
)
from sunpatch.events.spans import Span, clip_spans, merge_spans, sum_seconds
from sunpatch.stations.models import StationRow
from sunpatch.stations.queries import select_station_ids

# A shorter gap between intervals, such as a restart, does not begin a new period.
MAX_PERIOD_GAP = timedelta(minutes=5)
MAX_PERIOD_LENGTH = timedelta(hours=24)
# The pet has settled once this much time passes with no labelled sound.
SETTLED_QUIET_LENGTH = timedelta(minutes=10)
BUCKET_COUNT = 40


async def get_summary(
    context: Context, user_id: UUID, station_id: UUID | None
) -> MonitoringSummary | None:
    async with context.database() as database:
        latest = await find_latest_station(database, user_id, station_id)
        if latest is None:
            return None
        station, latest_end = latest
        ongoing = station.quiet_since is not None
        end = context.clock.now() if ongoing else latest_end
        intervals = await list_intervals(database, station.id, latest_end - MAX_PERIOD_LENGTH)
        # The stored end of an ongoing interval is as old as its last report.
        intervals[-1] = Span(intervals[-1].start, end)
        period_start = merge_spans(intervals, MAX_PERIOD_GAP)[-1].start
        period = Span(max(period_start, end - MAX_PERIOD_LENGTH), end)
        noise = await list_noise_spans(database, station.id, period)

    monitored = clip_spans(intervals, period)
    monitored_noise = [span for interval in monitored for span in clip_spans(noise, interval)]
    outcome, settled_after = (
        find_settling(period, noise)
        if period.start == period_start
        else (SettlingOutcome.UNKNOWN, None)
    )
    return MonitoringSummary(
        station_id=station.id,
        started_at=period.start,
        ended_at=period.end,
        ongoing=ongoing,
        outcome=outcome,
        settled_after_sec=round(settled_after.total_seconds()) if settled_after else None,
        monitored_sec=round(sum_seconds(monitored)),
        quiet_sec=round(sum_seconds(monitored) - sum_seconds(monitored_noise)),
        noise_ratios=calculate_noise_ratios(period, monitored, monitored_noise),
    )


async def find_latest_station(
    database: AsyncSession, user_id: UUID, station_id: UUID | None
) -> tuple[StationRow, datetime] | None:
    """Return the Station that listened last, and when. Of those listening now, the earliest."""
    latest_end = (
        select(func.max(MonitoringIntervalRow.ended_at))
        .where(MonitoringIntervalRow.station_id == StationRow.id)
        .scalar_subquery()
    )
    result = await database.execute(
        select(StationRow, latest_end)
        .where(StationRow.id.in_(select_station_ids(user_id, station_id)), latest_end.is_not(None))
        .order_by(StationRow.listening_since)
    )
    candidates = [(station, end) for station, end in result]
    listening = [candidate for candidate in candidates if candidate[0].quiet_since]
    if listening:
        return listening[0]
    return max(candidates, key=lambda candidate: candidate[1], default=None)


async def list_intervals(database: AsyncSession, station_id: UUID, since: datetime) -> list[Span]:
    result = await database.execute(
        select(MonitoringIntervalRow.started_at, MonitoringIntervalRow.ended_at)
        .where(
            MonitoringIntervalRow.station_id == station_id,
            MonitoringIntervalRow.ended_at >= since - MAX_PERIOD_GAP,
        )
        .order_by(MonitoringIntervalRow.started_at, MonitoringIntervalRow.ended_at)
    )
    return [Span(start, end) for start, end in result]


async def list_noise_spans(database: AsyncSession, station_id: UUID, period: Span) -> list[Span]:
    start_times = await database.scalars(
        select(EventRow.occurred_at).where(
            EventRow.station_id == station_id,
            EventRow.type.in_(LABELLED_SOUND_TYPES),
            EventRow.occurred_at.between(period.start - EVENT_WINDOW, period.end),
        )
    )
    windows = (Span(start, start + EVENT_WINDOW) for start in start_times)
    return clip_spans(merge_spans(windows), period)


def find_settling(period: Span, noise: list[Span]) -> tuple[SettlingOutcome, timedelta | None]:
    episodes = merge_spans(noise, SETTLED_QUIET_LENGTH)
    if not episodes or episodes[0].start - period.start > SETTLED_QUIET_LENGTH:
        return SettlingOutcome.CALM_FROM_START, None
    if period.end - episodes[0].end < SETTLED_QUIET_LENGTH:
        return SettlingOutcome.NOT_SETTLED, None
    return SettlingOutcome.SETTLED, episodes[0].end - period.start


def calculate_noise_ratios(
    period: Span, monitored: list[Span], noise: list[Span]
) -> list[float | None]:
    bucket_length = (period.end - period.start) / BUCKET_COUNT
    ratios: list[float | None] = []
    for index in range(BUCKET_COUNT):
        start = period.start + index * bucket_length
        bucket = Span(start, start + bucket_length)
        monitored_sec = sum_seconds(clip_spans(monitored, bucket))
        noise_sec = sum_seconds(clip_spans(noise, bucket))
        ratios.append(round(noise_sec / monitored_sec, 3) if monitored_sec else None)
    return ratios

"""Storing the periods in which a Station was listening."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.events.models import MonitoringIntervalRow
from sunpatch.events.reports import acknowledge_report, resolve_age
from sunpatch.realtime.schemas import IntervalReportMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow


async def record_interval_report(
    transaction: AccountTransaction, station_id: UUID, report: IntervalReportMessage
) -> None:
    station = transaction.get_station(station_id)
    acknowledge_report(transaction, station_id, report)

    latest_end = await transaction.database.scalar(
        select(func.max(MonitoringIntervalRow.ended_at)).where(
            MonitoringIntervalRow.station_id == station_id
        )
    )
    interval = await transaction.database.get(MonitoringIntervalRow, (station_id, report.id))
    if interval is None:
        interval = add_interval(transaction, station, report, latest_end)
    elif interval.ended_at != latest_end:
        # A Station reports in order, so only a repeat can name an interval before the latest.
        return

    max_duration_sec = (transaction.now - interval.started_at).total_seconds()
    duration = timedelta(seconds=min(report.duration_sec, max_duration_sec))
    interval.ended_at = max(interval.ended_at, interval.started_at + duration)
    async with publish_station_changes(transaction):
        station.listening_since = interval.started_at if report.ongoing else None


def add_interval(
    transaction: AccountTransaction,
    station: StationRow,
    report: IntervalReportMessage,
    latest_end: datetime | None,
) -> MonitoringIntervalRow:
    reported_start = resolve_age(station, transaction.now, report.age_sec)
    started_at = max(reported_start, latest_end or reported_start)
    interval = MonitoringIntervalRow(
        station_id=station.id, id=report.id, started_at=started_at, ended_at=started_at
    )
    transaction.database.add(interval)
    return interval

"""Storing the periods in which a Station was listening."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import Double, extract, func, literal, select, tuple_, update

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.context import Context
from sunpatch.events.models import MonitoringIntervalRow
from sunpatch.events.reports import acknowledge_report, create_ack, resolve_age
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.schemas import IntervalReportMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow


async def extend_open_interval(
    context: Context, connection: Connection, report: IntervalReportMessage
) -> bool:
    """Handle the common report with one statement and no account lock.

    Return False, with nothing changed, for one that needs `record_interval_report`.
    """
    if not report.ongoing or connection.locked:
        return False
    started_at = MonitoringIntervalRow.started_at
    elapsed_sec = extract("epoch", context.clock.now() - started_at)
    duration_sec = func.least(report.duration_sec, elapsed_sec, type_=Double)
    reported_end = started_at + literal(timedelta(seconds=1)).op("*")(duration_sec)
    async with context.database.begin() as database:
        interval_id = await database.scalar(
            update(MonitoringIntervalRow)
            .where(
                MonitoringIntervalRow.station_id == connection.identity.device_id,
                MonitoringIntervalRow.id == report.id,
                StationRow.id == MonitoringIntervalRow.station_id,
                StationRow.listening_since == started_at,
            )
            .values(ended_at=func.greatest(MonitoringIntervalRow.ended_at, reported_end))
            .returning(MonitoringIntervalRow.id)
            .execution_options(synchronize_session=False)
        )
    if interval_id:
        connection.send(create_ack(report))
    return interval_id is not None


async def record_interval_report(
    transaction: AccountTransaction, station_id: UUID, report: IntervalReportMessage
) -> None:
    station = transaction.get_station(station_id)
    acknowledge_report(transaction, station_id, report)
    # A locked Station's Events are discarded, so its time must not count as quiet.
    if transaction.is_locked(station):
        await set_listening_since(transaction, station, None)
        return

    interval = await transaction.database.get(MonitoringIntervalRow, (station_id, report.id))
    interval = interval or await add_interval(transaction, station, report)
    next_start = await find_next_start(transaction, interval)
    max_duration_sec = ((next_start or transaction.now) - interval.started_at).total_seconds()
    duration = timedelta(seconds=min(report.duration_sec, max_duration_sec))
    interval.ended_at = max(interval.ended_at, interval.started_at + duration)
    if next_start is None:
        listening_since = interval.started_at if report.ongoing else None
        await set_listening_since(transaction, station, listening_since)


async def set_listening_since(
    transaction: AccountTransaction, station: StationRow, started_at: datetime | None
) -> None:
    async with publish_station_changes(transaction):
        station.listening_since = started_at


async def add_interval(
    transaction: AccountTransaction, station: StationRow, report: IntervalReportMessage
) -> MonitoringIntervalRow:
    """Start it after every interval that began earlier. An ongoing one is the latest of all."""
    reported_start = resolve_age(station, transaction.now, report.age_sec)
    previous_end = await transaction.database.scalar(
        select(func.max(MonitoringIntervalRow.ended_at)).where(
            MonitoringIntervalRow.station_id == station.id,
            MonitoringIntervalRow.ended_at > reported_start,
            MonitoringIntervalRow.started_at
            <= (transaction.now if report.ongoing else reported_start),
        )
    )
    started_at = previous_end or reported_start
    interval = MonitoringIntervalRow(
        station_id=station.id, id=report.id, started_at=started_at, ended_at=started_at
    )
    transaction.database.add(interval)
    return interval


async def find_next_start(
    transaction: AccountTransaction, interval: MonitoringIntervalRow
) -> datetime | None:
    """Return the start of the interval that follows `interval`, or None if it is the latest."""
    return await transaction.database.scalar(
        select(func.min(MonitoringIntervalRow.started_at)).where(
            MonitoringIntervalRow.station_id == interval.station_id,
            MonitoringIntervalRow.ended_at >= interval.ended_at,
            tuple_(MonitoringIntervalRow.started_at, MonitoringIntervalRow.ended_at)
            > (interval.started_at, interval.ended_at),
        )
    )

"""Storing the periods in which a Station was listening."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import func, select, text, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.group_commit import apply_change
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.context import Context
from sunpatch.events.models import MonitoringIntervalRow
from sunpatch.events.reports import acknowledge_report, create_ack, resolve_age
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.schemas import IntervalReportMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow

# Skipping a locked row prevents a deadlock with a transaction that locks several.
EXTEND_OPEN_INTERVALS = text("""
    WITH extensions AS (
        SELECT intervals.station_id, intervals.id, started_at + interval '1 second'
            * least(duration_sec, extract(epoch FROM :now - started_at)) AS reported_end
        FROM unnest(
            CAST(:station_ids AS uuid[]), CAST(:ids AS uuid[]), CAST(:durations_sec AS float8[])
        ) AS report(station_id, id, duration_sec)
        JOIN monitoring_intervals AS intervals USING (station_id, id)
        JOIN stations ON stations.id = intervals.station_id AND listening_since = started_at
        FOR NO KEY UPDATE OF intervals SKIP LOCKED
    )
    UPDATE monitoring_intervals AS intervals SET ended_at = greatest(ended_at, reported_end)
    FROM extensions
    WHERE (intervals.station_id, intervals.id) = (extensions.station_id, extensions.id)
    RETURNING intervals.station_id, intervals.id
""")

INSERT_INTERVALS = text("""
    INSERT INTO monitoring_intervals (station_id, id, started_at, ended_at)
    SELECT station_id, id, first_free_time, first_free_time
    FROM unnest(
        CAST(:station_ids AS uuid[]), CAST(:ids AS uuid[]),
        CAST(:reported_starts AS timestamptz[]), CAST(:cutoffs AS timestamptz[])
    ) AS report(station_id, id, reported_start, cutoff), LATERAL (
        SELECT coalesce(max(ended_at), reported_start) AS first_free_time
        FROM monitoring_intervals
        WHERE station_id = report.station_id AND ended_at > reported_start AND started_at <= cutoff
    ) AS earlier_intervals
""")

OTHER_INTERVAL = MonitoringIntervalRow.__table__.alias("other_interval").c
# The start of the interval that follows the selected one, or null if that is the latest.
NEXT_START = (
    select(func.min(OTHER_INTERVAL.started_at))
    .where(
        OTHER_INTERVAL.station_id == MonitoringIntervalRow.station_id,
        OTHER_INTERVAL.ended_at >= MonitoringIntervalRow.ended_at,
        tuple_(OTHER_INTERVAL.started_at, OTHER_INTERVAL.ended_at)
        > tuple_(MonitoringIntervalRow.started_at, MonitoringIntervalRow.ended_at),
    )
    .scalar_subquery()
)


@dataclass(frozen=True)
class Report:
    connection: Connection
    message: IntervalReportMessage

    @property
    def station_id(self) -> UUID:
        return self.connection.identity.device_id

    @property
    def key(self) -> tuple[UUID, UUID]:
        return self.station_id, self.message.id


async def record_interval_report(
    context: Context, connection: Connection, message: IntervalReportMessage
) -> None:
    report = Report(connection, message)
    may_be_open = message.ongoing and not connection.locked
    if may_be_open and await context.batcher.submit(extend_open_intervals, report):
        connection.send(create_ack(message))
    else:
        await apply_change(context, connection.identity.user_id, apply_reports, report)


async def extend_open_intervals(context: Context, reports: Sequence[Report]) -> list[bool]:
    """Most reports extend the open interval, and share one statement and no account lock."""
    parameters = {
        "station_ids": [report.station_id for report in reports],
        "ids": [report.message.id for report in reports],
        "durations_sec": [report.message.duration_sec for report in reports],
        "now": context.clock.now(),
    }
    async with context.database.begin() as database:
        extended_keys = set(map(tuple, await database.execute(EXTEND_OPEN_INTERVALS, parameters)))
    return [report.key in extended_keys for report in reports]


async def apply_reports(_: Context, entries: Sequence[tuple[AccountTransaction, Report]]) -> None:
    accepted_entries = []
    for transaction, report in entries:
        # The socket can be revoked or replaced while the report waits for the lock.
        if report.connection.closed.is_set():
            continue
        station = transaction.get_station(report.station_id)
        acknowledge_report(transaction, station.id, report.message)
        # A locked Station's Events are discarded, so its time must not count as quiet.
        if transaction.is_locked(station):
            await set_listening_since(transaction, station, None)
        else:
            accepted_entries.append((transaction, report))
    if not accepted_entries:
        return

    database = entries[0][0].database
    intervals = await load_intervals(database, [report for _, report in accepted_entries])
    if new_entries := [entry for entry in accepted_entries if entry[1].key not in intervals]:
        await add_intervals(database, new_entries)
        intervals |= await load_intervals(database, [report for _, report in new_entries])
    for transaction, report in accepted_entries:
        await extend_interval(transaction, report.message, *intervals[report.key])


async def load_intervals(
    database: AsyncSession, reports: list[Report]
) -> dict[tuple[UUID, UUID], tuple[MonitoringIntervalRow, datetime | None]]:
    """Return each stored interval with its NEXT_START, by `Report.key`."""
    rows = await database.execute(
        select(MonitoringIntervalRow, NEXT_START).where(
            tuple_(MonitoringIntervalRow.station_id, MonitoringIntervalRow.id).in_(
                [report.key for report in reports]
            )
        )
    )
    return {(row.station_id, row.id): (row, next_start) for row, next_start in rows}


async def extend_interval(
    transaction: AccountTransaction,
    report: IntervalReportMessage,
    interval: MonitoringIntervalRow,
    next_start: datetime | None,
) -> None:
    max_duration_sec = ((next_start or transaction.now) - interval.started_at).total_seconds()
    duration = timedelta(seconds=min(report.duration_sec, max_duration_sec))
    interval.ended_at = max(interval.ended_at, interval.started_at + duration)
    if next_start is None:
        station = transaction.get_station(interval.station_id)
        listening_since = interval.started_at if report.ongoing else None
        await set_listening_since(transaction, station, listening_since)


async def set_listening_since(
    transaction: AccountTransaction, station: StationRow, started_at: datetime | None
) -> None:
    async with publish_station_changes(transaction):
        station.listening_since = started_at


async def add_intervals(
    database: AsyncSession, entries: Sequence[tuple[AccountTransaction, Report]]
) -> None:
    """Start each after every interval that began earlier. An ongoing one is the latest of all."""
    parameters = defaultdict[str, list[UUID | datetime]](list)
    for transaction, report in entries:
        station = transaction.get_station(report.station_id)
        reported_start = resolve_age(station, transaction.now, report.message.age_sec)
        parameters["station_ids"].append(station.id)
        parameters["ids"].append(report.message.id)
        parameters["reported_starts"].append(reported_start)
        parameters["cutoffs"].append(transaction.now if report.message.ongoing else reported_start)
    await database.execute(INSERT_INTERVALS, dict(parameters))

"""Storing the periods in which a Station was listening."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import TextClause, text
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.group_commit import apply_change
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.context import Context
from sunpatch.events.reports import acknowledge_report, create_ack, resolve_age
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.messages.client import IntervalReportMessage
from sunpatch.stations.changes import publish_station_changes
from sunpatch.stations.models import StationRow

# An interval ends neither after the next one's start nor in the future, and never shrinks.
EXTEND_INTERVALS_TEMPLATE = """
    WITH extensions AS (
        SELECT station_id, id, next_start, started_at + interval '1 second' * least(
            duration_sec, extract(epoch FROM coalesce(next_start, :now) - started_at)
        ) AS reported_end
        FROM unnest(
            CAST(:station_ids AS uuid[]), CAST(:ids AS uuid[]), CAST(:durations_sec AS float8[])
        ) AS report(station_id, id, duration_sec)
        JOIN monitoring_intervals AS intervals USING (station_id, id), LATERAL (
            SELECT min(started_at) AS next_start
            FROM monitoring_intervals
            WHERE station_id = intervals.station_id AND ended_at >= intervals.ended_at
                AND (started_at, ended_at) > (intervals.started_at, intervals.ended_at)
        ) AS later_intervals
        {restriction}
    )
    UPDATE monitoring_intervals AS intervals SET ended_at = greatest(ended_at, reported_end)
    FROM extensions
    WHERE (intervals.station_id, intervals.id) = (extensions.station_id, extensions.id)
    RETURNING intervals.station_id, intervals.id, started_at, next_start IS NULL
"""
# Skipping a locked row prevents a deadlock with a transaction that locks several.
OPEN_AND_UNLOCKED = """
    WHERE started_at = (SELECT listening_since FROM stations WHERE id = intervals.station_id)
    FOR NO KEY UPDATE OF intervals SKIP LOCKED
"""
EXTEND_INTERVALS = text(EXTEND_INTERVALS_TEMPLATE.format(restriction=""))
EXTEND_OPEN_INTERVALS = text(EXTEND_INTERVALS_TEMPLATE.format(restriction=OPEN_AND_UNLOCKED))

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


class StoredInterval(NamedTuple):
    started_at: datetime
    is_latest: bool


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
    may_be_open = (
        message.ongoing and message.id == connection.open_interval_id and not connection.locked
    )
    connection.open_interval_id = message.id if message.ongoing else None
    if may_be_open and await context.batcher.submit(extend_open_intervals, report):
        connection.send(create_ack(message))
    else:
        await apply_change(context, connection.identity.user_id, apply_reports, report)


async def extend_open_intervals(context: Context, reports: Sequence[Report]) -> list[bool]:
    """Most reports extend the open interval, and share one statement and no account lock."""
    async with context.database.begin() as database:
        intervals = await extend_intervals(
            database, EXTEND_OPEN_INTERVALS, reports, context.clock.now()
        )
    return [report.key in intervals for report in reports]


async def apply_reports(
    context: Context, entries: Sequence[tuple[AccountTransaction, Report]]
) -> None:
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

    first_transaction, _ = entries[0]
    database, now = first_transaction.database, first_transaction.now
    reports = [report for _, report in accepted_entries]
    intervals = await extend_intervals(database, EXTEND_INTERVALS, reports, now)
    if new_entries := [entry for entry in accepted_entries if entry[1].key not in intervals]:
        await add_intervals(database, new_entries)
        new_reports = [report for _, report in new_entries]
        intervals |= await extend_intervals(database, EXTEND_INTERVALS, new_reports, now)
    for transaction, report in accepted_entries:
        interval = intervals[report.key]
        if interval.is_latest:
            station = transaction.get_station(report.station_id)
            listening_since = interval.started_at if report.message.ongoing else None
            await set_listening_since(transaction, station, listening_since)


async def extend_intervals(
    database: AsyncSession, statement: TextClause, reports: Sequence[Report], now: datetime
) -> dict[tuple[UUID, UUID], StoredInterval]:
    """Return the intervals that `statement` matched, by `Report.key`."""
    parameters = {
        "station_ids": [report.station_id for report in reports],
        "ids": [report.message.id for report in reports],
        "durations_sec": [report.message.duration_sec for report in reports],
        "now": now,
    }
    rows = await database.execute(statement, parameters)
    return {
        (station_id, interval_id): StoredInterval(started_at, is_latest)
        for station_id, interval_id, started_at, is_latest in rows
    }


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

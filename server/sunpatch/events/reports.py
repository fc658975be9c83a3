"""What `event` and `monitoring_interval` reports have in common."""

from datetime import datetime, timedelta
from uuid import UUID

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.realtime.messages.client import EventReportMessage, IntervalReportMessage
from sunpatch.realtime.messages.server import ReportAckMessage
from sunpatch.stations.models import StationRow


def create_ack(report: EventReportMessage | IntervalReportMessage) -> ReportAckMessage:
    ongoing = isinstance(report, IntervalReportMessage) and report.ongoing
    return ReportAckMessage(id=report.id, duration_sec=report.duration_sec, ongoing=ongoing)


def acknowledge_report(
    transaction: AccountTransaction,
    station_id: UUID,
    report: EventReportMessage | IntervalReportMessage,
) -> None:
    transaction.send_to_device(station_id, create_ack(report))


def resolve_age(station: StationRow, now: datetime, age_sec: float) -> datetime:
    """Convert an age to the server's time, so that the Station's clock offset has no effect.

    A clock that jumped can give any age, so the result is never before the pairing.
    """
    max_age_sec = (now - station.device.created_at).total_seconds()
    return now - timedelta(seconds=min(age_sec, max_age_sec))

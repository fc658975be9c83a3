"""Ordering a Station's own changes of `monitoring` against the owner's toggles."""

from uuid import UUID

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.realtime.messages.client import MonitoringChangeMessage
from sunpatch.realtime.messages.server import MonitoringAckMessage
from sunpatch.stations.changes import publish_station_changes


async def record_monitoring_change(
    transaction: AccountTransaction, station_id: UUID, change: MonitoringChangeMessage
) -> None:
    """Apply `change` unless a toggle is more recent. Comparing ages makes clock skew irrelevant."""
    station = transaction.get_station(station_id)
    toggled_at = station.monitoring_toggled_at
    if toggled_at is None or change.age_sec <= (transaction.now - toggled_at).total_seconds():
        async with publish_station_changes(transaction):
            station.monitoring = change.monitoring
    acknowledgement = MonitoringAckMessage(id=change.id, monitoring=station.monitoring)
    transaction.send_to_device(station_id, acknowledgement)

from uuid import UUID

from sqlalchemy import delete

from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.context import Context
from sunpatch.realtime.messages.server import StationRemovedMessage
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.service import end_open_sessions
from sunpatch.stations.changes import publish_station_changes, serialize_station
from sunpatch.stations.schemas import Station, StationUpdate


async def list_stations(context: Context, user_id: UUID) -> list[Station]:
    async with lock_account(context, user_id) as transaction:
        return [serialize_station(transaction, station) for station in transaction.stations]


async def update_station(
    context: Context, user_id: UUID, station_id: UUID, update: StationUpdate
) -> Station:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        station = transaction.get_station(station_id)
        for name, value in update.model_dump(by_alias=False, exclude_none=True).items():
            setattr(station, name, value)
        if update.monitoring is not None:
            station.monitoring_toggled_at = transaction.now
    return serialize_station(transaction, station)


async def delete_station(context: Context, user_id: UUID, station_id: UUID) -> None:
    async with lock_account(context, user_id) as transaction, publish_station_changes(transaction):
        transaction.stations.remove(transaction.get_station(station_id))
        await end_open_sessions(transaction, SessionRow.station_id == station_id)
        await transaction.database.execute(delete(DeviceRow).where(DeviceRow.id == station_id))
        transaction.send_to_role(Role.VIEWER, StationRemovedMessage(station_id=station_id))
        transaction.close_revoked_socket(station_id)
    await context.blob_store.delete_directory(str(station_id))

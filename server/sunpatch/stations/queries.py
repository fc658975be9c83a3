from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.auth.models import DeviceRow
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.stations.models import StationRow


def select_station_ids(user_id: UUID, station_id: UUID | None = None) -> Select[UUID]:
    """Select the ids of the account's Stations, or only `station_id` if it is one of them."""
    query = select(StationRow.id).join(StationRow.device).where(DeviceRow.user_id == user_id)
    return query.where(StationRow.id == station_id) if station_id else query


async def require_station(database: AsyncSession, user_id: UUID, station_id: UUID) -> None:
    if await database.scalar(select_station_ids(user_id, station_id)) is None:
        raise ApiError(ErrorCode.NOT_FOUND, f"Station {station_id} not found")

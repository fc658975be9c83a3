"""The list from which a Station decides who may connect and watch."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import and_, select
from sqlalchemy.ext.asyncio import AsyncSession

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.database import match_any_id
from sunpatch.realtime.messages.server import AccessMessage
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.schemas import AuthorizedViewer, SessionGrant
from sunpatch.stations.models import StationRow

STATION_DEVICE = DeviceRow.__table__.alias("station_device")


async def send_access(transaction: AccountTransaction, stations: list[StationRow]) -> None:
    viewers_by_station = await list_authorized_viewers(
        transaction.database, stations, transaction.now
    )
    for station in stations:
        send_viewers(transaction, station, viewers_by_station[station.id])


def send_viewers(
    transaction: AccountTransaction, station: StationRow, viewers: list[AuthorizedViewer]
) -> None:
    message = AccessMessage(viewers=[] if transaction.is_locked(station) else viewers)
    transaction.send_to_device(station.id, message)


async def list_authorized_viewers(
    database: AsyncSession, stations: list[StationRow], now: datetime
) -> dict[UUID, list[AuthorizedViewer]]:
    """Return the Viewers by Station id. `stations` may belong to different accounts."""
    viewers_by_station: dict[UUID, list[AuthorizedViewer]] = {row.id: [] for row in stations}
    if not stations:
        return viewers_by_station
    is_open_session = and_(
        SessionRow.viewer_device_id == DeviceRow.id,
        SessionRow.station_id == STATION_DEVICE.c.id,
        SessionRow.ended_at.is_(None),
        SessionRow.expires_at > now,
    )
    rows = await database.execute(
        select(STATION_DEVICE.c.id, DeviceRow.id, DeviceRow.name, SessionRow)
        .join_from(STATION_DEVICE, DeviceRow, DeviceRow.user_id == STATION_DEVICE.c.user_id)
        .outerjoin(SessionRow, is_open_session)
        .where(
            match_any_id(STATION_DEVICE.c.id, viewers_by_station),
            DeviceRow.role == Role.VIEWER,
            DeviceRow.expires_at > now,
        )
        .order_by(DeviceRow.created_at)
    )
    for station_id, device_id, device_name, session in rows:
        grant = (
            SessionGrant(id=session.id, expires_in_sec=session.get_remaining_sec(now))
            if session
            else None
        )
        viewers_by_station[station_id].append(
            AuthorizedViewer(device_id=device_id, device_name=device_name, session=grant)
        )
    return viewers_by_station

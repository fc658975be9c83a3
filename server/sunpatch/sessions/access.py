"""The list from which a Station decides who may connect and watch."""

from sqlalchemy import and_, select

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Role
from sunpatch.auth.models import DeviceRow
from sunpatch.realtime.schemas import AccessMessage
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.schemas import AuthorizedViewer, SessionGrant
from sunpatch.stations.models import StationRow


async def send_access(transaction: AccountTransaction, stations: list[StationRow]) -> None:
    for station in stations:
        locked = transaction.is_locked(station)
        viewers = [] if locked else await list_authorized_viewers(transaction, station)
        transaction.send_to_device(station.id, AccessMessage(viewers=viewers))


async def list_authorized_viewers(
    transaction: AccountTransaction, station: StationRow
) -> list[AuthorizedViewer]:
    now = transaction.now
    is_open_session = and_(
        SessionRow.viewer_device_id == DeviceRow.id,
        SessionRow.station_id == station.id,
        SessionRow.ended_at.is_(None),
        SessionRow.expires_at > now,
    )
    rows = await transaction.database.execute(
        select(DeviceRow.id, DeviceRow.name, SessionRow)
        .outerjoin(SessionRow, is_open_session)
        .where(
            DeviceRow.user_id == transaction.user.id,
            DeviceRow.role == Role.VIEWER,
            DeviceRow.expires_at > now,
        )
        .order_by(DeviceRow.created_at)
    )
    return [
        AuthorizedViewer(
            device_id=device_id,
            device_name=device_name,
            session=SessionGrant(id=session.id, expires_in_sec=session.get_remaining_sec(now))
            if session
            else None,
        )
        for device_id, device_name, session in rows
    ]

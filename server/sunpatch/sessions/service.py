from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, select

from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.models import DeviceRow
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.messages.server import SessionEndedMessage, SessionStartedMessage
from sunpatch.sessions.access import send_access
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.schemas import SessionEndReason, SessionState

SESSION_LIFETIME = timedelta(hours=4)
MAX_SESSIONS_PER_STATION = 3
DISCONNECTED_VIEWER_TIMEOUT = timedelta(seconds=60)


async def start_session(
    transaction: AccountTransaction, viewer_id: UUID, session_id: UUID, station_id: UUID
) -> None:
    """Start a Session, or report the current state of one that `viewer_id` already started."""
    station = transaction.get_station(station_id)
    if transaction.is_locked(station):
        raise ApiError(ErrorCode.STATION_LOCKED, "The Station is beyond the plan's limit")

    session = await find_own_session(transaction, viewer_id, session_id)
    if session is None:
        await reserve_viewer_slot(transaction, viewer_id, station_id)
        session = SessionRow(
            id=session_id,
            station_id=station_id,
            viewer_device_id=viewer_id,
            started_at=transaction.now,
            expires_at=transaction.now + SESSION_LIFETIME,
        )
        transaction.database.add(session)
    elif session.station_id != station_id:
        raise ApiError(ErrorCode.INVALID_MESSAGE, "sessionId belongs to another stationId")

    await send_access(transaction, [station])
    if session.end_reason:
        ended = SessionEndedMessage(session_id=session_id, reason=session.end_reason)
        transaction.send_to_device(viewer_id, ended)
    elif session.expires_at <= transaction.now:
        end_session(transaction, session)
    else:
        started = SessionStartedMessage(
            session_id=session_id,
            station_id=station_id,
            elapsed_sec=(transaction.now - session.started_at).total_seconds(),
            expires_in_sec=session.get_remaining_sec(transaction.now),
        )
        transaction.send_to_device(viewer_id, started)


async def reserve_viewer_slot(
    transaction: AccountTransaction, viewer_id: UUID, station_id: UUID
) -> None:
    """End the Sessions that a new one by `viewer_id` replaces, or raise viewer_limit_reached."""
    rows = await transaction.database.execute(
        select(SessionRow, DeviceRow.disconnected_at)
        .join(DeviceRow, DeviceRow.id == SessionRow.viewer_device_id)
        .where(SessionRow.station_id == station_id, SessionRow.ended_at.is_(None))
        .order_by(DeviceRow.disconnected_at.nulls_last())
    )
    other_sessions = []
    for session, disconnected_at in rows:
        if session.viewer_device_id == viewer_id or session.expires_at <= transaction.now:
            end_session(transaction, session)
        else:
            other_sessions.append((session, disconnected_at))
    if len(other_sessions) < MAX_SESSIONS_PER_STATION:
        return

    session, disconnected_at = other_sessions[0]
    if disconnected_at is None or transaction.now - disconnected_at <= DISCONNECTED_VIEWER_TIMEOUT:
        raise ApiError(
            ErrorCode.VIEWER_LIMIT_REACHED,
            f"The Station has {MAX_SESSIONS_PER_STATION} open Sessions",
        )
    end_session(transaction, session)


async def set_session_state(
    transaction: AccountTransaction, viewer_id: UUID, session_id: UUID, state: SessionState
) -> None:
    session = await find_own_session(transaction, viewer_id, session_id)
    if session is None or session.ended_at:
        return
    if state is SessionState.ENDED:
        end_session(transaction, session)
        await send_access(transaction, [transaction.get_station(session.station_id)])
    else:
        session.state = state


async def expire_sessions(transaction: AccountTransaction) -> None:
    for station in transaction.stations:
        if await end_open_sessions(
            transaction,
            SessionRow.station_id == station.id,
            SessionRow.expires_at <= transaction.now,
        ):
            await send_access(transaction, [station])


async def find_own_session(
    transaction: AccountTransaction, viewer_id: UUID, session_id: UUID
) -> SessionRow | None:
    session = await transaction.database.get(SessionRow, session_id)
    if session and session.viewer_device_id != viewer_id:
        raise ApiError(ErrorCode.FORBIDDEN, "sessionId belongs to another device")
    return session


async def end_open_sessions(
    transaction: AccountTransaction, *conditions: ColumnElement[bool]
) -> int:
    """End the matching Sessions and return their count. The caller sends `access`."""
    result = await transaction.database.scalars(
        select(SessionRow).where(SessionRow.ended_at.is_(None), *conditions)
    )
    sessions = result.all()
    for session in sessions:
        end_session(transaction, session)
    return len(sessions)


def end_session(transaction: AccountTransaction, session: SessionRow) -> None:
    expired = session.expires_at <= transaction.now
    session.state = SessionState.ENDED
    session.ended_at = min(session.expires_at, transaction.now)
    session.end_reason = SessionEndReason.EXPIRED if expired else SessionEndReason.CLOSED
    transaction.send_to_device(
        session.viewer_device_id,
        SessionEndedMessage(session_id=session.id, reason=session.end_reason),
    )

"""What happens when a device connects, says hello and disconnects."""

from functools import partial

from sqlalchemy import update

from sunpatch.accounts.transaction import AccountTransaction, lock_account
from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.tokens import authenticate_device
from sunpatch.context import Context
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.ice_servers import create_ice_servers_message
from sunpatch.realtime.schemas import HelloMessage, PeerHelloMessage, StationStatusMessage
from sunpatch.sessions.access import send_access
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.service import end_open_sessions
from sunpatch.stations import presence
from sunpatch.stations.changes import serialize_station
from sunpatch.talkback.service import create_allowance_message


async def register_connection(context: Context, connection: Connection) -> None:
    """Authenticate the device and add it to the hub.

    Commit callbacks run without yielding, so no relayed message precedes the first messages.
    """
    identity = connection.identity
    async with lock_account(context, identity.user_id) as transaction:
        device = await authenticate_device(transaction.database, identity, transaction.now)
        device.disconnected_at = None
        if identity.role is Role.STATION:
            await presence.mark_connected(transaction, transaction.get_station(device.id))
        transaction.call_after_commit(partial(context.hub.add_connection, connection))
        transaction.send_to_device(
            device.id, create_ice_servers_message(context.settings, device.id)
        )
        if identity.role is Role.STATION:
            station = transaction.get_station(device.id)
            transaction.set_socket_locked(station.id, transaction.is_locked(station))
            await send_access(transaction, [station])
            transaction.send_to_device(
                station.id, StationStatusMessage(station=serialize_station(transaction, station))
            )
            transaction.send_to_device(station.id, create_allowance_message(transaction))


async def handle_hello(
    transaction: AccountTransaction, identity: Identity, hello: HelloMessage
) -> None:
    peer_hello = PeerHelloMessage(peer_id=identity.device_id)
    if identity.role is Role.STATION:
        transaction.send_to_role(Role.VIEWER, peer_hello)
        return
    await end_open_sessions(
        transaction,
        SessionRow.viewer_device_id == identity.device_id,
        SessionRow.id.not_in(hello.session_ids),
    )
    await send_access(transaction, transaction.stations)
    transaction.send_to_role(Role.STATION, peer_hello)


async def unregister_connection(context: Context, connection: Connection) -> None:
    identity = connection.identity
    if not context.hub.remove_connection(connection):
        return
    async with lock_account(context, identity.user_id) as transaction:
        # The device can reconnect or be revoked while this call waits for the lock.
        device = await transaction.database.get(DeviceRow, identity.device_id)
        if device is None or context.hub.get_connection(identity.user_id, device.id):
            return
        device.disconnected_at = transaction.now
        if identity.role is Role.STATION:
            await presence.mark_disconnected(transaction, transaction.get_station(device.id))


async def reset_presence(context: Context) -> None:
    """Record at start-up that no device has a socket, which a crashed process could not."""
    now = context.clock.now()
    async with context.database.begin() as database:
        await database.execute(
            update(DeviceRow).where(DeviceRow.disconnected_at.is_(None)).values(disconnected_at=now)
        )
        await presence.reset_statuses(database, now)

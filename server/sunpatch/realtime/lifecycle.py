"""What happens when a device connects, says hello and disconnects."""

from collections.abc import Sequence
from contextlib import suppress
from uuid import UUID

from sunpatch.accounts.group_commit import apply_change
from sunpatch.accounts.transaction import AccountTransaction
from sunpatch.auth.identity import Identity, Role
from sunpatch.auth.models import DeviceRow
from sunpatch.auth.tokens import authenticate_device
from sunpatch.context import Context
from sunpatch.errors import ApiError
from sunpatch.realtime.channels import get_account_channel, get_device_channel, list_socket_channels
from sunpatch.realtime.commands import CommandBatch, SendCommand
from sunpatch.realtime.connection import CloseCode, Connection
from sunpatch.realtime.ice_servers import create_ice_servers_message
from sunpatch.realtime.messages.client import HelloMessage
from sunpatch.realtime.messages.server import PeerHelloMessage, StationStatusMessage
from sunpatch.sessions.access import list_authorized_viewers, send_access, send_viewers
from sunpatch.sessions.models import SessionRow
from sunpatch.sessions.schemas import AuthorizedViewer
from sunpatch.sessions.service import end_open_sessions
from sunpatch.stations import presence
from sunpatch.stations.changes import serialize_station
from sunpatch.talkback.service import create_allowance_message

# A restart closes every socket at once, so `reset_presence` records those in bulk.
UNRECORDED_CLOSE_CODES = (CloseCode.REPLACED, CloseCode.UNAUTHORIZED, CloseCode.SERVICE_RESTART)


async def register_connection(context: Context, connection: Connection) -> None:
    """Authenticate the device, and make `connection` its socket on every process."""
    context.hub.add_pending_connection(connection)
    try:
        await context.bus.subscribe(list_socket_channels(connection.identity))
        await apply_change(context, connection.identity.user_id, record_connects, connection)
    except BaseException:
        await detach_connection(context, connection)
        raise
    if context.hub.is_pending(connection):
        # The bus lost the transaction's commands.
        connection.close(CloseCode.SERVICE_RESTART)


async def record_connects(
    context: Context, entries: Sequence[tuple[AccountTransaction, Connection]]
) -> None:
    first_transaction, _ = entries[0]
    stations = [
        station
        for transaction, connection in entries
        for station in transaction.stations
        if station.id == connection.identity.device_id
    ]
    viewers_by_station = await list_authorized_viewers(
        first_transaction.database, stations, first_transaction.now
    )
    for transaction, connection in entries:
        # An abandoned socket can arrive late, and must not replace the device's current one.
        if not connection.closed.is_set():
            await record_connect(context, transaction, connection, viewers_by_station)


async def record_connect(
    context: Context,
    transaction: AccountTransaction,
    connection: Connection,
    viewers_by_station: dict[UUID, list[AuthorizedViewer]],
) -> None:
    """The commands form one batch, so no relayed message precedes the first messages."""
    identity = connection.identity
    device = await authenticate_device(transaction.database, identity, transaction.now)
    device.disconnected_at = None
    if identity.role is Role.STATION:
        await presence.mark_connected(transaction, transaction.get_station(device.id))
    transaction.register_socket(device.id, connection.id)
    transaction.send_to_device(device.id, create_ice_servers_message(context, device.id))
    for locked_station in filter(transaction.is_locked, transaction.stations):
        transaction.set_socket_locked(locked_station.id, True)
    if identity.role is Role.STATION:
        station = transaction.get_station(device.id)
        send_viewers(transaction, station, viewers_by_station[station.id])
        transaction.send_to_device(
            station.id, StationStatusMessage(station=serialize_station(transaction, station))
        )
        transaction.send_to_device(station.id, create_allowance_message(transaction))


async def handle_station_hello(context: Context, identity: Identity) -> None:
    payload = PeerHelloMessage(peer_id=identity.device_id).model_dump_json()
    batch = CommandBatch(identity.user_id, [SendCommand(payload, role=Role.VIEWER)])
    await context.bus.publish((get_account_channel(identity.user_id), batch))


async def handle_viewer_hello(
    transaction: AccountTransaction, identity: Identity, hello: HelloMessage
) -> None:
    await end_open_sessions(
        transaction,
        SessionRow.viewer_device_id == identity.device_id,
        SessionRow.id.not_in(hello.session_ids),
    )
    await send_access(transaction, transaction.stations)
    transaction.send_to_role(Role.STATION, PeerHelloMessage(peer_id=identity.device_id))


async def unregister_connection(context: Context, connection: Connection) -> None:
    await detach_connection(context, connection)
    if connection.close_code not in UNRECORDED_CLOSE_CODES:
        await record_disconnect(context, connection.identity)


async def detach_connection(context: Context, connection: Connection) -> None:
    context.hub.remove_connection(connection)
    await context.bus.unsubscribe(list_socket_channels(connection.identity))


async def record_disconnect(context: Context, identity: Identity) -> None:
    # The account can be deleted meanwhile.
    with suppress(ApiError):
        await apply_change(context, identity.user_id, record_disconnects, identity)


async def record_disconnects(
    context: Context, entries: Sequence[tuple[AccountTransaction, Identity]]
) -> None:
    channels = [get_device_channel(identity) for _, identity in entries]
    subscribed = await context.bus.find_subscribed(channels)
    for transaction, identity in entries:
        # The device can reconnect or be revoked while the change waits for the lock.
        device = await transaction.database.get(DeviceRow, identity.device_id)
        if device is None or get_device_channel(identity) in subscribed:
            continue
        device.disconnected_at = device.disconnected_at or transaction.now
        if identity.role is Role.STATION:
            await presence.mark_disconnected(transaction, transaction.get_station(device.id))

from sunpatch.auth.identity import Identity, Role
from sunpatch.cluster.bus import MessageBus
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.channels import get_device_channel
from sunpatch.realtime.commands import CommandBatch, SendCommand
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.messages.signalling import SignallingMessage


async def relay_message(bus: MessageBus, sender: Connection, message: SignallingMessage) -> None:
    """Forward `message` between a Viewer and a Station of one account, without a query."""
    if sender.locked or message.peer_id in sender.locked_station_ids:
        raise ApiError(ErrorCode.STATION_LOCKED, "The Station is beyond the plan's limit")
    identity = sender.identity
    peer_role = Role.STATION if identity.role is Role.VIEWER else Role.VIEWER
    peer = Identity(identity.user_id, message.peer_id, peer_role)
    payload = message.model_copy(update={"peer_id": identity.device_id}).model_dump_json()
    batch = CommandBatch(peer.user_id, [SendCommand(payload, device_id=peer.device_id)])
    if not await bus.publish((get_device_channel(peer), batch)):
        raise ApiError(ErrorCode.PEER_UNAVAILABLE, f"Peer {message.peer_id} has no socket")

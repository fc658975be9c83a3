from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.connection import Connection
from sunpatch.realtime.hub import Hub
from sunpatch.realtime.schemas import SignallingMessage


def relay_message(hub: Hub, sender: Connection, message: SignallingMessage) -> None:
    """Forward `message` between a Viewer and a Station of one account, without a query."""
    peer = hub.get_connection(sender.identity.user_id, message.peer_id)
    if sender.locked or (peer and peer.locked):
        raise ApiError(ErrorCode.STATION_LOCKED, "The Station is beyond the plan's limit")
    if peer is None or peer.identity.role is sender.identity.role:
        raise ApiError(ErrorCode.PEER_UNAVAILABLE, f"Peer {message.peer_id} has no socket")
    peer.send(message.model_copy(update={"peer_id": sender.identity.device_id}))

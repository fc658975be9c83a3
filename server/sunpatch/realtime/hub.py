from uuid import UUID

from sunpatch.auth.identity import Role
from sunpatch.realtime.connection import CloseCode, Connection
from sunpatch.realtime.schemas import AnyServerMessage


class Hub:
    """The sockets of this process. Every lookup is scoped to one account."""

    def __init__(self) -> None:
        self._connections: dict[UUID, dict[UUID, Connection]] = {}

    def get_connection(self, user_id: UUID, device_id: UUID) -> Connection | None:
        return self._connections.get(user_id, {}).get(device_id)

    def add_connection(self, connection: Connection) -> None:
        identity = connection.identity
        self.close_connection(identity.user_id, identity.device_id, CloseCode.REPLACED)
        self._connections.setdefault(identity.user_id, {})[identity.device_id] = connection

    def remove_connection(self, connection: Connection) -> bool:
        """Return False if `connection` was already replaced or revoked."""
        identity = connection.identity
        if self.get_connection(identity.user_id, identity.device_id) is not connection:
            return False
        account_connections = self._connections[identity.user_id]
        del account_connections[identity.device_id]
        if not account_connections:
            del self._connections[identity.user_id]
        return True

    def close_connection(self, user_id: UUID, device_id: UUID, code: CloseCode) -> None:
        if connection := self.get_connection(user_id, device_id):
            connection.close(code)
            self.remove_connection(connection)

    def set_locked(self, user_id: UUID, station_id: UUID, locked: bool) -> None:
        if connection := self.get_connection(user_id, station_id):
            connection.locked = locked

    def send_to_device(self, user_id: UUID, device_id: UUID, message: AnyServerMessage) -> None:
        if connection := self.get_connection(user_id, device_id):
            connection.send(message)

    def send_to_account(
        self, user_id: UUID, message: AnyServerMessage, excluded_device_id: UUID | None
    ) -> None:
        for device_id, connection in self._connections.get(user_id, {}).items():
            if device_id != excluded_device_id:
                connection.send(message)

    def send_to_role(self, user_id: UUID, role: Role, message: AnyServerMessage) -> None:
        for connection in self._connections.get(user_id, {}).values():
            if connection.identity.role is role:
                connection.send(message)

    def broadcast(self, role: Role, message: AnyServerMessage) -> None:
        """Send `message`, which must hold no account's data, to `role` in every account."""
        for user_id in self._connections:
            self.send_to_role(user_id, role, message)

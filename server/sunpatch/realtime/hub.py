import asyncio
from typing import assert_never
from uuid import UUID

from sunpatch.realtime.admission import HandshakeLimiter
from sunpatch.realtime.commands import (
    Broadcast,
    BusMessage,
    Command,
    CommandBatch,
    CommitNotice,
    RegisterCommand,
    RevokeCommand,
    SendCommand,
    SetLockedCommand,
)
from sunpatch.realtime.connection import CloseCode, Connection

# The longest time from a CommitNotice to its CommandBatch.
COMMIT_TIMEOUT_SEC = 10


class Hub:
    """The sockets of this process, and the listener of its MessageBus.

    After a lost message it closes the affected sockets. Their next handshake then authenticates
    them again and sends the current state.
    """

    def __init__(self) -> None:
        self.handshake_limiter = HandshakeLimiter()
        # By account id, then by device id.
        self._connections: dict[UUID, dict[UUID, Connection]] = {}
        # By connection id. They receive nothing before their RegisterCommand.
        self._pending_connections: dict[UUID, Connection] = {}
        # By batch id.
        self._commit_timers: dict[UUID, asyncio.TimerHandle] = {}

    def get_connection(self, user_id: UUID, device_id: UUID) -> Connection | None:
        return self._connections.get(user_id, {}).get(device_id)

    def add_pending_connection(self, connection: Connection) -> None:
        self._pending_connections[connection.id] = connection

    def is_pending(self, connection: Connection) -> bool:
        return connection.id in self._pending_connections

    def remove_connection(self, connection: Connection) -> None:
        self._pending_connections.pop(connection.id, None)
        identity = connection.identity
        if self.get_connection(identity.user_id, identity.device_id) is connection:
            account_connections = self._connections[identity.user_id]
            del account_connections[identity.device_id]
            if not account_connections:
                del self._connections[identity.user_id]

    def handle_message(self, message: BusMessage) -> None:
        match message:
            case CommandBatch():
                if timer := self._commit_timers.pop(message.id, None):
                    timer.cancel()
                for command in message.commands:
                    self._apply_command(message.user_id, command)
            case CommitNotice():
                self._commit_timers[message.batch_id] = asyncio.get_running_loop().call_later(
                    COMMIT_TIMEOUT_SEC, self._handle_lost_batch, message
                )
            case Broadcast():
                for user_id in self._connections:
                    self._send_payload(user_id, message.command)
            case _:
                assert_never(message)

    def handle_interruption(self) -> None:
        for connection in self._pending_connections.values():
            connection.close(CloseCode.SERVICE_RESTART)
        for user_id in self._connections:
            self._close_account(user_id)

    def _handle_lost_batch(self, notice: CommitNotice) -> None:
        del self._commit_timers[notice.batch_id]
        self._close_account(notice.user_id)

    def _apply_command(self, user_id: UUID, command: Command) -> None:
        match command:
            case SendCommand():
                self._send_payload(user_id, command)
            case RegisterCommand():
                self._close_device(user_id, command.device_id, CloseCode.REPLACED)
                if connection := self._pending_connections.pop(command.connection_id, None):
                    self._connections.setdefault(user_id, {})[command.device_id] = connection
            case RevokeCommand():
                self._close_device(user_id, command.device_id, CloseCode.UNAUTHORIZED)
            case SetLockedCommand():
                for connection in self._connections.get(user_id, {}).values():
                    connection.set_station_locked(command.station_id, command.locked)
            case _:
                assert_never(command)

    def _send_payload(self, user_id: UUID, command: SendCommand) -> None:
        for device_id, connection in self._connections.get(user_id, {}).items():
            if (
                command.device_id in (None, device_id)
                and command.role in (None, connection.identity.role)
                and command.excluded_device_id != device_id
            ):
                connection.send_payload(command.payload)

    def _close_device(self, user_id: UUID, device_id: UUID, code: CloseCode) -> None:
        if connection := self.get_connection(user_id, device_id):
            connection.close(code)
            self.remove_connection(connection)

    def _close_account(self, user_id: UUID) -> None:
        for connection in self._connections.get(user_id, {}).values():
            connection.close(CloseCode.SERVICE_RESTART)

import asyncio
import time
from contextlib import suppress
from enum import IntEnum
from uuid import UUID, uuid4

from fastapi import WebSocket, WebSocketDisconnect

from sunpatch.auth.identity import Identity
from sunpatch.realtime.messages.client import HeartbeatMessage
from sunpatch.realtime.messages.server import AnyServerMessage

MAX_QUEUED_BYTES = 1024 * 1024
MAX_MESSAGES_PER_WINDOW = 600
MESSAGE_WINDOW_SEC = 10


class CloseCode(IntEnum):
    NORMAL = 1000
    INTERNAL_ERROR = 1011
    SERVICE_RESTART = 1012
    TRY_AGAIN_LATER = 1013
    UNAUTHORIZED = 4401
    REPLACED = 4409


class Connection:
    """One device's socket. `send` and `close` only enqueue, so no caller waits for the device."""

    def __init__(self, identity: Identity) -> None:
        self.id = uuid4()
        self.identity = identity
        # Mirrors Station.locked for the account, so that relaying needs no query.
        self.locked_station_ids: set[UUID] = set()
        # What a Station last sent on this socket. Only a repeat can skip the account's lock.
        self.previous_heartbeat: HeartbeatMessage | None = None
        self.open_interval_id: UUID | None = None
        self.closed = asyncio.Event()
        self.close_code: CloseCode | None = None
        self._queue = asyncio.Queue[bytes | CloseCode]()
        self._queued_bytes = 0
        self._window_end = 0.0
        self._window_message_count = 0

    @property
    def locked(self) -> bool:
        return self.identity.device_id in self.locked_station_ids

    def set_station_locked(self, station_id: UUID, locked: bool) -> None:
        if locked:
            self.locked_station_ids.add(station_id)
        else:
            self.locked_station_ids.discard(station_id)

    def send(self, message: AnyServerMessage) -> None:
        self.send_payload(message.model_dump_json())

    def send_payload(self, text: str) -> None:
        if self.closed.is_set():
            return
        payload = text.encode()
        if self._queued_bytes + len(payload) > MAX_QUEUED_BYTES:
            self.close(CloseCode.TRY_AGAIN_LATER)
            return
        self._queued_bytes += len(payload)
        self._queue.put_nowait(payload)

    def close(self, code: CloseCode) -> None:
        if not self.closed.is_set():
            self.closed.set()
            self.close_code = code
            self._queue.put_nowait(code)

    def count_received_message(self) -> bool:
        """Return whether the message is within the rate limit of the current window."""
        now = time.monotonic()
        if now >= self._window_end:
            self._window_end = now + MESSAGE_WINDOW_SEC
            self._window_message_count = 0
        self._window_message_count += 1
        return self._window_message_count <= MAX_MESSAGES_PER_WINDOW

    async def write_messages(self, websocket: WebSocket) -> None:
        # uvicorn raises RuntimeError for a send after it has closed the socket itself.
        with suppress(WebSocketDisconnect, RuntimeError):
            while isinstance(item := await self._queue.get(), bytes):
                self._queued_bytes -= len(item)
                await websocket.send_text(item.decode())
            await websocket.close(item)

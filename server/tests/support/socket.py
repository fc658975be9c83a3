import asyncio
import json
from uuid import uuid4

import pytest
from websockets.exceptions import ConnectionClosed

TIMEOUT_SEC = 5


class Socket:
    """A JSON client over one WebSocket."""

    def __init__(self, websocket):
        self.websocket = websocket

    async def send(self, message_type, **fields):
        await self.websocket.send(json.dumps({"type": message_type, **fields}))

    async def receive(self, message_type=None):
        """Return the next message, skipping those that are not of `message_type` if it is set."""
        async with asyncio.timeout(TIMEOUT_SEC):
            while True:
                message = json.loads(await self.websocket.recv())
                if message_type in (None, message["type"]):
                    return message

    async def drain(self):
        """Return the messages queued once the server has handled everything sent so far."""
        await self.send("ping")
        messages = []
        while (message := await self.receive())["type"] != "pong":
            messages.append(message)
        return messages

    async def request(self, message_type, **fields):
        """Discard pending messages, send one, and return the messages that it causes."""
        await self.drain()
        await self.send(message_type, **fields)
        return await self.drain()

    async def receive_close_code(self):
        with pytest.raises(ConnectionClosed):
            await self.receive("no message has this type")
        return self.websocket.close_code

    async def send_heartbeat(self, **overrides):
        fields = {"batteryPct": 80, "charging": False, "cameraAvailable": True}
        return await self.request("heartbeat", **fields | overrides)

    async def start_session(self, station_id, session_id=None):
        """Return the reply to a session_start."""
        replies = await self.request(
            "session_start", sessionId=session_id or create_id(), stationId=station_id
        )
        return replies[-1]


def create_id():
    return str(uuid4())


def create_signalling_fields(message_type, peer_id):
    candidate = {"candidate": "candidate:1", "sdpMid": "0", "sdpMLineIndex": 0}
    fields_by_type = {
        "offer": {"sdp": "v=0 offer", "sessionId": None},
        "answer": {"sdp": "v=0 answer"},
        "ice": {"candidate": candidate},
    }
    return {"peerId": peer_id, "connectionId": create_id(), **fields_by_type[message_type]}


def get_types(messages):
    return [message["type"] for message in messages]

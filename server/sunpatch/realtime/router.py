import asyncio
import logging
from contextlib import suppress
from functools import partial

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param
from starlette.types import Message

from sunpatch.auth.tokens import decode_token
from sunpatch.context import Context
from sunpatch.dependencies import get_context
from sunpatch.errors import ApiError, ErrorCode
from sunpatch.realtime.admission import HandshakeRefusedError
from sunpatch.realtime.connection import CloseCode, Connection
from sunpatch.realtime.dispatch import handle_frame
from sunpatch.realtime.lifecycle import register_connection, unregister_connection

SUBPROTOCOL = "sunpatch"
TOKEN_SUBPROTOCOL_PREFIX = "bearer."
CLOSE_TIMEOUT_SEC = 5

logger = logging.getLogger(__name__)
router = APIRouter()


@router.websocket("/socket")
async def serve_socket(websocket: WebSocket) -> None:
    # Resolving it as a dependency would add 3% to the cost of a reconnection.
    context = await get_context(websocket)
    # A browser reports a close code only for a socket that was accepted.
    await websocket.accept(SUBPROTOCOL if SUBPROTOCOL in websocket.scope["subprotocols"] else None)
    first_event = asyncio.create_task(websocket.receive())
    try:
        await serve_accepted_socket(context, websocket, first_event)
    finally:
        first_event.cancel()


async def serve_accepted_socket(
    context: Context, websocket: WebSocket, first_event: asyncio.Task[Message]
) -> None:
    try:
        connection = Connection(decode_token(context.settings, get_bearer_token(websocket)))
        first_event.add_done_callback(partial(close_if_abandoned, connection))
        async with context.hub.handshake_limiter.admit():
            await register_connection(context, connection)
    except Exception as error:
        # A Station erases its pairing on UNAUTHORIZED, so no other failure may use that code.
        if isinstance(error, ApiError) and error.code is ErrorCode.UNAUTHORIZED:
            close_code = CloseCode.UNAUTHORIZED
        elif isinstance(error, HandshakeRefusedError):
            close_code = CloseCode.TRY_AGAIN_LATER
        else:
            logger.exception("Registering a socket failed")
            close_code = CloseCode.INTERNAL_ERROR
        with suppress(WebSocketDisconnect, RuntimeError):
            await websocket.close(close_code)
    else:
        await run_connection(context, connection, websocket, first_event)


def close_if_abandoned(connection: Connection, first_event: asyncio.Task[Message]) -> None:
    """Close `connection` if the device disconnects during the handshake."""
    if not first_event.cancelled():
        close_on_disconnect(connection, first_event.result())


def close_on_disconnect(connection: Connection, event: Message) -> None:
    if event["type"] == "websocket.disconnect":
        is_shutdown = event["code"] == CloseCode.SERVICE_RESTART
        connection.close(CloseCode.SERVICE_RESTART if is_shutdown else CloseCode.NORMAL)


def get_bearer_token(websocket: WebSocket) -> str | None:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            return subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    return token if scheme.lower() == "bearer" else None


async def run_connection(
    context: Context,
    connection: Connection,
    websocket: WebSocket,
    first_event: asyncio.Task[Message],
) -> None:
    tasks = [
        asyncio.create_task(read_messages(context, connection, websocket, first_event)),
        asyncio.create_task(connection.write_messages(websocket)),
    ]
    try:
        await connection.closed.wait()
        # Lets the reader finish its transaction and the writer deliver the close frame.
        await asyncio.gather(
            unregister_connection(context, connection),
            asyncio.wait(tasks, timeout=CLOSE_TIMEOUT_SEC),
        )
    finally:
        for task in tasks:
            task.cancel()


async def read_messages(
    context: Context,
    connection: Connection,
    websocket: WebSocket,
    first_event: asyncio.Task[Message],
) -> None:
    """Handle frames one at a time, which preserves their order."""
    try:
        event = await first_event
        while True:
            close_on_disconnect(connection, event)
            if connection.closed.is_set():
                return
            await handle_frame(context, connection, event.get("text"))
            event = await websocket.receive()
    finally:
        connection.close(CloseCode.NORMAL)

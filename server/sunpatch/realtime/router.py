import asyncio
import logging
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect
from fastapi.security.utils import get_authorization_scheme_param

from sunpatch.auth.tokens import decode_token
from sunpatch.context import Context
from sunpatch.dependencies import AppContext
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
async def serve_socket(websocket: WebSocket, context: AppContext) -> None:
    # A browser reports a close code only for a socket that was accepted.
    await websocket.accept(SUBPROTOCOL if SUBPROTOCOL in websocket.scope["subprotocols"] else None)
    try:
        connection = Connection(decode_token(context.settings, get_bearer_token(websocket)))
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
        with suppress(WebSocketDisconnect):
            await websocket.close(close_code)
    else:
        await run_connection(context, connection, websocket)


def get_bearer_token(websocket: WebSocket) -> str | None:
    subprotocols: list[str] = websocket.scope["subprotocols"]
    for subprotocol in subprotocols:
        if subprotocol.startswith(TOKEN_SUBPROTOCOL_PREFIX):
            return subprotocol.removeprefix(TOKEN_SUBPROTOCOL_PREFIX)
    scheme, token = get_authorization_scheme_param(websocket.headers.get("Authorization"))
    return token if scheme.lower() == "bearer" else None


async def run_connection(context: Context, connection: Connection, websocket: WebSocket) -> None:
    tasks = [
        asyncio.create_task(read_messages(context, connection, websocket)),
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


async def read_messages(context: Context, connection: Connection, websocket: WebSocket) -> None:
    """Handle frames one at a time, which preserves their order."""
    try:
        while True:
            event = await websocket.receive()
            if event.get("code") == CloseCode.SERVICE_RESTART:
                connection.close(CloseCode.SERVICE_RESTART)
            if event["type"] == "websocket.disconnect" or connection.closed.is_set():
                return
            await handle_frame(context, connection, event.get("text"))
    finally:
        connection.close(CloseCode.NORMAL)

"""The uvicorn configuration that every entry point uses."""

import socket

import uvicorn
from fastapi import FastAPI

# Frames up to this size get a message_too_large error; a larger one closes the socket with 1009.
MAX_FRAME_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_SEC = 3
ACCEPTS_PER_LOOP_ITERATION = 2
# A few seconds of handshakes. The kernel drops further attempts, which TCP then repeats.
LISTEN_BACKLOG = 1024


class PacedServer(uvicorn.Server):
    """Accepts few connections at a time, so that a burst of them cannot starve admitted work.

    asyncio uses `backlog` both for the kernel's queue and as its limit of accepts per iteration.
    """

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        for server in self.servers if self.started else []:
            for listener in server.sockets:
                with listener.dup() as duplicate:
                    duplicate.listen(LISTEN_BACKLOG)


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        backlog=ACCEPTS_PER_LOOP_ITERATION,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_FRAME_BYTES,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )
    return PacedServer(config)

"""The uvicorn configuration that every entry point uses."""

import uvicorn
from fastapi import FastAPI

from sunpatch.paced_server import PacedServer
from sunpatch.realtime.admission import HandshakeLimiter

# Frames up to this size get a message_too_large error; a larger one closes the socket with 1009.
MAX_FRAME_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_SEC = 3


def create_server(
    app: FastAPI, host: str, port: int, limiter: HandshakeLimiter | None = None
) -> uvicorn.Server:
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_FRAME_BYTES,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )
    return PacedServer(config, limiter) if limiter else uvicorn.Server(config)

"""The uvicorn configuration that every entry point uses."""

import uvicorn
from fastapi import FastAPI

# Frames up to this size get a message_too_large error; a larger one closes the socket with 1009.
MAX_FRAME_BYTES = 256 * 1024
SHUTDOWN_TIMEOUT_SEC = 3
# Linux's default maximum. After a restart, it keeps the process busy until the devices that did
# not fit try again.
LISTEN_BACKLOG = 4096


def create_server(app: FastAPI, host: str, port: int) -> uvicorn.Server:
    """uvicorn selects uvloop and httptools, on which a mass reconnection depends."""
    config = uvicorn.Config(
        app,
        host=host,
        port=port,
        backlog=LISTEN_BACKLOG,
        log_config=None,
        access_log=False,
        server_header=False,
        timeout_graceful_shutdown=SHUTDOWN_TIMEOUT_SEC,
        ws_max_size=MAX_FRAME_BYTES,
        # Compression doubles the memory of an idle socket.
        ws_per_message_deflate=False,
    )
    return uvicorn.Server(config)

import asyncio
import logging
import socket

import uvicorn

from sunpatch.realtime.admission import HandshakeLimiter

# Short, so that no client gives up while it waits. TCP repeats the attempts that do not fit.
LISTEN_BACKLOG = 256
ACCEPT_RETRY_DELAY_SEC = 1

logger = logging.getLogger(__name__)


class PacedServer(uvicorn.Server):
    """Accepts connections only while `limiter` has capacity.

    asyncio accepts without limit. When thousands of devices retry, upgrading and refusing their
    sockets then leaves no time to register any.
    """

    def __init__(self, config: uvicorn.Config, limiter: HandshakeLimiter) -> None:
        super().__init__(config)
        self._limiter = limiter
        self._accept_tasks: list[asyncio.Task[None]] = []

    async def startup(self, sockets: list[socket.socket] | None = None) -> None:
        await super().startup(sockets)
        for server in self.servers if self.started else []:
            for listener in server.sockets:
                asyncio.get_running_loop().remove_reader(listener.fileno())
                task = asyncio.create_task(self._accept_connections(listener.dup()))
                self._accept_tasks.append(task)

    async def shutdown(self, sockets: list[socket.socket] | None = None) -> None:
        for task in self._accept_tasks:
            task.cancel()
        await super().shutdown(sockets)

    async def _accept_connections(self, listener: socket.socket) -> None:
        loop = asyncio.get_running_loop()
        with listener:
            listener.listen(LISTEN_BACKLOG)
            while True:
                await self._limiter.wait_for_capacity()
                try:
                    connection, _ = await loop.sock_accept(listener)
                    await loop.connect_accepted_socket(self._create_protocol, connection)
                except ConnectionError:
                    continue
                except OSError as error:
                    # Such as EMFILE, which lasts until a socket closes.
                    logger.error("Accepting a connection failed: %s", error)
                    await asyncio.sleep(ACCEPT_RETRY_DELAY_SEC)

    def _create_protocol(self) -> asyncio.Protocol:
        return self.config.http_protocol_class(
            config=self.config, server_state=self.server_state, app_state=self.lifespan.state
        )

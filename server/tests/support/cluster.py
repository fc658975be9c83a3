"""A redis-server and production server processes that belong to one test."""

import asyncio
from contextlib import AsyncExitStack, asynccontextmanager

from tests.support.processes import PROCESS_TIMEOUT_SEC, PRODUCTION_ENVIRONMENT, run_process
from tests.support.server import ServerClient, find_free_port


class RedisServer:
    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"
        self._process = None

    async def start(self):
        options = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = await asyncio.create_subprocess_exec(
            "redis-server", *options, stdout=asyncio.subprocess.PIPE
        )
        async with asyncio.timeout(PROCESS_TIMEOUT_SEC):
            await self._process.stdout.readuntil(b"Ready to accept connections")

    async def kill(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()


@asynccontextmanager
async def run_redis_server():
    redis_server = RedisServer()
    try:
        await redis_server.start()
        yield redis_server
    finally:
        await redis_server.kill()


@asynccontextmanager
async def run_production_server(context):
    """Yield a process with the database and Redis of `context`, and a client of it."""
    port = find_free_port()
    environment = PRODUCTION_ENVIRONMENT | {
        "DATABASE_URL": context.settings.database_url,
        "REDIS_URL": str(context.settings.redis_url),
        "PORT": str(port),
    }
    async with AsyncExitStack() as exit_stack:
        process, http = await exit_stack.enter_async_context(
            run_process(["sunpatch.main"], environment, port)
        )
        yield process, ServerClient(context, http, exit_stack)


async def wait_for_readiness(server, expected_status):
    async with asyncio.timeout(PROCESS_TIMEOUT_SEC):
        while (await server.http.get("/ready")).status_code != expected_status:  # noqa: ASYNC110
            await asyncio.sleep(0.05)

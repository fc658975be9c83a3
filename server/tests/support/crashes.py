"""A server process and a PostgreSQL cluster that belong to one test, which may kill them."""

import asyncio
import os
import signal
import sys
from contextlib import asynccontextmanager, suppress
from pathlib import Path

import httpx
import psycopg

from tests.support.server import EMAIL, ServerClient, find_free_port

SERVER_DIRECTORY = Path(__file__).parents[2]
RECOVERY_TIMEOUT_SEC = 60
POLL_INTERVAL_SEC = 0.05


async def poll_until(check):
    """Repeat the asynchronous `check`, also after a connection error, until it is truthy."""
    async with asyncio.timeout(RECOVERY_TIMEOUT_SEC):
        while True:
            with suppress(httpx.TransportError, psycopg.OperationalError):
                if await check():
                    return
            await asyncio.sleep(POLL_INTERVAL_SEC)


def start_module(*arguments, **options):
    return asyncio.create_subprocess_exec(
        sys.executable, "-m", *arguments, cwd=SERVER_DIRECTORY, **options
    )


class PostgresProcess:
    def __init__(self, data_directory):
        port = str(find_free_port())
        self.url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        self._arguments = ["dev.cluster", data_directory, port]
        self._process = None

    async def start(self):
        if self._process is None or self._process.returncode is not None:
            # Its children inherit the pipe, so `communicate` also waits for their exit.
            self._process = await start_module(*self._arguments, stdout=asyncio.subprocess.PIPE)
        await poll_until(lambda: self.fetch_column("SELECT 1"))

    async def kill(self):
        """Suspend every process of the cluster first, so that none reacts to another's exit."""
        pids = [self._process.pid, *await self.fetch_column("SELECT pid FROM pg_stat_activity")]
        for signal_number in (signal.SIGSTOP, signal.SIGKILL):
            for pid in pids:
                with suppress(ProcessLookupError):
                    os.kill(pid, signal_number)
        await self._process.communicate()

    async def stop(self):
        with suppress(ProcessLookupError):
            self._process.send_signal(signal.SIGQUIT)
        await self._process.communicate()

    async def fetch_column(self, query):
        async with await psycopg.AsyncConnection.connect(self.url) as connection:
            return [value for (value,) in await (await connection.execute(query)).fetchall()]

    @asynccontextmanager
    async def block_writes(self, table):
        connection = await psycopg.AsyncConnection.connect(self.url)
        try:
            await connection.execute(f"LOCK TABLE {table} IN SHARE MODE")
            yield
        finally:
            await connection.close()

    async def wait_for_blocked_write(self):
        await poll_until(lambda: self.fetch_column("SELECT 1 FROM pg_locks WHERE NOT granted"))


class ServerProcess(ServerClient):
    """The dev entry as a subprocess, with its client. `context` supplies only the settings."""

    def __init__(self, context, http, exit_stack, log_path):
        super().__init__(context, http, exit_stack)
        self.socket_url = str(http.base_url.copy_with(scheme="ws", path="/api/socket"))
        self._log_path = log_path
        self._process = None

    async def start(self):
        settings = self.context.settings
        environment = {
            "DATABASE_URL": settings.database_url,
            "TOKEN_SECRET": settings.token_secret.get_secret_value(),
        }
        address = ["--host", "127.0.0.1", "--port", str(self.http.base_url.port)]
        with self._log_path.open("a") as log_file:
            self._process = await start_module(
                *["dev", *address, "--test-controls"],
                env=os.environ | environment,
                stdout=asyncio.subprocess.PIPE,
                stderr=log_file,
            )
        await poll_until(lambda: self.http.get("/health"))

    async def kill(self):
        with suppress(ProcessLookupError):
            self._process.kill()
        await self._process.wait()

    async def wait_for_log(self, text):
        await poll_until(lambda: asyncio.to_thread(lambda: text in self._log_path.read_text()))

    async def obtain_code(self, email=EMAIL):
        (await self.request_code(email)).raise_for_status()
        return (await self._process.stdout.readline()).decode().split()[-1]

    async def set_plan(self, plan):
        (await self.http.post("/dev/plan", json={"email": EMAIL, "plan": plan})).raise_for_status()

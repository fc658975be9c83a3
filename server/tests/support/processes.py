"""Entry points of the server, run as subprocesses."""

import asyncio
import os
import sys
from contextlib import asynccontextmanager
from pathlib import Path

import httpx

SERVER_DIRECTORY = Path(__file__).parents[2]
PROCESS_TIMEOUT_SEC = 30
PRODUCTION_ENVIRONMENT = {
    "DATABASE_URL": "postgresql:///sunpatch",
    "TOKEN_SECRET": "0123456789abcdef" * 2,
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "hello@example.com",
}


async def start_process(arguments, environment):
    return await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        *arguments,
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=asyncio.subprocess.PIPE,
        stderr=asyncio.subprocess.PIPE,
    )


@asynccontextmanager
async def run_process(arguments, environment, port):
    process = await start_process(arguments, environment)
    try:
        async with asyncio.timeout(PROCESS_TIMEOUT_SEC):
            output = b""
            while b"Uvicorn running" not in output:
                line = await process.stderr.readline()
                assert line, output.decode()
                output += line
        async with httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", trust_env=False) as http:
            yield process, http
    finally:
        if process.returncode is None:
            process.kill()
        await process.wait()

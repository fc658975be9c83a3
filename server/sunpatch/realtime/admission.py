"""Shedding handshakes when more devices connect at once than a process can register."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sunpatch.batcher import MAX_BATCH_SIZE

MAX_CONCURRENT_HANDSHAKES = 2 * MAX_BATCH_SIZE
# Below the 10 s for which the app waits at most during a Session.
ADMISSION_TIMEOUT_SEC = 7


class HandshakeRefusedError(Exception):
    pass


class HandshakeLimiter:
    def __init__(self) -> None:
        self._semaphore = asyncio.Semaphore(MAX_CONCURRENT_HANDSHAKES)

    @asynccontextmanager
    async def admit(self) -> AsyncIterator[None]:
        try:
            async with asyncio.timeout(ADMISSION_TIMEOUT_SEC):
                await self._semaphore.acquire()
        except TimeoutError:
            raise HandshakeRefusedError(f"No slot within {ADMISSION_TIMEOUT_SEC} s") from None
        try:
            yield
        finally:
            self._semaphore.release()

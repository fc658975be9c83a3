"""Mutual exclusion by name, between the processes that serve one database."""

import asyncio
import time
from collections.abc import AsyncIterator, Set
from contextlib import AsyncExitStack, asynccontextmanager, suppress
from itertools import compress
from uuid import uuid4
from weakref import WeakValueDictionary

from redis.asyncio import Redis
from redis.exceptions import LockError, LockNotOwnedError, RedisError

# A killed process keeps a lock for this long. It exceeds the SMTP timeout of a mailbox's lock.
LOCK_TTL_SEC = 10
LOCK_POLL_INTERVAL_SEC = 0.005
WAIT_TIMEOUT_SEC = 2 * LOCK_TTL_SEC
LEADER_TTL_SEC = 6

RELEASE_SCRIPT = """
for _, key in ipairs(KEYS) do
    if redis.call("GET", key) == ARGV[1] then redis.call("DEL", key) end
end
"""


class Locks:
    """The locks of a server that has one process."""

    def __init__(self) -> None:
        # A lock is in it only while a task holds it or waits for it.
        self._locks = WeakValueDictionary[str, asyncio.Lock]()

    @asynccontextmanager
    async def hold(self, name: str) -> AsyncIterator[None]:
        # The process's lock comes first, so that one task per process polls Redis for a name.
        async with (
            self._locks.setdefault(name, asyncio.Lock()),
            self._hold_across_processes([name], WAIT_TIMEOUT_SEC) as held_names,
        ):
            if not held_names:
                raise LockError(f"Acquiring a lock took more than {WAIT_TIMEOUT_SEC} s")
            yield

    @asynccontextmanager
    async def hold_available(self, names: Set[str]) -> AsyncIterator[list[str]]:
        """Hold and yield those of `names` that are not in use, without waiting for the rest."""
        async with AsyncExitStack() as exit_stack:
            free_names = [name for name in names if name not in self._locks]
            for name in free_names:
                await exit_stack.enter_async_context(self._locks.setdefault(name, asyncio.Lock()))
            yield await exit_stack.enter_async_context(self._hold_across_processes(free_names, 0))

    async def claim_leadership(self) -> bool:
        """Return whether this process is the leader, which it stays for LEADER_TTL_SEC."""
        return True

    @asynccontextmanager
    async def _hold_across_processes(
        self, names: list[str], timeout_sec: float
    ) -> AsyncIterator[list[str]]:
        yield names


class RedisLocks(Locks):
    def __init__(self, redis: Redis) -> None:
        super().__init__()
        self._redis = redis
        self._release_script = redis.register_script(RELEASE_SCRIPT)
        self._leader_lock = redis.lock("sunpatch:leader", LEADER_TTL_SEC, thread_local=False)

    async def claim_leadership(self) -> bool:
        if await self._leader_lock.owned():
            with suppress(LockNotOwnedError):
                await self._leader_lock.reacquire()
                return True
        return bool(await self._leader_lock.acquire(blocking=False))

    @asynccontextmanager
    async def _hold_across_processes(
        self, names: list[str], timeout_sec: float
    ) -> AsyncIterator[list[str]]:
        keys, token = [f"sunpatch:lock:{name}" for name in names], uuid4().hex
        deadline = time.monotonic() + timeout_sec
        while not any(results := await self._try_acquire(keys, token)):
            if time.monotonic() >= deadline:
                break
            await asyncio.sleep(LOCK_POLL_INTERVAL_SEC)
        try:
            yield list(compress(names, results))
        finally:
            # The block's work is committed, and an unreleased lock expires.
            with suppress(RedisError):
                await self._release_script(keys, [token])

    async def _try_acquire(self, keys: list[str], token: str) -> list[bool]:
        """Takes one round trip for a whole batch, where redis-py's Lock takes one per key."""
        async with self._redis.pipeline(transaction=False) as pipeline:
            for key in keys:
                pipeline.set(key, token, nx=True, ex=LOCK_TTL_SEC)
            return [bool(result) for result in await pipeline.execute()]

"""Mutual exclusion by name, between the processes that serve one database."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from weakref import WeakValueDictionary

from redis.asyncio import Redis
from redis.exceptions import LockError, LockNotOwnedError, RedisError

# A killed process keeps a lock for this long. It exceeds the SMTP timeout of a mailbox's lock.
LOCK_TTL_SEC = 10
LOCK_POLL_INTERVAL_SEC = 0.005
LEADER_TTL_SEC = 6


class Locks:
    """The locks of a server that has one process."""

    def __init__(self) -> None:
        self._locks = WeakValueDictionary[str, asyncio.Lock]()

    @asynccontextmanager
    async def hold(self, name: str) -> AsyncIterator[None]:
        async with self._locks.setdefault(name, asyncio.Lock()):
            yield

    async def claim_leadership(self) -> bool:
        """Return whether this process is the leader, which it stays for LEADER_TTL_SEC."""
        return True


class RedisLocks(Locks):
    """Takes the process's lock first, so that one task per process polls Redis for a name."""

    def __init__(self, redis: Redis) -> None:
        super().__init__()
        self._redis = redis
        self._leader_lock = redis.lock("sunpatch:leader", LEADER_TTL_SEC, thread_local=False)

    @asynccontextmanager
    async def hold(self, name: str) -> AsyncIterator[None]:
        lock = self._redis.lock(f"sunpatch:lock:{name}", LOCK_TTL_SEC, LOCK_POLL_INTERVAL_SEC)
        async with super().hold(name):
            if not await lock.acquire(blocking_timeout=2 * LOCK_TTL_SEC):
                raise LockError(f"Acquiring a lock took more than {2 * LOCK_TTL_SEC} s")
            try:
                yield
            finally:
                # The block's work is committed, and an unreleased lock expires.
                with suppress(RedisError):
                    await lock.release()

    async def claim_leadership(self) -> bool:
        if await self._leader_lock.owned():
            with suppress(LockNotOwnedError):
                await self._leader_lock.reacquire()
                return True
        return await self._leader_lock.acquire(blocking=False)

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
WAIT_TIMEOUT_SEC = 2 * LOCK_TTL_SEC
LEADER_TTL_SEC = 6


class Locks:
    """The locks of a server that has one process."""

    def __init__(self) -> None:
        self._locks = WeakValueDictionary[str, asyncio.Lock]()

    @asynccontextmanager
    async def hold(self, name: str) -> AsyncIterator[None]:
        # The process's lock comes first, so that one task per process polls Redis for a name.
        async with (
            self._locks.setdefault(name, asyncio.Lock()),
            self._hold_across_processes(name, WAIT_TIMEOUT_SEC) as is_held,
        ):
            if not is_held:
                raise LockError(f"Acquiring a lock took more than {WAIT_TIMEOUT_SEC} s")
            yield

    @asynccontextmanager
    async def try_hold(self, name: str) -> AsyncIterator[bool]:
        """Yield False at once if the lock is in use."""
        # A lock is in the dictionary only while a task holds it or waits for it.
        if name in self._locks:
            yield False
            return
        async with (
            self._locks.setdefault(name, asyncio.Lock()),
            self._hold_across_processes(name, 0) as is_held,
        ):
            yield is_held

    async def claim_leadership(self) -> bool:
        """Return whether this process is the leader, which it stays for LEADER_TTL_SEC."""
        return True

    @asynccontextmanager
    async def _hold_across_processes(self, name: str, timeout_sec: float) -> AsyncIterator[bool]:
        yield True


class RedisLocks(Locks):
    def __init__(self, redis: Redis) -> None:
        super().__init__()
        self._redis = redis
        self._leader_lock = redis.lock("sunpatch:leader", LEADER_TTL_SEC, thread_local=False)

    async def claim_leadership(self) -> bool:
        if await self._leader_lock.owned():
            with suppress(LockNotOwnedError):
                await self._leader_lock.reacquire()
                return True
        return bool(await self._leader_lock.acquire(blocking=False))

    @asynccontextmanager
    async def _hold_across_processes(self, name: str, timeout_sec: float) -> AsyncIterator[bool]:
        lock = self._redis.lock(f"sunpatch:lock:{name}", LOCK_TTL_SEC, LOCK_POLL_INTERVAL_SEC)
        is_held = await lock.acquire(blocking=timeout_sec > 0, blocking_timeout=timeout_sec)
        try:
            yield is_held
        finally:
            if is_held:
                # The block's work is committed, and an unreleased lock expires.
                with suppress(RedisError):
                    await lock.release()

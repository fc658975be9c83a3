import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress

from pydantic import TypeAdapter
from redis.asyncio import Redis
from redis.asyncio.client import PubSub
from redis.exceptions import ConnectionError as RedisConnectionError
from redis.exceptions import RedisError

from sunpatch.cluster.bus import BROADCAST_CHANNEL, BusListener, Subscriptions
from sunpatch.cluster.redis_client import REDIS_TIMEOUT_SEC
from sunpatch.realtime.commands import BusMessage

PING_INTERVAL_SEC = 2
RECONNECT_DELAY_SEC = 0.5

MESSAGE_ADAPTER = TypeAdapter[BusMessage](BusMessage)

logger = logging.getLogger(__name__)


class RedisSubscriber:
    """One pub/sub connection. It ends at its first failure, because Redis stores no message."""

    def __init__(self, pubsub: PubSub) -> None:
        self._pubsub = pubsub
        # The commands of the next write, and the event that its pong sets.
        self._commands: list[tuple[str, ...]] = []
        self._next_pong = asyncio.Event()
        self._pending_pong = asyncio.Event()
        self._write_requested = asyncio.Event()
        self._is_closed = False

    async def run(self, listener: BusListener) -> None:
        """Deliver messages until the connection fails, and raise that failure."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._read_messages(listener))
                tasks.create_task(self._write_commands())
        finally:
            self._is_closed = True
            self._pending_pong.set()
            self._next_pong.set()

    async def execute(self, *command: str) -> None:
        """Return once Redis has run `command`, if any, and every earlier message is delivered."""
        if command:
            self._commands.append(command)
        self._write_requested.set()
        await self._next_pong.wait()
        if self._is_closed:
            raise RedisConnectionError("The pub/sub connection is closed")

    async def _read_messages(self, listener: BusListener) -> None:
        async for reply in self._pubsub.listen():
            if reply["type"] == "message":
                listener.handle_message(MESSAGE_ADAPTER.validate_json(reply["data"]))
            elif reply["type"] == "pong":
                self._pending_pong.set()

    async def _write_commands(self) -> None:
        """Concurrent commands share one write. Its PING also detects a silent failure."""
        connection = self._pubsub.connection
        assert connection
        while True:
            with suppress(TimeoutError):
                async with asyncio.timeout(PING_INTERVAL_SEC):
                    await self._write_requested.wait()
            self._write_requested.clear()
            commands, self._commands = self._commands, []
            self._pending_pong, self._next_pong = self._next_pong, asyncio.Event()
            async with asyncio.timeout(REDIS_TIMEOUT_SEC):
                await connection.send_packed_command(
                    connection.pack_commands([*commands, ("PING",)]), check_health=False
                )
                await self._pending_pong.wait()


class RedisBus:
    """A MessageBus over Redis pub/sub. Its methods raise RedisError while Redis is unreachable."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis
        self._subscriptions = Subscriptions()
        self._subscriber: RedisSubscriber | None = None
        self._has_attempted_connection = asyncio.Event()

    @asynccontextmanager
    async def connect(self, listener: BusListener) -> AsyncIterator[None]:
        task = asyncio.create_task(self._maintain_connection(listener))
        try:
            await self._has_attempted_connection.wait()
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])
            await self._redis.aclose()

    async def publish(self, *messages: tuple[str, BusMessage]) -> int:
        subscriber = self._get_subscriber()
        async with self._redis.pipeline(transaction=False) as pipeline:
            for channel, message in messages:
                pipeline.publish(channel, MESSAGE_ADAPTER.dump_json(message))
            delivery_counts: list[int] = await pipeline.execute()
        await subscriber.execute()
        return sum(delivery_counts)

    async def subscribe(self, channels: Sequence[str]) -> None:
        self._subscriptions.add(channels)
        await self._get_subscriber().execute("SUBSCRIBE", *channels)

    async def unsubscribe(self, channels: Sequence[str]) -> None:
        if unused_channels := self._subscriptions.remove(channels):
            # A failed connection has no subscriptions.
            with suppress(RedisError):
                await self._get_subscriber().execute("UNSUBSCRIBE", *unused_channels)

    async def find_subscribed(self, channels: Sequence[str]) -> set[str]:
        counts = await self._redis.pubsub_numsub(*channels)
        return {channel for channel, (_, count) in zip(channels, counts, strict=True) if count}

    async def check_connection(self) -> None:
        await self._get_subscriber().execute()

    def _get_subscriber(self) -> RedisSubscriber:
        if self._subscriber is None:
            raise RedisConnectionError("Redis is unreachable")
        return self._subscriber

    async def _maintain_connection(self, listener: BusListener) -> None:
        while True:
            try:
                async with self._redis.pubsub() as pubsub:
                    await pubsub.subscribe(BROADCAST_CHANNEL)
                    self._subscriber = RedisSubscriber(pubsub)
                    self._has_attempted_connection.set()
                    logger.info("Connected to Redis")
                    await self._subscriber.run(listener)
            except Exception as error:
                if self._subscriber or not self._has_attempted_connection.is_set():
                    logger.error("The connection to Redis failed: %r", error)
            self._subscriber = None
            self._has_attempted_connection.set()
            listener.handle_interruption()
            await asyncio.sleep(RECONNECT_DELAY_SEC)

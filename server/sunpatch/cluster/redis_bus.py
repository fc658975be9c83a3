import asyncio
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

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
        self._write_lock = asyncio.Lock()
        self._pong_events: dict[bytes, asyncio.Event] = {}
        self._failed = asyncio.Event()

    async def run(self, listener: BusListener) -> None:
        """Deliver messages until the connection fails, and raise that failure."""
        try:
            async with asyncio.TaskGroup() as tasks:
                tasks.create_task(self._read_messages(listener))
                tasks.create_task(self._send_pings())
                await self._failed.wait()
                raise RedisConnectionError("A command on the pub/sub connection failed")
        finally:
            self._failed.set()
            for event in self._pong_events.values():
                event.set()

    async def execute(self, *command: str | bytes) -> None:
        """Return once Redis has run `command` and every earlier message is delivered."""
        token = uuid4().bytes
        self._pong_events[token] = asyncio.Event()
        try:
            async with asyncio.timeout(REDIS_TIMEOUT_SEC):
                async with self._write_lock:
                    # PubSub would open a new connection for a command on a closed one.
                    self._require_connection()
                    if command:
                        await self._pubsub.execute_command(*command)
                    await self._pubsub.execute_command("PING", token)
                await self._pong_events[token].wait()
        except (RedisError, TimeoutError) as error:
            self._failed.set()
            raise RedisConnectionError(f"The pub/sub connection failed: {error!r}") from error
        finally:
            del self._pong_events[token]
        self._require_connection()

    def _require_connection(self) -> None:
        if self._failed.is_set():
            raise RedisConnectionError("The pub/sub connection is closed")

    async def _read_messages(self, listener: BusListener) -> None:
        async for reply in self._pubsub.listen():
            if reply["type"] == "message":
                listener.handle_message(MESSAGE_ADAPTER.validate_json(reply["data"]))
            elif reply["type"] == "pong" and reply["data"] in self._pong_events:
                self._pong_events[reply["data"]].set()

    async def _send_pings(self) -> None:
        while True:
            await asyncio.sleep(PING_INTERVAL_SEC)
            await self.execute()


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

    async def publish(self, channel: str, message: BusMessage) -> int:
        subscriber = self._get_subscriber()
        receiver_count: int = await self._redis.publish(channel, MESSAGE_ADAPTER.dump_json(message))
        await subscriber.execute()
        return receiver_count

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

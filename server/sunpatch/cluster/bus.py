"""Publish and subscribe, between the processes that serve one database."""

from collections import Counter
from collections.abc import AsyncIterator, Sequence
from contextlib import AbstractAsyncContextManager, asynccontextmanager
from typing import Protocol

from sunpatch.realtime.commands import BusMessage

# Every process receives this channel without subscribing.
BROADCAST_CHANNEL = "sunpatch:broadcast"


class BusListener(Protocol):
    def handle_message(self, message: BusMessage) -> None: ...

    def handle_interruption(self) -> None:
        """Called when messages may have been lost. The subscriptions no longer deliver."""


class MessageBus(Protocol):
    """All processes receive messages in one order, also across channels."""

    def connect(self, listener: BusListener) -> AbstractAsyncContextManager[None]:
        """Deliver this process's messages to `listener` for the duration of the block."""

    async def publish(self, *messages: tuple[str, BusMessage]) -> int:
        """Send each message to its channel, and return the number of deliveries to a process.

        It returns once this process has handled the messages that it receives itself.
        """

    async def subscribe(self, channels: Sequence[str]) -> None:
        """Subscriptions are counted: each call needs one `unsubscribe`, even if it raises."""

    async def unsubscribe(self, channels: Sequence[str]) -> None: ...

    async def find_subscribed(self, channels: Sequence[str]) -> set[str]:
        """Return those of `channels` to which any process subscribes."""

    async def check_connection(self) -> None:
        """Raise if the bus cannot deliver messages."""


class Subscriptions:
    """The reference count of each channel in this process."""

    def __init__(self) -> None:
        self._counts = Counter[str]()

    def __contains__(self, channel: str) -> bool:
        return channel in self._counts

    def add(self, channels: Sequence[str]) -> None:
        self._counts.update(channels)

    def remove(self, channels: Sequence[str]) -> list[str]:
        """Return the channels whose count reached zero."""
        self._counts.subtract(channels)
        unused_channels = [channel for channel in channels if self._counts[channel] <= 0]
        for channel in unused_channels:
            del self._counts[channel]
        return unused_channels


class InProcessBus:
    """The MessageBus of a server that has one process. No method suspends."""

    def __init__(self) -> None:
        self._listener: BusListener | None = None
        self._subscriptions = Subscriptions()

    @asynccontextmanager
    async def connect(self, listener: BusListener) -> AsyncIterator[None]:
        self._listener = listener
        try:
            yield
        finally:
            self._listener = None
            self._subscriptions = Subscriptions()

    async def publish(self, *messages: tuple[str, BusMessage]) -> int:
        delivery_count = 0
        for channel, message in messages:
            if self._listener and (channel in self._subscriptions or channel == BROADCAST_CHANNEL):
                self._listener.handle_message(message)
                delivery_count += 1
        return delivery_count

    async def subscribe(self, channels: Sequence[str]) -> None:
        self._subscriptions.add(channels)

    async def unsubscribe(self, channels: Sequence[str]) -> None:
        self._subscriptions.remove(channels)

    async def find_subscribed(self, channels: Sequence[str]) -> set[str]:
        return {channel for channel in channels if channel in self._subscriptions}

    async def check_connection(self) -> None:
        return

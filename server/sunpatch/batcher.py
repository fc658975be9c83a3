"""Combining concurrent calls, because a statement costs far more than one more row in it."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from typing import Any, Generic, TypeVar

ContextT = TypeVar("ContextT")
ItemT = TypeVar("ItemT")

# Returns whether it handled each item.
BatchHandler = Callable[[ContextT, Sequence[ItemT]], Awaitable[list[bool]]]

# A batch occupies the event loop for a time that is proportional to its size.
MAX_BATCH_SIZE = 100
# Under load, items accumulate for this long between two batches.
BATCH_DELAY_SEC = 0.05


class Batcher(Generic[ContextT]):
    """Runs one batch of each handler at a time. An item that finds its handler idle never waits."""

    def __init__(self, context: ContextT) -> None:
        self._context = context
        self._queues: dict[object, list[tuple[Any, asyncio.Future[bool]]]] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    async def submit(self, handler: BatchHandler[ContextT, ItemT], item: ItemT) -> bool:
        """Return whether `handler` handled `item`, or raise the error of its batch."""
        if handler not in self._queues:
            self._queues[handler] = []
            task = asyncio.create_task(self._drain_queue(handler))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)
        future = asyncio.Future[bool]()
        self._queues[handler].append((item, future))
        return await future

    async def _drain_queue(self, handler: BatchHandler[ContextT, Any]) -> None:
        queue = self._queues[handler]
        while queue:
            batch = [entry for entry in queue[:MAX_BATCH_SIZE] if not entry[1].cancelled()]
            del queue[:MAX_BATCH_SIZE]
            if batch:
                await self._run_batch(handler, batch)
            if 0 < len(queue) < MAX_BATCH_SIZE:
                await asyncio.sleep(BATCH_DELAY_SEC)
        del self._queues[handler]

    async def _run_batch(
        self, handler: BatchHandler[ContextT, Any], batch: list[tuple[Any, asyncio.Future[bool]]]
    ) -> None:
        try:
            results = await handler(self._context, [item for item, _ in batch])
            for (_, future), result in zip(batch, results, strict=True):
                if not future.done():
                    future.set_result(result)
        except Exception as error:
            for _, future in batch:
                if not future.done():
                    future.set_exception(error)

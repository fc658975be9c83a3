"""The push interface, and the tasks that call it in the background."""

import asyncio
import logging
from typing import Protocol
from uuid import UUID

from sunpatch.alerts.schemas import Alert
from sunpatch.events.schemas import EventType

SHUTDOWN_TIMEOUT_SEC = 2

logger = logging.getLogger(__name__)


class PushSender(Protocol):
    async def send(self, user_id: UUID, kind: EventType, payload: Alert) -> None:
        """Deliver `payload` to every DeviceToken of the account, including any retries."""


class PushDispatcher:
    """Runs each send in its own task, so that no socket or account lock waits for one."""

    def __init__(self) -> None:
        # Set by the entry point. Push is off while it is None.
        self.sender: PushSender | None = None
        self._tasks: set[asyncio.Task[None]] = set()

    def dispatch(self, user_id: UUID, alert: Alert) -> None:
        if self.sender:
            task = asyncio.create_task(send_and_log(self.sender, user_id, alert))
            self._tasks.add(task)
            task.add_done_callback(self._tasks.discard)

    async def drain(self) -> None:
        """Wait for the running sends, and cancel those that exceed SHUTDOWN_TIMEOUT_SEC."""
        if self._tasks:
            _, pending_tasks = await asyncio.wait(self._tasks, timeout=SHUTDOWN_TIMEOUT_SEC)
            for task in pending_tasks:
                task.cancel()


async def send_and_log(sender: PushSender, user_id: UUID, alert: Alert) -> None:
    try:
        await sender.send(user_id, alert.type, alert)
    except Exception:
        logger.exception("Sending the push for Event %s failed", alert.id)

"""The PushSender of development, and the test control that reads it."""

import logging
from collections import deque
from typing import NamedTuple
from uuid import UUID

from fastapi import APIRouter
from sqlalchemy import select

from sunpatch.accounts.models import UserRow
from sunpatch.alerts.schemas import Alert
from sunpatch.auth.emails import normalize_email
from sunpatch.dependencies import AppContext
from sunpatch.events.schemas import EventType

MAX_PUSH_COUNT = 1000

logger = logging.getLogger(__name__)
router = APIRouter()


class Push(NamedTuple):
    user_id: UUID
    kind: EventType
    payload: Alert


class MemoryPushSender:
    """Keeps the latest pushes and delivers nothing."""

    def __init__(self) -> None:
        self.pushes = deque[Push](maxlen=MAX_PUSH_COUNT)

    async def send(self, user_id: UUID, kind: EventType, payload: Alert) -> None:
        self.pushes.append(Push(user_id, kind, payload))
        logger.info("Push (%s): %s: %s", payload.mode, payload.title, payload.body)


@router.get("/pushes")
async def list_pushes(context: AppContext, email: str) -> list[Alert]:
    async with context.database() as database:
        query = select(UserRow.id).where(UserRow.email == normalize_email(email))
        user_id = await database.scalar(query)
    sender = context.push.sender
    pushes = sender.pushes if isinstance(sender, MemoryPushSender) else ()
    return [push.payload for push in pushes if push.user_id == user_id]

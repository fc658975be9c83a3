from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from sunpatch.dependencies import AppContext
from sunpatch.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health() -> Health:
    """Answers while the process runs."""
    return Health(status="ok")


@router.get("/ready")
async def get_readiness(context: AppContext) -> Health:
    """Answers 503 while PostgreSQL or a configured Redis is unreachable."""
    async with context.database() as database:
        await database.execute(select(1))
    await context.bus.check_connection()
    return Health(status="ok")

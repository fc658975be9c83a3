"""Routes and limits for end-to-end tests, enabled by --test-controls."""

from dataclasses import fields

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select

from dev.clock import AdjustableClock
from sunpatch.accounts.models import UserRow
from sunpatch.accounts.schemas import Plan
from sunpatch.accounts.service import set_plan, upsert_user
from sunpatch.auth.emails import normalize_email
from sunpatch.context import Context
from sunpatch.i18n import Locale
from sunpatch.rate_limits import RateLimits
from sunpatch.schemas import ApiModel
from sunpatch.sweep import run_sweep

RAISED_RATE_LIMITS = RateLimits(**{field.name: "10000/minute" for field in fields(RateLimits)})
MAX_ADVANCE_SEC = 365 * 24 * 3600


class ClockRequest(ApiModel):
    advance_sec: float = Field(ge=0, le=MAX_ADVANCE_SEC)


class PlanRequest(ApiModel):
    email: str
    plan: Plan


async def grant_plan(context: Context, email: str, plan: Plan) -> None:
    """Set the plan of the account with `email`, creating the account if it is missing."""
    async with context.database() as database:
        user_id = await database.scalar(select(UserRow.id).where(UserRow.email == email))
    await set_plan(context, user_id or await upsert_user(context, email, Locale.EN), plan)


def create_controls_router(context: Context, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")

    @router.post("/clock", status_code=204)
    async def advance_clock(body: ClockRequest) -> None:
        clock.advance(body.advance_sec)
        await run_sweep(context)

    @router.post("/plan", status_code=204)
    async def change_plan(body: PlanRequest) -> None:
        await grant_plan(context, normalize_email(body.email), body.plan)

    return router

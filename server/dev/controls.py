"""Routes and limits for end-to-end tests, enabled by --test-controls."""

from dataclasses import fields, replace
from uuid import UUID

from fastapi import APIRouter
from pydantic import Field
from sqlalchemy import select, update

from dev import history, push, recordings
from dev.clock import AdjustableClock
from sunpatch.accounts.models import UserRow
from sunpatch.accounts.schemas import Plan
from sunpatch.accounts.service import upsert_user
from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.emails import normalize_email
from sunpatch.context import Context
from sunpatch.i18n import Locale
from sunpatch.plans.checks import check_due_entitlements
from sunpatch.plans.entitlements import apply_entitlements
from sunpatch.plans.grants import replace_grant, update_grant
from sunpatch.plans.models import FoundersCounterRow
from sunpatch.rate_limits import RateLimits
from sunpatch.schemas import ApiModel
from sunpatch.sweep import run_sweep
from sunpatch.talkback.service import broadcast_allowance, get_current_week
from sunpatch.talkback.week import WEEKLY_ALLOWANCE_SEC

RAISED_RATE_LIMITS = RateLimits(**{field.name: "10000/minute" for field in fields(RateLimits)})
MAX_ADVANCE_SEC = 365 * 24 * 3600


class ClockRequest(ApiModel):
    advance_sec: float = Field(ge=0, le=MAX_ADVANCE_SEC)


class PlanRequest(ApiModel):
    email: str
    plan: Plan


class FoundersRequest(ApiModel):
    sold: int = Field(ge=0)


class TalkbackRequest(ApiModel):
    email: str
    remaining_sec: int = Field(ge=0, le=WEEKLY_ALLOWANCE_SEC)


async def get_or_create_user_id(context: Context, email: str) -> UUID:
    async with context.database() as database:
        user_id = await database.scalar(select(UserRow.id).where(UserRow.email == email))
    return user_id or await upsert_user(context, email, Locale.EN)


async def set_plan(context: Context, user_id: UUID, plan: Plan) -> None:
    """Grant `plan` without an expiry and apply it at once. Purchases are unaffected."""
    async with lock_account(context, user_id) as transaction:
        grant = await replace_grant(transaction.database, user_id, plan, transaction.now)
        update_grant(grant, transaction.now)
        await apply_entitlements(transaction)


async def grant_plan(context: Context, email: str, plan: Plan) -> None:
    await set_plan(context, await get_or_create_user_id(context, email), plan)


async def set_founders_sold(context: Context, sold: int) -> None:
    async with context.database.begin() as database:
        await database.execute(update(FoundersCounterRow).values(sold=sold))


async def set_remaining_talkback(context: Context, email: str, remaining_sec: int) -> None:
    async with lock_account(context, await get_or_create_user_id(context, email)) as transaction:
        transaction.user.talkback_week = replace(
            get_current_week(transaction.user, transaction.now),
            used_sec=WEEKLY_ALLOWANCE_SEC - remaining_sec,
        )
        broadcast_allowance(transaction)


def create_controls_router(context: Context, clock: AdjustableClock) -> APIRouter:
    router = APIRouter(prefix="/dev")
    router.include_router(history.router)
    router.include_router(push.router)
    router.include_router(recordings.router)

    @router.post("/clock", status_code=204)
    async def advance_clock(body: ClockRequest) -> None:
        clock.advance(body.advance_sec)
        await run_sweep(context)
        await check_due_entitlements(context)

    @router.post("/plan", status_code=204)
    async def change_plan(body: PlanRequest) -> None:
        await grant_plan(context, normalize_email(body.email), body.plan)

    @router.post("/founders", status_code=204)
    async def change_founders_sold(body: FoundersRequest) -> None:
        await set_founders_sold(context, body.sold)

    @router.post("/talkback", status_code=204)
    async def change_talkback(body: TalkbackRequest) -> None:
        await set_remaining_talkback(context, normalize_email(body.email), body.remaining_sec)

    return router

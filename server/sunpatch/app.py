import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import APIRouter, FastAPI
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError

from sunpatch import health
from sunpatch.accounts.router import router as accounts_router
from sunpatch.alerts.router import router as alerts_router
from sunpatch.auth.router import router as auth_router
from sunpatch.body_limit import BodyLimitMiddleware
from sunpatch.context import Context
from sunpatch.errors import ErrorResponse, add_error_handlers
from sunpatch.events.router import router as events_router
from sunpatch.insights.router import router as insights_router
from sunpatch.jobs import run_jobs
from sunpatch.outdoor.router import router as outdoor_router
from sunpatch.pairing.router import router as pairing_router
from sunpatch.pets.router import router as pets_router
from sunpatch.plans.router import router as plans_router
from sunpatch.realtime.lost_sockets import reset_presence
from sunpatch.realtime.router import router as realtime_router
from sunpatch.recordings.router import router as recordings_router
from sunpatch.schedules.router import router as schedules_router
from sunpatch.stations.router import router as stations_router

logger = logging.getLogger(__name__)

router = APIRouter(
    responses={"default": {"model": ErrorResponse, "description": "Error"}},
    generate_unique_id_function=lambda route: route.name,
)
router.include_router(auth_router)
router.include_router(accounts_router)
router.include_router(pairing_router)
router.include_router(stations_router)
router.include_router(events_router)
router.include_router(alerts_router)
router.include_router(plans_router)
router.include_router(pets_router)
router.include_router(outdoor_router)
router.include_router(insights_router)
router.include_router(recordings_router)
router.include_router(schedules_router)
router.include_router(health.router)


@asynccontextmanager
async def run_services(context: Context) -> AsyncIterator[None]:
    """The lifespan of a server process."""
    if not context.settings.stun_urls and not context.settings.turn_urls:
        logger.warning("STUN_URLS and TURN_URLS are unset: devices connect only on one network")
    if not context.billing.has_store:
        logger.info("No store adapter: purchases are off; grant plans with sunpatch.plans.cli")
    if context.forecast_source is None:
        logger.warning("FORECAST_URL is unset: Outdoor Safety has no forecast")
    context.blob_store.prepare()
    if context.push.sender is None:
        logger.warning("PUSH_GATEWAY_URL is unset: push is off, and alerts reach only open apps")
    try:
        async with context.bus.connect(context.hub):
            async with run_jobs(context):
                yield
            # Records the sockets that the shutdown closed. After a failure, the next leader does.
            with suppress(OperationalError, RedisError):
                await reset_presence(context)
    finally:
        await context.push.drain()
        await context.engine.dispose()


def create_app(context: Context) -> FastAPI:
    app = FastAPI(
        lifespan=lambda _: run_services(context),
        openapi_url=None,
        redirect_slashes=False,
        # Otherwise every request looks for an OpenTelemetry provider, and none is installed.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    app.state.context = context
    # Routes are matched in order, and after a restart nearly every request is a handshake.
    app.include_router(realtime_router)
    app.include_router(router)
    app.add_middleware(BodyLimitMiddleware)
    add_error_handlers(app)
    return app

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from pathlib import Path

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.billing import FakeBilling
from dev.clock import AdjustableClock
from dev.controls import RAISED_RATE_LIMITS, create_controls_router, grant_plan
from dev.database import DEFAULT_DATABASE_URL
from dev.forecast import FixedForecastSource, create_forecast_router
from dev.mail import TerminalMailSender
from dev.push import MemoryPushSender
from sunpatch.accounts.schemas import Plan
from sunpatch.alerts.gateway import create_push_sender
from sunpatch.app import create_app, run_services
from sunpatch.context import Context
from sunpatch.outdoor.sources import create_forecast_source
from sunpatch.rate_limits import RateLimits
from sunpatch.settings import Settings

DEMO_PLANS = {"free@example.com": Plan.FREE, "premium@example.com": Plan.PREMIUM}

# Expo's dev server, on any port of this computer or of a private network address.
EXPO_ORIGIN_PATTERN = (
    r"https?://(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})"
    r"(:\d+)?"
)


class DevSettings(Settings):
    database_url: str = DEFAULT_DATABASE_URL
    storage_directory: Path = Path(__file__).parent.parent / ".storage"
    # Constant, so that tokens outlive a restart, and weak enough that production refuses it.
    token_secret: SecretStr = SecretStr("dev-" * 8)


def create_dev_app(settings: Settings, web_root: Path | None, test_controls: bool) -> FastAPI:
    """Serve the API under /api and `web_root` at /, as the production proxy does."""
    clock = AdjustableClock()
    rate_limits = RAISED_RATE_LIMITS if test_controls else RateLimits()
    fixed_forecast = FixedForecastSource(clock)
    context = Context(
        settings,
        TerminalMailSender(),
        clock,
        rate_limits,
        billing=FakeBilling(clock),
        forecast_source=create_forecast_source(settings) or fixed_forecast,
    )
    context.push.sender = create_push_sender(context) or MemoryPushSender()
    api = create_app(context)
    if test_controls:
        api.include_router(create_controls_router(context, clock))
        api.include_router(create_forecast_router(fixed_forecast))

    @asynccontextmanager
    async def run_lifespan(_: FastAPI) -> AsyncIterator[None]:
        async with run_services(context):
            for email, plan in DEMO_PLANS.items():
                await grant_plan(context, email, plan)
            yield

    app = FastAPI(lifespan=run_lifespan, openapi_url=None)
    app.mount("/api", api)
    if web_root:
        app.frontend("/", directory=web_root, fallback="index.html")
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=EXPO_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app

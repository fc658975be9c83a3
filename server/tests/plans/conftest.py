from datetime import UTC, datetime, timedelta

import pytest

from dev.controls import set_founders_sold
from sunpatch.context import Context
from sunpatch.rate_limits import RateLimits
from tests.support.plans import (
    Store,
)
from tests.support.server import RecordingMailSender

NO_RATE_LIMITS = RateLimits(code_requests_per_address="100/hour")


class FrozenClock:
    """Moves only when advanced, so that a test can stop exactly at an expiry."""

    def __init__(self):
        self._now = datetime.now(UTC)

    def now(self):
        return self._now

    def advance(self, duration_sec):
        self._now += timedelta(seconds=duration_sec)


@pytest.fixture
async def context(settings):
    context = Context(settings, RecordingMailSender(), FrozenClock(), NO_RATE_LIMITS)
    await set_founders_sold(context, 0)
    return context


@pytest.fixture
def store(server):
    return Store(server)


@pytest.fixture
async def other_owner(server):
    return await server.sign_in("other@example.com")

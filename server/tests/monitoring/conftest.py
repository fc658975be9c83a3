"""The tests of Events and alerts run on a frozen clock, with a Station paired two days ago."""

import pytest

from dev.push import MemoryPushSender
from tests.support.events import FrozenClock

PAIRING_AGE_SEC = 2 * 24 * 3600


@pytest.fixture
def context(context):
    context.clock = FrozenClock()
    context.push.sender = MemoryPushSender()
    return context


@pytest.fixture
def station(context, station):
    context.clock.advance(PAIRING_AGE_SEC)
    return station

"""The periodic jobs. Every process schedules them, and only the leader runs them."""

import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from redis.exceptions import RedisError
from sqlalchemy.exc import OperationalError

from sunpatch.alerts.station_health import postpone_offline_alerts
from sunpatch.context import Context
from sunpatch.plans.checks import JOB_INTERVAL_SEC, check_due_entitlements
from sunpatch.realtime.lost_sockets import reset_presence
from sunpatch.recordings.cleanup import CLEANUP_INTERVAL_SEC, run_cleanup
from sunpatch.sweep import SWEEP_INTERVAL_SEC, run_sweep

Job = Callable[[Context], Awaitable[None]]

ELECTION_INTERVAL_SEC = 2
PRESENCE_INTERVAL_SEC = 10
INTERVAL_SEC_BY_JOB: dict[Job, int] = {
    run_sweep: SWEEP_INTERVAL_SEC,
    check_due_entitlements: JOB_INTERVAL_SEC,
    reset_presence: PRESENCE_INTERVAL_SEC,
    run_cleanup: CLEANUP_INTERVAL_SEC,
}

logger = logging.getLogger(__name__)


class JobRunner:
    def __init__(self, context: Context) -> None:
        self._context = context
        self._is_leader = False

    async def run_election(self) -> None:
        """A new leader assumes an outage, in which no heartbeat or disconnect was recorded."""
        try:
            is_leader = await self._context.locks.claim_leadership()
            if is_leader and not self._is_leader:
                await postpone_offline_alerts(self._context)
                await reset_presence(self._context)
                logger.info("This process runs the scheduled jobs")
            self._is_leader = is_leader
        except RedisError:
            self._is_leader = False

    async def run_job(self, job: Job) -> None:
        if not self._is_leader:
            return
        try:
            await job(self._context)
        except (OperationalError, RedisError) as error:
            # The next successful election recovers from the outage before any job runs.
            self._is_leader = False
            logger.error("%s failed: %s", job.__name__, error)
        except asyncio.CancelledError:
            # The scheduler's shutdown cancels running jobs, and would log each as a failure.
            logger.info("%s was cancelled", job.__name__)


@asynccontextmanager
async def run_jobs(context: Context) -> AsyncIterator[None]:
    runner = JobRunner(context)
    await runner.run_election()
    scheduler = AsyncIOScheduler(timezone="UTC", job_defaults={"misfire_grace_time": None})
    scheduler.add_job(runner.run_election, "interval", seconds=ELECTION_INTERVAL_SEC)
    for job, interval_sec in INTERVAL_SEC_BY_JOB.items():
        scheduler.add_job(
            runner.run_job, "interval", [job], name=job.__name__, seconds=interval_sec
        )
    scheduler.start()
    try:
        yield
    finally:
        # `shutdown` takes effect in the next loop iteration, and would log a job that became due
        # meanwhile as a failure.
        scheduler.pause()
        scheduler.shutdown(wait=False)

import asyncio
import logging
import time
from uuid import UUID

from sunpatch import jobs, sweep
from sunpatch.accounts.transaction import lock_account

JOB_INTERVAL_SEC = 0.05


async def test_sweep_continues_after_deleted_account(server, context, owner, monkeypatch):
    owners = [owner, await server.sign_in("other@example.com")]
    for viewer in owners:
        await (await server.connect(await server.pair_station(viewer))).send_heartbeat()
    locked_ids = []

    def lock_missing_account_first(context, user_id):
        locked_ids.append(user_id)
        return lock_account(context, UUID(int=0) if len(locked_ids) == 1 else user_id)

    monkeypatch.setattr(sweep, "lock_account", lock_missing_account_first)
    await server.advance_clock(90)
    assert {str(user_id) for user_id in locked_ids} == {viewer.user_id for viewer in owners}


async def test_shutdown_logs_no_error_for_due_job(context, monkeypatch, caplog):
    monkeypatch.setattr(jobs, "INTERVAL_SEC_BY_JOB", {sweep.run_sweep: JOB_INTERVAL_SEC})
    async with jobs.run_jobs(context):
        await asyncio.sleep(0)
        # Blocks the event loop, so that the job is submitted in the iteration of the shutdown.
        time.sleep(2 * JOB_INTERVAL_SEC)  # noqa: ASYNC251
        await asyncio.sleep(0)
        await asyncio.sleep(0)
    await asyncio.sleep(JOB_INTERVAL_SEC)
    await context.engine.dispose()
    assert [record for record in caplog.records if record.levelno >= logging.ERROR] == []

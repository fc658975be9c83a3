"""Servers that share PostgreSQL and Redis. `server` starts first, so it is the leader."""

import asyncio
from contextlib import asynccontextmanager
from uuid import UUID

import pytest
from pydantic import RedisDsn
from redis.exceptions import RedisError

from dev.clock import AdjustableClock
from sunpatch.accounts.transaction import lock_account
from sunpatch.auth.identity import Role
from sunpatch.context import Context
from sunpatch.jobs import JobRunner
from sunpatch.rate_limits import RateLimits
from sunpatch.realtime.commands import CommandBatch
from sunpatch.realtime.lost_sockets import reset_presence
from sunpatch.realtime.messages.server import PongMessage
from sunpatch.stations.models import StationRow
from tests.support.cluster import run_production_server, run_redis_server, wait_for_readiness
from tests.support.server import RecordingMailSender, get_error, run_server
from tests.support.socket import create_id, create_signalling_fields, get_types


def create_context(settings):
    return Context(settings, RecordingMailSender(), AdjustableClock())


async def get_armed_at(context, station):
    async with context.database() as database:
        return (await database.get(StationRow, UUID(station.id))).offline_alert_armed_at


@pytest.fixture
async def redis_server():
    async with run_redis_server() as redis_server:
        yield redis_server


@pytest.fixture
def settings(settings, redis_server):
    return settings.model_copy(update={"redis_url": RedisDsn(redis_server.url)})


@pytest.fixture
async def other_server(server, settings):
    """It runs in the test's process, and shares no object with `server`."""
    async with run_server(create_context(settings)) as client:
        yield client


@pytest.fixture
async def station_socket(other_server, station):
    return await other_server.connect(station)


async def test_access_precedes_offer(station, viewer_socket, station_socket):
    await viewer_socket.send("session_start", sessionId=create_id(), stationId=station.id)
    await viewer_socket.send("offer", **create_signalling_fields("offer", station.id))
    assert get_types([await station_socket.receive() for _ in range(2)]) == ["access", "offer"]


async def test_first_messages_precede_pong(other_server, station):
    socket = await other_server.open_socket(station.token)
    assert get_types(await socket.drain())[:2] == ["ice_servers", "access"]


async def test_concurrent_changes_arrive_in_commit_order(
    server, other_server, owner, station, viewer_socket
):
    await asyncio.gather(
        *(
            client.http.patch(
                f"/stations/{station.id}", json={"name": f"Room {index}"}, headers=owner.headers
            )
            for index, client in enumerate([server, other_server] * 10)
        )
    )
    messages = [await viewer_socket.receive() for _ in range(20)]
    assert [messages[-1]["station"]] == await server.list_stations(owner)


async def test_relay_to_closed_socket_is_refused(station, viewer_socket, station_socket):
    await station_socket.send_heartbeat()
    await viewer_socket.receive("station_status")
    await station_socket.websocket.close()
    await viewer_socket.receive("station_status")
    [error] = await viewer_socket.request("offer", **create_signalling_fields("offer", station.id))
    assert error["code"] == "peer_unavailable"


async def test_newer_socket_replaces_remote_socket(server, owner, station, station_socket):
    await station_socket.send_heartbeat()
    await server.connect(station)
    assert await station_socket.receive_close_code() == 4409
    assert await server.get_status(owner) == "online"


async def test_deletion_closes_remote_socket(server, owner, station, station_socket):
    await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert await station_socket.receive_close_code() == 4401


async def test_downgrade_locks_remote_station(server, other_server, owner, viewer_socket):
    await server.set_plan("premium")
    await server.pair_station(owner)
    socket = await other_server.connect(await server.pair_station(owner))
    await server.set_plan("free")
    await socket.receive("access")
    await socket.send("ice", **create_signalling_fields("ice", owner.id))
    assert (await socket.receive("error"))["code"] == "station_locked"


async def test_broadcast_reaches_remote_account(server, other_server, owner):
    socket = await other_server.connect(await server.sign_in("other@example.com"))
    async with lock_account(server.context, UUID(owner.user_id)) as transaction:
        transaction.broadcast(Role.VIEWER, PongMessage(server_time_ms=0))
    assert await socket.receive() == {"type": "pong", "serverTimeMs": 0}


async def test_mailbox_limit_holds_for_concurrent_requests(server, other_server):
    clients = [server, other_server] * 3
    for client in clients:
        client.context.rate_limits = RateLimits(code_mails_per_mailbox="1/day")
    responses = await asyncio.gather(
        *(client.request_code(f"a+{index}@example.com") for index, client in enumerate(clients))
    )
    assert sorted(response.status_code for response in responses) == [202] + [429] * 5


async def test_job_runs_on_one_server(server, other_server):
    contexts = []

    async def record_context(context):
        contexts.append(context)

    for client in (server, other_server):
        runner = JobRunner(client.context)
        await runner.run_election()
        await runner.run_job(record_context)
    assert contexts == [server.context]


async def test_starting_server_leaves_remote_station_unchanged(
    server, settings, owner, station, station_socket
):
    await station_socket.send_heartbeat()
    armed_at = await get_armed_at(server.context, station)
    async with run_server(create_context(settings)) as new_server:
        await reset_presence(new_server.context)
        assert await new_server.get_status(owner) == "online"
    assert await get_armed_at(server.context, station) == armed_at


async def test_lost_revocation_closes_remote_socket(
    server, owner, station, station_socket, monkeypatch
):
    publish = server.context.bus.publish

    async def fail_after_commit(*messages):
        if any(isinstance(message, CommandBatch) for _, message in messages):
            raise RedisError
        return await publish(*messages)

    monkeypatch.setattr(server.context.bus, "publish", fail_after_commit)
    monkeypatch.setattr("sunpatch.realtime.hub.COMMIT_TIMEOUT_SEC", 0)
    response = await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert (response.status_code, await station_socket.receive_close_code()) == (204, 1012)


@asynccontextmanager
async def interrupt_redis(redis_server, server):
    await redis_server.kill()
    await wait_for_readiness(server, 503)
    yield
    await redis_server.start()
    await wait_for_readiness(server, 200)


async def test_outage_closes_sockets(redis_server, viewer_socket):
    await redis_server.kill()
    assert await viewer_socket.receive_close_code() == 1012


async def test_outage_refuses_handshake_without_revoking(redis_server, server, station):
    async with interrupt_redis(redis_server, server):
        assert await (await server.open_socket(station.token)).receive_close_code() == 1011


async def test_outage_refuses_change(redis_server, server, owner, station):
    async with interrupt_redis(redis_server, server):
        response = await server.http.delete(f"/stations/{station.id}", headers=owner.headers)
    assert get_error(response) == (503, "database_unavailable")
    assert len(await server.list_stations(owner)) == 1


async def test_relay_resumes_after_outage(redis_server, server, other_server, owner, station):
    async with interrupt_redis(redis_server, server):
        pass
    await wait_for_readiness(other_server, 200)
    station_socket = await other_server.connect(station)
    viewer_socket = await server.connect(owner)
    await viewer_socket.send("offer", **create_signalling_fields("offer", station.id))
    assert (await station_socket.receive())["type"] == "offer"


async def test_outage_postpones_offline_alerts(redis_server, server, context, station):
    await (await server.connect(station)).send_heartbeat()
    runner = JobRunner(context)
    await runner.run_election()
    async with interrupt_redis(redis_server, server):
        await runner.run_election()
    await runner.run_election()
    assert await get_armed_at(context, station) > context.clock.now()


async def test_session_survives_killed_process(server, context, owner, station, viewer_socket):
    offer = create_signalling_fields("offer", station.id)
    async with run_production_server(context) as (process, remote_server):
        station_socket = await remote_server.connect(station)
        await station_socket.send_heartbeat()
        await viewer_socket.receive("station_status")
        session = await viewer_socket.start_session(station.id)
        await viewer_socket.send("offer", **offer)
        await station_socket.receive("offer")
        await station_socket.send("answer", **create_signalling_fields("answer", owner.id))
        await viewer_socket.receive("answer")
        process.kill()

    await reset_presence(context)
    assert (await viewer_socket.receive("station_status"))["station"]["status"] == "reconnecting"
    assert (await viewer_socket.request("offer", **offer))[0]["code"] == "peer_unavailable"

    station_socket = await server.open_socket(station.token)
    [viewer] = (await station_socket.receive("access"))["viewers"]
    assert viewer["session"]["id"] == session["sessionId"]
    await viewer_socket.send("offer", **offer)
    assert (await station_socket.receive("offer"))["peerId"] == owner.id


async def test_leadership_moves_from_killed_process(context):
    async with run_production_server(context):
        assert not await context.locks.claim_leadership()
    async with asyncio.timeout(30):
        while not await context.locks.claim_leadership():  # noqa: ASYNC110
            await asyncio.sleep(0.2)
